import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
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

export function UploadBar({
  progress,
}: {
  progress: UploadProgress | null;
}): ReactNode {
  const {t} = useTranslation('outbox');
  const percent = Math.round((progress?.fraction ?? 1) * 100);
  const label =
    progress && percent < 100
      ? t('uploading', {number: progress.done + 1, total: progress.total})
      : t('awaitingReceipt');
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="detail" tone="action" className="max-w-full">
        {label}
      </Text>
      {progress && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-2 min-w-20 grow overflow-hidden rounded-full bg-line">
          <View className="h-full bg-action" style={{width: `${percent}%`}} />
        </View>
      )}
    </View>
  );
}
