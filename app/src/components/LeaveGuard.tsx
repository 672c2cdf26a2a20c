import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({unsaved}: {unsaved: boolean}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmDialog
      destructive
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
