import {createHash, hash, randomUUID} from 'node:crypto';
import sharp, {type Sharp} from 'sharp';
import {ok, type HttpClient, type Reply} from './http';

interface Look {
  width?: number;
  height?: number;
  colour?: string;
}

function plain({width = 320, height = 240, colour = '#2f7d4f'}: Look): Sharp {
  return sharp({create: {width, height, channels: 3, background: colour}});
}

export function makeJpeg(look: Look = {}): Promise<Buffer> {
  return plain(look).jpeg().toBuffer();
}

export function makePng(look: Look = {}): Promise<Buffer> {
  return plain(look).png().toBuffer();
}

/** A JPEG with the size and amount of detail of a photo that the app has shrunk: about 300 kB. */
export function makePhoto(seed = 'photo'): Promise<Buffer> {
  const raw = {width: 100, height: 75, channels: 3} as const;
  const blotches = createHash('shake256', {
    outputLength: raw.width * raw.height * raw.channels,
  })
    .update(seed)
    .digest();
  return sharp(blotches, {raw})
    .resize(1600, 1200)
    .jpeg({quality: 84})
    .toBuffer();
}

/** The body of `POST /media`. */
export function fileForm(
  bytes: Uint8Array,
  {part = 'file', name = 'photo.jpg', type = 'image/jpeg'} = {},
): FormData {
  const form = new FormData();
  form.append(part, new Blob([new Uint8Array(bytes)], {type}), name);
  return form;
}

export function postImage(
  person: {http: HttpClient},
  orgId: string,
  bytes: Uint8Array,
): Promise<Reply> {
  return person.http.post(`/media?orgId=${orgId}`, fileForm(bytes));
}

/** Uploads an image that must be accepted, by default a small JPEG, and gives its key. */
export async function uploadImage(
  person: {http: HttpClient},
  orgId: string,
  bytes?: Uint8Array,
): Promise<string> {
  const {key} = await ok(postImage(person, orgId, bytes ?? (await makeJpeg())));
  return key;
}

/** Uploads a small copy that declares this full size, and gives its key. */
export async function uploadSmallCopy(
  person: {http: HttpClient},
  orgId: string,
  full: Buffer,
  key: string = randomUUID(),
): Promise<string> {
  const declared = `fullBytes=${full.length}&fullSha256=${hash('sha256', full)}`;
  const path = `/media?orgId=${orgId}&smallCopyOf=${key}&${declared}`;
  return (await ok(person.http.post(path, fileForm(await makeJpeg())))).key;
}
