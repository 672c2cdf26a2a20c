import {isSerious} from '../priority';
import {holdersAtOrAbove, mayRespond} from '../scope';
import type {RecordState} from '../status';
import type {Member} from '../wire/organisations';
import {reachBy, type PastDelivery} from './reach';
import {
  chainLevels,
  messagesTo,
  routeOf,
  type Chain,
  type ChainLevel,
  type PlannedMessage,
} from './recipients';

const QUICK_REMINDERS = 3;
const SLOW_REMINDER_SECONDS = {critical: 3600, high: 24 * 3600};

type Level = ChainLevel<Member>;

export interface ChaseStep {
  kind: 'chase' | 'reminder';
  /** Those whom the step is for. */
  level: Level;
  /** To them, and to anyone earlier who was not reached or has not had a channel. */
  messages: PlannedMessage[];
  /** Counted from the previous step. Null while the chase is switched off. */
  afterSeconds: number | null;
}

/** Those asked to respond, nearest first. The author comes last, and only when nobody else may act. */
export function chaseLevels({chart}: Chain, record: RecordState): Level[] {
  const {authorId, unitId} = record;
  const levels = chainLevels(chart, unitId, ({id}) => id !== authorId);
  const acts = (person: Member): boolean =>
    person.active && mayRespond(chart, person, unitId);
  const author = chart.person(authorId);
  return author && acts(author) && !levels.some(({people}) => people.some(acts))
    ? [...levels, {unit: chart.unit(unitId) ?? null, people: [author]}]
    : levels;
}

/** Counted by who had them, so that a new top of the chain gets its own. */
function remindersTo({people}: Level, past: readonly PastDelivery[]): number {
  const reminders = past.filter(
    ({kind, memberId}) =>
      kind === 'reminder' && people.some(({id}) => id === memberId),
  );
  return new Set(reminders.map(({occasion}) => occasion)).size;
}

/**
 * The next step for a serious record that waits: up the path a level at a time, three reminders to
 * its top, the admins, and then slow reminders to them all. `past` holds the deliveries of this
 * wait. With `skipReminders`, the admins follow the path directly.
 */
export function planChaseStep(
  chain: Chain,
  record: RecordState,
  past: readonly PastDelivery[],
  skipReminders = false,
): ChaseStep | null {
  const {priority, unitId, authorId} = record;
  const path = chaseLevels(chain, record);
  const top = path[path.length - 1];
  if (!top || !isSerious(priority)) return null;

  const {chainChannels, chaseSeconds} = chain.organisation;
  const seconds = chaseSeconds[priority];
  const reachOf = reachBy(past);
  const had = new Set(past.map(routeOf));
  const admins: Level = {
    unit: null,
    people: holdersAtOrAbove(chain.chart, unitId, ['admin']).filter(
      ({id}) => id !== authorId,
    ),
  };
  const everyone = [...new Set([...path, admins].flatMap(one => one.people))];
  const hasUntried = ({people}: Level): boolean =>
    people.some(({id}) => reachOf(id) === 'untried');

  function stepTo(level: Level, kind: ChaseStep['kind'], least = 0): ChaseStep {
    const below = path.includes(level) ? path.indexOf(level) : path.length;
    const earlier = path.slice(0, below).flatMap(({people}) => people);
    const isClimbing = kind === 'chase' && path.includes(level);
    const isOwed = (message: PlannedMessage): boolean =>
      reachOf(message.memberId) !== 'reached' || !had.has(routeOf(message));
    const to = ({id}: Member): PlannedMessage[] =>
      messagesTo(id, chainChannels, priority);
    return {
      kind,
      level,
      messages: [
        ...earlier.flatMap(to).filter(isOwed),
        ...level.people
          .flatMap(to)
          .filter(message => !isClimbing || isOwed(message)),
      ],
      afterSeconds: seconds && Math.max(seconds, least),
    };
  }

  const untried = path.find(hasUntried);
  if (untried) return stepTo(untried, 'chase');
  if (skipReminders) return stepTo(admins, 'chase');
  if (remindersTo(top, past) < QUICK_REMINDERS) return stepTo(top, 'reminder');

  // An admin whom a rule copied at the start has yet to hear that nobody responded.
  const unwarned = admins.people.filter(({id}) =>
    past.every(({memberId, ruleId}) => memberId !== id || ruleId !== null),
  );
  if (unwarned.length > 0)
    return stepTo({unit: null, people: unwarned}, 'chase');
  const all = {unit: top.unit, people: everyone};
  return stepTo(all, 'reminder', SLOW_REMINDER_SECONDS[priority]);
}
