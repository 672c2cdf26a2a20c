import {exampleForm, type ExampleId} from '@crewline/domain';
import type {Story} from '../story';

/** Every check on the form, answered so that nothing is flagged. */
export function allClear(form: ExampleId): Story['answers'] {
  return Object.fromEntries(
    exampleForm(form, 'en')
      .fields.filter(({flagged}) => flagged)
      .map(({key, type}) => [key, type === 'yesNo' ? true : 'Pass']),
  );
}

function clean(
  by: Story['by'],
  form: ExampleId,
  answers: Story['answers'],
): Story {
  return {by, form, answers: {...allClear(form), ...answers}, steps: []};
}

/** The newest report, so that one was filed today even when the demo is made in its small hours. */
export const LATEST_CHECK = clean('sione', 'takeFive', {
  job: 'Changing the chain on the processor',
});

/** The start of today's shift: two failed pre-starts, of which the lesser still waits, among checks that filed themselves. */
export const TODAYS_CHECKS: Story[] = [
  {
    by: 'tama',
    form: 'preStart',
    steps: [[3, 'jo', 'acknowledge']],
    answers: {
      ...allClear('preStart'),
      machine: 'Skidder 4A',
      hours: 5230,
      brakes: 'Fail',
      safe: false,
      wrong:
        'The park brake does not hold on the slope. Tagged out on the landing.',
    },
  },
  clean('sione', 'preStart', {machine: 'Processor 4C', hours: 2764}),
  clean('lucy', 'preStart', {machine: 'Harvester 12', hours: 3348}),
  {
    by: 'kelly',
    form: 'preStart',
    steps: [],
    answers: {
      ...allClear('preStart'),
      machine: 'Crew van',
      extinguisher: 'Fail',
      wrong: 'The gauge is in the red. Carrying the spare from the container.',
    },
  },
];
