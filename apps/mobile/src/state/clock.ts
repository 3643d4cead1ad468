import type { Clock } from '@bookbox/rules';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceZone } from '../platform/zone';

const MINUTE_MS = 60_000;

/** The time right now. Use it for whatever a tap decides; screens draw from `useClock`. */
export function readClock(): Clock {
  return { now: Date.now(), zone: useClock.getState().zone };
}

/** Moves once a minute, on the minute, which is when days and deadlines turn over. */
export const useClock = create<Clock>(() => ({ now: Date.now(), zone: deviceZone() }));

/** Keeps `useClock` running until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    const now = Date.now();
    useClock.setState({ now, zone: deviceZone() });
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS));
  };
  tick();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
