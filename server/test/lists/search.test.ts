import {randomUUID} from 'node:crypto';
import type {SubmissionPage} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {addRecords, exportedIds, listedIds} from './records';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const report = (what: string) => company.submit({answers: {what}});
const found = (q: string, more = {}) => listedIds(company.leader, {q, ...more});
const pageFor = (q: string): Promise<SubmissionPage> =>
  ok(company.leader.org.get(`/submissions?${new URLSearchParams({q})}`));
const post = (path: string, body: object) =>
  ok(
    company.leader.org.post(`/submissions/${path}`, {
      id: randomUUID(),
      ...body,
    }),
  );

describe('numbers', () => {
  test('start at 1 in each organisation, differ when reports arrive together, and stay on a resend', async () => {
    const {worker, hazard, units} = company;
    const path = `/submissions/${randomUUID()}`;
    const first = reportOf(hazard, units.crew, {what: 'Loose rock'});
    expect((await ok(worker.http.put(path, first))).number).toBe(1);

    const together = await Promise.all(
      Array.from({length: 20}, () => company.submit()),
    );
    expect(new Set(together.map(({number}) => number))).toEqual(
      new Set(Array.from({length: 20}, (_, index) => index + 2)),
    );
    expect((await ok(worker.http.put(path, first))).number).toBe(1);
    expect((await (await addCompany(server)).submit()).number).toBe(1);
  });

  test('"#2" finds that record alone, and "2" puts it ahead of those that mention it', async () => {
    const [older, second, newer] = await addRecords(
      server,
      company,
      ['Gate 2', 'Loose rock', 'A 20 m drop', 'Mud'].map(what => ({
        answers: {what},
      })),
    );
    expect(await found('#2')).toEqual([second]);
    expect(await found('rock #2')).toEqual([second]);
    for (const limit of ['1', '2', '50'])
      expect(await found('2', {limit})).toEqual([second, newer, older]);
    expect(await exportedIds(company.leader, {q: '2'})).toEqual([
      newer,
      second,
      older,
    ]);
  });
});

describe('a search', () => {
  test('finds a tag however it is typed, and no other tag', async () => {
    const {id} = await report('Hose burst on EX-07');
    await report('EX-12 stalled at 07:00');
    for (const q of ['EX-07', 'ex07', 'ex-0', 'hose ex 07'])
      expect(await found(q)).toEqual([id]);
  });

  test('reads comments and notes at once, shows where the words are, and follows the record', async () => {
    const {id} = await report('Señal caída near Whangārei');
    await post(`${id}/comments`, {text: 'Was it the <b>forklift</b>?'});
    await post(`${id}/events`, {action: 'acknowledge', note: 'Cones are out'});

    expect(await found('SENAL whangarei cones fork')).toEqual([id]);
    expect(await found('fork cones')).toEqual([]);
    expect(await found('fork-lift cones')).toEqual([id]);
    expect((await pageFor('fork')).matches).toEqual({
      [id]: {
        source: 'comment',
        text: 'Was it the <b>forklift</b>?',
        ranges: [{start: 14, end: 22}],
      },
    });
    const mine = {view: 'open', handlerId: company.leader.id};
    expect(await found('cones', mine)).toEqual([id]);
    expect(await found('cones', {view: 'needsAction'})).toEqual([]);

    await post(`${id}/events`, {action: 'close'});
    expect(await found('cones', mine)).toEqual([]);
    expect(await found('cones', {status: 'closed'})).toEqual([id]);
  });

  test('goes by the name that the author has now, however many share it', async () => {
    const {worker, units} = company;
    const {id} = await report('Loose rock');
    expect(await found('tama rock')).toEqual([id]);
    await ok(worker.org.patch(`/members/${worker.id}`, {name: 'Zoë O’Brien'}));
    expect(await found('tama')).toEqual([]);
    expect(await found('zoe obrien')).toEqual([id]);

    const [namesake] = await Promise.all(
      Array.from({length: 101}, () =>
        company.addPerson('Zoran', [['worker', units.crew]]),
      ),
    );
    const [theirs] = await addRecords(server, company, [
      {authorId: namesake?.id},
      ...Array(250).fill({authorId: company.leader.id}),
    ]);
    for (const q of ['zo', 'rock zo'])
      expect(new Set(await found(q))).toEqual(new Set([id, theirs]));
  });

  test('keeps a wellbeing record’s words off the list', async () => {
    const {id: templateId} = await company.addForm({
      name: 'Check-in',
      fields: [
        {key: 'mood', label: 'Mood', type: 'scale'},
        {key: 'why', label: 'Why?', type: 'text'},
      ],
    });
    const [id] = await addRecords(server, company, [
      {templateId, answers: {mood: 1, why: 'Not sleeping'}},
    ]);
    const {items, matches} = await pageFor('sleeping');
    expect([items[0]?.id, matches]).toEqual([id, {}]);
  });

  test('takes what is typed as text', async () => {
    const {id} = await report('Loose rock');
    for (const q of ['!rock', "rock' & '", 'loose | rock:*', '\\~rock\0', ' '])
      expect(await found(q)).toEqual([id]);
    for (const q of [
      '%',
      '_',
      '@',
      '#',
      '!mud',
      'mud | rock',
      '@status:submitted',
      '9'.repeat(100),
    ])
      expect(await found(q)).toEqual([]);
    const {status, body} = await company.leader.org.get(
      `/submissions?q=${'a'.repeat(101)}`,
    );
    expect([status, body.error.fields]).toEqual([400, {q: 'too_long'}]);
  });

  test('never costs a report, even one with more words than an entry holds', async () => {
    const keys = Array.from({length: 200}, (_, index) => `k${index}`);
    const form = await company.addForm({
      name: 'Log',
      unitIds: [company.units.hq],
      fields: keys.map(key => ({key, label: key, type: 'longText'})),
    });
    let serial = 10_000;
    const tags = () =>
      Array.from({length: 600}, () => `t${serial++}`).join(' ');
    const answers = Object.fromEntries(keys.map(key => [key, tags()]));
    const {id} = await ok(
      company.worker.http.put(
        `/submissions/${randomUUID()}`,
        reportOf(form, company.units.crew, answers),
      ),
    );
    await post(`${id}/comments`, {text: 'Checked'});
    expect(await found('t10005 checked')).toEqual([id]);
  });
});
