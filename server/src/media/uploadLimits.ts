import {sql, type RawBuilder} from 'kysely';
import {secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';

export const MOST_UNHELD_BYTES = 100e6;
/** Twice what 500 queued reports with ten photos each come to. */
export const MOST_DAILY_BYTES = 3e9;
/** So that the limits also bound the number of rows. */
const LEAST_CHARGE_BYTES = 8000;
/** What making room leaves, so that it is not needed again at the next upload. */
const NEWEST_KEPT_BYTES = 90e6;
/** An image's report may still be on its way for this long. */
const SPARED_SECONDS = 15 * 60;

/** These describe a row of `media`. */
export const IS_HELD = sql<boolean>`exists (select from submission_media where media_key = key)`;
const CHARGED_BYTES = sql`greatest(
  ${LEAST_CHARGE_BYTES},
  length(bytes) + coalesce(length(small), 0)
    + (select coalesce(sum(length(part.bytes)), 0) from media_parts part where media_key = key)
)`;

export interface Charge {
  uploaderId: string;
  bytes: number;
  at: Date;
  /** A record holds the image already, so only the daily limit counts. */
  isHeld?: boolean;
}

const dayOf = ({at}: Charge): string => at.toISOString().slice(0, 10);

/** Gives no row if it would pass a limit. */
function addToTotals(charge: Charge): RawBuilder<unknown> {
  const bytes = Math.max(charge.bytes, LEAST_CHARGE_BYTES);
  const unheld = sql`total.unheld_bytes + excluded.unheld_bytes`;
  const daily = sql`excluded.day_bytes + case total.day when excluded.day then total.day_bytes else 0 end`;
  return sql`
    insert into upload_totals as total
    values (${charge.uploaderId}, ${dayOf(charge)}, ${bytes}, ${charge.isHeld ? 0 : bytes})
    on conflict (member_id) do update set day = excluded.day, day_bytes = ${daily}, unheld_bytes = ${unheld}
    where (excluded.unheld_bytes = 0 or ${unheld} <= ${MOST_UNHELD_BYTES}) and ${daily} <= ${MOST_DAILY_BYTES}
    returning member_id`;
}

function unreviewedOf({uploaderId}: Charge): RawBuilder<unknown> {
  return sql`media where uploader_id = ${uploaderId} and not kept`;
}

/** A record takes nothing off the total, which keeps that work from reports. It is done here, once in 100 MB. */
async function recountUnheld(db: Db, charge: Charge): Promise<void> {
  const unreviewed = unreviewedOf(charge);
  await sql`
    with reviewed as (
      update media set kept = true
      where key = any(array(select key from ${unreviewed} and ${IS_HELD} for no key update skip locked))
    )
    update upload_totals set unheld_bytes = (
      select coalesce(sum(${CHARGED_BYTES}), 0) from ${unreviewed} and not ${IS_HELD}
    )
    where member_id = ${charge.uploaderId}`.execute(db);
}

/**
 * Picks the images that give way to a new one. Otherwise those of refused or half-sent reports
 * could fill the limit, and no report could finish and free any of it.
 */
export function isSurplus(charge: Charge): RawBuilder<boolean> {
  return sql`key in (
    select key from (
      select key, sum(${CHARGED_BYTES}) over (order by created_at desc, key) as with_newer
      from ${unreviewedOf(charge)} and not ${IS_HELD}
    ) unheld
    where with_newer > ${NEWEST_KEPT_BYTES}
  ) and created_at < ${secondsAfter(charge.at, -SPARED_SECONDS)}`;
}

/**
 * Counts an upload against its member's limits, or refuses it. `alongWith` makes that part of a
 * larger statement, which must give a row whenever the part does.
 */
export async function chargeUpload<Row>(
  db: Db,
  charge: Charge,
  alongWith = (part: RawBuilder<unknown>) => part as RawBuilder<Row>,
): Promise<Row> {
  const statement = alongWith(addToTotals(charge));
  const attempt = async (): Promise<Row | undefined> =>
    (await statement.execute(db)).rows[0];
  const row =
    (await attempt()) ?? (await recountUnheld(db, charge).then(attempt));
  if (row) return row;
  throw new ApiError(
    'upload_limit',
    'A member can upload 3 GB a day, and have 100 MB of images that no record holds. Send their reports, or try again later.',
  );
}
