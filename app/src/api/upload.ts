import {
  fullSizeSchema,
  mediaKeySchema,
  type FullSize,
  type MediaQuery,
} from '@crewline/domain';
import type * as z from 'zod';
import type {Upload, UploadRequest} from '../device/ports';
import {isUnreachable} from './http/apiError';
import type {Client} from './http/client';
import {ping} from './http/ping';
import {noContent, readReply, type AuthHeaders} from './http/transport';
import {cancelIfStalled, STALL_MS} from './http/watchdog';
import type {Runtime} from './runtime';

const LONGEST_PATIENCE_MS = 4 * 60_000;
/** A 5xx or a cut connection can be chance once or twice. */
const FAILURES_BEYOND_CHANCE = 3;

type FileToSend = Omit<UploadRequest, 'url' | 'headers'>;

/** The server answers, and yet this file does not get through: something on the way stops it. */
export class UploadBlocked extends Error {
  /** The message is what answered in the server's place, in no language. Empty if nothing did. */
  constructor(status: number | null) {
    super(status ? `HTTP ${status}` : '');
  }
}

export interface Uploads {
  /** A whole image, or with `smallCopy` a small one. Resolves with the media key. */
  image(
    file: FileToSend,
    smallCopy?: Omit<MediaQuery, 'orgId'>,
  ): Promise<string>;
  fullSize(key: string): Promise<FullSize>;
  part(key: string, file: Required<FileToSend>): Promise<FullSize>;
  giveUpFullSize(key: string): Promise<void>;
  /** An earlier try found these blocked, perhaps in another run, so one more failure confirms it. */
  suspect(fileIds: string[]): void;
}

export function createUploads(
  client: Client,
  orgId: string,
  upload: Upload,
  runtime: Runtime,
): Uploads {
  const {transport, credentials} = client;
  /** Failures in a row, by file, since the server was last found to be out of reach. */
  const failures = new Map<string, number>();
  // The system can take a whole image into its buffer and report it as sent. On a very slow link
  // that looks like a stall, so each stall doubles the wait.
  let patienceMs = STALL_MS;

  async function transfer(
    url: string,
    file: FileToSend,
    headers: AuthHeaders,
  ): ReturnType<Upload> {
    const startMs = runtime.now();
    const controller = new AbortController();
    const {signal} = controller;
    const abort = (): void => controller.abort();
    let furthest = 0;

    function start(stall: AbortSignal, moved: () => void): ReturnType<Upload> {
      stall.addEventListener('abort', () => {
        patienceMs = Math.min(patienceMs * 2, LONGEST_PATIENCE_MS);
        abort();
      });
      function onProgress(fraction: number): void {
        if (signal.aborted || !(fraction > furthest)) return;
        furthest = fraction;
        moved();
        file.onProgress(fraction);
      }
      return upload({...file, url, headers, signal, onProgress});
    }

    if (file.signal.aborted) throw new Error('The upload was cancelled');
    file.signal.addEventListener('abort', abort);
    const reply = await cancelIfStalled(runtime, start, patienceMs).finally(
      () => file.signal.removeEventListener('abort', abort),
    );
    if (runtime.now() - startMs < STALL_MS) patienceMs = STALL_MS;
    return reply;
  }

  async function isBlocked(
    fileId: string,
    status: number | null,
  ): Promise<boolean> {
    const count =
      status === 413 ? FAILURES_BEYOND_CHANCE : (failures.get(fileId) ?? 0) + 1;
    const stands =
      count === 1 ||
      (await ping(transport).then(
        () => true,
        () => false,
      ));
    failures.set(fileId, stands ? count : 0);
    return stands && count >= FAILURES_BEYOND_CHANCE;
  }

  async function send<Reply>(
    schema: z.ZodType<Reply>,
    url: string,
    file: FileToSend,
  ): Promise<Reply> {
    const {fileId, signal} = file;
    try {
      const reply = await credentials.authorised(async headers =>
        readReply(schema, await transfer(url, file, headers)),
      );
      failures.delete(fileId);
      return reply;
    } catch (error) {
      if (signal.aborted || !isUnreachable(error)) throw error;
      const blocked = await isBlocked(fileId, error.status);
      throw blocked ? new UploadBlocked(error.status) : error;
    }
  }

  const fullPath = (key: string): string => `/media/${key}/full`;
  return {
    async image(file, smallCopy) {
      const url = transport.urlOf('/media', {orgId, ...smallCopy});
      return (await send(mediaKeySchema, url, file)).key;
    },
    fullSize: key => client.get({schema: fullSizeSchema, path: fullPath(key)}),
    part(key, file) {
      const url = transport.urlOf(fullPath(key), {offset: file.range.start});
      return send(fullSizeSchema, url, file);
    },
    giveUpFullSize: key => client.delete(noContent, fullPath(key)),
    suspect(fileIds) {
      for (const id of fileIds) failures.set(id, FAILURES_BEYOND_CHANCE);
    },
  };
}
