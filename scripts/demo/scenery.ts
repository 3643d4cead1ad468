/** Pictures for made-up books, as SVG. The same number always gives the same picture. */
import { nth } from './records';

export interface Scene {
  n: number;
  width: number;
  height: number;
}

/** The hue at the top of the sky and at the horizon. */
const SKIES = [
  [250, 320],
  [200, 165],
  [345, 390],
  [215, 260],
  [10, 45],
  [175, 130],
  [285, 350],
  [230, 190],
  [150, 75],
] as const;

export const FOIL = '#f3d894';

const repeat = (count: number, draw: (i: number) => string): string =>
  Array.from({ length: count }, (_, i) => draw(i)).join('');

/** Evenly scattered from 0 to 1. */
const scatter = (i: number, step: number): number => (i * step) % 1;

export function tint({ n }: Scene, along: number, lightness: number): string {
  const [top, horizon] = nth(SKIES, n);
  return `hsl(${Math.round(top + (horizon - top) * along) % 360}, 62%, ${lightness}%)`;
}

export function sky(scene: Scene, lift = 0): string {
  const stop = (at: number, lightness: number): string =>
    `<stop offset="${at}" stop-color="${tint(scene, at, lightness + lift)}"/>`;
  return `<linearGradient id="sky" x2="0" y2="1">${stop(0, 13)}${stop(0.5, 34)}${stop(0.85, 62)}
    </linearGradient><rect width="100%" height="100%" fill="url(#sky)"/>`;
}

export function stars({ n, width, height }: Scene, count: number, size: number): string {
  return repeat(count, (i) => {
    const r = size * (0.3 + scatter(i, 0.41) ** 3);
    const [x, y] = [scatter(i + n * 9, 0.7549) * width, scatter(i + 1, 0.5698) * height];
    return `<path transform="translate(${x} ${y})" fill="${FOIL}"
      d="M0 ${-r}Q0 0 ${r} 0Q0 0 0 ${r}Q0 0 ${-r} 0Q0 0 0 ${-r}"/>`;
  });
}

export function moon({ width, height }: Scene, at: number, radius: number): string {
  const ring = (i: number): string =>
    `<circle cx="${width / 2}" cy="${height * at}" r="${radius * (1 + i * 0.3)}" fill="${FOIL}"
      opacity="${i === 0 ? 1 : 0.11}"/>`;
  return repeat(4, ring);
}

/** Mountains, waves or hills, in layers that darken towards the reader. */
export function land(scene: Scene): string {
  const { n, width, height } = scene;
  const outline = nth(
    [
      (x: number) => 60 * Math.abs(((x / 120) % 2) - 1) + 18 * Math.sin(x / 67),
      (x: number) => 34 * Math.abs(Math.sin(x / 34)),
      (x: number) => 34 * Math.sin(x / 90),
    ],
    n,
  );
  return repeat(4, (layer) => {
    const y = (x: number): number =>
      height * (0.6 + layer * 0.075) + outline(x + layer * 83 + n * 50);
    const points = repeat(width / 2 + 1, (i) => `L${i * 2} ${y(i * 2)}`);
    const fill = tint(scene, 0.7 - layer * 0.22, 38 - layer * 9);
    return `<path d="M0 ${height}${points}V${height}" fill="${fill}"/>`;
  });
}

export function frame({ width, height }: Scene, inset: number): string {
  return `<rect x="${inset}" y="${inset}" width="${width - 2 * inset}" height="${height - 2 * inset}"
    fill="none" stroke="${FOIL}" stroke-width="2.5"/>`;
}

export function cloth(scene: Scene): string {
  return `<rect width="100%" height="100%" fill="${tint(scene, 0, 17)}"/>`;
}

/** The leaves of the page block, between its two boards. */
export function leaves(scene: Scene): string {
  const { width, height } = scene;
  const upright = height > width;
  const across = Math.min(width, height);
  const line = (at: number, stroke: string, thickness: number, opacity: number): string =>
    `<path d="${upright ? `M${at} 0V${height}` : `M0 ${at}H${width}`}" stroke="${stroke}"
      stroke-width="${thickness}" opacity="${opacity}"/>`;
  return (
    repeat(across / 3, (i) => line(i * 3, '#000', 1, 0.04 + 0.1 * scatter(i, 0.618))) +
    repeat(2, (i) => line(i * across, tint(scene, 0, 12), 16, 1))
  );
}
