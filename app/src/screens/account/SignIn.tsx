import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CentredScreen} from '../../components/layout/CentredScreen';
import {Banner} from '../../components/feedback/Banner';
import {InstallOffer} from '../../components/feedback/InstallOffer';
import {useSession} from '../../contexts/SessionContext';
import type {ScreenProps} from '../../navigation/routes';
import {Masthead} from './components/Masthead';
import {QuietButton} from './components/QuietButton';
import {useServerSetting} from './components/useServerSetting';
import {CodeStep} from './signIn/CodeStep';
import {PasswordStep} from './signIn/PasswordStep';
import {useCodeSentTo} from './signIn/useCodeSentTo';

export function SignIn({navigation, route}: ScreenProps<'SignIn'>): ReactNode {
  const {t} = useTranslation('account');
  const {state} = useSession();
  const {setting, withServer} = useServerSetting();
  const invited = route.params?.email;
  const returning =
    state.status === 'locked'
      ? state.people.find(({signInId}) => signInId === route.params?.returning)
      : undefined;
  const [codeSentTo, setCodeSentTo] = useCodeSentTo();
  const [email, setEmail] = useState(
    codeSentTo ?? invited ?? returning?.email ?? '',
  );

  if (codeSentTo) {
    return (
      <CentredScreen>
        <CodeStep email={codeSentTo} onBack={() => setCodeSentTo(undefined)} />
      </CentredScreen>
    );
  }
  return (
    <CentredScreen>
      <Masthead line={t('tagline')} />
      {state.status === 'signedOut' && state.expired && (
        <Banner icon={Clock} message={t('expired')} />
      )}
      {invited !== undefined && (
        <Banner icon={Ticket} message={t('invite.signInFirst')} />
      )}
      <InstallOffer beforeSignIn />
      <PasswordStep
        email={email}
        onChangeEmail={setEmail}
        withServer={withServer}
        onCodeSent={setCodeSentTo}
      />
      <QuietButton
        label={t('invite.have')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      {state.status === 'locked' && (
        <QuietButton
          label={t('people.back')}
          onPress={() => navigation.popTo('People')}
        />
      )}
      {setting}
    </CentredScreen>
  );
}
