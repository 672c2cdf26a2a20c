import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';
import {showToast} from '../feedback/Toasts';

interface DiscardDialogProps {
  title: string;
  message: string;
  /** The toast that confirms it. */
  done: string;
  discard(): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before something is deleted from this device. */
export function DiscardDialog({
  done,
  discard,
  onClose,
  ...dialog
}: DiscardDialogProps): ReactNode {
  const {t} = useTranslation(['outbox', 'common']);
  const discarding = useMutation({
    mutationFn: () => discard(),
    onSuccess() {
      onClose();
      showToast(done);
    },
  });
  return (
    <ConfirmDialog
      destructive
      confirmLabel={t('repair.discard')}
      busy={discarding.isPending}
      error={discarding.isError ? t('common:errors.unknown') : undefined}
      onConfirm={() => discarding.mutate()}
      onCancel={onClose}
      {...dialog}
    />
  );
}
