import type {RecordCounts, SubmissionFilters} from '@crewline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../../../components/basics/Badge';
import {Icon} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useLiveState} from '../../../hooks/data/useLive';
import {useRecordCounts} from '../../../hooks/data/useSubmissions';
import {useToday} from '../../../hooks/data/useTasks';
import {useSetListParams} from '../../../navigation/listAddress';

/** Today's clean checks, and the list of them. Undefined when the device cannot know. */
export function useFiledToday(
  counts: RecordCounts | undefined,
): {count: number; filters: SubmissionFilters} | undefined {
  const today = useToday();
  const isLive = useLiveState() === 'live';
  const isCurrent = counts?.today === today;
  // While live, a check filed since midnight would have brought a new count.
  if (!counts || !(isCurrent || isLive)) return undefined;
  return {
    count: isCurrent ? counts.filedToday : 0,
    filters: {view: 'all', status: 'filed', from: today, to: today},
  };
}

/** Under Needs action, it stands for the checks that needed none, and opens them. */
export function FiledLine(): ReactNode {
  const {t} = useTranslation('checks');
  const setParams = useSetListParams();
  const filed = useFiledToday(useRecordCounts().data);
  if (!filed?.count) return null;
  const {count, filters} = filed;
  return (
    <ListRow
      className="rounded-2xl bg-card px-4 py-1.5"
      leading={<Icon as={CircleCheck} tone="on-done" />}
      title={t('filedToday', {count, total: formatCount(count)})}
      onPress={() => setParams(filters)}
    />
  );
}
