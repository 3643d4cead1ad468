import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

let runtime: WorkletRuntime | undefined;

/** Hermes has no JIT, so a loop over a picture would hold up the JS thread for seconds. */
export function offThread<Args extends unknown[], Result>(
  worklet: (...args: Args) => Result,
): (...args: Args) => Promise<Result> {
  return (...args) =>
    runOnRuntimeAsync((runtime ??= createWorkletRuntime({ name: 'pixels' })), worklet, ...args);
}
