import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {showToast} from '../../../components/Toasts';
import {useWatchedPart} from '../../../hooks/useWatched';
import type {DraftEditor} from '../../../outbox/drafts/draftEditor';
import {isBegun} from '../hooks/useKeepDraft';

export const DiscardDraft = memo(function DiscardDraft({
  editor,
}: {
  editor: DraftEditor;
}): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const navigation = useNavigation();
  const begun = useWatchedPart(editor, isBegun);
  const [asking, setAsking] = useState(false);
  const discard = useMutation({
    mutationFn: editor.discard,
    onSuccess() {
      setAsking(false);
      showToast(t('discard.done'));
      navigation.goBack();
    },
  });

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
        <ConfirmDialog
          destructive
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          busy={discard.isPending}
          error={discard.isError ? t('common:errors.unknown') : undefined}
          onConfirm={() => discard.mutate()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
});
