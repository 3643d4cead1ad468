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
    const transaction = (await database).transaction(TABLE, 'readwrite');
    const { store, done } = transaction;
    let isOvertaken = false;
    async function check([key, expected]: [string, string | null]): Promise<void> {
      isOvertaken = ((await store.get(key)) ?? null) !== expected;
      if (isOvertaken) transaction.abort();
    }
    try {
      // Sent together, which saves a tap one trip to the database.
      await Promise.all([
        guard && check(guard),
        ...Object.entries(entries).map(([key, text]) => store.put(text, key)),
        done,
      ]);
    } catch (error) {
      if (isOvertaken) return false;
      throw error;
    }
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
