import {
  checkpointSchema,
  sentCheckResultSchema,
  type SentCheckResult,
} from '@crewline/domain';
import * as z from 'zod';
import {ignore} from '../../../api/store';
import {createCollection} from '../../collection';
import {isReport} from '../commands';
import type {OutboxParts} from '../storage/memberStorage';
import {hasExpired, type Kept} from './kept';

const lastCheckSchema = z.object({
  v: z.literal(1),
  checkpoint: checkpointSchema,
  /** The reports and withdrawals that the server had then. */
  itemIds: z.array(z.string()),
  /** A checkpoint only ever widens, so now and then it is begun again. */
  begunAtMs: z.number(),
});
type LastCheck = z.infer<typeof lastCheckSchema>;

interface Differences {
  /** Reports that the server lacks, and withdrawals that it has forgotten. */
  lost: Kept[];
  withdrawnElsewhere: Kept[];
  /** Withdrawals of records that the server lacks, and that stay out. */
  gone: Kept[];
}

function verdictOn(
  {id, item}: Kept,
  {missing, withdrawn}: SentCheckResult,
): keyof Differences | 'same' {
  if (missing.includes(id)) return isReport(item) ? 'lost' : 'gone';
  if (withdrawn.includes(id))
    return isReport(item) ? 'withdrawnElsewhere' : 'same';
  return isReport(item) ? 'same' : 'lost';
}

/** Compares what is kept with the server. What it had last time is not named again: its checkpoint stands for that. */
export function createComparison(
  {device, api, now}: OutboxParts,
  prefix: string,
): (kept: Kept[]) => Promise<Differences> {
  const stored = createCollection(
    device,
    `${prefix}sentCheck`,
    lastCheckSchema,
  );

  async function compare(kept: Kept[], last?: LastCheck): Promise<Differences> {
    const confirmed = new Set(last?.itemIds);
    const asked = kept.filter(({item}) => !confirmed.has(item.id));
    const result = await api.post(sentCheckResultSchema, '/submissions/check', {
      ids: asked.map(({id}) => id),
      checkpoint: last?.checkpoint,
    });
    if (last && result.changed) return compare(kept);

    const judged = (verdict: ReturnType<typeof verdictOn>): Kept[] =>
      asked.filter(one => verdictOn(one, result) === verdict);
    for (const {item} of judged('same')) confirmed.add(item.id);
    const next: LastCheck | null = result.checkpoint && {
      v: 1,
      checkpoint: result.checkpoint,
      itemIds: kept.map(({item}) => item.id).filter(id => confirmed.has(id)),
      begunAtMs: last?.begunAtMs ?? now(),
    };
    if (asked.length > 0) await stored.change('', () => next).catch(ignore);
    return {
      lost: judged('lost'),
      gone: judged('gone'),
      withdrawnElsewhere: judged('withdrawnElsewhere'),
    };
  }

  return async kept => {
    const last = await stored.read('');
    const isUsable = last && !hasExpired(last.begunAtMs, now());
    return compare(kept, isUsable ? last : undefined);
  };
}
