import {randomUUID} from 'node:crypto';
import {ACTIONS, type Action} from '@crewline/domain';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import {
  addOrganisation,
  reportOf,
  type TestPerson,
} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act} from '../alerts/story';

let server: TestServer;
let company: Company;
let cast: Record<string, TestPerson>;

beforeAll(async () => {
  server = await startTestServer();
  company = await addCompany(server);
  const otherCrew = await company.addUnit('Crew 5', company.units.region);
  cast = {
    author: company.worker,
    workmate: await company.addPerson('Sam Lee', [
      ['worker', company.units.crew],
    ]),
    otherLeader: await company.addPerson('Kim Ito', [['leader', otherCrew]]),
    admin: company.admin,
    leader: company.leader,
    manager: company.regionManager,
  };
});
afterAll(() => server.stop());

function comment(by: TestPerson, recordId: string, body = {}): Promise<Reply> {
  return by.org.post(`/submissions/${recordId}/comments`, {
    id: randomUUID(),
    text: 'Seen',
    ...body,
  });
}

describe('every status, action and role', () => {
  const WAYS_THERE: Record<string, [string, Action][]> = {
    submitted: [],
    acknowledged: [['leader', 'acknowledge']],
    escalated: [['leader', 'escalate']],
    taken: [
      ['leader', 'escalate'],
      ['manager', 'take'],
    ],
    closed: [['leader', 'close']],
    withdrawn: [['author', 'withdraw']],
  };
  // Columns: acknowledge, take, escalate, close, withdraw, comment.
  const NOTHING = '403 403 403 403 403 403';
  const ANSWERS: Record<string, Record<string, string>> = {
    submitted: {
      author: '403 403 403 403 200 201',
      leader: '200 409 200 200 403 201',
      manager: '200 409 200 200 403 201',
    },
    acknowledged: {
      author: '403 403 403 403 409 409',
      leader: '409 409 200 200 403 201',
      manager: '409 200 200 200 403 201',
    },
    escalated: {
      author: '403 403 403 403 409 409',
      leader: '403 403 403 403 403 201',
      manager: '409 200 200 200 403 201',
    },
    taken: {
      author: '403 403 403 403 409 409',
      leader: '403 403 403 403 403 201',
      manager: '409 409 200 200 403 201',
    },
    closed: {
      author: '403 403 403 403 409 409',
      leader: '409 409 409 409 403 409',
      manager: '409 409 409 409 403 201',
    },
    withdrawn: {
      author: '403 403 403 403 409 409',
      leader: '409 409 409 409 403 409',
      manager: '409 409 409 409 403 409',
    },
  };

  it.each(Object.keys(ANSWERS))('%s', async state => {
    async function recordInState() {
      let record = await company.submit();
      for (const [role, action] of WAYS_THERE[state]!)
        record = await ok(act(cast[role]!, record, action));
      return record;
    }

    let record = await recordInState();
    for (const [role, person] of Object.entries(cast)) {
      const statuses = [];
      for (const action of ACTIONS) {
        const {status} = await act(person, record, action);
        statuses.push(status);
        if (status === 200) record = await recordInState();
      }
      statuses.push((await comment(person, record.id)).status);
      expect(statuses.join(' '), role).toBe(ANSWERS[state]![role] ?? NOTHING);
    }
  });
});

