import {inviteSchema, type Invite, type NewInvite} from '@crewline/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {listAt, listQuery} from '../../core/cache/queries';
import {
  inviteEach,
  type InviteOutcome,
  type InviteRun,
} from '../../lib/invites/inviteEach';
import {useListChanges} from './useList';

// `/live` does not tell of another admin's invites, or of mail that has gone out.
const INVITES = listAt('/invites', inviteSchema, keys.invites, {staleTime: 0});
const WHILE_SENDING_MS = 3000;

export function useInvites(): UseQueryResult<Invite[]> {
  return useQuery({
    ...listQuery(useWorkspace().cache, INVITES),
    refetchInterval: ({state}) =>
      state.data?.some(({sending}) => sending) ? WHILE_SENDING_MS : false,
  });
}

export function useSendInvites(): (
  invites: NewInvite[],
  run: InviteRun,
) => Promise<InviteOutcome[]> {
  const {save} = useListChanges(INVITES);
  return (invites, run) =>
    inviteEach(invites, invite => save('post', '', invite), run);
}

export function useResendInvite(): UseMutationResult<Invite, Error, string> {
  const {save} = useListChanges(INVITES);
  return useMutation({mutationFn: id => save('post', `/${id}/resend`, {})});
}

export function useRevokeInvite(): (id: string) => Promise<void> {
  return useListChanges(INVITES).remove;
}
