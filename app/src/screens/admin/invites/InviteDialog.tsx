import type {Member, OrgChart} from '@crewline/domain';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useSendInvites} from '../../../hooks/data/useInvites';
import {useSave} from '../../../hooks/ui/useSave';
import {
  isWorthRetrying,
  type InviteOutcome,
} from '../../../lib/invites/inviteEach';
import type {PlannedInvite} from '../../../lib/invites/planInvites';
import {useReachWarnings} from '../components/ConfidentialReach';
import {inviteesOf} from './invitees';
import {InviteForm} from './InviteForm';
import {InvitePreview} from './InvitePreview';
import {InviteResults} from './InviteResults';
import {useInvitePlan, type InvitePlan} from './useInvitePlan';

export interface InviteDialogProps {
  chart: OrgChart<Member>;
  unitId?: string;
  onClose(): void;
}

/** The plan as it was when Send was pressed. Each invite that goes changes the live one. */
type SentPlan = Pick<InvitePlan, 'paste' | 'rows'>;

/** The pasted text, cut down to these people. */
function textOf({paste}: SentPlan, rows: PlannedInvite[]): string {
  const lines = rows.flatMap(row => row.lines);
  return (
    lines.length > 0 && paste.headingLine
      ? [paste.headingLine, ...lines]
      : lines
  ).join('\n');
}

function rowsOf({rows}: SentPlan, outcomes: InviteOutcome[]): PlannedInvite[] {
  const emails = new Set(outcomes.map(({wanted}) => wanted.email));
  return rows.filter(({person}) => emails.has(person.email ?? ''));
}

export function InviteDialog({
  chart,
  unitId,
  onClose,
}: InviteDialogProps): ReactNode {
  const {t} = useTranslation('admin');
  const sendInvites = useSendInvites();
  const plan = useInvitePlan(chart, unitId);
  const [previewing, setPreviewing] = useState(false);
  const [run, setRun] = useState<
    SentPlan & {done: number; outcomes?: InviteOutcome[]}
  >();
  const stopped = useRef(false);
  const {paste, rows} = run ?? plan;
  const problems = rows.filter(row => row.kind === 'problem');
  const warnings = useReachWarnings({people: inviteesOf(rows)});

  const save = useSave({
    schema: z.custom<SentPlan>(),
    async send(sent) {
      stopped.current = false;
      setRun({...sent, done: 0});
      const outcomes = await sendInvites(
        sent.rows.flatMap(row => (row.kind === 'ready' ? row.invite : [])),
        {
          onProgress: done => setRun({...sent, done}),
          isStopped: () => stopped.current,
        },
      );
      const unsent = rowsOf(
        sent,
        outcomes.filter(({invite}) => !invite),
      );
      plan.setText(textOf(sent, [...problems, ...unsent]));
      setRun({...sent, done: outcomes.length, outcomes});
    },
  });
  const send = (): void => save.submit({paste, rows});

  if (run?.outcomes) {
    const toRetry = rowsOf(run, run.outcomes.filter(isWorthRetrying));
    return (
      <InviteResults
        outcomes={run.outcomes}
        problems={problems}
        onEdit={() => {
          setPreviewing(false);
          setRun(undefined);
        }}
        onDone={() => {
          plan.setText(textOf(run, toRetry));
          onClose();
        }}
      />
    );
  }
  if (previewing) {
    return (
      <InvitePreview
        chart={chart}
        rows={rows}
        skipped={paste.skipped}
        done={run?.done}
        onSend={send}
        onBack={
          run ? () => (stopped.current = true) : () => setPreviewing(false)
        }
      />
    );
  }
  // For one new address, the form already shows all that a preview would.
  const isPlain =
    !paste.headingLine &&
    warnings.length === 0 &&
    rows.length <= 1 &&
    rows.every(({kind}) => kind === 'ready');
  return (
    <InviteForm
      chart={chart}
      plan={plan}
      confirmLabel={
        isPlain ? t('invite.send', {count: 1}) : t('invite.preview')
      }
      busy={save.busy}
      onConfirm={isPlain ? send : () => setPreviewing(true)}
      onCancel={onClose}
    />
  );
}
