import http from 'node:http';
import https from 'node:https';
import type {SmsSender} from '../../senders';
import {SEND_TIMEOUT_MS, SendFailure} from './sendFailure';

/** Printable ASCII, less the backtick, fits the GSM alphabet. Kannel turns what does not into "?". */
const FITS_GSM = /^[ -_a-~]*$/;

/** Not `fetch`, which costs several times as much for each text. */
function statusOf(url: URL, signal: AbortSignal): Promise<number> {
  return new Promise((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .get(url, {signal}, answer => resolve(answer.resume().statusCode ?? 500))
      .on('error', reject);
  });
}

/** `sendSmsUrl` is Kannel's sendsms address, with its user name and password. */
export function createKannelSender(sendSmsUrl: string): SmsSender {
  return {
    async send({to, text}) {
      const url = new URL(sendSmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('coding', FITS_GSM.test(text) ? '0' : '2');

      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
      const status = await statusOf(url, signal).catch(() => {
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
    },
  };
}
