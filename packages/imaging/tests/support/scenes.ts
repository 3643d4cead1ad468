import { type Corners, mapCorners, type Point, signedArea } from '../../src/edges/geometry';
import type { Pixels } from '../../src/edges/planes';
import { perspectiveOnto } from '../../src/straighten/perspective';

export type Colour = [number, number, number];
/** The colour at (u, v) of the unit square. */
export type Paint = (u: number, v: number) => Colour;
type Random = (low?: number, high?: number) => number;

export const SCENE_KINDS = ['perspective', 'shadow', 'clutter', 'dark', 'spine', 'held'] as const;
export type SceneKind = (typeof SCENE_KINDS)[number];

export function seeded(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return (low = 0, high = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return low + (((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32) * (high - low);
  };
}

const shade = ([r, g, b]: Colour, by: number): Colour => [r * by, g * by, b * by];

function anyColour(random: Random, low: number, high: number): Colour {
  const level = random(low, high);
  const tint = random(0, 0.5);
  const channel = () => Math.min(250, level * random(1 - tint, 1 + tint));
  return [channel(), channel(), channel()];
}

export function blank(width: number, height: number): Pixels {
  return { data: new Uint8ClampedArray(width * height * 4).fill(255), width, height, channels: 4 };
}

/** Paints a rectangle in perspective; `opacity` below 1 makes a shadow of it. */
export function drawQuad(image: Pixels, corners: Corners, paint: Paint, opacity = 1) {
  const { a, b, c, d, e, f, g, h } = perspectiveOnto(corners);
  const range = (axis: 0 | 1, limit: number) => [
    Math.max(0, Math.floor(Math.min(...corners.map((point) => point[axis])))),
    Math.min(limit, Math.max(...corners.map((point) => point[axis]))),
  ];
  const [left, right] = range(0, image.width) as Point;
  const [top, bottom] = range(1, image.height) as Point;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const x = column + 0.5;
      const y = row + 0.5;
      const turn = (a - g * x) * (e - h * y) - (b - h * x) * (d - g * y);
      const u = ((x - c) * (e - h * y) - (b - h * x) * (y - f)) / turn;
      const v = ((a - g * x) * (y - f) - (x - c) * (d - g * y)) / turn;
      if (!(u >= 0 && u < 1 && v >= 0 && v < 1)) continue;
      const colour = paint(u, v);
      for (let channel = 0, at = (row * image.width + column) * 4; channel < 3; channel++, at++) {
        image.data[at] = image.data[at]! * (1 - opacity) + colour[channel]! * opacity;
      }
    }
  }
}

export function wholeOf({ width, height }: Pixels): Corners {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

/** A rectangle as a phone's camera sees it, after `roll`, `pitch` and `yaw` in radians. */
export function project(
  image: Pixels,
  [centreX, centreY]: Point,
  [width, height]: Point,
  { roll = 0, pitch = 0, yaw = 0 } = {},
): Corners {
  const focal = 0.6 * Math.hypot(image.width, image.height);
  return mapCorners(
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ],
    ([across, down]) => {
      const x = (across * width * Math.cos(roll) - down * height * Math.sin(roll)) / 2;
      const y = (across * width * Math.sin(roll) + down * height * Math.cos(roll)) / 2;
      const depth = y * Math.sin(pitch);
      const scale = focal / (focal + depth * Math.cos(yaw) + x * Math.sin(yaw));
      const turned = x * Math.cos(yaw) - depth * Math.sin(yaw);
      return [centreX + turned * scale, centreY + y * Math.cos(pitch) * scale];
    },
  );
}

/** Plain, wood, planks or tiles, sometimes with the table's own edge in view. */
function surface(random: Random, colour: Colour): Paint {
  const style = Math.floor(random(0, 4));
  const angle = random() < 0.5 ? random(-0.15, 0.15) : random(0, Math.PI);
  const pitch = random(3, 8);
  const tableEnd = random(0.7, 1.6);
  const floor = anyColour(random, 30, 200);
  return (u, v) => {
    const p = u * Math.cos(angle) + v * Math.sin(angle) + 2;
    const q = v * Math.cos(angle) - u * Math.sin(angle) + 2;
    if (q - 2 > tableEnd) return floor;
    if (style === 0) return colour;
    const joint = (style >= 2 && (p * pitch) % 1 < 0.04) || (style === 3 && (q * pitch) % 1 < 0.03);
    const grain = Math.sin(p * 170 + 4 * Math.sin(q * 7 + p * 23)) * Math.sin(p * 41);
    return shade(colour, joint ? 0.6 : 1 + 0.09 * grain);
  };
}

