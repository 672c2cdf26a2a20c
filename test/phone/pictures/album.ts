import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {WINDOW} from '../host/state';
import {typeOf} from '../layout/text';
import {drawPiece, element} from './svg';

const GAP = 10;
const CAPTION_HEIGHT = 28;
const CAPTION = typeOf(
  {fontFamily: 'Rubik-Medium', fontSize: 18, color: 0xffffffff},
  1,
);
const CELL = {
  width: WINDOW.width + GAP,
  height: WINDOW.height + CAPTION_HEIGHT,
};

export interface Picture {
  title: string;
  svg: string;
}

function captionOf(text: string): Buffer {
  const size = {width: WINDOW.width, height: CAPTION_HEIGHT};
  return Buffer.from(
    element('svg', size, drawPiece({text, type: CAPTION}, 0, 21)),
  );
}

/** Writes each picture into the folder, and contact sheets of them all beside it. */
export async function writeAlbum(
  folder: string,
  pictures: Picture[],
  textScale: number,
): Promise<void> {
  // Larger text can be read on a fuller sheet.
  const [columns, rows] = textScale > 1 ? [9, 3] : [7, 2];
  await mkdir(folder, {recursive: true});
  const waiting = [...pictures];
  for (let sheet = 1; waiting.length > 0; sheet++) {
    const onSheet = waiting.splice(0, columns * rows);
    const parts = [];
    for (const [index, {title, svg}] of onSheet.entries()) {
      const png = await sharp(Buffer.from(svg)).png().toBuffer();
      await writeFile(join(folder, `${title}.png`), png);
      const left = GAP + (index % columns) * CELL.width;
      const top = Math.floor(index / columns) * CELL.height;
      parts.push(
        {input: captionOf(title), left, top},
        {input: png, left, top: top + CAPTION_HEIGHT},
      );
    }
    const width = GAP + columns * CELL.width;
    const height = GAP + Math.ceil(onSheet.length / columns) * CELL.height;
    await sharp({create: {width, height, channels: 3, background: '#555'}})
      .composite(parts)
      .toFile(`${folder}-${sheet}.png`);
  }
}
