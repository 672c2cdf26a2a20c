import {canRead, isHiddenFrom} from '@crewline/domain';
import {sql} from 'kysely';
import type {SignIn} from '../accounts/accessTokens';
import type {Db} from '../db/database';
import {confirmSignIn, findCaller} from '../http/authentication';
import {accessDenied, notFound} from '../http/errors';
import type {Services} from '../services';

/** Whether it is in a part of a task's history that the member sees as its owner, past or present. */
async function isOnOwnTask(
  db: Db,
  memberId: string,
  key: string,
): Promise<boolean> {
  const {rows} = await sql`
    select from submission_media join tasks using (submission_id) join task_events event on task_id = tasks.id
    where media_key = ${key} and media_key = any(photo_keys) and ${memberId} in (tasks.owner_id, event.owner_id)
    limit 1`.execute(db);
  return rows.length > 0;
}

/** The uploader may read and send. Anyone who reads a record that holds the image, or owns a task that does, may read. */
export async function checkMediaAccess(
  services: Services,
  signIn: SignIn,
  key: string,
  wish: 'read' | 'send',
): Promise<void> {
  const {db} = services;
  const upload = await db
    .selectFrom('media')
    .select(['orgId', 'uploaderId'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!upload) {
    await confirmSignIn(services, signIn);
    throw notFound('image');
  }

  const {member, directory} = await findCaller(services, signIn, upload.orgId);
  if (upload.uploaderId === member.id) return;

  const holders = await db
    .selectFrom('submissionMedia')
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .select(['authorId', 'originUnitId', 'unitId', 'confidential'])
    .distinct()
    .where('mediaKey', '=', key)
    .execute();
  const {chart} = directory;
  const reads =
    holders.some(record => canRead(chart, member, record)) ||
    (await isOnOwnTask(db, member.id, key));
  if (reads && wish === 'read') return;
  if (
    !reads &&
    holders.length > 0 &&
    holders.every(record => isHiddenFrom(chart, member, record))
  )
    throw notFound('image');
  throw accessDenied();
}
