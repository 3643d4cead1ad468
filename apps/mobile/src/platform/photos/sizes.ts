import type { PixelRect } from '@bookbox/imaging';

interface Size {
  width: number;
  height: number;
}

/** The same shape, no longer than `longSide`. */
export function shrunkTo({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function wholeOf({ width, height }: Size): PixelRect {
  return { x: 0, y: 0, width, height };
}
