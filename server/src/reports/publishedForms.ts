import type {Services} from '../services';
import {formOf} from '../templates/formOf';

export interface PublishedForm {
  id: string;
  /** The name and number of its newest version. */
  name: string;
  version: number;
}

/** Every form that was ever published, by name. */
export async function readPublishedForms(
  services: Services,
  orgId: string,
): Promise<PublishedForm[]> {
  const rows = await services.db
    .selectFrom('templates')
    .select(['orgId', 'id as templateId', 'version as templateVersion'])
    .where('orgId', '=', orgId)
    .where('version', '>', 0)
    .orderBy('id')
    .execute();
  const forms = await Promise.all(
    rows.map(async row => ({
      id: row.templateId,
      name: (await formOf(services, row)).name,
      version: row.templateVersion,
    })),
  );
  return forms.sort((one, other) => one.name.localeCompare(other.name));
}
