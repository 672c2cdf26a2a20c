import {loginSchema} from '@crewline/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {isRefusal} from '../../../api/http/apiError';
import {Button} from '../../../components/basics/Button';
import {Banner} from '../../../components/feedback/Banner';
import {VERBATIM} from '../../../components/inputs/typing';
import {useSession} from '../../../contexts/SessionContext';
import {useCodeRequest} from '../../../hooks/data/useAccount';
import {useSave} from '../../../hooks/ui/useSave';
import {Failure} from '../components/Failure';
import {PillField} from '../components/PillField';
import {usePasswordBox} from '../../../components/inputs/usePasswordBox';
import type {ServerSetting} from '../components/useServerSetting';

interface PasswordStepProps extends Pick<ServerSetting, 'withServer'> {
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(email: string): void;
}

export function PasswordStep({
  email,
  onChangeEmail,
  withServer,
  onCodeSent,
}: PasswordStepProps): ReactNode {
  const {t} = useTranslation('account');
  const [password, setPassword] = useState('');
  const passwordRef = useRef<TextInput>(null);
  const passwordBox = usePasswordBox('current-password');
  const {auth} = useSession();
  const signIn = useSave({schema: loginSchema, send: auth.signInWithPassword});
  const request = useCodeRequest(onCodeSent);
  const isWrong = isRefusal(signIn.failure, 'bad_credentials');
  const notSent = request.errorBeyond('email');

  function submit(): void {
    request.reset();
    withServer(() => signIn.submit({email, password}));
  }
  function askForCode(): void {
    signIn.reset();
    withServer(() => request.submit({email}));
  }

  return (
    <View role="form" className="gap-3">
      <PillField
        {...VERBATIM}
        icon={Mail}
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        error={signIn.problemAt('email') ?? request.problemAt('email')}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={password ? submit : () => passwordRef.current?.focus()}
      />
      <PillField
        {...passwordBox}
        ref={passwordRef}
        icon={Lock}
        label={t('password')}
        enterKeyHint="go"
        error={isWrong ? t('wrongPassword') : signIn.problemAt('password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {!isWrong && (
        <Failure
          failure={signIn.failure}
          message={signIn.errorBeyond('email', 'password')}
          onRetry={submit}
        />
      )}
      <Button
        shape="pill"
        label={t('signIn')}
        busy={signIn.busy}
        onPress={submit}
      />
      <Button
        shape="pill"
        fill="card"
        className="border border-line"
        label={t('code.ask')}
        busy={request.busy}
        onPress={askForCode}
      />
      {notSent && isRefusal(request.failure, 'too_many_tries') ? (
        <Banner
          fill="high"
          icon={KeyRound}
          message={notSent}
          action={{
            label: t('code.enter'),
            onPress: () => onCodeSent(email.trim()),
          }}
        />
      ) : (
        <Failure
          failure={request.failure}
          message={notSent}
          onRetry={askForCode}
        />
      )}
    </View>
  );
}
