import type {OptIn, Priority, Role} from '@crewline/domain';
import {ok} from '../../../test/support/http';
import {
  addOrganisation,
  type ServerAccess,
  type TestForm,
  type TestPerson,
} from '../../../test/support/organisation';
import type {SubmissionRow, TaskRow} from '../../src/records';

export const TIME_ZONE = 'Pacific/Auckland';

export interface Person extends TestPerson {
  active: boolean;
  /** By unit. Null is the organisation. */
  roles: Map<string | null, Role>;
  optIn: OptIn;
  hasBadAddress: boolean;
  /** Only an outage has ever kept an email from them. */
  alwaysTookMail: boolean;
}

/** One history's organisation, as the simulation knows it to be without asking the server's rules. */
export interface Workplace {
  id: string;
  parents: Map<string, string | null>;
  site: string;
  /** Never leaves, so that someone can make the changes. */
  admin: Person;
  people: Person[];
  form: TestForm;
  /** How each version of the form words the answer that the critical rule tests. */
  wordings: string[];
  otherRuleIds: string[];
  isChasing: boolean;
  /** These two are as last read from the database. */
  records: SubmissionRow[];
  tasks: TaskRow[];
  story: string[];
}

export function fieldsWith(danger: string) {
  const options = ['Routine', 'Worrying', 'Serious', danger];
  return [
    {key: 'level', label: 'How bad?', type: 'singleChoice' as const, options},
  ];
}

export async function addWorkplace(
  server: ServerAccess,
  nextPhone: () => string,
): Promise<Workplace> {
  const organisation = await addOrganisation(server);
  const parents: Workplace['parents'] = new Map();
  const people: Person[] = [];

  async function addUnit(name: string, parentId: string | null) {
    const id = await organisation.addUnit(name, parentId);
    parents.set(id, parentId);
    return id;
  }
  const hq = await addUnit('HQ', null);
  const north = await addUnit('North', hq);
  const south = await addUnit('South', hq);
  const site = await addUnit('Site', north);

  for (const [name, role, unitId] of [
    ['Admin', 'admin', null],
    ['Base', 'manager', hq],
    ['North', 'manager', north],
    ['South', 'manager', south],
    ['Leader', 'leader', site],
    ['Worker', 'worker', site],
  ] as const) {
    people.push({
      ...(await organisation.addPerson(name, [[role, unitId]], {
        phone: nextPhone(),
      })),
      active: true,
      roles: new Map([[unitId, role]]),
      optIn: {email: true, sms: true, push: true},
      hasBadAddress: false,
      alwaysTookMail: true,
    });
  }

  const form = await organisation.addForm({
    name: 'Hazard',
    unitIds: [hq],
    fields: fieldsWith('Danger'),
  });
  const rules: [string, Priority][] = [
    ['Worrying', 'medium'],
    ['Serious', 'high'],
    ['Danger', 'critical'],
  ];
  for (const [value, priority] of rules) {
    await ok(
      people[0]!.org.post('/alert-rules', {
        templateId: form.id,
        condition: {kind: 'equals', fieldKey: 'level', value},
        priority,
        channels: ['email'],
        recipientRoles: priority === 'critical' ? [] : ['leader'],
      }),
    );
  }
  return {
    id: organisation.id,
    parents,
    site,
    admin: people[0]!,
    people,
    form,
    wordings: ['Danger'],
    otherRuleIds: [],
    isChasing: true,
    records: [],
    tasks: [],
    story: [],
  };
}

/** The active leaders and managers at or above the unit, or else the admins. */
export function whoMayAct(
  {parents, people}: Workplace,
  unitId: string,
): Person[] {
  const path: (string | null)[] = [null];
  for (let id: string | null = unitId; id; id = parents.get(id)!) path.push(id);
  const holders = (...roles: Role[]) =>
    people.filter(
      person =>
        person.active && path.some(id => roles.includes(person.roles.get(id)!)),
    );
  const responders = holders('leader', 'manager');
  return responders.length > 0 ? responders : holders('admin');
}
