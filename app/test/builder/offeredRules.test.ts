import {exampleForm, exampleRules, withOptionIds} from '@crewline/domain';
import {expect, test} from 'vitest';
import {offeredRules} from '../../src/screens/builder/offeredRules';

const start = {
  ...exampleForm('nearMiss', 'en'),
  id: crypto.randomUUID(),
  alertRules: exampleRules('nearMiss', 'en'),
};

test('an example’s rules follow what is edited before its first save', () => {
  const options = ['Serious injury', 'Death'];
  const valuesWith = (part: object): unknown[] => {
    const edited = start.fields.map(field =>
      field.key === 'potential' ? {...field, ...part} : field,
    );
    const fields = withOptionIds(edited, start.fields);
    return offeredRules(start, {...start, fields}).map(
      ({condition}) => condition.value,
    );
  };
  expect(valuesWith({options})).toEqual(['Death', 'Serious injury']);
  expect(valuesWith({options: ['Fatal']})).toEqual(['Fatal']);
  expect(valuesWith({key: 'another'})).toEqual([]);
});
