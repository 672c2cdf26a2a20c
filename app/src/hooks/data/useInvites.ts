import type {Invite, RoleAssignment} from '@crewline/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {
  inviteEach,
  type InviteOutcome,
  type InviteRun,
} from '../../lib/inviteEach';
import {withItem} from '../../lib/lists';
import {useEditList} from './useEditList';

const keys = {all: ['invites']} as const;

export function useInvites(): UseQueryResult<Invite[]> {
  const {api} = useWorkspace();
  // `/live` does not tell of another admin's invites.
  return useQuery({
    queryKey: keys.all,
    queryFn: api.invites.list,
    staleTime: 0,
  });
}

export function useSendInvites(): (
  emails: string[],
  assignment: RoleAssignment,
  run: InviteRun,
) => Promise<InviteOutcome[]> {
  const {api} = useWorkspace();
  const editList = useEditList<Invite>(keys.all);
  return async (emails, assignment, run) => {
    const outcomes = await inviteEach(
      emails,
      email => api.invites.create({email, ...assignment}),
      run,
    );
    editList(invites =>
      outcomes.flatMap(({invite}) => invite ?? []).reduce(withItem, invites),
    );
    return outcomes;
  };
}

export function useResendInvite(): UseMutationResult<Invite, Error, string> {
  const {api} = useWorkspace();
  const editList = useEditList<Invite>(keys.all);
  return useMutation({
    mutationFn: api.invites.resend,
    onSuccess: invite => editList(invites => withItem(invites, invite)),
  });
}

export function useRevokeInvite(): (id: string) => Promise<void> {
  const {api} = useWorkspace();
  const editList = useEditList<Invite>(keys.all);
  return async id => {
    await api.invites.revoke(id);
    editList(invites => invites.filter(invite => invite.id !== id));
  };
}
