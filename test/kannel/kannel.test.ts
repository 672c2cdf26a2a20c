import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';
import {createKannelSender} from '../../server/src/alerts/channels/kannelSender';
import {addCompany} from '../support/company';
import {startTestServer} from '../support/server';
import {startGateway, type Gateway} from './gateway';

const terms = {validMinutes: 60, reportUrl: ''};
let gateway: Gateway;

beforeAll(async () => {
  gateway = await startGateway();
});
afterAll(() => gateway?.stop());

it.each([
  ['+64210000001', 'Load 50% & rising + to=1 #4'],
  ['+64210000002', 'Whangārei: caída grave 🚑'],
  ['+64210000003', 'A plain text that needs several parts. '.repeat(8).trim()],
])('carries a text to %s unchanged', async (to, text) => {
  await createKannelSender(gateway.url).send({to, text, ...terms});
  await expect.poll(() => gateway.textTo(to)).toBe(text);
});

it('texts the leader about a critical report, with accents and link intact', async () => {
  const server = await startTestServer({
    smsSender: createKannelSender(gateway.url),
  });
  onTestFinished(() => server.stop());
  const company = await addCompany(server);
  const unitId = await company.addUnit('Whangārei', company.units.crew);
  const form = await company.addForm({
    name: 'Lesión',
    defaultPriority: 'critical',
  });
  const {id} = await company.submit({form, unitId, answers: {}});

  const text = () => gateway.textTo(company.leader.phone!);
  await expect.poll(text).toContain(`${server.url}/app/submissions/${id}`);
  expect(text()).toMatch(/^Critical: Lesión\. New report from Whangārei\./);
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
