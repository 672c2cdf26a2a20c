import type {PastStory} from '../story';

export const NEAR_MISSES: PastStory[] = [
  {
    daysAgo: 4,
    hour: 15.3,
    by: 'wiremu',
    form: 'nearMiss',
    answers: {
      what: 'Two mountain bikers rode past the signs and into the felling block.',
      potential: 'Serious injury',
      prevent: 'A banner across the trail, not just a sign beside it.',
    },
    steps: [
      [8, 'grant', 'acknowledge'],
      [
        30,
        'grant',
        'escalate',
        'The trail still shows as open on the club’s map.',
      ],
      [48, 'claire', 'take'],
      [
        1100,
        'claire',
        'comment',
        'Meeting the club this week. Banners are up at both ends.',
      ],
    ],
  },
  {
    daysAgo: 14,
    hour: 10.2,
    by: 'sione',
    form: 'nearMiss',
    photos: ['logStack'],
    answers: {
      what: 'A stem slid off the landing and ran down the face, about five metres from where we had been standing.',
      potential: 'Fatal',
      prevent: 'Clear the chute before the next drag comes up.',
    },
    steps: [
      [30, 'chased'],
      [33, 'ravi', 'acknowledge'],
      [
        36,
        'ravi',
        'comment',
        'Jo is out of range, so I raised the crew by radio. Hauling has stopped.',
      ],
      [
        150,
        'jo',
        'comment',
        'Back in cover. We have benched the landing and moved the safe spot behind the ridge.',
      ],
      [
        1500,
        'ravi',
        'close',
        'Walked the landing with the crew. The new retreat distance is in the harvest plan.',
      ],
      [
        2900,
        'mere',
        'comment',
        'Sharing this one at every tailgate meeting next week.',
      ],
    ],
  },
  {
    daysAgo: 22,
    hour: 5.9,
    by: 'dan',
    form: 'nearMiss',
    answers: {
      what: 'Met a loaded truck on the blind corner at the 4 km peg. He had not called his position.',
      potential: 'Serious injury',
      prevent: 'Put a call-up sign before the corner.',
    },
    steps: [
      [35, 'hemi', 'acknowledge'],
      [
        3100,
        'hemi',
        'close',
        'Sign is up, and the cartage firm has reminded its drivers.',
      ],
    ],
  },
  {
    daysAgo: 37,
    hour: 13.8,
    by: 'tama',
    form: 'nearMiss',
    answers: {
      what: 'The saw kicked back while I was trimming. The chain brake caught it.',
      potential: 'Serious injury',
      prevent: 'Spread the stems so the bar tip cannot touch the next one.',
    },
    steps: [
      [12, 'jo', 'acknowledge'],
      [
        120,
        'jo',
        'close',
        'The loader now lays stems a metre apart. Checked every saw’s brake.',
      ],
    ],
  },
  {
    daysAgo: 51,
    hour: 9.1,
    by: 'mateo',
    form: 'nearMiss',
    answers: {
      what: 'A driver left his safe zone to fetch a chain while I was swinging a grab of logs.',
      potential: 'Fatal',
      prevent: 'Stop loading whenever the driver is out of sight.',
    },
    steps: [
      [4, 'priya', 'acknowledge'],
      [
        420,
        'priya',
        'close',
        'Driver inducted again. The safe zone now has a gate and a seat.',
      ],
    ],
  },
  {
    daysAgo: 65,
    hour: 16.2,
    by: 'aroha',
    form: 'nearMiss',
    answers: {
      what: 'The crew van slid into the water table on wet clay going home.',
      potential: 'Damage only',
    },
    steps: [
      [50, 'hemi', 'acknowledge'],
      [2500, 'hemi', 'close', 'Two loads of metal spread on the hill.'],
    ],
  },
  {
    daysAgo: 79,
    hour: 11.4,
    by: 'kelly',
    form: 'nearMiss',
    answers: {
      what: 'The processor’s chain snapped and a link hit the side of the container.',
      potential: 'Serious injury',
      prevent: 'Never cut with the bar pointing at the container.',
    },
    steps: [
      [7, 'jo', 'acknowledge'],
      [200, 'jo', 'close', 'Moved the container out of the line of the bar.'],
    ],
  },
];
