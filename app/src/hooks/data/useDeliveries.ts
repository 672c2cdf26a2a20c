import {
  channelStatusSchema,
  channelTestSchema,
  countSchema,
  failureGroupSchema,
  holdsAnyRole,
  type Channel,
  type ChannelStatus,
  type ChannelTest,
  type FailureGroup,
  type FailureGroupKey,
} from '@crewline/domain';
import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {listAt} from '../../core/cache/queries';
import {useList} from './useList';

const FAILURES = listAt(
  '/deliveries/failures',
  failureGroupSchema,
  keys.deliveries,
);
const CHANNELS = listAt('/channels', channelStatusSchema, ['channels']);

export function useFailureGroups(): UseQueryResult<FailureGroup[]> {
  return useList(FAILURES);
}

/** Zero for anyone but an admin. */
export function useFailedDeliveryCount(): number {
  const isAdmin = holdsAnyRole(useWorkspace().membership, ['admin']);
  const groups = useList(FAILURES, isAdmin).data;
  return isAdmin && groups
    ? groups.reduce((sum, {count}) => sum + count, 0)
    : 0;
}

export type Settlement = 'resend' | 'dismiss';

export function useSettleFailures(
  {memberId, channel, cause}: FailureGroupKey,
  onSettled: (how: Settlement, count: number) => void,
): UseMutationResult<{count: number}, Error, Settlement> {
  const {api, queryClient} = useWorkspace().cache;
  return useMutation({
    mutationFn: how =>
      api.post(countSchema, `/deliveries/${how}`, {memberId, channel, cause}),
    async onSuccess({count}, how) {
      onSettled(how, count);
      await queryClient.invalidateQueries({queryKey: FAILURES.queryKey});
    },
  });
}

export function useChannels(): UseQueryResult<ChannelStatus[]> {
  return useList(CHANNELS);
}

export function useChannelTest(): UseMutationResult<
  ChannelTest,
  Error,
  Channel
> {
  const {api} = useWorkspace();
  return useMutation({
    mutationFn: channel =>
      api.post(channelTestSchema, `/channels/${channel}/test`, {}),
  });
}
