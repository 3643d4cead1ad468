import { luminanceFromRgba, type LuminanceImage } from '@bookbox/imaging';
import sharp from 'sharp';

/** An image file as the camera would deliver it: upright and grey. */
export async function readLuminance(file: string | Buffer): Promise<LuminanceImage> {
  const { data, info } = await sharp(file)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return luminanceFromRgba(data, info.width, info.height);
}
