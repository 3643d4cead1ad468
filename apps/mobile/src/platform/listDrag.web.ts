import { useEffect } from 'react';

/** Dragging with a mouse scrolls nothing, so it need not wait. */
export const HOLD_MS: number = matchMedia('(any-pointer: coarse)').matches ? 250 : 0;

/** A browser ends a drag once it starts to scroll, unless a listener already there refuses. */
export function useScrollLock(isLocked: () => boolean): void {
  useEffect(() => {
    const refuse = (event: TouchEvent): void => {
      if (isLocked() && event.cancelable) event.preventDefault();
    };
    document.addEventListener('touchmove', refuse, { passive: false });
    return () => document.removeEventListener('touchmove', refuse);
  }, [isLocked]);
}
