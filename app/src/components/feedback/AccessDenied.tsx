import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export function AccessDenied(): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Lock}
      fill="high"
      title={t('states.deniedTitle')}
      hint={t('states.deniedHint')}
    />
  );
}
