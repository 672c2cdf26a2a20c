import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {ProgressBar} from '../../../components/basics/ProgressBar';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import {useOutbox} from '../../../hooks/data/useOutbox';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import type {UploadProgress} from '../../../core/outbox/commands/command';

const MINUTE_MS = 60_000;

export function NextTry({atMs}: {atMs: number | null}): ReactNode {
  const {t} = useTranslation('outbox');
  const {span, nowMs} = useTimeWords();
  const minutes = atMs && Math.round((atMs - nowMs) / MINUTE_MS);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon as={Timer} tone="soft" size={16} />
      <Text variant="detail" tone="soft" className="flex-1">
        {minutes === null
          ? t('inLine')
          : t('nextTry', {span: span(minutes * MINUTE_MS)})}
      </Text>
    </View>
  );
}

function Bar({
  label,
  fraction,
}: {
  label: string;
  fraction: number | undefined;
}): ReactNode {
  const percent = Math.round((fraction ?? 0) * 100);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="detail" tone="action" className="max-w-full">
        {label}
      </Text>
      {fraction !== undefined && (
        <View className="min-w-20 grow">
          <ProgressBar label={label} done={percent} total={100} />
        </View>
      )}
    </View>
  );
}

export function UploadBar({
  progress,
  isFullSize,
}: {
  progress: UploadProgress | null;
  isFullSize: boolean;
}): ReactNode {
  const {t} = useTranslation('outbox');
  const label =
    progress && progress.fraction < 1
      ? t(isFullSize ? 'photos.uploading' : 'uploading', {
          number: progress.done + 1,
          total: progress.total,
        })
      : t('awaitingReceipt');
  return <Bar label={label} fraction={progress?.fraction} />;
}

/** How far a long line has got. */
export function LineProgress(): ReactNode {
  const {t} = useTranslation('outbox');
  const {sentSoFar: sent, count} = useOutbox();
  const total = sent + count;
  return (
    sent > 0 && (
      <Card>
        <Bar label={t('sentSoFar', {sent, total})} fraction={sent / total} />
      </Card>
    )
  );
}
