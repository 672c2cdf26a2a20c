import type {Invite, NewInvite} from '@crewline/domain';
import {isRefusal} from '../../api/http/apiError';

const AT_ONCE = 4;

/** With neither an invite nor an error, the run was stopped before its turn. */
export interface InviteOutcome {
  wanted: NewInvite;
  invite?: Invite;
  error?: unknown;
}

export interface InviteRun {
  onProgress(done: number): void;
  isStopped(): boolean;
}

function isAboutInvite(error: unknown): boolean {
  return isRefusal(error) && Object.keys(error.fields).length > 0;
}

export function isWorthRetrying({invite, error}: InviteOutcome): boolean {
  return !invite && !isAboutInvite(error);
}

/** A failure that is not about one invite would meet the rest too, so they are not tried. */
export async function inviteEach(
  invites: readonly NewInvite[],
  send: (invite: NewInvite) => Promise<Invite>,
  {onProgress, isStopped}: InviteRun,
): Promise<InviteOutcome[]> {
  const outcomes = invites.map((wanted): InviteOutcome => ({wanted}));
  const queue = outcomes.values();
  let commonError: unknown;
  let done = 0;

  async function work(): Promise<void> {
    for (const outcome of queue) {
      outcome.error = commonError;
      if (commonError || isStopped()) continue;
      try {
        outcome.invite = await send(outcome.wanted);
      } catch (error) {
        outcome.error = error;
        if (!isAboutInvite(error)) commonError = error;
      }
      onProgress(++done);
    }
  }
  await Promise.all(Array.from({length: AT_ONCE}, work));
  return outcomes;
}
