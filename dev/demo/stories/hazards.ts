import type {PastStory} from '../story';

export const HAZARDS: PastStory[] = [
  {
    daysAgo: 2,
    hour: 9.7,
    by: 'tama',
    form: 'hazard',
    photos: ['hungTree'],
    answers: {
      what: 'Wind has left a big pine hung up over the walking track to the back face.',
      kind: 'Height or falling object',
      danger: true,
      action: 'Taped the track off at both ends.',
    },
    steps: [
      [3, 'jo', 'acknowledge'],
      [
        9,
        'jo',
        'comment',
        'Good call, Tama. Everyone goes round by the ridge until the harvester can reach it.',
      ],
    ],
  },
  {
    daysAgo: 6,
    hour: 7.2,
    by: 'tama',
    form: 'hazard',
    photos: ['washout', 'hungTree'],
    answers: {
      what: 'Washout on the access road at the second bridge. The outside wheel track has gone.',
      kind: 'Ground or access',
      danger: true,
      action: 'Parked the ute across the road with the beacon on.',
    },
    steps: [
      [2, 'jo', 'acknowledge'],
      [
        14,
        'jo',
        'escalate',
        'Loaded trucks are due at nine. We need the road shut and a digger.',
      ],
      [17, 'ravi', 'take'],
      [
        45,
        'ravi',
        'comment',
        'Dispatch is holding all trucks. The roading crew will be there by midday.',
      ],
      [
        1900,
        'ravi',
        'close',
        'Bank rebuilt with rock and a bigger culvert put in. The engineer has passed it for full loads.',
      ],
    ],
  },
  {
    daysAgo: 11,
    hour: 13.4,
    by: 'mateo',
    form: 'hazard',
    answers: {
      what: 'The lead on the water blaster is worn through to the inner wires.',
      kind: 'Electrical',
      danger: false,
      action: 'Unplugged it and tagged it.',
    },
    steps: [
      [18, 'priya', 'acknowledge'],
      [1400, 'priya', 'close', 'New lead fitted, tested and tagged.'],
    ],
  },
  {
    daysAgo: 19,
    hour: 10.9,
    by: 'wiremu',
    form: 'hazard',
    photos: ['oilLeak'],
    answers: {
      what: 'Diesel is dripping from the fuel trailer hose, ten metres from dry slash.',
      kind: 'Chemical or fire',
      danger: false,
      action: 'Shut the valve and put the spill kit down.',
    },
    steps: [
      [11, 'grant', 'acknowledge'],
      [
        260,
        'grant',
        'close',
        'Hose replaced, soil dug out and the trailer moved on to bare ground.',
      ],
    ],
  },
  {
    daysAgo: 26,
    hour: 8.3,
    by: 'aroha',
    form: 'hazard',
    answers: {
      what: 'Radio drops out at the bottom of the gully, so the hauler cannot hear a stop call.',
      kind: 'Other',
      danger: true,
      action: 'We came back up the hill.',
    },
    steps: [
      [
        5,
        'hemi',
        'escalate',
        'No breaking out until we have cover down there.',
      ],
      [8, 'ravi', 'take'],
      [
        70,
        'ravi',
        'escalate',
        'A portable repeater is over my budget, and Central has the same gap.',
      ],
      [73, 'mere', 'take'],
      [
        4300,
        'mere',
        'close',
        'Bought two repeaters. A radio check from the bottom is now part of each line shift.',
      ],
    ],
  },
  {
    daysAgo: 33,
    hour: 14.1,
    by: 'kelly',
    form: 'hazard',
    answers: {
      what: 'The forest gate is open and the lock is missing.',
      kind: 'Ground or access',
      danger: false,
    },
    steps: [
      [6, 'kelly', 'comment', 'Found it. The surveyor had it on his dash.'],
      [7, 'kelly', 'withdraw'],
    ],
  },
  {
    daysAgo: 44,
    hour: 11.6,
    by: 'mateo',
    form: 'hazard',
    photos: ['logStack'],
    answers: {
      what: 'Row 6 is stacked above the bookends and leans toward the scaling shed.',
      kind: 'Height or falling object',
      danger: false,
      action: 'Closed the lane.',
    },
    steps: [
      [9, 'priya', 'acknowledge'],
      [
        95,
        'priya',
        'close',
        'Restacked, and painted a height line on each bookend.',
      ],
    ],
  },
  {
    daysAgo: 58,
    hour: 6.8,
    by: 'sione',
    form: 'hazard',
    answers: {
      what: 'The bottom step of the hauler is bent and very slippery in the wet.',
      kind: 'Machine or vehicle',
      danger: false,
    },
    steps: [
      [25, 'jo', 'acknowledge'],
      [2950, 'jo', 'close', 'Step straightened and grip plate welded on.'],
    ],
  },
  {
    daysAgo: 72,
    hour: 12.2,
    by: 'lucy',
    form: 'hazard',
    photos: ['hungTree'],
    answers: {
      what: 'Three dead spars stand within a tree length of the new skid.',
      kind: 'Height or falling object',
      danger: false,
      action: 'Marked them with pink paint.',
    },
    steps: [
      [40, 'grant', 'acknowledge'],
      [1300, 'grant', 'close', 'Felled by machine before the crew moved in.'],
    ],
  },
];
