import type { LuminanceImage } from '../luminance';

/** A patch of parallel stripes. `angle` points across them. */
export interface StripedArea {
  x: number;
  y: number;
  angle: number;
  length: number;
  height: number;
}

/** Each tile's direction as a doubled-angle vector, longer where it looks more like bars. */
interface Tiles {
  columns: number;
  rows: number;
  size: number;
  cos: Float64Array;
  sin: Float64Array;
  /** How much of a tile's gradient lies in that one direction, from 0 to 1. */
  coherence: Float64Array;
}

const TILES = 400;
const POINTS_PER_TILE = 36;
const MIN_TILES = 6;
const MIN_COHERENCE = 0.48;
const SAME_DIRECTION = Math.cos((2 * 16 * Math.PI) / 180);

/** Samples a fixed number of gradients, so the cost does not grow with the frame. */
function measureTiles({ data, width, height }: LuminanceImage, reach: number): Tiles {
  const size = Math.max(8, Math.sqrt((width * height) / TILES));
  const columns = Math.max(1, Math.round(width / size));
  const rows = Math.max(1, Math.round(height / size));
  const cos = new Float64Array(columns * rows);
  const sin = new Float64Array(columns * rows);
  const coherence = new Float64Array(columns * rows);
  const down = reach * width;
  for (let tile = 0; tile < cos.length; tile++) {
    const left = (tile % columns) * size;
    const top = Math.floor(tile / columns) * size;
    let [xx, yy, xy, sumX, sumY] = [0, 0, 0, 0, 0];
    for (let point = 0; point < POINTS_PER_TILE; point++) {
      // A golden-ratio lattice cannot fall in step with the bars.
      const x = Math.floor(left + ((point * 0.618034) % 1) * size);
      const y = Math.floor(top + (point / POINTS_PER_TILE) * size);
      if (x < reach || y < reach || x >= width - reach || y >= height - reach) continue;
      const at = y * width + x;
      const falling = data[at + down + reach]! - data[at - down - reach]!;
      const rising = data[at - down + reach]! - data[at + down - reach]!;
      const dx = 3 * (falling + rising) + 10 * (data[at + reach]! - data[at - reach]!);
      const dy = 3 * (falling - rising) + 10 * (data[at + down]! - data[at - down]!);
      xx += dx * dx;
      yy += dy * dy;
      xy += dx * dy;
      sumX += dx;
      sumY += dy;
    }
    // Bars rise as often as they fall; removing the mean discounts lone edges and shading.
    xx -= (sumX * sumX) / POINTS_PER_TILE;
    yy -= (sumY * sumY) / POINTS_PER_TILE;
    xy -= (sumX * sumY) / POINTS_PER_TILE;
    const directed = Math.hypot(xx - yy, 2 * xy);
    if (directed < 1) continue;
    coherence[tile] = directed / (xx + yy);
    const weight = (coherence[tile]! ** 2 * directed ** 0.25) / directed;
    cos[tile] = (xx - yy) * weight;
    sin[tile] = 2 * xy * weight;
  }
  return { columns, rows, size, cos, sin, coherence };
}

function describe(members: number[], tiles: Tiles, strength: Float64Array, angle: number) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [total, u, v, uu, vv] = [0, 0, 0, 0, 0];
  for (const tile of members) {
    const x = ((tile % tiles.columns) + 0.5) * tiles.size;
    const y = (Math.floor(tile / tiles.columns) + 0.5) * tiles.size;
    const across = x * cos + y * sin;
    const along = y * cos - x * sin;
    const weight = strength[tile]!;
    total += weight;
    u += weight * across;
    v += weight * along;
    uu += weight * across * across;
    vv += weight * along * along;
  }
  u /= total;
  v /= total;
  const extent = (variance: number): number => Math.sqrt(12 * variance + tiles.size ** 2);
  const length = extent(uu / total - u * u);
  const height = extent(vv / total - v * v);
  // Rules and borders are long along their stripes and thin across them.
  const score = total * Math.min(1, length / height);
  return { x: u * cos - v * sin, y: u * sin + v * cos, angle, length, height, score };
}

/** The likeliest barcodes in a frame, best first. `reach` is the gradient's radius in pixels. */
export function locateStripes(image: LuminanceImage, reach: number): StripedArea[] {
  const tiles = measureTiles(image, reach);
  const { columns, rows, cos, sin } = tiles;
  const strength = cos.map((value, tile) => Math.hypot(value, sin[tile]!));
  const seeds = Array.from(strength.keys()).sort((a, b) => strength[b]! - strength[a]!);
  const taken = new Uint8Array(strength.length);
  const areas = [];
  for (const seed of seeds) {
    if (strength[seed]! <= 0.15 * strength[seeds[0]!]!) break;
    if (taken[seed]) continue;
    taken[seed] = 1;
    const members = [seed];
    let [sumCos, sumSin] = [cos[seed]!, sin[seed]!];
    for (const member of members) {
      const column = member % columns;
      const row = Math.floor(member / columns);
      const norm = Math.hypot(sumCos, sumSin);
      for (let y = Math.max(0, row - 1); y <= Math.min(rows - 1, row + 1); y++) {
        for (let x = Math.max(0, column - 1); x <= Math.min(columns - 1, column + 1); x++) {
          const tile = y * columns + x;
          if (taken[tile] || strength[tile]! < 0.25 * strength[seed]!) continue;
          const agreement = (cos[tile]! * sumCos + sin[tile]! * sumSin) / (strength[tile]! * norm);
          if (agreement < SAME_DIRECTION) continue;
          taken[tile] = 1;
          members.push(tile);
          sumCos += cos[tile]!;
          sumSin += sin[tile]!;
        }
      }
    }
    const coherence = members.reduce((sum, tile) => sum + tiles.coherence[tile]!, 0);
    if (members.length < MIN_TILES || coherence < MIN_COHERENCE * members.length) continue;
    areas.push(describe(members, tiles, strength, Math.atan2(sumSin, sumCos) / 2));
  }
  return areas.sort((a, b) => b.score - a.score);
}
