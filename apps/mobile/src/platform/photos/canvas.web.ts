import { overlayColours } from '@bookbox/design';
import type { PixelRect, Pixels } from '@bookbox/imaging';
import { shrunkTo } from './sizes';

type Drawing = OffscreenCanvasRenderingContext2D;

/** Draws a part of the source, no longer than `longSide`, with white behind any transparency. */
export function draw(source: CanvasImageSource, part: PixelRect, longSide: number): Drawing {
  const { width, height } = shrunkTo(part, longSide);
  const drawing = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  drawing.fillStyle = overlayColours.ink;
  drawing.fillRect(0, 0, width, height);
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(source, part.x, part.y, part.width, part.height, 0, 0, width, height);
  return drawing;
}

export function drawWhole(bitmap: ImageBitmap, longSide: number): Drawing {
  const drawing = draw(
    bitmap,
    { x: 0, y: 0, width: bitmap.width, height: bitmap.height },
    longSide,
  );
  bitmap.close();
  return drawing;
}

export function drawnPixels(drawing: Drawing): Pixels {
  const { width, height } = drawing.canvas;
  return { data: drawing.getImageData(0, 0, width, height).data, width, height, channels: 4 };
}
