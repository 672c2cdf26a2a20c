import type {Story} from '../story';
import {allClear, LATEST_CHECK, TODAYS_CHECKS} from './checks';
import {SPEAKING_UP} from './speakingUp';

/** The last few hours, newest first. Whatever still waits is below high, so nothing is being chased at the first start. */
export const TODAY: Story[] = [
  LATEST_CHECK,
  {
    by: 'sione',
    form: 'nearMiss',
    photos: ['logStack'],
    steps: [],
    answers: {
      what: 'A log rolled off the top of the pulp stack as I walked past to the container.',
      potential: 'Serious injury',
      prevent: 'Keep the stack lower, and move the walkway to the other side.',
    },
  },
  {
    by: 'tama',
    form: 'hazard',
    photos: ['washout'],
    steps: [],
    answers: {
      what: 'Culvert is blocked below skid 3 and the water is cutting into the road edge.',
      kind: 'Ground or access',
      danger: false,
      action: 'Put cones out and told the truck drivers on channel 12.',
    },
  },
  {
    by: 'dan',
    form: 'injury',
    answers: {
      what: 'A broken strand on the strop went through my glove while I was hooking on.',
      who: 'Dan O’Connor',
      body: ['Arm or hand'],
      treatment: 'Doctor or clinic',
      witnesses: 'Aroha Tipene',
    },
    steps: [
      [4, 'hemi', 'acknowledge'],
      [
        35,
        'hemi',
        'comment',
        'Driving Dan to the clinic in Dargaville. The strop is tagged out.',
      ],
    ],
  },
  {
    by: 'kelly',
    form: 'preStart',
    photos: ['oilLeak'],
    answers: {
      machine: 'Loader 4B',
      start: '06:30',
      hours: 7412,
      ...allClear('preStart'),
      hoses: 'Fail',
      wrong: 'A hose on the boom is weeping at the fitting.',
    },
    steps: [
      [12, 'jo', 'acknowledge'],
      [
        40,
        'jo',
        'escalate',
        'Third weeping hose on this loader in a month. Can the workshop look at the whole boom?',
      ],
      [52, 'ravi', 'take'],
    ],
  },
  {
    by: 'lucy',
    form: 'hazard',
    steps: [],
    answers: {
      what: 'Wasp nest in the bank right beside the smoko hut.',
      kind: 'Other',
      danger: false,
      action: 'Taped it off. Wiremu is allergic, so he is eating in the ute.',
    },
  },
  ...TODAYS_CHECKS,
  ...SPEAKING_UP,
];
