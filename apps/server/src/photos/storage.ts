import { PHOTO_SIZES, type PhotoSize } from '@bookbox/schemas';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isSystemError } from '../operatorError';

export type Renditions = Record<PhotoSize, Uint8Array>;

/** Where photo files live. The server itself makes both `owner` and `key`. */
export interface PhotoStorage {
  save(owner: string, key: string, files: Renditions): Promise<void>;
  read(owner: string, key: string, size: PhotoSize): Promise<Uint8Array<ArrayBuffer> | null>;
  remove(owner: string, key: string): Promise<void>;
  removeAll(owner: string): Promise<void>;
}

export function folderStorage(root: string): PhotoStorage {
  const pathOf = (owner: string, key: string, size: PhotoSize): string =>
    join(root, owner, `${key}.${size}.jpg`);
  return {
    async save(owner, key, files) {
      await mkdir(join(root, owner), { recursive: true, mode: 0o700 });
      for (const size of PHOTO_SIZES) {
        await writeFile(pathOf(owner, key, size), files[size], { flush: true, mode: 0o600 });
      }
    },
    read: (owner, key, size) =>
      readFile(pathOf(owner, key, size)).catch((error: unknown) => {
        if (isSystemError(error) && error.code === 'ENOENT') return null;
        throw error;
      }),
    async remove(owner, key) {
      await Promise.all(PHOTO_SIZES.map((size) => rm(pathOf(owner, key, size), { force: true })));
    },
    removeAll: (owner) => rm(join(root, owner), { recursive: true, force: true }),
  };
}
