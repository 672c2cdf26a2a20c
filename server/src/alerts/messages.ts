import type {Language, Member, Priority, PushMessage} from '@crewline/domain';
import {LRUCache} from 'lru-cache';
import type {Caller} from '../http/authentication';
import {composeMail} from '../messages/composeMail';
import {translate} from '../messages/translate';
import type {Mail} from '../senders';
import type {Services} from '../services';
import {formOf} from '../templates/formOf';
import type {SubmissionRow} from '../submissions/tables';
import type {DeliveryRow} from './tables';

/** Read from `deliveries` joined to `submissions` and `organisations`. Answers and author stay out of reach. */
export const MESSAGE_COLUMNS = [
  'deliveries.id',
  'deliveries.orgId',
  'deliveries.unitId',
  'deliveries.priority',
  'submissionId',
  'memberId',
  'kind',
  'templateId',
  'templateVersion',
  'filledAt',
  'submittedAt',
  'clockSuspect',
  'revision',
] as const;

type Unqualified<Column> = Column extends `${string}.${infer Name}`
  ? Name
  : Column;
export type MessageSource = Pick<
  DeliveryRow & SubmissionRow & {revision: string},
  Unqualified<(typeof MESSAGE_COLUMNS)[number]>
>;

/** An alert in its recipient's language, before it takes the shape of a channel. */
export interface AlertMessage {
  deliveryId: string;
  submissionId: string | null;
  to: Member;
  priority: Priority;
  subject: string;
  title: string;
  body: string;
  signature: string;
  link?: {label: string; url: string};
}

// Making a format costs far more than using it.
const timeFormats = new LRUCache<
  string,
  Intl.DateTimeFormat,
  {language: Language; timeZone: string}
>({
  max: 100,
  memoMethod: (_key, _stale, {context: {language, timeZone}}) =>
    new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    }),
});

export async function writeAlert(
  services: Services,
  source: MessageSource,
): Promise<AlertMessage> {
  const {chart, organisation} = await services.directories.at(
    source.orgId,
    source.revision,
  );
  const form = await formOf(services, source);
  const to = chart.person(source.memberId);
  if (!to) throw new Error(`Delivery ${source.id} names an unknown member`);

  const {language} = to;
  const {timeZone} = organisation;
  const t = translate(language);
  const names = {
    priority: t(`alerts:priority.${source.priority}`),
    form: form.name,
    unit: chart.unit(source.unitId)?.name ?? '',
  };
  const {format} = timeFormats.memo(`${language} ${timeZone}`, {
    context: {language, timeZone},
  });
  const when = source.clockSuspect
    ? t('alerts:received', {time: format(new Date(source.submittedAt))})
    : t('alerts:written', {time: format(new Date(source.filledAt))});
  return {
    deliveryId: source.id,
    submissionId: source.submissionId,
    to,
    priority: source.priority,
    subject: t('alerts:subject', names),
    title: t('alerts:title', names),
    body: `${t(`alerts:occasion.${source.kind}`, names)} ${when}`,
    signature: t('alerts:sentFor', {organisation: organisation.name}),
    link: {
      label: t('alerts:open'),
      url: `${services.publicUrl}/app/submissions/${source.submissionId}`,
    },
  };
}

export function writeTestMessage({member, directory}: Caller): AlertMessage {
  const t = translate(member.language);
  const organisation = directory.organisation.name;
  return {
    deliveryId: crypto.randomUUID(),
    submissionId: null,
    to: member,
    priority: 'high',
    subject: t('alerts:test.title'),
    title: t('alerts:test.title'),
    body: t('alerts:test.body', {organisation}),
    signature: t('alerts:sentFor', {organisation}),
  };
}

export function asMail(message: AlertMessage): Mail {
  const {to, subject, title, body, signature, link} = message;
  return composeMail({
    to: to.email,
    subject,
    paragraphs: [title, body, signature],
    link,
  });
}

export function asText({title, body, link}: AlertMessage): string {
  return link ? `${title}. ${body} ${link.url}` : `${title}. ${body}`;
}

export function asPush(message: AlertMessage): PushMessage {
  const {deliveryId, submissionId, to, priority, title, body} = message;
  return {
    type: 'push',
    deliveryId,
    orgId: to.orgId,
    submissionId,
    priority,
    title,
    body,
  };
}
