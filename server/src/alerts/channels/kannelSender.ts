import http from 'node:http';
import https from 'node:https';
import {text as readText} from 'node:stream/consumers';
import type {SmsSender} from '../../senders';
import {SendFailure} from './sendFailure';
import {fitsGsm} from './textAlphabet';

/** Long, since a text that we give up on may still go. */
const TIMEOUT_MS = 45_000;
/** Delivered, undeliverable, buffered, taken and refused. */
const EVERY_REPORT = '31';

/** Not `fetch`, which costs several times as much for each text. */
async function ask(
  url: URL,
  signal: AbortSignal,
): Promise<{status: number; body: string}> {
  const answer = await new Promise<http.IncomingMessage>((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .get(url, {signal}, resolve)
      .on('error', reject);
  });
  return {status: answer.statusCode ?? 500, body: await readText(answer)};
}

/**
 * `sendSmsUrl` is Kannel's sendsms address, with its user name and password. `callbackOrigin` is for
 * a public address that Kannel cannot use: it sends no SNI, which some proxies insist on.
 */
export function createKannelSender(
  sendSmsUrl: string,
  callbackOrigin?: string,
): SmsSender {
  return {
    async send({to, text, validMinutes, reportUrl}) {
      const url = new URL(sendSmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('coding', fitsGsm(text) ? '0' : '2');
      url.searchParams.set('validity', String(validMinutes));
      url.searchParams.set('dlr-mask', EVERY_REPORT);
      url.searchParams.set(
        'dlr-url',
        reportUrl.replace(/^\w+:\/\/[^/]+/, origin => callbackOrigin ?? origin),
      );

      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const {status, body} = await ask(url, signal).catch(() => {
        throw signal.aborted
          ? new SendFailure(
              'timed_out',
              'The text gateway did not answer in time.',
            )
          : new SendFailure(
              'unreachable',
              'The text gateway could not be reached.',
            );
      });
      if (status >= 300) {
        const refused =
          status === 403 ? 'the user name or password' : 'the text';
        throw new SendFailure(
          'refused',
          `The text gateway refused ${refused} (${status}).`,
        );
      }
      // "3: Queued for later delivery", where "0: Accepted for delivery" is usual.
      if (body.startsWith('3')) throw new SendFailure('no_carrier');
    },
  };
}
