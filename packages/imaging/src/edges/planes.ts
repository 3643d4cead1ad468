'worklet';

/** Packed rows of grey (one channel) or RGBA (four) pixels. */
export interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  channels: 1 | 4;
}

/** Brightness and two colour differences, which are zero for a grey image. */
export interface Planes {
  width: number;
  height: number;
  light: Float32Array;
  red: Float32Array;
  blue: Float32Array;
}

const MAX_SAMPLES = 4;
const COLOUR_GAIN = 1.3;

/** Where each output pixel samples the source along one axis. */
function samplePositions(from: number, to: number, samples: number, step: number): Int32Array {
  const positions = new Int32Array(to * samples);
  for (let at = 0; at < positions.length; at++) {
    positions[at] = Math.floor(((at + 0.5) * from) / positions.length) * step;
  }
  return positions;
}

/** Averages the image down until its longer side is at most `longSide`. */
export function toPlanes(image: Pixels, longSide: number): Planes {
  const { data, channels } = image;
  const shrink = Math.max(1, Math.max(image.width, image.height) / longSide);
  const width = Math.max(1, Math.round(image.width / shrink));
  const height = Math.max(1, Math.round(image.height / shrink));
  const samples = Math.min(MAX_SAMPLES, Math.ceil(shrink));
  const columns = samplePositions(image.width, width, samples, channels);
  const rows = samplePositions(image.height, height, samples, channels * image.width);
  const next = channels === 4 ? 1 : 0;
  const share = 1 / (samples * samples);
  const light = new Float32Array(width * height);
  const red = new Float32Array(width * height);
  const blue = new Float32Array(width * height);

  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      let r = 0;
      let g = 0;
      let b = 0;
      for (let row = y * samples; row < (y + 1) * samples; row++) {
        for (let column = x * samples; column < (x + 1) * samples; column++) {
          const source = rows[row]! + columns[column]!;
          r += data[source]!;
          g += data[source + next]!;
          b += data[source + next + next]!;
        }
      }
      light[at] = (0.3 * r + 0.59 * g + 0.11 * b) * share;
      red[at] = (r - g) * share * COLOUR_GAIN;
      blue[at] = (b - (r + g) / 2) * share * COLOUR_GAIN;
    }
  }
  return { width, height, light, red, blue };
}

/** The index of the pixel under a point, or of the nearest one when the point is outside. */
export function indexAt(size: { width: number; height: number }, x: number, y: number): number {
  const column = x < 0 ? 0 : x >= size.width ? size.width - 1 : x | 0;
  const row = y < 0 ? 0 : y >= size.height ? size.height - 1 : y | 0;
  return row * size.width + column;
}

export function colourGap(planes: Planes, a: number, b: number): number {
  const light = planes.light[a]! - planes.light[b]!;
  const red = planes.red[a]! - planes.red[b]!;
  const blue = planes.blue[a]! - planes.blue[b]!;
  return Math.sqrt(light * light + red * red + blue * blue);
}
