import {createHash} from 'node:crypto';
import {localTime, weekdayOf} from '../calendar';
import {leaderOf, WORKERS, type PersonId} from '../cast';
import {HISTORY_DAYS, type PastStory} from '../story';
import {allClear} from './checks';

const MACHINES: [operator: PersonId, machine: string, hoursToday: number][] = [
  ['tama', 'Skidder 4A', 5230],
  ['kelly', 'Loader 4B', 7412],
  ['dan', 'Hauler 7', 11_870],
  ['mateo', 'Yard loader 2', 9105],
  ['lucy', 'Harvester 12', 3348],
];

/** From 0 to 1, and always the same for the same question. */
function chance(...question: (string | number)[]): number {
  return (
    createHash('sha256').update(question.join()).digest().readUInt16BE() /
    2 ** 16
  );
}

function checkIn(by: PersonId, daysAgo: number): PastStory {
  // A run of long, wet days about a month ago shows as a dip in Trends.
  const strain = daysAgo > 20 && daysAgo < 42 ? 0.9 : 0;
  const feeling = Math.round(
    2.8 + 2.4 * chance('feeling', by, daysAgo) - strain,
  );
  const leader = leaderOf(by);
  const story = {
    daysAgo,
    hour: 6.2 + chance('hour', by, daysAgo),
    by,
    form: 'wellbeing',
  } as const;
  if (feeling > 2) {
    return {
      ...story,
      answers: {feeling, sleep: 3.5 + feeling, talk: false},
      steps: [
        [
          90 + 300 * chance('read', by, daysAgo),
          leader,
          'close',
          'Read, thank you.',
        ],
      ],
    };
  }
  return {
    ...story,
    answers: {
      feeling,
      sleep: 5,
      concerns: ['Tiredness', 'Workload'],
      talk: true,
      notes: 'The early starts and the long drive are catching up with me.',
    },
    steps: [
      [8, leader, 'acknowledge'],
      [
        240,
        leader,
        'close',
        'Talked at smoko. Later starts this week, and someone else drives.',
      ],
    ],
  };
}

function preStart(
  [by, machine, hoursToday]: (typeof MACHINES)[number],
  daysAgo: number,
  now: Date,
): PastStory {
  const leader = leaderOf(by);
  const story = {
    daysAgo,
    hour: 6.3 + chance('hour', machine, daysAgo) / 3,
    by,
    form: 'preStart',
  } as const;
  const answers = {
    ...allClear('preStart'),
    machine,
    start: '06:30',
    hours: hoursToday - daysAgo * 6,
    service: localTime(now, daysAgo - (daysAgo % 30) - 10, 14)
      .toISOString()
      .slice(0, 10),
  };
  if (chance('fault', machine, daysAgo) > 0.12)
    return {...story, answers, steps: []};
  return {
    ...story,
    answers: {
      ...answers,
      hoses: 'Fail',
      safe: false,
      wrong: 'A hydraulic hose is leaking.',
    },
    photos: ['oilLeak'],
    steps: [
      [6, leader, 'acknowledge'],
      [10, leader, 'comment', 'Leave it parked. The mechanic is on the way.'],
      [210, leader, 'close', 'Hose replaced and tested under load.'],
    ],
  };
}

/** Monday check-ins, and pre-start checks on some working days. */
export function routineStories(now: Date): PastStory[] {
  const stories: PastStory[] = [];
  for (let daysAgo = 1; daysAgo <= HISTORY_DAYS; daysAgo++) {
    const weekday = weekdayOf(localTime(now, daysAgo, 12));
    if (weekday === 'Sat' || weekday === 'Sun') continue;
    for (const worker of weekday === 'Mon' ? WORKERS : []) {
      if (chance('check in', worker, daysAgo) < 0.9)
        stories.push(checkIn(worker, daysAgo));
    }
    for (const machine of MACHINES) {
      if (chance('use', machine[1], daysAgo) < 0.25)
        stories.push(preStart(machine, daysAgo, now));
    }
  }
  return stories;
}
