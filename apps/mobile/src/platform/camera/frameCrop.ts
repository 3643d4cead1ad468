import type { PixelRect } from '@bookbox/imaging';
import type { ViewRegion, ViewSize } from './types';

export const WHOLE_VIEW: ViewRegion = { x: 0, y: 0, width: 1, height: 1 };

/** The pixels of an upright frame behind a region of a preview that the frame covers. */
export function frameCrop(frame: ViewSize, view: ViewSize, region: ViewRegion): PixelRect {
  'worklet';
  const scale = Math.min(frame.width / view.width, frame.height / view.height);
  const shownWidth = view.width * scale;
  const shownHeight = view.height * scale;
  const x = Math.max(0, Math.round((frame.width - shownWidth) / 2 + region.x * shownWidth));
  const y = Math.max(0, Math.round((frame.height - shownHeight) / 2 + region.y * shownHeight));
  return {
    x,
    y,
    width: Math.min(frame.width - x, Math.round(region.width * shownWidth)),
    height: Math.min(frame.height - y, Math.round(region.height * shownHeight)),
  };
}
