import {idSchema, shownStatus} from '@crewline/domain';
import {useIsFocused} from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PriorityBadge} from '../../components/basics/Badge';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {useLiveState} from '../../hooks/data/useLive';
import {useOrgChart, useSelf} from '../../hooks/data/useOrganisation';
import {useShownRecord} from '../../hooks/data/useShownRecords';
import {useOpenElsewhere} from './detail/useOpenElsewhere';
import {dotted} from '../../lib/lists';
import {unitTrail} from '../../lib/units';
import {numberOf} from '../../lib/recordName';
import type {ScreenProps} from '../../navigation/routes';
import {useIsDesk} from '../../themes/useIsDesk';
import {useIsNarrow} from '../../themes/useIsNarrow';
import {RefusedChanges} from '../tasks/components/RefusedChanges';
import {RecordTasks} from '../tasks/RecordTasks';
import {ActionBar} from './actions/ActionBar';
import {AnswersCard} from './detail/AnswersCard';
import {AuthorCard} from './detail/AuthorCard';
import {HistoryCard} from './detail/HistoryCard';
import {QueuedBanner} from './detail/QueuedBanner';
import {RefusedResponse} from './detail/RefusedResponse';
import {useReadAlerts} from './detail/useReadAlerts';
import {PrintButton} from './filing/PrintButton';
import {usePrinting} from './filing/usePrinting';
import {useIsWideDesk} from './useIsWideDesk';

function OpenRecord({id}: {id: string}): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const isNarrow = useIsNarrow();
  const isDesk = useIsDesk();
  const isWideDesk = useIsWideDesk();
  const chart = useOrgChart();
  const self = useSelf();
  const offline = useLiveState() === 'offline';
  const {record, responses, taskItems, query} = useShownRecord(id);
  useReadAlerts(id, query);
  useOpenElsewhere('Submission', id, query.error);
  const printing = usePrinting(query);

  if (!record) {
    return (
      <InnerScreen title={t('title')} asPane={isDesk}>
        <NotLoaded queries={[query]} />
        {printing?.sheet}
      </InnerScreen>
    );
  }

  const queued = record.status === 'queued';
  const print = !queued && printing && (
    <PrintButton printing={printing} round={isWideDesk} />
  );
  const origin =
    (isWideDesk && chart && unitTrail(chart, record.originUnitId)) ||
    record.originUnitName;
  return (
    <InnerScreen
      title={record.templateName}
      subtitle={dotted(
        record.confidential && t('confidential'),
        numberOf(record),
        // The actions also say where it stands.
        !isNarrow && t(`common:status.${shownStatus(record)}`),
        origin,
      )}
      asPane={isDesk}
      aside={
        <View className="flex-row items-center gap-2">
          <PriorityBadge priority={record.priority} />
          {isWideDesk && print}
        </View>
      }
      footer={<ActionBar record={record} />}>
      {queued && <QueuedBanner recordId={record.id} />}
      {responses.map(item => (
        <RefusedResponse key={item.id} record={record} item={item} />
      ))}
      <RefusedChanges items={taskItems} />
      {record.authorId !== self.id && <AuthorCard record={record} />}
      <AnswersCard record={record} />
      <RecordTasks record={record} />
      <HistoryCard
        record={record}
        responses={responses}
        outOfTouch={!queued && (offline || query.isError)}
      />
      {!isWideDesk && print}
      {printing?.sheet}
    </InnerScreen>
  );
}

function BrokenLink(): ReactNode {
  const {t} = useTranslation('submissions');
  return (
    <InnerScreen title={t('title')} asPane={useIsDesk()}>
      <EmptyState
        icon={Unlink}
        fill="high"
        title={t('brokenLink.title')}
        hint={t('brokenLink.hint')}
      />
    </InnerScreen>
  );
}

/** A desk stacks up every record that is opened, for Back. The covered ones hold no views and no queries. */
export function SubmissionDetail({
  route,
}: ScreenProps<'Submission'>): ReactNode {
  const id = route.params.id.toLowerCase();
  if (!useIsFocused()) return null;
  return idSchema.safeParse(id).success ? (
    <OpenRecord key={id} id={id} />
  ) : (
    <BrokenLink />
  );
}
