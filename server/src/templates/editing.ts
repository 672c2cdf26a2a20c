import {isDeepStrictEqual} from 'node:util';
import {
  runsWholeOrganisation,
  withOptionIds,
  type Template,
  type TemplateChange,
  type TemplateContent,
  type TemplateWithRules,
} from '@crewline/domain';
import type {Updateable} from 'kysely';
import {followPublished, saveRule} from './alertRules';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied, ApiError} from '../http/errors';
import {changeOrganisation} from '../organisations/changeOrganisation';
import type {Services} from '../services';
import {
  checkComplete,
  checkKeys,
  checkRules,
  checkUnits,
  requireEditor,
} from './checks';
import {readPublishedKeys, readTemplate, readTemplates} from './queries';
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

interface TemplateEdit {
  template: Template;
  transaction: Db;
  caller: Caller;
  update(row: RowChange): Promise<unknown>;
}

function changeTemplate(
  {db, clock}: Services,
  admin: Caller,
  id: string,
  change: (edit: TemplateEdit) => Promise<unknown>,
): Promise<Template> {
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const template = await readTemplate(transaction, caller.member.orgId, id);
    requireEditor(caller, template);
    const update = (row: RowChange): Promise<unknown> =>
      transaction
        .updateTable('templates')
        .set({...row, updatedAt: clock.now()})
        .where('id', '=', id)
        .execute();
    await change({template, transaction, caller, update});
    return readTemplate(transaction, template.orgId, id);
  });
}

/** A repeat of the same id changes nothing, and gives the form as it now is. */
export function addTemplate(
  {db, clock}: Services,
  admin: Caller,
  {id = crypto.randomUUID(), alertRules, ...content}: TemplateWithRules,
): Promise<Template> {
  const {orgId} = admin.member;
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const [repeated] = await readTemplates(transaction, {orgId, id});
    if (repeated) {
      requireEditor(caller, repeated);
      return repeated;
    }
    checkUnits(caller, content);
    if (
      alertRules.length > 0 &&
      !runsWholeOrganisation(caller.directory.chart, caller.member)
    )
      throw accessDenied(
        'Alert rules need an admin of the whole organisation.',
      );

    const draft = {...content, fields: withOptionIds(content.fields)};
    await transaction
      .insertInto('templates')
      .values({id, orgId, draft: JSON.stringify(draft), updatedAt: clock.now()})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('id_taken', 'This id has been used.'),
      );
    for (const rule of alertRules) {
      const ids = {id: crypto.randomUUID(), orgId, templateId: id};
      await saveRule(transaction, caller, {...rule, ...ids});
    }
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
  return changeTemplate(services, admin, id, async edit => {
    const {template, transaction, caller, update} = edit;
    const current = contentOf(template);
    const saved = template.unpublished ?? current;
    const draft = {...saved, ...edits};
    checkUnits(caller, draft);
    checkKeys(
      draft.fields,
      current.fields,
      await readPublishedKeys(transaction, id),
    );
    const live = template.version > 0 ? current : undefined;
    draft.fields = withOptionIds(draft.fields, saved.fields, live?.fields);
    return update({
      draft: isDeepStrictEqual(draft, live) ? null : JSON.stringify(draft),
    });
  });
}

/** Also how an archived form comes back into use. */
export function publishTemplate(
  services: Services,
  admin: Caller,
  id: string,
  confirmedRuleIds: readonly string[],
): Promise<Template> {
  return changeTemplate(services, admin, id, async edit => {
    const {template, transaction, caller, update} = edit;
    const content = template.unpublished ?? contentOf(template);
    checkComplete(content);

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
    await update({status: 'published', version, draft: null});
    // Last, since only a rule that has followed the new version can be judged. A refusal undoes it all.
    const rules = await followPublished(transaction, caller, id);
    checkRules(rules, template, content.fields, confirmedRuleIds);
  });
}

export function archiveTemplate(
  services: Services,
  admin: Caller,
  id: string,
): Promise<Template> {
  return changeTemplate(services, admin, id, ({update}) =>
    update({status: 'archived'}),
  );
}
