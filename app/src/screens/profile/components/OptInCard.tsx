import {CHANNELS, type Channel} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {FieldError} from '../../../components/inputs/Labelled';
import {PushBanner} from '../../../components/feedback/PushBanner';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {Text} from '../../../components/basics/Text';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useDuty} from '../../../hooks/data/useDuty';
import {useMemberSetting} from '../../../hooks/data/useMembers';

function OptIn({channel}: {channel: Channel}): ReactNode {
  const {t} = useTranslation(['profile', 'common']);
  const {memberId, optIn, phone} = useWorkspace().membership;
  const {save, saving, error} = useMemberSetting(memberId);
  const details = {
    email: 'email',
    sms: phone ? 'sms' : 'needsPhone',
    push: useDuty() ? 'pushOrDuty' : 'push',
  } as const;
  return (
    <>
      <SwitchRow
        title={t(`common:channel.${channel}`)}
        detail={t(`optIn.${details[channel]}`)}
        value={saving?.optIn?.[channel] ?? optIn[channel]}
        onChange={on => save({optIn: {[channel]: on}})}
      />
      <FieldError message={error} />
    </>
  );
}

export function OptInCard(): ReactNode {
  const {t} = useTranslation('profile');
  return (
    <Card title={t('optIn.title')}>
      <Text variant="detail" tone="soft">
        {t('optIn.critical')}
      </Text>
      {CHANNELS.map(channel => (
        <OptIn key={channel} channel={channel} />
      ))}
      <PushBanner />
    </Card>
  );
}
