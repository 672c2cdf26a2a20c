import {
  coveredUnits,
  formReaches,
  READING_ROLES,
  type Template,
  type TemplateName,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied} from '../http/errors';
import {unitsNeededBy} from '../organisations/units';
import {isEditor} from './checks';
import {
  readNamesGivenTo,
  readTemplate,
  readTemplates,
  type OwnedTemplate,
} from './queries';

type Named = Pick<Template, 'id' | 'name'>;

function byName(a: Named, b: Named): number {
  return a.name.localeCompare(b.name) || a.id.localeCompare(b.id);
}

/** The forms that the caller may edit, whole, and the live version of those that they can fill. */
function seenBy(caller: Caller, templates: OwnedTemplate[]): Template[] {
  const {chart} = caller.directory;
  const myUnits = coveredUnits(chart, caller.member).filter(
    unit => !unit.archived,
  );
  return templates.flatMap(template => {
    if (isEditor(caller, template)) return template;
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
  return seenBy(caller, templates).sort(byName);
}

export async function listTemplateNames(
  db: Db,
  caller: Caller,
): Promise<TemplateName[]> {
  const unitIds = (await unitsNeededBy(db, caller)).map(({id}) => id);
  const {member, directory} = caller;
  const read = coveredUnits(directory.chart, member, READING_ROLES);
  const names = await readNamesGivenTo(
    db,
    member.orgId,
    unitIds,
    read.map(({id}) => id),
  );
  return names.sort(byName);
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
