import {afterAll, beforeAll, beforeEach, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, addRule, detailOf, pass, refuse, settled} from './story';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  await addRule(company, {priority: 'high', channels: ['sms']});
});

const textsTo = ({phone}: {phone: string | null} = company.leader) =>
  server.smsSender.sent.filter(({to}) => to === phone).map(({text}) => text);

async function submitMany(
  length: number,
  defaultPriority: 'high' | 'critical' = 'high',
) {
  const form = await company.addForm({name: 'Injury', defaultPriority});
  const records = await Promise.all(
    Array.from({length}, () => company.submit({form, answers: {}})),
  );
  await settled(server);
  return records;
}

it('sends five texts at once, keeps five for critical, and then sums up the rest each minute', async () => {
  const records = await submitMany(40);
  expect(textsTo()).toHaveLength(5);
  await submitMany(7, 'critical');
  expect(textsTo().slice(5)).toEqual(
    Array(5).fill(expect.stringMatching(/^Critical/)),
  );

  await pass(server, {minutes: 1.1});
  expect(textsTo().slice(10)).toEqual([
    `Crewline: alerts on 37 more reports. 2 are critical. ${server.url}/app/alerts`,
  ]);
  for (const record of records)
    expect((await detailOf(company, record)).deliveries).toMatchObject([
      {state: 'sent', attempts: 1},
    ]);
});

it('gives a manager one text a step for forty overdue reports, beyond the first ten', async () => {
  await submitMany(40, 'critical');
  await pass(server, {minutes: 22});
  expect(textsTo(company.baseManager).length).toBeGreaterThan(10);
  expect(textsTo(company.baseManager).length).toBeLessThanOrEqual(15);
  await ok(company.admin.org.patch('', {chaseSeconds: {critical: null}}));
});

it('leaves out of a summary what is withdrawn or already theirs, and sends a single one whole', async () => {
  await submitMany(5);
  const [withdrawn, taken, waiting] = await submitMany(3);
  await ok(act(company.leader, taken!, 'acknowledge'));
  await ok(act(company.worker, withdrawn!, 'withdraw'));
  await pass(server, {minutes: 1.1});
  expect(textsTo().slice(5)).toEqual([expect.stringContaining(waiting!.id)]);
});

it('spends no allowance on texts that never left', async () => {
  const mend = refuse(server.smsSender);
  await submitMany(4);
  await pass(server, {minutes: 0.5});
  mend();
  await pass(server, {minutes: 0.5});
  expect(textsTo()).toHaveLength(4);
});
