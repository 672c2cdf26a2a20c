import {RateLimited, SendFailure} from './sendFailure';

/** What Nodemailer adds to an error. */
export interface SmtpError {
  code?: string;
  /** Node's own code, which `code` has replaced. */
  originalCode?: string;
  timeoutType?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function tlsFault({
  code,
  originalCode = '',
  command,
  response = '',
}: SmtpError): string | null {
  if (originalCode === 'ERR_TLS_CERT_ALTNAME_INVALID')
    return 'The mail server’s TLS certificate is for another name.';
  if (originalCode === 'CERT_HAS_EXPIRED')
    return 'The mail server’s TLS certificate has expired.';
  if (/CERT|LEAF_SIGNATURE/.test(originalCode))
    return 'The mail server’s TLS certificate is not trusted.';
  if (/WRONG_VERSION_NUMBER|PACKET_LENGTH_TOO_LONG/.test(originalCode))
    return 'The mail server’s port does not start with TLS. Use smtp:// for it.';
  if (command === 'STARTTLS' && response)
    return 'The mail server does not offer STARTTLS, so nothing was sent.';
  if (/^5.*(STARTTLS|encryption required)/is.test(response))
    return 'The mail server takes mail only over TLS.';
  return code === 'ETLS' || /^ERR_(SSL|TLS)/.test(originalCode)
    ? 'The TLS handshake with the mail server failed.'
    : null;
}

/** Servers agree on no code for this. The status 4.2.x is about one mailbox. */
function isRateLimit({response = ''}: SmtpError): boolean {
  return (
    /^432|^4.*(\brate|limit|throttl|exceed|too (many|much|fast))/is.test(
      response,
    ) && !/\b4\.2\.\d|gr[ae]ylist/i.test(response)
  );
}

/** Many servers keep their refusal of us, or of our sender, until a recipient is named. */
function isAboutRecipient({command, response = ''}: SmtpError): boolean {
  return (
    command === 'RCPT TO' &&
    !/^530|\b5\.1\.[78]\b|relay(?! recipient)|sender|client host|authenticat/i.test(
      response.replace(/\S*@\S*/g, ''),
    )
  );
}

export function smtpFailure(error: SmtpError): SendFailure {
  const {code = 'no code', responseCode} = error;
  const fault = tlsFault(error);
  if (fault) return new SendFailure('tls', fault);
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
  if (isRateLimit(error)) return new RateLimited(responseCode);
  const isChannelFault = !isAboutRecipient(error);
  if (responseCode < 500)
    return new SendFailure(
      'deferred',
      `The mail server asked us to try again later (${responseCode}).`,
      isChannelFault,
    );
  const refused = {
    EAUTH: 'the user name or password',
    EENVELOPE: isChannelFault ? 'mail from this sender' : 'the address',
  }[code];
  return new SendFailure(
    'refused',
    `The mail server refused ${refused ?? 'the message'} (${responseCode}).`,
    isChannelFault,
  );
}
