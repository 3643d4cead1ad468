'worklet';

import { clamp, type Corners, distance } from '../edges/geometry';
import type { Pixels } from '../edges/planes';
import { perspectiveOnto } from './perspective';

/** A phone's main camera (26 mm equivalent), as a share of the picture's diagonal. */
const FOCAL_LENGTH = 0.6;

/** Width over height of the real rectangle, with the foreshortening of a tilted book undone. */
function trueAspect(image: Pixels, corners: Corners): number {
  const { a, b, d, e, g, h } = perspectiveOnto(corners);
  const x = image.width / 2;
  const y = image.height / 2;
  const focal = FOCAL_LENGTH * Math.hypot(image.width, image.height);
  return Math.hypot(a - x * g, d - y * g, focal * g) / Math.hypot(b - x * h, e - y * h, focal * h);
}

/** The part of the image within convex `corners`, seen square on, as RGBA of at most `longSide`. */
export function straighten(image: Pixels, corners: Corners, longSide: number): Pixels {
  const aspect = trueAspect(image, corners);
  const longest = Math.max(...corners.map((point, at) => distance(point, corners[(at + 1) % 4]!)));
  const side = Math.min(longSide, longest);
  const width = Math.max(1, Math.round(side * Math.min(1, aspect)));
  const height = Math.max(1, Math.round(side / Math.max(1, aspect)));
  const { a, b, c, d, e, f, g, h } = perspectiveOnto(corners);
  const { data: source, channels } = image;
  const stride = image.width * channels;
  const next = channels === 4 ? 1 : 0;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);

  for (let row = 0, at = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++, at += 4) {
      const u = (column + 0.5) / width;
      const w = g * u + h * v + 1;
      const x = clamp((a * u + b * v + c) / w - 0.5, 0, image.width - 1);
      const y = clamp((d * u + e * v + f) / w - 0.5, 0, image.height - 1);
      const across = x - (x | 0);
      const down = y - (y | 0);
      const right = across > 0 ? channels : 0;
      const below = down > 0 ? stride : 0;
      let from = (y | 0) * stride + (x | 0) * channels;
      for (let channel = 0; channel < 3; channel++, from += next) {
        const top = source[from]! * (1 - across) + source[from + right]! * across;
        const bottom =
          source[from + below]! * (1 - across) + source[from + below + right]! * across;
        data[at + channel] = top + (bottom - top) * down;
      }
    }
  }
  return { data, width, height, channels: 4 };
}
