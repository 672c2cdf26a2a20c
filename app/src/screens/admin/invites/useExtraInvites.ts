import type {Invite, Member, OrgChart} from '@crewline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {isOpen} from '../../../lib/invites/planInvites';
import {dotted} from '../../../lib/lists';
import {useRoleWords} from '../members/useRoleWords';

/** By id, a warning for each open invite to someone who has joined or has another. One of the two may be a mistake. */
export function useExtraInvites(
  chart: OrgChart<Member>,
  invites: Invite[],
): Map<string, string> {
  const {t} = useTranslation('admin');
  const {nowMs} = useTimeWords();
  const roleWords = useRoleWords(chart);
  const members = useMemo(
    () => new Map(chart.people.map(member => [member.email, member])),
    [chart],
  );
  const open = invites.filter(invite => isOpen(invite, nowMs));
  const byEmail = new Map<string, Invite[]>();
  for (const invite of open)
    byEmail.set(invite.email, [...(byEmail.get(invite.email) ?? []), invite]);

  const warnings = new Map<string, string>();
  for (const {id, email} of open) {
    const held = members.get(email)?.roles ?? [];
    const others = byEmail.get(email)?.filter(other => other.id !== id) ?? [];
    if (held.length > 0)
      warnings.set(
        id,
        t('invites.alsoMember', {roles: dotted(...held.map(roleWords))}),
      );
    else if (others.length > 0)
      warnings.set(
        id,
        t('invites.alsoInvited', {roles: dotted(...others.map(roleWords))}),
      );
  }
  return warnings;
}
