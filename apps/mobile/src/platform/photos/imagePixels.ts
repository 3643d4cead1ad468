import type { Pixels } from '@bookbox/imaging';
import type { Image, RawPixelData } from 'react-native-nitro-image';
import { offThread } from './offThread';
import { shrunkTo } from './sizes';

function reorder({ buffer, width, height, pixelFormat }: RawPixelData): Pixels {
  'worklet';
  const source = new Uint8Array(buffer);
  const red = pixelFormat.indexOf('R');
  const green = pixelFormat.indexOf('G');
  const blue = pixelFormat.indexOf('B');
  const step = source.length / (width * height);
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let from = 0, to = 0; to < data.length; from += step, to += 4) {
    data[to] = source[from + red]!;
    data[to + 1] = source[from + green]!;
    data[to + 2] = source[from + blue]!;
  }
  return { data, width, height, channels: 4 };
}

/** On iOS this also turns the pixels upright, so it is needed even at the same size. */
export function redrawn(image: Image, longSide: number): Promise<Image> {
  const { width, height } = shrunkTo(image, longSide);
  return image.resizeAsync(width, height);
}

/** Android usually gives RGBA, and iOS BGRA. */
export async function pixelsOf(image: Image): Promise<Pixels> {
  const raw = await image.toRawPixelDataAsync();
  if (raw.pixelFormat === 'unknown') throw new Error('The picture has an unknown pixel format.');
  if (raw.pixelFormat !== 'RGBA') return offThread(reorder)(raw);
  return { data: new Uint8Array(raw.buffer), width: raw.width, height: raw.height, channels: 4 };
}
