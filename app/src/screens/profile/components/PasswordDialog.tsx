import {passwordChangeSchema, type Me} from '@crewline/domain';
import Mail from 'lucide-react-native/icons/mail';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../../api/http/apiError';
import {Button} from '../../../components/basics/Button';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {FieldError} from '../../../components/inputs/Labelled';
import {TextField} from '../../../components/inputs/TextField';
import {showToast} from '../../../components/feedback/Toasts';
import {ONE_TIME_CODE} from '../../../components/inputs/typing';
import {useSession} from '../../../contexts/SessionContext';
import {useCodeRequest} from '../../../hooks/data/useAccount';
import {useSave} from '../../../hooks/ui/useSave';
import {codeIn} from '../../../lib/signInLinks';
import {usePasswordBox} from '../../../components/inputs/usePasswordBox';

interface PasswordDialogProps {
  title: string;
  me: Me;
  onClose(): void;
}

export function PasswordDialog({
  title,
  me: {email, hasPassword},
  onClose,
}: PasswordDialogProps): ReactNode {
  const {t} = useTranslation(['profile', 'account', 'common']);
  const [codesSent, setCodesSent] = useState(0);
  const [proof, setProof] = useState('');
  const [password, setPassword] = useState('');
  const currentBox = usePasswordBox('current-password');
  const newBox = usePasswordBox('new-password');
  const {auth} = useSession();
  const save = useSave({
    schema: passwordChangeSchema,
    send: auth.changePassword,
    onSaved: () => {
      onClose();
      showToast(t('password.saved'));
    },
  });
  const request = useCodeRequest(() => {
    setCodesSent(codesSent + 1);
    setProof('');
    save.reset();
  });
  // Whoever is refused another email has one whose link works, and needs the box for it.
  const [byCode, setByCode] = useState(false);
  if (
    !byCode &&
    (codesSent > 0 || isRefusal(request.failure, 'too_many_tries'))
  ) {
    setByCode(true);
    setProof('');
  }
  const codeHint =
    [t('password.pasteLink'), t('password.codeSent', {email})][codesSent] ??
    t('account:code.resent');
  const isWrongCode = isRefusal(save.failure, 'bad_code');
  const askForCode = (): void => request.submit({email});
  const submit = (): void =>
    save.submit(
      byCode
        ? {password, code: codeIn(proof)}
        : {password, currentPassword: proof},
    );

  if (!hasPassword && !byCode) {
    return (
      <ConfirmDialog
        title={title}
        message={t('password.codeFirst', {email})}
        confirmLabel={t('account:code.ask')}
        busy={request.busy}
        error={request.errorBeyond()}
        onConfirm={askForCode}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common:actions.save')}
      busy={save.busy}
      error={
        isWrongCode
          ? undefined
          : save.errorBeyond('password', 'currentPassword', 'code')
      }
      onConfirm={submit}
      onCancel={onClose}>
      {byCode ? (
        <TextField
          key="code"
          {...ONE_TIME_CODE}
          autoFocus
          label={t('account:code.label')}
          hint={codeHint}
          error={
            isWrongCode ? t('common:errors.bad_code') : save.problemAt('code')
          }
          value={proof}
          onChangeText={setProof}
        />
      ) : (
        <TextField
          {...currentBox}
          label={t('password.current')}
          error={save.problemAt('currentPassword')}
          value={proof}
          onChangeText={setProof}
        />
      )}
      <Button
        fill="tint"
        shape="small"
        icon={Mail}
        label={t(byCode ? 'account:code.askAgain' : 'password.forgot')}
        busy={request.busy}
        onPress={askForCode}
      />
      <FieldError message={request.errorBeyond()} />
      <TextField
        {...newBox}
        label={t('password.new')}
        hint={t('password.hint')}
        error={save.problemAt('password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
