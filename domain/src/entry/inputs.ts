import {checkAnswers, isBlank, type CheckedAnswers} from '../answers';
import type {Field} from '../fields';
import {optionIdOf, wordingOf} from '../options';
import type {Problems} from '../problems';
import type {Language} from '../wire/common';
import {readTypedNumber} from './typedNumber';
import {isSkippedTime} from './wallTime';

/** By field key, as entered, so not always valid yet. */
type Inputs = Readonly<Record<string, unknown>>;

export type ReadInputs = (
  fields: readonly Field[],
  inputs: Inputs,
  nowMs: number,
) => CheckedAnswers;

/** Turns what a person entered into checked answers. */
export function createInputReader(language: Language): ReadInputs {
  return (fields, inputs, nowMs) => {
    const raw = {...inputs};
    const unreadable: Problems = {};
    for (const {key, type} of fields) {
      const input = inputs[key];
      if (type === 'dateTime' && isSkippedTime(input))
        unreadable[key] = 'skipped_time';
      if (type === 'number' && typeof input === 'string' && !isBlank(input)) {
        const typed = readTypedNumber(input, language);
        if ('value' in typed) raw[key] = typed.value;
        else unreadable[key] = typed.problem;
      }
    }
    const {answers, problems} = checkAnswers(fields, raw, nowMs);
    return {answers, problems: {...problems, ...unreadable}};
  };
}

interface Restart {
  from: readonly Field[];
  to: readonly Field[];
  inputs: Inputs;
}

/** Chosen options in the other version's words. Other inputs stay as they are. */
function reworded({from, to, inputs}: Restart): Inputs {
  const moved = {...inputs};
  for (const old of from) {
    const newer = to.find(({key}) => key === old.key);
    if (!newer) continue;
    const reword = (chosen: unknown): unknown =>
      wordingOf(newer, optionIdOf(old, chosen)) ?? chosen;
    const input = inputs[old.key];
    moved[old.key] = Array.isArray(input) ? input.map(reword) : reword(input);
  }
  return moved;
}

/** What moving a draft to another version keeps, and which answered questions it does not. */
export function carryOver(
  restart: Restart,
  read: ReadInputs,
  nowMs: number,
): {carried: Record<string, unknown>; lost: Field[]} {
  const {from, to} = restart;
  const inputs = reworded(restart);
  const {answers} = read(to, inputs, nowMs);
  const types = new Map(to.map(({key, type}) => [key, type]));
  const carries = ({key, type}: Field): boolean =>
    key in answers && types.get(key) === type;
  return {
    carried: Object.fromEntries(
      from.filter(carries).map(({key}) => [key, inputs[key]]),
    ),
    lost: from.filter(field => !carries(field) && !isBlank(inputs[field.key])),
  };
}
