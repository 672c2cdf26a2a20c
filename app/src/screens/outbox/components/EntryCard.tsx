import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useConfidentialUnitId} from '../../../hooks/data/useTemplates';
import {gistOf} from '../../../lib/gist';
import {dotted} from '../../../lib/lists';
import type {OutboxEntry} from '../../../core/outbox/outboxView';
import {
  isReport,
  laneOf,
  summaryOf,
  type QueuedReport,
} from '../../../core/outbox/commands';
import {useOpenSubject} from '../useOpenSubject';
import {PhotoRepairs} from './PhotoRepairs';
import {NextTry, UploadBar} from './Progress';
import {Repairs} from './Repairs';
import {TakeBackButton} from './TakeBack';

const STATE_FILLS = {
  waiting: 'medium',
  sending: 'tint',
  needsAttention: 'high',
} as const;

export const EntryCard = memo(function EntryCard({
  entry: {item, state, progress, nextTryAtMs},
  onTakeBack,
}: {
  entry: OutboxEntry;
  onTakeBack(report: QueuedReport): void;
}): ReactNode {
  const {t} = useTranslation('outbox');
  const openSubject = useOpenSubject(item);
  const chart = useOrgChart();
  const confidentialUnitOf = useConfidentialUnitId();
  const {dayAndTime} = useTimeWords();
  const {record, task, name, ...summary} = summaryOf(item);
  const title = task?.text ?? record.templateName;
  const words = isReport(item)
    ? gistOf(item.form.fields, item.answers)
    : summary.words;
  const unit = isReport(item)
    ? chart?.unit(confidentialUnitOf(item.form) ?? item.unitId)
    : undefined;
  const isFullSize = laneOf(item) === 'spare';
  const WaysOut = isFullSize ? PhotoRepairs : Repairs;

  return (
    <Card role="group" aria-label={title}>
      <Touchable className="gap-1" onPress={openSubject}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" className="max-w-full">
            {title}
          </Text>
          <Badge
            label={t(`${isFullSize ? 'photos.state' : 'state'}.${state}`)}
            fill={STATE_FILLS[state]}
          />
        </View>
        {Boolean(words) && (
          <Text numberOfLines={item.attention ? undefined : 2}>{words}</Text>
        )}
        <Text variant="detail" tone="soft">
          {dotted(t(`kind.${name}`), unit?.name, dayAndTime(item.queuedAt))}
        </Text>
      </Touchable>
      {state === 'waiting' && <NextTry atMs={nextTryAtMs} />}
      {state === 'sending' && (
        <UploadBar progress={progress} isFullSize={isFullSize} />
      )}
      {item.attention && <WaysOut item={item} attention={item.attention} />}
      {isReport(item) && item.takenBack && !item.attention && (
        <Text variant="detail" tone="soft">
          {t('takeBack.pending')}
        </Text>
      )}
      {name === 'report' && !item.attention && (
        <TakeBackButton recordId={record.id} onPress={onTakeBack} />
      )}
    </Card>
  );
});
