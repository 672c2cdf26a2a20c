import {LIMITS} from '../limits';
import {
  identifyOptions,
  optionIdOf,
  optionsOf,
  rewordedAlike,
  rewordedInPlace,
  wordingOf,
  type Option,
  type OptionList,
} from '../options';

/** Which option is which, while a designer edits them all as one text. */
export interface TypedOptions extends OptionList {
  opened: OptionList;
  /** The list in the version that is in use, if the question is there. */
  live: OptionList | undefined;
  /** Each opened option as it last read, so that a line can be cut and pasted. */
  lastSeen: Option[];
  /** What the designer has said that an option became, latest first. No text means removed. */
  stated: Option[];
}

export function openOptions(
  opened: OptionList,
  live?: OptionList,
): TypedOptions {
  const {options, optionIds} = opened;
  return {
    options,
    optionIds,
    opened,
    live,
    lastSeen: optionsOf(opened),
    stated: [],
  };
}

/** One edit that takes one line away and puts one in has reworded it, wherever it is now. */
function soleExchange(
  before: OptionList,
  after: string[],
  settled: Option[],
): Option[] {
  const gone = optionsOf(before).filter(
    ({id, text}) =>
      !after.includes(text) && settled.every(one => one.id !== id),
  );
  const added = after.filter(
    text =>
      !before.options.includes(text) && settled.every(one => one.text !== text),
  );
  return gone.length === 1 && added.length === 1
    ? gone.map(({id}) => ({id, text: added.join()}))
    : [];
}

export function retypeOptions(
  before: TypedOptions,
  lines: string[],
): TypedOptions {
  const {opened, live, lastSeen, stated} = before;
  const options = [...new Set(lines)].slice(0, LIMITS.optionsPerField);
  const alike = rewordedAlike(before, options);
  const inPlace = rewordedInPlace(before, options);
  const guesses = [
    ...optionsOf(opened),
    ...lastSeen,
    ...alike,
    ...inPlace,
    ...soleExchange(before, options, alike),
    ...rewordedInPlace(opened, options),
  ].filter(({id}) => lastSeen.some(seen => seen.id === id && seen.text !== ''));
  const optionIds = identifyOptions(options, [
    ...(live ? optionsOf(live) : []),
    ...stated,
    ...guesses,
  ]);
  return {
    ...before,
    options,
    optionIds,
    lastSeen: lastSeen.map(({id, text}) => ({
      id,
      text: wordingOf({options, optionIds}, id) ?? text,
    })),
  };
}

/** The designer's own word on what an option became. An empty `text` says that it was removed. */
export function stateRewording(
  typed: TypedOptions,
  said: Option,
): TypedOptions {
  const others = (list: Option[]): Option[] =>
    list.filter(({id}) => id !== said.id);
  return retypeOptions(
    {
      ...typed,
      stated: [said, ...others(typed.stated)],
      lastSeen: [said, ...others(typed.lastSeen)],
    },
    typed.options,
  );
}

/**
 * An option's id after an edit. One that was opened keeps its own, but a line that has just been
 * typed is known by its text. A yes/no's `no` becomes the option "No", once there is one.
 */
export function idAfterEdit(
  id: string,
  before: TypedOptions,
  after: TypedOptions,
): string {
  if ([after, after.opened].some(list => wordingOf(list, id))) return id;
  const reworded = rewordedInPlace(before, after.options).find(
    option => option.id === id,
  );
  return optionIdOf(after, reworded?.text ?? wordingOf(before, id) ?? id) ?? id;
}

/** The options whose words have gone, and the new texts that they could have become. */
export function possibleRewordings({
  options,
  opened,
  live = opened,
}: TypedOptions): {
  gone: Option[];
  added: string[];
} {
  const added = options.filter(text => !live.options.includes(text));
  const gone = optionsOf(live).filter(({text}) => !options.includes(text));
  return {gone: added.length > 0 ? gone : [], added};
}
