import { openDB } from 'idb';
import type { KeyValueStorage } from './storage.types';

// AsyncStorage's web build cannot read and write in one transaction, which tabs need to take turns.
const TABLE = 'entries';
const database = openDB('bookbox', 1, { upgrade: (db) => void db.createObjectStore(TABLE) });
const otherTabs = new BroadcastChannel('bookbox');

export const deviceStorage: KeyValueStorage = {
  async read(keys) {
    const { store } = (await database).transaction(TABLE);
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },
  async write(entries, guard) {
    const { store, done } = (await database).transaction(TABLE, 'readwrite');
    if (guard && ((await store.get(guard[0])) ?? null) !== guard[1]) return false;
    await Promise.all([
      ...Object.entries(entries).map(([key, text]) => store.put(text, key)),
      done,
    ]);
    otherTabs.postMessage(Object.keys(entries));
    return true;
  },
  async remove(keys) {
    const { store, done } = (await database).transaction(TABLE, 'readwrite');
    await Promise.all([...keys.map((key) => store.delete(key)), done]);
  },
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return (await (await database).getAllKeys(TABLE, range)).map(String);
  },
  watch(key, listener) {
    const hear = ({ data }: MessageEvent<string[]>) => data.includes(key) && listener();
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};
