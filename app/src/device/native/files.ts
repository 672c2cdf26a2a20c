import BlobUtil from 'react-native-blob-util';
import type {FileStore, LooseImage} from '../ports';

const {fs} = BlobUtil;
const ENDING = '.image';

/** Never store this path: iOS renames the app's folder on each update. */
export function pathOf(id: string): string {
  return `${fs.dirs.DocumentDir}/${id}${ENDING}`;
}

async function write(path: string, {uri}: LooseImage): Promise<void> {
  if (uri.startsWith('data:'))
    await fs.writeFile(path, uri.slice(uri.indexOf(',') + 1), 'base64');
  else await fs.cp(decodeURIComponent(uri.replace(/^file:\/\//, '')), path);
}

export const files: FileStore = {
  async keep(id, image) {
    // iOS refuses to copy over a file.
    await files.remove(id);
    try {
      await write(pathOf(id), image);
    } catch (error) {
      // A full disk leaves half an image.
      await files.remove(id);
      throw error;
    }
  },
  has: id => fs.exists(pathOf(id)),
  ids: async () =>
    (await fs.ls(fs.dirs.DocumentDir))
      .filter(name => name.endsWith(ENDING))
      .map(name => name.slice(0, -ENDING.length)),
  async measure(id) {
    if (!(await files.has(id))) return null;
    const {size} = await fs.stat(pathOf(id));
    return {bytes: Number(size), sha256: await fs.hash(pathOf(id), 'sha256')};
  },
  async uri(id) {
    return (await files.has(id)) ? encodeURI(`file://${pathOf(id)}`) : null;
  },
  async remove(id) {
    // Android fails to unlink what is not there.
    if (await files.has(id)) await fs.unlink(pathOf(id));
  },
};
