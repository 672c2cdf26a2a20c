import {excerptOf} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import type {OutboxEntry} from '../../../core/outbox/outboxView';
import type {OutboxItem} from '../../../core/outbox/storage/format';
import {NextTry, UploadBar} from './Progress';
import {Repairs} from './Repairs';

const STATE_FILLS = {
  waiting: 'medium',
  sending: 'tint',
  needsAttention: 'high',
} as const;

function wordsIn(item: OutboxItem): string | null {
  switch (item.kind) {
    case 'report':
      return excerptOf(item.form.fields, item.answers);
    case 'action':
      return item.note;
    case 'comment':
      return item.text;
  }
}

export const EntryCard = memo(function EntryCard({
  entry: {item, state, progress, nextTryAtMs},
}: {
  entry: OutboxEntry;
}): ReactNode {
  const {t} = useTranslation('outbox');
  const navigation = useNavigation();
  const {dayAndTime} = useTimeWords();
  const record =
    item.kind === 'report'
      ? {id: item.id, templateName: item.form.name}
      : item.record;
  const words = wordsIn(item);

  return (
    <Card role="group" aria-label={record.templateName}>
      <Touchable
        className="gap-1"
        onPress={() => navigation.navigate('Submission', {id: record.id})}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" className="max-w-full">
            {record.templateName}
          </Text>
          <Badge label={t(`state.${state}`)} fill={STATE_FILLS[state]} />
        </View>
        {Boolean(words) && (
          <Text numberOfLines={item.attention ? undefined : 2}>{words}</Text>
        )}
        <Text variant="detail" tone="soft">
          {dotted(
            t(`kind.${item.kind === 'action' ? item.action : item.kind}`),
            dayAndTime(item.queuedAt),
          )}
        </Text>
      </Touchable>
      {state === 'waiting' && <NextTry atMs={nextTryAtMs} />}
      {state === 'sending' && <UploadBar progress={progress} />}
      {item.attention && <Repairs item={item} attention={item.attention} />}
    </Card>
  );
});
