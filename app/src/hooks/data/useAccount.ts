import {
  codeRequestSchema,
  inviteAcceptanceSchema,
  type InviteAcceptance,
  type InvitePreview,
  type Me,
} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useSession} from '../../contexts/SessionContext';
import type {InviteAddress} from '../../lib/inviteLinks';
import {useSave, type Save} from '../ui/useSave';

/** Undefined while nobody is signed in. */
export function useMe(): Me | undefined {
  const {state} = useSession();
  return 'me' in state ? state.me : undefined;
}

export function useIsShared(): boolean {
  const {state} = useSession();
  return 'me' in state ? state.pin !== 'none' : state.status === 'locked';
}

/** Null on a phone that has not been given one. */
export function useServerUrl(): string | null {
  const {state} = useSession();
  return 'serverUrl' in state ? state.serverUrl : null;
}

export function useCodeRequest(
  onSent: (email: string) => void,
): Save<{email: string}> {
  const {auth} = useSession();
  return useSave({
    schema: codeRequestSchema,
    send: ({email}) => auth.requestCode(email).then(() => email),
    onSaved: onSent,
  });
}

export function useInvitePreview(
  address: InviteAddress,
): UseQueryResult<InvitePreview> {
  const {auth} = useSession();
  return useQuery({
    queryKey: ['invitePreview', address],
    queryFn: () => auth.previewInvite(address.code, address.server),
    // An invite works once, so an old answer says nothing.
    gcTime: 0,
  });
}

/** Ends in the organisation that the invite is for. */
export function useAcceptInvite(
  {code, server}: InviteAddress,
  {orgName}: InvitePreview,
  onSaved: () => void,
): Save<InviteAcceptance> {
  const {session, auth} = useSession();
  const earlier = useMe()?.memberships.map(({orgId}) => orgId) ?? [];
  return useSave({
    schema: inviteAcceptanceSchema,
    async send(acceptance) {
      const {memberships} = await auth.acceptInvite(code, acceptance, server);
      const named = memberships.filter(held => held.orgName === orgName);
      const joined =
        named.find(({orgId}) => !earlier.includes(orgId)) ?? named[0];
      if (joined) await session.chooseOrganisation(joined.orgId);
    },
    onSaved,
  });
}
