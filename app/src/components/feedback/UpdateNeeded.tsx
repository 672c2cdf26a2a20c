import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';

interface UpdateProps {
  to: 'fill' | 'change' | 'act';
}

/** In place of a screen whose subject is newer than this app. */
export function UpdateNeeded({to}: UpdateProps): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CircleArrowUp}
      fill="high"
      title={t(`update.${to}`)}
      hint={t(Platform.OS === 'web' ? 'update.inBrowser' : 'update.onPhone')}
    />
  );
}

/** In place of the buttons for something that is newer than this app. */
export function UpdateBanner({to}: UpdateProps): ReactNode {
  const {t} = useTranslation();
  return <Banner icon={CircleArrowUp} message={t(`update.${to}`)} />;
}
