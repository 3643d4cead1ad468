import type { LuminanceImage } from '../luminance';
import type { StripedArea } from './locate';

/** Where a scanline crosses an area, all in fractions of the area's height. */
export interface Band {
  offset: number;
  thickness: number;
  /** How far the line climbs over the area's length, for short bars seen at a slant. */
  slant: number;
}

/** The light along a line across the bars. */
export interface Scanline {
  light: Float64Array;
  /** The samples that the striped area is thought to cover. */
  from: number;
  to: number;
}

const SAMPLES_ACROSS_AREA = 400;
const ROWS = 9;
// Lenses blur light, not gamma-coded values, and blur is only linear in light.
const LIGHT = Float64Array.from({ length: 256 }, (_, value) => 0.0005 + (value / 255) ** 1.6);

/** Averages several rows along the bars, which removes noise without adding blur. */
export function takeScanline(image: LuminanceImage, area: StripedArea, band: Band): Scanline {
  const { data, width, height } = image;
  const [cos, sin] = [Math.cos(area.angle), Math.sin(area.angle)];
  const step = Math.max(0.5, area.length / SAMPLES_ACROSS_AREA);
  const climb = (band.slant * area.height) / area.length;
  const stepX = (cos - climb * sin) * step;
  const stepY = (sin + climb * cos) * step;
  const centreX = area.x - band.offset * area.height * sin;
  const centreY = area.y + band.offset * area.height * cos;
  const rowGap = (band.thickness * Math.min(area.height, area.length / 2)) / (ROWS - 1);
  const [rowX, rowY] = [-sin * rowGap, cos * rowGap];
  const half = Math.round(area.length / step / 2);
  const reach = Math.round(half * 3);

  const light = new Float64Array(2 * reach + 1);
  let [first, count] = [0, 0];
  for (let i = -reach; i <= reach; i++) {
    let x = centreX + i * stepX - (rowX * (ROWS - 1)) / 2;
    let y = centreY + i * stepY - (rowY * (ROWS - 1)) / 2;
    let sum = 0;
    let rows = 0;
    for (let row = 0; row < ROWS; row++, x += rowX, y += rowY) {
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const column = x | 0;
      const line = y | 0;
      const at = line * width + column;
      const right = x - column;
      const upper = data[at]! + (data[at + 1]! - data[at]!) * right;
      const lower = data[at + width]! + (data[at + width + 1]! - data[at + width]!) * right;
      sum += upper + (lower - upper) * (y - line);
      rows++;
    }
    if (rows === 0) continue;
    if (count === 0) first = i;
    const grey = Math.min(254.999, sum / rows);
    const level = grey | 0;
    light[count++] = LIGHT[level]! + (LIGHT[level + 1]! - LIGHT[level]!) * (grey - level);
  }
  return {
    light: light.subarray(0, count),
    from: Math.max(0, -half - first),
    to: Math.min(count, half - first),
  };
}
