import {useNavigation} from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ignore} from '../../../api/store';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useSession} from '../../../contexts/SessionContext';
import type {ListedPerson} from '../../../core/people/session';
import {Masthead} from '../components/Masthead';
import {QuietButton} from '../components/QuietButton';
import {AskPin} from './PinSteps';

interface UnlockProps {
  person: ListedPerson;
  onBack(): void;
}

/** One person's way in: their PIN, or without it a full sign-in. */
export function Unlock({
  person: {signInId, serverUrl, name, email, needsSignIn},
  onBack,
}: UnlockProps): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const {session} = useSession();
  const [forgot, setForgot] = useState(false);
  const [removing, setRemoving] = useState(false);
  const hasPin = !needsSignIn && !forgot;

  async function signIn(): Promise<void> {
    await session.setServerUrl(serverUrl).catch(ignore);
    navigation.navigate('SignIn', {returning: signInId});
    onBack();
  }

  return (
    <>
      {hasPin ? (
        <AskPin
          title={name}
          line={t('pin.enter')}
          check={pin => session.lock.unlock(signInId, pin)}
        />
      ) : (
        <>
          <Masthead title={name} line={email} />
          <EmptyState
            icon={LogIn}
            title={t('people.signInAgain')}
            hint={t(needsSignIn ? 'people.noPinHint' : 'people.signInHint')}
            action={{label: t('signIn'), onPress: signIn}}
          />
        </>
      )}
      <View className="flex-row flex-wrap justify-between">
        <QuietButton label={t('common:actions.back')} onPress={onBack} />
        <QuietButton
          label={t(hasPin ? 'pin.forgot' : 'people.remove.label')}
          onPress={() => (hasPin ? setForgot : setRemoving)(true)}
        />
      </View>
      {removing && (
        <ChangeDialog
          destructive
          words={{
            title: t('people.remove.ask', {name}),
            message: t('people.remove.message'),
            confirm: t('people.remove.confirm'),
            done: t('people.remove.done', {name}),
          }}
          make={() => session.signOut(signInId)}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
