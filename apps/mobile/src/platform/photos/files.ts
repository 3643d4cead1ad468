import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { PhotoFiles } from './types';

export function photoFiles(accountId: string): PhotoFiles {
  const { fs } = BlobUtil;
  // iOS moves this folder at each update of the app, so a path is never stored.
  const folder = `${fs.dirs.DocumentDir}/photos-${accountId}`;
  const pathOf = (name: string): string => `${folder}/${name}`;
  const unlink = async (path: string): Promise<void> => {
    if (await fs.exists(path)) await fs.unlink(path);
  };
  return {
    async write(name, bytes) {
      // Named only once it is whole, so that a crash leaves no half photo to be uploaded.
      const partial = pathOf(`partial-${name}`);
      await fs.writeFile(partial, fromByteArray(new Uint8Array(bytes)), 'base64');
      await unlink(pathOf(name));
      await fs.mv(partial, pathOf(name));
    },
    async read(name) {
      if (!(await fs.exists(pathOf(name)))) return null;
      return toByteArray(await fs.readFile(pathOf(name), 'base64')).buffer as ArrayBuffer;
    },
    uriOf: async (name) =>
      (await fs.exists(pathOf(name))) ? `file://${encodeURI(pathOf(name))}` : null,
    async list() {
      const files = (await fs.exists(folder)) ? await fs.lstat(folder) : [];
      // Android gives the time as text.
      return files.map((file) => ({ name: file.filename, writtenAt: Number(file.lastModified) }));
    },
    remove: (name) => unlink(pathOf(name)),
    removeAll: () => unlink(folder),
  };
}
