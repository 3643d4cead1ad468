import { wrap } from 'comlink';
// Inline, so that it starts without the network.
import PixelWorker from './pixelWorker.web?worker&inline';
import type { PixelWork } from './types';

let worker: PixelWork | undefined;
const started = (): PixelWork => (worker ??= wrap<PixelWork>(new PixelWorker()));

export const pixelWork: PixelWork = {
  findCorners: (...args) => started().findCorners(...args),
  straighten: (...args) => started().straighten(...args),
};
