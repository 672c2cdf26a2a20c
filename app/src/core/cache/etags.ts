import type {Submission} from '@crewline/domain';
import {replaceEqualDeep} from '@tanstack/query-core';
import type {Records} from './records';

/** The ETag of each answer, for as long as this device holds just what came with it. */
export interface Etags {
  /** None for an answer that was edited here, or once one of its records has been changed or dropped. */
  get(answer: object): string | undefined;
  /** `rows` are its records as the server gave them. */
  set(answer: object, etag: string | undefined, rows: Submission[]): void;
}

export function createEtags(records: Records): Etags {
  const tags = new WeakMap<object, {etag?: string; rows: Submission[]}>();
  const heldFor = ({id}: Submission): Submission | undefined =>
    records.get().get(id);
  return {
    get(answer) {
      const tag = tags.get(answer);
      return tag?.rows.every(row => row === heldFor(row))
        ? tag.etag
        : undefined;
    },
    set(answer, etag, given) {
      const rows = given.map(row => replaceEqualDeep(heldFor(row), row));
      tags.set(answer, {etag, rows});
    },
  };
}
