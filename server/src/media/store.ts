import {randomUUID} from 'node:crypto';
import type {Db} from '../db/database';
import type {Image} from './prepareImage';

interface Upload {
  orgId: string;
  uploaderId: string;
  createdAt: Date;
}

/** Where the images' bytes live. It checks no access. */
export interface MediaStore {
  /** Resolves with the new key once the image is safely stored. */
  put(image: Image, upload: Upload): Promise<string>;
  get(key: string): Promise<Image | undefined>;
}

export function createDatabaseMediaStore(db: Db): MediaStore {
  return {
    async put(image, upload) {
      const key = randomUUID();
      await db
        .insertInto('media')
        .values({key, ...upload, ...image})
        .execute();
      return key;
    },
    get: key =>
      db
        .selectFrom('media')
        .select(['contentType', 'bytes'])
        .where('key', '=', key)
        .executeTakeFirst(),
  };
}
