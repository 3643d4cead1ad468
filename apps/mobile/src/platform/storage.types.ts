export interface KeyValueStorage {
  read(keys: string[]): Promise<(string | null)[]>;
  /**
   * Writes all the entries or none. With a guard, it writes only while that key still holds that
   * value, and resolves false otherwise: another browser tab got there first.
   */
  write(entries: Record<string, string>, guard?: [string, string | null]): Promise<boolean>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Calls back when another tab has written this key. Returns a function that stops it. */
  watch(key: string, listener: () => void): () => void;
}
