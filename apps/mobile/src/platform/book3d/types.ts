import type { BookSide, Pose } from '@bookbox/rules';

/** Flat, so that the phone can send its page only what has changed. A side is an image's URI. */
export interface SceneState extends Pose, Record<BookSide, string | null> {
  /** Where the height is 1. */
  width: number;
  depth: number;
}

export interface BookCanvasProps {
  scene: SceneState;
  /** The book cannot be drawn, as on a device without WebGL. */
  onFailure(): void;
}
