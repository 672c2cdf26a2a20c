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

/** For matching what people type: ignores case, accents and extra spaces. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function matchesSearch(query: string, ...texts: string[]): boolean {
  const haystack = foldForSearch(texts.join(' '));
  return foldForSearch(query)
    .split(' ')
    .every(word => haystack.includes(word));
}
