import {sql} from 'kysely';
import {countAttempt, inTurn, isOverLimit} from '../accounts/attempts';
import {hashSecret} from '../accounts/hashSecret';
import type {Db} from '../db/database';
import {translate} from '../messages/translate';
import type {Services} from '../services';
import {codeIn} from './codeIn';
import {membersAt} from './membersAt';
import {takeRecord, type AnsweredAlert} from './takeRecord';

const LATEST_ALERTS = 20;

/** A text gives the record's number as well as the code, and people will send the wrong one. */
async function isRecordNumber(
  db: Db,
  memberIds: string[],
  digits: string,
): Promise<boolean> {
  const {rows} = await sql`
    select 1 from unnest(${memberIds}::uuid[]) as member, lateral (
      select submission_id from alerts where member_id = member
      order by at desc, id desc limit ${LATEST_ALERTS}
    ) as latest
    where (select number::text from submissions where id = submission_id) = ${digits}`.execute(
    db,
  );
  return rows.length > 0;
}

/** Past the limit no code is looked up, so a right guess looks like a wrong one. */
function findAlert(
  {db, clock}: Services,
  phone: string,
  memberIds: string[],
  code: string,
): Promise<AnsweredAlert | 'wrongCode' | 'recordNumber' | 'tooManyGuesses'> {
  return inTurn(db, phone, async transaction => {
    if (await isOverLimit(transaction, 'wrongReplyCode', phone, clock.now()))
      return 'tooManyGuesses';
    const alert = await transaction
      .selectFrom('deliveries')
      .select(['id', 'orgId', 'memberId', 'submissionId'])
      .where('memberId', 'in', memberIds)
      .where('replyCode', '=', code)
      .orderBy('at', 'desc')
      .executeTakeFirst();
    if (alert) return alert;
    await countAttempt(transaction, 'wrongReplyCode', phone, clock.now());
    return (await isRecordNumber(transaction, memberIds, code))
      ? 'recordNumber'
      : 'wrongCode';
  });
}

/** A machine that answers every text gets the same answer each time. Falling silent ends that. */
function maySay(
  {db, clock}: Services,
  phone: string,
  answer: string,
): Promise<boolean> {
  const address = `${phone} ${hashSecret(answer).toString('hex')}`;
  return inTurn(db, address, async transaction => {
    if (await isOverLimit(transaction, 'sameTextAnswer', address, clock.now()))
      return false;
    await countAttempt(transaction, 'sameTextAnswer', address, clock.now());
    return true;
  });
}

/** Acts on a text that has come in, and gives what to text back. Empty for no answer. */
export async function answerText(
  services: Services,
  from: string,
  text: string,
): Promise<string> {
  const members = await membersAt(services.db, from);
  const sender = members.find(({active}) => active) ?? members[0];
  if (!sender) return '';

  const code = codeIn(text) ?? '';
  const memberIds = members.map(({id}) => id);
  const found = code
    ? await findAlert(services, sender.phone, memberIds, code)
    : 'noCode';
  // A leaver's number may be a stranger's by now.
  if (typeof found === 'string' && !sender.active) return '';

  const answer =
    typeof found === 'string'
      ? translate(sender.language)(`replies:${found}`, {code})
      : await takeRecord(services, found);
  return (await maySay(services, sender.phone, answer)) ? answer : '';
}
