import type {FieldInput} from '../fields';
import type {Priority} from '../priority';
import type {Condition} from '../wire/conditions';
import type {FormIcon} from '../wire/templates';

/** Picks the wording of the reader's language. */
export type Say = (english: string, spanish: string) => string;

/** Field keys are the same in every language. */
export type Example = (say: Say) => {
  name: string;
  description: string;
  defaultPriority: Priority;
  icon?: FormIcon;
  filesItself?: boolean;
  /** The admin has to choose the one unit that it is sent to. */
  confidential?: boolean;
  fields: FieldInput[];
  /** The answers that a leader has to hear of. */
  rules: (Condition & {priority: Priority})[];
};
