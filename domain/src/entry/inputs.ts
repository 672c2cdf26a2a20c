import {isBlank} from '../answers';
import {checkAnswers, type CheckedAnswers} from '../checkAnswers';
import type {Field} from '../fields';
import {shownFields} from '../followUps';
import {reworded} from '../options';
import type {Problems} from '../problems';
import {foldForSearch} from '../text';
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
    // What could not be read has been refused too, unless its question is hidden.
    for (const [key, problem] of Object.entries(unreadable))
      if (key in problems) problems[key] = problem;
    return {answers, problems};
  };
}

interface Restart {
  from: readonly Field[];
  to: readonly Field[];
  inputs: Inputs;
}

/** The same question in the other version: by its key, or else by its words, as on a form that was built again. */
function counterpartOf(old: Field, {from, to}: Restart): Field | undefined {
  const readsAlike = ({label, type}: Field): boolean =>
    type === old.type && foldForSearch(label) === foldForSearch(old.label);
  const alike = to.filter(
    field => readsAlike(field) && from.every(({key}) => key !== field.key),
  );
  const isClear = alike.length === 1 && from.filter(readsAlike).length === 1;
  return (
    to.find(({key, type}) => key === old.key && type === old.type) ??
    (isClear ? alike[0] : undefined)
  );
}

interface CarriedOver {
  carried: Record<string, unknown>;
  /** The questions whose answers are shown now, and would not be afterwards. */
  lost: Field[];
}

/** What moving a draft to another version keeps. Chosen options take that version's words. */
export function carryOver(
  restart: Restart,
  read: ReadInputs,
  nowMs: number,
): CarriedOver {
  const moves = restart.from.flatMap(old => {
    const newer = counterpartOf(old, restart);
    if (!newer) return [];
    const reword = (chosen: unknown): unknown => reworded(chosen, old, newer);
    const given = restart.inputs[old.key];
    const input = Array.isArray(given) ? given.map(reword) : reword(given);
    return {old, key: newer.key, input};
  });
  const inputsOf = (chosen: typeof moves): Record<string, unknown> =>
    Object.fromEntries(chosen.map(({key, input}) => [key, input]));
  // A draft keeps the answer to a hidden question, in case it is shown again.
  const allShown = restart.to.map(field => ({...field, showIf: undefined}));
  const {answers} = read(allShown, inputsOf(moves), nowMs);
  const valid = moves.filter(({key}) => key in answers);
  const carried = inputsOf(valid);

  const asked = (fields: readonly Field[], inputs: Inputs): Field[] =>
    shownFields(fields, read(fields, inputs, nowMs).answers);
  const stillAsked = new Set(asked(restart.to, carried).map(({key}) => key));
  return {
    carried,
    lost: asked(restart.from, restart.inputs).filter(
      field =>
        !isBlank(restart.inputs[field.key]) &&
        !valid.some(({old, key}) => old === field && stillAsked.has(key)),
    ),
  };
}
