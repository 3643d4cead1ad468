'worklet';

import { findForeground } from './foreground';
import { clamp, type Corners, fromTopLeft, isConvex, mapCorners } from './geometry';
import { type Interior, interiorMeter } from './interior';
import { findLines } from './lines';
import { findOutlines, type Outline } from './outlines';
import { type Pixels, type Planes, toPlanes } from './planes';
import { refineCorners } from './refine';
import { findRidges } from './ridges';
import { borderTracks, traceLine } from './tracks';

/** The search runs on a copy this large; only the last adjustment reads the full image. */
export const EDGE_SEARCH_SIDE = 224;
const SMALLEST_IMAGE = 24;
const SHORTLIST = 80;
/** Below this, the best outline is more often a pattern in the table than a book. */
const LEAST_SCORE = 9;
/** Planks and table edges run off the picture, so an outline closed by its border needs more. */
const MORE_FOR_A_BORDER = 3;

// The weights were fitted by logistic ranking on generated scenes and photographs (docs/photos.md).
function sideScore(outline: Outline, { width, height }: Planes): number {
  const [a, b, c, d] = outline.corners;
  const offCentre = Math.hypot(
    (a[0] + b[0] + c[0] + d[0]) / (4 * width) - 0.5,
    (a[1] + b[1] + c[1] + d[1]) / (4 * height) - 0.5,
  );
  return (
    5.5 * outline.edge +
    6 * outline.weakestEdge +
    9 * outline.contrast +
    8 * outline.weakestContrast +
    outline.rise +
    4 * outline.weakestRise +
    3 * Math.log(outline.area) -
    10 * outline.overrun -
    4 * outline.taper -
    3.5 * outline.skew -
    2 * outline.borders -
    9 * offCentre
  );
}

function interiorScore({ captured, distinct }: Interior): number {
  return 4.5 * captured + 8.5 * distinct;
}

/** The corners of the book in a picture, or null when nothing in it is clearly one. */
export function findCorners(image: Pixels): Corners | null {
  const planes = toPlanes(image, EDGE_SEARCH_SIDE);
  if (Math.min(planes.width, planes.height) < SMALLEST_IMAGE) return null;
  const ridges = findRidges(planes);
  const foreground = findForeground(planes);
  const tracks = findLines(ridges, foreground)
    .map((line) => traceLine(line, planes, ridges, foreground))
    .concat(borderTracks(planes));

  const outlines = findOutlines(tracks, planes.width, planes.height);
  const scores = new Float64Array(outlines.map((outline) => sideScore(outline, planes)));
  const cut = scores.slice().sort()[Math.max(0, scores.length - SHORTLIST)]!;
  const measureInterior = interiorMeter(foreground);
  let best: Outline | null = null;
  let bestScore = -Infinity;
  for (let at = 0; at < outlines.length; at++) {
    if (scores[at]! < cut) continue;
    const score = scores[at]! + interiorScore(measureInterior(outlines[at]!.corners));
    if (score <= bestScore) continue;
    best = outlines[at]!;
    bestScore = score;
  }
  if (!best || bestScore < LEAST_SCORE + MORE_FOR_A_BORDER * best.borders) return null;

  const scaleX = image.width / planes.width;
  const scaleY = image.height / planes.height;
  const rough = mapCorners(best.corners, ([x, y]) => [x * scaleX, y * scaleY]);
  const corners = mapCorners(refineCorners(image, rough, scaleX), ([x, y]) => [
    clamp(x, 0, image.width),
    clamp(y, 0, image.height),
  ]);
  return isConvex(corners) ? fromTopLeft(corners) : null;
}
