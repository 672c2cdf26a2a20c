import type {NextAlert} from '@crewline/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import {dotted} from '../../../lib/lists';
import type {WhyUntold} from './entries';
import {
  groupedBy,
  mayHaveArrived,
  reached,
  resultOf,
  type Message,
} from './messages';
import type {Line, Wording} from './wording';

const OUTCOME_LOOKS = {
  alerted: {icon: BellRing, tone: 'on-done'},
  reminded: {icon: BellRing, tone: 'on-done'},
  alerting: {icon: Bell, tone: 'soft'},
  notYet: {icon: Bell, tone: 'on-high'},
  unsure: {icon: Bell, tone: 'on-high'},
  calledOff: {icon: BellOff, tone: 'soft'},
  unreached: {icon: BellOff, tone: 'error'},
  alertFor: {icon: Bell, tone: 'soft'},
} as const;

const LATE_MS = 60_000;

/** The line bears the time of the first try, so a message that was held up needs its own. */
function wentLate(message: Message): message is Message & {sentAt: string} {
  const {at, sentAt} = message;
  return sentAt !== null && Date.parse(sentAt) - Date.parse(at) >= LATE_MS;
}

/** "Jo Park (Crew 4)": with the nearest unit on the record's path where they hold a role. */
function placedName(
  {memberId, memberName}: Message,
  {chart, record}: Wording,
): string {
  const roles = chart?.person(memberId)?.roles ?? [];
  const unit = chart
    ?.pathUp(record.originUnitId)
    .find(({id}) => roles.some(({unitId}) => unitId === id));
  return unit ? `${memberName} (${unit.name})` : memberName;
}

/** Nobody counts as alerted until one channel has got through. */
function outcomeOf(
  messages: [Message, ...Message[]],
  {record}: Wording,
): keyof typeof OUTCOME_LOOKS {
  const [{kind, memberId, occasion}] = messages;
  if (messages.some(reached)) {
    const knew = record.deliveries.some(
      one =>
        one.memberId === memberId && one.occasion < occasion && reached(one),
    );
    return kind === 'reminder' && knew ? 'reminded' : 'alerted';
  }
  const pending = messages.filter(({state}) => state === 'pending');
  if (pending.length > 0)
    return pending.every(({cause}) => cause) ? 'notYet' : 'alerting';
  // A state that is newer than this app.
  if (messages.some(({state}) => state !== 'failed' && state !== 'skipped'))
    return 'alertFor';
  if (messages.some(mayHaveArrived)) return 'unsure';
  return messages.some(
    ({cause}) => cause === 'not_needed' || cause === 'replaced',
  )
    ? 'calledOff'
    : 'unreached';
}

/** Adds who was told of the comment or closing at this time. Whatever became of the messages, it is under their Alerts. */
export function withNews(line: Line, at: string, {t, record}: Wording): Line {
  const news = record.news.filter(one => one.at === at);
  const told = groupedBy(news, ({memberId}) => memberId).map(messages => {
    const states = messages.map(({state}) => state);
    const unreached = states.includes('pending') ? 'telling' : 'onlyInApp';
    return dotted(
      t(`history.${messages.some(reached) ? 'told' : unreached}`, {
        name: messages[0].memberName,
      }),
      states.includes('read') && t('delivery.opened'),
    );
  });
  return {...line, detail: dotted(line.detail, ...told)};
}

export function alertLine(
  messages: [Message, ...Message[]],
  wording: Wording,
): Line {
  const {t, when} = wording;
  const [first] = messages;
  const outcome = outcomeOf(messages, wording);
  const opened = messages.some(({state}) => state === 'read');
  const tried = messages.filter(({state}) => state !== 'skipped');
  const isPlain = (one: Message): boolean => !one.cause && !wentLate(one);
  // A skipped channel is only news when it explains why they were not told.
  const skipped =
    messages.some(reached) || outcome === 'alerting'
      ? []
      : messages.filter(({state}) => state === 'skipped');

  return {
    ...OUTCOME_LOOKS[outcome],
    title: t(`history.${outcome}`, {name: placedName(first, wording)}),
    detail: [
      dotted(when(first.at), opened && t('delivery.opened')),
      dotted(...tried.filter(isPlain).map(one => resultOf([one], t))),
      ...tried
        .filter(one => !isPlain(one))
        .map(one =>
          dotted(resultOf([one], t), wentLate(one) && when(one.sentAt)),
        ),
      ...groupedBy(skipped, ({cause}) => cause).map(alike =>
        resultOf(alike, t),
      ),
    ]
      .filter(Boolean)
      .join('\n'),
  };
}

export function untoldLine(why: WhyUntold, {t}: Wording): Line {
  return {
    icon: BellOff,
    tone: why === 'nobody' ? 'error' : 'soft',
    title: t('history.untold'),
    detail: t(`history.${why}`),
  };
}

export function nextAlertLine(
  next: NextAlert,
  {t, record, until}: Wording,
): Line {
  const names = next.memberNames.join(', ');
  // The hourly and daily reminders go to every level at once.
  const spansUnits = next.kind === 'reminder' && next.memberNames.length > 1;
  const name = spansUnits
    ? names
    : `${names} (${next.unitName ?? t('hop.admins')})`;
  const step = next.kind === 'reminder' ? 'nextReminder' : 'nextAlert';
  const usual =
    record.status === 'escalated' ? 'unlessTaken' : 'unlessAcknowledged';
  return {
    icon: Timer,
    tone: 'on-high',
    title: t(`history.${step}`, {name, span: until(next.at)}),
    detail: t(`history.${record.unsent ? 'unlessSent' : usual}`),
  };
}
