import { useState } from 'react';

/** For an `Action` that waits for the disk: whether it is `busy`, and its `onPress`. */
export function useBusy(work: () => Promise<unknown>): { busy: boolean; onPress(): void } {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    onPress() {
      setBusy(true);
      void work().finally(() => setBusy(false));
    },
  };
}
