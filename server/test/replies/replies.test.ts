import type {Submission} from '@crewline/domain';
import {sql} from 'kysely';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {createLog} from '../../src/log';
import {act, addRule, detailOf, pass, settled} from '../alerts/story';

const KEY = crypto.randomUUID();
const logged: string[] = [];
let server: TestServer;
let company: Company;
let record: Submission;
let code: string;

beforeAll(async () => {
  const log = createLog({write: line => logged.push(line)});
  server = await startTestServer({textReplyKey: KEY, log});
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  await addRule(company, {
    channels: ['sms'],
    recipientRoles: ['leader', 'manager'],
  });
  record = await company.submit();
  code = await codeSentTo(company.leader);
});

const textsTo = ({phone}: TestPerson) =>
  server.smsSender.sent.filter(({to}) => to === phone);

async function codeSentTo(person: TestPerson): Promise<string> {
  await settled(server);
  return /(?:Reply|Responde) (\d+)/.exec(textsTo(person).at(-1)!.text)![1]!;
}

const post = (body: string, from = company.leader.phone!, key = KEY) =>
  fetch(`${server.url}/texts/incoming?key=${key}`, {
    method: 'POST',
    headers: {'x-kannel-from': from},
    body,
  });

/** The answer, without its link. */
async function text(body: string, from?: string | null): Promise<string> {
  const answer = await post(body, from ?? undefined);
  expect(answer.status).toBe(200);
  return (await answer.text()).replace(/ http\S+$/, '');
}

const change = (person: TestPerson, changes: object, by = company.admin) =>
  ok(by.org.patch(`/members/${person.id}`, changes));
const actions = async () =>
  (await detailOf(company, record)).events.slice(1).map(one => one.action);

