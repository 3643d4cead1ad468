import { LRUCache } from 'lru-cache';
import { tooManyRequests } from './refusal';

/** Returns a function that counts one use of a key, and refuses past `limit` uses in `spanMs`. */
export function createRateLimit(
  limit: number,
  spanMs: number,
  now: () => number,
): (key: string) => void {
  const windows = new LRUCache<string, { endsAt: number; uses: number }>({ max: 20_000 });
  return (key) => {
    let window = windows.get(key);
    if (!window || window.endsAt <= now()) {
      window = { endsAt: now() + spanMs, uses: 0 };
      windows.set(key, window);
    }
    if (++window.uses > limit) throw tooManyRequests(window.endsAt - now());
  };
}
