import {canRead} from '@crewline/domain';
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
  if (wish === 'send') throw accessDenied();

  const holders = await db
    .selectFrom('submissionMedia')
    .innerJoin('submissions', 'submissions.id', 'submissionId')
    .select(['authorId', 'originUnitId', 'unitId'])
    .distinct()
    .where('mediaKey', '=', key)
    .execute();
  if (!holders.some(record => canRead(directory.chart, member, record)))
    throw accessDenied();
}
