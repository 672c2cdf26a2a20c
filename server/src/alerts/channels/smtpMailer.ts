import {once} from 'node:events';
import {connect} from 'node:tls';
import {urlToHttpOptions} from 'node:url';
import {createTransport} from 'nodemailer';
import type {Mailer} from '../../senders';
import {SendFailure} from './sendFailure';
import {smtpFailure, type SmtpError} from './smtpFailure';

const TIMEOUT_MS = 20_000;
const GREETING_MS = 15_000;
const HANDSHAKE_MS = 3000;
/** What Microsoft 365 allows. `?maxConnections=` in the address changes it. */
const CONNECTIONS = 3;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Left to itself, Nodemailer sends the password in clear to a server that offers no STARTTLS. */
export function mustUseTls({password, hostname, searchParams}: URL): boolean {
  const isWaived =
    LOOPBACK.test(hostname) && searchParams.get('ignoreTLS') === 'true';
  return password !== '' && !isWaived;
}

/** Such a port waits for us to speak first, which looks like a server that hangs. Nothing is sent. */
async function startsWithTls(url: URL): Promise<boolean> {
  if (url.protocol === 'smtps:' || !url.port) return false;
  const socket = connect({
    host: urlToHttpOptions(url).hostname ?? '',
    port: Number(url.port),
    rejectUnauthorized: false,
  });
  const signal = AbortSignal.timeout(HANDSHAKE_MS);
  return once(socket, 'secureConnect', {signal})
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function explain(error: SmtpError, url: URL): Promise<SendFailure> {
  return error.timeoutType === 'GREETING_TIMEOUT' && (await startsWithTls(url))
    ? new SendFailure(
        'tls',
        'The mail server’s port starts with TLS. Use smtps:// for it.',
      )
    : smtpFailure(error);
}

export function createSmtpMailer(settings: {
  url: string;
  from: string;
}): Mailer & {close(): void} {
  const url = new URL(settings.url);
  const connections =
    Number(url.searchParams.get('maxConnections')) || CONNECTIONS;
  const transport = createTransport({
    url: settings.url,
    requireTLS: mustUseTls(url),
    greetingTimeout: GREETING_MS,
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
        throw await explain(error as SmtpError, url);
      }
    },
    close: () => transport.close({force: true}),
  };
}
