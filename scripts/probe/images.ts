import { luminanceFromRgba, type LuminanceImage, type Pixels } from '@bookbox/imaging';
import sharp from 'sharp';

/** An image file as the app gets a still: upright RGBA. */
export async function readPixels(file: string | Buffer): Promise<Pixels> {
  const { data, info } = await sharp(file)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: 4 };
}

/** An image file as the camera would deliver it: upright and grey. */
export async function readLuminance(file: string | Buffer): Promise<LuminanceImage> {
  const { data, width, height } = await readPixels(file);
  return luminanceFromRgba(data, width, height);
}
