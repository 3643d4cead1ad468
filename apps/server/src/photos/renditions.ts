import { PHOTO_SIDES } from '@bookbox/schemas';
import { Refusal } from '../http/refusal';
import type { Renditions } from './storage';

export interface CleanImage {
  width: number;
  height: number;
  files: Renditions;
}

/** Checked first, so that no other decoder of sharp's, such as SVG's, sees a user's bytes. */
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;

function unreadable(): never {
  throw new Refusal(415, 'not_an_image', 'Send a whole JPEG, PNG or WebP image as the body.');
}

/** Decodes an upload and encodes it again, upright and without any of its metadata. */
export async function makeRenditions(bytes: Buffer, maxPixels: number): Promise<CleanImage> {
  if (!SIGNATURES.test(bytes.toString('latin1', 0, 12))) unreadable();
  // Loaded at the first upload: an idle server does without libvips' memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  const source = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await source.metadata().catch(unreadable);
  if (width * height > maxPixels) {
    const message = `That image is too large. The limit is ${maxPixels / 1e6} megapixels.`;
    throw new Refusal(413, 'too_many_pixels', message);
  }

  const render = (image: typeof source, side: number) =>
    image
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 85 })
      .toBuffer({ resolveWithObject: true })
      .catch(unreadable);
  const full = await render(source.autoOrient().flatten({ background: 'white' }), PHOTO_SIDES.full);
  const thumb = await render(sharp(full.data), PHOTO_SIDES.thumb);
  return {
    width: full.info.width,
    height: full.info.height,
    files: { full: full.data, thumb: thumb.data },
  };
}
