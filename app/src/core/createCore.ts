import type {Membership} from '@crewline/domain';
import {createApi} from '../api/createApi';
import {systemRuntime, type Runtime} from '../api/runtime';
import {createEmitter, createStore, ignore, type Watched} from '../api/store';
import type {Device} from '../device/ports';
import {cachePrefix, clearOtherCaches} from './cache/persister';
import {createOutbox} from './outbox/createOutbox';
import type {OutboxParts} from './outbox/storage/memberStorage';
import {createAuth, type Auth} from './people/auth';
import {
  createSession,
  type Account,
  type Session,
  type SessionDevice,
  type SessionState,
} from './people/createSession';
import {
  createWorkspace,
  type MemberParts,
  type Workspace,
  type WorkspaceDevice,
} from './workspace';

type CoreDevice = SessionDevice &
  OutboxParts['device'] &
  WorkspaceDevice &
  Pick<Device, 'upload'>;

/** The two change together, so no screen sees one person's session with another's data. */
interface Foreground {
  state: SessionState;
  workspace?: Workspace;
}

/** The app without its screens. A running program has one. */
export interface Core {
  session: Session;
  auth: Auth;
  /** Undefined unless this member is signed in. */
  member(signInId: string, memberId: string): MemberParts | undefined;
  /** What is queued in all the person's organisations. Null while an outbox has not been read. */
  unsentCount: Watched<number | null>;
  /** Stays at `starting` until the first `resume`, so a program with no screen only sends. */
  foreground: Watched<Foreground>;
  /** Screens have opened, or come back to the front. */
  resume(): void;
}

/** Opens what the device has stored, and starts sending it. */
export function createCore(
  device: CoreDevice,
  runtime: Runtime = systemRuntime,
): Core {
  const session = createSession(device, runtime);
  const foreground = createStore<Foreground>({state: session.get()});
  const outboxChanges = createEmitter();
  /** By the prefix of their cache. */
  let members = new Map<string, MemberParts>();
  let hasScreens = false;

  const member: Core['member'] = (signInId, memberId) =>
    members.get(cachePrefix(signInId, memberId));

  function sendNow(): void {
    for (const {outbox} of members.values()) void outbox.sendNow();
  }

  function startMember(
    {client, serverUrl}: Account,
    {orgId, memberId}: Membership,
  ): MemberParts {
    const api = createApi(client, orgId, device.upload, runtime);
    const owner = {serverUrl, orgId, memberId};
    const parts = createOutbox({device, owner, api, runtime, now: session.now});
    parts.outbox.subscribe(outboxChanges.emit);
    return {api, ...parts};
  }

  /** What a person queued in one organisation does not wait for their return to it. */
  function runOutboxes(state: SessionState): void {
    const wanted = new Map<string, MemberParts>();
    if ('me' in state) {
      for (const held of state.me.memberships) {
        const key = cachePrefix(state.signInId, held.memberId);
        wanted.set(key, members.get(key) ?? startMember(state, held));
      }
    }
    for (const [key, {outbox}] of members) if (!wanted.has(key)) outbox.stop();
    members = wanted;
    outboxChanges.emit();
    if ('serverUrl' in state)
      clearOtherCaches(device, () => [...members.keys()]).catch(ignore);
  }

  function runWorkspace(state: SessionState): void {
    const shown =
      state.status === 'signedIn' &&
      member(state.signInId, state.membership.memberId);
    const before = foreground.get();
    let {workspace} = before;
    if (!shown || workspace?.outbox !== shown.outbox) {
      workspace?.stop();
      workspace = shown
        ? createWorkspace(device, runtime, session, state, shown)
        : undefined;
      workspace?.live.onEvent(({type}) => type === 'refetch' && sendNow());
    }
    foreground.set({state, workspace});
    // The stored list of organisations may be old, and no workspace is there to refresh it.
    if (
      state.status === 'choosingOrganisation' &&
      before.state.status !== state.status
    )
      session.refreshMe().catch(ignore);
  }

  session.subscribe(() => {
    runOutboxes(session.get());
    if (hasScreens) runWorkspace(session.get());
  });
  void session.reload();

  return {
    session,
    auth: createAuth(session, runtime),
    member,
    foreground,
    unsentCount: {
      subscribe: outboxChanges.on,
      get() {
        const views = [...members.values()].map(({outbox}) => outbox.get());
        return views.every(({status}) => status === 'ready')
          ? views.reduce((sum, {count}) => sum + count, 0)
          : null;
      },
    },
    resume() {
      if (hasScreens) {
        sendNow();
        foreground.get().workspace?.catchUp();
      } else {
        hasScreens = true;
        runWorkspace(session.get());
      }
    },
  };
}
