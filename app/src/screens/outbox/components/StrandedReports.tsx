import {isConfidential, type FormerMembership} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {DiscardDialog} from '../../../components/dialogs/DiscardDialog';
import {Card} from '../../../components/layout/Card';
import {ShareWords} from '../../../components/records/ShareWords';
import {useSession} from '../../../contexts/SessionContext';
import type {QueuedReport} from '../../../core/outbox/commands';
import type {Outbox} from '../../../core/outbox/createOutbox';
import {useWatched} from '../../../hooks/data/useWatched';
import {useDiscreetName} from '../../../hooks/words/useDiscreetName';
import {useReportText} from '../useReportText';

interface Former {
  membership: FormerMembership;
  outbox: Outbox;
}

function StrandedReport({
  report,
  membership: {name, orgName},
  outbox,
}: Former & {report: QueuedReport}): ReactNode {
  const {t} = useTranslation('outbox');
  const text = useReportText(report, name);
  const [discarding, setDiscarding] = useState(false);
  const title = useDiscreetName()(report.form);
  const [covered, setCovered] = useState(isConfidential(report.form));
  const adminsTold = report.attention?.details.deactivated?.adminsTold;

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      aside={<Badge fill="high" label={t('stranded.badge')} />}>
      <Text variant="detail">
        {t(adminsTold ? 'stranded.told' : 'stranded.untold', {orgName})}
      </Text>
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
          title={t('discard.report.title')}
          message={t('stranded.discard')}
          done={t('discard.done')}
          discard={() => outbox.abandon(report.id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

function ReportsOf(former: Former): ReactNode {
  return useWatched(former.outbox)
    .reports.filter(({item}) => !item.takenBack)
    .map(({item}) => (
      <StrandedReport key={item.id} report={item} {...former} />
    ));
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
