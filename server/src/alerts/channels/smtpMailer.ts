import {createTransport} from 'nodemailer';
import type {Mailer} from '../../senders';
import {CRITICAL_SLOTS, SLOTS} from '../queue/policy';
import {SEND_TIMEOUT_MS, SendFailure} from './sendFailure';

/** For sign-in codes, invites and test messages, which do not pass through the queue. */
const SPARE_CONNECTIONS = 4;

function describe(error: unknown): SendFailure {
  const {code = 'no code', responseCode} = error as {
    code?: string;
    responseCode?: number;
  };
  if (code === 'EABORT' || code === 'ETIMEDOUT')
    return new SendFailure(
      'timed_out',
      'The mail server did not answer in time.',
    );
  if (!responseCode)
    return new SendFailure(
      'unreachable',
      `The mail server could not be reached (${code}).`,
    );
  const refused = {
    EAUTH: 'the user name or password',
    EENVELOPE: 'the address',
  }[code];
  return new SendFailure(
    'refused',
    `The mail server refused ${refused ?? 'the message'} (${responseCode}).`,
  );
}

export function createSmtpMailer(settings: {
  url: string;
  from: string;
}): Mailer & {close(): void} {
  const transport = createTransport({
    url: settings.url,
    pool: true,
    // Nodemailer's own queue knows no priorities, so it has room for all that ours can hand it.
    maxConnections: SLOTS.email + CRITICAL_SLOTS + SPARE_CONNECTIONS,
    // Once, for an idle connection that the server had dropped. Real retries are the queue's.
    maxRequeues: 1,
  });

  return {
    async send({to, ...content}) {
      try {
        await transport.sendMail({
          ...content,
          from: settings.from,
          to: {name: '', address: to},
          headers: {'Auto-Submitted': 'auto-generated'},
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        });
      } catch (error) {
        throw describe(error);
      }
    },
    close: () => transport.close({force: true}),
  };
}
