import {randomUUID} from 'node:crypto';
import type {NewSubmission, Submission} from '@crewline/domain';
import {ok} from './http';
import {
  addOrganisation,
  reportOf,
  type ServerAccess,
  type TestForm,
  type TestOrganisation,
  type TestPerson,
} from './organisation';

/** The usual cast: HQ › North Region › Crew 4, with someone at each level and one low-priority form. */
export interface Company extends TestOrganisation {
  units: Record<'hq' | 'region' | 'crew', string>;
  admin: TestPerson;
  baseManager: TestPerson;
  regionManager: TestPerson;
  leader: TestPerson;
  worker: TestPerson;
  hazard: TestForm;
  /** By default the worker's hazard report for Crew 4. */
  submit(report?: {
    by?: TestPerson;
    form?: TestForm;
    unitId?: string;
    answers?: NewSubmission['answers'];
  }): Promise<Submission>;
}

export async function addCompany(server: ServerAccess): Promise<Company> {
  const organisation = await addOrganisation(server);
  await server.database.db
    .updateTable('organisations')
    .set({settingUp: false})
    .where('id', '=', organisation.id)
    .execute();
  const hq = await organisation.addUnit('HQ');
  const region = await organisation.addUnit('North Region', hq);
  const crew = await organisation.addUnit('Crew 4', region);
  const worker = await organisation.addPerson('Tama Reed', [['worker', crew]]);
  const hazard = await organisation.addForm({
    name: 'Hazard',
    unitIds: [hq],
    fields: [
      {
        key: 'what',
        label: 'What is the hazard?',
        type: 'longText',
        required: true,
      },
      {key: 'photos', label: 'Photos', type: 'photo'},
    ],
  });

  return {
    ...organisation,
    units: {hq, region, crew},
    admin: await organisation.addPerson('Alex Moore', [['admin', null]]),
    baseManager: await organisation.addPerson('Mere Hall', [['manager', hq]]),
    regionManager: await organisation.addPerson('Ravi Nair', [
      ['manager', region],
    ]),
    leader: await organisation.addPerson('Jo Park', [['leader', crew]]),
    worker,
    hazard,
    submit: ({
      by = worker,
      form = hazard,
      unitId = crew,
      answers = {what: 'Washout on the access road'},
    } = {}) =>
      ok(
        by.http.put(
          `/submissions/${randomUUID()}`,
          reportOf(form, unitId, answers, server.clock.now()),
        ),
      ),
  };
}
