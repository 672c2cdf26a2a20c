import type {Role} from '@crewline/domain';

export const ORGANISATION = {
  name: 'Kauri Forestry',
  timeZone: 'Pacific/Auckland',
  country: 'NZ',
};

/** Each unit's parent. Parents come first. */
export const UNITS = {
  HQ: null,
  'North Region': 'HQ',
  'Central Region': 'HQ',
  'Crew 4': 'North Region',
  'Crew 7': 'North Region',
  'Whangārei Yard': 'North Region',
  'Crew 12': 'Central Region',
  'People Team': 'HQ',
} as const;
export type UnitName = keyof typeof UNITS;

/** The admin comes first, and invites the rest. */
export const PEOPLE = {
  alex: {name: 'Alex Moore', role: 'admin', unit: 'HQ'},
  mere: {name: 'Mere Hall', role: 'manager', unit: 'HQ'},
  ravi: {name: 'Ravi Nair', role: 'manager', unit: 'North Region'},
  claire: {name: 'Claire Dunn', role: 'manager', unit: 'Central Region'},
  jo: {name: 'Jo Park', role: 'leader', unit: 'Crew 4'},
  tama: {name: 'Tama Reed', role: 'worker', unit: 'Crew 4'},
  sione: {name: 'Sione Fifita', role: 'worker', unit: 'Crew 4'},
  kelly: {name: 'Kelly Brandt', role: 'worker', unit: 'Crew 4'},
  hemi: {name: 'Hemi Walker', role: 'leader', unit: 'Crew 7'},
  aroha: {name: 'Aroha Tipene', role: 'worker', unit: 'Crew 7'},
  dan: {name: 'Dan O’Connor', role: 'worker', unit: 'Crew 7'},
  priya: {name: 'Priya Lal', role: 'leader', unit: 'Whangārei Yard'},
  mateo: {name: 'Mateo Rojas', role: 'worker', unit: 'Whangārei Yard'},
  grant: {name: 'Grant McLeod', role: 'leader', unit: 'Crew 12'},
  wiremu: {name: 'Wiremu Kīngi', role: 'worker', unit: 'Crew 12'},
  lucy: {name: 'Lucy Chen', role: 'worker', unit: 'Crew 12'},
  ngaire: {name: 'Ngaire Scott', role: 'manager', unit: 'People Team'},
} satisfies Record<string, {name: string; role: Role; unit: UnitName}>;
export type PersonId = keyof typeof PEOPLE;

export const PERSON_IDS = Object.keys(PEOPLE) as PersonId[];
export const WORKERS = PERSON_IDS.filter(id => PEOPLE[id].role === 'worker');

export const emailOf = (person: PersonId): string => `${person}@example.com`;

export function leaderOf(worker: PersonId): PersonId {
  return PERSON_IDS.find(
    id =>
      PEOPLE[id].role === 'leader' && PEOPLE[id].unit === PEOPLE[worker].unit,
  )!;
}
