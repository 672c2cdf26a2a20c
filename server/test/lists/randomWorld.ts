import {
  createOrgChart,
  isSerious,
  PRIORITIES,
  ROLES,
  STATUSES,
  type Contact,
  type OrgChart,
  type Role,
  type Unit,
} from '@crewline/domain';
import fc from 'fast-check';
import {uploadImage} from '../../../test/support/images';
import {
  addOrganisation,
  type ServerAccess,
  type TestPerson,
} from '../../../test/support/organisation';
import type {SubmissionRow} from '../../src/submissions/tables';
import {storeRecords} from './records';

/** Choices are plain numbers, wrapped around whatever there is to choose from. */
export const choice = fc.noBias(fc.nat(839));

export function pick<Item>(items: readonly Item[], chosen: number): Item {
  return items[chosen % items.length] as Item;
}

/** On three shelves of the search index. One lies empty between the first two, and the last starts on its day. */
export const DAYS = ['2026-04-01', '2026-06-05', '2026-06-06'];
const WORDS = ['Grúa', 'forklift', 'fork', 'EX-07', 'gate 3'];

export const worldPlans = fc.record({
  parents: fc.array(choice, {minLength: 3, maxLength: 9}),
  people: fc.array(
    fc.array(fc.record({role: fc.constantFrom(...ROLES), unit: choice}), {
      minLength: 1,
      maxLength: 3,
    }),
    {minLength: 3, maxLength: 4},
  ),
  records: fc.array(
    fc.record({
      author: choice,
      origin: choice,
      // After units have been moved, a record can be held anywhere in the tree.
      holder: fc.option(choice, {freq: 2}),
      form: choice,
      day: fc.constantFrom(...DAYS),
      status: fc.constantFrom(...STATUSES, 'submitted', 'escalated'),
      priority: fc.constantFrom(...PRIORITIES),
      taken: fc.boolean(),
      handler: choice,
      words: fc.subarray(WORDS),
    }),
    {minLength: 10, maxLength: 12},
  ),
});
type Plan = typeof worldPlans extends fc.Arbitrary<infer Value> ? Value : never;

export type Person = TestPerson & Contact;
export type WorldRecord = SubmissionRow &
  Record<'photo' | 'authorName' | 'templateName', string> & {waiting: boolean};

export interface World {
  orgId: string;
  chart: OrgChart<Person>;
  formIds: string[];
  records: WorldRecord[];
}

export async function buildWorld(
  server: ServerAccess,
  plan: Plan,
): Promise<World> {
  const organisation = await addOrganisation(server);
  const orgId = organisation.id;

  const units: Unit[] = [];
  for (const parent of plan.parents) {
    const parentId = pick([null, ...units.map(({id}) => id)], parent);
    const name = `Unit ${units.length}`;
    units.push({
      id: await organisation.addUnit(name, parentId),
      orgId,
      parentId,
      name,
      archived: false,
    });
  }
  const unitIds = units.map(({id}) => id);

  const people: Person[] = [];
  for (const wanted of plan.people) {
    const held = new Map<string | null, Role>(
      wanted.map(({role, unit}) => [
        pick(role === 'admin' ? [null, ...unitIds] : unitIds, unit),
        role,
      ]),
    );
    const roles = [...held].map(([unitId, role]) => ({unitId, role}));
    const person = await organisation.addPerson(
      `Person ${people.length}`,
      roles.map(({role, unitId}) => [role, unitId]),
    );
    people.push({...person, roles, active: true});
  }

  const forms = await Promise.all(
    ['Hazard', 'Injury'].map(name => organisation.addForm({name})),
  );
  const formIds = forms.map(({id}) => id);
  const chart = createOrgChart(units, people);

  const rows = await storeRecords(
    server,
    plan.records.map(
      ({
        author,
        origin,
        holder,
        form,
        day,
        taken,
        handler,
        words,
        ...state
      }) => {
        const submittedAt = `${day}T00:00:00.000Z`;
        const waits =
          (state.status === 'submitted' &&
            (!taken || isSerious(state.priority))) ||
          (state.status === 'escalated' && !taken);
        const isHandled =
          !waits && !['submitted', 'withdrawn'].includes(state.status);
        return {
          ...state,
          handlerId: isHandled ? pick(people, handler).id : null,
          answers: {what: words.join(', ')},
          orgId,
          templateId: pick(formIds, form),
          authorId: pick(people, author).id,
          originUnitId: pick(unitIds, origin),
          unitId: pick(unitIds, holder ?? origin),
          submittedAt,
          waitingSince: waits ? submittedAt : null,
        };
      },
    ),
  );
  const records = await Promise.all(
    rows.map(async row => ({
      ...row,
      waiting: row.waitingSince !== null,
      authorName: chart.person(row.authorId)?.name ?? '',
      templateName: forms.find(({id}) => id === row.templateId)?.name ?? '',
      photo: await uploadImage(chart.person(row.authorId) as Person, orgId),
    })),
  );
  await server.database.db
    .insertInto('submissionMedia')
    .values(records.map(({id, photo}) => ({submissionId: id, mediaKey: photo})))
    .execute();
  return {orgId, chart, formIds, records};
}
