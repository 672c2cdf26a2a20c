import {mediaKeySchema} from '@crewline/domain';
import type {Upload, UploadRequest} from '../../device/ports';
import {readReply} from '../http/transport';
import {cancelIfStalled} from '../http/watchdog';
import type {Runtime} from '../runtime';
import type {SignIn} from '../session/sessionState';

export interface MediaCalls {
  /** Resolves with the media key. */
  upload(
    file: Pick<UploadRequest, 'fileId' | 'type' | 'onProgress'>,
  ): Promise<string>;
  get(key: string): Promise<Blob>;
}

export function createMediaCalls(
  {transport, credentials}: SignIn,
  orgId: string,
  upload: Upload,
  runtime: Runtime,
): MediaCalls {
  return {
    upload: ({fileId, type, onProgress}) =>
      credentials.authorised(async headers => {
        let furthest = 0;
        const reply = await cancelIfStalled(runtime, (signal, moved) =>
          upload({
            url: transport.urlOf('/media', {orgId}),
            headers,
            fileId,
            type,
            signal,
            onProgress(fraction) {
              if (signal.aborted || !(fraction > furthest)) return;
              furthest = fraction;
              moved();
              onProgress(fraction);
            },
          }),
        );
        return readReply(mediaKeySchema, reply).key;
      }),
    get: key =>
      credentials.authorised(headers =>
        transport.getImage(`/media/${key}`, headers),
      ),
  };
}
