import {emailSchema, nameSchema, problemsOf} from '@crewline/domain';
import * as z from 'zod';
import {inviteLinkOf} from './invites/codes';
import {issueInvite} from './invites/queries';
import {refuseFields} from '../http/errors';
import type {Services} from '../services';
import {readCountry, readTimeZone} from '../organisations/regional';

const newOrganisationSchema = z.object({
  name: nameSchema,
  /** The first admin's address. */
  email: emailSchema,
  timeZone: z.string().default('UTC'),
  country: z.string().default('US'),
});

/** Makes an organisation and its first admin's invite. A bad value throws an `ApiError` that names it. */
export async function createOrganisation(
  {db, clock, publicUrl}: Pick<Services, 'db' | 'clock' | 'publicUrl'>,
  given: z.input<typeof newOrganisationSchema>,
): Promise<{orgId: string; inviteCode: string; inviteLink: string}> {
  const {data, error} = newOrganisationSchema.safeParse(given);
  if (error) throw refuseFields(problemsOf(error.issues));
  const country = readCountry(data.country);
  const timeZone = await readTimeZone(db, data.timeZone);
  const now = clock.now();

  return db.transaction().execute(async transaction => {
    const {id: orgId} = await transaction
      .insertInto('organisations')
      .values({name: data.name, timeZone, country, createdAt: now})
      .returning('id')
      .executeTakeFirstOrThrow();
    const {code} = await issueInvite(
      transaction,
      orgId,
      {email: data.email, role: 'admin', unitId: null},
      now,
    );
    return {orgId, inviteCode: code, inviteLink: inviteLinkOf(publicUrl, code)};
  });
}
