import {hash} from 'node:crypto';
import {readersOf, type Member, type ServerMessage} from '@crewline/domain';
import pLimit from 'p-limit';
import manifest from '../../package.json' with {type: 'json'};
import type {Signal} from '../db/signals';
import type {Directory} from '../organisations/directory';
import type {Services} from '../services';
import {judgeChange, takeSnapshot, type Snapshot} from './changes';
import type {ReloadQueue} from './reloadQueue';
import type {Peer} from './peer';
import {PeerGroups} from './peerGroups';

type RecordSignal = Extract<Signal, {type: 'record'}>;

/**
 * One organisation's sockets on this process. Signals arrive in the order of their commits and
 * take turns here, so an event is always judged by a directory at least as new as itself.
 */
export interface OrganisationSockets {
  peers: PeerGroups;
  /** Answers `ready` to a socket whose hello has just been checked. */
  admit(peer: Peer, userId: string): Promise<void>;
  announce(signal: RecordSignal): Promise<void>;
  announceTask(signal: Extract<Signal, {type: 'task'}>): Promise<void>;
  revise(revision: string): Promise<void>;
  /** Catches up after a gap in the signals. */
  resume(): Promise<void>;
}

/** A new release or a text gateway also changes what apps have been told, with no change to the organisation. */
function revisionToTell({smsSender}: Services, {revision}: Directory): string {
  const sources = [revision, manifest.version, smsSender !== null];
  return hash('sha256', sources.join(), 'base64url').slice(0, 22);
}

export function createOrganisationSockets(
  services: Services,
  reloads: ReloadQueue,
  orgId: string,
): OrganisationSockets {
  const {db, directories, log} = services;
  const peers = new PeerGroups();
  const queue = pLimit(1);
  let known: Snapshot | undefined;

  /** A step goes by this process's copy, so it also heeds a change that a request found and no signal told of. */
  function inTurn(step: (directory: Directory) => unknown): Promise<void> {
    return queue(async () => {
      if (peers.isEmpty) return;
      try {
        const copy = known && directories.peek(orgId);
        const directory = copy ?? (await directories.current(orgId));
        await follow(directory);
        await step(directory);
      } catch (error) {
        // Going on could skip an event, or send one by an outdated directory.
        log.error({err: error}, 'Live events were interrupted');
        known = undefined;
        for (const peer of peers.all())
          peer.close('tryAgain', 'Live events were interrupted.');
      }
    });
  }

  function listeners(member: Member | undefined): Peer[] {
    return member?.active
      ? peers.of(member.authUserId).filter(peer => peer.admitted)
      : [];
  }

  function tell(member: Member | undefined, message: ServerMessage): void {
    for (const peer of listeners(member)) peer.send(message);
  }

  function closeUnlessActive(directory: Directory, userId: string): void {
    if (directory.memberOfUser(userId)?.active) return;
    for (const peer of peers.of(userId))
      if (peer.admitted) peer.close('accessDenied', 'Access denied.');
  }

  async function follow(directory: Directory): Promise<void> {
    const earlier = known;
    if (earlier?.directory.revision === directory.revision) return;
    known = await takeSnapshot(db, directory);
    if (!earlier) return;

    const urgencyFor = judgeChange(earlier, known);
    const revision = revisionToTell(services, directory);
    const changed = {type: 'organisation.changed', revision} as const;
    for (const userId of peers.userIds()) {
      closeUnlessActive(directory, userId);
      const member = directory.memberOfUser(userId);
      const urgency = member && urgencyFor(member);
      for (const peer of listeners(member)) {
        if (urgency === 'now') reloads.sendNow(peer, changed);
        if (urgency === 'soon') reloads.sendSoon(peer, changed);
      }
    }
  }

  async function alertedBy({
    submissionId,
    alerted,
  }: RecordSignal): Promise<string[]> {
    if (!alerted) return [];
    if (alerted.memberIds) return alerted.memberIds;
    const deliveries = await db
      .selectFrom('deliveries')
      .select('memberId')
      .distinct()
      .where('submissionId', '=', submissionId)
      .where('occasion', '=', alerted.occasion)
      .execute();
    return deliveries.map(({memberId}) => memberId);
  }

  return {
    peers,

    admit: (peer, userId) =>
      inTurn(directory => {
        peer.admitted = true;
        closeUnlessActive(directory, userId);
        peer.send({
          type: 'ready',
          revision: revisionToTell(services, directory),
        });
      }),

    announce: signal =>
      inTurn(async ({chart}) => {
        const {event: type, submissionId} = signal;
        for (const reader of readersOf(chart, signal))
          tell(reader, {type, submissionId});
        for (const memberId of await alertedBy(signal))
          tell(chart.person(memberId), {type: 'alert.delivered', submissionId});
      }),

    announceTask: signal =>
      inTurn(({chart}) => {
        const owners = signal.ownerIds.map(id => chart.person(id));
        for (const member of new Set([...readersOf(chart, signal), ...owners]))
          tell(member, {type: 'task.changed', taskId: signal.taskId});
      }),

    revise: revision =>
      inTurn(async () => follow(await directories.at(orgId, revision))),

    resume: () =>
      inTurn(async () => {
        await follow(await directories.current(orgId));
        for (const peer of peers.all())
          if (peer.admitted) reloads.sendSoon(peer, {type: 'refetch'});
      }),
  };
}
