import {pino} from 'pino';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import {reportOf, type TestForm} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {startSmtpServer, type TestSmtpServer} from '../../../test/support/smtp';
import {smtpFailure} from '../../src/alerts/channels/smtpFailure';
import {createSmtpMailer} from '../../src/alerts/channels/smtpMailer';
import {addRule, detailOf, expectArrival} from './story';

const FROM = 'Crewline <alerts@example.com>';
const logged: string[] = [];
let smtp: TestSmtpServer;
let mailer: ReturnType<typeof createSmtpMailer>;
let server: TestServer;
let company: Company;
let form: TestForm;

beforeAll(async () => {
  smtp = await startSmtpServer();
  mailer = createSmtpMailer({url: smtp.url, from: FROM});
  const log = pino({level: 'trace'}, {write: line => logged.push(line)});
  server = await startTestServer({mailer, log});
});
afterAll(async () => {
  mailer.close();
  await server.stop();
  await smtp.stop();
});
beforeEach(async () => {
  smtp.handOver = () => Promise.resolve();
  company = await addCompany(server);
  form = await company.addForm({
    name: 'Wellbeing <b>',
    defaultPriority: 'medium',
    fields: [
      {key: 'mood', label: 'How are you?', type: 'scale'},
      {key: 'why', label: 'Why?', type: 'text'},
    ],
  });
  await addRule(company, {
    condition: {kind: 'scaleAtMost', value: 2},
    priority: 'high',
    channels: ['push', 'email', 'sms'],
  });
});

const submitLowMood = () =>
  company.submit({form, answers: {mood: 2, why: 'Insomnia'}});
const mailToLeader = () =>
  smtp.received.filter(({to}) => to === company.leader.email);
const textsToLeader = () =>
  server.smsSender.sent.filter(({to}) => to === company.leader.phone);

describe('an alert', () => {
  it('goes by push, email and text, without the answers or the author', async () => {
    const device = await connectLive(
      server,
      company.id,
      company.leader,
      'phone-1',
    );
    const id = crypto.randomUUID();
    const record = await ok(
      company.worker.http.put(`/submissions/${id}`, {
        ...reportOf(form, company.units.crew, {mood: 2, why: 'Insomnia'}),
        filledAt: '2024-06-30T14:05:00Z',
      }),
    );
    const link = `${server.url}/app/submissions/${id}`;
    const title = 'High priority: Wellbeing <b> #1';
    const body = 'New report from Crew 4. Written Jul 1, 2024, 02:05.';

    expect(record.priority).toBe('high');
    expect(await device.next('push')).toMatchObject({
      submissionId: id,
      priority: 'high',
      title,
      body,
    });
    await expect
      .poll(textsToLeader)
      .toMatchObject([{text: `${title}. ${body} ${link}`}]);
    await expect
      .poll(mailToLeader)
      .toMatchObject([{subject: `${title}, Crew 4`}]);
    const {text, html} = mailToLeader()[0]!;
    expect(text).toContain(body);
    expect(text).toContain(link);
    expect(html).toContain('Wellbeing &lt;b&gt;');
    expect(text + html).not.toMatch(/Insomnia|Tama/);
  });

  it('skips a channel that the member has opted out of, and speaks their language', async () => {
    await ok(
      company.leader.org.patch(`/members/${company.leader.id}`, {
        optIn: {sms: false},
        language: 'es',
      }),
    );
    const record = await submitLowMood();
    await expect
      .poll(() => detailOf(company, record))
      .toMatchObject({
        deliveries: [{channel: 'email', state: 'sent'}],
        skipped: [{channel: 'push'}, {channel: 'sms', cause: 'opted_out'}],
      });
    expect(textsToLeader()).toEqual([]);
    await expect
      .poll(mailToLeader)
      .toMatchObject([{subject: 'Prioridad alta: Wellbeing <b> #1, Crew 4'}]);
  });

  it('goes by text and push while the mail server hangs', async () => {
    const hang = new Promise<void>(release => onTestFinished(() => release()));
    smtp.handOver = () => hang;
    const device = await connectLive(
      server,
      company.id,
      company.leader,
      'phone-1',
    );
    await Promise.all(Array.from({length: 15}, submitLowMood));

    await expect.poll(textsToLeader).toHaveLength(5);
    await expect.poll(() => device.received('push')).toHaveLength(15);
    expect(mailToLeader()).toEqual([]);
  });

  it('records a refusal without quoting the mail server', async () => {
    smtp.handOver = () =>
      Promise.reject(
        Object.assign(new Error(smtp.password), {responseCode: 554}),
      );
    await expectArrival(company, await submitLowMood(), [
      {
        state: 'pending',
        cause: 'refused',
        lastError: 'The mail server refused the message (554).',
      },
      {state: 'sent'},
    ]);
    expect(logged.join()).toContain('refused the message (554)');
    expect(logged.join()).not.toMatch(new RegExp(`${smtp.password}|Insomnia`));
  });
});

describe('the mailer', () => {
  it.each([
    ['554 5.7.1 <jo@example.com>: Relay access denied', true],
    ['530 5.7.0 Authentication required', true],
    [
      '550 5.1.1 <relay@example.com>: User unknown in relay recipient table',
      false,
    ],
  ])(
    'knows whether "%s" for a recipient is a fault of the channel',
    (response, isChannelFault) => {
      expect(
        smtpFailure({
          command: 'RCPT TO',
          response,
          responseCode: parseInt(response),
        }),
      ).toMatchObject({isChannelFault});
    },
  );

  it('names a wrong password without repeating it', async () => {
    const url = smtp.url.replace(smtp.password, 'hunter2');
    const misconfigured = createSmtpMailer({url, from: FROM});
    onTestFinished(() => misconfigured.close());
    await expect(
      misconfigured.send({
        to: 'jo@example.com',
        subject: 'Test',
        text: 'Test',
        html: 'Test',
      }),
    ).rejects.toMatchObject({
      reason: 'refused',
      message: 'The mail server refused the user name or password (535).',
    });
  });
});
