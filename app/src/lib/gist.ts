import {
  isBlank,
  isFlagged,
  isWellbeingForm,
  type Field,
} from '@crewline/domain';
import {dotted} from './lists';

const MOST_ANSWERS = 3;
const MOST_LETTERS = 60;

function wordsOf(field: Field, input: unknown): string | undefined {
  const {type, label, flagged} = field;
  if (isBlank(input)) return undefined;
  // Every checklist would read "Pass • Pass • Pass".
  if (flagged?.length) return isFlagged(field, input) ? label : undefined;
  if (type === 'number') return `${label} ${String(input)}`;
  if (type === 'multiChoice') return [input].flat().join(', ');
  return ['text', 'longText', 'singleChoice'].includes(type)
    ? String(input)
    : undefined;
}

function shortened(words: string): string {
  const letters = Array.from(words.trim().replace(/\s+/g, ' '));
  const cut = letters.length > MOST_LETTERS ? '…' : '';
  return letters.slice(0, MOST_LETTERS).join('') + cut;
}

/** The first few answers of a draft or a queued report, to tell it from another. As in lists, a wellbeing form shows none. */
export function gistOf(
  fields: readonly Field[],
  inputs: Record<string, unknown>,
): string {
  if (isWellbeingForm(fields)) return '';
  const answers = fields.flatMap(
    field => wordsOf(field, inputs[field.key]) ?? [],
  );
  return dotted(...answers.slice(0, MOST_ANSWERS).map(shortened));
}
