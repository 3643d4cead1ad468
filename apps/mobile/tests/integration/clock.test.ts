import { clockStore, runClock } from '../../src/state/clock';

test('a minute that turns during a tick is not missed', () => {
  const turn = Date.parse('2027-06-01T00:00:00Z');
  jest.useFakeTimers({ now: turn - 1 });
  clockStore.setState({ now: 0 });
  const stopSlowRedraw = clockStore.subscribe(() => jest.setSystemTime(turn + 5));
  const stop = runClock();
  stopSlowRedraw();
  jest.advanceTimersByTime(10);
  expect(clockStore.getState().now).toBeGreaterThanOrEqual(turn);
  stop();
});
