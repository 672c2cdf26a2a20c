import {inBatches} from '../../db/batches';
import type {Database} from '../../db/database';
import {isDatabaseOutage} from '../../db/outage';
import type {PlannedRecord} from './planRecord';
import {storeRecords} from './storeRecords';

const MOST_IN_A_STATEMENT = 32;

type Outcome = number | null;

export interface RecordWriter {
  /** Resolves to its number, once committed. Null, with nothing written, when `storeRecords` leaves it out. */
  store(record: PlannedRecord): Promise<Outcome>;
}

/** Reports that arrive together share a statement and a commit. */
export function createRecordWriter(database: Database): RecordWriter {
  async function storeAlone(record: PlannedRecord): Promise<Outcome> {
    return (await storeRecords(database, [record])).get(record.row.id) ?? null;
  }

  async function storeTogether(
    records: readonly PlannedRecord[],
  ): Promise<(Outcome | Promise<Outcome>)[]> {
    const ids = records.map(({row}) => row.id);
    if (ids.length === 1 || new Set(ids).size < ids.length)
      return records.map(storeAlone);
    try {
      const stored = await storeRecords(database, records);
      return ids.map(id => stored.get(id) ?? null);
    } catch (error) {
      if (isDatabaseOutage(error as Error)) throw error;
      // A report that PostgreSQL refuses must not take the others with it.
      return records.map(storeAlone);
    }
  }

  // Statements that notify commit one at a time, so a third would only stand in line there.
  const store = inBatches(storeTogether, {
    atOnce: 2,
    maxBatchSize: MOST_IN_A_STATEMENT,
  });
  return {store: async record => store(record)};
}
