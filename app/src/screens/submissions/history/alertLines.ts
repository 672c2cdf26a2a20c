import type {Delivery, NextAlert} from '@crewline/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import {dotted} from '../../../lib/lists';
import type {Line, Wording} from './wording';

/** "Text sent", "Text failed (No phone number)" */
export function deliveryResult(
  {channel, state, cause}: Delivery,
  t: Wording['t'],
): string {
  const words = {channel: t(`common:channel.${channel}`)};
  if (state === 'pending' && cause)
    return t(
      cause === 'device_away' ? 'delivery.away' : 'delivery.retrying',
      words,
    );
  // Reading is known of the person, not of one channel.
  const result = t(`delivery.${state === 'read' ? 'sent' : state}`, words);
  return state === 'failed' && cause
    ? `${result} (${t(`cause.${cause}`)})`
    : result;
}

/** "Jo Park (Crew 4)": with the nearest unit on the record's path where they hold a role. */
function placedName(
  {memberId, memberName}: Delivery,
  {chart, record}: Wording,
): string {
  const roles = chart?.person(memberId)?.roles ?? [];
  const unit = chart
    ?.pathUp(record.originUnitId)
    .find(({id}) => roles.some(({unitId}) => unitId === id));
  return unit ? `${memberName} (${unit.name})` : memberName;
}

/** Nobody counts as alerted until one channel has been accepted. */
export function alertLine(
  deliveries: [Delivery, ...Delivery[]],
  wording: Wording,
): Line {
  const {t, when} = wording;
  const [first] = deliveries;
  const name = placedName(first, wording);
  const opened = deliveries.some(({state}) => state === 'read');
  const results = (failed: boolean): string[] =>
    deliveries
      .filter(({state}) => (state === 'failed') === failed)
      .map(delivery => deliveryResult(delivery, t));
  const detail = [
    dotted(when(first.at), opened && t('delivery.opened')),
    dotted(...results(false)),
    ...results(true),
  ]
    .filter(Boolean)
    .join('\n');

  if (deliveries.some(({state}) => state === 'sent' || state === 'read')) {
    const told = first.kind === 'reminder' ? 'reminded' : 'alerted';
    return {
      icon: BellRing,
      tone: 'on-done',
      title: t(`history.${told}`, {name}),
      detail,
    };
  }
  const underWay = deliveries.some(({state}) => state === 'pending');
  return deliveries.every(({state}) => state === 'failed')
    ? {
        icon: BellOff,
        tone: 'error',
        title: t('history.unreached', {name}),
        detail,
      }
    : {
        icon: Bell,
        tone: 'soft',
        title: t(underWay ? 'history.alerting' : 'history.alertFor', {name}),
        detail,
      };
}

export function nextAlertLine(
  next: NextAlert,
  {t, record, until}: Wording,
): Line {
  const name = `${next.memberNames.join(', ')} (${next.unitName ?? t('hop.admins')})`;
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
