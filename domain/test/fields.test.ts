import {describe, expect, it} from 'vitest';
import {
  EXAMPLE_IDS,
  exampleForm,
  FIELD_TYPES,
  fieldListSchema,
  problemsOf,
  type Language,
} from '../src';

const field = {key: 'depth', label: 'Depth', type: 'number'};
const problemsIn = (...fields: object[]) =>
  problemsOf(fieldListSchema.safeParse(fields).error?.issues ?? []);

describe('a field', () => {
  it('needs only a key, a label and a type', () => {
    expect(fieldListSchema.parse([field])).toEqual([
      {
        ...field,
        required: false,
        options: [],
        min: null,
        max: null,
        dateInput: 'popup',
      },
    ]);
  });

  it.each([
    [{label: ' '}, {'0.label': 'required'}],
    [{type: 'video'}, {'0.type': 'invalid'}],
    [{key: 'Final Narrative'}, {}],
    [{key: '_lesión'}, {}],
    [{key: ' '}, {'0.key': 'required'}],
    [{key: 'a\0'}, {'0.key': 'invalid'}],
    [{key: 'constructor'}, {'0.key': 'invalid'}],
    [{key: '__proto__'}, {'0.key': 'invalid'}],
    [{min: 1, max: 0}, {'0.min': 'min_above_max'}],
    [{min: 0, max: 0}, {}],
    [{type: 'multiChoice'}, {'0.options': 'options_required'}],
    [
      {type: 'singleChoice', options: ['Ice', 'Ice ']},
      {'0.options': 'duplicate'},
    ],
    [{type: 'singleChoice', options: ['Ice', '']}, {'0.options.1': 'required'}],
  ])('with %j has the problems %j', (settings, problems) => {
    expect(problemsIn({...field, ...settings})).toEqual(problems);
  });

  it('has a key of its own and 200 options at most', () => {
    const options = Array.from({length: 201}, (_, n) => `Site ${n}`);
    expect(problemsIn(field, field)).toEqual({'1.key': 'duplicate'});
    expect(problemsIn({...field, type: 'singleChoice', options})).toEqual({
      '0.options': 'too_many',
    });
  });
});

describe('the example forms', () => {
  const fieldsIn = (language: Language) =>
    EXAMPLE_IDS.flatMap(id => exampleForm(id, language).fields);

  it('use every field type and both date inputs between them', () => {
    const fields = fieldsIn('en');
    const wheels = fields.filter(({type}) =>
      ['date', 'time', 'dateTime'].includes(type),
    );
    expect(new Set(fields.map(({type}) => type))).toEqual(new Set(FIELD_TYPES));
    expect(new Set(wheels.map(({dateInput}) => dateInput))).toEqual(
      new Set(['inline', 'popup']),
    );
  });

  it('have every label in Spanish', () => {
    const english = fieldsIn('en').map(({label}) => label);
    expect(fieldsIn('es').filter(({label}) => english.includes(label))).toEqual(
      [],
    );
  });
});
