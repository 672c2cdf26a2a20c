import Signature from 'lucide-react-native/icons/signature';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {Thumbnail} from '../../../components/records/Thumbnail';
import {useFileUri} from '../../../hooks/data/useMedia';
import {ClearButton, Question} from '../components/Question';
import type {InputProps} from './inputProps';
import {SigningScreen} from './SigningScreen';

function Signed({id, onPress}: {id: string; onPress(): void}): ReactNode {
  const {t} = useTranslation('forms');
  return (
    <Thumbnail
      image={useFileUri(id)}
      label={t('signature.again')}
      fit="contain"
      className="h-36"
      onPress={onPress}
    />
  );
}

export function SignatureInput({
  question,
  input,
  onChange,
  editor,
}: InputProps): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const [signing, setSigning] = useState(false);
  const [clearing, setClearing] = useState(false);
  const {key, label} = question.field;

  function sign(): void {
    Keyboard.dismiss();
    setSigning(true);
  }

  return (
    <Question
      {...question}
      aside={<ClearButton input={input} onPress={() => setClearing(true)} />}>
      {typeof input === 'string' ? (
        <Signed id={input} onPress={sign} />
      ) : (
        <Button
          label={t('signature.sign')}
          icon={Signature}
          fill="tint"
          disabled={!editor}
          onPress={sign}
        />
      )}
      {signing && editor && (
        <SigningScreen
          title={label}
          keep={signature => editor.setSignature(key, signature)}
          onDismiss={() => setSigning(false)}
        />
      )}
      {clearing && (
        <ConfirmDialog
          destructive
          title={t('signature.removeTitle')}
          message={t('signature.removeMessage')}
          confirmLabel={t('common:actions.remove')}
          onConfirm={() => {
            setClearing(false);
            onChange();
          }}
          onCancel={() => setClearing(false)}
        />
      )}
    </Question>
  );
}
