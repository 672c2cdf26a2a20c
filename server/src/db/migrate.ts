import {Migrator, sql, type Migration} from 'kysely';
import type {Db} from './database';
import {accounts} from './migrations/001-accounts';
import {organisations} from './migrations/002-organisations';
import {templates} from './migrations/003-templates';
import {submissions} from './migrations/004-submissions';
import {listIndexes} from './migrations/005-list-indexes';
import {media} from './migrations/006-media';
import {alerts} from './migrations/007-alerts';
import {revisionTokens} from './migrations/008-revision-tokens';
import {ruleQuestions} from './migrations/009-rule-questions';
import {settingUp} from './migrations/010-setting-up';
import {trustedTime} from './migrations/011-trusted-time';
import {alertTimers} from './migrations/012-alert-timers';
import {textReplies} from './migrations/013-text-replies';
import {smallCopies} from './migrations/014-small-copies';
import {refusedReports} from './migrations/015-refused-reports';
import {draftForms} from './migrations/016-draft-forms';
import {signInLinks} from './migrations/017-sign-in-links';
import {inviteSenders} from './migrations/018-invite-senders';
import {limits} from './migrations/019-limits';
import {lateComments} from './migrations/020-late-comments';
import {filedChecks} from './migrations/021-filed-checks';
import {tasks} from './migrations/022-tasks';
import {confidentialRecords} from './migrations/023-confidential-records';
import {search} from './migrations/024-search';

/** Forward only. A released migration is never edited: add the next one. */
const MIGRATIONS: Record<string, string | Migration> = {
  '001-accounts': accounts,
  '002-organisations': organisations,
  '003-templates': templates,
  '004-submissions': submissions,
  '005-list-indexes': listIndexes,
  '006-media': media,
  '007-alerts': alerts,
  '008-revision-tokens': revisionTokens,
  '009-rule-questions': ruleQuestions,
  '010-setting-up': settingUp,
  '011-trusted-time': trustedTime,
  '012-alert-timers': alertTimers,
  '013-text-replies': textReplies,
  '014-small-copies': smallCopies,
  '015-refused-reports': refusedReports,
  '016-draft-forms': draftForms,
  '017-sign-in-links': signInLinks,
  '018-invite-senders': inviteSenders,
  '019-limits': limits,
  '020-late-comments': lateComments,
  '021-filed-checks': filedChecks,
  '022-tasks': tasks,
  '023-confidential-records': confidentialRecords,
  '024-search': search,
};

/** A migration may index years of records, or wait for another process that is doing so. */
export const LONGEST_MIGRATION_MS = 6 * 3600_000;

/** Kysely holds an advisory lock, so several processes can start at once. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, step]): [string, Migration] => [
      name,
      typeof step === 'string'
        ? {
            up: async transaction =>
              void (await sql.raw(step).execute(transaction)),
          }
        : step,
    ]),
  );
  const {error} = await new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations: () => Promise.resolve(migrations)},
  }).migrateToLatest();
  if (error) throw error;
}
