import {
  clamp,
  type Corners,
  isConvex,
  mapCorners,
  type Point,
  shiftCorners,
} from '@bookbox/imaging';
import type { Face, Photo } from '@bookbox/schemas';
import type { ViewSize } from '../../../platform/camera';

/** Corners are fractions of the picture as it is shown, after `turns` clockwise quarter turns. */
export interface Framing {
  corners: Corners;
  turns: number;
}

export const WHOLE_PICTURE: Corners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** Width over height, for a usual hardback. */
const GUIDE_ASPECTS: Record<Face, number> = {
  jacket_front: 0.66,
  jacket_spine: 0.18,
  jacket_back: 0.66,
  bare_front: 0.66,
  bare_spine: 0.18,
  fore_edge: 0.18,
  top_edge: 3.8,
};
const GUIDE_FILL = 0.8;

/** The largest size of this aspect (width over height) that fits in the room. */
export function fitInside(aspect: number, room: ViewSize): ViewSize {
  const width = Math.min(room.width, room.height * aspect);
  return { width, height: width / aspect };
}

export function guideCorners(face: Face, picture: ViewSize): Corners {
  const { width, height } = fitInside(GUIDE_ASPECTS[face], picture);
  return mapCorners(WHOLE_PICTURE, ([u, v]) => [
    0.5 + ((u - 0.5) * GUIDE_FILL * width) / picture.width,
    0.5 + ((v - 0.5) * GUIDE_FILL * height) / picture.height,
  ]);
}

export function asFractions(corners: Corners, { width, height }: ViewSize): Corners {
  return mapCorners(corners, ([x, y]) => [x / width, y / height]);
}

export function asPixels(corners: Corners, { width, height }: ViewSize): Corners {
  return mapCorners(corners, ([u, v]) => [u * width, v * height]);
}

/** A corner stays in the picture, and never crosses over so that the outline folds. */
export function moveCorner(framing: Framing, index: number, [u, v]: Point): Framing {
  const to: Point = [clamp(u, 0, 1), clamp(v, 0, 1)];
  const corners = mapCorners(framing.corners, (point, at) => (at === index ? to : point));
  return isConvex(corners) ? { ...framing, corners } : framing;
}

export function turnClockwise({ corners, turns }: Framing): Framing {
  return {
    corners: shiftCorners(
      mapCorners(corners, ([u, v]) => [1 - v, u]),
      3,
    ),
    turns: (turns + 1) % 4,
  };
}

/** In pixels of the unturned picture, starting from the corner that is shown top left. */
export function sourceCorners({ corners, turns }: Framing, picture: ViewSize): Corners {
  if (turns === 0) return asPixels(corners, picture);
  const turnedBack = mapCorners(corners, ([u, v]) => [v, 1 - u]);
  return sourceCorners({ corners: turnedBack, turns: turns - 1 }, picture);
}

export function boundsOf(corners: Corners): Photo['crop'] {
  const xs = corners.map(([x]) => Math.round(x));
  const ys = corners.map(([, y]) => Math.round(y));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}
