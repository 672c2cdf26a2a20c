import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {useWatched, useWatchedPart} from '../../../hooks/data/useWatched';
import type {Reading} from '../hooks/useReading';

/** What Submit is waiting for, and a way past it for a report that cannot wait. */
export function Awaited({
  editor,
  reading,
}: {
  editor: DraftEditor;
  reading: Reading;
}): ReactNode {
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
