import {canRead, isHiddenFrom} from '@crewline/domain';
import type {SignIn} from '../accounts/accessTokens';
import {confirmSignIn, findCaller} from '../http/authentication';
import {accessDenied, notFound} from '../http/errors';
import type {Services} from '../services';

/** The uploader may read and send. Anyone who reads a record that holds the image may read. */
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
  if (
    holders.length > 0 &&
    holders.every(record => isHiddenFrom(chart, member, record))
  )
    throw notFound('image');
  if (
    wish === 'send' ||
    !holders.some(record => canRead(chart, member, record))
  )
    throw accessDenied();
}
