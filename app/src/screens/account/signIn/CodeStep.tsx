import {codeVerifySchema} from '@crewline/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../../api/http/apiError';
import {Button} from '../../../components/basics/Button';
import {showToast} from '../../../components/feedback/Toasts';
import {ONE_TIME_CODE} from '../../../components/inputs/typing';
import {useSession} from '../../../contexts/SessionContext';
import {useCodeRequest} from '../../../hooks/data/useAccount';
import {useSave} from '../../../hooks/ui/useSave';
import {useBackButton} from '../../../hooks/ui/useBackButton';
import {codeIn} from '../../../lib/signInLinks';
import {Failure} from '../components/Failure';
import {Masthead} from '../components/Masthead';
import {PillField} from '../components/PillField';
import {QuietButton} from '../components/QuietButton';

export function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack(): void;
}): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const [code, setCode] = useState('');
  const {auth} = useSession();
  const signIn = useSave({schema: codeVerifySchema, send: auth.signInWithCode});
  const request = useCodeRequest(() => {
    setCode('');
    signIn.reset();
    showToast(t('code.resent'));
  });
  useBackButton(true, onBack);
  const submit = (): void => signIn.submit({email, code: codeIn(code)});
  const askAgain = (): void => request.submit({email});
  const isWrong = isRefusal(signIn.failure, 'bad_code');

  return (
    <>
      <Masthead title={t('code.title')} line={t('code.sentTo', {email})} />
      <PillField
        {...ONE_TIME_CODE}
        autoFocus
        icon={KeyRound}
        label={t('code.label')}
        enterKeyHint="go"
        error={isWrong ? t('common:errors.bad_code') : signIn.problemAt('code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
      {!isWrong && (
        <Failure
          failure={signIn.failure}
          message={signIn.errorBeyond('code')}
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
        label={t('code.askAgain')}
        busy={request.busy}
        onPress={askAgain}
      />
      <Failure
        failure={request.failure}
        message={request.errorBeyond()}
        onRetry={askAgain}
      />
      <QuietButton label={t('common:actions.back')} onPress={onBack} />
    </>
  );
}
