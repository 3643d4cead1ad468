import type { Pixels } from '@bookbox/imaging';
import { type Remote, transfer, wrap } from 'comlink';
import type { PixelTasks } from './pixelWorker.web';
// Inline, so that it starts without the network.
import PixelWorker from './pixelWorker.web?worker&inline';
import { wholeOf } from './sizes';
import type { PixelWork } from './types';

let started: Remote<PixelTasks> | undefined;

export function pixelWorker(): Remote<PixelTasks> {
  return (started ??= wrap<PixelTasks>(new PixelWorker()));
}

export function bitmapPixels(bitmap: ImageBitmap): Promise<Pixels> {
  return pixelWorker().pixelsOf(transfer(bitmap, [bitmap]), wholeOf(bitmap));
}

export const pixelWork: PixelWork = {
  findCorners: (...args) => pixelWorker().findCorners(...args),
  straighten: (...args) => pixelWorker().straighten(...args),
};
