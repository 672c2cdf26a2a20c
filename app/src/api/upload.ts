import {mediaKeySchema} from '@crewline/domain';
import type {Upload, UploadRequest} from '../device/ports';
import type {Client} from './http/client';
import {readReply, type AuthHeaders} from './http/transport';
import {cancelIfStalled, STALL_MS} from './http/watchdog';
import type {Runtime} from './runtime';

const LONGEST_PATIENCE_MS = 4 * 60_000;

type FileToSend = Pick<UploadRequest, 'fileId' | 'type' | 'onProgress'>;

/** Resolves with the media key. */
export type UploadFile = (file: FileToSend) => Promise<string>;

export function createUpload(
  {transport, credentials}: Client,
  orgId: string,
  upload: Upload,
  runtime: Runtime,
): UploadFile {
  const url = transport.urlOf('/media', {orgId});
  // The system can take a whole photo into its buffer and report it as sent. On a very slow link
  // that looks like a stall, so each stall doubles the wait.
  let patienceMs = STALL_MS;

  async function send(file: FileToSend, headers: AuthHeaders): Promise<string> {
    const startMs = runtime.now();
    let furthest = 0;

    function transfer(
      signal: AbortSignal,
      moved: () => void,
    ): ReturnType<Upload> {
      signal.addEventListener('abort', () => {
        patienceMs = Math.min(patienceMs * 2, LONGEST_PATIENCE_MS);
      });
      function onProgress(fraction: number): void {
        if (signal.aborted || !(fraction > furthest)) return;
        furthest = fraction;
        moved();
        file.onProgress(fraction);
      }
      return upload({...file, url, headers, signal, onProgress});
    }

    const reply = await cancelIfStalled(runtime, transfer, patienceMs);
    if (runtime.now() - startMs < STALL_MS) patienceMs = STALL_MS;
    return readReply(mediaKeySchema, reply).key;
  }

  return file => credentials.authorised(headers => send(file, headers));
}
