import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  fieldSchema,
  isFound,
  matchIn,
  parseSearch,
  wordsOf,
  type Searchable,
} from '../src';

const finds = (typed: string, record: Partial<Searchable>): boolean =>
  isFound(parseSearch(typed), {
    authorName: '',
    templateName: '',
    answers: {},
    ...record,
  });
const findsText = (typed: string, what: string) =>
  finds(typed, {answers: {what}});

test.each([
  ['whangarei', 'Near WHANGĀREI.'],
  ['caída', 'Cai\u0301da'],
  ['strasse soren', 'Søren, Straße'],
  ['reversed FORK', 'The forklift reversed'],
  ['EX-07', 'on ex07,'],
  ['ex07', 'EX – 07'],
  ['ex 07', 'EX-07'],
  ['ｅｘ－０７', 'EX-07'],
  ['obrien', 'O’Brien'],
  ["worker's hand", 'The worker’s hand'],
  ['prestart', 'Pre-start'],
  ['fork-li', 'The forklift'],
  ['blunt chain saw', 'The chainsaw is blunt'],
  ['EX-7', 'EX-07'],
  ['EX-007', 'ex 7'],
  ['fork-lift', 'The fork lift'],
  ['didn’t stop', 'He didnt stop'],
  ['no. 2', 'Pump No.2'],
  ['٤٢', 'Gate 42'],
  ['叉车', '仓库的叉车坏了'],
])('%j finds %j', (typed, text) => expect(findsText(typed, text)).toBe(true));

test.each([
  ['lift', 'forklift'],
  ['fork reversed', 'The forklift reversed'],
  ['EX-07', 'EX-12 at 07:00'],
  ['.*', 'Anything'],
  ['3-4', 'Gate 34'],
  ['EX-07', 'EX-70'],
  ['no 2 guards', '2 guards'],
])('%j does not find %j', (typed, text) =>
  expect(findsText(typed, text)).toBe(false),
);

test.each(['214', '#214.', 'No. 214', 'no.214', 'n.º 214', 'report #214'])(
  '%j names a record by its number',
  typed => {
    expect(parseSearch(typed).number).toBe(214);
    expect(finds(typed, {number: 214})).toBe(true);
    expect(finds(typed, {number: 2140})).toBe(false);
  },
);

test('a record is found by what a person reads in it, and by the question that it failed', () => {
  const check = (key: string) =>
    fieldSchema.parse({
      key,
      label: key,
      type: 'singleChoice',
      options: ['Pass', 'Fail'],
      flagged: ['Fail'],
    });
  const record = {
    fields: [check('Brakes'), check('Horn')],
    answers: {
      Brakes: 'Fail',
      Horn: 'Pass',
      hours: 1250,
      day: '2027-03-01',
      photos: ['facade00-0000-4000-8000-000000000000'],
      where: {lat: -38, lng: 176, accuracyM: 5, description: 'Top skid'},
    },
  };
  expect(finds('brakes 1250 skid', record)).toBe(true);
  for (const typed of ['horn', '2027', 'facade', '176'])
    expect(finds(typed, record)).toBe(false);
});

test('a match is a line of the passage that has most of the words', () => {
  const long = `${'Earlier words. '.repeat(9)}\nThe  grúa hit EX-07. ${'More. '.repeat(40)}`;
  const match = matchIn(parseSearch('grua ex07'), [
    {source: 'answer', text: 'La grúa'},
    {source: 'note', text: long},
  ]);
  expect(match?.source).toBe('note');
  expect(match?.text).toMatch(
    /^…Earlier words\. The grúa hit EX-07\. More.*…$/,
  );
  expect(
    match?.ranges.map(({start, end}) => match.text.slice(start, end)),
  ).toEqual(['grúa', 'EX-07']);
});

test('a match shows words that stand far apart', () => {
  const text = `He took the ladder to the shed. ${'Then a ladder slid. '.repeat(9)}It broke his left wrist.`;
  expect(
    matchIn(parseSearch('wrist ladder'), [{source: 'answer', text}])?.text,
  ).toBe('He took the ladder to the … his left wrist.');
});

test('any text finds itself, by words that are short and hold no syntax', () => {
  const units = fc.oneof(
    fc.string({unit: 'binary', maxLength: 4}),
    fc.string({maxLength: 4}),
  );
  const texts = fc
    .array(fc.tuple(units, fc.constantFrom(1, 1, 300)), {maxLength: 4})
    .map(parts => parts.map(([unit, times]) => unit.repeat(times)).join(''));
  fc.assert(
    fc.property(texts, text => {
      const words = [...new Set(wordsOf(text).map(word => word.text))];
      expect(
        words.filter(word => !/^[\p{L}\p{M}\d]{1,80}$/u.test(word)),
      ).toEqual([]);
      expect(findsText(text, text)).toBe(words.length > 0);
    }),
    {
      seed: 19,
      numRuns: 300,
      examples: [['a'.repeat(5000)], ['ﷺ½™ǅ'.repeat(50)]],
    },
  );
});
