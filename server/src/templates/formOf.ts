import type {TemplateContent} from '@crewline/domain';
import type {Services} from '../services';
import type {VersionKey} from './versions';

/** The form version that a stored record was filled with. */
export async function formOf(
  {templateVersions}: Pick<Services, 'templateVersions'>,
  {orgId, templateId, templateVersion}: VersionKey,
): Promise<TemplateContent> {
  const form = await templateVersions.find({
    orgId,
    templateId,
    templateVersion,
  });
  if (!form)
    throw new Error(`Form ${templateId} has no version ${templateVersion}`);
  return form;
}
