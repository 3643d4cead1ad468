import { zeros } from './signal';

/** How bars look through a lens. Lengths are in modules. */
export interface Optics {
  /** The blur's standard deviation. */
  blur: number;
  /** 0 is a Gaussian blur, 1 the disc of a lens out of focus, and more is nearer a shake. */
  flatness: number;
  /** How far ink has spread from each side of a bar. */
  spread: number;
}

export const SAMPLES_PER_MODULE = 2;

const REACH = 3;
const STEPS = 128;

/** The share of a blur of unit deviation that lies left of each step. */
function edgeResponse(density: (z: number) => number): Float64Array {
  let total = 0;
  const sums = Float64Array.from(
    { length: 2 * REACH * STEPS + 1 },
    (_, i) => (total += density((i + 0.5) / STEPS - REACH)),
  );
  return sums.map((sum) => sum / total);
}

const GAUSSIAN = edgeResponse((z) => Math.exp((-z * z) / 2));
const DISC = edgeResponse((z) => Math.sqrt(Math.max(0, 4 - z * z)));

/** How dark each sample is (0 to 1) under bars with these edges; sample 0 starts at `origin`. */
export function drawBars(
  edges: number[],
  optics: Optics,
  origin: number,
  count: number,
): Float64Array {
  const { blur, flatness, spread } = optics;
  const dark = zeros(count);
  const settled = zeros(count + 1);
  const reach = REACH * blur * SAMPLES_PER_MODULE;
  const scale = STEPS / (blur * SAMPLES_PER_MODULE);
  for (let index = 0; index < edges.length; index++) {
    const sign = index % 2 ? -1 : 1;
    const centre = (edges[index]! - sign * spread - origin) * SAMPLES_PER_MODULE - 0.5;
    const to = Math.min(count, Math.ceil(centre + reach));
    for (let i = Math.max(0, Math.ceil(centre - reach)); i < to; i++) {
      const step = ((i - centre + reach) * scale) | 0;
      dark[i]! += sign * (GAUSSIAN[step]! + flatness * (DISC[step]! - GAUSSIAN[step]!));
    }
    settled[to]! += sign;
  }
  for (let i = 0, level = 0; i < count; i++) dark[i]! += level += settled[i]!;
  return dark;
}
