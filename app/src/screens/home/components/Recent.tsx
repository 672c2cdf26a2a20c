import {holdsAnyRole, READING_ROLES, shownStatus} from '@crewline/domain';
import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, StatusBadge} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {useFormIcon} from '../../../components/records/FormIcon';
import {useProgress} from '../../../components/records/ProgressBadge';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {Text} from '../../../components/basics/Text';
import {isReport} from '../../../core/outbox/commands';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {usePending} from '../../../hooks/data/useOutbox';
import {useShownRecords} from '../../../hooks/data/useShownRecords';
import {useDiscreetName} from '../../../hooks/words/useDiscreetName';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {gistOf} from '../../../lib/gist';
import {dotted} from '../../../lib/lists';
import {recordName} from '../../../lib/recordName';
import type {ShownRecord} from '../../../core/shownRecord';
import {useHeadline} from '../useHeadline';
import {ReportRow} from './ReportRow';

const SHOWN = 5;

/** What tells it from another of its form. A queued report has no number to do that, so it shows more answers. */
function useSummary(record: ShownRecord): string {
  const headline = useHeadline(record);
  const queued = usePending(record.id).find(isReport);
  return queued && !record.confidential
    ? gistOf(queued.form.fields, queued.answers)
    : headline;
}

function RecentRow({record}: {record: ShownRecord}): ReactNode {
  const {ago, dayAndTime} = useTimeWords();
  const nameOf = useDiscreetName();
  const {label, waited, fill} = useProgress(record);
  const namesUnit = useSelf().id !== record.authorId && !record.confidential;
  const status = shownStatus(record);
  const when = status === 'queued' ? dayAndTime : ago;
  const summary = useSummary(record);
  return (
    <ReportRow
      id={record.id}
      disc={{as: useFormIcon(record.templateId)}}
      name={recordName(record, nameOf(record))}
      badge={
        record.needsAttention ? (
          <Badge label={label} fill={fill} />
        ) : (
          <StatusBadge status={status} />
        )
      }>
      {summary !== '' && (
        <Text variant="detail" numberOfLines={status === 'queued' ? 2 : 1}>
          {summary}
        </Text>
      )}
      <Text variant="detail" tone="soft">
        {dotted(
          namesUnit && record.originUnitName,
          !record.needsAttention && status !== 'filed' && label,
          record.waiting ? waited : when(record.filledAt),
        )}
      </Text>
    </ReportRow>
  );
}

/** A worker's own reports, and for anyone else those of their units but for the clean checks. */
export function Recent(): ReactNode {
  const {t} = useTranslation('home');
  const self = useSelf();
  const ofMyUnits = holdsAnyRole(self, READING_ROLES);
  const list = useShownRecords(
    ofMyUnits ? {filed: 'false'} : {authorId: self.id},
    useIsFocused(),
  );
  const latest = list.rows.slice(0, SHOWN);
  const known = list.isKnown || latest.length > 0;
  const {rows} = useHeldRows(known ? latest : undefined);

  if (!known) return <NotLoaded queries={[list]} />;
  return (
    <Card title={t('recent.title')}>
      {rows.map(record => (
        <RecentRow key={record.id} record={record} />
      ))}
      {rows.length === 0 && (
        <Text tone="soft">
          {t(ofMyUnits ? 'recent.noneInUnits' : 'recent.none')}
        </Text>
      )}
    </Card>
  );
}
