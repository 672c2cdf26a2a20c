import {expect, test} from 'vitest';
import {
  fieldSchema,
  LANGUAGES,
  readOptions,
  readTypedField,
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
