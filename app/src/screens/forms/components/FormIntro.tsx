import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {Text} from '../../../components/basics/Text';
import {useFillableForms} from '../../../hooks/data/useTemplates';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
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
        <Banner icon={Copy} fill="high" message={t('finishedElsewhere')} />
      )}
      {forms && !live && <Banner icon={Archive} message={t('retired')} />}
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
