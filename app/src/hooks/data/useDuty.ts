import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {createStore, ignore} from '../../api/store';
import {useDevice} from '../../contexts/DeviceContext';
import {useSession} from '../../contexts/SessionContext';
import {dutyMembership} from '../../core/duty/dutyPerson';
import type {Duty} from '../../core/duty/withDuty';
import type {DutyObstacle} from '../../device/ports';
import {useWatched} from './useWatched';

const NEVER = createStore(false);

/** Undefined unless this person can go on duty on this device. */
export function useDuty(): Duty | undefined {
  const {duty, state} = useSession();
  return 'me' in state && dutyMembership(state.me) ? duty : undefined;
}

export function useIsOnDuty(): boolean {
  return useWatched(useSession().duty ?? NEVER);
}

/** Looks again whenever the person comes back, as they do from the settings. */
export function useDutyObstacle(): DutyObstacle | null {
  const {dutyService} = useDevice();
  const isOnDuty = useIsOnDuty();
  const [obstacle, setObstacle] = useState<DutyObstacle | null>(null);
  useEffect(() => {
    if (!isOnDuty) return;
    const look = (): void =>
      void dutyService?.findObstacle().then(setObstacle, ignore);
    look();
    const watch = AppState.addEventListener('change', look);
    return () => watch.remove();
  }, [dutyService, isOnDuty]);
  return isOnDuty ? obstacle : null;
}

/** Only on opening: a record that was left on screen must not silence the next alert about it. */
export function useSilenceAlarm(submissionId: string): void {
  const {duty} = useSession();
  useFocusEffect(
    useCallback(() => duty?.silence(submissionId), [duty, submissionId]),
  );
}
