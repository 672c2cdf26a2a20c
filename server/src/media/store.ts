import {randomUUID} from 'node:crypto';
import {LIMITS, type MediaQuery, type SmallCopy} from '@crewline/domain';
import sharp from 'sharp';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import {formatOf} from './formats';
import type {Image} from './prepareImage';

interface Upload extends MediaQuery {
  uploaderId: string;
  createdAt: Date;
}

// Nothing here checks access.

/** Resolves with the key once the image is safely stored. */
export async function storeImage(
  db: Db,
  image: Image,
  {smallCopyOf, fullBytes, fullSha256, ...upload}: Upload,
): Promise<string> {
  const stored = await db
    .insertInto('media')
    .values({
      key: smallCopyOf ?? randomUUID(),
      ...upload,
      ...image,
      onlySmall: smallCopyOf !== undefined,
      fullBytes: fullBytes ?? null,
      fullSha256: fullSha256 ?? null,
      awaitedSince: fullSha256 ? upload.createdAt : null,
    })
    // The first image under a key stands. A repeat only puts off the purge.
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet({createdAt: upload.createdAt})
        .where('media.uploaderId', '=', upload.uploaderId),
    )
    .returning(['key', 'fullSha256'])
    .executeTakeFirst();
  if (!stored || (fullSha256 && fullSha256 !== stored.fullSha256))
    throw new ApiError('id_taken', 'This key already holds another image.');
  return stored.key;
}

export function readBestCopy(db: Db, key: string): Promise<Image | undefined> {
  return db
    .selectFrom('media')
    .select(['contentType', 'bytes'])
    .where('key', '=', key)
    .executeTakeFirst();
}

/** An image that came whole gets its small copy when that is first asked for. */
export async function readSmallCopy(
  db: Db,
  key: string,
): Promise<Image | undefined> {
  const found = await db
    .selectFrom('media')
    .select(({eb, fn, ref, or}) => [
      fn.coalesce('small', 'bytes').as('bytes'),
      or([ref('onlySmall'), eb('small', 'is not', null)]).as('isSmall'),
    ])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!found) return undefined;

  let small = found.bytes;
  if (!found.isSmall) {
    const edge = LIMITS.smallCopyEdgePx;
    small = await sharp(found.bytes)
      .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
      .toBuffer()
      // An upload is not decoded, so it may have damage that a screen forgives.
      .catch(() => found.bytes);
    await db.updateTable('media').set({small}).where('key', '=', key).execute();
  }
  return {contentType: `image/${formatOf(small)?.name}`, bytes: small};
}

/** Those of these images whose full size has not arrived. */
export async function findSmallCopies(
  db: Db,
  keys: string[],
): Promise<SmallCopy[]> {
  if (keys.length === 0) return [];
  const rows = await db
    .selectFrom('media')
    .select(['key', 'awaitedSince'])
    .where('key', 'in', keys)
    .where('onlySmall', '=', true)
    .orderBy('key')
    .execute();
  return rows.map(({key, awaitedSince}) => ({
    key,
    fullSizeComing: awaitedSince !== null,
  }));
}