/** Cloth with a title and a picture, and often a foil frame or a band from side to side. */
function cover(random: Random, cloth: Colour): Paint {
  const ink = cloth[1] < 110 ? anyColour(random, 170, 240) : anyColour(random, 15, 70);
  const frame = random() < 0.4 ? random(0.05, 0.12) : -1;
  const band = random() < 0.4 ? random(0.55, 0.85) : 2;
  const bandEnd = band + random(0.1, 0.5);
  const bandColour = anyColour(random, 40, 220);
  const panel = random() < 0.3 ? anyColour(random, 60, 230) : null;
  const blots = Array.from({ length: Math.floor(random(1, 9)) }, () => ({
    at: [random(0.1, 0.9), random(0.35, 0.9)] as Point,
    radius: random(0.05, 0.25),
    colour: anyColour(random, 30, 220),
  }));
  return (u, v) => {
    const inset = Math.min(u, v, 1 - u, 1 - v);
    if (inset > frame && inset < frame + 0.012) return ink;
    if (
      v > 0.15 &&
      v < 0.33 &&
      inset > 0.15 &&
      (v * 14) % 1 < 0.6 &&
      Math.sin(u * 90 + Math.floor(v * 14)) > -0.2
    )
      return ink;
    if (v > band && v < bandEnd) return bandColour;
    const blot = blots.find(({ at, radius }) => (u - at[0]) ** 2 + (v - at[1]) ** 2 < radius ** 2);
    return blot?.colour ?? (panel && inset > 0.14 && v > 0.38 ? panel : cloth);
  };
}

/** A photograph of a book, with its true corners. `paints` replaces the drawn cover or table. */
export function makeScene(
  kind: SceneKind,
  seed: number,
  paints: { cover?: Paint; table?: Paint } = {},
) {
  const random = seeded(seed * 7 + SCENE_KINDS.indexOf(kind));
  const image = blank(480, 640);
  const table = anyColour(random, kind === 'dark' ? 45 : 50, kind === 'dark' ? 100 : 220);
  drawQuad(image, wholeOf(image), paints.table ?? surface(random, table));

  for (let count = kind === 'clutter' || kind === 'held' ? 7 : 0; count > 0; count--) {
    const around = random(0, 2 * Math.PI);
    const at: Point = [240 + 250 * Math.cos(around), 320 + 330 * Math.sin(around)];
    const colour = anyColour(random, 20, 240);
    const thing = project(image, at, [random(10, 180), random(80, 300)], { roll: random(0, 3) });
    drawQuad(image, thing, count % 3 === 0 ? cover(random, colour) : () => colour);
  }

  const tilt = kind === 'perspective' || kind === 'held' ? 0.55 : 0.2;
  const height = random(260, 500);
  const corners = project(
    image,
    [random(215, 265), random(290, 350)],
    [height * (kind === 'spine' ? random(0.07, 0.2) : random(0.6, 0.72)), height],
    { roll: random(-tilt, tilt) * 0.8, pitch: random(-tilt, tilt), yaw: random(-tilt, tilt) },
  );
  const fall: Point = [random(-1, 1), random(-1, 1)];
  for (let step = 1; step <= 6; step++) {
    const length = step * (kind === 'shadow' ? 6 : 1.5);
    const shadow = mapCorners(corners, ([x, y]) => [x + fall[0] * length, y + fall[1] * length]);
    if (kind !== 'held') drawQuad(image, shadow, () => [0, 0, 0], 0.08);
  }
  const cloth = kind === 'dark' ? anyColour(random, 12, 35) : anyColour(random, 25, 235);
  drawQuad(image, corners, paints.cover ?? cover(random, cloth));

  if (kind === 'held') {
    const [from, to] = random() < 0.5 ? [corners[0], corners[3]] : [corners[3], corners[2]];
    const grip: Point = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    const roll = Math.atan2(grip[1] - 320, grip[0] - 240) + random(-0.4, 0.4);
    const skin = shade([225, 170, 140], random(0.4, 1));
    const out = (by: number): Point => [
      grip[0] + by * Math.cos(roll),
      grip[1] + by * Math.sin(roll),
    ];
    drawQuad(image, project(image, out(160), [310, 120], { roll }), () => skin);
    drawQuad(image, project(image, grip, [100, 40], { roll }), () => skin);
  }
  if (kind === 'shadow') {
    const cast = project(image, [random(0, 480), 640], [400, random(400, 800)], {
      roll: random(-1, 1),
    });
    for (let step = 0; step < 4; step++) {
      drawQuad(
        image,
        mapCorners(cast, ([x, y]) => [x + step * 3, y + step * 3]),
        () => [0, 0, 0],
        0.12,
      );
    }
  }

  const lamp: Point = [random(-0.3, 0.3), random(-0.3, 0.3)];
  for (let at = 0; at < image.data.length; at += 4) {
    const light =
      1 + lamp[0] * (((at / 4) % 480) / 480 - 0.5) + lamp[1] * (at / image.data.length - 0.5);
    const noise = random(-6, 6);
    for (let channel = at; channel < at + 3; channel++)
      image.data[channel] = image.data[channel]! * light + noise;
  }
  return { image, corners };
}

/** Intersection over union of two convex, clockwise outlines; nothing found counts as 0. */
export function overlap(found: Corners | null, truth: Corners): number {
  if (!found) return 0;
  let shared: Point[] = found;
  truth.forEach((from, side) => {
    const depth = (point: Point) => signedArea([from, truth[(side + 1) % 4]!, point]);
    shared = shared.flatMap((point, at, all) => {
      const next = all[(at + 1) % all.length]!;
      const part = depth(point) / (depth(point) - depth(next));
      const cut: Point = [
        point[0] + (next[0] - point[0]) * part,
        point[1] + (next[1] - point[1]) * part,
      ];
      return [
        ...(depth(point) >= 0 ? [point] : []),
        ...(depth(point) >= 0 !== depth(next) >= 0 ? [cut] : []),
      ];
    });
  });
  return signedArea(shared) / (signedArea(found) + signedArea(truth) - signedArea(shared));
}
