import {
  answersSchema,
  confidentialUnitId,
  excerptOf,
  glanceAt,
  isConfidential,
  locationOf,
  photoKeysOf,
  submissionSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../../api/http/loose';
import {withoutHistory, type ShownRecord, type Viewer} from '../../shownRecord';
import {envelopeSchema, formCopySchema} from '../storage/format';
import {
  fileIdsIn,
  imagesIn,
  mapImages,
  withoutImages,
} from '../storage/imageIds';
import {hasId, type Command, type SendParts} from './command';
import type {QueuedPhotos} from './photos';
import {fullSizesOf, sendWithImages} from './withImages';

const schema = envelopeSchema.extend({
  kind: z.literal('report'),
  form: formCopySchema,
  /** Of the form's questions. */
  fingerprint: z.string().optional(),
  unitId: z.string(),
  answers: answersSchema,
  /** Media keys of the images that are done, by file id. */
  uploads: z.record(z.string(), z.string()),
  createdAt: z.string(),
  /** It was dated on a corrected clock, and nothing tells whether that had been put right by then. */
  clockSuspect: z.boolean().optional(),
  /** A draft of this id and revision is a leftover of this report. */
  draftRevision: z.number(),
  /** True until its request is about to leave. Without it, one may have. */
  neverSent: z.boolean().optional(),
  /** Its author took it back after a request may have left, so no other one does. */
  takenBack: z.boolean().optional(),
  /** It had arrived, and is going again because the server no longer has it. */
  lostByServer: z.boolean().optional(),
});
export type QueuedReport = z.infer<typeof schema>;

const arrivalSchema = z.looseObject({filledAt: z.string()});

function send(
  item: QueuedReport,
  parts: SendParts<QueuedReport>,
): Promise<unknown> {
  const {id, form, unitId, answers, uploads, createdAt, queuedAt} = item;
  const {api, runtime, leave} = parts;

  async function request(keyOf: (fileId: string) => string): Promise<unknown> {
    await leave();
    return api.putReport(id, {
      templateId: form.id,
      templateVersion: form.version,
      fingerprint: item.fingerprint,
      unitId,
      sendToUnitId: form.sendToUnitId ?? undefined,
      answers: mapImages(form.fields, answers, keyOf),
      createdAt,
      filledAt: queuedAt,
      clockSuspect: item.clockSuspect,
      deviceNow: new Date(runtime.now()).toISOString(),
    });
  }

  async function findArrival(): Promise<unknown> {
    const path = `/submissions/${id}`;
    const record = await api.get({schema: arrivalSchema, path});
    return Date.parse(record.filledAt) === Date.parse(queuedAt) && record;
  }

  const images = imagesIn(form.fields, answers);
  return sendWithImages({images, uploads, request, findArrival}, parts);
}

export function queuedAsRecord(
  item: QueuedReport,
  {me, chart, forms}: Viewer,
): ShownRecord {
  const {id, form, answers, createdAt, queuedAt, attention} = item;
  const live = forms?.find(one => one.id === form.id);
  const sendToUnitId = confidentialUnitId(form, live);
  const confidential = sendToUnitId !== null;
  const unitId = sendToUnitId ?? item.unitId;
  const unitName = chart?.unit(unitId)?.name ?? '';
  return {
    id,
    orgId: me.orgId,
    templateId: form.id,
    templateVersion: form.version,
    templateName: form.name,
    confidential,
    unitId,
    unitName,
    originUnitId: unitId,
    originUnitName: unitName,
    authorId: me.memberId,
    authorName: me.name,
    answers,
    ...glanceAt(form.fields, answers, confidential),
    location: locationOf(form.fields, answers),
    photoKeys: photoKeysOf(form.fields, answers),
    priority: form.defaultPriority,
    status: 'queued',
    waiting: false,
    waitingSince: null,
    overdue: false,
    handlerId: null,
    handlerName: null,
    clockSuspect: false,
    createdAt,
    filledAt: queuedAt,
    submittedAt: queuedAt,
    updatedAt: queuedAt,
    unsent: true,
    needsAttention: attention !== null,
  };
}

export const report: Command<QueuedReport, 'report', QueuedPhotos> = {
  schema,
  goesFirst: false,
  lane: ({form, answers}) =>
    photoKeysOf(form.fields, answers).length > 0 ? 'pictures' : 'words',
  summary: ({id, form, answers}) => ({
    record: {
      id,
      templateName: form.name,
      confidential: isConfidential(form),
      priority: form.defaultPriority,
    },
    name: 'report',
    words: excerptOf(form.fields, answers),
  }),
  files: ({form, answers}) => fileIdsIn(form.fields, answers),
  without: (item, fileIds) => ({
    ...item,
    answers: withoutImages(item.form.fields, item.answers, fileIds),
  }),
  send,
  isReceipt: hasId,
  sequel: (item, parts) =>
    fullSizesOf(
      item,
      report.summary(item),
      imagesIn(item.form.fields, item.answers),
      parts,
    ),
  again: item => ({...item, uploads: {}, neverSent: false, lostByServer: true}),
  news({form}, reply) {
    const row = loose(submissionSchema).safeParse(reply).data;
    return {record: row && {...row, ...withoutHistory(form.fields)}};
  },
  // After a lost reply the server has it too.
  show: (item, record, viewer) => record ?? queuedAsRecord(item, viewer),
};
