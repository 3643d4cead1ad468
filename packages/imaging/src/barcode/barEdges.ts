import { zeros } from './signal';
import type { Scanline } from './scanline';

export interface BarEdge {
  at: number;
  /** Negative going into a bar. */
  slope: number;
}

/** Peaks of the slope. */
export function findBarEdges({ light, from, to }: Scanline): BarEdge[] {
  const slopes = zeros(light.length);
  // Roots even out the contrast of lit and shaded bars.
  for (let i = 1; i < light.length - 1; i++) {
    slopes[i] = Math.sqrt(light[i + 1]!) - Math.sqrt(light[i - 1]!);
  }
  let typical = 0;
  for (let i = from; i < to; i++) typical += Math.abs(slopes[i]!) / (to - from);

  const edges: BarEdge[] = [];
  // The least slope since the last edge: two peaks with no real dip between them are one edge.
  let dip = 0;
  for (let i = 1; i < light.length - 1; i++) {
    const slope = slopes[i]!;
    const last = edges[edges.length - 1];
    const sign = slope < 0 ? -1 : 1;
    if (last) dip = Math.min(dip, last.slope < 0 ? -slope : slope);
    const [before, peak, after] = [sign * slopes[i - 1]!, sign * slope, sign * slopes[i + 1]!];
    if (peak <= 0.28 * typical || peak <= before || peak < after) continue;
    const edge = { at: i + 0.5 + (after - before) / (2 * (2 * peak - before - after)), slope };
    const ripple = last && last.slope * slope > 0 && dip > 0.7 * Math.min(peak, sign * last.slope);
    if (ripple && peak <= sign * last.slope) continue;
    if (ripple) edges.pop();
    edges.push(edge);
    dip = peak;
  }
  return edges;
}
