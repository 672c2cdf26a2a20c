import {isWellbeingForm, type Alert} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, StatusBadge} from '../../../components/basics/Badge';
import {IconDisc} from '../../../components/basics/Icon';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {useHeldRows} from '../../../components/layout/TapGuard';
import type {ShownDetail} from '../../../core/shownRecord';
import {useUnreadNews} from '../../../hooks/data/useAlerts';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useShownRecord} from '../../../hooks/data/useShownRecords';
import {useAlertLine} from '../../../hooks/words/useAlertLine';
import {shortened} from '../../../lib/gist';
import {recordName} from '../../../lib/recordName';
import {useRights} from '../../submissions/actions/useRights';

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
  const navigation = useNavigation();
  const {mayComment} = useRights();
  const myId = useSelf().id;
  const {submissionId: id, exactKind, status} = alert;
  const {record} = useShownRecord(id);
  const line = useAlertLine(alert);
  const words = record && wordsOf(alert, record, myId);
  return (
    <ListRow
      leading={
        exactKind === 'closed' ? (
          <IconDisc as={CircleCheck} fill="done" />
        ) : (
          <IconDisc as={MessageSquare} />
        )
      }
      title={recordName(alert)}
      detail={words ? shortened(words) : line}
      badge={
        status !== 'closed' && record && mayComment(record) ? (
          <Badge label={t('news.reply')} fill="tint" />
        ) : (
          <StatusBadge status={status} />
        )
      }
      onPress={() => navigation.navigate('Submission', {id})}
    />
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
