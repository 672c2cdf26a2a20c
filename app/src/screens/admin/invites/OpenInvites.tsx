import type {OrgChart} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import {useInvites} from '../../../hooks/data/useInvites';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {isOpen} from '../../../lib/invites/planInvites';
import {InviteRow} from './InviteRow';

/** The roles that a member could still take up. */
export function OpenInvites({
  chart,
  email,
}: {
  chart: OrgChart;
  email: string;
}): ReactNode {
  const {t} = useTranslation('admin');
  const {nowMs} = useTimeWords();
  const invites = useInvites().data?.filter(
    invite => invite.email === email && isOpen(invite, nowMs),
  );
  if (!invites?.length) return null;
  return (
    <Card title={t('member.openInvites')}>
      <Text variant="detail" tone="soft">
        {t('member.openInvitesHint')}
      </Text>
      {invites.map(invite => (
        <InviteRow key={invite.id} chart={chart} invite={invite} />
      ))}
    </Card>
  );
}
