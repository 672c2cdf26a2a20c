import type {RecordState} from '../status';
import type {Delivery} from '../wire/alerts';
import type {Member} from '../wire/organisations';
import {
  chainLevels,
  noticesFor,
  oncePerChannel,
  type Chain,
  type ChainLevel,
  type Notice,
} from './recipients';

const REMINDERS = 3;

export type PastDelivery = Pick<
  Delivery,
  'memberId' | 'channel' | 'occasion' | 'kind'
>;

export interface ChaseStep {
  kind: 'chase' | 'reminder';
  /** How far up the step reaches. */
  level: ChainLevel<Member>;
  notices: Notice[];
  /** After this step, nobody on the path is left to tell. */
  everyoneTold: boolean;
}

/** Counted by who had them, so that a new top of the chain gets its own. */
function remindersTo(
  {people}: ChainLevel<Member>,
  past: readonly PastDelivery[],
): number {
  const reminders = past.filter(
    ({kind, memberId}) =>
      kind === 'reminder' && people.some(({id}) => id === memberId),
  );
  return new Set(reminders.map(({occasion}) => occasion)).size;
}

/**
 * The next step for a waiting record, or null when nobody is left to tell or remind.
 * `past` holds the deliveries since it arrived or last hopped. A failed one counts, or the chase
 * would never get past someone who cannot be reached.
 */
export function planChaseStep(
  {chart, organisation}: Chain,
  record: Pick<RecordState, 'authorId' | 'unitId' | 'priority'>,
  past: readonly PastDelivery[],
): ChaseStep | null {
  const toEveryChannel = (member: Member): Notice[] =>
    noticesFor(member, organisation.chainChannels, record.priority);
  const levels = chainLevels(
    chart,
    record.unitId,
    member =>
      member.id !== record.authorId && toEveryChannel(member).length > 0,
  );

  const told = new Set(past.map(({memberId}) => memberId));
  const untold = levels.find(({people}) =>
    people.some(({id}) => !told.has(id)),
  );
  const reached = untold ?? levels[levels.length - 1];
  if (!reached || (!untold && remindersTo(reached, past) >= REMINDERS))
    return null;

  const had = new Set(past.map(({memberId, channel}) => memberId + channel));
  const notYetHad = levels
    .slice(0, levels.indexOf(reached) + 1)
    .flatMap(({people}) => people.flatMap(toEveryChannel))
    .filter(({memberId, channel}) => !had.has(memberId + channel));
  const reminded = untold ? [] : reached.people.flatMap(toEveryChannel);
  const notices = oncePerChannel([...notYetHad, ...reminded]);

  for (const {memberId} of notices) told.add(memberId);
  return {
    kind: untold ? 'chase' : 'reminder',
    level: reached,
    notices,
    everyoneTold: levels.every(({people}) =>
      people.every(({id}) => told.has(id)),
    ),
  };
}

/**
 * Whether an occasion has failed to reach anyone. A push that waits for an absent device is no
 * reason to hold on, and reaching the author does not make up for missing everyone else.
 */
export function reachedNobody(
  deliveries: readonly Pick<Delivery, 'memberId' | 'state' | 'cause'>[],
  authorId: string,
): boolean {
  const toOthers = deliveries.filter(({memberId}) => memberId !== authorId);
  const counted = toOthers.length > 0 ? toOthers : deliveries;
  return (
    counted.some(({state}) => state === 'failed') &&
    counted.every(
      ({state, cause}) => state === 'failed' || cause === 'device_away',
    )
  );
}
