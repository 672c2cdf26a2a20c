import type {Submission} from '@crewline/domain';
import type {Api} from '../../../api/createApi';
import {isRefusal} from '../../../api/http/apiError';
import type {FileStore} from '../../../device/ports';
import type {Attention, QueuedReport} from '../storage/format';
import {imagesIn, mapImages, type HeldImage} from '../storage/imageIds';

export interface UploadProgress {
  done: number;
  total: number;
  /** Of all the images, from 0 to 1. */
  fraction: number;
}

/** These images cannot be sent, however often they are tried. */
export class UnsendableImages extends Error {
  readonly attention: Attention;

  constructor(code: string, message: string, fileIds: string[]) {
    super(message);
    this.attention = {code, message, fields: {}, details: {}, fileIds};
  }
}

interface ReportParts {
  api: Pick<Api, 'media' | 'submissions'>;
  files: FileStore;
  deviceNow(): number;
  onUploads(uploads: QueuedReport['uploads']): Promise<void>;
  onProgress(progress: UploadProgress): void;
}

export async function findLost(
  files: FileStore,
  fileIds: string[],
): Promise<string[]> {
  const present = await Promise.all(fileIds.map(id => files.has(id)));
  return fileIds.filter((_id, index) => !present[index]);
}

/** Uploads the images that are not done yet, then sends the record. */
export async function sendReport(
  report: QueuedReport,
  {api, files, deviceNow, onUploads, onProgress}: ReportParts,
): Promise<Submission> {
  const {id, form, unitId, answers, createdAt, queuedAt} = report;
  const images = imagesIn(form.fields, answers);
  const uploads = {...report.uploads};

  async function upload(
    {fileId, type}: HeldImage,
    done: number,
  ): Promise<void> {
    const total = images.length;
    const tell = (part: number): void =>
      onProgress({done, total, fraction: (done + part) / total});
    tell(0);
    try {
      uploads[fileId] = await api.media.upload({
        fileId,
        type,
        onProgress: tell,
      });
    } catch (error) {
      if (!isRefusal(error, 'too_large', 'unsupported_media')) throw error;
      throw new UnsendableImages(error.code, error.message, [fileId]);
    }
    await onUploads({...uploads});
  }

  async function uploadAndPut(): Promise<Submission> {
    const pending = images.filter(({fileId}) => !uploads[fileId]);
    const lost = await findLost(
      files,
      pending.map(({fileId}) => fileId),
    );
    if (lost.length > 0) {
      const message = 'An image is no longer on this device.';
      throw new UnsendableImages('image_lost', message, lost);
    }
    let done = images.length - pending.length;
    for (const image of pending) await upload(image, done++);

    return api.submissions.put(id, {
      templateId: form.id,
      templateVersion: form.version,
      unitId,
      answers: mapImages(form.fields, answers, fileId => uploads[fileId]),
      createdAt,
      filledAt: queuedAt,
      deviceNow: new Date(deviceNow()).toISOString(),
    });
  }

  async function uploadAgainIfMissing(error: unknown): Promise<Submission> {
    if (!isRefusal(error, 'media_missing')) throw error;
    const named = images.filter(({fieldKey}) => fieldKey in error.fields);
    for (const {fileId} of named.length > 0 ? named : images)
      delete uploads[fileId];
    await onUploads({...uploads});
    return uploadAndPut();
  }

  /** If storage failed to note its media keys, a report that has arrived can look like one that cannot go. */
  async function findEarlierArrival(error: unknown): Promise<Submission> {
    if (!isRefusal(error, 'id_taken') && !(error instanceof UnsendableImages))
      throw error;
    const record = await api.submissions.get(id).catch((lookup: unknown) => {
      throw isRefusal(lookup, 'not_found') ? error : lookup;
    });
    if (Date.parse(record.filledAt) !== Date.parse(queuedAt)) throw error;
    return record;
  }

  return uploadAndPut().catch(uploadAgainIfMissing).catch(findEarlierArrival);
}
