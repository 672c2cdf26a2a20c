import type {Field} from '@crewline/domain';
import type {FileStore, ImageType} from '../../../device/ports';

type Values = Readonly<Record<string, unknown>>;

export interface HeldImage {
  fileId: string;
  fieldKey: string;
  type: ImageType;
}

function holdsImages({type}: Field): boolean {
  return type === 'photo' || type === 'signature';
}

export function idsIn(value: unknown): string[] {
  return [value].flat().filter(id => typeof id === 'string');
}

/** The photos and signatures in a draft's inputs or a report's answers. */
export function imagesIn(
  fields: readonly Field[],
  values: Values,
): HeldImage[] {
  return fields.filter(holdsImages).flatMap(field =>
    idsIn(values[field.key]).map(fileId => ({
      fileId,
      fieldKey: field.key,
      type: field.type === 'photo' ? 'image/jpeg' : 'image/png',
    })),
  );
}

/** The file id of a photo's small copy. A signature has none, nor has a photo that is small itself or that 1.0.0 stored. */
export function smallCopyOf(fileId: string): string {
  return `${fileId}-small`;
}

export function withSmallCopies(fileIds: readonly string[]): string[] {
  return fileIds.flatMap(id => [id, smallCopyOf(id)]);
}

/** Every file that the images may have. */
export function fileIdsIn(fields: readonly Field[], values: Values): string[] {
  return withSmallCopies(imagesIn(fields, values).map(({fileId}) => fileId));
}

export async function findLost(
  files: FileStore,
  fileIds: string[],
): Promise<string[]> {
  const present = await Promise.all(fileIds.map(id => files.has(id)));
  return fileIds.filter((_id, index) => !present[index]);
}

/** Swaps each image id for another. Undefined takes the image out. */
export function mapImages<Given extends Values>(
  fields: readonly Field[],
  values: Given,
  swap: (fileId: string) => string | undefined,
): Given {
  const result: Record<string, unknown> = {...values};
  for (const {key, type} of fields.filter(holdsImages)) {
    const ids = idsIn(values[key]).flatMap(id => swap(id) ?? []);
    if (ids.length === 0) delete result[key];
    else result[key] = type === 'photo' ? ids : ids[0];
  }
  return result as Given;
}

export function withoutImages<Given extends Values>(
  fields: readonly Field[],
  values: Given,
  fileIds: readonly string[],
): Given {
  return mapImages(fields, values, id =>
    fileIds.includes(id) ? undefined : id,
  );
}
