import type {Invite} from '@crewline/domain';

/** From worst to best. */
export const MAIL_STATES = ['notEmailed', 'sending', 'sent'] as const;

export function mailStateOf({
  emailed,
  sending,
}: Invite): (typeof MAIL_STATES)[number] {
  if (emailed) return 'sent';
  return sending ? 'sending' : 'notEmailed';
}
