import type {Story} from '../story';

/** A question that waits for its worker, a complaint about a leader, and a region manager's Escalate. */
export const SPEAKING_UP: Story[] = [
  {
    by: 'tama',
    form: 'hazard',
    answers: {
      what: 'The guard is off a conveyor on the chipper.',
      kind: 'Other',
      danger: false,
      action: 'Stopped it and hung my tag on the isolator.',
    },
    steps: [
      [9, 'jo', 'acknowledge'],
      [11, 'jo', 'comment', 'Which conveyor?'],
    ],
  },
  {
    by: 'tama',
    form: 'speakUp',
    answers: {
      what: 'Twice this week Jo told us to keep felling after the wind was over the limit, and said anyone who stopped would lose their Saturday.',
      concern: 'Pressure to work unsafely',
      atRisk: false,
      contact: 'Ring me after six, not on the radio.',
    },
    steps: [
      [20, 'ngaire', 'comment', 'Thank you for telling us. Which days?'],
      [34, 'tama', 'comment', 'Monday and Wednesday, both after lunch.'],
    ],
  },
  {
    by: 'aroha',
    form: 'hazard',
    answers: {
      what: 'The deck of the bridge on Kaihu Road is rotten along one wheel track.',
      kind: 'Ground or access',
      danger: false,
    },
    steps: [
      [
        30,
        'ravi',
        'escalate',
        'The bridge is the council’s, so this needs a letter from head office.',
      ],
      [42, 'mere', 'take'],
    ],
  },
];
