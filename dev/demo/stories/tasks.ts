import {addDays, dayIn} from '@crewline/domain';
import {ORGANISATION} from '../cast';
import type {PastStory} from '../story';

const FRIDAY = 5;

/** Two hazards that are still being fixed: one task is due on Friday, one is overdue, and two are done. */
export function taskStories(now: Date): PastStory[] {
  const today = dayIn(ORGANISATION.timeZone, now.getTime());
  const friday = addDays(today, (FRIDAY + 7 - new Date(today).getUTCDay()) % 7);
  return [
    {
      daysAgo: 1,
      hour: 10.2,
      by: 'sione',
      form: 'hazard',
      answers: {
        what: 'The tail drum on the chipper’s conveyor has no guard. You clear bark right beside it.',
        kind: 'Machine or vehicle',
        danger: false,
        action: 'Stopped the belt.',
      },
      steps: [[6, 'jo', 'acknowledge']],
      tasks: [
        {
          minutes: 9,
          from: 'jo',
          to: 'kelly',
          text: 'Tag out the chipper',
          dueOn: addDays(today, -1),
          done: {
            minutes: 30,
            note: 'Tagged and locked. The key is in the container.',
          },
        },
        {
          minutes: 12,
          from: 'jo',
          to: 'tama',
          text: 'Fit a guard on the chipper’s conveyor',
          dueOn: friday,
        },
      ],
    },
    {
      daysAgo: 9,
      hour: 7.4,
      by: 'kelly',
      form: 'hazard',
      answers: {
        what: 'The road has slumped at gate 3, and loaded trucks lean as they pass.',
        kind: 'Ground or access',
        danger: false,
      },
      steps: [[14, 'jo', 'acknowledge']],
      tasks: [
        {
          minutes: 16,
          from: 'jo',
          to: 'tama',
          text: 'Cone off the soft edge at gate 3',
          dueOn: addDays(today, -9),
          done: {minutes: 55, note: 'Three cones out.', photo: 'washout'},
        },
        {
          minutes: 20,
          from: 'jo',
          to: 'sione',
          text: 'Regrade the road at gate 3',
          dueOn: addDays(today, -3),
        },
      ],
    },
  ];
}
