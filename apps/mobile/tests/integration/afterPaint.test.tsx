import { act, renderHook } from '@testing-library/react-native';

const { useAfterPaint } = jest.requireActual('../../src/state/afterPaint');
const paint = () => act(() => jest.advanceTimersByTimeAsync(20));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a value waits for the frame, and one that is overtaken is never drawn', async () => {
  const drawn = new Set();
  const { result, rerender } = await renderHook(
    (value) => {
      const shown = useAfterPaint(value, 'first');
      drawn.add(shown);
      return shown;
    },
    { initialProps: 'a' },
  );
  expect(result.current).toBe('first');
  await paint();
  await rerender('ab');
  await rerender('abc');
  expect(result.current).toBe('a');
  await paint();
  expect([...drawn]).toEqual(['first', 'a', 'abc']);
});
