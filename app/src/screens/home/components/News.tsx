import {isWellbeingForm, type Alert} from '@crewline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, StatusBadge} from '../../../components/basics/Badge';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import {useHeldRows} from '../../../components/layout/TapGuard';
import type {ShownDetail} from '../../../core/shownRecord';
import {useUnreadNews} from '../../../hooks/data/useAlerts';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useShownRecord} from '../../../hooks/data/useShownRecords';
import {useAlertLine} from '../../../hooks/words/useAlertLine';
import {recordName} from '../../../lib/recordName';
import {useRights} from '../../submissions/actions/useRights';
import {ReportRow} from './ReportRow';

const SHOWN = 3;

/** "Jo Park: Which conveyor?" */
function wordsOf(
  {exactKind}: Alert,
  {confidential, fields, comments, events}: ShownDetail,
  myId: string,
): string | undefined {
  if (confidential || isWellbeingForm(fields)) return undefined;
  const closing = events.find(({action}) => action === 'close');
  const comment = comments.findLast(({authorId}) => authorId !== myId);
  const [name, words] =
    exactKind === 'closed'
      ? [closing?.byName, closing?.note]
      : [comment?.authorName, comment?.text];
  return words ? `${name}: ${words}` : undefined;
}

function NewsRow({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation('home');
  const {mayComment} = useRights();
  const myId = useSelf().id;
  const {submissionId: id, exactKind, status} = alert;
  const {record} = useShownRecord(id);
  const line = useAlertLine(alert);
  const words = record && wordsOf(alert, record, myId);
  return (
    <ReportRow
      id={id}
      disc={
        exactKind === 'closed'
          ? {as: CircleCheck, fill: 'done'}
          : {as: MessageSquare}
      }
      name={recordName(alert)}
      badge={
        status !== 'closed' && record && mayComment(record) ? (
          <Badge label={t('news.reply')} fill="tint" />
        ) : (
          <StatusBadge status={status} />
        )
      }>
      <Text variant="detail" tone="soft" numberOfLines={2}>
        {words ?? line}
      </Text>
    </ReportRow>
  );
}

/** Comments, replies and closings stay here until their record is opened, however old it is. */
export function News(): ReactNode {
  const {t} = useTranslation('home');
  const {rows} = useHeldRows(useUnreadNews().slice(0, SHOWN));
  if (rows.length === 0) return null;
  return (
    <Card title={t('news.title')}>
      {rows.map(alert => (
        <NewsRow key={alert.id} alert={alert} />
      ))}
    </Card>
  );
}
