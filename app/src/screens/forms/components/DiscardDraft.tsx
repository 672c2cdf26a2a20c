import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {DiscardDialog} from '../../../components/dialogs/DiscardDialog';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {isBegun} from '../hooks/useKeepDraft';

export const DiscardDraft = memo(function DiscardDraft({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation('forms');
  const navigation = useNavigation();
  const begun = useWatchedPart(editor, isBegun);
  const [asking, setAsking] = useState(false);

  return (
    <>
      {begun && (
        <Button
          label={t('discard.action')}
          icon={Trash}
          fill="none"
          tone="error"
          shape="small"
          className="self-center"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <DiscardDialog
          title={t('discard.title')}
          message={t('discard.message')}
          done={t('discard.done')}
          discard={() => editor.discard().then(navigation.goBack)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
