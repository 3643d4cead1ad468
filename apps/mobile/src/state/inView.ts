import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

export interface ScreenPresence {
  isInView(): boolean;
  /** Calls back each time the screen is painted on coming into view. Returns a function that stops it. */
  onReturn(listener: () => void): () => void;
}

/** Outside any screen, as in the tab bar, everything is in view. */
export const PresenceContext = createContext<ScreenPresence>({
  isInView: () => true,
  onReturn: () => () => {},
});

/** Reads a store as zustand's own hook does, but a hidden screen catches up only on its return. */
export function useWhileInView<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const presence = useContext(PresenceContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        store.subscribe(() => presence.isInView() && redraw()),
        presence.onReturn(redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, presence],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
