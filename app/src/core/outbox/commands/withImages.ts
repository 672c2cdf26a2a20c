import {isRefusal} from '../../../api/http/apiError';
import {UploadBlocked} from '../../../api/upload';
import type {FileStore} from '../../../device/ports';
import type {Envelope} from '../storage/format';
import {findLost, smallCopyOf, type HeldImage} from '../storage/imageIds';
import {blameImages, Unsendable, type SendParts, type Summary} from './command';
import type {QueuedPhotos} from './photos';

/** Media keys of the images that are done, by file id. */
type Uploads = Record<string, string>;
type Parts = SendParts<{uploads: Uploads}>;

/** A request that names images, which go before it. */
interface Illustrated {
  images: HeldImage[];
  uploads: Uploads;
  request(keyOf: (fileId: string) => string): Promise<unknown>;
  /** The receipt, if an earlier try arrived. */
  findArrival(): Promise<unknown>;
}

/** `firstId` is the file that goes before the request: the small copy, or else the image itself. */
type ImageToSend = HeldImage & {firstId: string};

function imagesToSend(
  files: FileStore,
  images: HeldImage[],
): Promise<ImageToSend[]> {
  return Promise.all(
    images.map(async image => {
      const smallId = smallCopyOf(image.fileId);
      const firstId = (await files.has(smallId)) ? smallId : image.fileId;
      return {...image, firstId};
    }),
  );
}

/** Of an item's files, those without which it cannot be sent. */
export async function copiesSent(
  files: FileStore,
  fileIds: string[],
): Promise<string[]> {
  const lost = await findLost(files, fileIds);
  const held = fileIds.filter(id => !lost.includes(id));
  return held.filter(id => !held.includes(smallCopyOf(id)));
}

/** Uploads the small copies and signatures that are not done yet, then makes the request. */
export async function sendWithImages(
  item: Illustrated,
  {api, files, note, onProgress, signal}: Parts,
): Promise<unknown> {
  const images = await imagesToSend(files, item.images);
  const uploads = {...item.uploads};
  const request = (): Promise<unknown> =>
    item.request(fileId => uploads[fileId] ?? fileId);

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

  async function uploadAndRequest(): Promise<unknown> {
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

    return request();
  }

  /** A deactivated member's upload is refused in silence. Only a report itself tells the admins. */
  async function requestIfDeactivated(error: unknown): Promise<unknown> {
    const wasUpload = images.some(({fileId}) => !uploads[fileId]);
    if (wasUpload && isRefusal(error) && error.details.deactivated)
      return request();
    throw error;
  }

  async function uploadAgainIfMissing(error: unknown): Promise<unknown> {
    if (!isRefusal(error, 'media_missing')) throw error;
    const named = images.filter(({fieldKey}) => fieldKey in error.fields);
    for (const {fileId} of named.length > 0 ? named : images)
      delete uploads[fileId];
    await note({uploads: {...uploads}});
    return uploadAndRequest();
  }

  /** If storage failed to note its media keys, an item that has arrived can look like one that cannot go. */
  async function findEarlierArrival(error: unknown): Promise<unknown> {
    if (!isRefusal(error, 'id_taken') && !(error instanceof Unsendable))
      throw error;
    const receipt = await item.findArrival().catch((lookup: unknown) => {
      if (!isRefusal(lookup, 'not_found')) throw lookup;
    });
    if (!receipt) throw error;
    return receipt;
  }

  return uploadAndRequest()
    .catch(requestIfDeactivated)
    .catch(uploadAgainIfMissing)
    .catch(findEarlierArrival);
}

/** The item that follows one whose photos went as small copies. */
export async function fullSizesOf(
  {v, id, order, queuedAt}: Envelope,
  {record, task, words}: Summary<string>,
  images: HeldImage[],
  {files, runtime}: Parts,
): Promise<QueuedPhotos | undefined> {
  const fileIds = (await imagesToSend(files, images))
    .filter(({fileId, firstId}) => firstId !== fileId)
    .map(({fileId}) => fileId);
  if (fileIds.length === 0) return undefined;
  return {
    v,
    id: `${id}-photos`,
    order,
    queuedAt,
    attention: null,
    kind: 'photos',
    record,
    task,
    excerpt: words,
    fileIds,
    done: [],
    leftOut: [],
    sentAtMs: runtime.now(),
  };
}
