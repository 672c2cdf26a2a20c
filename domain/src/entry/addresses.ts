import {emailSchema} from '../wire/common';

export interface PastedAddresses {
  /** In lower case, each once. */
  addresses: string[];
  /** What seems meant as an address and is not one, as it was typed. */
  unreadable: string[];
}

const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SEPARATOR = /[,;\t，；]/;
const IN_BRACKETS = /<([^<>]*)>/;
const LIST_MARK = /^(\d+[.)]|[-–•*])$/;
const LIKE_A_DOMAIN = /^\S+\.[a-z]{2,}$/i;

const hasAt = (text: string): boolean => text.includes('@');

function unwrapped(word: string): string {
  return word.replace(/^["'“‘([]{0,3}(mailto:)?|["'”’)\].]{1,3}$/gi, '');
}

/** One stray word may be half of the address ("tama reed@…"), and a guess would invite a stranger. Two are a name. */
function candidatesIn(piece: string): string[] {
  const [before = '', bracketed] = piece.split(IN_BRACKETS);
  const words = before.split(/\s+/).filter(word => !LIST_MARK.test(word));
  const addresses = words.filter(hasAt);
  if (bracketed !== undefined)
    return [
      ...addresses.filter(word => !/^["']/.test(word)),
      bracketed.trim() || piece,
    ];
  const isSplit =
    addresses.some(word => /^@|@$/.test(word)) ||
    (addresses.length === 1 && words.length === 2);
  return addresses.length === 0 || isSplit ? [piece] : addresses;
}

function piecesOf(line: string): string[] {
  const pieces = line
    .replace(/>["']?/g, '$&,')
    .split(SEPARATOR)
    .map(piece => piece.trim())
    .filter(Boolean);
  // A spreadsheet's row has other cells, and a mail program writes "Reed, Tama <…>".
  const isRow = pieces.filter(hasAt).length === 1;
  return pieces.filter(
    (piece, index) =>
      /[@<]/.test(piece) ||
      LIKE_A_DOMAIN.test(piece) ||
      !(isRow || pieces[index + 1]?.includes('<')),
  );
}

/** Reads a list that was typed, or copied from a mail program or a spreadsheet. */
export function readAddresses(text: string): PastedAddresses {
  const addresses = new Set<string>();
  const unreadable = new Set<string>();
  const candidates = text
    .replace(INVISIBLE, '')
    .split(/[\r\n]+/)
    .flatMap(piecesOf)
    .flatMap(candidatesIn);
  for (const candidate of candidates) {
    const {data: address} = emailSchema.safeParse(unwrapped(candidate));
    if (address) addresses.add(address);
    else unreadable.add(candidate);
  }
  return {addresses: [...addresses], unreadable: [...unreadable]};
}
