import {isDeepStrictEqual} from 'node:util';
import type {Template, TemplateChange, TemplateContent} from '@crewline/domain';
import type {Updateable} from 'kysely';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {changeOrganisation} from '../organisations/changeOrganisation';
import type {Services} from '../services';
import {
  checkComplete,
  checkKeys,
  checkRules,
  checkUnits,
  requireEditor,
} from './checks';
import {readPublishedKeys, readTemplate} from './queries';
import type {TemplateTables} from './tables';

type RowChange = Updateable<TemplateTables['templates']>;

function contentOf({
  name,
  description,
  unitIds,
  defaultPriority,
  fields,
}: Template): TemplateContent {
  return {name, description, unitIds, defaultPriority, fields};
}

function changeTemplate(
  {db, clock}: Services,
  admin: Caller,
  id: string,
  change: (
    template: Template,
    transaction: Db,
    caller: Caller,
  ) => RowChange | Promise<RowChange>,
): Promise<Template> {
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const template = await readTemplate(transaction, caller.member.orgId, id);
    requireEditor(caller, template);
    const row = await change(template, transaction, caller);
    await transaction
      .updateTable('templates')
      .set({...row, updatedAt: clock.now()})
      .where('id', '=', id)
      .execute();
    return readTemplate(transaction, template.orgId, id);
  });
}

export function addTemplate(
  {db, clock}: Services,
  admin: Caller,
  content: TemplateContent,
): Promise<Template> {
  const {orgId} = admin.member;
  return changeOrganisation(db, admin, async (transaction, caller) => {
    checkUnits(caller, content);
    const {id} = await transaction
      .insertInto('templates')
      .values({orgId, draft: JSON.stringify(content), updatedAt: clock.now()})
      .returning('id')
      .executeTakeFirstOrThrow();
    return readTemplate(transaction, orgId, id);
  });
}

/** The live version stays in use until the next Publish. */
export function saveDraft(
  services: Services,
  admin: Caller,
  id: string,
  edits: TemplateChange,
): Promise<Template> {
  return changeTemplate(
    services,
    admin,
    id,
    async (template, transaction, caller) => {
      const current = contentOf(template);
      const draft = {...current, ...template.unpublished, ...edits};
      checkUnits(caller, draft);
      checkKeys(
        draft.fields,
        current.fields,
        await readPublishedKeys(transaction, id),
      );
      const sameAsLive =
        template.version > 0 && isDeepStrictEqual(draft, current);
      return {draft: sameAsLive ? null : JSON.stringify(draft)};
    },
  );
}

/** Also how an archived form comes back into use. */
export function publishTemplate(
  services: Services,
  admin: Caller,
  id: string,
  confirmedRuleIds: readonly string[],
): Promise<Template> {
  return changeTemplate(
    services,
    admin,
    id,
    async (template, transaction, caller) => {
      const content = template.unpublished ?? contentOf(template);
      checkComplete(content);
      checkRules(
        caller.directory.rules,
        template,
        content.fields,
        confirmedRuleIds,
      );

      const version = template.version + 1;
      await transaction
        .insertInto('templateVersions')
        .values({
          templateId: id,
          version,
          content: JSON.stringify(content),
          publishedAt: services.clock.now(),
        })
        .execute();
      return {status: 'published', version, draft: null};
    },
  );
}

export function archiveTemplate(
  services: Services,
  admin: Caller,
  id: string,
): Promise<Template> {
  return changeTemplate(services, admin, id, () => ({status: 'archived'}));
}
