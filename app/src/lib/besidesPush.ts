import type {Member} from '@crewline/domain';

/** What reaches a member when push does not. Critical alerts override every opt-out. */
export function besidesPush({
  optIn,
  phone,
}: Pick<Member, 'optIn' | 'phone'>): 'both' | 'email' | 'sms' | 'onlyCritical' {
  if (optIn.sms && phone !== null) return optIn.email ? 'both' : 'sms';
  return optIn.email ? 'email' : 'onlyCritical';
}
