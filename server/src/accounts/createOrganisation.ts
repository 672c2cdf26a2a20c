import {
  emailSchema,
  foldForSearch,
  nameSchema,
  problemsOf,
} from '@crewline/domain';
import {sql} from 'kysely';
import * as z from 'zod';
import {inviteLinkOf} from './invites/codes';
import {findUnusedInvites, issueInvite} from './invites/queries';
import type {Db} from '../db/database';
import {ApiError, refuseFields} from '../http/errors';
import type {Services} from '../services';
import {readMembers} from '../organisations/readMembers';
import {readCountry, readTimeZone} from '../organisations/regional';

const newOrganisationSchema = z.object({
  name: nameSchema,
  /** The first admin's address. */
  email: emailSchema,
  timeZone: z.string().optional(),
  country: z.string().optional(),
});

interface FirstInvite {
  orgId: string;
  isNew: boolean;
  inviteCode: string;
  inviteLink: string;
}

/** The organisation that an earlier run made for this name and address. Two employers can share a name. */
async function findUnjoined(
  transaction: Db,
  name: string,
  email: string,
): Promise<string | undefined> {
  const all = await transaction
    .selectFrom('organisations')
    .select(['id', 'name'])
    .execute();
  let unjoined: string | undefined;
  for (const {id, name: other} of all) {
    if (foldForSearch(other) !== foldForSearch(name)) continue;
    const members = await readMembers(transaction, id);
    if (members.some(member => member.email === email))
      throw new ApiError(
        'conflict',
        `${other} (${id}) already exists, and ${email} has joined it. They can sign in with an emailed code.`,
      );
    const invites = await findUnusedInvites(transaction, {orgId: id});
    if (members.length === 0 && invites.every(invite => invite.email === email))
      unjoined = id;
  }
  return unjoined;
}

/**
 * Makes an organisation and its first admin's invite. Until that is accepted, asking again only replaces it.
 * A bad value throws an `ApiError` that names it.
 */
export async function createOrganisation(
  {db, clock, publicUrl}: Pick<Services, 'db' | 'clock' | 'publicUrl'>,
  given: z.input<typeof newOrganisationSchema>,
): Promise<FirstInvite> {
  const {data, error} = newOrganisationSchema.safeParse(given);
  if (error) throw refuseFields(problemsOf(error.issues));
  const {name, email} = data;
  const country =
    data.country === undefined ? undefined : readCountry(data.country);
  const timeZone =
    data.timeZone === undefined
      ? undefined
      : await readTimeZone(db, data.timeZone);
  const now = clock.now();

  return db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('create an organisation'))`.execute(
      transaction,
    );
    const earlierId = await findUnjoined(transaction, name, email);
    const {id: orgId} = await transaction
      .insertInto('organisations')
      .values({
        id: earlierId,
        name,
        timeZone: timeZone ?? 'UTC',
        country: country ?? 'US',
        createdAt: now,
      })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({name, timeZone, country}),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    const {code} = await issueInvite(
      transaction,
      orgId,
      {email, role: 'admin', unitId: null},
      now,
    );
    return {
      orgId,
      isNew: !earlierId,
      inviteCode: code,
      inviteLink: inviteLinkOf(publicUrl, code),
    };
  });
}
