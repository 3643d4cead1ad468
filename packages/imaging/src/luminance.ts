/** Grey pixels, one byte each, row after row with no padding. */
export interface LuminanceImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A camera's luminance plane, whose rows may be padded. */
export interface LuminancePlane extends LuminanceImage {
  bytesPerRow: number;
}

export interface PixelRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function luminanceFromRgba(
  rgba: Uint8Array | Uint8ClampedArray,
  width: number,
  height: number,
): LuminanceImage {
  const data = new Uint8Array(width * height);
  for (let i = 0, at = 0; i < data.length; i++, at += 4) {
    data[i] = (77 * rgba[at]! + 150 * rgba[at + 1]! + 29 * rgba[at + 2]!) >> 8;
  }
  return { data, width, height };
}

/** Copies `rect` out of a plane, keeping every `step`th pixel. Runs on the camera's thread. */
export function cropLuminance(plane: LuminancePlane, rect: PixelRect, step = 1): LuminanceImage {
  'worklet';
  const width = Math.floor(rect.width / step);
  const height = Math.floor(rect.height / step);
  const source = plane.data;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const from = (rect.y + y * step) * plane.bytesPerRow + rect.x;
    if (step === 1) data.set(source.subarray(from, from + width), y * width);
    else for (let x = 0; x < width; x++) data[y * width + x] = source[from + x * step]!;
  }
  return { data, width, height };
}