describe('escalation', () => {
  it('climbs one unit and one priority a hop, logs each, and stops at the top', async () => {
    const {leader, regionManager, baseManager, units} = company;
    const atRegion = await ok(
      act(leader, await company.submit(), 'escalate', {
        note: ' Needs a digger ',
      }),
    );
    expect(atRegion).toMatchObject({
      status: 'escalated',
      waiting: true,
      unitId: units.region,
      originUnitId: units.crew,
      priority: 'medium',
    });
    expect(await ok(act(regionManager, atRegion, 'take'))).toMatchObject({
      status: 'escalated',
      waiting: false,
      handlerName: 'Ravi Nair',
    });
    const atBase = await ok(act(regionManager, atRegion, 'escalate'));
    expect(atBase).toMatchObject({
      waiting: true,
      handlerId: null,
      priority: 'high',
    });
    expect((await act(baseManager, atBase, 'escalate')).body.error.code).toBe(
      'no_parent_unit',
    );

    const {events} = await ok(
      act(baseManager, atBase, 'close', {note: 'Road rebuilt'}),
    );
    expect(events).toMatchObject([
      {action: 'submit'},
      {
        from: 'submitted',
        fromUnitId: units.crew,
        toUnitId: units.region,
        note: 'Needs a digger',
      },
      {action: 'take', from: 'escalated', to: 'escalated'},
      {fromUnitId: units.region, toUnitId: units.hq, priority: 'high'},
      {to: 'closed', byName: 'Mere Hall', note: 'Road rebuilt'},
    ]);
    const times = await server.database.db
      .selectFrom('submissions')
      .select(['respondedAt', 'closedAt'])
      .where('id', '=', atBase.id)
      .executeTakeFirst();
    expect(times).toEqual({respondedAt: events[1].at, closedAt: events[4].at});
  });

  it('moves one level when two people escalate at once, and tells the loser who won', async () => {
    const record = await company.submit();
    const rivals = [company.leader, company.baseManager];
    const replies = await Promise.all(
      rivals.map(rival => act(rival, record, 'escalate')),
    );

    const winner = rivals[replies.findIndex(({status}) => status === 200)];
    expect(
      replies.find(({status}) => status === 409)?.body.error,
    ).toMatchObject({
      code: 'already_handled',
      details: {actedFirst: {byName: winner?.name, action: 'escalate'}},
    });
    expect(
      await ok(company.leader.org.get(`/submissions/${record.id}`)),
    ).toMatchObject({
      unitId: company.units.region,
      priority: 'medium',
    });
  });

  it('tells a leader who sent the record out of their reach', async () => {
    const record = await company.submit();
    await ok(act(company.regionManager, record, 'escalate'));
    for (const action of ['acknowledge', 'escalate', 'close'] as const) {
      const {body} = await act(company.leader, record, action);
      expect(body.error.details.actedFirst).toMatchObject({
        byName: 'Ravi Nair',
        action: 'escalate',
      });
    }
  });

  it('lets an admin act where nobody leads', async () => {
    const organisation = await addOrganisation(server);
    const site = await organisation.addUnit('Site');
    const admin = await organisation.addPerson('Alex Moore', [['admin', null]]);
    const form = await organisation.addForm({name: 'Check'});
    const record = await ok(
      admin.http.put(`/submissions/${randomUUID()}`, reportOf(form, site, {})),
    );
    expect((await act(admin, record, 'acknowledge')).status).toBe(200);
  });
});

describe('sending again', () => {
  it('takes an action once for its id', async () => {
    const record = await company.submit();
    const id = randomUUID();
    const replies = await Promise.all(
      [1, 2, 3].map(() => ok(act(company.leader, record, 'escalate', {id}))),
    );
    for (const reply of replies)
      expect(reply).toMatchObject({priority: 'medium', events: [{}, {id}]});
    expect(
      (await act(company.regionManager, record, 'close', {id})).body.error.code,
    ).toBe('id_taken');
  });

  it('adds a comment once for its id, even after the record has closed', async () => {
    const record = await company.submit();
    const id = randomUUID();
    const first = await ok(comment(company.worker, record.id, {id}));
    const closed = await ok(act(company.leader, record, 'close'));

    expect(closed.comments).toEqual([first]);
    expect(await comment(company.worker, record.id, {id})).toMatchObject({
      status: 200,
      body: first,
    });
    expect(
      (await comment(company.worker, record.id, {id, text: 'Other'})).status,
    ).toBe(409);
  });
});
