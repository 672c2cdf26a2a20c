import {
  CHANNELS,
  conditionLevel,
  isBlank,
  ROLES,
  valueAsAnswer,
  writeNumber,
  type AlertRuleContent,
  type Condition,
  type Contact,
  type Field,
  type Language,
  type Template,
} from '@crewline/domain';
import type {TFunction} from 'i18next';

/** Stands for a part that has not been chosen yet. */
const GAP = '…';

export interface RuleWording {
  t: TFunction<'rules'>;
  language: Language;
  forms: readonly Template[];
  members: readonly Pick<Contact, 'id' | 'name'>[];
}

/** The questions that a rule on this form, or on any (null), can name. It can be ready for one that is not published yet. */
export function ruleFields(
  forms: readonly Template[],
  templateId: string | null,
): Field[] {
  const fields = forms
    .filter(({id, status}) =>
      templateId === null ? status !== 'archived' : id === templateId,
    )
    .flatMap(form => [...form.fields, ...(form.unpublished?.fields ?? [])]);
  const byKey = new Map<string, Field>();
  for (const field of fields) {
    const first = byKey.get(field.key) ?? field;
    byKey.set(field.key, {
      ...first,
      options: [...new Set([...first.options, ...field.options])],
    });
  }
  return [...byKey.values()];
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
  field: Field | undefined,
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

function whenWords(
  {templateId, condition}: AlertRuleContent,
  wording: RuleWording,
): string {
  const {t, forms} = wording;
  const form = forms.find(({id}) => id === templateId)?.name ?? GAP;
  const field = ruleFields(forms, templateId).find(
    ({key}) => key === condition.fieldKey,
  );
  const level = conditionLevel(condition);
  const parts = {
    report:
      templateId === null
        ? t('sentence.anyReport')
        : t('sentence.report', {form}),
    question: field?.label ?? condition.fieldKey ?? GAP,
    value: level
      ? t(`sentence.priority.${level}`)
      : valueWords(condition, field, wording),
  };
  if (condition.kind === 'equals' && field?.type === 'multiChoice')
    return t('sentence.when.includes', parts);
  if (condition.kind === 'scaleAtMost' && condition.fieldKey === null)
    return t('sentence.when.anyScale', parts);
  return t(`sentence.when.${condition.kind}`, parts);
}

/** "When any “Injury report” arrives, alert leaders by email and text, at high priority." */
export function ruleSentence(
  rule: AlertRuleContent,
  wording: RuleWording,
): string {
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
