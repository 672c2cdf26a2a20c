import type {PushMessage} from '@crewline/domain';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
  /** How long the gateway and the carrier may keep trying. */
  validMinutes: number;
  /** For its delivery reports, with `%d` for a report's type. */
  reportUrl: string;
}

export interface Push {
  memberId: string;
  message: PushMessage;
}

/** Resolves once the mail server has accepted the message. */
export interface Mailer {
  /** How many messages it takes at once, if that is limited. The queue keeps the rest in order of priority. */
  connections?: number;
  send(mail: Mail): Promise<void>;
}

/** Resolves once the gateway has accepted the text. A `no_carrier` failure means that it holds the text. */
export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

/** Only offers the push to the member's devices. It counts as sent when one of them confirms. */
export interface PushSender {
  send(push: Push): Promise<void>;
}
