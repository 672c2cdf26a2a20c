import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useReason} from '../../hooks/words/useReason';
import {ConfirmDialog} from './ConfirmDialog';
import {showToast} from '../feedback/Toasts';

export interface ChangeDialogProps {
  words: Record<'title' | 'message' | 'confirm' | 'done', string>;
  destructive: boolean;
  /** What the change would do is still being found out. */
  busy?: boolean;
  make(): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before a change that has no fields, and keeps a refusal beside the question. */
export function ChangeDialog({
  words,
  destructive,
  busy = false,
  make,
  onClose,
  children,
}: ChangeDialogProps): ReactNode {
  const reasonOf = useReason();
  const {mutate, isPending, error} = useMutation({
    mutationFn: () => make(),
    onSuccess() {
      onClose();
      showToast(words.done);
    },
  });
  return (
    <ConfirmDialog
      title={words.title}
      message={words.message}
      confirmLabel={words.confirm}
      destructive={destructive}
      busy={busy || isPending}
      error={reasonOf(error)}
      onConfirm={() => mutate()}
      onCancel={onClose}>
      {children}
    </ConfirmDialog>
  );
}
