import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useFillableForms} from '../../../hooks/forms';
import {useWatchedPart} from '../../../hooks/useWatched';
import type {DraftEditor} from '../../../outbox/drafts/draftEditor';
import {RestartOffer} from './RestartOffer';

/** What to know before the first question. */
export const FormIntro = memo(function FormIntro({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation('forms');
  const form = useWatchedPart(editor, ({draft}) => draft.form);
  const isCopy = useWatchedPart(editor, state => state.finishedElsewhere);
  const {forms} = useFillableForms();
  const live = forms?.find(({id}) => id === form.id);
  return (
    <>
      {isCopy && (
        <Notice icon={Copy} fill="high" message={t('finishedElsewhere')} />
      )}
      {forms && !live && <Notice icon={Archive} message={t('retired')} />}
      {live && live.version > form.version && (
        <RestartOffer editor={editor} form={form} newer={live} />
      )}
      {form.description !== '' && (
        <Text variant="detail" tone="soft" className="px-4">
          {form.description}
        </Text>
      )}
    </>
  );
});
