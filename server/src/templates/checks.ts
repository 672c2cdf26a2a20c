import {
  canEditForm,
  publishProblems,
  rulesBrokenBy,
  runsWholeOrganisation,
  sendToProblem,
  type AlertRule,
  type Field,
  type Problems,
  type Template,
  type TemplateContent,
} from '@crewline/domain';
import type {Caller} from '../http/authentication';
import {accessDenied, ApiError, refuseFields} from '../http/errors';
import type {OwnedTemplate} from './queries';

function refuseAny(problems: Problems): void {
  if (Object.keys(problems).length > 0) throw refuseFields(problems);
}

type OwnedForm = TemplateContent & Pick<OwnedTemplate, 'ownerId'>;

/** A form with no units is in nobody's scope, so it is for its owner and for admins of the whole organisation. */
export function isEditor(
  {directory: {chart}, member}: Caller,
  form: OwnedForm,
): boolean {
  return (
    canEditForm(chart, member, form) &&
    (form.unitIds.length > 0 ||
      form.ownerId === member.id ||
      runsWholeOrganisation(chart, member))
  );
}

export function requireEditor(caller: Caller, form: OwnedForm): void {
  if (isEditor(caller, form)) return;
  throw accessDenied(
    form.unitIds.length > 0
      ? 'This needs an admin of every unit of the form.'
      : 'This is another admin’s draft.',
  );
}

export function requireUnchanged(
  {updatedAt}: Template,
  seenAt = updatedAt,
): void {
  if (Date.parse(seenAt) !== Date.parse(updatedAt))
    throw new ApiError('conflict', 'This form has changed since you read it.');
}

export function checkUnits(caller: Caller, content: TemplateContent): void {
  const {chart} = caller.directory;
  if (!content.unitIds.every(id => chart.unit(id)))
    throw refuseFields({unitIds: 'not_found'});
  if (content.sendToUnitId && !chart.unit(content.sendToUnitId))
    throw refuseFields({sendToUnitId: 'not_found'});
  requireEditor(caller, {...content, ownerId: caller.member.id});
}

/** Answers, rules and export columns go by key, so a published key stays with one field of one type. */
export function checkKeys(
  fields: readonly Field[],
  liveFields: readonly Field[],
  publishedKeys: ReadonlySet<string>,
): void {
  const liveTypes = new Map(liveFields.map(({key, type}) => [key, type]));
  const problems: Problems = {};
  fields.forEach(({key, type}, index) => {
    if (publishedKeys.has(key) && liveTypes.get(key) !== type)
      problems[`fields.${index}.key`] = 'key_reused';
  });
  refuseAny(problems);
}

export function checkComplete(
  {directory: {chart}}: Caller,
  content: TemplateContent,
): void {
  refuseAny(publishProblems(content));
  const problem =
    content.sendToUnitId && sendToProblem(chart, content.sendToUnitId);
  if (problem) throw refuseFields({sendToUnitId: problem});
}

function ruleInWords(
  {condition, priority}: AlertRule,
  fields: readonly Field[],
): string {
  const field = fields.find(({key}) => key === condition.fieldKey);
  const isScale = condition.kind === 'scaleAtMost';
  const anyField = isScale ? 'any scale' : 'any answer';
  const subject = field ? `“${field.label}”` : anyField;
  const value = isScale ? `${condition.value} or less` : `“${condition.value}”`;
  const test = condition.kind === 'flagged' ? 'flagged' : value;
  return `the ${priority} alert for when ${subject} is ${test}`;
}

/** A confirmed rule stays active, because queued reports on older versions still need it. */
export function checkRules(
  rules: readonly AlertRule[],
  live: Template,
  fields: readonly Field[],
  confirmedIds: readonly string[],
): void {
  const broken = rulesBrokenBy(rules, live.id, live.fields, fields);
  if (broken.every(({id}) => confirmedIds.includes(id))) return;
  const named = broken.map(rule => ruleInWords(rule, live.fields)).join('; ');
  throw new ApiError(
    'breaks_rules',
    `Reports on the new version could no longer raise ${named}.`,
    {details: {ruleIds: broken.map(({id}) => id), rules: broken}},
  );
}
