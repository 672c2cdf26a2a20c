import type {Language} from '@crewline/domain';
import type {Db} from '../db/database';

/** The language to write to an address in. Undefined when it has no account. */
export async function languageOf(
  db: Db,
  email: string,
): Promise<Language | undefined> {
  const member = await db
    .selectFrom('users')
    .innerJoin('members', 'members.userId', 'users.id')
    .select('language')
    .where('email', '=', email)
    .orderBy('active', 'desc')
    .orderBy('members.id')
    .executeTakeFirst();
  return member?.language;
}
