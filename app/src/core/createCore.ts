import type {FormerMembership, Me} from '@crewline/domain';
import {createApi} from '../api/createApi';
import {systemRuntime, type Runtime} from '../api/runtime';
import {
  createEmitter,
  createStore,
  ignore,
  stopAll,
  type Watched,
} from '../api/store';
import type {CoreDevice, Sender, Unsubscribe} from '../device/ports';
import {cachePrefix, clearOtherCaches} from './cache/persister';
import {listenForSignal} from './listenForSignal';
import {createOutbox, type Outbox} from './outbox/createOutbox';
import {createRightOfWay} from './outbox/sending/rightOfWay';
import {dropAbandoned} from './outbox/sent/kept';
import {removeStrayFiles} from './outbox/storage/strayFiles';
import {createAuth, type Auth} from './people/auth';
import {createSession} from './people/createSession';
import type {Account, Session, SessionState} from './people/session';
import {finishSignOut} from './people/finishSignOut';
import {createSender} from './sender';
import {createWorkspace, type MemberParts, type Workspace} from './workspace';

/** The two change together, so no screen sees one person's session with another's data. */
interface Foreground {
  state: SessionState;
  workspace?: Workspace;
}

/** The app without its screens. A running program has one. */
export interface Core extends Pick<Sender, 'sendAll'> {
  session: Session;
  auth: Auth;
  /** Undefined unless the device sends for this member. */
  member(signInId: string, memberId: string): MemberParts | undefined;
  /** The outboxes of everyone on the device, by sign-in: one for each of their organisations. It tells of changes within them too. */
  outboxes: Watched<Map<string, Outbox[]>>;
  /** Stays at `starting` until the first `resume`, so a program with no screen only sends. */
  foreground: Watched<Foreground>;
  /** Screens have opened, or come back to the front. */
  resume(): void;
  /** For a program that goes on after its core is done with. Nobody is signed out. */
  stop(): void;
}

/** A deactivated member's outbox runs too, so that admins learn of what it holds, and its owner can reach that. */
function withOutboxes({
  memberships,
  formerMemberships = [],
}: Me): FormerMembership[] {
  return [...memberships, ...formerMemberships];
}

/** Opens what the device has stored, and starts sending it. */
export function createCore(
  device: CoreDevice,
  runtime: Runtime = systemRuntime,
): Core {
  const session = createSession(device, runtime);
  const foreground = createStore<Foreground>({state: session.get()});
  const outboxChanges = createEmitter();
  const rightOfWay = createRightOfWay();
  /** By the prefix of their cache. */
  let members = new Map<string, MemberParts>();
  let stopSignOuts: Unsubscribe = ignore;
  let stopListening: Unsubscribe = ignore;
  let kept: string[] = [];
  let hasScreens = false;

  const member: Core['member'] = (signInId, memberId) =>
    members.get(cachePrefix(signInId, memberId));

  function sendNow(): void {
    for (const {outbox} of members.values()) void outbox.sendNow();
  }

  function startMember(
    {client, serverUrl, me: {email}}: Account,
    {orgId, memberId}: FormerMembership,
  ): MemberParts {
    const api = createApi(client, orgId, device.upload, runtime);
    const owner = {serverUrl, email, orgId, memberId};
    const parts = createOutbox({
      device,
      owner,
      api,
      runtime,
      rightOfWay,
      now: session.now,
    });
    parts.outbox.subscribe(outboxChanges.emit);
    return {api, ...parts};
  }

  function outboxesOf({signInId, me}: Account): Outbox[] {
    return withOutboxes(me).flatMap(
      ({memberId}) => member(signInId, memberId)?.outbox ?? [],
    );
  }

  /** What a person queued does not wait for their return, to the device or to that organisation. */
  function runOutboxes(): void {
    const wanted = new Map<string, MemberParts>();
    for (const account of session.accounts.get()) {
      for (const held of withOutboxes(account.me)) {
        const key = cachePrefix(account.signInId, held.memberId);
        wanted.set(key, members.get(key) ?? startMember(account, held));
      }
    }
    for (const [key, {outbox}] of members) if (!wanted.has(key)) outbox.stop();
    members = wanted;
    outboxChanges.emit();
  }

  function finishSignOuts(): void {
    stopSignOuts();
    stopSignOuts = stopAll(
      session.accounts
        .get()
        .filter(({leftAtMs}) => leftAtMs !== undefined)
        .map(leaver => finishSignOut(session, leaver, outboxesOf(leaver))),
    );
  }

  function keptCaches(): string[] {
    return session.accounts
      .get()
      .filter(({leftAtMs}) => leftAtMs === undefined)
      .flatMap(({signInId, me}) =>
        me.memberships.map(({memberId}) => cachePrefix(signInId, memberId)),
      );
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
      stopListening();
      if (!workspace)
        stopListening = listenForSignal(session, outboxesOf, runtime);
    }
    foreground.set({state, workspace});
    // The stored list of organisations may be old, and no workspace is there to refresh it.
    if (
      state.status === 'choosingOrganisation' &&
      before.state.status !== state.status
    )
      session.refreshMe().catch(ignore);
  }

  session.accounts.subscribe(() => {
    runOutboxes();
    finishSignOuts();
  });
  const stopClearing = session.accounts.subscribe(() => {
    kept = keptCaches();
    clearOtherCaches(device, () => kept).catch(ignore);
    const running = session.accounts.get().flatMap(({me}) => withOutboxes(me));
    dropAbandoned(device, running, session.now()).catch(ignore);
  });
  session.subscribe(() => {
    if (hasScreens) runWorkspace(session.get());
  });
  const sender = createSender(
    session,
    {
      subscribe: outboxChanges.on,
      get: () => [...members.values()].map(({outbox}) => outbox),
    },
    runtime,
  );
  device.background?.serve(sender);
  void session.reload();

  return {
    session,
    auth: createAuth(session, runtime),
    member,
    foreground,
    sendAll: sender.sendAll,
    outboxes: {
      subscribe: outboxChanges.on,
      get: () =>
        new Map(
          session.accounts
            .get()
            .map(account => [account.signInId, outboxesOf(account)]),
        ),
    },
    stop() {
      stopClearing();
      session.stop();
      foreground.get().workspace?.stop();
      stopListening();
    },
    resume() {
      sendNow();
      if (hasScreens) {
        session.lock.lockIfIdle();
        foreground.get().workspace?.catchUp();
      } else {
        hasScreens = true;
        removeStrayFiles(device).catch(ignore);
        runWorkspace(session.get());
      }
    },
  };
}
