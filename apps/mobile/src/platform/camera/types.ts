import type { LuminanceImage, Pixels } from '@bookbox/imaging';
import type { Ref } from 'react';

export interface ViewSize {
  width: number;
  height: number;
}

/** A part of the preview, in fractions of its width and height. */
export interface ViewRegion extends ViewSize {
  x: number;
  y: number;
}

export type CameraProblem = 'denied' | 'absent' | 'insecure' | 'failed';

export interface CameraState {
  status: 'starting' | 'ready' | CameraProblem;
  hasTorch: boolean;
}

export interface FrameRequest {
  region: ViewRegion;
  /** Larger crops are scaled down to this many pixels on their long side. */
  maxSide: number;
  /** The rest between finishing with one frame and taking the next. */
  restMs: number;
  /** Gets the region upright. No frame is taken until it has finished. */
  onFrame(image: LuminanceImage): void | Promise<void>;
}

export interface Shutter {
  /** What the preview shows, upright and in colour. Call it only once the camera is ready. */
  take(): Promise<Pixels>;
}

export interface CameraFeedProps {
  /** False releases the camera, as when another screen is on top. */
  active: boolean;
  torch?: boolean;
  frames?: FrameRequest;
  shutter?: Ref<Shutter>;
  /** EAN-13 and UPC-A codes inside the frames' region, from iOS's own reader. */
  onSystemBarcode?(digits: string): void;
  onState(state: CameraState): void;
}
