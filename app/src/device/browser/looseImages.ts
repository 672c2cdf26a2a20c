import type {LooseImage} from '../ports';

const LIFE_MS = 30 * 60_000;

/** An object URL pins its bytes in memory, so it is given up long after the app has taken its copy. */
export function looseImageOf(blob: Blob): LooseImage {
  const uri = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(uri), LIFE_MS);
  return {uri};
}

export async function blobOf(image: LooseImage): Promise<Blob> {
  return (await fetch(image.uri)).blob();
}
