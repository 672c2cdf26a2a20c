import type {PastStory} from '../story';

export const INJURIES: PastStory[] = [
  {
    daysAgo: 9,
    hour: 14.6,
    by: 'tama',
    form: 'injury',
    answers: {
      what: 'Sawdust blew in under my visor while I was cutting on the skid.',
      who: 'Tama Reed',
      body: ['Eye'],
      treatment: 'First aid',
      witnesses: 'Kelly Brandt',
    },
    steps: [
      [3, 'jo', 'acknowledge'],
      [
        1050,
        'jo',
        'close',
        'Eye washed out, and fine the next morning. Safety glasses issued to wear under visors.',
      ],
    ],
  },
  {
    daysAgo: 30,
    hour: 10.4,
    by: 'lucy',
    form: 'injury',
    photos: ['washout'],
    answers: {
      what: 'The edge of the track gave way and Wiremu fell about two metres. He cannot stand on his left ankle.',
      who: 'Wiremu Kīngi',
      body: ['Leg or foot'],
      treatment: 'Hospital',
      witnesses: 'Lucy Chen',
    },
    steps: [
      [1, 'grant', 'acknowledge'],
      [6, 'grant', 'escalate', 'The ambulance is meeting us at the main gate.'],
      [8, 'claire', 'take'],
      [
        190,
        'claire',
        'escalate',
        'A bad sprain, not broken. The scene is untouched in case it has to be notified.',
      ],
      [192, 'mere', 'take'],
      [
        400,
        'mere',
        'comment',
        'Spoke with Wiremu and his whānau. Light duties for two weeks.',
      ],
      [
        8600,
        'mere',
        'close',
        'Investigated. Track edges are now walked and marked after heavy rain.',
      ],
    ],
  },
  {
    daysAgo: 47,
    hour: 8.7,
    by: 'mateo',
    form: 'injury',
    answers: {
      what: 'Felt my lower back go while throwing a chain over a load.',
      who: 'Mateo Rojas',
      body: ['Back'],
      treatment: 'Doctor or clinic',
    },
    steps: [
      [6, 'priya', 'acknowledge'],
      [
        5700,
        'priya',
        'close',
        'Cleared by the physio. Chains now go over with the loader.',
      ],
    ],
  },
  {
    daysAgo: 69,
    hour: 13.1,
    by: 'aroha',
    form: 'injury',
    answers: {
      what: 'Cut my thumb sharpening the chain.',
      who: 'Aroha Tipene',
      body: ['Arm or hand'],
      treatment: 'First aid',
    },
    steps: [
      [14, 'hemi', 'acknowledge'],
      [
        60,
        'hemi',
        'close',
        'Cleaned and dressed. Every file now has a handle and guard.',
      ],
    ],
  },
];
