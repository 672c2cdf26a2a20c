import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {FieldError} from '../../../components/inputs/Labelled';
import type {Submitting} from '../hooks/useSubmit';

interface SubmitBarProps extends Pick<Submitting, 'submit' | 'state'> {
  problemCount: number;
  saveFailed: boolean;
}

/** Whatever stands in Submit's way is said here, where it stays in view. */
export function SubmitBar({
  submit,
  state,
  problemCount,
  saveFailed,
}: SubmitBarProps): ReactNode {
  const {t} = useTranslation('forms');

  function obstacle(): string | undefined {
    if (state === 'failed') return t('submit.failed');
    if (saveFailed) return t('saveFailed');
    if (problemCount === 0) return undefined;
    return t('submit.problems', {count: problemCount});
  }

  return (
    <View className="flex-1 gap-2">
      <FieldError message={obstacle()} />
      {state === 'saved' ? (
        <Button label={t('submit.saved')} icon={Check} fill="done" />
      ) : (
        <Button
          label={t('submit.action')}
          busy={state === 'busy'}
          onPress={submit}
        />
      )}
    </View>
  );
}
