import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/ui/useAnnouncement';
import {Button} from '../basics/Button';
import {Dialog} from './Dialog';
import {FieldError} from '../inputs/Labelled';
import {Text} from '../basics/Text';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm(): unknown;
  onCancel(): void;
  /** Fields to fill before confirming. */
  children?: ReactNode;
}

/** A question or a short form, with a way out and one action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const {t} = useTranslation();
  useAnnouncement(error);
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      footer={
        <>
          {Boolean(error) && (
            <View className="w-full">
              <FieldError message={error} />
            </View>
          )}
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            fill="tint"
            className="grow"
            onPress={onCancel}
          />
          <Button
            label={confirmLabel}
            fill={destructive ? 'critical' : 'action'}
            className="grow"
            busy={busy}
            onPress={onConfirm}
          />
        </>
      }>
      {message !== undefined && <Text>{message}</Text>}
      {children}
    </Dialog>
  );
}
