import {randomUUID} from 'node:crypto';
import type {Submission} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, addRule, detailOf, pass, settled, toldOf} from '../alerts/story';

let server: TestServer;
let company: Company;
let record: Submission;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  await addRule(company, {priority: 'medium'});
  record = await company.submit();
});

test('a region manager goes past their own unit in one event, and the chase starts from there', async () => {
  const {regionManager, leader, units} = company;
  const event = {id: randomUUID(), toUnitId: units.hq};
  await ok(act(regionManager, record, 'escalate', event));
  expect(await ok(act(regionManager, record, 'escalate', event))).toMatchObject(
    {
      unitId: units.hq,
      priority: 'high',
      events: [
        {action: 'submit'},
        {action: 'escalate', fromUnitId: units.crew, toUnitId: units.hq},
      ],
      nextAlert: {memberNames: ['Mere Hall']},
    },
  );
  expect((await act(leader, record, 'escalate')).body.error).toMatchObject({
    details: {actedFirst: {byName: 'Ravi Nair', action: 'escalate'}},
  });

  await pass(server, {minutes: 31});
  const [, hop, ...later] = await toldOf(company, record);
  expect(hop).toBe('hop Mere Hall: email push sms');
  expect(new Set(later)).toEqual(
    new Set(['reminder Mere Hall: email push sms']),
  );
});

test('without a choice it goes to the parent, whoever asks', async () => {
  const {unitId} = await ok(act(company.baseManager, record, 'escalate'));
  expect(unitId).toBe(company.units.region);
});

test('only a unit above the record can be chosen, and past the parent only from at or above it', async () => {
  const {leader, regionManager, units} = company;
  const aside = await company.addUnit('South Region', units.hq);
  for (const [by, toUnitId, status] of [
    [leader, units.hq, 403],
    [regionManager, units.crew, 409],
    [regionManager, aside, 409],
    [regionManager, randomUUID(), 422],
    [leader, units.region, 200],
  ] as const)
    expect((await act(by, record, 'escalate', {toUnitId})).status).toBe(status);
});

test('it keeps the height that it reached when its site is moved', async () => {
  const {admin, regionManager, units} = company;
  await ok(act(regionManager, record, 'escalate', {toUnitId: units.hq}));
  const top = await company.addUnit('Contracting');
  const parentId = await company.addUnit('Coast', top);
  await ok(admin.org.patch(`/units/${units.crew}`, {parentId}));
  await settled(server);
  expect((await detailOf(company, record)).unitId).toBe(top);
});
