import {useFlagWords} from '../../components/records/FlagLine';
import type {ShownRecord} from '../../core/shownRecord';
import {dotted} from '../../lib/lists';

/** Anything shorter names a machine or a place, and does not say what happened. */
const LETTERS_IN_A_STORY = 25;

/** What happened, in a line: its author's words, or else the item that failed. Empty for a confidential record. */
export function useHeadline(record: ShownRecord): string {
  const flagWords = useFlagWords(record);
  const {confidential, excerpt} = record;
  if (confidential) return '';
  return excerpt && excerpt.length >= LETTERS_IN_A_STORY
    ? excerpt
    : dotted(flagWords, excerpt);
}
