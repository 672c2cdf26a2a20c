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
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {listAt, listQuery} from '../../core/cache/queries';
import {useList} from './useList';

const FAILURES = listAt(
  '/deliveries/failures',
  failureGroupSchema,
  keys.deliveries,
);
const CHANNELS = listAt(
  '/channels',
  channelStatusSchema,
  [...keys.deliveries, 'channels'],
  {staleTime: 0},
);
/** `/live` does not tell of a fault that an invite or another organisation's alert met. */
const CHANNELS_EVERY_MS = 15_000;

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

type Settlement = 'resend' | 'dismiss';

/** With no group, all of them. Those can only be resent. */
type Settling =
  | {how: Settlement; group: FailureGroupKey}
  | {how: 'resend'; group?: undefined};

export function useSettleFailures(
  onSettled: (how: Settlement, count: number) => void,
): UseMutationResult<{count: number}, Error, Settling> {
  const {api, queryClient} = useWorkspace().cache;
  return useMutation({
    mutationFn({how, group}) {
      if (!group) return api.post(countSchema, '/deliveries/resend-all', {});
      const {memberId, channel, cause} = group;
      return api.post(countSchema, `/deliveries/${how}`, {
        memberId,
        channel,
        cause,
      });
    },
    async onSuccess({count}, {how}) {
      onSettled(how, count);
      await queryClient.invalidateQueries({queryKey: FAILURES.queryKey});
    },
  });
}

export function useChannels(): UseQueryResult<ChannelStatus[]> {
  return useQuery({
    ...listQuery(useWorkspace().cache, CHANNELS),
    refetchInterval: CHANNELS_EVERY_MS,
  });
}

export function useChannelTest(): UseMutationResult<
  ChannelTest,
  Error,
  Channel
> {
  const {api, queryClient} = useWorkspace().cache;
  return useMutation({
    mutationFn: channel =>
      api.post(channelTestSchema, `/channels/${channel}/test`, {}),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: CHANNELS.queryKey}),
  });
}
