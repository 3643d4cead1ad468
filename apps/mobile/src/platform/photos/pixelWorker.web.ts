import { overlayColours } from '@bookbox/design';
import {
  findCorners,
  luminanceFromRgba,
  type LuminanceImage,
  type PixelRect,
  type Pixels,
  readBarcode,
  straighten,
} from '@bookbox/imaging';
import { expose, transfer } from 'comlink';
import { shrunkTo, wholeOf } from './sizes';
import { JPEG_QUALITY, STILL_SIDE } from './types';

export type Picture = ImageBitmap | VideoFrame;

/** Draws a part of the picture no longer than `longSide`, with white behind any transparency. */
function draw(
  picture: Picture,
  part: PixelRect,
  longSide: number,
): OffscreenCanvasRenderingContext2D {
  try {
    const { width, height } = shrunkTo(part, longSide);
    const canvas = new OffscreenCanvas(width, height);
    const drawing = canvas.getContext('2d', { willReadFrequently: true })!;
    drawing.fillStyle = overlayColours.ink;
    drawing.fillRect(0, 0, width, height);
    drawing.imageSmoothingQuality = 'high';
    drawing.drawImage(picture, part.x, part.y, part.width, part.height, 0, 0, width, height);
    return drawing;
  } finally {
    picture.close();
  }
}

function pixelsOf(picture: Picture, part: PixelRect, longSide = STILL_SIDE): Pixels {
  const drawing = draw(picture, part, longSide);
  const { width, height } = drawing.canvas;
  const { data } = drawing.getImageData(0, 0, width, height);
  return transfer({ data, width, height, channels: 4 }, [data.buffer]);
}

function luminanceOf(picture: Picture, part: PixelRect, longSide: number): LuminanceImage {
  const { data, width, height } = pixelsOf(picture, part, longSide);
  const image = luminanceFromRgba(data, width, height);
  return transfer(image, [image.data.buffer]);
}

async function encodeJpeg(image: Pixels, longSide: number): Promise<ArrayBuffer> {
  const data = new Uint8ClampedArray(image.data.buffer as ArrayBuffer);
  const bitmap = await createImageBitmap(new ImageData(data, image.width, image.height));
  const { canvas } = draw(bitmap, wholeOf(bitmap), longSide);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY / 100 });
  return blob.arrayBuffer();
}

const tasks = { findCorners, straighten, readBarcode, pixelsOf, luminanceOf, encodeJpeg };
export type PixelTasks = typeof tasks;
expose(tasks);
