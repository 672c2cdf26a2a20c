import type {Action, Comment, Reassignment} from '@crewline/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo from 'lucide-react-native/icons/undo-2';
import {summaryOf} from '../../../core/outbox/commands';
import {dotted} from '../../../lib/lists';
import {alertLine, nextAlertLine, untoldLine, withNews} from './alertLines';
import type {HistoryEntry} from './entries';
import type {Line, Wording} from './wording';

const EVENT_LOOKS: Record<Action, Pick<Line, 'icon' | 'tone'>> = {
  acknowledge: {icon: Check, tone: 'action'},
  take: {icon: Check, tone: 'action'},
  escalate: {icon: ArrowUp, tone: 'on-high'},
  close: {icon: CircleCheck, tone: 'on-done'},
  withdraw: {icon: Undo, tone: 'soft'},
};

function eventLine(
  {event, takenFrom}: HistoryEntry & {kind: 'event'},
  {t, chart, record, when}: Wording,
): Line {
  // The arrival has entries of its own.
  const action = event.action as Action;
  // The chart of someone who has moved on lacks their old units.
  const named = {
    [record.originUnitId]: record.originUnitName,
    [record.unitId]: record.unitName,
  };
  const unitName = (id: string | null): string =>
    (id && (chart?.unit(id)?.name ?? named[id])) ?? t('history.anotherUnit');
  return {
    ...(EVENT_LOOKS[action] ?? {icon: Pencil, tone: 'soft'}),
    title:
      takenFrom !== null
        ? t('event.takeOver', {name: event.byName, from: takenFrom})
        : t(`event.${action}`, {
            name: event.byName,
            from: unitName(event.fromUnitId),
            to: unitName(event.toUnitId),
          }),
    quote: event.note,
    detail: dotted(
      when(event.at),
      action === 'escalate' &&
        t('history.priorityNow', {
          priority: t(`common:priority.${event.priority}`),
        }),
    ),
  };
}

function commentLine(
  {authorName, text, at, late}: Comment,
  {t, when}: Wording,
): Line {
  return {
    icon: MessageSquare,
    tone: late ? 'on-high' : 'soft',
    title: t('history.commented', {name: authorName}),
    quote: text,
    detail: dotted(when(at), late && t('history.late')),
  };
}

function reassignmentLine(
  {kind, at, memberName, fromUnitName: from, toUnitName: to}: Reassignment,
  {t, when}: Wording,
): Line {
  return {
    icon: Hourglass,
    tone: 'on-high',
    title: t(`reassignment.${kind}`, {name: memberName, from, to}),
    detail: when(at),
  };
}

export function lineOf(entry: HistoryEntry, wording: Wording): Line {
  const {t, record, when} = wording;
  const detail = when(entry.at);
  const name = record.authorName;

  switch (entry.kind) {
    case 'written':
      return {
        icon: record.clockSuspect ? ClockAlert : Smartphone,
        tone: record.clockSuspect ? 'on-high' : 'soft',
        title: t('history.written', {name}),
        detail: dotted(
          detail,
          record.clockSuspect && t('history.suspectClock'),
        ),
      };
    case 'received':
    case 'receivedAtOnce':
      return {
        icon: CloudCheck,
        tone: 'on-done',
        title: t(`history.${entry.kind}`, {name}),
        detail,
      };
    case 'event':
      return withNews(eventLine(entry, wording), entry.at, wording);
    case 'reassignment':
      return reassignmentLine(entry.reassignment, wording);
    case 'untold':
      return untoldLine(entry.why, wording);
    case 'alert':
      return alertLine(entry.messages, wording);
    case 'comment':
      return withNews(commentLine(entry.comment, wording), entry.at, wording);
    case 'task':
      return wording.taskLine(entry.event, entry.text);
    case 'overdue':
      return {
        icon: ClockAlert,
        tone: 'error',
        title: t('progress.overdue'),
        detail: t('history.overdue'),
      };
    case 'unsent': {
      const mine = summaryOf(entry.item);
      return {
        icon: CloudOff,
        tone: 'on-medium',
        title: t(`mine.${mine.name}`),
        quote: mine.words,
        detail: dotted(detail, t('progress.unsent')),
      };
    }
    case 'next':
      return nextAlertLine(entry.next, wording);
  }
}
