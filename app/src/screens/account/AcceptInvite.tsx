import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Server from 'lucide-react-native/icons/server';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CentredScreen} from '../../components/layout/CentredScreen';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InstallOffer} from '../../components/feedback/InstallOffer';
import {useDevice} from '../../contexts/DeviceContext';
import {useIsShared, useMe, useServerUrl} from '../../hooks/data/useAccount';
import {judgeServer, serverName} from '../../lib/inviteLinks';
import type {RouteParams, ScreenProps} from '../../navigation/routes';
import {Masthead} from './components/Masthead';
import {QuietButton} from './components/QuietButton';
import {CodeEntry} from './invite/CodeEntry';
import {OpenInvite} from './invite/OpenInvite';

/** Nothing goes to a server that a link names until it is known to be safe and the person has agreed. */
function InviteSteps({
  code,
  server,
}: NonNullable<RouteParams['AcceptInvite']>): ReactNode {
  const {t} = useTranslation('account');
  const {fixedServerUrl} = useDevice();
  const present = useServerUrl();
  const [confirmed, setConfirmed] = useState<string>();
  const linked = judgeServer(fixedServerUrl ?? server, present);
  const url = linked.kind === 'other' ? linked.url : present;

  if (linked.kind === 'unsafe') {
    return (
      <>
        <Masthead title={t('invite.title')} />
        <EmptyState
          icon={ShieldAlert}
          fill="high"
          title={t('invite.unsafe.title')}
          hint={t('invite.unsafe.hint')}
        />
      </>
    );
  }
  if (!code || !url) return <CodeEntry key={code} tried={code} />;
  if (url !== present && url !== confirmed) {
    return (
      <>
        <Masthead title={t('invite.title')} />
        <EmptyState
          icon={Server}
          title={t('invite.confirm.title', {server: serverName(url)})}
          hint={t('invite.confirm.hint')}
          action={{
            label: t('invite.confirm.go'),
            onPress: () => setConfirmed(url),
          }}
        />
      </>
    );
  }
  return (
    <OpenInvite
      key={`${url}/${code}`}
      code={code}
      server={url === present ? undefined : url}
    />
  );
}

export function AcceptInvite({
  navigation,
  route,
}: ScreenProps<'AcceptInvite'>): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const me = useMe();
  const isShared = useIsShared();
  return (
    <CentredScreen>
      <InviteSteps code={route.params?.code} server={route.params?.server} />
      {!me && <InstallOffer beforeSignIn />}
      <QuietButton
        label={t(me || isShared ? 'common:actions.back' : 'invite.back')}
        onPress={navigation.goBack}
      />
    </CentredScreen>
  );
}
