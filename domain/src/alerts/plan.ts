import {isSerious} from '../priority';
import type {RecordState} from '../status';
import type {AlertRule} from '../wire/alerts';
import type {OccasionKind} from '../wire/deliveries';
import {chaseLevels, planChaseStep, type ChaseStep} from './chase';
import {hopMessages, openingMessages} from './opening';
import {reachBy, type PastDelivery, type Reach} from './reach';
import {reassignmentOf, type Custody} from './reassignment';
import {
  oncePerChannel,
  routeOf,
  type Chain,
  type PlannedMessage,
} from './recipients';
import {whyNotSend, type Audience} from './stillNeeded';

/** From a delivery's last attempt to the next round. */
const ROUND_MS = 60_000;

export type AlertSetup = Chain & Audience;

export interface AlertedRecord extends RecordState, Custody {
  overdue: boolean;
}

/** The time since a record arrived, was escalated or was reassigned. */
export interface Wait {
  /** Oldest first. */
  deliveries: readonly PastDelivery[];
  /** Its start, or its latest timed step. */
  sinceMs: number;
  hasStepped: boolean;
}

/** What has just started a wait. */
export type Opening =
  | {kind: 'arrival'; rules: readonly AlertRule[]}
  | {kind: 'hop'; byMemberId: string};

/**
 * A record that nobody was being asked about when the server was upgraded. It is left to the morning
 * message until it has to wait anew. It is `inherited` until its first review, which finds only old causes.
 */
export type Dormancy = 'inherited' | 'dormant';

/** People who are told of a record together. */
export interface PlannedOccasion {
  kind: OccasionKind;
  messages: PlannedMessage[];
}

export interface AlertPlan {
  reassignment: ReturnType<typeof reassignmentOf>;
  occasion: PlannedOccasion | null;
  /** As the plan leaves it. Null unless the record is serious, waits and is not dormant. */
  wait: Wait | null;
  isDormant: boolean;
  /** When to ask again, if nothing happens first. */
  lookAgainMs: number | null;
  overdue: boolean;
  /** Everyone who could respond has been tried in vain. */
  reachedNobody: boolean;
}

const NOTHING_DUE: AlertPlan = {
  reassignment: null,
  occasion: null,
  wait: null,
  isDormant: false,
  lookAgainMs: null,
  overdue: false,
  reachedNobody: false,
};

/** The next timed step. Null while the chase is switched off. */
export function nextChaseStep(
  chain: Chain,
  record: RecordState,
  wait: Wait,
): (ChaseStep & {atMs: number}) | null {
  const step = planChaseStep(chain, record, wait.deliveries);
  return step?.afterSeconds
    ? {...step, atMs: wait.sinceMs + step.afterSeconds * 1000}
    : null;
}

function reachOfPath(chain: Chain, record: RecordState, wait: Wait): Reach[] {
  const reachOf = reachBy(wait.deliveries);
  return chaseLevels(chain, record).flatMap(({people}) =>
    people.map(({id}) => reachOf(id)),
  );
}

const isHopeful = (reach: Reach): boolean =>
  reach === 'reached' || reach === 'underWay';

/** The latest delivery on each channel of those who should have been reached and were not. */
function unreached(
  setup: AlertSetup,
  record: RecordState,
  {deliveries}: Wait,
): PastDelivery[] {
  const reachOf = reachBy(deliveries);
  // An older one that an admin has sent again comes last.
  const pending = deliveries.filter(({state}) => state === 'pending');
  const latest = new Map(
    [...deliveries, ...pending].map(one => [routeOf(one), one]),
  );
  return [...latest.values()].filter(
    one =>
      reachOf(one.memberId) !== 'reached' && !whyNotSend(setup, record, one),
  );
}

/** When a delivery that an outage defeated gets a new round. A text that may have gone is a last resort. */
function roundMs(delivery: PastDelivery, path: Reach[]): number {
  const {state, channel, cause, mayPass, triedAt} = delivery;
  const mayHaveGone = channel === 'sms' && cause === 'timed_out';
  if (mayHaveGone && path.includes('reached')) return Infinity;
  return state === 'failed' && mayPass && triedAt
    ? Date.parse(triedAt) + ROUND_MS
    : Infinity;
}

