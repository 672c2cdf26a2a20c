import type {Peer} from './peer';

/** Sockets by the account that holds them. */
export class PeerGroups {
  private readonly byUser = new Map<string, Set<Peer>>();

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  userIds(): string[] {
    return [...this.byUser.keys()];
  }

  of(userId: string): Peer[] {
    return [...(this.byUser.get(userId) ?? [])];
  }

  all(): Peer[] {
    return this.userIds().flatMap(userId => this.of(userId));
  }

  add(userId: string, peer: Peer): void {
    this.byUser.set(
      userId,
      (this.byUser.get(userId) ?? new Set<Peer>()).add(peer),
    );
  }

  remove(userId: string, peer: Peer): void {
    const group = this.byUser.get(userId);
    group?.delete(peer);
    if (group?.size === 0) this.byUser.delete(userId);
  }
}
