import type { Pixels } from '@bookbox/imaging';
import { toByteArray } from 'base64-js';
import { load as readTags } from 'exifreader';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { type Image, Images } from 'react-native-nitro-image';
import { pixelsOf, redrawn } from './imagePixels';
import { JPEG_QUALITY, STILL_SIDE } from './types';

/** For each EXIF orientation from 2: the clockwise turn that rights it, then whether to mirror. */
const CORRECTIONS: Record<number, [degrees: number, mirror: boolean]> = {
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [90, true],
  6: [90, false],
  7: [270, true],
  8: [270, false],
};

/** Android's decoder ignores the orientation, which its picker leaves as a tag. */
async function upright(image: Image, file: ArrayBuffer): Promise<Image> {
  if (Platform.OS !== 'android') return image;
  const [degrees, mirror] = CORRECTIONS[Number(readTags(file).Orientation?.value)] ?? [0, false];
  const turned = degrees ? await image.rotateAsync(degrees) : image;
  return mirror ? turned.mirrorHorizontallyAsync() : turned;
}

/** A picture from the photo library, upright, or null if the user cancels. */
export async function choosePicture(): Promise<Pixels | null> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: STILL_SIDE,
    maxHeight: STILL_SIDE,
    quality: 0.9,
    includeBase64: true,
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  const { base64, width = 0, height = 0 } = assets?.[0] ?? {};
  if (!base64) return null;
  const buffer = toByteArray(base64).buffer as ArrayBuffer;
  const image = await Images.loadFromEncodedImageDataAsync({
    buffer,
    width,
    height,
    imageFormat: 'jpg',
  });
  return pixelsOf(await upright(await redrawn(image, STILL_SIDE), buffer));
}

export async function encodeJpeg(pixels: Pixels, longSide: number): Promise<ArrayBuffer> {
  const { data, width, height } = pixels;
  const buffer = data.buffer as ArrayBuffer;
  const image = await Images.loadFromRawPixelDataAsync({
    buffer,
    width,
    height,
    pixelFormat: 'RGBA',
  });
  const small = await redrawn(image, longSide);
  return (await small.toEncodedImageDataAsync('jpg', JPEG_QUALITY)).buffer;
}
