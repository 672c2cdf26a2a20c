import {
  LANGUAGES,
  REMINDER_KINDS,
  type Member,
  type Priority,
  type ReminderKind,
  type TaskMessageKind,
} from '@crewline/domain';
import {translate} from '../../messages/translate';
import type {Directory} from '../../organisations/directory';
import type {SubmissionRow, TaskRow} from '../../records';
import {recordName, type AlertMessage} from '../messages';

/** How a device shows them. Never the record's own, which a task's owner may not know. They queue as low. */
export const FOLLOW_UP_PRIORITY: Priority = 'medium';

/** The rest are counted. */
const MOST_LISTED = 30;

const DAY_FORMATS = new Map(
  LANGUAGES.map(language => [
    language,
    new Intl.DateTimeFormat(language, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
  ]),
);

/** A delivery, and whom it is for. */
export interface Envelope {
  id: string;
  to: Member;
  directory: Directory;
  publicUrl: string;
}

/** Answers and the author's name stay out of reach. */
interface Subject {
  task: Pick<
    TaskRow,
    'id' | 'text' | 'state' | 'ownerId' | 'givenById' | 'dueOn'
  >;
  record: Pick<
    SubmissionRow,
    'id' | 'number' | 'originUnitId' | 'confidential' | 'openTasks'
  >;
}
export type WordedTask = Subject['task'];

export interface Reminder extends Pick<Subject, 'record'> {
  kind: ReminderKind;
  task: WordedTask | null;
  /** When the task is due, or the record last changed. */
  day: string;
  /** Only of a quiet record, which its recipient reads. */
  formName?: string;
}

function writeDay({language}: Member, day: string): string {
  return DAY_FORMATS.get(language)?.format(new Date(day)) ?? day;
}

function pathOf({task, record}: Pick<Reminder, 'task' | 'record'>): string {
  return task ? `/app/tasks/${task.id}` : `/app/submissions/${record.id}`;
}

function addressed(
  {id, to, directory}: Envelope,
  title: string,
): Omit<AlertMessage, 'body' | 'link'> {
  const organisation = directory.organisation.name;
  return {
    id,
    to,
    submissionId: null,
    priority: FOLLOW_UP_PRIORITY,
    subject: title,
    title,
    signature: translate(to.language)('alerts:sentFor', {organisation}),
  };
}

export function writeTaskMessage(
  envelope: Envelope,
  kind: TaskMessageKind,
  {task, record}: Subject,
): AlertMessage {
  const {to, directory, publicUrl} = envelope;
  const t = translate(to.language);
  const names = {
    text: task.text,
    giver: directory.chart.person(task.givenById)?.name ?? '',
    unit: directory.chart.unit(record.originUnitId)?.name ?? '',
    day: writeDay(to, task.dueOn),
    count: record.openTasks,
    context: task.ownerId === to.id ? task.state : '',
  };
  const news = t(`tasks:body.${kind}`, names);
  return {
    ...addressed(envelope, t(`tasks:title.${kind}`, names)),
    taskId: task.id,
    body: record.confidential ? news : `${t('tasks:what', names)} ${news}`,
    link: {label: t('tasks:open'), url: publicUrl + pathOf({task, record})},
  };
}

/** All of one person's reminders in one message, their own tasks first. */
export function writeReminders(
  envelope: Envelope,
  today: string,
  reminders: Reminder[],
): AlertMessage {
  const {to, directory, publicUrl} = envelope;
  const {chart} = directory;
  const t = translate(to.language);
  const rank = ({task, kind}: Reminder): number =>
    REMINDER_KINDS.indexOf(kind) -
    (task?.ownerId === to.id ? REMINDER_KINDS.length : 0);
  const listed = reminders
    .toSorted(
      (a, b) =>
        rank(a) - rank(b) ||
        a.day.localeCompare(b.day) ||
        (a.record.number ?? 0) - (b.record.number ?? 0),
    )
    .slice(0, MOST_LISTED);

  const links = listed.map(({kind, task, record, day, formName = ''}) => ({
    label: t(`tasks:line.${kind}`, {
      day: writeDay(to, day),
      text: task?.text ?? '',
      owner: (task && chart.person(task.ownerId)?.name) ?? '',
      form: recordName(to, record, formName),
      unit: chart.unit(record.originUnitId)?.name ?? '',
      context: record.confidential ? 'confidential' : '',
    }),
    url: publicUrl + pathOf({task, record}),
  }));
  const more = reminders.length - listed.length;
  const toTheRest = {
    label: t('tasks:reminders.more', {more}),
    url: `${publicUrl}/app/`,
  };
  const link = (more === 0 && links.pop()) || toTheRest;

  const counts = REMINDER_KINDS.flatMap(kind => {
    const count = reminders.filter(one => one.kind === kind).length;
    return count > 0 ? t(`tasks:reminders.${kind}`, {count}) : [];
  });
  const [firstTask, another] = reminders.flatMap(({task}) => task ?? []);
  const title = t('tasks:reminders.title', {day: writeDay(to, today)});
  return {
    ...addressed(envelope, title),
    ...(firstTask
      ? {taskId: another ? null : firstTask.id}
      : {submissionId: listed[0]?.record.id ?? null}),
    body: counts.join(' '),
    earlierLinks: links,
    link,
  };
}
