import {randomUUID} from 'node:crypto';
import type {Submission} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, detailOf, settled, toldOf} from '../alerts/story';

let server: TestServer;
let company: Company;
let seen: Submission;
let old: {seenAt: string};

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  seen = await company.submit();
  old = {seenAt: seen.updatedAt};
});

function comment(by: TestPerson, more = {}): Promise<Reply> {
  const body = {id: randomUUID(), text: 'It is worse than I said', ...more};
  return by.org.post(`/submissions/${seen.id}/comments`, body);
}

const overtaken = (details: object): object => ({
  status: 409,
  body: {error: {code: 'already_handled', details}},
});

describe('closing from an old view', () => {
  it.each(['escalate', 'acknowledge', 'comment'] as const)(
    'is refused after someone else’s %s, until that has been seen',
    async action => {
      const {leader, regionManager} = company;
      await ok(
        action === 'comment' ? comment(leader) : act(leader, seen, action),
      );
      const before = await detailOf(company, seen);

      expect(
        await act(regionManager, seen, 'close', {...old, note: 'Graded'}),
      ).toMatchObject(overtaken({actedFirst: {byName: leader.name, action}}));
      const {status, comments, updatedAt} = await detailOf(company, seen);
      expect([status, comments]).toEqual([before.status, before.comments]);
      await ok(act(regionManager, seen, 'close', {seenAt: updatedAt}));
    },
  );

  it('is refused when the change was made on a server whose clock is a little behind', async () => {
    server.clock.set(new Date(Date.parse(seen.updatedAt) - 4000));
    await ok(comment(company.worker));
    expect((await act(company.leader, seen, 'close', old)).status).toBe(409);
    server.clock.advance({seconds: 10});
  });

  it('goes through after one’s own changes, and other actions after anyone’s', async () => {
    const {leader, worker, regionManager} = company;
    await ok(act(leader, seen, 'acknowledge', old));
    expect((await ok(comment(leader, old))).late).toBe(false);
    await ok(act(leader, seen, 'close', old));

    seen = await company.submit();
    old = {seenAt: seen.updatedAt};
    await ok(comment(worker));
    await ok(act(regionManager, seen, 'acknowledge', old));
    await ok(act(leader, seen, 'escalate', old));
  });
});

describe('late words', () => {
  it('join the history, and whoever has the record is told once until they look', async () => {
    const {leader, worker} = company;
    await ok(act(leader, seen, 'acknowledge'));
    expect(await comment(worker, old)).toMatchObject({
      status: 201,
      body: {late: true},
    });
    await ok(comment(worker, old));
    await settled(server);

    expect(await toldOf(company, seen)).toEqual([
      'lateComment Jo Park: email push',
    ]);
    expect((await detailOf(company, seen)).deliveries).toContainEqual(
      expect.objectContaining({channel: 'email', state: 'sent'}),
    );
    expect((await ok(leader.org.get('/alerts'))).items).toMatchObject([
      {kind: 'arrival', exactKind: 'lateComment', read: false},
    ]);
    expect(await ok(leader.org.get('/alerts/count'))).toEqual({count: 0});
  });

  it('are taken for 14 days from the change, however long the record had lain', async () => {
    const {leader, worker} = company;
    const {db} = server.database;
    const daysAgo = (days: number): Date =>
      new Date(+server.clock.now() - days * 24 * 3600_000);
    await ok(act(leader, seen, 'acknowledge'));

    for (const [days, status] of [
      [13.9, 201],
      [14.1, 409],
    ] as const) {
      await db
        .updateTable('statusEvents')
        .set({at: daysAgo(days)})
        .where('submissionId', '=', seen.id)
        .execute();
      const reply = await comment(worker, {seenAt: daysAgo(40).toISOString()});
      expect(reply.status).toBe(status);
    }
  });

  it('give no right that their writer lacked in that view', async () => {
    const {leader, worker, admin} = company;
    const {updatedAt} = await ok(act(leader, seen, 'acknowledge'));
    await ok(act(leader, seen, 'close'));

    expect((await comment(worker)).status).toBe(409);
    expect((await comment(worker, {seenAt: updatedAt})).status).toBe(409);
    expect((await comment(admin, old)).status).toBe(403);
    expect((await comment(worker, {seenAt: 'yesterday'})).status).toBe(422);
  });

  it('include the note of an action that met a closed record, once', async () => {
    const {leader, regionManager} = company;
    await ok(act(regionManager, seen, 'close'));
    const event = {...old, id: randomUUID(), note: 'Needs the big winch'};
    for (let tries = 0; tries < 2; tries++) {
      expect(await act(leader, seen, 'escalate', event)).toMatchObject(
        overtaken({actedFirst: {action: 'close'}, noteAdded: true}),
      );
    }

    expect(await detailOf(company, seen)).toMatchObject({
      status: 'closed',
      comments: [{authorName: leader.name, text: event.note, late: true}],
    });
    expect(await toldOf(company, seen)).toEqual([
      'lateComment Ravi Nair: email push',
    ]);
  });

  it('reach the unit’s leader when whoever closed the record has left', async () => {
    const {regionManager, worker, admin} = company;
    await ok(act(regionManager, seen, 'close'));
    await ok(admin.org.patch(`/members/${regionManager.id}`, {active: false}));
    await ok(comment(worker, old));
    expect(await toldOf(company, seen)).toEqual([
      'lateComment Jo Park: email push',
    ]);
  });

  it('follow a site that has moved, and pass by those whom it has left', async () => {
    const {regionManager, worker, admin, units} = company;
    await ok(act(regionManager, seen, 'close'));
    await ok(admin.org.patch(`/units/${units.crew}`, {parentId: units.hq}));
    await ok(admin.org.delete(`/members/${worker.id}/roles/${units.crew}`));

    expect((await comment(regionManager, old)).status).toBe(403);
    expect((await ok(comment(worker, old))).late).toBe(true);
    expect(await toldOf(company, seen)).toEqual([
      'lateComment Jo Park: email push',
    ]);
  });

  it('leave the alerts of a waiting record as they are', async () => {
    await ok(act(company.leader, seen, 'escalate'));
    const told = await toldOf(company, seen);
    expect((await ok(comment(company.worker, old))).late).toBe(true);
    expect(await toldOf(company, seen)).toEqual(told);
    expect(await ok(company.regionManager.org.get('/alerts/count'))).toEqual({
      count: 1,
    });
  });
});
