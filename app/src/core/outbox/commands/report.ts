import {
  answersSchema,
  excerptOf,
  isConfidential,
  flagSummaryOf,
  locationOf,
  photoKeysOf,
  submissionSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {isRefusal} from '../../../api/http/apiError';
import {loose} from '../../../api/http/loose';
import {UploadBlocked} from '../../../api/upload';
import type {FileStore} from '../../../device/ports';
import {withoutHistory, type ShownRecord, type Viewer} from '../../shownRecord';
import {envelopeSchema, formCopySchema} from '../storage/format';
import {
  fileIdsIn,
  findLost,
  imagesIn,
  mapImages,
  smallCopyOf,
  withoutImages,
  type HeldImage,
} from '../storage/imageIds';
import {
  blameImages,
  hasId,
  Unsendable,
  type Command,
  type SendParts,
} from './command';
import type {QueuedPhotos} from './photos';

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

/** `firstId` is the file that goes before the record: the small copy, or else the image itself. */
type ImageToSend = HeldImage & {firstId: string};

function imagesToSend(
  files: FileStore,
  {form, answers}: QueuedReport,
): Promise<ImageToSend[]> {
  return Promise.all(
    imagesIn(form.fields, answers).map(async image => {
      const smallId = smallCopyOf(image.fileId);
      const firstId = (await files.has(smallId)) ? smallId : image.fileId;
      return {...image, firstId};
    }),
  );
}

/** The files without which the report cannot be sent. */
export async function copiesSent(
  files: FileStore,
  item: QueuedReport,
): Promise<string[]> {
  return (await imagesToSend(files, item)).map(({firstId}) => firstId);
}

/** Uploads the small copies and signatures that are not done yet, then sends the record. */
async function send(
  item: QueuedReport,
  {
    api,
    files,
    runtime,
    note,
    leave,
    onProgress,
    signal,
  }: SendParts<QueuedReport>,
): Promise<unknown> {
  const {id, form, unitId, answers, createdAt, queuedAt} = item;
  const images = await imagesToSend(files, item);
  const uploads = {...item.uploads};

  async function upload(
    {fileId, firstId, type}: ImageToSend,
    done: number,
  ): Promise<void> {
    const total = images.length;
    const tell = (part: number): void =>
      onProgress({done, total, fraction: (done + part) / total});
    tell(0);
    const isSmall = firstId !== fileId;
    const full = isSmall ? await files.measure(fileId) : null;
    uploads[fileId] = await api.uploads.image(
      {fileId: firstId, type, signal, onProgress: tell},
      {
        smallCopyOf: isSmall ? fileId : undefined,
        fullBytes: full?.bytes,
        fullSha256: full?.sha256,
      },
    );
    tell(1);
    await note({uploads: {...uploads}});
  }

  async function put(): Promise<unknown> {
    await leave();
    return api.putReport(id, {
      templateId: form.id,
      templateVersion: form.version,
      fingerprint: item.fingerprint,
      unitId,
      answers: mapImages(
        form.fields,
        answers,
        fileId => uploads[fileId] ?? fileId,
      ),
      createdAt,
      filledAt: queuedAt,
      clockSuspect: item.clockSuspect,
      deviceNow: new Date(runtime.now()).toISOString(),
    });
  }

  async function uploadAndPut(): Promise<unknown> {
    const pending = images.filter(({fileId}) => !uploads[fileId]);
    const lost = await findLost(
      files,
      pending.map(({firstId}) => firstId),
    );
    if (lost.length > 0) {
      const message = 'An image is no longer on this device.';
      throw new Unsendable('image_lost', message, lost);
    }

    let done = images.length - pending.length;
    // The images after a blocked one are tried too, so that the person is asked only once.
    let block: UploadBlocked | undefined;
    for (const image of pending) {
      await upload(image, done++).catch((error: unknown) => {
        if (error instanceof UploadBlocked) block = error;
        if (!block) throw blameImages(error, [image.fileId]);
      });
    }
    const unsent = pending
      .map(({fileId}) => fileId)
      .filter(fileId => !uploads[fileId]);
    if (block) throw blameImages(block, unsent);

    return put();
  }

  /** A deactivated member's upload is refused in silence. Only the report itself tells the admins. */
  async function putIfDeactivated(error: unknown): Promise<unknown> {
    const wasUpload = images.some(({fileId}) => !uploads[fileId]);
    if (wasUpload && isRefusal(error) && error.details.deactivated)
      return put();
    throw error;
  }

  async function uploadAgainIfMissing(error: unknown): Promise<unknown> {
    if (!isRefusal(error, 'media_missing')) throw error;
    const named = images.filter(({fieldKey}) => fieldKey in error.fields);
    for (const {fileId} of named.length > 0 ? named : images)
      delete uploads[fileId];
    await note({uploads: {...uploads}});
    return uploadAndPut();
  }

  /** If storage failed to note its media keys, a report that has arrived can look like one that cannot go. */
  async function findEarlierArrival(error: unknown): Promise<unknown> {
    if (!isRefusal(error, 'id_taken') && !(error instanceof Unsendable))
      throw error;
    const read = {schema: arrivalSchema, path: `/submissions/${id}`};
    const record = await api.get(read).catch((lookup: unknown) => {
      throw isRefusal(lookup, 'not_found') ? error : lookup;
    });
    if (Date.parse(record.filledAt) !== Date.parse(queuedAt)) throw error;
    return record;
  }

  return uploadAndPut()
    .catch(putIfDeactivated)
    .catch(uploadAgainIfMissing)
    .catch(findEarlierArrival);
}

export function queuedAsRecord(
  item: QueuedReport,
  {me, chart}: Viewer,
): ShownRecord {
  const {id, form, answers, createdAt, queuedAt, attention} = item;
  const unitId = form.sendToUnitId ?? item.unitId;
  const unitName = chart?.unit(unitId)?.name ?? '';
  return {
    id,
    orgId: me.orgId,
    templateId: form.id,
    templateVersion: form.version,
    templateName: form.name,
    confidential: isConfidential(form),
    unitId,
    unitName,
    originUnitId: unitId,
    originUnitName: unitName,
    authorId: me.memberId,
    authorName: me.name,
    answers,
    excerpt: isConfidential(form) ? null : excerptOf(form.fields, answers),
    flags: flagSummaryOf(form.fields, answers),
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

async function fullSizePhotos(
  item: QueuedReport,
  {files, runtime}: SendParts<QueuedReport>,
): Promise<QueuedPhotos | undefined> {
  const fileIds = (await imagesToSend(files, item))
    .filter(({fileId, firstId}) => firstId !== fileId)
    .map(({fileId}) => fileId);
  if (fileIds.length === 0) return undefined;
  const {v, id, order, queuedAt} = item;
  const {record, words: excerpt} = report.summary(item);
  return {
    v,
    id: `${id}-photos`,
    order,
    queuedAt,
    attention: null,
    kind: 'photos',
    record,
    excerpt,
    fileIds,
    done: [],
    leftOut: [],
    sentAtMs: runtime.now(),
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
  sequel: fullSizePhotos,
  news({form}, reply) {
    const row = loose(submissionSchema).safeParse(reply).data;
    return {record: row && {...row, ...withoutHistory(form.fields)}};
  },
  // After a lost reply the server has it too.
  show: (item, record, viewer) => record ?? queuedAsRecord(item, viewer),
};
