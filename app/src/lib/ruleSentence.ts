import {
  CHANNELS,
  conditionLevel,
  foldForSearch,
  isBlank,
  isRuleQuestion,
  ROLES,
  valueAsAnswer,
  writeNumber,
  type Condition,
  type Contact,
  type Field,
  type Language,
  type Template,
  type TestedRule,
} from '@crewline/domain';
import type {TFunction} from 'i18next';

/** Stands for a part that has not been chosen yet. */
const GAP = '…';

export type RuleForm = Pick<
  Template,
  'id' | 'name' | 'status' | 'fields' | 'unpublished'
>;

export interface RuleWording {
  t: TFunction<'rules'>;
  language: Language;
  forms: readonly RuleForm[];
  members: readonly Pick<Contact, 'id' | 'name'>[];
}

/** A question with every option that it has, on every form that asks it. */
export type RuleField = Field & {formNames: string[]};

/** A rule can be ready for edits that are not published yet. */
function askedOn(
  forms: readonly RuleForm[],
  templateId: string | null,
): {form: RuleForm; field: Field}[] {
  return forms
    .filter(({id, status}) =>
      templateId === null ? status !== 'archived' : id === templateId,
    )
    .flatMap(form =>
      [...form.fields, ...(form.unpublished?.fields ?? [])].map(field => {
        const {label} = form.fields.find(({key}) => key === field.key) ?? field;
        return {form, field: {...field, label}};
      }),
    );
}

function joined(
  first: RuleField | undefined,
  {form, field}: {form: RuleForm; field: Field},
): RuleField {
  return {
    ...(first ?? field),
    options: [...new Set([...(first?.options ?? []), ...field.options])],
    flagged: [
      ...new Set([...(first?.flagged ?? []), ...(field.flagged ?? [])]),
    ],
    formNames: [...new Set([...(first?.formNames ?? []), form.name])],
  };
}

/** The questions that a rule on this form, or on any (null), can name. */
export function ruleFields(
  forms: readonly RuleForm[],
  templateId: string | null,
): RuleField[] {
  const questions = new Map<string, RuleField>();
  for (const asked of askedOn(forms, templateId)) {
    const name = `${asked.field.key} ${foldForSearch(asked.field.label)}`;
    questions.set(name, joined(questions.get(name), asked));
  }
  return [...questions.values()];
}

/** The question that a rule names, unless it has gone. */
export function fieldOfRule(
  rule: TestedRule,
  forms: readonly RuleForm[],
): RuleField | undefined {
  return askedOn(forms, rule.templateId)
    .filter(
      ({form, field}) =>
        field.key === rule.condition.fieldKey &&
        isRuleQuestion(rule, form.id, field),
    )
    .reduce<RuleField | undefined>(joined, undefined);
}

/** "a, b and c" */
export function listed(
  parts: readonly string[],
  t: TFunction<'rules'>,
): string {
  const last = parts.at(-1) ?? GAP;
  return parts.length < 2
    ? last
    : t('sentence.list', {rest: parts.slice(0, -1).join(', '), last});
}

function valueWords(
  condition: Condition,
  field: Pick<Field, 'type'> | undefined,
  {t, language}: RuleWording,
): string {
  const {value} = condition;
  if (isBlank(value)) return GAP;
  const answer =
    field?.type === 'yesNo' ? valueAsAnswer(condition, field) : value;
  if (typeof answer === 'boolean')
    return t(answer ? 'sentence.yes' : 'sentence.no');
  return typeof value === 'number'
    ? writeNumber(value, language)
    : String(value).trim();
}

function whenWords(rule: TestedRule, wording: RuleWording): string {
  const {t, forms} = wording;
  const {templateId, condition} = rule;
  const form = forms.find(({id}) => id === templateId)?.name.trim() || GAP;
  const asked = fieldOfRule(rule, forms);
  const field = asked ?? rule.follows?.[0];
  const level = conditionLevel(condition);
  const parts = {
    report:
      templateId === null
        ? t('sentence.anyReport')
        : t('sentence.report', {form}),
    question:
      condition.fieldKey === null
        ? GAP
        : (rule.fieldLabel ?? asked?.label ?? condition.fieldKey),
    value: level
      ? t(`sentence.priority.${level}`)
      : valueWords(condition, field, wording),
  };
  if (condition.kind === 'equals' && field?.type === 'multiChoice')
    return t('sentence.when.includes', parts);
  if (condition.kind === 'scaleAtMost' && condition.fieldKey === null)
    return t('sentence.when.anyScale', parts);
  if (condition.kind === 'flagged' && condition.fieldKey === null)
    return t('sentence.when.anyFlagged', parts);
  return t(`sentence.when.${condition.kind}`, parts);
}

/** "When any “Injury report” arrives, alert leaders by email and text, at high priority." */
export function ruleSentence(rule: TestedRule, wording: RuleWording): string {
  const {t, members} = wording;
  const roles = ROLES.filter(role => rule.recipientRoles.includes(role)).map(
    role => t(`sentence.role.${role}`),
  );
  const names = rule.recipientMemberIds.map(
    id => members.find(member => member.id === id)?.name ?? GAP,
  );
  const channels = CHANNELS.filter(channel =>
    rule.channels.includes(channel),
  ).map(channel => t(`sentence.channel.${channel}`));
  return t('sentence.whole', {
    when: whenWords(rule, wording),
    who: listed([...roles, ...names], t),
    channels: listed(channels, t),
    priority: t(`sentence.priority.${rule.priority}`),
  });
}
