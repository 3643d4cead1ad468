import type { Corners, findCorners, Pixels, straighten } from '@bookbox/imaging';

/** The longer side of a picture as it is handed over for cropping. */
export const STILL_SIDE = 2000;
export const JPEG_QUALITY = 88;

export interface PixelWork {
  findCorners(...args: Parameters<typeof findCorners>): Promise<Corners | null>;
  straighten(...args: Parameters<typeof straighten>): Promise<Pixels>;
}

/** One account's JPEG files on this device. The system does not clear them, as it does a cache. */
export interface PhotoFiles {
  write(name: string, bytes: ArrayBuffer): Promise<void>;
  read(name: string): Promise<ArrayBuffer | null>;
  /** For an `Image`. Null when there is no such file. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<{ name: string; writtenAt: number }[]>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}
