import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../contexts/DeviceContext';
import {ConfirmDialog} from './ConfirmDialog';

interface LeaveDialogProps {
  onLeave(): void;
  onStay(): void;
}

export function LeaveDialog({onLeave, onStay}: LeaveDialogProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      destructive
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}

interface LeaveGuardProps {
  unsaved: boolean;
  /** Stays without asking, while Back is meant for an overlay. */
  silent?: boolean;
}

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({unsaved, silent}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const {askBeforeClosing} = useDevice();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({data}) => {
    if (!silent) setLeaving(data.action);
  });
  useEffect(
    () => (unsaved ? askBeforeClosing?.() : undefined),
    [unsaved, askBeforeClosing],
  );

  if (!leaving) return null;
  return (
    <LeaveDialog
      onLeave={() => navigation.dispatch(leaving)}
      onStay={() => setLeaving(undefined)}
    />
  );
}
