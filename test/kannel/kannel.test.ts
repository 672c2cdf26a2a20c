import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {createKannelSender} from '../../server/src/alerts/channels/kannelSender';
import {addRule, detailOf, pass, settled} from '../../server/test/alerts/story';
import {addCompany, type Company} from '../support/company';
import {ok} from '../support/http';
import {startTestServer, type TestServer} from '../support/server';
import {startCarrier, type CarriedText, type Carrier} from './carrier';
import {createGateway, type Gateway} from './gateway';

const terms = {validMinutes: 60, reportUrl: ''};
let carrier: Carrier;
let gateway: Gateway;
let server: TestServer;
let company: Company;

beforeAll(async () => {
  carrier = await startCarrier();
  gateway = await createGateway(carrier.port);
  server = await startTestServer({
    smsSender: createKannelSender(gateway.url),
    textReplyKey: gateway.replyKey,
  });
  await gateway.start(server.url);
});
afterAll(async () => {
  await gateway?.stop();
  await server?.stop();
  carrier.stop();
});
beforeEach(async () => {
  carrier.setAvailable(true);
  await gateway.carrierIs('online');
  company = await addCompany(server);
  await addRule(company, {priority: 'high', channels: ['sms']});
});

type Person = {phone: string | null};

async function textTo({phone}: Person, index = 0): Promise<CarriedText> {
  await expect.poll(() => carrier.textsTo(phone!)[index]).toBeDefined();
  return carrier.textsTo(phone!)[index]!;
}

const expectHistory = (record: {id: string}, delivery: object) =>
  expect
    .poll(async () => (await detailOf(company, record)).deliveries[0])
    .toMatchObject(delivery);
const alertHealth = async () =>
  (await server.anonymous.get('/health/alerts')).status;

