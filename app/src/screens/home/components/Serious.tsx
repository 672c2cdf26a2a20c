import {QUIET_DAYS} from '@crewline/domain';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, PriorityBadge} from '../../../components/basics/Badge';
import {RowDisc} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {Card} from '../../../components/layout/Card';
import {SeeAll} from '../../../components/layout/SeeAll';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {useFormIcon} from '../../../components/records/FormIcon';
import {ProgressBadge} from '../../../components/records/ProgressBadge';
import type {ShownRecord} from '../../../core/shownRecord';
import {useShownRecords} from '../../../hooks/data/useShownRecords';
import {useDiscreetName} from '../../../hooks/words/useDiscreetName';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import {numberOf} from '../../../lib/recordName';
import {useIsDesk} from '../../../themes/useIsDesk';
import {useIsWideDesk} from '../../submissions/useIsWideDesk';
import {useOpenList} from '../../submissions/useOpenList';
import {useHeadline} from '../useHeadline';

const SHOWN = {phone: 3, desk: 6};

/** That someone has it is no comfort once nothing has happened for a week. */
function QuietOrProgress({record}: {record: ShownRecord}): ReactNode {
  const {t} = useTranslation('home');
  const days = dayjs(useTimeWords().nowMs).diff(record.updatedAt, 'day');
  const {waiting, openTasks, unsent, needsAttention} = record;
  if (days < QUIET_DAYS || waiting || openTasks || unsent || needsAttention)
    return <ProgressBadge record={record} />;
  return <Badge fill="high" label={t('serious.quiet', {days})} />;
}

/** On a wide desk its badges stand in columns. Elsewhere they go under the words. */
function SeriousRow({record}: {record: ShownRecord}): ReactNode {
  const navigation = useNavigation();
  const inColumns = useIsWideDesk();
  const {ago} = useTimeWords();
  const nameOf = useDiscreetName();
  return (
    <Touchable
      className={`flex-row items-center gap-3 ${inColumns ? '' : 'py-1'}`}
      onPress={() => navigation.navigate('Submission', {id: record.id})}>
      <RowDisc as={useFormIcon(record.templateId)} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View
          className={
            inColumns ? 'min-w-0 max-w-full grow basis-text-[10rem]' : 'w-full'
          }>
          <Text numberOfLines={2}>{useHeadline(record) || nameOf(record)}</Text>
          <Text variant="detail" tone="soft">
            {dotted(
              numberOf(record),
              !record.confidential && record.originUnitName,
              ago(record.submittedAt),
            )}
          </Text>
        </View>
        <View
          className={`max-w-full items-start ${inColumns ? 'min-w-20' : ''}`}>
          <PriorityBadge priority={record.priority} />
        </View>
        <View className={`max-w-full items-end ${inColumns ? 'min-w-40' : ''}`}>
          <QuietOrProgress record={record} />
        </View>
      </View>
    </Touchable>
  );
}

/** High and critical records, the most urgent first: all that are open, or only those that wait. */
export function Serious({stage}: {stage: 'unresolved' | 'waiting'}): ReactNode {
  const {t} = useTranslation('home');
  const openList = useOpenList();
  const filters = {stage, serious: 'true'} as const;
  const list = useShownRecords({...filters, limit: SHOWN.desk}, useIsFocused());
  const {rows} = useHeldRows(
    list.rows.slice(0, SHOWN[useIsDesk() ? 'desk' : 'phone']),
  );

  if (rows.length === 0) return null;
  const title = t(`serious.${stage}`);
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      aside={
        (list.hasMore || list.rows.length > rows.length) && (
          <SeeAll title={title} onPress={() => openList(filters)} />
        )
      }>
      {rows.map(record => (
        <SeriousRow key={record.id} record={record} />
      ))}
    </Card>
  );
}
