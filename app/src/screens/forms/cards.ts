import {sectionsOf, type Field} from '@crewline/domain';

const MOST_IN_A_ROW = 4;
/** The room that a checkbox's mark takes, in letters. */
const MARK_LETTERS = 3;
/** Four, three and two of these fit across the narrowest phone. */
const OPTION_WIDTHS = [
  {letters: 6, width: 'basis-text-[3.75rem]'},
  {letters: 9, width: 'basis-text-[5rem]'},
  {letters: 14, width: 'basis-text-[7.5rem]'},
];

/** The class that sizes options which are few and short enough to sit side by side. */
export function widthInRow(
  labels: readonly string[],
  several = false,
): string | undefined {
  if (labels.length > MOST_IN_A_ROW) return undefined;
  const longest = Math.max(...labels.map(({length}) => length));
  const needed = longest + (several ? MARK_LETTERS : 0);
  return OPTION_WIDTHS.find(({letters}) => needed <= letters)?.width;
}

/** One tap in a row of options answers it. */
export function isCheck({type, options}: Field): boolean {
  return (
    type === 'yesNo' ||
    (type === 'singleChoice' && widthInRow(options) !== undefined)
  );
}

export interface QuestionGroup {
  key: string;
  /** A section's first card carries its heading and help. */
  heading?: string;
  help?: string;
  isInSection: boolean;
  isShared: boolean;
  isInChecklist: boolean;
  /** Those that are shown, which may be none. */
  fields: Field[];
}

/** Checks that follow each other go together, with the follow-ups to single questions among them. */
function runsOf(fields: readonly Field[]): [Field, ...Field[]][] {
  const runs: [Field, ...Field[]][] = [];
  for (const field of fields) {
    const run = runs.at(-1);
    if (run && isCheck(run[0]) && (isCheck(field) || field.showIf?.fieldKey))
      run.push(field);
    else runs.push([field]);
  }
  return runs;
}

/** A question's card does not depend on what is shown, so a follow-up never moves another to a new one. */
export function cardsOf(
  fields: readonly Field[],
  shown: readonly Field[],
): QuestionGroup[] {
  const shownKeys = new Set(shown.map(({key}) => key));
  const isShown = ({key}: Field): boolean => shownKeys.has(key);
  return sectionsOf(fields).flatMap(({heading, help, ...section}) => {
    const runs = runsOf(section.fields);
    const first = runs.find(run => run.some(isShown));
    return runs.map(run => ({
      key: run[0].key,
      ...(run === first && {heading, help}),
      isInSection: heading !== undefined,
      isShared: run.length > 1,
      isInChecklist: run.filter(isCheck).length > 1,
      fields: run.filter(isShown),
    }));
  });
}
