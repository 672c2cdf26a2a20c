import {expect, it} from 'vitest';
import {ALL_PASS, PIN_FAILS, PRE_START} from '../../test/support/preStart';
import {
  carryOver,
  checkAnswers,
  createInputReader,
  fieldListSchema,
  findingsOf,
  fingerprintOf,
  flagSummaryOf,
  glanceAt,
  problemsOf,
  sectionsOf,
  shownFields,
  type FieldInput,
} from '../src';

const preStart = fieldListSchema.parse(PRE_START.fields);
const read = createInputReader('en');

type Question = Partial<FieldInput> & Pick<FieldInput, 'type'>;

/** Its keys and labels are a, b, c… */
const lettered = (questions: Question[]): FieldInput[] =>
  questions.map((question, place) => {
    const key = 'abcdef'.charAt(place);
    return {key, label: key, ...question};
  });
const formOf = (...questions: Question[]) =>
  fieldListSchema.parse(lettered(questions));
const ifYes = (fieldKey: string) =>
  ({kind: 'equals', fieldKey, value: 'Yes'}) as const;

it('each list asks what is wrong for its own failures only', () => {
  const problemsWith = (answers: object) =>
    checkAnswers(preStart, {...ALL_PASS, ...answers}, 0).problems;
  expect(problemsWith({})).toEqual({});
  expect(problemsWith({pin: ' FAIL'})).toEqual({boomFault: 'required'});
  expect(problemsWith({horn: 'Fail'})).toEqual({cabFault: 'required'});
});

it('with no key and no section, a follow-up reads every answer above it and none below', () => {
  const fields = formOf(
    {type: 'yesNo', flagged: 'No'},
    {type: 'text', section: 'Notes', required: true, showIf: {kind: 'flagged'}},
    {type: 'yesNo', flagged: ['no']},
  );
  expect(read(fields, {a: false}, 0).problems).toEqual({b: 'required'});
  expect(read(fields, {a: true, c: false}, 0).problems).toEqual({});
});

it('a hidden answer is dropped however wrong it is, and hides its own follow-ups', () => {
  const fields = formOf(
    {type: 'yesNo'},
    {type: 'yesNo', flagged: 'yes', showIf: ifYes('a')},
    {type: 'number', required: true, showIf: ifYes('b')},
    {type: 'scale', showIf: {kind: 'flagged'}},
    {type: 'photo', showIf: {kind: 'scaleAtMost', value: 2}},
  );
  const inputs = {b: true, c: 'many', d: 2, e: 'no list'};
  expect(read(fields, {...inputs, a: false}, 0)).toEqual({
    answers: {a: false},
    problems: {},
  });
  expect(read(fields, {...inputs, a: true}, 0)).toEqual({
    answers: {a: true, b: true, d: 2},
    problems: {c: 'not_a_number', e: 'invalid'},
  });
});

it('a draft keeps a hidden answer when it moves to a newer version', () => {
  const inputs = {...PIN_FAILS, pin: 'Pass'};
  expect(carryOver({from: preStart, to: preStart, inputs}, read, 0)).toEqual({
    carried: inputs,
    lost: [],
  });
});

it('a heading outlives its hidden first question, and goes with its last', () => {
  const fields = formOf(
    {type: 'yesNo'},
    {type: 'text', section: 'Stays', showIf: ifYes('a')},
    {type: 'text'},
    {type: 'text', section: 'Goes', showIf: ifYes('a')},
  );
  expect(sectionsOf(fields, shownFields(fields, {a: false}))).toMatchObject([
    {fields: [{key: 'a'}]},
    {heading: 'Stays', fields: [{key: 'c'}]},
  ]);
});

it.each<[string, Partial<Question>, object]>([
  ['itself', {showIf: ifYes('b')}, {'1.showIf.fieldKey': 'not_earlier'}],
  ['a later one', {showIf: ifYes('c')}, {'1.showIf.fieldKey': 'not_earlier'}],
  ['no question', {showIf: ifYes('z')}, {'1.showIf.fieldKey': 'unknown_field'}],
  [
    'an answer that cannot be given',
    {showIf: ifYes('a')},
    {'1.showIf.value': 'not_an_option'},
  ],
  [
    'flags that only come later',
    {showIf: {kind: 'flagged'}},
    {'1.showIf.fieldKey': 'nothing_flagged'},
  ],
  [
    'the priority',
    {showIf: {kind: 'priorityAtLeast', value: 'high'}},
    {'1.showIf.kind': 'not_an_option'},
  ],
  ['a flag on text', {flagged: ['Bad']}, {'1.flagged': 'cannot_flag'}],
  [
    'a flag on no option',
    {type: 'yesNo', flagged: ['maybe']},
    {'1.flagged': 'not_an_option'},
  ],
])('a question is refused that names %s', (_, settings, problems) => {
  const {error} = fieldListSchema.safeParse(
    lettered([
      {type: 'singleChoice', options: ['Pass', 'Fail']},
      {type: 'text', ...settings},
      {type: 'yesNo', flagged: 'no'},
    ]),
  );
  expect(problemsOf(error?.issues ?? [])).toEqual(problems);
});

it('an app that knows nothing of these settings has the same fingerprint', () => {
  const asReadByOldApp = preStart.map(({key, type, label, options}) => ({
    key,
    type,
    label,
    options,
  }));
  expect(fingerprintOf(fieldListSchema.parse(asReadByOldApp))).toBe(
    fingerprintOf(preStart),
  );
});

it('a record leads with its flagged answers and what they led to', () => {
  expect(findingsOf(preStart, ALL_PASS)).toBeNull();
  expect(findingsOf(preStart, PIN_FAILS)).toMatchObject({
    flagged: 1,
    checks: 7,
    withFollowUps: [{key: 'pin'}, {key: 'boomFault'}],
  });
});

it('a row names only the options that are a concern, and none on a wellbeing form', () => {
  const signs: Question = {
    type: 'multiChoice',
    options: ['Rested', 'Dizzy', 'In pain'],
    flagged: ['dizzy', 'In pain'],
  };
  const answers = {a: ['In pain', 'Rested', 'Dizzy']};
  expect(flagSummaryOf(formOf(signs), answers)).toEqual({
    count: 1,
    first: {label: 'a', answer: 'Dizzy, In pain'},
  });
  expect(flagSummaryOf(formOf(signs, {type: 'scale'}), answers)).toEqual({
    count: 1,
    first: null,
  });
});

it('a confidential record’s row counts its flags, and gives none of its answers', () => {
  expect(glanceAt(preStart, PIN_FAILS, false)).toEqual({
    excerpt: 'EX-07',
    flags: {count: 1, first: {label: 'Quick hitch safety pin', answer: 'Fail'}},
  });
  expect(glanceAt(preStart, PIN_FAILS, true)).toEqual({
    excerpt: null,
    flags: {count: 1, first: null},
  });
});
