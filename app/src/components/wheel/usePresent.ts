import {wallTimeAt, writeWallTime, type WheelMode} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../contexts/WorkspaceContext';

/** "Now" as a wheel's value, on the corrected clock. */
export function usePresent(mode: WheelMode): {label: string; read(): string} {
  const {t} = useTranslation(['forms', 'common']);
  const {now} = useWorkspace();
  return {
    label: t(mode === 'date' ? 'common:time.today' : 'wheel.now'),
    read: () => writeWallTime(mode, wallTimeAt(now()), now()),
  };
}
