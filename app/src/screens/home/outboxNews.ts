import {
  chainLevels,
  priorityRank,
  type Contact,
  type Membership,
  type OrgChart,
} from '@crewline/domain';
import type {TFunction} from 'i18next';
import {isStillTried} from '../../core/outbox/commands';
import {isUploadHeldUp} from '../../core/outbox/commands/command';
import {canGoWithoutImages} from '../../core/outbox/repairs';
import type {OutboxView} from '../../core/outbox/outboxView';
import type {FormCopy} from '../../core/outbox/storage/format';
import type {OnceLeft} from '../../device/ports';

type Words = TFunction<['home', 'common']>;

export interface OutboxNews {
  /** `stuck` will not clear without its owner. */
  state: 'unreadable' | 'stuck' | 'waiting' | 'sending' | 'empty';
  title: string;
  message: string;
  /** There is, or may be, a report that nobody knows of. */
  worthACall: boolean;
}

/** All that is left is the full-size photos of reports that have arrived. */
function photoNews({photos, photoCount}: OutboxView, t: Words): OutboxNews {
  const arrived = photos.some(({item}) => item.task)
    ? t('outbox.arrivedAny')
    : t('outbox.arrived', {count: photos.length});
  const news = (state: OutboxNews['state'], message: string): OutboxNews => ({
    state,
    title: t('outbox.photos', {count: photoCount}),
    message,
    worthACall: false,
  });
  if (photos.some(({item}) => item.attention))
    return news('stuck', `${arrived} ${t('outbox.photosStuck')}`);
  const sending = photos.some(({state}) => state === 'sending');
  return news(sending ? 'sending' : 'waiting', arrived);
}

function presentNews(
  outbox: OutboxView,
  receivedIds: readonly string[],
  t: Words,
): OutboxNews {
  const {status, entries, reports, damaged, count, photoCount} = outbox;
  if (status === 'failed') {
    return {
      state: 'unreadable',
      title: t('outbox.unreadableTitle'),
      message: t('outbox.unreadable'),
      worthACall: true,
    };
  }
  if (count === 0 && photoCount > 0) return photoNews(outbox, t);
  if (count === 0) {
    return {
      state: 'empty',
      title: t('outbox.emptyTitle'),
      message: t('outbox.empty'),
      worthACall: false,
    };
  }

  const title = t(
    reports.length === count ? 'outbox.reports' : 'outbox.items',
    {count},
  );
  // A list from before a restore still holds what the server has lost.
  const toArrive = reports.filter(
    ({item: {id, attention, lostByServer, takenBack}}) =>
      !takenBack && (attention || lostByServer || !receivedIds.includes(id)),
  );
  const untold = toArrive.some(({item}) => !item.lostByServer);
  const stuck =
    damaged.length + entries.filter(({item}) => !isStillTried(item)).length;
  const blocked = reports.filter(
    ({item}) => item.attention && isUploadHeldUp(item.attention),
  );
  const news = (state: OutboxNews['state'], sentence: string): OutboxNews => ({
    state,
    title,
    message: untold ? `${t('outbox.untold')} ${sentence}` : sentence,
    worthACall: untold || damaged.length > 0,
  });

  if (stuck > 0) return news('stuck', t('outbox.stuck', {count: stuck}));
  if (blocked.length > 0) {
    const canGo = blocked.every(({item}) => canGoWithoutImages(item));
    return news('stuck', t(canGo ? 'outbox.blocked' : 'outbox.blockedNeeded'));
  }
  if (entries.some(({state}) => state === 'sending'))
    return news('sending', t('outbox.sending'));
  if (toArrive.length > 0) return news('waiting', t('outbox.saved', {count}));
  return news(
    'waiting',
    t(reports.length === count ? 'outbox.unconfirmed' : 'outbox.responses'),
  );
}

/** What Home says of the outbox. `receivedIds` are reports that the server lists, though its reply was lost. */
export function outboxNews(
  outbox: OutboxView,
  receivedIds: readonly string[],
  onceLeft: OnceLeft,
  t: Words,
): OutboxNews {
  const news = presentNews(outbox, receivedIds, t);
  if (news.state !== 'waiting' && news.state !== 'sending') return news;
  const outlook = t(`common:onceLeft.${onceLeft}`);
  return {...news, message: `${news.message} ${outlook}`};
}

/** The nearest leader with a phone, going up from the unit of the most urgent queued report. */
export function personToCall(
  chart: OrgChart,
  {reports}: OutboxView,
  me: Pick<Membership, 'memberId' | 'primaryUnitId'>,
  confidentialUnitOf: (form: FormCopy) => string | null = () => null,
): Contact | undefined {
  const [mostUrgent] = reports
    .map(({item}) => item)
    .sort(
      (a, b) =>
        priorityRank(b.form.defaultPriority) -
        priorityRank(a.form.defaultPriority),
    );
  const unitId = mostUrgent
    ? (confidentialUnitOf(mostUrgent.form) ?? mostUrgent.unitId)
    : me.primaryUnitId;
  if (unitId === null) return undefined;
  const [nearest] = chainLevels(
    chart,
    unitId,
    ({id, phone}) => id !== me.memberId && phone !== null,
  );
  return nearest?.people[0];
}
