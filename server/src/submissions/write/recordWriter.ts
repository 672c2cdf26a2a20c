import DataLoader from 'dataloader';
import type {Database} from '../../db/database';
import {isDatabaseOutage} from '../../db/outage';
import {storeRecords, type Arrival} from './storeRecords';

const MOST_IN_A_STATEMENT = 32;

export interface RecordWriter {
  /** Resolves once committed. False, with nothing written, when `storeRecords` leaves it out. */
  store(arrival: Arrival): Promise<boolean>;
}

/** Reports that arrive in one turn of the event loop share a statement and a commit. None waits for company. */
export function createRecordWriter(database: Database): RecordWriter {
  async function storeAlone(arrival: Arrival): Promise<boolean> {
    return (await storeRecords(database, [arrival])).length > 0;
  }

  async function storeTogether(
    arrivals: readonly Arrival[],
  ): Promise<(boolean | Promise<boolean>)[]> {
    const ids = arrivals.map(({row}) => row.id);
    if (ids.length === 1 || new Set(ids).size < ids.length)
      return arrivals.map(storeAlone);
    try {
      const stored = await storeRecords(database, arrivals);
      return ids.map(id => stored.includes(id));
    } catch (error) {
      if (isDatabaseOutage(error as Error)) throw error;
      // A report that PostgreSQL refuses must not take the others with it.
      return arrivals.map(storeAlone);
    }
  }

  const gatherer = new DataLoader(storeTogether, {
    cache: false,
    maxBatchSize: MOST_IN_A_STATEMENT,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
  return {store: async arrival => gatherer.load(arrival)};
}
