interface Size {
  width: number;
  height: number;
}

export interface ImageFormat {
  name: 'jpeg' | 'png';
  signature: Buffer;
  /**
   * The stretches of the file that draw the picture, or null when it is cut short. Only listed
   * kinds are kept, because a position can sit in EXIF, XMP, IPTC, a comment, a maker's own
   * block, or a second image or video after the end.
   */
  pictureParts(file: Buffer): Buffer[] | null;
  /** Null when those parts state no size, or hold no pixels. */
  sizeOf(parts: Buffer[]): Size | null;
}

/** Far above any real image. It bounds the work on a file made of empty blocks. */
const MOST_BLOCKS = 5000;

const JPEG = {
  marker: 0xff,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  end: 0xd9,
  scan: 0xda,
  firstApplication: 0xe0,
};
/** Baseline, extended and progressive, which is all that browsers and phones draw. */
const JPEG_FRAMES = [0xc0, 0xc1, 0xc2];
const JPEG_COLOUR_LABELS: Record<number, string> = {
  0xe0: 'JFIF\0',
  0xe2: 'ICC_PROFILE\0',
  0xee: 'Adobe',
};

function drawsJpeg(kind: number, segment: Buffer): boolean {
  if (kind < JPEG.firstApplication) return true;
  const label = JPEG_COLOUR_LABELS[kind];
  return !!label && segment.toString('latin1', 4, 4 + label.length) === label;
}

/** Scan data has no stated length. It runs to the next marker that is not an escaped 0xFF or a restart. */
function endOfScan(file: Buffer, start: number): number {
  let at = file.indexOf(JPEG.marker, start);
  while (at !== -1) {
    const next = file[at + 1] ?? 0;
    if (next !== 0 && (next < JPEG.firstRestart || next > JPEG.lastRestart))
      return at;
    at = file.indexOf(JPEG.marker, at + 2);
  }
  return file.length;
}

function jpegParts(file: Buffer): Buffer[] | null {
  const parts = [file.subarray(0, 2)];
  let at = 2;
  for (let block = 0; block < MOST_BLOCKS; block++) {
    if (file[at] !== JPEG.marker) break;
    while (file[at + 1] === JPEG.marker) at++;
    const kind = file[at + 1] ?? 0;
    if (kind === JPEG.end) return [...parts, file.subarray(at, at + 2)];
    if (at + 4 > file.length) break;

    const statedEnd = at + 2 + file.readUInt16BE(at + 2);
    const end = kind === JPEG.scan ? endOfScan(file, statedEnd) : statedEnd;
    const segment = file.subarray(at, end);
    if (drawsJpeg(kind, segment)) parts.push(segment);
    at = end;
  }
  return null;
}

function jpegSize(parts: Buffer[]): Size | null {
  const [frame, another] = parts.filter(part =>
    JPEG_FRAMES.includes(part[1] ?? 0),
  );
  const hasPixels = parts.some(part => part[1] === JPEG.scan);
  return frame && frame.length > 9 && !another && hasPixels
    ? {height: frame.readUInt16BE(5), width: frame.readUInt16BE(7)}
    : null;
}

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Length, kind and checksum. */
const PNG_CHUNK_FRAME = 12;
const PNG_PICTURE_CHUNKS = new Set(
  'IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT pHYs'.split(' '),
);

function pngParts(file: Buffer): Buffer[] | null {
  const parts: Buffer[] = [PNG_SIGNATURE];
  let at = PNG_SIGNATURE.length;
  for (let block = 0; block < MOST_BLOCKS; block++) {
    if (at + PNG_CHUNK_FRAME > file.length) break;
    const kind = file.toString('latin1', at + 4, at + 8);
    const end = at + PNG_CHUNK_FRAME + file.readUInt32BE(at);
    if (PNG_PICTURE_CHUNKS.has(kind)) parts.push(file.subarray(at, end));
    if (kind === 'IEND') return parts;
    at = end;
  }
  return null;
}

function pngSize([, header, ...rest]: Buffer[]): Size | null {
  const kindOf = (chunk: Buffer): string => chunk.toString('latin1', 4, 8);
  const hasPixels = rest.some(chunk => kindOf(chunk) === 'IDAT');
  return header && header.length > 16 && kindOf(header) === 'IHDR' && hasPixels
    ? {width: header.readUInt32BE(8), height: header.readUInt32BE(12)}
    : null;
}

const FORMATS: ImageFormat[] = [
  {
    name: 'jpeg',
    signature: Buffer.from('ffd8ff', 'hex'),
    pictureParts: jpegParts,
    sizeOf: jpegSize,
  },
  {
    name: 'png',
    signature: PNG_SIGNATURE,
    pictureParts: pngParts,
    sizeOf: pngSize,
  },
];

/** Judged by the first bytes, so no decoder ever sees a file of another kind. */
export function formatOf(file: Buffer): ImageFormat | undefined {
  return FORMATS.find(({signature}) =>
    file.subarray(0, signature.length).equals(signature),
  );
}
