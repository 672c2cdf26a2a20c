import {randomUUID} from 'node:crypto';
import {LIMITS, type MediaQuery, type SmallCopy} from '@crewline/domain';
import {sql} from 'kysely';
import sharp from 'sharp';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import {formatOf} from './formats';
import {redraw, type Image} from './prepareImage';
import {deleteUnheld} from './purge';
import {chargeUpload, isSurplus} from './uploadLimits';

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
  const {orgId, uploaderId, createdAt} = upload;
  const charge = {uploaderId, bytes: image.bytes.length, at: createdAt};
  const store = () =>
    chargeUpload(
      db,
      charge,
      // The first image under a key stands. A repeat only puts off the purge.
      charging => sql<{key: string | null; fullSha256: string | null}>`
      with charged as (${charging}), stored as (
        insert into media (
          key, org_id, uploader_id, created_at, content_type, bytes,
          only_small, full_bytes, full_sha256, awaited_since
        )
        select ${smallCopyOf ?? randomUUID()}, ${orgId}, member_id, ${createdAt}, ${image.contentType}, ${image.bytes},
          ${smallCopyOf !== undefined}, ${fullBytes ?? null}, ${fullSha256 ?? null}, ${fullSha256 ? createdAt : null}
        from charged
        on conflict (key) do update set created_at = excluded.created_at
          where media.uploader_id = excluded.uploader_id
        returning key, full_sha256
      )
      select stored.* from charged left join stored on true`,
    );
  const stored = await store().catch(async (error: unknown) => {
    const isFull = error instanceof ApiError && error.code === 'upload_limit';
    if (isFull && (await deleteUnheld(db, isSurplus(charge))) > 0)
      return store();
    throw error;
  });
  if (!stored.key || (fullSha256 && fullSha256 !== stored.fullSha256))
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
      'orgId',
      fn.coalesce('small', 'bytes').as('bytes'),
      or([ref('onlySmall'), eb('small', 'is not', null)]).as('isSmall'),
    ])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!found) return undefined;

  let small = found.bytes;
  if (!found.isSmall) {
    const edge = LIMITS.smallCopyEdgePx;
    const limitInputPixels = LIMITS.photoEdgePx ** 2;
    const shrunk = sharp(found.bytes, {limitInputPixels}).resize(edge, edge, {
      fit: 'inside',
      withoutEnlargement: true,
    });
    // An upload is not decoded, so it may have damage that a screen forgives.
    small = (await redraw(shrunk, found.orgId)) ?? found.bytes;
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
    .innerJoin('members', 'members.id', 'uploaderId')
    .select(['key', 'awaitedSince', 'active'])
    .where('key', 'in', keys)
    .where('onlySmall', '=', true)
    .orderBy('key')
    .execute();
  return rows.map(({key, awaitedSince, active}) => ({
    key,
    fullSizeComing: awaitedSince !== null && active,
  }));
}
