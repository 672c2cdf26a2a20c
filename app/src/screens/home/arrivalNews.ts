import {
  isFiled,
  isSerious,
  priorityRank,
  type Submission,
} from '@crewline/domain';
import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import type {ShownDetail} from '../../core/shownRecord';
import {dotted} from '../../lib/lists';
import {recordName} from '../../lib/recordName';
import {
  groupedBy,
  mayHaveArrived,
  messagesOf,
  reached,
  type Message,
} from '../submissions/history/messages';

const NEWS_FOR_MS = 3600_000;
const ARRIVED_TOGETHER_MS = 60_000;

export interface ArrivalNews {
  /** `unreached`: someone should have been alerted, and nobody is known to be. */
  state: 'arrived' | 'alerting' | 'reached' | 'unreached';
  title: string;
  detail: string;
  advice?: string;
}

const timeOf = (instant: string): string => dayjs(instant).format('HH:mm');

/** My last report of the past hour. Of several that arrived together, the most urgent. `own` is newest first. */
export function lastArrival(
  own: readonly Submission[],
  nowMs: number,
): Submission | undefined {
  const ageOf = ({submittedAt}: Submission): number =>
    nowMs - Date.parse(submittedAt);
  const [newest] = own;
  if (!newest || ageOf(newest) > NEWS_FOR_MS) return undefined;
  return own
    .filter(row => ageOf(row) - ageOf(newest) < ARRIVED_TOGETHER_MS)
    .filter(({status}) => status !== 'withdrawn')
    .sort(
      (a, b) =>
        Number(isFiled(a)) - Number(isFiled(b)) ||
        priorityRank(b.priority) - priorityRank(a.priority) ||
        ageOf(a) - ageOf(b),
    )[0];
}

/** Who knows of a report. Only a message that got through counts. */
export function arrivalNews(
  record: ShownDetail,
  t: TFunction<'home'>,
  resultOf: (message: Message) => string,
): ArrivalNews {
  const arrivedAt = t('arrival.at', {time: timeOf(record.submittedAt)});
  const news = (
    state: ArrivalNews['state'],
    title: string,
    advice?: string,
  ): ArrivalNews => ({
    state,
    title,
    detail: dotted(recordName(record), arrivedAt),
    advice,
  });
  if (isFiled(record))
    return news('arrived', t('arrival.filed'), t('arrival.filedAdvice'));
  // A receipt holds no history, and so says nothing of alerts.
  if (record.events.length === 0) return news('arrived', t('arrival.arrived'));

  const messages = messagesOf(record).filter(
    ({memberId}) => memberId !== record.authorId,
  );
  const through = messages.filter(reached);
  const [first, second, ...more] = groupedBy(through, ({memberId}) => memberId);
  if (first) {
    const best = first.find(({deliveredAt}) => deliveredAt) ?? first[0];
    const time = timeOf(best.deliveredAt ?? best.sentAt ?? best.at);
    const names = {
      name: best.memberName,
      second: second?.[0].memberName,
      more: more.length,
    };
    const who = more.length > 0 ? 'many' : second ? 'two' : 'one';
    return {
      state: 'reached',
      title: t(`arrival.reached.${who}`, names),
      detail: dotted(
        recordName(record),
        second
          ? arrivedAt
          : t('arrival.resultAt', {result: resultOf(best), time}),
      ),
    };
  }
  // Not only whoever has it: after an escalation, nobody does.
  const response = record.events.findLast(
    ({byMemberId}) => byMemberId !== record.authorId,
  );
  if (response)
    return news('reached', t('arrival.seen', {name: response.byName}));
  if (messages.some(({state, cause}) => state === 'pending' && !cause))
    return news('alerting', t('arrival.arrived'), t('arrival.alerting'));
  if (messages.length === 0 && !isSerious(record.priority)) {
    const waits = t(
      record.confidential ? 'arrival.routineConfidential' : 'arrival.routine',
    );
    return news(
      'arrived',
      t('arrival.arrived'),
      record.waiting ? waits : undefined,
    );
  }
  return news(
    'unreached',
    t(messages.some(mayHaveArrived) ? 'arrival.unsure' : 'arrival.unreached'),
    t(record.confidential ? 'arrival.tellItsReaders' : 'arrival.tellThem'),
  );
}
