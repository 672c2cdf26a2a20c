import type {SubmissionDetail} from '@crewline/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {isUnreachable} from '../../../api/http/apiError';
import {useMarkAlertsRead} from '../../../hooks/data/useAlerts';
import {useSilenceAlarm} from '../../../hooks/data/useDuty';
import {useSelf} from '../../../hooks/data/useOrganisation';

/** Marks my alerts on the open record as read: those that come while it is open too, and on one that I am denied. */
export function useReadAlerts(
  id: string,
  {data, error, isPending}: UseQueryResult<SubmissionDetail | undefined>,
): void {
  const markRead = useMarkAlertsRead();
  const self = useSelf();
  const answered = !isPending && !isUnreachable(error);
  const myLatest = Math.max(
    ...[...(data?.deliveries ?? []), ...(data?.news ?? [])]
      .filter(({memberId}) => memberId === self.id)
      .map(({occasion}) => occasion),
  );

  useSilenceAlarm(id);
  useEffect(() => {
    if (answered) markRead(id);
  }, [id, answered, myLatest, markRead]);
}
