import {readersOf, type Member, type ServerMessage} from '@crewline/domain';
import pLimit from 'p-limit';
import type {Signal} from '../db/signals';
import type {Directory} from '../organisations/directory';
import type {Services} from '../services';
import {judgeChange, takeSnapshot, type Snapshot} from './changes';
import type {Pacer} from './pacer';
import type {Peer} from './peer';
import {PeerGroups} from './peerGroups';

type RecordSignal = Extract<Signal, {type: 'record'}>;

/**
 * One organisation's sockets on this process. Signals arrive in the order of their commits and
 * take turns here, so an event is always judged by a directory at least as new as itself.
 */
export interface Room {
  peers: PeerGroups;
  /** Answers `ready` to a socket whose hello held at this revision. */
  admit(peer: Peer, userId: string, revision: number): Promise<void>;
  announce(signal: RecordSignal): Promise<void>;
  revise(revision: number): Promise<void>;
  /** Catches up after a gap in the signals. */
  resume(): Promise<void>;
}

export function openRoom(
  services: Services,
  pacer: Pacer,
  orgId: string,
): Room {
  const {db, directories, log} = services;
  const peers = new PeerGroups();
  const queue = pLimit(1);
  let known: Snapshot | undefined;

  function inTurn(
    step: (directory: Directory) => Promise<unknown>,
  ): Promise<void> {
    return queue(async () => {
      if (peers.isEmpty) return;
      try {
        known ??= await takeSnapshot(db, await directories.current(orgId));
        await step(known.directory);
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

  async function advanceTo(revision: number): Promise<Directory> {
    const earlier = known;
    if (earlier && earlier.directory.revision >= revision)
      return earlier.directory;
    const directory = await directories.atLeast(orgId, revision);
    known = await takeSnapshot(db, directory);

    const urgencyFor = judgeChange(earlier ?? known, known);
    for (const userId of peers.userIds()) {
      closeUnlessActive(directory, userId);
      const member = directory.memberOfUser(userId);
      const urgency = member && urgencyFor(member);
      if (urgency === 'now') tell(member, {type: 'organisation.changed'});
      if (urgency === 'soon')
        for (const peer of listeners(member))
          pacer.add(peer, 'organisation.changed');
    }
    return directory;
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

    admit: (peer, userId, revision) =>
      inTurn(async () => {
        const directory = await advanceTo(revision);
        peer.admitted = true;
        closeUnlessActive(directory, userId);
        peer.send({type: 'ready'});
      }),

    announce: signal =>
      inTurn(async ({chart}) => {
        const {event: type, submissionId} = signal;
        for (const reader of readersOf(chart, signal))
          tell(reader, {type, submissionId});
        for (const memberId of await alertedBy(signal))
          tell(chart.person(memberId), {type: 'alert.delivered', submissionId});
      }),

    revise: revision => inTurn(() => advanceTo(revision)),

    resume: () =>
      inTurn(async () => {
        await advanceTo((await directories.current(orgId)).revision);
        for (const peer of peers.all())
          if (peer.admitted) pacer.add(peer, 'refetch');
      }),
  };
}
