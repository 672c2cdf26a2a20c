import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../../api/http/apiError';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {useInvitePreview, useMe} from '../../../hooks/data/useAccount';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import type {InviteAddress} from '../../../lib/inviteLinks';
import {dotted} from '../../../lib/lists';
import {Failure} from '../components/Failure';
import {Masthead} from '../components/Masthead';
import {ChangeAccount} from './ChangeAccount';
import {CodeEntry} from './CodeEntry';
import {JoinForm} from './JoinForm';

/** `server` is given only when it is not the one in use. */
export function OpenInvite(address: InviteAddress): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const words = useErrorWords();
  const me = useMe();
  const {data: invite, error, refetch} = useInvitePreview(address);

  if (invite) {
    const canJoin = me
      ? me.email === invite.email && !address.server
      : !invite.hasAccount;
    return (
      <>
        <Masthead
          title={t('invite.join', {organisation: invite.orgName})}
          line={dotted(
            t(`common:role.${invite.role}`),
            invite.unitName ?? t('common:wholeOrganisation'),
          )}
        />
        {canJoin ? (
          <JoinForm address={address} invite={invite} />
        ) : (
          <ChangeAccount address={address} email={invite.email} />
        )}
      </>
    );
  }

  function whyNot(): ReactNode {
    if (!error) return <NotLoaded queries={[]} />;
    if (isRefusal(error, 'invite_used'))
      return (
        <EmptyState
          icon={Ticket}
          title={t('invite.used.title')}
          hint={t(me ? 'invite.used.signedIn' : 'invite.used.hint')}
        />
      );
    if (isRefusal(error, 'invite_expired'))
      return (
        <EmptyState
          icon={Clock}
          fill="high"
          title={t('invite.expired.title')}
          hint={t('invite.expired.hint')}
        />
      );
    return (
      <Failure failure={error} message={words.error(error)} onRetry={refetch} />
    );
  }

  if (isRefusal(error, 'not_found'))
    return <CodeEntry tried={address.code} refused="unknown" />;
  return (
    <>
      <Masthead title={t('invite.title')} />
      {whyNot()}
    </>
  );
}
