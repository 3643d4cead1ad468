'worklet';

export type Point = [x: number, y: number];

/** Clockwise from the top left. */
export type Corners = [Point, Point, Point, Point];

/** The points where `x * cos + y * sin = offset`. */
export interface Line {
  cos: number;
  sin: number;
  offset: number;
}

export function clamp(value: number, low: number, high: number): number {
  return value < low ? low : value > high ? high : value;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function mapCorners(corners: Corners, move: (point: Point, at: number) => Point): Corners {
  return [move(corners[0], 0), move(corners[1], 1), move(corners[2], 2), move(corners[3], 3)];
}

export function lineThrough(a: Point, b: Point): Line {
  const length = distance(a, b);
  const cos = (b[1] - a[1]) / length;
  const sin = (a[0] - b[0]) / length;
  return { cos, sin, offset: a[0] * cos + a[1] * sin };
}

/** Not finite when the lines are parallel. */
export function crossing(a: Line, b: Line): Point {
  const turn = a.cos * b.sin - a.sin * b.cos;
  return [
    (a.offset * b.sin - b.offset * a.sin) / turn,
    (b.offset * a.cos - a.offset * b.cos) / turn,
  ];
}

/** Positive when the points run clockwise on screen. */
export function signedArea(points: readonly Point[]): number {
  let twice = 0;
  for (let at = 0; at < points.length; at++) {
    const a = points[at]!;
    const b = points[(at + 1) % points.length]!;
    twice += a[0] * b[1] - b[0] * a[1];
  }
  return twice / 2;
}

/** True when the outline turns clockwise at every corner, so that it can be straightened. */
export function isConvex(corners: Corners): boolean {
  return corners.every(
    (point, at) => signedArea([point, corners[(at + 1) % 4]!, corners[(at + 2) % 4]!]) > 0,
  );
}

/** The same outline, starting `steps` corners further on. */
export function shiftCorners(corners: Corners, steps: number): Corners {
  return mapCorners(corners, (_, at) => corners[(at + steps) % 4]!);
}

/** Starts a clockwise outline at the corner that leaves it closest to upright. */
export function fromTopLeft(corners: Corners): Corners {
  const uprightness = ([a, b, c, d]: Corners): number =>
    (b[0] - a[0] + c[0] - d[0]) / (distance(a, b) + distance(d, c)) +
    (d[1] - a[1] + c[1] - b[1]) / (distance(a, d) + distance(b, c));
  return [1, 2, 3]
    .map((steps) => shiftCorners(corners, steps))
    .reduce((best, next) => (uprightness(next) > uprightness(best) ? next : best), corners);
}
