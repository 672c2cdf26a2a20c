import DataLoader from 'dataloader';
import type {Database} from '../../db/database';
import {isDatabaseOutage} from '../../db/outage';
import type {PlannedRecord} from './planRecord';
import {storeRecords} from './storeRecords';

const MOST_IN_A_STATEMENT = 32;

export interface RecordWriter {
  /** Resolves once committed. False, with nothing written, when `storeRecords` leaves it out. */
  store(record: PlannedRecord): Promise<boolean>;
}

/** Reports that arrive in one turn of the event loop share a statement and a commit. None waits for company. */
export function createRecordWriter(database: Database): RecordWriter {
  async function storeAlone(record: PlannedRecord): Promise<boolean> {
    return (await storeRecords(database, [record])).length > 0;
  }

  async function storeTogether(
    records: readonly PlannedRecord[],
  ): Promise<(boolean | Promise<boolean>)[]> {
    const ids = records.map(({row}) => row.id);
    if (ids.length === 1 || new Set(ids).size < ids.length)
      return records.map(storeAlone);
    try {
      const stored = await storeRecords(database, records);
      return ids.map(id => stored.includes(id));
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