describe('a reply with the code', () => {
  it('acknowledges the record, once, and ends the chase', async () => {
    expect(await (await post(`OK ${code}`)).text()).toBe(
      `Acknowledged. You now have Hazard #1 from Crew 4. ${server.url}/app/submissions/${record.id}`,
    );
    expect(await text(code)).toBe('You already have Hazard #1 from Crew 4.');
    await pass(server, {minutes: 6});

    expect(await actions()).toEqual(['acknowledge']);
    expect(await detailOf(company, record)).toMatchObject({
      handlerId: company.leader.id,
    });
    expect(textsTo(company.baseManager)).toHaveLength(1);
  });

  it('is asked for when the record’s number comes in its place', async () => {
    await sql`select setval(record_numbers(${company.id}), 48209)`.execute(
      server.database.db,
    );
    record = await company.submit();
    code = await codeSentTo(company.leader);
    expect(textsTo(company.leader).at(-1)?.text).toContain('Hazard #48210.');
    expect(await text('#48210')).toMatch(/^#48210 is the report's number/);
    expect(await actions()).toEqual([]);
    expect(await text(code)).toMatch(
      /^Acknowledged. You now have Hazard #48210/,
    );
  });

  it('gives the record to one of several who reply at once', async () => {
    const people = [company.leader, company.regionManager, company.baseManager];
    const codes = await Promise.all(people.map(codeSentTo));
    const answers = await Promise.all(
      people.map(({phone}, index) => text(codes[index]!, phone)),
    );
    expect(answers.filter(one => one.includes('You now have'))).toHaveLength(1);
    expect(answers.filter(one => one.includes('already has'))).toHaveLength(2);
    expect(await actions()).toEqual(['acknowledge']);
  });

  it('takes an escalated record, but not from below and not from someone who has it', async () => {
    const {leader, regionManager, baseManager} = company;
    await ok(act(leader, record, 'escalate'));
    expect(await text(code)).toBe(
      'Hazard #1 from Crew 4 is waiting at North Region, where you cannot take it.',
    );
    expect(
      await text(await codeSentTo(regionManager), regionManager.phone),
    ).toBe('Taken. You now have Hazard #1 from Crew 4.');
    expect(await text(await codeSentTo(baseManager), baseManager.phone)).toBe(
      'Ravi Nair already has Hazard #1 from Crew 4. To take it over, open it:',
    );
    expect(await actions()).toEqual(['escalate', 'take']);
  });

  it('does not act again when it is repeated after a hop', async () => {
    const {baseManager} = company;
    const theirs = await codeSentTo(baseManager);
    await text(theirs, baseManager.phone);
    await ok(act(baseManager, record, 'escalate'));
    expect(await text(theirs, baseManager.phone)).toMatch(
      /^That code no longer works\. .* waiting at North Region/,
    );
    expect(await actions()).toEqual(['acknowledge', 'escalate']);
  });

  it.each([
    ['close', 'regionManager', 'has already been closed.'],
    ['withdraw', 'worker', 'has been withdrawn.'],
  ] as const)('is told of a %s', async (action, by, news) => {
    await ok(act(company[by], record, action, {note: 'Fenced off'}));
    expect(await text(code)).toBe(`Hazard #1 from Crew 4 ${news}`);
    expect(await actions()).toEqual([action]);
  });

  it('tells someone who has left nothing of the record', async () => {
    await change(company.leader, {active: false});
    expect(await text(code)).toBe(
      'You no longer have access to that report. Nothing has changed.',
    );
    expect(await text('Who is this?')).toBe('');
    expect(await actions()).toEqual([]);
  });

  it('tells a manager whose site has moved away nothing of the record', async () => {
    const {admin, regionManager, units} = company;
    const theirs = await codeSentTo(regionManager);
    await ok(admin.org.patch(`/units/${units.crew}`, {parentId: units.hq}));
    expect(await text(theirs, regionManager.phone)).toMatch(/^You no longer/);
    expect(await actions()).toEqual([]);
  });

  it('is answered in the member’s language, as UCS-2 only where that is needed', async () => {
    await change(company.leader, {language: 'es'}, company.leader);
    const help = await post('hola');
    expect(help.headers.get('x-kannel-coding')).toBe('2');
    expect(await help.text()).toContain('envía solo el código');

    const taken = await post(`sí ${code}`);
    expect(taken.headers.get('x-kannel-coding')).toBeNull();
    expect(await taken.text()).toContain('Ahora te encargas');
  });
});

describe('the sender', () => {
  it.each([
    ['+64215550101', '0215550101'],
    ['+64215550102', '64215550102'],
    ['+64215550103', '0064215550103'],
    ['+12025550104', '2025550104'],
    ['+525512340106', '5215512340106'],
    ['+447700900105', '07700 900105'],
  ])('%s may come as %s', async (phone, from) => {
    const person = await company.addPerson(
      'Ana Ruiz',
      [['leader', company.units.crew]],
      {phone},
    );
    await company.submit();
    expect(await text(await codeSentTo(person), from)).toMatch(/^Acknowledged/);
  });

  it('may be a member of two organisations', async () => {
    const other = await addCompany(server);
    await change(other.leader, {phone: company.leader.phone}, other.leader);
    await addRule(other, {channels: ['sms']});
    const theirs = await other.submit();

    await text(await codeSentTo(company.leader));
    expect((await detailOf(other, theirs)).handlerId).toBe(other.leader.id);
    expect(await actions()).toEqual([]);
    await text(code);
    expect(await actions()).toEqual(['acknowledge']);
  });

  it('gets no answer when unknown, and cannot use another member’s code', async () => {
    const abroad = company.leader.phone!.replace('+64', '+61');
    for (const from of [abroad, 'Spark', ''])
      expect(await text(code, from)).toBe('');
    expect(await text(code, company.worker.phone)).toMatch(/^None of your/);
    expect(await actions()).toEqual([]);
  });

  it('has five guesses an hour, even at once and across a restart', async () => {
    const answers = await Promise.all(
      Array.from({length: 12}, (_, index) => text(`0${100 + index}`)),
    );
    expect(answers.filter(one => one.startsWith('None of'))).toHaveLength(5);
    expect(answers.filter(one => one.startsWith('Too many'))).toHaveLength(3);
    await server.restart();
    await text(code);
    expect(await actions()).toEqual([]);

    server.clock.advance({hours: 1});
    expect(await text(code)).toMatch(/^Acknowledged/);
  });

  it('is answered three times if it answers every text, and can still reply', async () => {
    const heard = [textsTo(company.leader)[0]!.text];
    while (heard.at(-1) && heard.length < 10) {
      heard.push(await text(`I am driving. You wrote: ${heard.at(-1)}`));
      server.clock.advance({hours: 1});
    }
    expect(heard.slice(1)).toEqual([
      ...Array(3).fill(expect.stringMatching(/^Nobody reads/)),
      '',
    ]);
    expect(await actions()).toEqual([]);
    expect(await text(code)).toMatch(/^Acknowledged/);
  });
});

it('the key must be right, and is never logged', async () => {
  for (const key of ['', KEY.slice(0, -1), `${KEY}0`])
    expect((await post(code, undefined, key)).status).toBe(403);
  expect(await actions()).toEqual([]);
  expect(await text('')).toMatch(/^Nobody reads/);

  expect(logged.join()).toContain('/texts/incoming');
  expect(logged.join()).not.toContain(KEY.slice(0, -1));
});
