import type { LuminanceImage } from '@bookbox/imaging';
import { transfer } from 'comlink';
import { pixelWorker } from '../photos/pixelWork.web';

export function decodeBarcode(image: LuminanceImage): Promise<string | null> {
  return pixelWorker().readBarcode(transfer(image, [image.data.buffer]));
}
