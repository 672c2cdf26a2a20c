import {
  exampleForm,
  problemsOf,
  type AlertRuleContent,
  type Condition,
  type ExampleId,
  type Language,
  type Organisation,
  type Template,
} from '@crewline/domain';
import {expect, test} from 'vitest';
import {loadI18n} from '../../src/i18n';
import {ruleFields, ruleSentence} from '../../src/lib/ruleSentence';
import {
  editsTo,
  NEW_RULE,
  onForm,
  typedChase,
  typedChaseSchema,
  typedRuleSchema,
} from '../../src/screens/rules/ruleForm';

const bothLanguages = await loadI18n('es');

const published = (example: ExampleId): Template => ({
  ...exampleForm(example, 'en'),
  id: crypto.randomUUID(),
  orgId: crypto.randomUUID(),
  status: 'published',
  version: 1,
  updatedAt: '2027-03-01T00:00:00Z',
  unpublished: null,
});
const wellbeing = published('wellbeing');
const hazard = published('hazard');
const forms = [wellbeing, hazard];

function ruleWith(
  kind: Condition['kind'],
  fieldKey: string | null,
  value: Condition['value'],
): AlertRuleContent {
  return {
    ...NEW_RULE,
    templateId: wellbeing.id,
    condition: {kind, fieldKey, value},
  };
}

function sentenceOf(
  rule: AlertRuleContent,
  language: Language = 'en',
  name = 'Mere Hall',
): string {
  const t = bothLanguages.getFixedT(language, 'rules');
  return ruleSentence(rule, {
    t,
    language,
    forms,
    members: [{id: 'mere', name}],
  });
}

test.each([
  [ruleWith('always', null, null), 'arrives'],
  [ruleWith('flagged', null, null), 'has a flagged answer'],
  [
    ruleWith('flagged', 'talk', null),
    'has a flagged answer to “Would you like to talk to someone?”',
  ],
  [
    ruleWith('equals', 'talk', 'no'),
    'answers “No” to “Would you like to talk to someone?”',
  ],
  [
    ruleWith('equals', 'sleep', 0),
    'answers “0” to “Hours of sleep in the last day”',
  ],
  [
    ruleWith('equals', 'concerns', 'Workload'),
    'includes “Workload” under “Is anything weighing on you?”',
  ],
  [ruleWith('equals', null, null), 'answers “…” to “…”'],
  [
    ruleWith('scaleAtMost', 'feeling', 2),
    'scores 2 or lower on “How are you feeling today?”',
  ],
  [ruleWith('priorityAtLeast', null, 'High'), 'is at least high priority'],
])('a condition reads back in words: %#', (rule, words) => {
  expect(sentenceOf(rule)).toBe(
    `When any “Wellbeing check-in” ${words}, alert leaders by email and push, at medium priority.`,
  );
});

test('a rule reads back in Spanish, with roles before names', () => {
  const rule: AlertRuleContent = {
    ...NEW_RULE,
    recipientRoles: ['manager', 'leader'],
    recipientMemberIds: ['mere'],
    channels: ['sms'],
  };
  expect(sentenceOf(rule, 'es')).toBe(
    'Cuando llegue cualquier informe, avisar a líderes, gerentes y Mere Hall por SMS, con prioridad media.',
  );
});

test("people's own text stays text in a sentence", () => {
  const text = '{{question}} {{priority}} $t(list.title) $&';
  const rule = {
    ...ruleWith('equals', 'notes', text),
    recipientMemberIds: ['mere'],
  };
  expect(sentenceOf(rule, 'en', text)).toBe(
    `When any “Wellbeing check-in” answers “${text}” to “Anything else?”, alert leaders and ${text} by email and push, at medium priority.`,
  );
});

test('a number is read as it was typed, and text that looks like one is left alone', () => {
  const read = (key: string, typed: string): unknown => {
    const {data, error} = typedRuleSchema(forms, 'es').safeParse(
      ruleWith('equals', key, typed),
    );
    return error ? problemsOf(error.issues) : data.condition.value;
  };
  expect(read('sleep', ' 1,5')).toBe(1.5);
  expect(read('sleep', '1,2,3')).toEqual({'condition.value': 'not_a_number'});
  expect(read('sleep', ' ')).toEqual({'condition.value': 'required'});
  expect(read('notes', '1,5')).toBe('1,5');
});

test('the editor asks for every missing part at once', () => {
  const {error} = typedRuleSchema(forms, 'en').safeParse({
    ...ruleWith('equals', 'notes', ' '),
    channels: [],
    recipientRoles: [],
  });
  expect(problemsOf(error?.issues ?? [])).toEqual({
    'condition.value': 'required',
    channels: 'required',
    recipientRoles: 'required',
  });
});

test('a change of form keeps the question only where it is still asked', () => {
  const rule = ruleWith('equals', 'talk', 'yes');
  expect(onForm(rule, null, forms).condition).toEqual(rule.condition);
  expect(onForm(rule, hazard.id, forms).condition).toEqual({
    kind: 'equals',
    fieldKey: null,
    value: null,
  });
});

test('questions that only share a key are kept apart', () => {
  const all = [hazard, published('nearMiss'), published('injury')];
  expect(ruleFields(all, null).filter(({key}) => key === 'what')).toMatchObject(
    [
      {label: 'What is the hazard?', formNames: ['Hazard']},
      {label: 'What happened?', formNames: ['Near miss', 'Injury report']},
    ],
  );
  const rule = {
    ...ruleWith('equals', 'what', 'Fire'),
    templateId: all[1]!.id,
    fieldLabel: 'What happened?',
  };
  expect(all.map(({id}) => onForm(rule, id, all).condition.fieldKey)).toEqual([
    null,
    'what',
    'what',
  ]);
});

test('a question that has gone is still named in words', () => {
  const rule = {
    ...ruleWith('equals', '3f9c2a', 'yes'),
    fieldLabel: 'Anyone hurt?',
    follows: [{templateId: wellbeing.id, type: 'yesNo', optionIds: []}],
  };
  expect(sentenceOf(rule)).toContain('answers “Yes” to “Anyone hurt?”');
});

test('switching a rule off sends nothing else', () => {
  const rule = ruleWith('equals', 'gone', 'yes');
  const edited = typedRuleSchema(forms, 'en').parse({...rule, active: false});
  expect(editsTo(rule, edited)).toEqual({active: false});
});

test.each(['en', 'es'] as const)(
  'chase times survive being shown in minutes (%s)',
  language => {
    for (const critical of [1, 2, 59, 61, 300, 1234, 60_001, 604_800]) {
      const settings = {
        chaseSeconds: {critical, high: null},
        chainChannels: ['sms'],
      };
      const typed = typedChase(settings as Organisation, language);
      expect(typedChaseSchema(language).parse(typed)).toEqual(settings);
    }
  },
);