/** In order: the timed step, the next level or channel when nobody has been reached, and a new round. */
function dueOccasion(
  setup: AlertSetup,
  record: RecordState,
  wait: Wait,
  nowMs: number,
): PlannedOccasion & {isTimed?: boolean} {
  const owed = unreached(setup, record, wait);
  const step = nextChaseStep(setup, record, wait);
  if (step && step.atMs <= nowMs)
    return {...step, messages: [...owed, ...step.messages], isTimed: true};

  const path = reachOfPath(setup, record, wait);
  const climb = path.some(isHopeful)
    ? null
    : planChaseStep(setup, record, wait.deliveries, true);
  const had = new Set(wait.deliveries.map(routeOf));
  const untried = climb?.messages.filter(one => !had.has(routeOf(one)));
  if (untried?.length) return {kind: 'chase', messages: untried};
  return {
    kind: 'retry',
    messages: owed.filter(one => roundMs(one, path) <= nowMs),
  };
}

/** One message a member and channel, and no second text while the gateway holds the first. */
function trimmed(messages: PlannedMessage[], wait: Wait): PlannedMessage[] {
  const atGateway = wait.deliveries
    .filter(({state, cause}) => state === 'pending' && cause === 'no_carrier')
    .map(routeOf);
  return oncePerChannel(messages)
    .filter(message => !atGateway.includes(routeOf(message)))
    .map(({memberId, channel, ruleId}) => ({memberId, channel, ruleId}));
}

function queued(
  past: readonly PastDelivery[],
  {kind, messages}: PlannedOccasion,
): PastDelivery[] {
  const occasion = (past[past.length - 1]?.occasion ?? 0) + 1;
  const fresh = {state: 'pending', cause: null, mayPass: false} as const;
  return past.concat(
    messages.map(one => ({...one, ...fresh, kind, occasion, triedAt: null})),
  );
}

/**
 * What is due for a record, from how it and its organisation stand and who has been reached. It keeps
 * one rule: an open serious record has an active person who may act on it, or a next alert.
 */
export function planAlerts(
  setup: AlertSetup,
  found: AlertedRecord,
  soFar: Wait | Opening | Dormancy | null,
  nowMs: number,
): AlertPlan {
  const reassignment = reassignmentOf(setup.chart, found);
  const record = reassignment
    ? {...found, unitId: reassignment.unitId, handlerId: null, waiting: true}
    : found;
  const cause = soFar === 'inherited' ? 'dormant' : (reassignment ?? soFar);
  if (!record.waiting || !cause) return NOTHING_DUE;
  if (cause === 'dormant') {
    const overdue = record.overdue && !reassignment;
    return {...NOTHING_DUE, reassignment, overdue, isDormant: true};
  }

  const isOpening = 'kind' in cause;
  const before = isOpening
    ? {deliveries: [], sinceMs: nowMs, hasStepped: false}
    : cause;
  const due = isOpening
    ? {
        kind: cause.kind,
        isTimed: false,
        messages:
          cause.kind === 'hop'
            ? hopMessages(setup, record, cause.byMemberId)
            : openingMessages(
                setup,
                record,
                cause.kind === 'arrival' ? cause.rules : [],
              ),
      }
    : dueOccasion(setup, record, cause, nowMs);
  const messages = trimmed(due.messages, before);
  const occasion = messages.length > 0 ? {kind: due.kind, messages} : null;
  if (!isSerious(record.priority))
    return {
      ...NOTHING_DUE,
      reassignment,
      occasion: isOpening ? occasion : null,
    };

  const wait: Wait = {
    ...(due.isTimed ? {sinceMs: nowMs, hasStepped: true} : before),
    deliveries: queued(before.deliveries, {kind: due.kind, messages}),
  };
  const path = reachOfPath(setup, record, wait);
  const isStuck = !path.some(isHopeful);
  const lookAgainMs = Math.min(
    isStuck && path.includes('untried') ? nowMs : Infinity,
    nextChaseStep(setup, record, wait)?.atMs ?? Infinity,
    ...unreached(setup, record, wait).map(one => roundMs(one, path)),
  );
  const everyoneTold =
    path.includes('reached') &&
    path.every(reach => reach === 'reached' || reach === 'missed');
  return {
    reassignment,
    occasion,
    wait,
    isDormant: false,
    lookAgainMs: lookAgainMs === Infinity ? null : lookAgainMs,
    overdue: wait.hasStepped && (record.overdue || everyoneTold),
    reachedNobody: isStuck && !path.includes('untried'),
  };
}
