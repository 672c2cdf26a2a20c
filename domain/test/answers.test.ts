import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  checkAnswers,
  FIELD_TYPES,
  fieldSchema,
  type FieldInput,
  type FieldType,
  type Problem,
} from '../src';

const NOW = Date.parse('2027-03-01T01:00:00Z');
const newKey = () => crypto.randomUUID();

const fieldOf = (type: FieldType, settings: Partial<FieldInput> = {}) =>
  fieldSchema.parse({
    key: 'a',
    label: 'A',
    type,
    options: ['Ice', 'Caída libre'],
    min: -5,
    max: 10,
    ...settings,
  });
const check = (
  type: FieldType,
  value: unknown,
  settings?: Partial<FieldInput>,
) => checkAnswers([fieldOf(type, settings)], {a: value}, NOW);

const CASES: Record<FieldType, {good: unknown[]; bad: [unknown, Problem][]}> = {
  text: {
    good: ['0', ' as typed ', '🦺'.repeat(500)],
    bad: [
      ['🦺'.repeat(501), 'too_long'],
      [5, 'invalid'],
    ],
  },
  longText: {
    good: ['one\r\ntwo\f\u0007', '🦺'.repeat(5000)],
    bad: [['x'.repeat(5001), 'too_long']],
  },
  number: {
    good: [0, -5, 10, 1.5],
    bad: [
      [-5.1, 'below_min'],
      [11, 'above_max'],
      ['3', 'not_a_number'],
      [NaN, 'not_a_number'],
    ],
  },
  yesNo: {
    good: [true, false],
    bad: [
      ['no', 'invalid'],
      [0, 'invalid'],
    ],
  },
  singleChoice: {
    good: ['Ice'],
    bad: [
      ['Fire', 'not_an_option'],
      [['Ice'], 'not_an_option'],
    ],
  },
  multiChoice: {
    good: [['Ice', 'Caída libre']],
    bad: [
      [['Ice', 'Fire'], 'not_an_option'],
      ['Ice', 'invalid'],
    ],
  },
  date: {
    good: ['2028-02-29', '1962-12-31'],
    bad: [
      ['2027-02-29', 'invalid'],
      ['01/03/2027', 'invalid'],
    ],
  },
  time: {
    good: ['00:00', '23:59'],
    bad: [
      ['24:00', 'invalid'],
      ['2 pm', 'invalid'],
    ],
  },
  dateTime: {
    good: [
      '2027-03-01T14:05:00+13:00',
      '2027-03-01T01:00Z',
      '1970-01-01T00:00:00.000Z',
    ],
    bad: [
      ['2027-03-01T14:05:01+13:00', 'in_future'],
      ['2027-03-01T00:00:00', 'invalid'],
      ['2027-02-30T00:00:00Z', 'invalid'],
    ],
  },
  photo: {
    good: [Array.from({length: 10}, newKey)],
    bad: [
      [Array.from({length: 11}, newKey), 'too_many_photos'],
      [['photo.jpg'], 'invalid'],
    ],
  },
  location: {
    good: [
      {lat: 0, lng: 0, accuracyM: 0},
      {description: 'Skid 3'},
      {lat: -35.7, lng: 174.3, accuracyM: 8, description: 'Gate'},
    ],
    bad: [
      [{lat: 91, lng: 0, accuracyM: 1}, 'invalid'],
      [{lat: 1}, 'invalid'],
      [{description: 'x'.repeat(501)}, 'too_long'],
      [{latitude: 1, longitude: 2}, 'invalid'],
    ],
  },
  signature: {
    good: [newKey()],
    bad: [
      ['Tama', 'invalid'],
      [[newKey()], 'invalid'],
    ],
  },
  scale: {
    good: [1, 5],
    bad: [
      [0, 'below_min'],
      [6, 'above_max'],
      [2.5, 'invalid'],
    ],
  },
};

describe.each(FIELD_TYPES)('a %s answer', type => {
  it('is kept as given when valid', () => {
    for (const value of CASES[type].good) {
      expect(check(type, value, {required: true})).toEqual({
        answers: {a: value},
        problems: {},
      });
    }
  });

  it('is refused with its cause when not', () => {
    for (const [value, problem] of CASES[type].bad) {
      expect(check(type, value)).toEqual({answers: {}, problems: {a: problem}});
    }
  });

  it('may be blank unless it is required', () => {
    for (const blank of [undefined, null, '', ' \n\0', []]) {
      expect(check(type, blank)).toEqual({answers: {}, problems: {}});
      expect(check(type, blank, {required: true}).problems).toEqual({
        a: 'required',
      });
    }
  });

  it('passes on the server, unchanged, once it has passed on the device', () => {
    const anything = fc.oneof(
      fc.jsonValue(),
      fc.string({unit: 'binary'}),
      fc.constantFrom(...CASES[type].good),
    );
    fc.assert(
      fc.property(anything, value => {
        const sent = JSON.parse(JSON.stringify(check(type, value).answers));
        expect(check(type, sent.a)).toEqual({answers: sent, problems: {}});
      }),
      {seed: 13},
    );
  });
});

describe('a filled form', () => {
  it('loses only what cannot be stored, and is measured after that', () => {
    expect(check('text', 'a\0b\ud83e\u000b').answers.a).toBe('ab\ufffd\u000b');
    expect(check('text', `${'🦺'.repeat(500)}\0`).problems).toEqual({});
  });

  it('takes a choice in another case or spacing, and counts it once', () => {
    expect(
      check('multiChoice', [' caida  LIBRE', 'Caída libre']).answers.a,
    ).toEqual(['Caída libre']);
    expect(
      check('singleChoice', 'Ph', {options: ['pH', 'PH']}).problems.a,
    ).toBe('not_an_option');
  });

  it('takes a location whose unused parts are null', () => {
    const unused = {lat: null, lng: null, accuracyM: null, description: null};
    for (const given of [
      {lat: 0, lng: 176, accuracyM: 8},
      {description: 'Gate 3'},
    ])
      expect(check('location', {...unused, ...given}).answers.a).toEqual(given);
  });

  it('has no location when there is neither a position nor a description', () => {
    for (const blank of [{}, {description: ' '}]) {
      expect(check('location', blank, {required: true}).problems.a).toBe(
        'required',
      );
    }
  });

  it('holds ten photos in all, not counting signatures', () => {
    const fields = [
      fieldOf('signature', {key: 'signed'}),
      fieldOf('photo', {key: 'before'}),
      fieldOf('photo', {key: 'after'}),
    ];
    const problemsWith = (after: number) =>
      checkAnswers(
        fields,
        {
          signed: newKey(),
          before: Array.from({length: 6}, newKey),
          after: Array.from({length: after}, newKey),
        },
        NOW,
      ).problems;
    expect(problemsWith(4)).toEqual({});
    expect(problemsWith(5)).toEqual({after: 'too_many_photos'});
  });

  it('never drops the answer to an unknown field in silence', () => {
    expect(
      checkAnswers([], {stray: 'Hurt my hand', empty: ''}, NOW).problems,
    ).toEqual({stray: 'unknown_field'});
  });
});
