import type { Pixels } from '@bookbox/imaging';
import { launchImageLibrary } from 'react-native-image-picker';
import { bitmapPixels, pixelWorker } from './pixelWork.web';

export async function choosePicture(): Promise<Pixels | null> {
  const { assets } = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  const uri = assets?.[0]?.uri;
  return uri ? bitmapPixels(await createImageBitmap(await (await fetch(uri)).blob())) : null;
}

export function encodeJpeg(image: Pixels, longSide: number): Promise<ArrayBuffer> {
  return pixelWorker().encodeJpeg(image, longSide);
}
