import { runInNewContext } from 'node:vm';

/** Rebuilds a worklet as another runtime does: from its source text and what it captured. */
function rebuilt(value) {
  if (typeof value !== 'function') return value;
  const captured = value.__closure ?? {};
  const __closure = Array.isArray(captured)
    ? captured.map(rebuilt)
    : Object.fromEntries(Object.entries(captured).map(([name, inner]) => [name, rebuilt(inner)]));
  return runInNewContext(`(${value.__initData.code})`).bind({ __closure });
}

/** The part of react-native-worklets that its Jest build lacks. */
export const workerRuntimes = {
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_runtime, worklet, ...args) => rebuilt(worklet)(...args),
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (next) => void (value = next),
  }),
};
