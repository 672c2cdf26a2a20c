import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useLiveState} from '../../hooks/data/useLive';
import {Badge} from './Badge';

const LOOKS = {
  live: {fill: 'done', icon: Radio},
  reconnecting: {fill: 'medium', icon: RefreshCw},
  offline: {fill: 'low', icon: WifiOff},
} as const;

export function LiveChip(): ReactNode {
  const {t} = useTranslation();
  const state = useLiveState();
  return <Badge label={t(`live.${state}`)} {...LOOKS[state]} />;
}
