import {expect, test} from 'vitest';
import {
  carryOver,
  createInputReader,
  fieldListSchema,
  fieldSchema,
  type Field,
  type FieldInput,
} from '../../src';

const NOW = Date.parse('2027-01-07T22:00:00Z');
const read = createInputReader('es');

function fieldsOf(
  byKey: Record<string, Omit<FieldInput, 'key' | 'label'>>,
): Field[] {
  return fieldListSchema.parse(
    Object.entries(byKey).map(([key, field]) => ({...field, key, label: key})),
  );
}

test('typed numbers become numbers, and each problem keeps its own name', () => {
  const number = {type: 'number', max: 100} as const;
  const fields = fieldsOf({
    typed: number,
    reopened: number,
    blank: number,
    high: number,
    unclear: number,
    plate: {type: 'text'},
    when: {type: 'dateTime'},
  });
  const inputs = {
    typed: '1,5',
    reopened: 1.234,
    blank: ' ',
    high: '100,5',
    unclear: '1.234',
    plate: '007',
    when: '2026-09-27T02:30',
  };
  expect(read(fields, inputs, NOW)).toEqual({
    answers: {typed: 1.5, reopened: 1.234, plate: '007'},
    problems: {
      high: 'above_max',
      unclear: 'ambiguous_number',
      when: 'skipped_time',
    },
  });
});

test('a restart carries what is still valid as it was typed, and names the rest', () => {
  const from = fieldsOf({
    depth: {type: 'number'},
    care: {type: 'singleChoice', options: ['None', 'Doctor']},
    dropped: {type: 'yesNo'},
    unanswered: {type: 'text'},
  });
  const to = fieldsOf({
    depth: {type: 'number'},
    care: {type: 'singleChoice', options: ['None', 'Hospital']},
    added: {type: 'text', required: true},
  });
  const inputs = {depth: '1,5', care: 'Doctor', dropped: false, unanswered: ''};

  const {carried, lost} = carryOver({from, to, inputs}, read, NOW);
  expect(carried).toEqual({depth: '1,5'});
  expect(lost.map(({key}) => key)).toEqual(['care', 'dropped']);
});

test('on a form that was built again, an answer goes by its question’s words if only one has them', () => {
  const text = (key: string, label: string) =>
    fieldSchema.parse({key, label, type: 'text'});
  const from = [
    text('a', 'What happened?'),
    text('b', 'Name'),
    text('c', 'Name'),
  ];
  const to = [text('x', 'what happened?'), text('y', 'Name')];
  const inputs = {a: 'A slip', b: 'Jo', c: 'Sam'};
  expect(carryOver({from, to, inputs}, read, NOW)).toEqual({
    carried: {x: 'A slip'},
    lost: from.slice(1),
  });
});

test('a restart keeps hidden answers, and names only those that would go from sight', () => {
  const showIf = {kind: 'equals', fieldKey: 'hurt', value: 'yes'} as const;
  const from = fieldsOf({
    hurt: {type: 'yesNo'},
    staysHidden: {type: 'text', showIf},
    hiddenAndDropped: {type: 'text', showIf},
    becomesHidden: {type: 'text'},
  });
  const to = fieldsOf({
    hurt: {type: 'yesNo'},
    staysHidden: {type: 'text', showIf},
    becomesHidden: {type: 'text', showIf},
  });
  const kept = {hurt: false, staysHidden: 'Jo', becomesHidden: 'Left hand'};
  const inputs = {...kept, hiddenAndDropped: 'Plaster'};
  expect(carryOver({from, to, inputs}, read, NOW)).toEqual({
    carried: kept,
    lost: from.slice(3),
  });
});
