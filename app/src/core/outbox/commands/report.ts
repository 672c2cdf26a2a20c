import {
  answersSchema,
  excerptOf,
  locationOf,
  photoKeysOf,
  submissionSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {isRefusal} from '../../../api/http/apiError';
import {loose} from '../../../api/http/loose';
import {withoutHistory, type ShownRecord, type Viewer} from '../../shownRecord';
import {envelopeSchema, formCopySchema} from '../storage/format';
import {
  fileIdsIn,
  findLost,
  imagesIn,
  mapImages,
  type HeldImage,
} from '../storage/imageIds';
import {hasId, Unsendable, type Command, type SendParts} from './command';

const schema = envelopeSchema.extend({
  kind: z.literal('report'),
  form: formCopySchema,
  unitId: z.string(),
  answers: answersSchema,
  /** Media keys of the images that are done, by file id. */
  uploads: z.record(z.string(), z.string()),
  createdAt: z.string(),
  /** A draft of this id and revision is a leftover of this report. */
  draftRevision: z.number(),
});
export type QueuedReport = z.infer<typeof schema>;

const arrivalSchema = z.looseObject({filledAt: z.string()});

/** Uploads the images that are not done yet, then sends the record. */
async function send(
  item: QueuedReport,
  {api, files, runtime, note, onProgress}: SendParts<QueuedReport>,
): Promise<unknown> {
  const {id, form, unitId, answers, createdAt, queuedAt} = item;
  const images = imagesIn(form.fields, answers);
  const uploads = {...item.uploads};

  async function upload(
    {fileId, type}: HeldImage,
    done: number,
  ): Promise<void> {
    const total = images.length;
    const tell = (part: number): void =>
      onProgress({done, total, fraction: (done + part) / total});
    tell(0);
    try {
      uploads[fileId] = await api.upload({fileId, type, onProgress: tell});
    } catch (error) {
      if (!isRefusal(error, 'too_large', 'unsupported_media')) throw error;
      throw new Unsendable(error.code, error.message, [fileId]);
    }
    await note({uploads: {...uploads}});
  }

  async function uploadAndPut(): Promise<unknown> {
    const pending = images.filter(({fileId}) => !uploads[fileId]);
    const lost = await findLost(
      files,
      pending.map(({fileId}) => fileId),
    );
    if (lost.length > 0) {
      const message = 'An image is no longer on this device.';
      throw new Unsendable('image_lost', message, lost);
    }
    let done = images.length - pending.length;
    for (const image of pending) await upload(image, done++);

    return api.putReport(id, {
      templateId: form.id,
      templateVersion: form.version,
      unitId,
      answers: mapImages(form.fields, answers, fileId => uploads[fileId]),
      createdAt,
      filledAt: queuedAt,
      deviceNow: new Date(runtime.now()).toISOString(),
    });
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

  return uploadAndPut().catch(uploadAgainIfMissing).catch(findEarlierArrival);
}

export function queuedAsRecord(
  {id, form, unitId, answers, createdAt, queuedAt, attention}: QueuedReport,
  {me, chart}: Viewer,
): ShownRecord {
  const unitName = chart?.unit(unitId)?.name ?? '';
  return {
    id,
    orgId: me.orgId,
    templateId: form.id,
    templateVersion: form.version,
    templateName: form.name,
    unitId,
    unitName,
    originUnitId: unitId,
    originUnitName: unitName,
    authorId: me.memberId,
    authorName: me.name,
    answers,
    excerpt: excerptOf(form.fields, answers),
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

export const report: Command<QueuedReport, 'report'> = {
  schema,
  goesFirst: false,
  summary: ({id, form, answers}) => ({
    record: {id, templateName: form.name, priority: form.defaultPriority},
    name: 'report',
    words: excerptOf(form.fields, answers),
  }),
  files: ({form, answers}) => fileIdsIn(form.fields, answers),
  send,
  isReceipt: hasId,
  news({form}, reply) {
    const row = loose(submissionSchema).safeParse(reply).data;
    return {record: row && {...row, ...withoutHistory(form.fields)}};
  },
  // After a lost reply the server has it too.
  show: (item, record, viewer) => record ?? queuedAsRecord(item, viewer),
};
