import type {Mailer, SmsSender} from '../server/src/senders';

async function print(heading: string, text: string): Promise<void> {
  console.log(`\n${heading}\n${text.trim().replace(/^(?=.)/gm, '    ')}`);
}

export const consoleMailer: Mailer = {
  send: ({to, subject, text}) => print(`Mail to ${to}: ${subject}`, text),
};

export const consoleSmsSender: SmsSender = {
  send: ({to, text}) => print(`Text to ${to}`, text),
};
