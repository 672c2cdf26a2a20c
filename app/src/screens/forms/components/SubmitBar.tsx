import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {FieldError} from '../../../components/inputs/Labelled';
import {Text} from '../../../components/basics/Text';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {useWatched, useWatchedPart} from '../../../hooks/data/useWatched';
import {problemToShow, type Reading} from '../hooks/useReading';
import type {Submitting} from '../hooks/useSubmit';

interface SubmitBarProps extends Submitting {
  editor: DraftEditor;
  reading: Reading;
  saveFailed: boolean;
}

/** What Submit is waiting for, and a way past it for a report that cannot wait. */
function Awaited({
  editor,
  reading,
}: Pick<SubmitBarProps, 'editor' | 'reading'>): ReactNode {
  const {t} = useTranslation('forms');
  const underWay = useWatched(editor.underWay);
  const field = useWatchedPart(reading, ({shown}) =>
    shown.find(({key}) => underWay.some(({fieldKey}) => fieldKey === key)),
  );
  if (!field) return null;
  return (
    <>
      <Text role="status" variant="detail" tone="soft" className="text-center">
        {t(
          field.type === 'location'
            ? 'submit.awaitsLocation'
            : 'submit.awaitsPictures',
        )}
      </Text>
      <Button
        fill="tint"
        shape="small"
        label={t('submit.now')}
        onPress={editor.stopWaiting}
      />
    </>
  );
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
