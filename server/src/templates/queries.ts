import type {
  Field,
  FormHistory,
  Template,
  TemplateContent,
  TemplateName,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {notFound} from '../http/errors';

export type OwnedTemplate = Template & {ownerId: string | null};

/** As an admin sees them, unpublished edits included. */
export async function readTemplates(
  db: Db,
  filter: {orgId: string; id?: string},
): Promise<OwnedTemplate[]> {
  const rows = await db
    .selectFrom('templates')
    .leftJoin('templateVersions as live', join =>
      join
        .onRef('live.templateId', '=', 'templates.id')
        .onRef('live.version', '=', 'templates.version'),
    )
    .selectAll('templates')
    .select(sql<TemplateContent>`coalesce(live.content, draft)`.as('content'))
    .where(row => row.and({...filter, deleted: false}))
    .execute();
  return rows.map(({content, draft, ...template}) => ({
    ...template,
    ...content,
    unpublished: template.version > 0 ? draft : null,
  }));
}

export async function readTemplate(
  db: Db,
  orgId: string,
  id: string,
): Promise<OwnedTemplate> {
  const [template] = await readTemplates(db, {orgId, id});
  if (!template) throw notFound('form');
  return template;
}

/** The forms that have, in any version, been given to one of `unitIds` or sent to one of `readUnitIds`. */
export async function readNamesGivenTo(
  db: Db,
  orgId: string,
  unitIds: readonly string[],
  readUnitIds: readonly string[],
): Promise<TemplateName[]> {
  const {rows} = await sql<Required<TemplateName>>`
    select id, live.content ->> 'name' as name, status = 'archived' as archived,
      live.content ->> 'sendToUnitId' as send_to_unit_id,
      array(
        select distinct content ->> 'sendToUnitId' from template_versions
        where template_id = id and content ->> 'sendToUnitId' is not null order by 1
      ) as ever_sent_to
    from templates
      join template_versions live on live.template_id = id and live.version = templates.version
    where org_id = ${orgId} and exists (
      select from template_versions
      where template_id = id
        and (content -> 'unitIds' ?| ${unitIds} or content ->> 'sendToUnitId' = any(${readUnitIds}))
    )`.execute(db);
  return rows.map(({sendToUnitId, everSentTo, ...named}) =>
    everSentTo.length > 0 ? {...named, sendToUnitId, everSentTo} : named,
  );
}

/** The key of every field in any published version. */
export async function readPublishedKeys(
  db: Db,
  templateId: string,
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('templateVersions')
    .select(
      sql<string>`jsonb_array_elements(content -> 'fields') ->> 'key'`.as(
        'key',
      ),
    )
    .distinct()
    .where('templateId', '=', templateId)
    .execute();
  return new Set(rows.map(({key}) => key));
}

/** Every form, with each published wording of the fields that have these keys. */
export async function readFormHistories(
  db: Db,
  orgId: string,
  keys: readonly string[],
): Promise<FormHistory[]> {
  const {rows} = await sql<{templateId: string; field: Field}>`
    select template_id, field
    from templates
      join template_versions on template_id = templates.id,
      jsonb_array_elements(content -> 'fields') as field
    where org_id = ${orgId} and field ->> 'key' = any(${keys})
    group by template_id, field
    order by max(template_versions.version) desc`.execute(db);
  const forms = await readTemplates(db, {orgId});
  return forms
    .sort((a, b) => a.id.localeCompare(b.id))
    .map(form => ({
      ...form,
      publishedFields: rows
        .filter(({templateId}) => templateId === form.id)
        .map(({field}) => field),
    }));
}
