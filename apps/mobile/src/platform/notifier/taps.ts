import type { Notifier, TapTarget } from './types';

export interface TapRelay extends Pick<Notifier, 'onTap'> {
  report(notificationId: string, target: TapTarget): void;
}

/**
 * Holds a tap until the app is ready to open it. A tap that launches the app is reported both as an
 * event and as the initial notification, so each notification counts once.
 */
export function createTapRelay(): TapRelay {
  const seen = new Set<string>();
  let listener: ((target: TapTarget) => void) | undefined;
  let waiting: TapTarget | undefined;
  return {
    report(notificationId, target) {
      if (seen.has(notificationId)) return;
      seen.add(notificationId);
      if (listener) listener(target);
      else waiting = target;
    },
    onTap(handler) {
      listener = handler;
      if (waiting) handler(waiting);
      waiting = undefined;
      return () => {
        if (listener === handler) listener = undefined;
      };
    },
  };
}
