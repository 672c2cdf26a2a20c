import {
  highestPriority,
  isNews,
  LANGUAGES,
  type Language,
  type Member,
  type Priority,
  type PushMessage,
} from '@crewline/domain';
import type {Caller} from '../http/authentication';
import {composeMail, type Link} from '../messages/composeMail';
import {translate} from '../messages/translate';
import type {Directory} from '../organisations/directory';
import type {Mail} from '../senders';
import type {Services} from '../services';
import {withPlainPunctuation} from './channels/textAlphabet';
import type {SubmissionRow} from '../records';
import type {DeliveryRow} from './tables';

/** A delivery, with its record as it now stands. Answers and the author's name stay out of reach. */
export interface AlertFacts
  extends
    Pick<DeliveryRow, 'id' | 'submissionId' | 'kind'>,
    Pick<
      SubmissionRow,
      | 'number'
      | 'status'
      | 'priority'
      | 'unitId'
      | 'originUnitId'
      | 'overdue'
      | 'clockSuspect'
      | 'confidential'
    > {
  waiting: boolean;
  /** Where the record was when the delivery was planned. */
  fromUnitId: string;
  /** When it was written, on the organisation's clocks. PostgreSQL works it out, as for exports. */
  localTime: string;
  isThisYear: boolean;
}

/** An alert in its recipient's language, before it takes the shape of a channel. */
export interface AlertMessage {
  /** What its receipt will name. */
  id: string;
  submissionId: string | null;
  taskId?: PushMessage['taskId'];
  to: Member;
  priority: Priority;
  subject: string;
  title: string;
  body: string;
  signature: string;
  /** For an email about several things. */
  earlierLinks?: Link[];
  link: Link;
  isComment?: boolean;
}

function timeFormats(year?: 'numeric'): Map<Language, Intl.DateTimeFormat> {
  const options = {
    year,
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone: 'UTC',
  } as const;
  return new Map(
    LANGUAGES.map(one => [one, new Intl.DateTimeFormat(one, options)]),
  );
}
const WITHOUT_YEAR = timeFormats();
const WITH_YEAR = timeFormats('numeric');

/** What is true of the record now, which may not be what the delivery was planned for. */
function newsOf(facts: AlertFacts): {news: string; unitId: string} {
  const {kind, status, unitId, originUnitId} = facts;
  if (kind === 'lateComment') return {news: kind, unitId: originUnitId};
  if (!facts.waiting)
    return {
      news: status === 'closed' ? status : 'handled',
      unitId: originUnitId,
    };
  if (facts.overdue) return {news: 'overdue', unitId};
  if (kind === 'hop' || (kind === 'arrival' && status === 'submitted'))
    return {news: kind, unitId: facts.fromUnitId};
  if (kind === 'released' || kind === 'moved') return {news: kind, unitId};
  return {news: 'waiting', unitId};
}

/** What a record's form is called wherever a passer-by may see it. */
export function discreetName<Name>(
  {language}: Pick<Member, 'language'>,
  {confidential}: {confidential?: boolean},
  formName: Name,
): Name | string {
  return confidential ? translate(language)('alerts:confidential') : formName;
}

/** What a message calls a record, such as "Hazard #214". */
export function recordName(
  to: Pick<Member, 'language'>,
  record: Pick<SubmissionRow, 'confidential' | 'number'>,
  formName: string,
): string {
  const name = discreetName(to, record, formName);
  return record.number ? `${name} #${record.number}` : name;
}

export function writeAlert(
  {publicUrl}: Services,
  {chart, organisation}: Directory,
  to: Member,
  formName: string,
  facts: AlertFacts,
): AlertMessage {
  const t = translate(to.language);
  const {news, unitId} = newsOf(facts);
  const names = {
    priority: t(`alerts:priority.${facts.priority}`),
    form: recordName(to, facts, formName),
    unit: chart.unit(unitId)?.name ?? '',
    context: facts.confidential ? 'confidential' : '',
  };
  const format = (facts.isThisYear ? WITHOUT_YEAR : WITH_YEAR).get(to.language);
  const time = format?.format(new Date(facts.localTime)) ?? '';
  const when = t(facts.clockSuspect ? 'alerts:received' : 'alerts:written', {
    time,
  });
  const alert: AlertMessage = {
    id: facts.id,
    submissionId: facts.submissionId,
    to,
    priority: facts.priority,
    subject: t('alerts:subject', names),
    title: t('alerts:title', names),
    body: `${t(`alerts:news.${news}`, names)} ${when}`,
    signature: t('alerts:sentFor', {organisation: organisation.name}),
    isComment: facts.kind === 'lateComment' || undefined,
    link: {
      label: t('alerts:open'),
      url: `${publicUrl}/app/submissions/${facts.submissionId}`,
    },
  };
  if (!isNews(facts.kind)) return alert;

  const title = t(`alerts:update.${facts.kind}.title`, names);
  const body = t(`alerts:update.${facts.kind}.body`, {...names, time});
  // However serious the record, this is nothing to wake anyone for.
  return {...alert, priority: 'medium', subject: title, title, body};
}

export function withReplyCode(
  message: AlertMessage,
  code: string,
): AlertMessage {
  const reply = translate(message.to.language)('alerts:reply', {code});
  return {...message, body: `${message.body} ${reply}`};
}

/** One text in place of several to the same person. */
export function writeSummary(
  {publicUrl}: Services,
  messages: [AlertMessage, ...AlertMessage[]],
): AlertMessage {
  const [first] = messages;
  const t = translate(first.to.language);
  const priorities = messages.map(({priority}) => priority);
  const count = priorities.filter(priority => priority === 'critical').length;
  return {
    ...first,
    submissionId: null,
    priority: highestPriority('high', priorities),
    title: t('alerts:summary.title', {reports: messages.length}),
    body: t('alerts:summary.critical', {count}),
    link: {label: t('alerts:openAlerts'), url: `${publicUrl}/app/alerts`},
  };
}

/** As long as a real alert, with a link at its end, so that it shows a gateway that cuts texts short. */
export function writeTestMessage(
  {publicUrl}: Services,
  {member, directory}: Caller,
): AlertMessage {
  const t = translate(member.language);
  const organisation = directory.organisation.name;
  return {
    id: crypto.randomUUID(),
    submissionId: null,
    to: member,
    priority: 'high',
    subject: t('alerts:test.title'),
    title: t('alerts:test.title'),
    body: t('alerts:test.body', {organisation}),
    signature: t('alerts:sentFor', {organisation}),
    link: {label: t('alerts:openAlerts'), url: `${publicUrl}/app/alerts`},
  };
}

export function asMail(message: AlertMessage): Mail {
  const {to, subject, title, body, signature, earlierLinks, link} = message;
  return composeMail({
    to: to.email,
    subject,
    paragraphs: [title, body, signature],
    earlierLinks,
    link,
  });
}

export function asText({title, body, link}: AlertMessage): string {
  return `${withPlainPunctuation(`${title}. ${body}`)} ${link.url}`;
}

export function asPush(message: AlertMessage): PushMessage {
  const {id, submissionId, to, priority, title, body, isComment} = message;
  return {
    type: 'push',
    deliveryId: id,
    orgId: to.orgId,
    submissionId,
    taskId: message.taskId,
    priority,
    title,
    body,
    isComment,
  };
}
