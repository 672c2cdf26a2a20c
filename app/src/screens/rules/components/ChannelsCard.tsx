import {CHANNELS, isKnown, type ChannelStatus} from '@crewline/domain';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Card} from '../../../components/layout/Card';
import {RowDisc} from '../../../components/basics/Icon';
import {FieldError} from '../../../components/inputs/Labelled';
import {ListRow} from '../../../components/layout/ListRow';
import {PushBanner} from '../../../components/feedback/PushBanner';
import {Text} from '../../../components/basics/Text';
import {useChannelTest} from '../../../hooks/data/useDeliveries';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import {faultDetail} from '../faultDetail';

const ICONS = {email: Mail, sms: MessageSquareText, push: Bell};

function ChannelRow({channel, setUp, fault}: ChannelStatus): ReactNode {
  const {t} = useTranslation(['deliveries', 'submissions', 'common']);
  const words = useErrorWords();
  const {dayAndTime} = useTimeWords();
  const {mutate, isPending, data: result, error} = useChannelTest();
  const name = t(`common:channel.${channel}`);

  return (
    <View role="group" aria-label={name} className="gap-1.5">
      <ListRow
        leading={
          <RowDisc
            as={ICONS[channel] ?? Bell}
            fill={setUp && !fault ? 'done' : 'high'}
          />
        }
        title={name}
        detail={
          fault
            ? t('failing', {cause: t(`submissions:cause.${fault.cause}`)})
            : t(setUp ? 'setUp' : 'notSetUp')
        }
        badge={
          setUp &&
          isKnown(CHANNELS, channel) && (
            <Button
              fill="tint"
              shape="small"
              label={t('test')}
              busy={isPending}
              onPress={() => mutate(channel)}
            />
          )
        }
      />
      {fault && (
        <Text selectable variant="detail" tone="soft">
          {dotted(
            t('since', {time: dayAndTime(fault.since)}),
            faultDetail(fault),
          )}
          {'\n'}
          {t('untilSent')}
        </Text>
      )}
      {result?.sent && !fault && (
        <Text role="status" variant="detail" tone="on-done">
          {t(`testSent.${channel}`)}
        </Text>
      )}
      {result?.cause && (
        <FieldError
          message={t('testFailed', {
            cause: t(`submissions:cause.${result.cause}`),
          })}
        />
      )}
      {channel === 'push' && result?.sent === false && <PushBanner />}
      {error && <FieldError message={words.error(error)} />}
    </View>
  );
}

export function ChannelsCard({
  channels,
}: {
  channels: ChannelStatus[];
}): ReactNode {
  const {t} = useTranslation('deliveries');
  return (
    <Card title={t('channels')}>
      {channels.map(status => (
        <ChannelRow key={status.channel} {...status} />
      ))}
      <Text variant="detail" tone="soft">
        {t('testHint')}
      </Text>
    </Card>
  );
}
