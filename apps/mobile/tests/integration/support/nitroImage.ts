import type {
  Image,
  Images as RealImages,
  PixelFormat,
  RawPixelData,
} from 'react-native-nitro-image';

type Shade = (x: number, y: number) => number[];

/** A native image whose RGBA at each pixel is `shade`, and whose raw bytes come in `format`. */
export function nativeImage(
  width: number,
  height: number,
  shade: Shade,
  format: PixelFormat = 'BGRA',
): Image {
  const derived = async (w: number, h: number, next: Shade) => nativeImage(w, h, next, format);
  const image: Partial<Image> = {
    width,
    height,
    resizeAsync: (w, h) =>
      derived(w, h, (x, y) => shade(Math.floor((x * width) / w), Math.floor((y * height) / h))),
    cropAsync: (left, top, right, bottom) =>
      derived(right - left, bottom - top, (x, y) => shade(x + left, y + top)),
    mirrorHorizontallyAsync: () => derived(width, height, (x, y) => shade(width - 1 - x, y)),
    async rotateAsync(degrees) {
      const turned = await derived(height, width, (x, y) => shade(y, height - 1 - x));
      return degrees > 90 ? turned.rotateAsync(degrees - 90) : turned;
    },
    async toRawPixelDataAsync() {
      const order = [...format].map((channel) => 'RGBA'.indexOf(channel));
      const bytes = new Uint8Array(width * height * 4);
      for (let at = 0; at < width * height; at++) {
        const colour = shade(at % width, Math.floor(at / width));
        order.forEach((channel, place) => (bytes[at * 4 + place] = colour[channel] ?? 255));
      }
      return { buffer: bytes.buffer, width, height, pixelFormat: format };
    },
    // The "file" says what was encoded.
    toEncodedImageDataAsync: async (imageFormat) => ({
      buffer: Uint8Array.from(Buffer.from(`${imageFormat} ${width}x${height}`)).buffer,
      width,
      height,
      imageFormat,
    }),
  };
  return image as Image;
}

function imageOfRgba({ buffer, width, height }: Omit<RawPixelData, 'pixelFormat'>) {
  const bytes = new Uint8Array(buffer);
  return nativeImage(width, height, (x, y) => {
    const at = (y * width + x) * 4;
    return [bytes[at]!, bytes[at + 1]!, bytes[at + 2]!];
  });
}

export const Images: Partial<typeof RealImages> = {
  loadFromRawPixelDataAsync: async (raw) => imageOfRgba(raw),
  loadFromEncodedImageDataAsync: jest.fn(),
};
