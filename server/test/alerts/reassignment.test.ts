import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, addRule, detailOf, readAllPages, settled, toldOf} from './story';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  await addRule(company);
});

async function afterwards(record: {id: string}) {
  await settled(server);
  return {
    ...(await detailOf(company, record)),
    lastTold: (await toldOf(company, record)).at(-1),
  };
}
const deactivate = ({id}: {id: string}) =>
  ok(company.admin.org.patch(`/members/${id}`, {active: false}));

describe('a record whose handler', () => {
  it.each<[string, () => Promise<unknown>]>([
    ['is deactivated', () => deactivate(company.leader)],
    [
      'loses the role',
      () =>
        ok(
          company.admin.org.put(
            `/members/${company.leader.id}/roles/${company.units.crew}`,
            {role: 'worker'},
          ),
        ),
    ],
  ])(
    '%s is counted beforehand, then waits and alerts again',
    async (_, leave) => {
      const {admin, leader, regionManager, units} = company;
      const record = await ok(
        act(leader, await company.submit(), 'acknowledge'),
      );
      const closed = await ok(act(leader, await company.submit(), 'close'));
      expect(
        (await ok(admin.org.get(`/members/${leader.id}/held`))).items,
      ).toEqual([{unitId: units.crew, count: 1}]);

      await leave();
      expect(await afterwards(record)).toMatchObject({
        waiting: true,
        handlerId: null,
        reassignments: [{kind: 'released', memberName: 'Jo Park'}],
        lastTold: 'released Ravi Nair: email push sms',
        nextAlert: {memberNames: ['Mere Hall']},
      });
      expect(await afterwards(closed)).toMatchObject({handlerName: 'Jo Park'});
      expect(
        await readAllPages(regionManager, '/submissions?view=needsAction'),
      ).toMatchObject([{id: record.id}]);
      expect(await ok(act(regionManager, record, 'acknowledge'))).toMatchObject(
        {handlerName: 'Ravi Nair', nextAlert: null},
      );
    },
  );

  it('leaves in the moment of acknowledging is not left with them', async () => {
    const records = await Promise.all(
      Array.from({length: 10}, () => company.submit()),
    );
    await Promise.all([
      ...records.map(record => act(company.leader, record, 'acknowledge')),
      deactivate(company.leader),
    ]);
    for (const record of records)
      expect(await afterwards(record)).toMatchObject({
        waiting: true,
        nextAlert: {},
      });
  });
});

describe('taking a record over', () => {
  it('is open to anyone who may act on it', async () => {
    const record = await ok(
      act(company.leader, await company.submit(), 'acknowledge'),
    );
    expect(await ok(act(company.regionManager, record, 'take'))).toMatchObject({
      status: 'acknowledged',
      handlerName: 'Ravi Nair',
    });
    expect((await act(company.admin, record, 'take')).status).toBe(403);
  });

  it('is refused when the taker saw it waiting, or with someone else', async () => {
    const {leader, regionManager, baseManager} = company;
    const record = await ok(act(leader, await company.submit(), 'escalate'));
    await ok(act(regionManager, record, 'take'));
    for (const fromHandlerId of [undefined, null, leader.id])
      expect(
        await act(baseManager, record, 'take', {fromHandlerId}),
      ).toMatchObject(refusal(409, 'already_handled'));
    expect(
      await ok(
        act(baseManager, record, 'take', {fromHandlerId: regionManager.id}),
      ),
    ).toMatchObject({status: 'escalated', handlerName: 'Mere Hall'});
  });
});

describe('a record that waits', () => {
  const change = (unitId: string, body: object) =>
    ok(company.admin.org.patch(`/units/${unitId}`, body));

  it('at a region follows its site to another, whose manager is told and can act', async () => {
    const south = await company.addUnit('South Region', company.units.hq);
    const kim = await company.addPerson('Kim Ito', [['manager', south]]);
    const record = await ok(
      act(company.leader, await company.submit(), 'escalate'),
    );

    await change(company.units.crew, {parentId: south});
    expect(await afterwards(record)).toMatchObject({
      unitId: south,
      reassignments: [
        {
          kind: 'moved',
          fromUnitName: 'North Region',
          toUnitName: 'South Region',
        },
      ],
      lastTold: 'moved Kim Ito: email push sms',
    });
    await ok(act(kim, record, 'take'));
  });

  it('in an archived unit goes to the first live one above', async () => {
    const escalated = await ok(
      act(company.leader, await company.submit(), 'escalate'),
    );
    const submitted = await company.submit();
    await change(company.units.crew, {archived: true});
    await settled(server);
    await change(company.units.region, {archived: true});
    for (const record of [escalated, submitted])
      expect(await afterwards(record)).toMatchObject({
        unitName: 'HQ',
        lastTold: 'moved Mere Hall: email push sms',
      });
  });

  it('below high moves with no alert, and comes back when its site is restored', async () => {
    company = await addCompany(server);
    await addRule(company, {priority: 'low'});
    const record = await company.submit();
    for (const [archived, unitName] of [
      [true, 'North Region'],
      [false, 'Crew 4'],
    ]) {
      await change(company.units.crew, {archived});
      expect(await afterwards(record)).toMatchObject({
        unitName,
        lastTold: 'arrival Jo Park: email',
      });
    }
  });
});
