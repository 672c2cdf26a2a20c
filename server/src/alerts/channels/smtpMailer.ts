import {createTransport} from 'nodemailer';
import type {Mailer} from '../../senders';
import {SendFailure} from './sendFailure';

const TIMEOUT_MS = 20_000;
/** What Microsoft 365 allows. `?maxConnections=` in the address changes it. */
const CONNECTIONS = 3;

function describe(error: unknown): SendFailure {
  const {
    code = 'no code',
    command,
    responseCode,
  } = error as {
    code?: string;
    command?: string;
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
  const isChannelFault = command !== 'RCPT TO';
  if (responseCode < 500)
    return new SendFailure(
      'deferred',
      `The mail server asked us to try again later (${responseCode}).`,
      isChannelFault,
    );
  const refused = {
    EAUTH: 'the user name or password',
    EENVELOPE: isChannelFault ? 'the sender’s address' : 'the address',
  }[code];
  return new SendFailure(
    'refused',
    `The mail server refused ${refused ?? 'the message'} (${responseCode}).`,
    isChannelFault,
  );
}

export function createSmtpMailer(settings: {
  url: string;
  from: string;
}): Mailer & {close(): void} {
  const connections =
    Number(new URL(settings.url).searchParams.get('maxConnections')) ||
    CONNECTIONS;
  const transport = createTransport({
    url: settings.url,
    pool: true,
    maxConnections: connections,
    // Once, for an idle connection that the server had dropped. Real retries are the queue's.
    maxRequeues: 1,
  });

  return {
    connections,
    async send({to, ...content}) {
      try {
        await transport.sendMail({
          ...content,
          from: settings.from,
          to: {name: '', address: to},
          headers: {'Auto-Submitted': 'auto-generated'},
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
      } catch (error) {
        throw describe(error);
      }
    },
    close: () => transport.close({force: true}),
  };
}
