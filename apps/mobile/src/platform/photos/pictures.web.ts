import type { Pixels } from '@bookbox/imaging';
import { launchImageLibrary } from 'react-native-image-picker';
import { drawnPixels, drawWhole } from './canvas.web';
import { JPEG_QUALITY, STILL_SIDE } from './types';

export async function choosePicture(): Promise<Pixels | null> {
  const uri = (await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 })).assets?.[0]
    ?.uri;
  if (!uri) return null;
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return drawnPixels(drawWhole(bitmap, STILL_SIDE));
}

export async function encodeJpeg(image: Pixels, longSide: number): Promise<ArrayBuffer> {
  const data = new Uint8ClampedArray(image.data.buffer as ArrayBuffer);
  const bitmap = await createImageBitmap(new ImageData(data, image.width, image.height));
  const { canvas } = drawWhole(bitmap, longSide);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY / 100 });
  return blob.arrayBuffer();
}
