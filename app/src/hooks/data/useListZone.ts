import dayjs from 'dayjs';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useOrganisation} from './useOrganisation';
import {zonedTime} from '../../lib/zonedTime';

const CLOCK = 'D HH:mm';

/** A list counts its days in the organisation's zone. `isElsewhere` when the device's clock reads otherwise. */
export function useListZone(): {
  zone: string | undefined;
  isElsewhere: boolean;
} {
  const zone = useOrganisation().data?.timeZone;
  const nowMs = useWorkspace().now();
  return {
    zone,
    isElsewhere:
      zone !== undefined &&
      zonedTime(nowMs, zone).format(CLOCK) !== dayjs(nowMs).format(CLOCK),
  };
}
