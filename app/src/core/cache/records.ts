import {
  submissionSchema,
  type Page,
  type Submission,
  type SubmissionDetail,
  type Template,
} from '@crewline/domain';
import {replaceEqualDeep, type QueryKey} from '@tanstack/query-core';
import {createStore, type Watched} from '../../api/store';
import {withoutHistory} from '../shownRecord';
import {isUnder, keys} from './keys';
import {isPaged, rowsOf} from './pages';

/** What a list holds of a record. */
export type RecordRef = Pick<Submission, 'id'>;
/** What an opened record has beyond its row. `updatedAt` is the record's when this was fetched. */
export type History = Omit<
  SubmissionDetail,
  Exclude<keyof Submission, 'id' | 'updatedAt'>
>;

/** Each record once, by id, whichever list, history or receipt told of it. */
export interface Records extends Watched<ReadonlyMap<string, Submission>> {
  /** Counts up with each call. The device's clock can be set back, so it orders nothing here. */
  now(): number;
  /** `askedAt` is `now()` when their request began. Without it, they count as asked for before all others. */
  hold(rows: readonly Submission[], askedAt?: number): RecordRef[];
  holdDetail(detail: SubmissionDetail, askedAt?: number): History;
  /** Leaves out those that have been dropped. */
  rowsOf(refs: readonly RecordRef[]): Submission[];
  /** Answers with the ids of those that went. */
  drop(isUnwanted: (record: Submission) => boolean): string[];
}

/** The records that a cached answer is about. */
export function refsIn(queryKey: QueryKey, data: unknown): RecordRef[] {
  if (!data || !isUnder(queryKey, keys.lists, keys.histories)) return [];
  return isPaged(data) ? rowsOf(data) : [data as History];
}

function split(detail: SubmissionDetail): [Submission, History] {
  const part = (inRow: boolean): object =>
    Object.fromEntries(
      Object.entries(detail).filter(
        ([key]) => key in submissionSchema.shape === inRow,
      ),
    );
  const {id, updatedAt} = detail;
  return [part(true) as Submission, {...part(false), id, updatedAt} as History];
}

/** The records that an answer held when the server gave it. */
export function rowsIn(queryKey: QueryKey, reply: unknown): Submission[] {
  if (isUnder(queryKey, keys.lists)) return (reply as Page<Submission>).items;
  return isUnder(queryKey, keys.histories)
    ? [split(reply as SubmissionDetail)[0]]
    : [];
}

export function isOlder(
  one: Pick<Submission, 'updatedAt'>,
  other: Pick<Submission, 'updatedAt'>,
): boolean {
  return Date.parse(one.updatedAt) < Date.parse(other.updatedAt);
}

export function createRecords(): Records {
  const {get, set, subscribe} = createStore(new Map<string, Submission>());
  const times = new WeakMap<Submission, {askedAt: number; heardAt: number}>();
  let moment = 0;
  const now = (): number => ++moment;

  /** Replies can pass each other. A later request wins outright, since a restored server goes back in time. */
  function isPassed(row: Submission, askedAt: number, by: Submission): boolean {
    const other = times.get(by);
    if (!other || other.heardAt < askedAt) return false;
    // Names and "overdue" change without `updatedAt`.
    return row.updatedAt === by.updatedAt
      ? askedAt < other.askedAt
      : isOlder(row, by);
  }

  function hold(rows: readonly Submission[], askedAt = 0): RecordRef[] {
    const all = new Map(get());
    for (const row of rows) {
      const held = all.get(row.id);
      if (held && isPassed(row, askedAt, held)) continue;
      const kept = replaceEqualDeep(held, row);
      all.set(row.id, kept);
      times.set(kept, {askedAt, heardAt: now()});
    }
    set(all);
    return rows.map(({id}) => ({id}));
  }

  return {
    get,
    subscribe,
    now,
    hold,
    holdDetail(detail, askedAt) {
      const [row, history] = split(detail);
      hold([row], askedAt);
      return history;
    },
    rowsOf: refs => refs.flatMap(({id}) => get().get(id) ?? []),
    drop(isUnwanted) {
      const all = new Map(get());
      const ids = [...all.values()].filter(isUnwanted).map(({id}) => id);
      for (const id of ids) all.delete(id);
      if (ids.length > 0) set(all);
      return ids;
    },
  };
}

/**
 * The most that this device knows of a record. Its row holds its answers and status, so it opens
 * at once, and a leader with no signal can read and act on one that they never opened.
 */
export function bestKnown(
  row: Submission,
  history: History | undefined,
  forms: readonly Template[] = [],
): SubmissionDetail {
  if (history) {
    const nextAlert = isOlder(history, row) ? null : history.nextAlert;
    return {...history, ...row, nextAlert};
  }
  const form = forms.find(
    ({id, version}) => id === row.templateId && version === row.templateVersion,
  );
  return {...row, ...withoutHistory(form?.fields ?? [])};
}
