import {isDeepStrictEqual} from 'node:util';
import {
  contentOf,
  latestContent,
  runsWholeOrganisation,
  withOptionIds,
  type Publishing,
  type Template,
  type TemplateChange,
  type TemplateWithRules,
} from '@crewline/domain';
import type {Updateable} from 'kysely';
import {followPublished, saveRule} from './alertRules';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied, ApiError, notFound} from '../http/errors';
import {changeOrganisation} from '../organisations/changeOrganisation';
import type {Services} from '../services';
import {
  checkComplete,
  checkKeys,
  checkRules,
  checkUnits,
  requireEditor,
  requireUnchanged,
} from './checks';
import {readPublishedKeys, readTemplate, readTemplates} from './queries';
import type {TemplateTables} from './tables';
import {overlooksSettings, withUnseenSettings} from './unseenSettings';

type RowChange = Updateable<TemplateTables['templates']>;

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
    // It stands for the form's state in `seenAt`, so it moves on whatever the clock does.
    const updatedAt = new Date(
      Math.max(clock.now().getTime(), Date.parse(template.updatedAt) + 1),
    );
    const update = (row: RowChange): Promise<unknown> =>
      transaction
        .updateTable('templates')
        .set({...row, updatedAt})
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
      .values({
        id,
        orgId,
        ownerId: caller.member.id,
        draft: JSON.stringify(draft),
        updatedAt: clock.now(),
      })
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
  change: TemplateChange,
): Promise<Template> {
  const {seenAt, ...edits} = change;
  return changeTemplate(services, admin, id, async edit => {
    const {template, transaction, caller, update} = edit;
    const current = contentOf(template);
    const saved = latestContent(template);
    let draft = {...saved, ...edits};
    checkUnits(caller, draft);
    const live = template.version > 0 ? current : undefined;
    draft.fields = withOptionIds(draft.fields, saved.fields, live?.fields);
    if (overlooksSettings(change))
      draft = withUnseenSettings(draft, saved.fields);
    // As when a save is repeated after a lost reply.
    if (isDeepStrictEqual(draft, saved)) return;
    requireUnchanged(template, seenAt);
    checkKeys(
      draft.fields,
      current.fields,
      await readPublishedKeys(transaction, id),
    );
    await update({
      draft: isDeepStrictEqual(draft, live) ? null : JSON.stringify(draft),
      // Whoever takes its last unit away must not lose it.
      ownerId: saved.unitIds.length > 0 ? caller.member.id : undefined,
    });
  });
}

/** Also how an archived form comes back into use. */
export function publishTemplate(
  services: Services,
  admin: Caller,
  id: string,
  {confirmRuleIds, seenAt}: Publishing,
): Promise<Template> {
  return changeTemplate(services, admin, id, async edit => {
    const {template, transaction, caller, update} = edit;
    requireUnchanged(template, seenAt);
    const content = latestContent(template);
    checkComplete(caller, content);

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
    checkRules(rules, template, content.fields, confirmRuleIds);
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

/** Its alert rules go with it. A repeat changes nothing. */
export function deleteTemplate(
  db: Db,
  admin: Caller,
  id: string,
  seenAt?: string,
): Promise<void> {
  const {orgId} = admin.member;
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const [template] = await readTemplates(transaction, {orgId, id});
    if (template) {
      requireEditor(caller, template);
      requireUnchanged(template, seenAt);
      if (template.version > 0)
        throw new ApiError(
          'conflict',
          'A form that has been published can only be archived.',
        );
    }
    await transaction
      .updateTable('templates')
      .set({deleted: true})
      .where(row => row.and({orgId, id}))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('form'));
    await transaction
      .updateTable('alertRules')
      .set({deleted: true})
      .where(row => row.and({orgId, templateId: id}))
      .execute();
  });
}
