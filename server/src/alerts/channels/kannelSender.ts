import type {SmsSender} from '../../senders';
import {SEND_TIMEOUT_MS, SendFailure} from './sendFailure';

/** Printable ASCII, less the backtick, fits the GSM alphabet. Kannel turns what does not into "?". */
const FITS_GSM = /^[ -_a-~]*$/;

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
      const {ok, status, body} = await fetch(url, {
        signal,
        redirect: 'manual',
      }).catch(() => {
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
      // The status says it all. The body is drained only to free the connection.
      await body?.pipeTo(new WritableStream()).catch(() => undefined);
      if (!ok) {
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
