import type {FieldInput, NewTemplate} from '@crewline/domain';

const ITEMS = {
  hoses: 'Hoses and rams',
  pin: 'Quick hitch safety pin',
  teeth: 'Bucket teeth',
  chains: 'Lifting eye and chains',
  belt: 'Seat belt',
  horn: 'Horn',
  mirrors: 'Mirrors',
};

/** A list of checks under a heading, with what it asks when one of them fails. */
function listOf(
  name: string,
  section: string,
  keys: (keyof typeof ITEMS)[],
): FieldInput[] {
  const showIf = {kind: 'flagged', inSection: true} as const;
  return [
    ...keys.map((key, place): FieldInput => ({
      key,
      label: ITEMS[key],
      type: 'singleChoice',
      required: true,
      options: ['Pass', 'Fail', 'N/A'],
      flagged: ['Fail'],
      advice: 'Do not operate.',
      section: place === 0 ? section : undefined,
    })),
    {
      key: `${name}Fault`,
      label: 'What is wrong?',
      type: 'longText',
      required: true,
      showIf,
    },
    {key: `${name}Photos`, label: 'Photos', type: 'photo', showIf},
  ];
}

export const PRE_START = {
  name: 'Excavator pre-start',
  filesItself: true,
  fields: [
    {key: 'machine', label: 'Machine', type: 'text', required: true},
    ...listOf('boom', 'Boom and bucket', ['hoses', 'pin', 'teeth', 'chains']),
    ...listOf('cab', 'Cab', ['belt', 'horn', 'mirrors']),
  ],
} satisfies NewTemplate;

export const ALL_PASS = {
  machine: 'EX-07',
  ...Object.fromEntries(Object.keys(ITEMS).map(key => [key, 'Pass'])),
};

export const PIN_FAILS = {
  ...ALL_PASS,
  pin: 'Fail',
  boomFault: 'Pin is missing. No spare in the cab.',
};
