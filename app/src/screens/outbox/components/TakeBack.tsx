import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {showToast} from '../../../components/feedback/Toasts';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {
  isReport,
  summaryOf,
  type QueuedReport,
} from '../../../core/outbox/commands';
import {usePending} from '../../../hooks/data/useOutbox';
import {useErrorWords} from '../../../hooks/words/useErrorWords';

/** Shows while the record is a queued report, until it has been taken back. */
export function TakeBackButton({
  recordId,
  onPress,
}: {
  recordId: string;
  onPress(report: QueuedReport): void;
}): ReactNode {
  const {t} = useTranslation('outbox');
  const pending = usePending(recordId);
  const report = pending.find(isReport);
  if (!report || pending.some(item => summaryOf(item).name === 'withdraw'))
    return null;
  return (
    <Button
      icon={Undo2}
      fill="tint"
      shape="small"
      label={t('takeBack.action')}
      onPress={() => onPress(report)}
    />
  );
}

/** Mount it apart from the button: the report may be sent while the person reads this. */
export function TakeBackDialog({
  report,
  onClose,
}: {
  report: QueuedReport;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation('outbox');
  const navigation = useNavigation();
  const {outbox} = useWorkspace();
  const words = useErrorWords();
  const {mutate, isPending, error} = useMutation({
    mutationFn: () => outbox.takeBack(report),
    onSuccess(outcome) {
      onClose();
      showToast(
        t(`takeBack.${outcome}`),
        outcome === 'withdrawal' ? 'unsent' : 'success',
      );
      if (outcome === 'draft')
        navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
    },
  });
  return (
    <ConfirmDialog
      title={t('takeBack.title')}
      message={t('takeBack.message')}
      confirmLabel={t('takeBack.action')}
      cancelLabel={t('takeBack.keep')}
      busy={isPending}
      error={error ? words.error(error) : undefined}
      onConfirm={() => mutate()}
      onCancel={onClose}
    />
  );
}
