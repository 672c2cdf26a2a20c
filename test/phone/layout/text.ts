import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {openSync, type Font} from 'fontkit';
import {APP_DIR} from '../../../scripts/native/project';
import type {Props, View} from '../host/views';

const FONT_DIR = join(APP_DIR, 'src/assets/fonts');
/** By file name, as phones find them. */
const FONTS = new Map(
  readdirSync(FONT_DIR)
    .filter(file => file.endsWith('.ttf'))
    .map(file => [
      basename(file, '.ttf'),
      openSync(join(FONT_DIR, file)) as Font,
    ]),
);
const DEFAULT_SIZE = 14;
/** Yoga rounds each box to the screen's pixels. */
const ROUNDING = 0.5;
/** A line can end after each of these. */
const UNBROKEN = /\n|[^ \n-]*-+ *|[^ \n-]+ *| +/g;

export interface Type {
  font: Font;
  size: number;
  lineHeight: number;
  color?: number;
  /** False where the system's font or colour would show. */
  isStyled: boolean;
}

export interface Piece {
  text: string;
  type: Type;
}

export interface Line {
  pieces: Piece[];
  width: number;
  height: number;
}

export interface Paragraph {
  words: string;
  lines: Line[];
  width: number;
  height: number;
  /** Those wider than a whole line. */
  brokenWords: string[];
}

export const isInput = ({type}: View): boolean => type.includes('TextInput');
export const holdsText = (view: View): boolean =>
  view.type === 'RCTText' || isInput(view);

export function typeOf(props: Props, textScale: number): Type {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const ownFont = FONTS.get(props.fontFamily);
  const font = ownFont ?? FONTS.get('Rubik-Regular')!;
  const size = (props.fontSize ?? DEFAULT_SIZE) * scale;
  return {
    font,
    size,
    lineHeight: props.lineHeight
      ? props.lineHeight * scale
      : ((font.ascent - font.descent) / font.unitsPerEm) * size,
    color: props.color,
    isStyled: Boolean(ownFont && props.fontSize && props.color),
  };
}

/** Shaping is slow, and the same words come again and again. */
export function onceAWord<Result>(
  work: (font: Font, text: string) => Result,
): (piece: Piece) => Result {
  const byFont = new Map(
    [...FONTS.values()].map(font => [font, new Map<string, Result>()]),
  );
  return ({text, type: {font}}) => {
    const results = byFont.get(font)!;
    if (!results.has(text)) results.set(text, work(font, text));
    return results.get(text)!;
  };
}

const emsOf = onceAWord(
  (font, text) => font.layout(text).advanceWidth / font.unitsPerEm,
);

export const widthOf = (piece: Piece): number => emsOf(piece) * piece.type.size;

/** Spaces at the end of a line take no room. */
function lineOf(pieces: Piece[]): Line {
  const last = pieces.at(-1)!;
  const inked = pieces.with(-1, {...last, text: last.text.trimEnd()});
  return {
    pieces: inked,
    width: inked.reduce((sum, piece) => sum + widthOf(piece), 0),
    height: Math.max(...pieces.map(({type}) => type.lineHeight)),
  };
}

function piecesOf(view: View, textScale: number, outer: Props = {}): Piece[] {
  const props = {...outer, ...view.props};
  if (view.type !== 'RCTRawText' && !isInput(view))
    return view.children.flatMap(child => piecesOf(child, textScale, props));

  const typed = String(props.text ?? '');
  const shown = props.secureTextEntry ? '•'.repeat(typed.length) : typed;
  const isBlank = isInput(view) && !typed;
  const color = isBlank ? props.placeholderTextColor : props.color;
  const type = typeOf({...props, color}, textScale);
  const words: string = isBlank ? props.placeholder || ' ' : shown;
  return (words.match(UNBROKEN) ?? []).map(text => ({text, type}));
}

function lettersOf({text, type}: Piece): Piece[] {
  return [...text].map(letter => ({text: letter, type}));
}

/** Wraps a text or a text box as both systems do: greedily, and inside a word only when it must. */
export function setText(
  view: View,
  textScale: number,
  room: number,
): Paragraph {
  const pieces = piecesOf(view, textScale);
  const slides = isInput(view) && !view.props.multiline;
  const fits = (row: Piece[]) => slides || lineOf(row).width <= room + ROUNDING;

  const rows: Piece[][] = [[]];
  const brokenWords: string[] = [];
  const most: number = view.props.numberOfLines || Infinity;
  function place(piece: Piece): void {
    const row = rows.at(-1)!;
    const hasEnded = row.at(-1)?.text === '\n';
    if (row.length > 0 && (hasEnded || !fits([...row, piece]))) rows.push([]);
    if (fits([piece]) || [...piece.text].length === 1) rows.at(-1)!.push(piece);
    else {
      if (rows.length <= most) brokenWords.push(piece.text.trim());
      lettersOf(piece).forEach(place);
    }
  }
  pieces.forEach(place);

  const wraps =
    rows.length > pieces.filter(({text}) => text === '\n').length + 1;
  if (rows.length > most) {
    const rest = rows
      .splice(most - 1)
      .slice(0, 2)
      .flat()
      .flatMap(lettersOf);
    const cut = rest.filter(({text}) => text !== '\n');
    cut.push({text: '…', type: rest[0]!.type});
    while (cut.length > 1 && !fits(cut)) cut.splice(-2, 1);
    rows.push(cut);
  }

  const lines = rows.filter(row => row.length > 0).map(lineOf);
  const widest = Math.max(0, ...lines.map(({width}) => width));
  return {
    words: pieces.map(({text}) => text).join(''),
    lines,
    width: wraps ? room : Math.min(room, Math.ceil(widest)),
    height: lines.reduce((sum, {height}) => sum + height, 0),
    brokenWords,
  };
}