describe('a text', () => {
  it.each([
    ['+64210000001', 'Load 50% & rising + to=1 #4'],
    ['+64210000002', 'Whangārei: caída grave 🚑'],
    [
      '+64210000003',
      'A plain text that needs several parts. '.repeat(8).trim(),
    ],
    ['+64210000005', 'Señal é ü ¿ £ € @ _ [1] ~'],
  ])('to %s is carried unchanged', async (to, text) => {
    await createKannelSender(gateway.url).send({to, text, ...terms});
    expect((await textTo({phone: to})).text).toBe(text);
  });

  it('about a critical report has its accents and link intact', async () => {
    const unitId = await company.addUnit('Whangārei', company.units.crew);
    const form = await company.addForm({
      name: 'Lesión',
      defaultPriority: 'critical',
    });
    const {id} = await company.submit({form, unitId, answers: {}});

    const {text} = await textTo(company.leader);
    expect(text).toContain(`${server.url}/app/submissions/${id}`);
    expect(text).toMatch(/^Critical: Lesión #1\. New report from Whangārei\./);
  });

  it('with ’ and é takes two parts, and so does the test text', async () => {
    const unitId = await company.addUnit('O’Neill’s café', company.units.crew);
    await company.submit({unitId});
    await ok(company.admin.org.post('/channels/sms/test'));

    const alert = await textTo(company.leader);
    const test = await textTo(company.admin);
    expect(alert.text).toContain("O'Neill's café");
    expect(test.text).toMatch(/\/app\/alerts$/);
    expect([alert.parts.length, test.parts.length]).toEqual([2, 2]);
  });

  it('names a wrong password without repeating it', async () => {
    const sender = createKannelSender(
      gateway.url.replace(gateway.password, 'hunter2'),
    );
    await expect(
      sender.send({to: '+64210000004', text: 'Test', ...terms}),
    ).rejects.toMatchObject({
      reason: 'refused',
      message: 'The text gateway refused the user name or password (403).',
    });
  });
});

describe('History', () => {
  it('says that a text was delivered, though Kannel was killed meanwhile', async () => {
    const record = await company.submit();
    const text = await textTo(company.leader);
    await expectHistory(record, {state: 'sent', deliveredAt: null});
    await gateway.start(server.url);
    await gateway.carrierIs('online');

    await carrier.report(text, 'DELIVRD');
    await expectHistory(record, {
      state: 'sent',
      deliveredAt: expect.any(String),
    });
    await settled(server);
    expect((await detailOf(company, record)).deliveries).toHaveLength(1);
  });

  it('says that the carrier refused the number, and the next level is told', async () => {
    carrier.refusedNumbers.add(company.leader.phone!);
    const record = await company.submit();
    expect((await textTo(company.regionManager)).text).toContain(record.id);
    await expectHistory(record, {
      state: 'failed',
      cause: 'refused',
      sentAt: null,
    });
  });

  it.each(['UNDELIV', 'EXPIRED'] as const)(
    'says that a text was %s, and the next level is told',
    async state => {
      const record = await company.submit();
      await carrier.report(await textTo(company.leader), state);
      expect((await textTo(company.regionManager)).text).toContain(record.id);
      await expectHistory(record, {
        state: 'failed',
        exactCause: 'undeliverable',
      });
    },
  );

  it('says that there is no carrier, the next level is told, and the text goes once on its return', async () => {
    const {leader, regionManager} = company;
    carrier.setAvailable(false);
    await gateway.carrierIs('re-connecting');
    const record = await company.submit();
    await expectHistory(record, {state: 'pending', exactCause: 'no_carrier'});
    await settled(server);
    expect(server.mailer.sent.map(({to}) => to)).toContain(regionManager.email);
    await expect.poll(alertHealth).toBe(503);

    await pass(server, {minutes: 32});
    await gateway.start(server.url);
    carrier.setAvailable(true);
    await expectHistory(record, {state: 'sent', cause: null, attempts: 1});
    await expect.poll(alertHealth).toBe(200);
    await pass(server, {minutes: 3});
    expect(carrier.textsTo(leader.phone!)).toHaveLength(1);
  });
});

describe('a reply', () => {
  const codeOf = ({text}: CarriedText) =>
    /(?:Reply|Responde) (\d+)/.exec(text)![1]!;

  it('from a national number acknowledges the record, and is confirmed', async () => {
    const record = await company.submit();
    const phone = company.leader.phone!.replace('+64', '0');
    await carrier.textFrom(
      phone,
      `OK ${codeOf(await textTo(company.leader))}.`,
    );

    expect((await textTo({phone})).text).toBe(
      `Acknowledged. You now have Hazard #${record.number} from Crew 4. ${server.url}/app/submissions/${record.id}`,
    );
    expect((await detailOf(company, record)).handlerId).toBe(company.leader.id);
  });

  it('and its answer can go beyond the GSM alphabet', async () => {
    const {leader, units} = company;
    await ok(leader.org.patch(`/members/${leader.id}`, {language: 'es'}));
    const {id} = await company.submit({
      unitId: await company.addUnit('Río Ōhau', units.crew),
    });
    const code = codeOf(await textTo(leader));

    await carrier.textFrom(leader.phone!, `sí ${code}`);
    expect((await textTo(leader, 1)).text).toBe(
      `Confirmado. Ahora te encargas del informe Hazard #1 de Río Ōhau. ${server.url}/app/submissions/${id}`,
    );
    await carrier.textFrom(leader.phone!, `I’ll take ${code} 👍`);
    expect((await textTo(leader, 2)).text).toMatch(/^Ya te encargas/);
  });

  it('is answered with the accents that GSM has', async () => {
    const {leader, units} = company;
    await company.submit({
      unitId: await company.addUnit('Peña café', units.crew),
    });
    await carrier.textFrom(leader.phone!, codeOf(await textTo(leader)));
    expect((await textTo(leader, 1)).parts).toEqual([
      expect.stringContaining('Peña café'),
    ]);
  });

  it('outlasts a restart of the server, and a stranger’s gets no answer', async () => {
    const stranger = '+64270000009';
    await company.submit();
    const code = codeOf(await textTo(company.leader));
    await carrier.textFrom(stranger, code);
    await server.restart(() => carrier.textFrom(company.leader.phone!, code));

    expect((await textTo(company.leader, 1)).text).toMatch(/^Acknowledged/);
    expect(carrier.textsTo(stranger)).toEqual([]);
  });
});
