import { overlayColours } from '@bookbox/design';
import { findCorners, type Pixels, straighten } from '@bookbox/imaging';
import { expose } from 'comlink';
import { shrunkTo } from './sizes';
import { JPEG_QUALITY, STILL_SIDE } from './types';

/** Draws the bitmap no longer than `longSide`, with white behind any transparency. */
function draw(bitmap: ImageBitmap, longSide: number): OffscreenCanvasRenderingContext2D {
  const { width, height } = shrunkTo(bitmap, longSide);
  const canvas = new OffscreenCanvas(width, height);
  const drawing = canvas.getContext('2d', { willReadFrequently: true })!;
  drawing.fillStyle = overlayColours.ink;
  drawing.fillRect(0, 0, width, height);
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return drawing;
}

function pixelsOf(bitmap: ImageBitmap): Pixels {
  const drawing = draw(bitmap, STILL_SIDE);
  const { width, height } = drawing.canvas;
  return { data: drawing.getImageData(0, 0, width, height).data, width, height, channels: 4 };
}

async function encodeJpeg(image: Pixels, longSide: number): Promise<ArrayBuffer> {
  const data = new Uint8ClampedArray(image.data.buffer as ArrayBuffer);
  const bitmap = await createImageBitmap(new ImageData(data, image.width, image.height));
  const { canvas } = draw(bitmap, longSide);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY / 100 });
  return blob.arrayBuffer();
}

const tasks = { findCorners, straighten, pixelsOf, encodeJpeg };
export type PixelTasks = typeof tasks;
expose(tasks);
