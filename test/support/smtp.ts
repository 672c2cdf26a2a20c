import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import type {Mail} from '../../server/src/senders';
import {makeCertificate} from './certificate';

interface ReceivedMail extends Mail {
  headers: ParsedMail['headers'];
}

export interface TestSmtpServer {
  /** For `SMTP_URL`, with the user name, the password and the certificate to trust. */
  url: string;
  password: string;
  /** Each time that a password was given. */
  logins: {overTls: boolean}[];
  received: ReceivedMail[];
  /** Runs before a message is accepted. Replace it to hang, or to refuse with an error's `responseCode`. */
  handOver: (mail: ReceivedMail) => Promise<void>;
  stop(): Promise<void>;
}

export function smtpRefusal(responseCode: number, text: string): Error {
  return Object.assign(new Error(text), {responseCode});
}

/** A real SMTP server on loopback that keeps what it accepts. By default it offers STARTTLS, and does not insist. */
export async function startSmtpServer(
  options: SMTPServerOptions = {},
): Promise<TestSmtpServer> {
  const password = crypto.randomUUID();
  const {cert, key} = await makeCertificate();
  const server = new SMTPServer({
    cert,
    key,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth(login, session, done) {
      smtp.logins.push({overTls: session.secure});
      if (login.password === password) done(null, {user: login.username});
      else done(new Error(`Wrong password "${login.password}"`));
    },
    onData(stream, {envelope}, done) {
      const to = envelope.rcptTo.map(({address}) => address).join();
      simpleParser(stream, {skipTextToHtml: true})
        .then(async ({subject = '', text = '', html, headers}) => {
          const mail = {to, subject, text, html: html || '', headers};
          await smtp.handOver(mail);
          smtp.received.push(mail);
        })
        .then(() => done(), done);
    },
    ...options,
  });
  // A client that is killed resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const {port} = server.server.address() as AddressInfo;
  const smtp: TestSmtpServer = {
    url: `smtp://crewline:${password}@127.0.0.1:${port}?tls.ca=${encodeURIComponent(cert)}`,
    password,
    logins: [],
    received: [],
    handOver: () => Promise.resolve(),
    stop: () => new Promise(resolve => server.close(resolve)),
  };
  return smtp;
}
