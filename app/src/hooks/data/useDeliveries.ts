import {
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
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {deliveryKeys} from '../../core/cache/keys';

const keys = {
  failures: [...deliveryKeys.all, 'failures'],
  channels: ['channels'],
} as const;

export function useFailureGroups(
  enabled = true,
): UseQueryResult<FailureGroup[]> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: keys.failures,
    queryFn: api.deliveries.failures,
    enabled,
  });
}

/** Zero for anyone but an admin. */
export function useFailedDeliveryCount(): number {
  const isAdmin = holdsAnyRole(useWorkspace().membership, ['admin']);
  const groups = useFailureGroups(isAdmin).data;
  return isAdmin && groups
    ? groups.reduce((sum, {count}) => sum + count, 0)
    : 0;
}

export type Settlement = 'resend' | 'dismiss';

export function useSettleFailures(
  {memberId, channel, cause}: FailureGroupKey,
  onSettled: (how: Settlement, count: number) => void,
): UseMutationResult<{count: number}, Error, Settlement> {
  const {api} = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: how => api.deliveries[how]({memberId, channel, cause}),
    async onSuccess({count}, how) {
      onSettled(how, count);
      await queryClient.invalidateQueries({queryKey: keys.failures});
    },
  });
}

export function useChannels(): UseQueryResult<ChannelStatus[]> {
  const {api} = useWorkspace();
  return useQuery({queryKey: keys.channels, queryFn: api.deliveries.channels});
}

export function useChannelTest(): UseMutationResult<
  ChannelTest,
  Error,
  Channel
> {
  const {api} = useWorkspace();
  return useMutation({mutationFn: api.deliveries.testChannel});
}
