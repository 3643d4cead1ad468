import { space, TOUCH_TARGET } from '@bookbox/design';
import { bookShape, type FaceSet } from '@bookbox/rules';
import type { Photo } from '@bookbox/schemas';

export const BOOK_HEIGHT = 280;
/** Room above the books, into which the chosen one rises. */
export const LIFT = space.lg;
const BOOK_GAP = 2;

/** A book is as thick as its photos show. */
export function bookWidth(faces: FaceSet<Photo> | undefined): number {
  return faces ? Math.round(bookShape(faces).depth * BOOK_HEIGHT) : TOUCH_TARGET;
}

/** Even a slim book has room for a thumb. */
export function slotWidth(faces: FaceSet<Photo> | undefined): number {
  return Math.max(bookWidth(faces), TOUCH_TARGET) + BOOK_GAP;
}
