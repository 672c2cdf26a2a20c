import type {SMTPServerOptions} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {smtpRefusal, startSmtpServer} from '../../../test/support/smtp';
import {
  createSmtpMailer,
  mustUseTls,
} from '../../src/alerts/channels/smtpMailer';

type Edit = (url: string) => string;

const STARTTLS = {};
const TLS_FIRST = {secure: true};
const NO_TLS = {disabledCommands: ['STARTTLS']};

const asGiven: Edit = url => url;
const asSmtps: Edit = url => url.replace('smtp:', 'smtps:');
const untrusted: Edit = url => url.replace(/\?.*/, '');
const plus =
  (query: string): Edit =>
  url =>
    `${url}&${query}`;
const misnamed = plus('tls.servername=mail.example.com');

async function sendOne(options: SMTPServerOptions, edits: Edit[]) {
  const smtp = await startSmtpServer(options);
  const mailer = createSmtpMailer({
    url: edits.reduce((url, edit) => edit(url), smtp.url),
    from: 'alerts@example.com',
  });
  onTestFinished(() => {
    mailer.close();
    return smtp.stop();
  });
  const failure = await mailer
    .send({to: 'jo@example.com', subject: 'Test', text: 'Test', html: 'Test'})
    .catch((error: unknown) => error);
  return {failure, logins: smtp.logins, received: smtp.received.length};
}

test.each([
  ['STARTTLS', STARTTLS, asGiven, true],
  ['TLS from the start', TLS_FIRST, asSmtps, true],
  ['STARTTLS whose offer was stripped', {hideSTARTTLS: true}, asGiven, true],
  ['loopback with ignoreTLS', NO_TLS, plus('ignoreTLS=true'), false],
])('mail goes by %s', async (_name, options, edit, overTls) => {
  expect(await sendOne(options, [edit])).toEqual({
    logins: [{overTls}],
    received: 1,
  });
});

test.each([
  ['does not offer STARTTLS', NO_TLS, []],
  [
    'does not offer STARTTLS',
    NO_TLS,
    [plus('requireTLS=false&opportunisticTLS=true')],
  ],
  ['is not trusted', STARTTLS, [untrusted]],
  ['is not trusted', TLS_FIRST, [asSmtps, untrusted]],
  ['is for another name', STARTTLS, [misnamed]],
  ['is for another name', TLS_FIRST, [asSmtps, misnamed]],
  ['Use smtp://', STARTTLS, [asSmtps]],
  ['Use smtps://', TLS_FIRST, [plus('greetingTimeout=100')]],
])(
  'a fault says "%s", and the password is not sent (%#)',
  async (words, options, edits) => {
    expect(await sendOne(options, edits)).toMatchObject({
      failure: {
        reason: 'tls',
        message: expect.stringContaining(words),
        isChannelFault: true,
      },
      logins: [],
      received: 0,
    });
  },
);

test('a server that insists on the TLS that was switched off is a TLS fault', async () => {
  const refusal = smtpRefusal(530, '5.7.0 Must issue a STARTTLS command first');
  const {failure} = await sendOne(
    {onMailFrom: (_from, _session, done) => done(refusal)},
    [plus('ignoreTLS=true')],
  );
  expect(failure).toMatchObject({reason: 'tls'});
});

test('a server that never greets is not a TLS fault', async () => {
  const {failure} = await sendOne({onConnect: () => undefined}, [
    plus('greetingTimeout=300'),
  ]);
  expect(failure).toMatchObject({reason: 'timed_out'});
});

test.each([
  ['smtp://jo:secret@mail.example.com:587', true],
  ['smtp://jo:secret@mail.example.com?ignoreTLS=true', true],
  ['smtp://jo:secret@127.0.0.1.example.com?ignoreTLS=true', true],
  ['smtp://jo:secret@localhost', true],
  ['smtp://jo:secret@localhost?ignoreTLS=true', false],
  ['smtp://jo:secret@[::1]:25?ignoreTLS=true', false],
  ['smtp://mail.example.com', false],
])('%s must use TLS: %s', (url, must) => {
  expect(mustUseTls(new URL(url))).toBe(must);
});
