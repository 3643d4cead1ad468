import { today, type Clock } from '@bookbox/rules';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { deviceZone } from '../platform/zone';
import { useWhileInView } from './inView';

const MINUTE_MS = 60_000;

const minuteOf = (instant: number): number => Math.floor(instant / MINUTE_MS);

/** The time right now. Use it for whatever a tap decides; screens draw from `useClock`. */
export function readClock(): Clock {
  return { now: Date.now(), zone: clockStore.getState().zone };
}

/** Moves once a minute, on the minute, which is when days and deadlines turn over. */
export const clockStore = createStore<Clock>(() => ({ now: Date.now(), zone: deviceZone() }));

export function useClock(): Clock {
  return useWhileInView(clockStore, (clock) => clock);
}

export function useToday(): string {
  return useWhileInView(clockStore, today);
}

export function useZone(): string {
  return useWhileInView(clockStore, ({ zone }) => zone);
}

/** Keeps the clock running until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wind = (now: number): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS));
  };
  const tick = (): void => {
    const now = Date.now();
    clockStore.setState({ now, zone: deviceZone() });
    wind(now);
  };
  // At the start it has just been set, and a tick would draw the first screen twice.
  const started = Date.now();
  if (minuteOf(clockStore.getState().now) === minuteOf(started)) wind(started);
  else tick();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
