import { startTransition, useEffect, useState } from 'react';

/** Calls back once the next frame is on the screen. Returns a function that cancels it. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Any delay puts it behind the input and messages that came in during the frame.
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, 1)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * Follows `value` a frame behind, starting from `first`, so that a tap is answered before its
 * costly results are drawn. `useDeferredValue` can finish ahead of that frame and hold it up.
 */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
  const [shown, show] = useState(first);
  useEffect(() => {
    if (value !== shown) return afterPaint(() => startTransition(() => show(value)));
  }, [value, shown]);
  return shown;
}
