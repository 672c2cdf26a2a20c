import {inviteSchema, type Invite, type RoleAssignment} from '@crewline/domain';
import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {keys} from '../../core/cache/keys';
import {listAt} from '../../core/cache/queries';
import {
  inviteEach,
  type InviteOutcome,
  type InviteRun,
} from '../../lib/inviteEach';
import {useList, useListChanges} from './useList';

// `/live` does not tell of another admin's invites.
const INVITES = listAt('/invites', inviteSchema, keys.invites, {staleTime: 0});

export function useInvites(): UseQueryResult<Invite[]> {
  return useList(INVITES);
}

export function useSendInvites(): (
  emails: string[],
  assignment: RoleAssignment,
  run: InviteRun,
) => Promise<InviteOutcome[]> {
  const {save} = useListChanges(INVITES);
  return (emails, assignment, run) =>
    inviteEach(emails, email => save('post', '', {email, ...assignment}), run);
}

export function useResendInvite(): UseMutationResult<Invite, Error, string> {
  const {save} = useListChanges(INVITES);
  return useMutation({mutationFn: id => save('post', `/${id}/resend`, {})});
}

export function useRevokeInvite(): (id: string) => Promise<void> {
  return useListChanges(INVITES).remove;
}
