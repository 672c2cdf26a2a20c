import type {FormerMembership} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {DiscardDialog} from '../../../components/dialogs/DiscardDialog';
import {Card} from '../../../components/layout/Card';
import {ShareWords} from '../../../components/records/ShareWords';
import {useSession} from '../../../contexts/SessionContext';
import {
  summaryOf,
  type QueuedReport,
  type RecordItem,
} from '../../../core/outbox/commands';
import type {Outbox} from '../../../core/outbox/createOutbox';
import {useWatched} from '../../../hooks/data/useWatched';
import {useDiscreetName} from '../../../hooks/words/useDiscreetName';
import {useSpeaker} from '../../../hooks/words/useSpeaker';
import {instantWords} from '../../../lib/answerWords';
import {dotted} from '../../../lib/lists';
import {useReportText} from '../useReportText';

interface Former {
  membership: FormerMembership;
  outbox: Outbox;
}

interface StrandedProps extends Former {
  item: RecordItem;
  /** As a message that makes sense outside Crewline. */
  text: string;
  why: 'told' | 'untold' | 'response';
}

function Stranded({
  item,
  text,
  why,
  membership: {orgName},
  outbox,
}: StrandedProps): ReactNode {
  const {t} = useTranslation('outbox');
  const {record} = summaryOf(item);
  const [discarding, setDiscarding] = useState(false);
  const title = useDiscreetName()(record);
  const [covered, setCovered] = useState(record.confidential);

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      aside={<Badge fill="high" label={t('stranded.badge')} />}>
      <Text variant="detail">{t(`stranded.${why}`, {orgName})}</Text>
      {covered ? (
        <Button
          fill="tint"
          shape="small"
          label={t('stranded.show')}
          onPress={() => setCovered(false)}
        />
      ) : (
        <Text selectable variant="detail" className="rounded-xl bg-page p-3">
          {text}
        </Text>
      )}
      <ShareWords text={text} fill="action" />
      <Button
        fill="page"
        tone="error"
        shape="small"
        label={t('repair.discard')}
        onPress={() => setDiscarding(true)}
      />
      {discarding && (
        <DiscardDialog
          title={t(`discard.${why === 'response' ? why : 'report'}.title`)}
          message={t('stranded.discard')}
          done={t('discard.done')}
          discard={() => outbox.abandon(item.id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

function StrandedReport(props: Former & {item: QueuedReport}): ReactNode {
  const {item, membership} = props;
  const text = useReportText(item, membership.name);
  const adminsTold = item.attention?.details.deactivated?.adminsTold;
  return (
    <Stranded {...props} text={text} why={adminsTold ? 'told' : 'untold'} />
  );
}

/** Nothing for a bare action, which leaves nothing to pass on. */
function StrandedResponse(props: Former & {item: RecordItem}): ReactNode {
  const {t} = useTranslation('outbox');
  const {item, membership} = props;
  const {name, task, words} = summaryOf(item);
  const at = instantWords(item.queuedAt, useSpeaker());
  if (!task && !words) return null;
  const heading = dotted(t(`kind.${name}`), task?.text, membership.name, at);
  const text = words ? `${heading}\n\n${words}` : heading;
  return <Stranded {...props} text={text} why="response" />;
}

function ReportsOf(former: Former): ReactNode {
  const {reports, responses} = useWatched(former.outbox);
  return (
    <>
      {reports
        .filter(({item}) => !item.takenBack)
        .map(({item}) => (
          <StrandedReport key={item.id} item={item} {...former} />
        ))}
      {responses.map(({item}) => (
        <StrandedResponse key={item.id} item={item} {...former} />
      ))}
    </>
  );
}

/** What I had queued for organisations that have since deactivated me. It needs no membership. */
export function StrandedReports(): ReactNode {
  const {state, member} = useSession();
  if (!('me' in state)) return null;
  return state.me.formerMemberships?.map(membership => {
    const {memberId} = membership;
    const outbox = member(state.signInId, memberId)?.outbox;
    return (
      outbox && (
        <ReportsOf key={memberId} membership={membership} outbox={outbox} />
      )
    );
  });
}
