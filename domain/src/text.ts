// In Unicode mode a surrogate range matches only halves that have lost their pair.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Removes what PostgreSQL cannot store, the same way on the device and on the server. */
export function cleanText(text: string): string {
  return text.replace(LONE_SURROGATE, '\uFFFD').replaceAll('\0', '');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function fitsLength(text: string, limit: number): boolean {
  // A code point takes one or two units, so a far longer text need not be counted.
  if (text.length > 2 * limit) return false;
  return text.length <= limit || countCodePoints(text) <= limit;
}

/** Letters that Unicode does not take apart into a plain one and its accent. */
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** For matching what people type: ignores case, accents, extra spaces and which apostrophe a keyboard gives. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/[\u2018\u2019\u02bb\u02bc]/g, "'")
    .replace(/[^ -~]/g, letter => SPELLINGS[letter] ?? letter);
}

export function matchesSearch(query: string, ...texts: string[]): boolean {
  const haystack = foldForSearch(texts.join(' '));
  return foldForSearch(query)
    .split(' ')
    .every(word => haystack.includes(word));
}

const foldedOptions = new WeakMap<readonly string[], string[]>();

/** The option that was meant: the exact one, or the only one that differs just in case or spacing. */
export function findOption(
  options: readonly string[],
  typed: unknown,
): string | undefined {
  if (typeof typed !== 'string') return undefined;
  if (options.includes(typed)) return typed;
  // Folded once, or a choice of 200 would fold 200 options 200 times.
  const all = foldedOptions.get(options) ?? options.map(foldForSearch);
  foldedOptions.set(options, all);
  const folded = foldForSearch(typed);
  const alike = options.filter((_option, index) => all[index] === folded);
  return alike.length === 1 ? alike[0] : undefined;
}
