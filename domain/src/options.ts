import type {Field} from './fields';
import {findOption, foldForSearch} from './text';

export type OptionList = Pick<Field, 'options' | 'optionIds'>;

export interface Option {
  id: string;
  text: string;
}

/** An option's id is its first wording, so a field lists ids only once one has been reworded. */
export function optionsOf({options, optionIds}: OptionList): Option[] {
  return options.map((text, place) => ({id: optionIds?.[place] ?? text, text}));
}

export function optionIdOf(
  list: OptionList,
  typed: unknown,
): string | undefined {
  const meant = findOption(list.options, typed);
  return optionsOf(list).find(({text}) => text === meant)?.id;
}

export function wordingOf(
  list: OptionList,
  optionId: string | undefined,
): string | undefined {
  return optionsOf(list).find(({id}) => id === optionId)?.text;
}

/** An option of one list in the words of another. Anything else comes back as it is. */
export function reworded<Given>(
  given: Given,
  from: OptionList,
  to: OptionList,
): Given | string {
  return wordingOf(to, optionIdOf(from, given)) ?? given;
}

/**
 * Gives each text the id of the first claim on it whose id is still free. The other texts are
 * new options, and take no id that a claim names.
 */
export function identifyOptions(
  options: readonly string[],
  claims: readonly Option[],
): string[] {
  const unclaimed = new Set(options);
  const ids = new Map<string, string>();
  const taken = new Set<string>();
  for (const {id, text} of claims) {
    if (taken.has(id) || !unclaimed.delete(text)) continue;
    ids.set(text, id);
    taken.add(id);
  }
  claims.forEach(({id}) => taken.add(id));

  function newId(text: string): string {
    let id = text;
    for (let copy = 2; taken.has(id); copy++) id = `${text} (${copy})`;
    taken.add(id);
    return id;
  }
  return options.map(text => ids.get(text) ?? newId(text));
}

/** Short words say little, and endings vary: Fatal, Fatality. */
function stemsOf(text: string): string[] {
  const words = foldForSearch(text).split(/[\s.,;:()/-]+/);
  return [
    ...new Set(
      words.flatMap(word => (word.length > 3 ? word.slice(0, 5) : [])),
    ),
  ];
}

/** The text that holds each stem, or null where several do. */
function holdersOfStems(texts: string[]): Map<string, string | null> {
  const holders = new Map<string, string | null>();
  for (const text of texts)
    for (const stem of stemsOf(text))
      holders.set(stem, holders.has(stem) ? null : text);
  return holders;
}

/** Options that share a word with one new text, and with nothing else in either list. */
export function rewordedAlike(before: OptionList, after: string[]): Option[] {
  const [old, now] = [holdersOfStems(before.options), holdersOfStems(after)];
  return optionsOf(before)
    .filter(({text}) => !after.includes(text))
    .flatMap(({id, text}) => {
      const [alike, rival] = new Set(
        stemsOf(text).flatMap(stem => (old.get(stem) && now.get(stem)) ?? []),
      );
      return alike && !rival && !before.options.includes(alike)
        ? {id, text: alike}
        : [];
    });
}

/** The texts that only this list has, in runs, each named by the shared texts on either side of it. */
function changedRuns(list: string[], other: string[]): Map<string, string[]> {
  const runs = new Map<string, string[]>();
  let above: string | null = null;
  let run: string[] = [];
  for (const text of [...list, null]) {
    if (text !== null && !other.includes(text)) {
      run.push(text);
      continue;
    }
    runs.set(JSON.stringify([above, text]), run);
    [above, run] = [text, []];
  }
  return runs;
}

/**
 * Options whose text changed in place: between the same neighbours, or at the same position of a
 * list that kept its length. Where options also came or went at that place, only their words can tell.
 */
export function rewordedInPlace(before: OptionList, after: string[]): Option[] {
  if (before.options.every(text => after.includes(text))) return [];
  const old = optionsOf(before);
  const alike = rewordedAlike(before, after);
  const inOrder = (gone: Option[], texts: string[]): Option[] =>
    gone.length === texts.length
      ? gone.map(({id}, place) => ({id, text: texts[place] ?? ''}))
      : [];

  const addedRuns = changedRuns(after, before.options);
  const betweenNeighbours = [...changedRuns(before.options, after)].flatMap(
    ([neighbours, texts]) => {
      const gone = old.filter(({text}) => texts.includes(text));
      const added = addedRuns.get(neighbours) ?? [];
      const byWords = alike.filter(
        ({id, text}) => added.includes(text) && gone.some(one => one.id === id),
      );
      const wordsTellAll =
        new Set(byWords.map(({text}) => text)).size === gone.length;
      return wordsTellAll || gone.length !== added.length
        ? byWords
        : inOrder(gone, added);
    },
  );
  const atSamePosition = inOrder(old, after).filter(
    ({text}, place) =>
      !before.options.includes(text) &&
      !after.includes(before.options[place] ?? ''),
  );
  return [...betweenNeighbours, ...atSamePosition];
}

const NO_OPTIONS: OptionList = {options: []};

/** Settles which option is which when a form is saved over its last saved fields and its live ones. */
export function withOptionIds(
  fields: readonly Field[],
  savedFields: readonly Field[] = [],
  liveFields: readonly Field[] = [],
): Field[] {
  return fields.map(({optionIds: given = [], ...field}) => {
    const {options} = field;
    const [saved = NO_OPTIONS, live = NO_OPTIONS] = [
      savedFields,
      liveFields,
    ].map(others => others.find(({key}) => key === field.key));
    // A program that edits only `options` sends the ids back as it read them.
    const idsAreMeant =
      given.length === options.length &&
      given.some((id, place) => id !== saved.optionIds?.[place]);
    const optionIds = identifyOptions(options, [
      ...optionsOf(live),
      ...(idsAreMeant ? optionsOf({options, optionIds: given}) : []),
      ...optionsOf(saved),
      ...rewordedInPlace(saved, options),
    ]);
    return optionIds.every((id, place) => id === options[place])
      ? field
      : {...field, optionIds};
  });
}
