import {randomUUID} from 'node:crypto';
import type {NewSubmission} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import {uploadImage} from '../../../test/support/images';
import {reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;
let report: NewSubmission;
let id: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  report = reportOf(company.hazard, company.units.crew, {what: 'Loose guard'});
  id = randomUUID();
  // Puts the directory in the server's memory, as on any day but its first.
  await company.submit();
});

function put(change: object = {}, by = company.worker): Promise<Reply> {
  return by.http.put(`/submissions/${id}`, {...report, ...change});
}

describe('a new report', () => {
  it('gets its author, status, priority and arrival time from the server', async () => {
    const filledAt = '2026-03-01T09:00:00+13:00';
    const {status, body} = await put({
      filledAt,
      authorId: company.leader.id,
      status: 'closed',
      priority: 'critical',
    });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      id,
      authorId: company.worker.id,
      status: 'submitted',
      priority: 'low',
      waiting: true,
      clockSuspect: false,
      filledAt: '2026-02-28T20:00:00.000Z',
    });
    expect(
      await ok(company.leader.org.get(`/submissions/${id}`)),
    ).toMatchObject({
      ...body,
      events: [{from: 'queued', to: 'submitted', at: body.submittedAt}],
    });
  });

  it('is refused with each bad answer named, and nothing is stored', async () => {
    const {status, body} = await put({answers: {what: ' ', colour: 'red'}});
    expect(status).toBe(422);
    expect(body.error.fields).toEqual({
      what: 'required',
      colour: 'unknown_field',
    });
    expect((await put()).status).toBe(201);
  });

  it('is told what each refused field takes', async () => {
    const form = await company.addForm({
      name: 'Check',
      fields: [
        {key: 'Final note', label: 'Note', type: 'text'},
        {key: 'depth', label: 'Depth', type: 'number', min: 0, max: 9},
        {key: 'mood', label: 'Mood', type: 'scale'},
      ],
    });
    const answers = {'Final note': 'x'.repeat(501), depth: 10, mood: '2'};
    const {body} = await put({templateId: form.id, answers});
    expect(body.error.message).toMatch(
      /^Final note .*500 characters.*; depth .*9 or less.*; mood .*1 to 5/,
    );
  });

  it('is marked when it was filled in the future, though the clock is right again', async () => {
    const filledAt = new Date(Date.parse(report.filledAt) + 3600_000);
    expect(await ok(put({filledAt}))).toMatchObject({clockSuspect: true});
  });

  it('needs a published version, a unit of the author’s and a storable time', async () => {
    const other = await addCompany(server);
    const refusals = await Promise.all([
      put({templateVersion: 2}),
      put({templateId: other.hazard.id}),
      put({unitId: other.units.crew}),
      put({createdAt: '0000-01-01T00:00:00Z'}),
      put({unitId: company.units.region}),
      put({}, other.worker),
      put({orgId: randomUUID()}),
    ]);
    expect(refusals.map(({status}) => status)).toEqual([
      422, 422, 422, 422, 403, 403, 403,
    ]);
  });

  it('holds only images that its author uploaded', async () => {
    const mine = await uploadImage(company.worker, company.id);
    const theirs = await uploadImage(company.leader, company.id);
    for (const key of [theirs, randomUUID()]) {
      const {body} = await put({answers: {what: 'Spill', photos: [mine, key]}});
      expect(body.error).toMatchObject({
        code: 'media_missing',
        fields: {photos: 'media_missing'},
      });
    }

    const {body} = await put({answers: {what: 'Spill', photos: [mine]}});
    expect(body.photoKeys).toEqual([mine]);
    expect((await company.leader.http.get(`/media/${mine}`)).status).toBe(200);
    expect((await company.leader.http.get('/media/a.jpg')).status).toBe(404);
  });

  it('keeps the mean of its scales for trends', async () => {
    const form = await company.addForm({
      name: 'Wellbeing',
      fields: ['mood', 'sleep', 'load'].map(key => ({
        key,
        label: key,
        type: 'scale',
      })),
    });
    await ok(put({templateId: form.id, answers: {mood: 1, sleep: 4}}));
    const row = await server.database.db
      .selectFrom('submissions')
      .select('wellbeing')
      .where('id', '=', id)
      .executeTakeFirst();
    expect(row).toEqual({wellbeing: 2.5});
  });

  it.each([
    ['hours fast', new Date(Date.now() + 7 * 3600_000)],
    ['at 1970', new Date(0)],
  ])(
    'arrives, marked and unaltered, from a clock that is %s',
    async (_, time) => {
      const form = await company.addForm({
        name: 'Incident',
        fields: [{key: 'when', label: 'When', type: 'dateTime'}],
      });
      const answers = {when: time.toISOString()};
      const {body} = await put(
        reportOf(form, company.units.crew, answers, time),
      );
      expect(body).toMatchObject({answers, clockSuspect: true});
    },
  );
});

