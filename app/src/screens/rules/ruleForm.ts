import {
  checkCondition,
  isBlank,
  newAlertRuleSchema,
  organisationChangeSchema,
  readTypedNumber,
  writeNumber,
  type AlertRuleContent,
  type Channel,
  type Condition,
  type Language,
  type Organisation,
  type OrganisationChange,
  type Template,
  type TestedRule,
} from '@crewline/domain';
import * as z from 'zod';
import {sameJson} from '../../api/json';
import {fieldOfRule} from '../../lib/ruleSentence';

const FIRST_VALUES = {
  always: null,
  flagged: null,
  equals: null,
  scaleAtMost: 2,
  priorityAtLeast: 'high',
};

export function freshCondition(kind: Condition['kind']): Condition {
  return {kind, fieldKey: null, value: FIRST_VALUES[kind]};
}

export const NEW_RULE: AlertRuleContent = {
  templateId: null,
  condition: freshCondition('always'),
  priority: 'medium',
  channels: ['email', 'push'],
  recipientMemberIds: [],
  recipientRoles: ['leader'],
  active: true,
};

/** A question that the other form lacks is let go, also where another question has its key. */
export function onForm(
  rule: TestedRule,
  templateId: string | null,
  forms: readonly Template[],
): TestedRule {
  const {kind, fieldKey} = rule.condition;
  const others = forms.filter(
    ({id}) => templateId === null || id === templateId,
  );
  const fits =
    fieldKey === null ||
    templateId === rule.templateId ||
    fieldOfRule({...rule, templateId: null}, others) !== undefined;
  return {
    ...rule,
    templateId,
    condition: fits ? rule.condition : freshCondition(kind),
  };
}

/** Only what was edited is sent, so another admin's edits to the rest stand. */
export function editsTo(
  before: AlertRuleContent,
  after: AlertRuleContent,
): Partial<AlertRuleContent> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) => !sameJson(value, before[key as keyof AlertRuleContent]),
    ),
  );
}

function readNumber(
  typed: string,
  language: Language,
  path: string[],
  context: z.RefinementCtx,
): number {
  const read = readTypedNumber(typed, language);
  if ('value' in read) return read.value;
  context.addIssue({
    code: 'custom',
    path,
    message: isBlank(typed) ? 'required' : read.problem,
  });
  return z.NEVER;
}

function requireEveryPart(
  rule: AlertRuleContent,
  context: z.RefinementCtx,
): void {
  const problems = checkCondition(rule.condition, null);
  if (rule.channels.length === 0) problems.channels = 'required';
  if (rule.recipientMemberIds.length + rule.recipientRoles.length === 0)
    problems.recipientRoles = 'required';
  for (const [path, message] of Object.entries(problems))
    context.addIssue({code: 'custom', path: path.split('.'), message});
}

/** The server's schema, after reading a number as it was typed. */
export function typedRuleSchema(
  forms: readonly Template[],
  language: Language,
): z.ZodType<AlertRuleContent, AlertRuleContent> {
  return z
    .custom<AlertRuleContent>()
    .transform((rule, context): z.input<typeof newAlertRuleSchema> => {
      const {condition} = rule;
      const field = fieldOfRule(rule, forms);
      if (field?.type !== 'number' || typeof condition.value !== 'string')
        return rule;
      const value = readNumber(
        condition.value,
        language,
        ['condition', 'value'],
        context,
      );
      return {...rule, condition: {...condition, value}};
    })
    .pipe(newAlertRuleSchema.superRefine(requireEveryPart));
}

export const CHASED = ['critical', 'high'] as const;

/** Minutes as typed. Null is off. */
export type TypedChase = Record<(typeof CHASED)[number], string | null> & {
  channels: Channel[];
};

export function typedChase(
  {chaseSeconds, chainChannels}: Organisation,
  language: Language,
): TypedChase {
  // Two decimals of a minute still name the exact second.
  const minutes = (seconds: number | null): string | null =>
    seconds === null
      ? null
      : writeNumber(Number((seconds / 60).toFixed(2)), language);
  return {
    critical: minutes(chaseSeconds.critical),
    high: minutes(chaseSeconds.high),
    channels: chainChannels,
  };
}

export function typedChaseSchema(
  language: Language,
): z.ZodType<OrganisationChange, TypedChase> {
  return z
    .custom<TypedChase>()
    .transform((typed, context): OrganisationChange => {
      const [critical, high] = CHASED.map(priority => {
        const minutes = typed[priority];
        return minutes === null
          ? null
          : Math.round(
              60 *
                readNumber(
                  minutes,
                  language,
                  ['chaseSeconds', priority],
                  context,
                ),
            );
      });
      return {chaseSeconds: {critical, high}, chainChannels: typed.channels};
    })
    .pipe(organisationChangeSchema);
}
