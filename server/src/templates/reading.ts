import {
  canEditForm,
  coveredUnits,
  formReaches,
  type Template,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied} from '../http/errors';
import {readTemplate, readTemplates} from './queries';

/** The forms that the caller may edit, whole, and the live version of those that they can fill. */
function seenBy(
  {directory: {chart}, member}: Caller,
  templates: Template[],
): Template[] {
  const myUnits = coveredUnits(chart, member).filter(unit => !unit.archived);
  return templates.flatMap(template => {
    if (canEditForm(chart, member, template)) return template;
    const fillable =
      template.status === 'published' &&
      myUnits.some(unit => formReaches(chart, template.unitIds, unit.id));
    return fillable ? {...template, unpublished: null} : [];
  });
}

export async function listTemplates(
  db: Db,
  caller: Caller,
): Promise<Template[]> {
  const templates = await readTemplates(db, {orgId: caller.member.orgId});
  return seenBy(caller, templates).sort(
    (a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id),
  );
}

export async function showTemplate(
  db: Db,
  caller: Caller,
  id: string,
): Promise<Template> {
  const [template] = seenBy(caller, [
    await readTemplate(db, caller.member.orgId, id),
  ]);
  if (!template) throw accessDenied();
  return template;
}
