import type {RecordCounts, SubmissionFilters} from '@crewline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../../../components/basics/Badge';
import {Icon} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useListZone} from '../../../hooks/data/useListZone';
import {useRecordCounts} from '../../../hooks/data/useSubmissions';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {zonedTime} from '../../../lib/zonedTime';
import {useSetListParams} from '../../../navigation/listAddress';

/** Today's clean checks, and the list of them. Undefined when the device holds only an earlier day's count. */
export function useFiledToday(
  counts: RecordCounts | undefined,
): {count: number; filters: SubmissionFilters} | undefined {
  const {zone} = useListZone();
  const {nowMs} = useTimeWords();
  const today = zone && zonedTime(nowMs, zone).format('YYYY-MM-DD');
  if (!today || counts?.today !== today) return undefined;
  return {
    count: counts.filedToday,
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
