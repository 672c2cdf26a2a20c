import type {Invite, OrgChart} from '@crewline/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import {Banner} from '../../../components/feedback/Banner';
import {FieldError} from '../../../components/inputs/Labelled';
import {ListRow} from '../../../components/layout/ListRow';
import {showToast} from '../../../components/feedback/Toasts';
import {useResendInvite, useRevokeInvite} from '../../../hooks/data/useInvites';
import {useReason} from '../../../hooks/words/useReason';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';
import {useRoleWords} from '../members/useRoleWords';
import {mailStateOf} from './mailState';

export function InviteRow({
  chart,
  invite,
  warning,
}: {
  chart: OrgChart;
  invite: Invite;
  warning?: string;
}): ReactNode {
  const {t} = useTranslation('admin');
  const {date, nowMs} = useTimeWords();
  const roleWords = useRoleWords(chart);
  const reasonOf = useReason();
  const resend = useResendInvite();
  const revoke = useRevokeInvite();
  const [revoking, setRevoking] = useState(false);
  const {id, email, expiresAt} = invite;
  const mail = mailStateOf(invite);
  const hasExpired = mail === 'sent' && Date.parse(expiresAt) <= nowMs;
  const state = invite.ended ? 'ended' : hasExpired ? 'expired' : mail;

  return (
    <View role="group" aria-label={email} className="gap-1.5 py-1">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="min-w-[260px] flex-1">
          <ListRow
            title={email}
            detail={dotted(
              roleWords(invite),
              state === 'sent' && t('invites.until', {date: date(expiresAt)}),
              state === 'ended' && t('invites.whyEnded'),
            )}
            badge={
              state !== 'sent' && (
                <Badge
                  fill={state === 'sending' ? 'medium' : 'high'}
                  label={t(`invites.${state}`)}
                />
              )
            }
          />
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2">
          <Button
            fill="tint"
            shape="small"
            label={t('invites.resend')}
            busy={resend.isPending}
            onPress={() =>
              resend.mutate(id, {
                onSuccess: sent =>
                  sent.emailed && showToast(t('invites.resent', {email})),
              })
            }
          />
          <Button
            fill="page"
            shape="small"
            label={t('invites.revoke.confirm')}
            onPress={() => setRevoking(true)}
          />
        </View>
      </View>
      {warning !== undefined && (
        <Banner fill="high" icon={TriangleAlert} message={warning} />
      )}
      <FieldError
        message={
          resend.isSuccess && state === 'notEmailed'
            ? t('invites.stillNotEmailed')
            : reasonOf(resend.error)
        }
      />
      {revoking && (
        <ChangeDialog
          destructive
          words={t('invites.revoke', {email, returnObjects: true})}
          make={() => revoke(id)}
          onClose={() => setRevoking(false)}
        />
      )}
    </View>
  );
}
