import { clamp } from '../edges/geometry';
import { findBarEdges, type BarEdge } from './barEdges';
import type { Scanline } from './scanline';
import { localMean, runningTotals } from './signal';
import { MODULES } from './symbology';

/** A stretch of a scanline with a quiet zone at each end. */
export interface Span {
  start: number;
  end: number;
  edgeCount: number;
}

// A sharp code has 60 edges. Blur merges them, and glare or dirt adds a few.
const FEWEST_EDGES = 20;
const MOST_EDGES = 72;
const WIDEST_GAP_MODULES = 12;

/** The distance from an edge to the next one of comparable strength. */
function clearance(edges: BarEdge[], index: number, direction: 1 | -1): number {
  const { at, slope } = edges[index]!;
  for (let i = index + direction; edges[i]; i += direction) {
    if (Math.abs(edges[i]!.slope) > 0.45 * Math.abs(slope)) return Math.abs(edges[i]!.at - at);
  }
  return Infinity;
}

/** Scores how blank the paper is beyond a point, `outward` being one module away from the bars. */
function quietMeter(light: Float64Array): (at: number, outward: number) => number {
  const greys = runningTotals(light.map(Math.sqrt));
  const squares = runningTotals(light);
  const mean = (totals: Float64Array, a: number, b: number): number => {
    const from = clamp(Math.round(a < b ? a : b), 0, light.length - 1);
    const to = clamp(Math.round(a < b ? b : a), from + 1, light.length);
    return (totals[to]! - totals[from]!) / (to - from);
  };
  return (at, outward) => {
    const bars = mean(greys, at, at - 14 * outward);
    const swing = Math.sqrt(Math.max(1e-9, mean(squares, at, at - 14 * outward) - bars * bars));
    const near = mean(greys, at + outward, at + 2.5 * outward);
    const middle = mean(greys, at + 2.5 * outward, at + 4 * outward);
    const brightness = (Math.min(near, middle) - bars) / swing;
    if (brightness < 0.2) return -Infinity;
    const far = mean(greys, at + 4 * outward, at + 5.5 * outward);
    const unevenness = (Math.max(near, middle, far) - Math.min(near, middle, far)) / swing;
    return 4.4 * Math.min(1.2, brightness) - 2 * Math.min(2, unevenness);
  };
}

/** The `count` likeliest places for a barcode to start and end. `smoothing` is in samples. */
export function findSpans(line: Scanline, smoothing: number, count: number): Span[] {
  const light = localMean(line.light, smoothing);
  const edges = findBarEdges({ ...line, light });
  const quietBeyond = quietMeter(light);
  const clear = edges.map(({ slope }, index) => clearance(edges, index, slope < 0 ? -1 : 1));
  const spans = [];
  for (let i = 0; i < edges.length; i++) {
    const first = edges[i]!;
    if (first.slope > 0) continue;
    let [widestGap, widestSpace, strength] = [0, 0, 0];
    for (let j = i + 1; j < Math.min(edges.length, i + MOST_EDGES); j++) {
      const last = edges[j]!;
      const gap = last.at - edges[j - 1]!.at;
      widestGap = Math.max(widestGap, gap);
      if (last.slope < 0 && edges[j - 1]!.slope > 0) widestSpace = Math.max(widestSpace, gap);
      strength += Math.abs(last.slope);
      const module = (last.at - first.at) / MODULES;
      if (last.slope < 0 || j - i < FEWEST_EDGES || widestGap > WIDEST_GAP_MODULES * module)
        continue;
      if (Math.min(clear[i]!, clear[j]!) < 2 * module) continue;
      const typical = strength / (j - i);
      const score =
        quietBeyond(first.at, -module) +
        quietBeyond(last.at, module) +
        0.5 * (Math.min(7, clear[i]! / module) + Math.min(7, clear[j]! / module)) +
        3.5 * (Math.min(0.7, -first.slope / typical) + Math.min(0.7, last.slope / typical)) -
        // No space inside a code is over 4 modules; a wider one leads to a price add-on.
        1.3 * clamp(widestSpace / module, 4, 10);
      if (score > 6) spans.push({ start: first.at, end: last.at, edgeCount: j - i + 1, score });
    }
  }
  return spans.sort((a, b) => b.score - a.score).slice(0, count);
}