describe('sending again', () => {
  it('makes one record, event and delivery out of five identical requests at once', async () => {
    await company.addRule({
      condition: {kind: 'always'},
      priority: 'high',
      channels: ['email', 'sms'],
      recipientRoles: ['leader'],
    });
    await company.submit();

    const replies = await Promise.all(Array.from({length: 5}, () => put()));
    expect(replies.map(({status}) => status).sort()).toEqual([
      200, 200, 200, 200, 201,
    ]);
    expect(
      await ok(company.leader.org.get(`/submissions/${id}`)),
    ).toMatchObject({
      events: [{action: 'submit'}],
      deliveries: [{channel: 'email'}, {channel: 'sms'}],
    });
  });

  it('answers with the record as it now stands', async () => {
    await put();
    await ok(
      company.leader.org.post(`/submissions/${id}/events`, {
        id: randomUUID(),
        action: 'acknowledge',
      }),
    );
    expect(await put({deviceNow: '2031-01-01T00:00:00Z'})).toMatchObject({
      status: 200,
      body: {status: 'acknowledged', handlerName: 'Jo Park'},
    });
  });

  it('knows the same report with its keys in another order', async () => {
    const form = await company.addForm({
      name: 'Site',
      fields: [
        {key: 'what', label: 'What', type: 'text'},
        {key: 'where', label: 'Where', type: 'location'},
      ],
    });
    report.templateId = form.id;
    await ok(
      put({answers: {what: 'Slip', where: {lat: 1, lng: 2, accuracyM: 3}}}),
    );
    const again = await put({
      answers: {where: {accuracyM: 3, lng: 2, lat: 1}, what: 'Slip'},
    });
    expect(again.status).toBe(200);
  });

  it('refuses other content, and another author, under the id', async () => {
    await put();
    expect((await put({answers: {what: 'Other'}})).status).toBe(409);
    expect((await put({answers: {...report.answers, extra: 1}})).status).toBe(
      409,
    );
    expect((await put({templateVersion: 9})).status).toBe(409);
    expect((await put({}, company.leader)).status).toBe(403);
  });
});

describe('changes while the report was queued', () => {
  it('checks it against its own version, after a new one and archiving', async () => {
    const path = `/templates/${company.hazard.id}`;
    const fields = [{key: 'risk', label: 'Risk', type: 'text', required: true}];
    await ok(company.admin.org.patch(path, {fields}));
    await ok(company.admin.org.post(`${path}/publish`, {}));
    await ok(company.admin.org.post(`${path}/archive`, {}));
    expect(await put()).toMatchObject({
      status: 201,
      body: {templateVersion: 1},
    });
  });

  it('accepts it after its author has moved', async () => {
    const roles = `/members/${company.worker.id}/roles`;
    const yard = await company.addUnit('Yard', company.units.hq);
    await ok(company.admin.org.put(`${roles}/${yard}`, {role: 'worker'}));
    await ok(company.admin.org.delete(`${roles}/${company.units.crew}`));
    expect((await put()).status).toBe(201);
  });

  it('accepts it after its unit has moved, but not from someone who came later', async () => {
    const {hq, region, crew} = company.units;
    const rover = await company.addPerson('Sam Lee', [['worker', region]]);
    await ok(company.admin.org.patch(`/units/${crew}`, {parentId: hq}));
    const newcomer = await company.addPerson('Kim Ito', [['worker', region]]);
    expect((await put({}, newcomer)).status).toBe(403);
    expect((await put({}, rover)).status).toBe(201);
  });

  it('assigns it to the nearest live unit when its own was archived', async () => {
    const {region, crew} = company.units;
    await ok(company.admin.org.patch(`/units/${crew}`, {archived: true}));
    expect((await put()).body).toMatchObject({
      originUnitId: crew,
      unitId: region,
    });
  });

  it('applies a rule, and admits a member, added a moment ago', async () => {
    await company.addRule({
      condition: {kind: 'always'},
      priority: 'medium',
      channels: ['email'],
      recipientRoles: ['leader'],
    });
    expect((await company.submit()).priority).toBe('medium');
    const newcomer = await company.addPerson('Kim Ito', [
      ['worker', company.units.crew],
    ]);
    expect((await put({}, newcomer)).status).toBe(201);
  });

  it('refuses it from a deactivated member or an ended sign-in', async () => {
    await server.database.db
      .deleteFrom('sessions')
      .where('userId', '=', company.leader.userId)
      .execute();
    expect((await put({}, company.leader)).status).toBe(401);
    await ok(
      company.admin.org.patch(`/members/${company.worker.id}`, {active: false}),
    );
    expect((await put()).status).toBe(403);
  });
});
