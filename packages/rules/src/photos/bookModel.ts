import type { Copy, Face } from '@bookbox/schemas';
import type { FaceSet } from './photoSets';

export const BOOK_SIDES = ['front', 'foreEdge', 'back', 'spine', 'top', 'bottom'] as const;
export type BookSide = (typeof BOOK_SIDES)[number];

/** In degrees. Positive yaw brings the spine round to the viewer, positive pitch the top. */
export interface Pose {
  yaw: number;
  pitch: number;
}

interface Sized {
  width: number;
  height: number;
}

const USUAL = { width: 0.66, depth: 0.16 };
const UPRIGHT_SIDES = ['front', 'spine', 'back', 'foreEdge'] as const;

const within = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);
const aspectOf = (photo: Sized | undefined): number | undefined =>
  photo && photo.width / photo.height;

/** A book's width and thickness, where its height is 1. Jacket on or off, it keeps its shape. */
export function bookShape(faces: FaceSet<Sized>): { width: number; depth: number } {
  const board = aspectOf(faces.bare_front ?? faces.jacket_front ?? faces.jacket_back);
  const edge = aspectOf(faces.fore_edge ?? faces.bare_spine ?? faces.jacket_spine);
  const top = aspectOf(faces.top_edge);
  const width = within(board ?? (edge && top ? edge * top : USUAL.width), 0.3, 2);
  return { width, depth: within(edge ?? (top ? width / top : USUAL.depth), 0.02, 0.6) };
}

/** No photo is ever taken of the bottom edge, or of the back without its jacket. */
export function faceOnSide(side: BookSide, jacket: boolean): Face | undefined {
  const faces: Partial<Record<BookSide, Face>> = jacket
    ? { front: 'jacket_front', spine: 'jacket_spine', back: 'jacket_back' }
    : { front: 'bare_front', spine: 'bare_spine' };
  return ({ ...faces, foreEdge: 'fore_edge', top: 'top_edge' } as const)[side];
}

/** The book opens bare, unless only its jacket has been photographed. */
export function opensInJacket(faces: FaceSet<unknown>): boolean {
  const hasJacket = Boolean(faces.jacket_front ?? faces.jacket_spine ?? faces.jacket_back);
  return hasJacket && !faces.bare_front && !faces.bare_spine;
}

export function shelfPhoto<P>(faces: FaceSet<P>, display: Copy['display']): P | undefined {
  return display === 'edges' ? faces.fore_edge : (faces.jacket_spine ?? faces.bare_spine);
}

/** The book spins freely, but never tips over onto its head. */
export function turnBook(pose: Pose, by: Pose): Pose {
  return { yaw: pose.yaw + by.yaw, pitch: within(pose.pitch + by.pitch, -90, 90) };
}

export function facingSide({ yaw, pitch }: Pose): BookSide {
  if (Math.abs(pitch) > 45) return pitch > 0 ? 'top' : 'bottom';
  return UPRIGHT_SIDES[((Math.round(yaw / 90) % 4) + 4) % 4]!;
}

/** The pose that shows a side squarely, by the shortest turn from `from`. */
export function poseShowing(side: BookSide, from: Pose): Pose {
  const isEnd = side === 'top' || side === 'bottom';
  const yaw = isEnd ? 0 : UPRIGHT_SIDES.indexOf(side) * 90;
  return {
    yaw: yaw + 360 * Math.round((from.yaw - yaw) / 360),
    pitch: isEnd ? (side === 'top' ? 90 : -90) : 0,
  };
}
