import type {Invite} from '@crewline/domain';
import {isRefusal} from '../api/http/apiError';

const AT_ONCE = 4;

/** With neither an invite nor an error, the run was stopped before its turn. */
export interface InviteOutcome {
  email: string;
  invite?: Invite;
  error?: unknown;
}

export interface InviteRun {
  onProgress(done: number): void;
  isStopped(): boolean;
}

function isAboutAddress(error: unknown): boolean {
  return isRefusal(error) && 'email' in error.fields;
}

/** The addresses that another try could still invite. */
export function leftToRetry(outcomes: readonly InviteOutcome[]): string[] {
  return outcomes
    .filter(({invite, error}) => !invite && !isAboutAddress(error))
    .map(({email}) => email);
}

/** A failure that is not about the address would meet the rest too, so they are not tried. */
export async function inviteEach(
  emails: readonly string[],
  send: (email: string) => Promise<Invite>,
  {onProgress, isStopped}: InviteRun,
): Promise<InviteOutcome[]> {
  const outcomes = emails.map((email): InviteOutcome => ({email}));
  const queue = outcomes.values();
  let commonError: unknown;
  let done = 0;

  async function work(): Promise<void> {
    for (const outcome of queue) {
      outcome.error = commonError;
      if (commonError || isStopped()) continue;
      try {
        outcome.invite = await send(outcome.email);
      } catch (error) {
        outcome.error = error;
        if (!isAboutAddress(error)) commonError = error;
      }
      onProgress(++done);
    }
  }
  await Promise.all(Array.from({length: AT_ONCE}, work));
  return outcomes;
}
