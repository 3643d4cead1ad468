import { createStore, type StoreApi, useStore } from 'zustand';
import { deviceStorage } from '../platform/storage';

export interface DeviceStore<T> extends Pick<StoreApi<T>, 'getState' | 'subscribe'> {
  (): T;
  <Slice>(selector: (state: T) => Slice): Slice;
  /**
   * Shows the change at once and resolves when it is on disk. If the write fails, the change is
   * taken back and the promise rejects. The function may run again on another tab's newer state.
   */
  setState(change: Partial<T> | ((state: T) => Partial<T>)): Promise<void>;
  /** Await it before a one-off read: Metro may load a store's module only at its first use. */
  loaded(): Promise<void>;
}

const loaders: (() => Promise<void>)[] = [];
let scope: string | null = null;

/** Points every store at one account's keys, or at none after a sign-out. */
export async function openDeviceStores(accountScope: string | null): Promise<void> {
  scope = accountScope;
  await Promise.all(loaders.map((load) => load()));
}

/** Small JSON state that belongs to one account on this device, and is never synced. */
export function createDeviceStore<T extends object>(name: string, initial: T): DeviceStore<T> {
  const store = createStore<T>(() => initial);
  const revive = (text: string | null): T => ({ ...initial, ...JSON.parse(text ?? '{}') });
  const matches = (text: string | null, state: T) =>
    JSON.stringify(revive(text)) === JSON.stringify(state);
  let key: string | null = null;
  let stopWatching = () => {};
  let work = Promise.resolve();
  let waiting = 0;

  /** Runs one task at a time, and shows the disk's state when no later change is waiting. */
  function inTurn(task: (at: string, text: string | null) => Promise<unknown>): Promise<void> {
    const at = key;
    if (!at) return Promise.resolve();
    const read = async () => (await deviceStorage.read([at]))[0] ?? null;
    waiting += 1;
    const turn = work.then(async () => {
      try {
        while ((await task(at, await read())) === false);
      } finally {
        const text = await read().finally(() => (waiting -= 1));
        const isShown = matches(text, store.getState());
        if (at === key && waiting === 0 && !isShown) store.setState(revive(text), true);
      }
    });
    work = turn.catch(() => {});
    return turn;
  }

  function load(): Promise<void> {
    const reread = () => inTurn(async () => {});
    stopWatching();
    key = scope && `${scope}store/${name}`;
    store.setState(initial, true);
    if (key) stopWatching = deviceStorage.watch(key, () => void reread());
    return reread();
  }
  loaders.push(load);
  if (scope) void load();

  function useDeviceState<Slice>(selector?: (state: T) => Slice): T | Slice {
    return useStore(store, (state) => (selector ? selector(state) : state));
  }
  const methods: Pick<DeviceStore<T>, keyof DeviceStore<T>> = {
    getState: store.getState,
    subscribe: store.subscribe,
    loaded: () => work,
    setState(change) {
      if (!key) return Promise.resolve();
      const apply = (state: T): T => ({
        ...state,
        ...(typeof change === 'function' ? change(state) : change),
      });
      const before = store.getState();
      const after = apply(before);
      const written = inTurn((at, text) => {
        const next = matches(text, before) ? after : apply(revive(text));
        return deviceStorage.write({ [at]: JSON.stringify(next) }, [at, text]);
      });
      store.setState(after, true);
      return written;
    },
  };
  return Object.assign(useDeviceState, methods);
}
