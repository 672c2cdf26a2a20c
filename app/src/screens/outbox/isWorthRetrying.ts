import {TAKEN_BACK} from '../../core/outbox/commands/command';
import type {Attention} from '../../core/outbox/storage/format';

/** These lie in the item itself, or in what has already happened to its record. */
const FINAL_CODES = [
  'already_handled',
  'comments_full',
  'conflict',
  'history_full',
  'id_taken',
  'image_lost',
  'invalid_answers',
  'invalid_values',
  'no_parent_unit',
  'tasks_full',
  'too_large',
  'unsupported_media',
  TAKEN_BACK,
];

/** Whether the same item could be accepted later, as it could once an admin gives a role back. */
export function isWorthRetrying({code}: Attention): boolean {
  return !FINAL_CODES.includes(code);
}
