import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './storage.types';

const database = createAsyncStorage('bookbox');

/** Below SQLite's limit of 999 variables on older Android. */
const KEYS_PER_QUERY = 500;

function inSlices<T>(keys: string[], run: (slice: string[]) => Promise<T>): Promise<T[]> {
  const slices = Array.from({ length: Math.ceil(keys.length / KEYS_PER_QUERY) }, (_, index) =>
    keys.slice(index * KEYS_PER_QUERY, (index + 1) * KEYS_PER_QUERY),
  );
  return Promise.all(slices.map(run));
}

/** A phone runs one copy of the app, so there is no other writer to guard against or to watch. */
export const deviceStorage: KeyValueStorage = {
  async read(keys) {
    const found = Object.assign({}, ...(await inSlices(keys, (some) => database.getMany(some))));
    return keys.map((key) => found[key] ?? null);
  },
  async write(entries) {
    await database.setMany(entries);
    return true;
  },
  async remove(keys) {
    await inSlices(keys, (some) => database.removeMany(some));
  },
  keys: async (prefix) => (await database.getAllKeys()).filter((key) => key.startsWith(prefix)),
  watch: () => () => {},
};
