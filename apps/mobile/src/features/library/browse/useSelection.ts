import { useCallback, useState } from 'react';

export interface Selection {
  /** Undefined while nothing is being selected. */
  ids: ReadonlySet<string> | undefined;
  start(): void;
  toggle(id: string): void;
  set(ids: ReadonlySet<string> | undefined): void;
}

export function useSelection(): Selection {
  const [ids, set] = useState<ReadonlySet<string>>();
  const start = useCallback(() => set((now) => now ?? new Set()), []);
  const toggle = useCallback(
    (id: string) =>
      set((now) => {
        const next = new Set(now);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  return { ids, start, toggle, set };
}
