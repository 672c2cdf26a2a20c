import type {Invite} from '@crewline/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Dialog} from '../../../components/dialogs/Dialog';
import {Icon} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useInvites, useResendInvite} from '../../../hooks/data/useInvites';
import {useReason} from '../../../hooks/words/useReason';
import type {InviteOutcome} from '../../../lib/invites/inviteEach';
import {MAIL_STATES, mailStateOf} from './mailState';
import {ProblemLine, type ProblemRow} from './PlannedRow';

const ICONS = {
  notEmailed: {as: CircleAlert, tone: 'error'},
  sending: {as: Clock, tone: 'on-medium'},
  sent: {as: CircleCheck, tone: 'on-done'},
} as const;

interface InviteResultsProps {
  outcomes: InviteOutcome[];
  /** The rows that were not sent. */
  problems: ProblemRow[];
  onEdit(): void;
  onDone(): void;
}

interface Result {
  email: string;
  invite?: Invite;
  /** Why there is no invite. */
  reason?: string;
}

function ResultRow({email, invite, reason}: Result): ReactNode {
  const {t} = useTranslation('admin');
  const reasonOf = useReason();
  const resend = useResendInvite();
  const state = invite ? mailStateOf(invite) : 'notEmailed';
  const resendProblem = resend.isSuccess
    ? t('invites.stillNotEmailed')
    : reasonOf(resend.error);
  const news =
    (state === 'notEmailed' && resendProblem) || t(`invite.${state}`);
  return (
    <View role="group" aria-label={email}>
      <ListRow
        leading={<Icon {...ICONS[state]} />}
        title={email}
        detail={invite ? news : reason}
        badge={
          invite &&
          state === 'notEmailed' && (
            <Button
              fill="tint"
              shape="small"
              label={t('invites.resend')}
              busy={resend.isPending}
              onPress={() => resend.mutate(invite.id)}
            />
          )
        }
      />
    </View>
  );
}

const rank = ({invite}: InviteOutcome): number =>
  invite ? MAIL_STATES.indexOf(mailStateOf(invite)) : -1;

/** What became of each address, problems first. */
export function InviteResults({
  outcomes,
  problems,
  onEdit,
  onDone,
}: InviteResultsProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const reasonOf = useReason();
  const latest = new Map(useInvites().data?.map(invite => [invite.id, invite]));
  const results = outcomes
    .toSorted((a, b) => rank(a) - rank(b))
    .map(({wanted: {email}, invite, error}): Result => ({
      email,
      invite: invite && (latest.get(invite.id) ?? invite),
      reason: reasonOf(error) ?? t('invite.stopped'),
    }));

  return (
    <Dialog
      title={t('invite.results', {
        sent: results.filter(({invite}) => invite?.emailed).length,
        count: problems.length + results.length,
      })}
      scrolls={false}
      onDismiss={onDone}
      footer={
        <>
          {(problems.length > 0 || results.some(({invite}) => !invite)) && (
            <Button
              fill="tint"
              label={t('invite.editRest')}
              className="grow"
              onPress={onEdit}
            />
          )}
          <Button
            label={t('common:actions.done')}
            className="grow"
            onPress={onDone}
          />
        </>
      }>
      <FlatList
        tabIndex={0}
        className="grow-0"
        contentContainerClassName="gap-2"
        data={[...problems, ...results]}
        keyExtractor={item =>
          'person' in item ? item.person.line : item.email
        }
        renderItem={({item}) =>
          'person' in item ? <ProblemLine {...item} /> : <ResultRow {...item} />
        }
      />
    </Dialog>
  );
}
