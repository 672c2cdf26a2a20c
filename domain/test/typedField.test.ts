import {expect, test} from 'vitest';
import {
  fieldSchema,
  idAfterEdit,
  LANGUAGES,
  openOptions,
  readOptions,
  readTypedField,
  retypeOptions,
  wordingOf,
  writeField,
  type TypedField,
} from '../src';

const load = fieldSchema.parse({
  key: 'load',
  label: 'Load',
  type: 'number',
  min: 0,
  max: 1.125,
});
const read = (part: Partial<TypedField>) =>
  readTypedField({...writeField(load, 'en'), ...part}, 'en');

test.each([
  ['Hat\r\n\r\n  Gloves, lined \r\n', ['Hat', 'Gloves, lined']],
  ['•\tHat\n- Gloves\n* Boots', ['Hat', 'Gloves', 'Boots']],
  ['Hat\tGloves\t\tBoots\n', ['Hat', 'Gloves', 'Boots']],
  ['1.\tHat\n2.\tGloves', ['1. Hat', '2. Gloves']],
  ['-5 to 0\n0 - 5', ['-5 to 0', '0 - 5']],
])('the options in %j', (typed, options) => {
  expect(readOptions(typed)).toEqual(options);
});

test.each(LANGUAGES)(
  'a field opened and closed in %s is unchanged',
  language => {
    expect(readTypedField(writeField(load, language), language).field).toEqual(
      load,
    );
  },
);

test('the settings of another type are neither kept nor checked', () => {
  expect(
    read({type: 'text', options: 'A\nA', min: 'lots'}).field,
  ).toMatchObject({options: [], min: null, max: null});
});

test.each<[Partial<TypedField>, object]>([
  [
    {label: ' \n', max: '1,2,3'},
    {label: 'required', max: 'not_a_number'},
  ],
  [{min: '2'}, {min: 'min_above_max'}],
  [{type: 'singleChoice', options: '•\n'}, {options: 'options_required'}],
  [{type: 'multiChoice', options: 'x'.repeat(501)}, {options: 'too_long'}],
])('bad values give their problems and no field (%#)', (part, problems) => {
  expect(read(part)).toEqual({problems});
});

test('advice goes with its flags, and the line under a heading with its heading', () => {
  const typed = {
    flaggedIds: ['no'],
    advice: ' Stop ',
    section: ' ',
    sectionHelp: 'Engine off',
  };
  expect(read(typed).field).toEqual(load);
  expect(read({...typed, type: 'yesNo', section: 'Cab'}).field).toMatchObject({
    flagged: ['no'],
    advice: 'Stop',
    sectionHelp: 'Engine off',
  });
});

test.each([
  ['0,5', {field: {showIf: {value: 0.5}}}],
  ['half', {problems: {showIf: 'not_a_number'}}],
  ['2', {problems: {showIf: 'above_max'}}],
])(
  'a follow-up to a number reads %j as its answer would be read',
  (value, outcome) => {
    const showIf = {kind: 'equals', fieldKey: 'load', value} as const;
    const typed = {...writeField(load, 'en'), key: 'why', showIf};
    expect(readTypedField(typed, 'en', [load])).toMatchObject(outcome);
  },
);

test.each([
  ['reworded', 'Pass,Fail', 'Fail', ['Pass,Fai', 'Pass,Faulty'], 'Faulty'],
  ['cut and pasted', 'Pass,Fail', 'Fail', ['Pass', 'Fail,Pass'], 'Fail'],
  ['removed', 'Pass,Fail,N/A', 'Fail', ['Pass,N/A'], undefined],
  ['new, and corrected', '', 'Fial', ['Pass,Fial', 'Pass,Fail'], 'Fail'],
  ['a yes/no’s', '', 'no', ['Yes', 'Yes,N', 'Yes,No', 'Yes,No,N/A'], 'No'],
])(
  'a flag stays with an option that is %s',
  (_how, opened, flaggedId, edits, expected) => {
    let list = openOptions({options: opened.split(',').filter(Boolean)});
    let id = flaggedId;
    for (const lines of edits) {
      const next = retypeOptions(list, lines.split(','));
      [id, list] = [idAfterEdit(id, list, next), next];
    }
    expect(wordingOf(list, id)).toBe(expected);
  },
);
