import {canRead} from '../scope';
import {lastAnswer, type RecordState} from '../status';
import type {Channel} from '../wire/common';
import type {NewsKind} from '../wire/deliveries';
import type {Member} from '../wire/organisations';
import type {Comment} from '../wire/submissions';
import type {PlannedOccasion} from './plan';
import {hopRecipients, messagesTo, type Chain} from './recipients';

/** For whatever asks for no quick response. */
export const NEWS_CHANNELS: readonly Channel[] = ['email', 'push'];

type Ids = (string | null | undefined)[];

function stillReading({chart}: Chain, record: RecordState, ids: Ids): Member[] {
  return [...new Set(ids)]
    .flatMap(id => chart.person(id ?? '') ?? [])
    .filter(person => person.active && canRead(chart, person, record));
}

/** These people, or if they have all gone, those who answer for the record's unit. */
function theyOrTheirUnit(
  chain: Chain,
  record: RecordState,
  ids: Ids,
  writerId: string,
): Member[] {
  const others = ids.filter(id => id !== writerId);
  const present = stillReading(chain, record, others);
  return present.length > 0
    ? present
    : hopRecipients(chain.chart, record.unitId, writerId).people;
}

function newsTo(people: readonly Member[], kind: NewsKind): PlannedOccasion {
  const messages = people.flatMap(({id}) =>
    messagesTo(id, NEWS_CHANNELS, 'low'),
  );
  return {kind, messages};
}

/**
 * The author hears of anyone else's comment. Their reply goes to the handler and to whoever last
 * answered them. A late comment is an alert for whoever has or closed the record: one that waits has
 * its own alerts, and whoever takes it will read the comment.
 */
export function newsOfComment(
  chain: Chain,
  record: RecordState,
  {authorId: writerId, late}: Pick<Comment, 'authorId' | 'late'>,
  earlier: readonly Pick<Comment, 'authorId'>[],
): PlannedOccasion[] {
  const {authorId, handlerId, priority} = record;
  const {chainChannels} = chain.organisation;
  const alerted =
    late && handlerId !== null && handlerId !== writerId
      ? theyOrTheirUnit(chain, record, [handlerId], writerId)
      : [];
  const alert: PlannedOccasion = {
    kind: 'lateComment',
    messages: alerted.flatMap(({id}) =>
      messagesTo(id, chainChannels, priority),
    ),
  };
  const withNewsTo = (people: Member[], kind: NewsKind): PlannedOccasion[] => {
    const others = people.filter(person => !alerted.includes(person));
    return [alert, newsTo(others, kind)];
  };

  if (writerId !== authorId)
    return withNewsTo(stillReading(chain, record, [authorId]), 'comment');
  const answer = lastAnswer(record, earlier);
  if (!answer) return [alert];
  const waitingForIt = [handlerId, answer.authorId];
  return withNewsTo(
    theyOrTheirUnit(chain, record, waitingForIt, writerId),
    'reply',
  );
}

/** `record` is as closing leaves it. Low ones are closed by the dozen, and go unannounced. */
export function newsOfClosing(
  chain: Chain,
  record: RecordState,
): PlannedOccasion[] {
  const {authorId, handlerId, priority} = record;
  return priority === 'low' || handlerId === authorId
    ? []
    : [newsTo(stillReading(chain, record, [authorId]), 'closed')];
}
