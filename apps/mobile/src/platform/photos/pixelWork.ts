import { findCorners, straighten } from '@bookbox/imaging';
import { offThread } from './offThread';
import type { PixelWork } from './types';

export const pixelWork: PixelWork = {
  findCorners: offThread(findCorners),
  straighten: offThread(straighten),
};
