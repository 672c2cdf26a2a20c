import DataLoader from 'dataloader';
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

/** Reports that arrive in one turn of the event loop share a statement and a commit. None waits for company. */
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

  const batches = new DataLoader(storeTogether, {
    cache: false,
    maxBatchSize: MOST_IN_A_STATEMENT,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
  return {store: async record => batches.load(record)};
}
