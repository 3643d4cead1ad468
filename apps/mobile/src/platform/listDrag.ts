/** How long a row's item is held before it is dragged, since a swipe scrolls the row. */
export const HOLD_MS: number = 250;

/** Nothing to do on a phone, where a gesture that has begun stops the scroll view by itself. */
export function useScrollLock(_isLocked: () => boolean): void {}
