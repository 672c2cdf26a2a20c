import {sql} from 'kysely';
import type {Db} from '../db/database';

/** The live version of a form that sends its reports to one unit. */
export interface ConfidentialForm {
  id: string;
  unitIds: string[];
  sendToUnitId: string;
}

/** Archived ones too, since drafts and queued reports outlast a form. */
export async function readConfidentialForms(
  db: Db,
  orgId: string,
): Promise<Map<string, ConfidentialForm>> {
  const {rows} = await sql<ConfidentialForm>`
    select id, content -> 'unitIds' as unit_ids, content ->> 'sendToUnitId' as send_to_unit_id
    from templates
      join template_versions live on live.template_id = id and live.version = templates.version
    where org_id = ${orgId} and content ->> 'sendToUnitId' is not null
    order by id`.execute(db);
  return new Map(rows.map(form => [form.id, form]));
}
