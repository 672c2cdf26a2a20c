import {submissionSchema, taskSchema} from '@crewline/domain';
import {useEffect} from 'react';
import {isRefusal} from '../../../api/http/apiError';
import {ignore} from '../../../api/store';
import {useHeldLink} from '../../../navigation/HeldLinkContext';
import {useSession} from '../../../contexts/SessionContext';

const READS = {
  Submission: {under: 'submissions', schema: submissionSchema.pick({id: true})},
  Task: {under: 'tasks', schema: taskSchema.pick({id: true})},
};

/** A message's link does not name its organisation. A record or task that is not in this one opens in the one of mine that has it. */
export function useOpenElsewhere(
  name: keyof typeof READS,
  id: string,
  error: unknown,
): void {
  const {session} = useSession();
  const held = useHeldLink();
  const notHere = isRefusal(error, 'not_found');

  useEffect(() => {
    const state = session.get();
    if (!notHere || state.status !== 'signedIn') return;
    const {me, membership, client} = state;
    let wanted = true;

    async function lookIn(orgId: string): Promise<void> {
      const {under, schema} = READS[name];
      const path = `/orgs/${orgId}/${under}/${encodeURIComponent(id)}`;
      await client.get({schema, path});
      if (!wanted) return;
      held.destination = {name, params: {id}};
      await session.chooseOrganisation(orgId);
    }
    for (const {orgId} of me.memberships) {
      if (orgId !== membership.orgId) lookIn(orgId).catch(ignore);
    }
    return () => {
      wanted = false;
    };
  }, [name, id, notHere, session, held]);
}
