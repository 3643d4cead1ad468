import { type IDBPDatabase, openDB } from 'idb';
import type { PhotoFiles } from './types';

interface StoredFile {
  blob: Blob;
  writtenAt: number;
}

const TABLE = 'files';
const uris = new Map<string, string>();
let opened: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  return (opened ??= openDB('bookbox-photos', 1, {
    upgrade: (db) => void db.createObjectStore(TABLE),
  }));
}

async function load(key: string): Promise<Blob | undefined> {
  return ((await (await database()).get(TABLE, key)) as StoredFile | undefined)?.blob;
}

export function photoFiles(accountId: string): PhotoFiles {
  const prefix = `${accountId}/`;
  const files: PhotoFiles = {
    async write(name, bytes) {
      const blob = new Blob([bytes], { type: 'image/jpeg' });
      const file: StoredFile = { blob, writtenAt: Date.now() };
      await (await database()).put(TABLE, file, prefix + name);
    },
    read: async (name) => (await load(prefix + name))?.arrayBuffer() ?? null,
    async uriOf(name) {
      const key = prefix + name;
      const blob = await load(key);
      if (!blob) return null;
      if (!uris.has(key)) uris.set(key, URL.createObjectURL(blob));
      return uris.get(key)!;
    },
    async list() {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const { store } = (await database()).transaction(TABLE);
      const [keys, stored] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, at) => ({
        name: String(key).slice(prefix.length),
        writtenAt: (stored[at] as StoredFile).writtenAt,
      }));
    },
    async remove(name) {
      const key = prefix + name;
      URL.revokeObjectURL(uris.get(key) ?? '');
      uris.delete(key);
      await (await database()).delete(TABLE, key);
    },
    async removeAll() {
      await Promise.all((await files.list()).map(({ name }) => files.remove(name)));
    },
  };
  return files;
}
