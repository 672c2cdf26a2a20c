import {expect, test} from 'vitest';
import {
  openOptions,
  possibleRewordings,
  retypeOptions,
  stateRewording,
  wordingOf,
  type TypedOptions,
} from '../../src';

const live = {options: ['None', 'Minor', 'Fatal']};
const type = (states: string[], from = openOptions(live, live)): TypedOptions =>
  states.reduce((typed, text) => retypeOptions(typed, text.split('|')), from);

test.each<[string, string[], string | undefined]>([
  ['typed over', ['None|Minor|D', 'None|Minor|Death'], 'Death'],
  ['rubbed out and typed again', ['None|Minor', 'None|Minor|Death'], 'Death'],
  [
    'reworded, cut and pasted',
    ['None|Minor|Death', 'None|Minor', 'Death|None|Minor|Other'],
    'Death',
  ],
  [
    'cut, pasted and reworded',
    ['None|Minor', 'Fatal|None|Minor', 'D|None|Minor', 'Death|None|Minor'],
    'Death',
  ],
  [
    'pasted into the start of a line',
    ['None|Minor|Death', 'None|Minor', 'DeathNone|Minor', 'Death|None|Minor'],
    'Death',
  ],
  ['reworded and moved in one paste', ['Death|None|Minor'], 'Death'],
  ['reworded and moved with another', ['Fatality|Slight|None'], 'Fatality'],
  [
    'left beside a line that starts like it',
    ['None|Minor|Fatal|Fatal', 'None|Minor|Fatal|Fatal fall'],
    'Fatal',
  ],
  [
    'removed before another is added',
    ['None|Minor', 'Other|None|Minor'],
    undefined,
  ],
])('an option that is %s', (_, states, wording) => {
  expect(wordingOf(type(states), 'Fatal')).toBe(wording);
});

test('the designer’s word overrules a guess, and holds while they type on', () => {
  const removed = stateRewording(type(['None|Minor|Oth']), {
    id: 'Fatal',
    text: '',
  });
  expect(type(['None|Minor|Other'], removed).optionIds).toEqual([
    'None',
    'Minor',
    'Other',
  ]);

  const reopened = openOptions({options: ['Dea', 'None', 'Minor']}, live);
  expect(possibleRewordings(reopened)).toEqual({
    gone: [{id: 'Fatal', text: 'Fatal'}],
    added: ['Dea'],
  });
  const reworded = stateRewording(reopened, {id: 'Fatal', text: 'Dea'});
  expect(wordingOf(type(['Death|None|Minor'], reworded), 'Fatal')).toBe(
    'Death',
  );
});
