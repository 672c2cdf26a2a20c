import {codeVerifySchema} from '@crewline/domain';
import Clock from 'lucide-react-native/icons/clock';
import Server from 'lucide-react-native/icons/server';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {Banner} from '../../../components/feedback/Banner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Card} from '../../../components/layout/Card';
import {CentredScreen} from '../../../components/layout/CentredScreen';
import {useSession} from '../../../contexts/SessionContext';
import {useIsShared, useMe, useServerUrl} from '../../../hooks/data/useAccount';
import {useBackAnywhere} from '../../../hooks/ui/useBackButton';
import {useSave} from '../../../hooks/ui/useSave';
import {judgeServer, serverName} from '../../../lib/inviteLinks';
import type {SignInLink} from '../../../lib/signInLinks';
import {Failure} from '../components/Failure';
import {Masthead} from '../components/Masthead';
import {QuietButton} from '../components/QuietButton';

/** For a device that the email cannot be opened on, such as a shared tablet, or for setting a password. */
function LongCode({code, label}: {code: string; label: string}): ReactNode {
  const {t} = useTranslation('account');
  const [shown, setShown] = useState(false);
  if (!shown)
    return <QuietButton label={label} onPress={() => setShown(true)} />;
  return (
    <Card>
      <Text tone="soft" className="text-center">
        {t('link.typeThis')}
      </Text>
      <Text selectable variant="title" className="text-center">
        {code.replace(/\d{16}(?=\d)/, '$&\n').replace(/\d{4}(?=\d)/g, '$& ')}
      </Text>
    </Card>
  );
}

/** Nothing is sent before a tap, because some mail scanners run the pages that they open. */
export function LinkStep({
  link: {server, email, code},
  onClose,
}: {
  link: SignInLink;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const {session, auth} = useSession();
  const me = useMe();
  const isShared = useIsShared();
  const linked = judgeServer(server, useServerUrl());
  const otherServer = linked.kind === 'other' ? linked.url : undefined;
  const signIn = useSave({
    schema: codeVerifySchema,
    async send(proof) {
      if (me && isShared) await session.lock.handOver();
      await auth.signInWithCode(proof, otherServer);
      // Not `onSaved`, which is dropped when the person at the device changes.
      onClose();
    },
  });
  useBackAnywhere(true, onClose);
  const submit = (): void => signIn.submit({email, code});
  const goOn = {label: t('invite.continue'), onPress: onClose};

  if (linked.kind === 'unsafe' || signIn.problemAt('code')) {
    const fault = linked.kind === 'unsafe' ? 'invite.unsafe' : 'link.spent';
    return (
      <CentredScreen>
        <Masthead />
        <EmptyState
          icon={linked.kind === 'unsafe' ? ShieldAlert : Clock}
          fill="high"
          title={t(`${fault}.title`)}
          hint={t(`${fault}.hint`)}
          action={goOn}
        />
      </CentredScreen>
    );
  }
  if (me?.email === email && !otherServer && !signIn.busy) {
    return (
      <CentredScreen>
        <Masthead title={t('link.already')} line={email} />
        <Button shape="pill" {...goOn} />
        <LongCode code={code} label={t('link.showCode')} />
      </CentredScreen>
    );
  }
  return (
    <CentredScreen>
      <Masthead title={t('link.title')} line={email} />
      {otherServer !== undefined && (
        <Banner
          fill="high"
          icon={Server}
          message={t('link.otherServer', {server: serverName(otherServer)})}
        />
      )}
      {me && !isShared && (
        <Banner
          fill="high"
          icon={Users}
          message={t('link.replaces', {present: me.email})}
        />
      )}
      <Failure
        failure={signIn.failure}
        message={signIn.errorBeyond()}
        onRetry={submit}
      />
      <Button
        shape="pill"
        label={t('link.go')}
        busy={signIn.busy}
        onPress={submit}
      />
      <LongCode code={code} label={t('link.elsewhere')} />
      <QuietButton label={t('common:actions.cancel')} onPress={onClose} />
    </CentredScreen>
  );
}
