import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {FieldError} from '../../../components/inputs/Labelled';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {problemToShow, type Reading} from '../hooks/useReading';
import type {Submitting} from '../hooks/useSubmit';
import {Awaited} from './Awaited';

interface SubmitBarProps extends Submitting {
  editor: DraftEditor;
  reading: Reading;
  saveFailed: boolean;
}

/** Whatever stands in Submit's way is said here, where it stays in view. */
export function SubmitBar({
  editor,
  submit,
  state,
  reading,
  refused,
  saveFailed,
}: SubmitBarProps): ReactNode {
  const {t} = useTranslation('forms');
  const flagged = useWatchedPart(reading, now => now.flagged.length);
  const problemCount = useWatchedPart(reading, now =>
    refused
      ? Object.keys(now.problems).filter(key =>
          problemToShow(now, refused, key),
        ).length
      : 0,
  );

  function obstacle(): string | undefined {
    if (state === 'failed') return t('submit.failed');
    if (saveFailed) return t('saveFailed');
    if (problemCount === 0) return undefined;
    return t('submit.problems', {count: problemCount});
  }

  return (
    <View className="flex-1 gap-2">
      <FieldError message={obstacle()} />
      {state === 'busy' && <Awaited editor={editor} reading={reading} />}
      {state === 'saved' ? (
        <Button label={t('submit.saved')} icon={Check} fill="done" />
      ) : (
        <Button
          label={
            flagged > 0
              ? t('submit.flagged', {count: flagged})
              : t('submit.action')
          }
          busy={state === 'busy'}
          onPress={submit}
        />
      )}
    </View>
  );
}
