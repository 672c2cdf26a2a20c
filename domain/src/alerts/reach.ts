import type {ExactDelivery, StoredDeliveryState} from '../wire/deliveries';

export interface PastDelivery extends Pick<
  ExactDelivery,
  'memberId' | 'channel' | 'ruleId' | 'occasion' | 'kind' | 'cause'
> {
  state: StoredDeliveryState;
  /** Its fault is one that time can cure, such as an outage. */
  mayPass: boolean;
  triedAt: string | null;
}

/** How far telling one person has got, from worst to best. */
const REACH = ['untried', 'missed', 'delayed', 'underWay', 'reached'] as const;
export type Reach = (typeof REACH)[number];

function reachOfDelivery({state, cause, mayPass}: PastDelivery): Reach {
  if (state === 'sent' || state === 'read') return 'reached';
  if (state === 'pending' && cause === null) return 'underWay';
  return mayPass ? 'delayed' : 'missed';
}

/** Judges each member by their best delivery. */
export function reachBy(
  past: readonly PastDelivery[],
): (memberId: string) => Reach {
  const best = new Map<string, Reach>();
  const reachOf = (memberId: string): Reach => best.get(memberId) ?? 'untried';
  for (const delivery of past) {
    const reach = reachOfDelivery(delivery);
    if (REACH.indexOf(reach) > REACH.indexOf(reachOf(delivery.memberId)))
      best.set(delivery.memberId, reach);
  }
  return reachOf;
}
