import {
  confidentialUnitId,
  type NewSubmission,
  type TemplateContent,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {Directory} from '../../organisations/directory';

/**
 * The one unit that a report goes to, or null for an ordinary one. Its author may have been shown
 * the readers of a version that came after the filled one, and has itself been replaced.
 */
export async function findSendToUnitId(
  db: Db,
  {confidentialForms}: Directory,
  filled: TemplateContent | undefined,
  report: NewSubmission,
): Promise<string | null> {
  const {templateId} = report;
  const usual = confidentialUnitId(filled, confidentialForms.get(templateId));
  const shown = confidentialUnitId(filled, report);
  if (!filled || !shown || shown === usual) return usual;
  const {rows} = await sql`
    select from template_versions
    where template_id = ${templateId} and content ->> 'sendToUnitId' = ${shown} limit 1`.execute(
    db,
  );
  return rows.length > 0 ? shown : usual;
}
