import {useTranslation} from 'react-i18next';
import {useDevice} from '../../contexts/DeviceContext';
import {useWatched} from '../data/useWatched';

/** Follows a promise to send with "Keep Crewline open", on a device that needs it. */
export function useKeepOpen(): (promise: string) => string {
  const {t} = useTranslation();
  const onceLeft = useWatched(useDevice().background);
  return promise =>
    onceLeft === 'waits' ? `${promise} ${t('onceLeft.keepOpen')}` : promise;
}
