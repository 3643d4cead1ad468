import { describe, expect, test } from 'vitest';
import { cropLuminance, luminanceFromRgba, readBarcode, readBarcodeInSteps } from '../src';
import { photographBarcode, seededRandom } from './support/barcodeFrames';
import { generatedShot } from './support/barcodeScenes';

const ISBN = '9780735200449';
const UPC = '0078073003501';

function readShots(condition, prefix, count) {
  return Array.from({ length: count }, (_, seed) => {
    const { code, image } = generatedShot(condition, prefix, 9000 + seed);
    const read = readBarcode(image);
    return read === null ? 'missed' : read === code ? 'right' : `${code} read as ${read}`;
  });
}

function paint(width, height, greyAt) {
  const data = Uint8Array.from({ length: width * height }, (_, i) =>
    greyAt(i % width, Math.floor(i / width)),
  );
  return { data, width, height };
}

describe('reading a book', () => {
  test.each([0, 17, 45, 90, 133, 180, 270, 341])('turned by %i degrees', (degrees) => {
    expect(readBarcode(photographBarcode(ISBN, { angle: (degrees * Math.PI) / 180 }))).toBe(ISBN);
  });

  test.each([
    ['hand-held', 8],
    ['out of focus', 7],
    ['far out of focus', 4],
    ['shaken', 7],
    ['tilted', 7],
    ['glare and shadow', 6],
    ['low light', 7],
    ['distant', 7],
    ['all at once', 3],
  ])('%s: at least %i of 8, and none wrong', (condition, least) => {
    const results = readShots(condition, '978', 8).filter((result) => result !== 'missed');
    expect(new Set(results)).toEqual(new Set(['right']));
    expect(results.length).toBeGreaterThanOrEqual(least);
  });

  test.each([2.5, 7])('in a frame of the camera’s size, %d pixels to a bar', (modulePixels) => {
    const scene = { width: 1200, height: 760, modulePixels, angle: 0.4, defocus: 1.2 };
    expect(readBarcode(photographBarcode('9798833029008', scene))).toBe('9798833029008');
  });

  test('prefers it to a shop code on the same cover', () => {
    const shop = photographBarcode(UPC, { height: 300, barHeight: 70 });
    const book = photographBarcode(ISBN, { height: 200, barHeight: 30 });
    const data = Uint8Array.from([...shop.data, ...book.data]);
    expect(readBarcode({ data, width: shop.width, height: 500 })).toBe(ISBN);
  });
});

describe('never inventing a book', () => {
  test.each([0, 1.8])('a UPC is read as itself with a blur of %d', (defocus) => {
    expect(readBarcode(photographBarcode(UPC, { defocus }))).toBe(UPC);
  });

  test('blurred magazines, whose codes start 977, are read as themselves or not at all', () => {
    const results = readShots('far out of focus', '977', 10);
    expect(results.filter((result) => result !== 'missed' && result !== 'right')).toEqual([]);
  });

  test.each([0, 1.2, 2, 2.8])(
    'a wrong check digit is not corrected with a blur of %d',
    (defocus) => {
      expect(readBarcode(photographBarcode('9780735200448', { defocus }))).toBeNull();
    },
  );

  test.each([90, 150, 230, 330])('a finger over two digits at x = %i gives nothing', (left) => {
    const image = photographBarcode(ISBN, { width: 480, modulePixels: 3.4, defocus: 1 });
    const covered = image.data.map((grey, i) =>
      i % 480 >= left && i % 480 < left + 48 ? 140 : grey,
    );
    expect(readBarcode({ ...image, data: covered })).toBeNull();
  });

  test('nothing is carried over from the frame before', () => {
    expect(readBarcode(photographBarcode(ISBN))).toBe(ISBN);
    expect(readBarcode(paint(560, 420, () => 128))).toBeNull();
  });

  test('random stripes give nothing, in a bounded number of steps', () => {
    for (let seed = 0; seed < 12; seed++) {
      const random = seededRandom(seed);
      const bars = Array.from({ length: 95 }, () => random() < 0.5);
      const steps = readBarcodeInSteps(
        paint(400, 160, (x) => (bars[Math.floor((x - 55) / 3)] ? 30 : 220)),
      );
      let [step, count] = [steps.next(), 0];
      for (; !step.done; count++) step = steps.next();
      expect(step.value).toBeNull();
      expect(count).toBeLessThanOrEqual(14);
    }
  });

  test.each([
    [0, 0],
    [1, 1],
    [1, 100],
    [3000, 2],
    [200, 200],
  ])('noise of %i by %i gives nothing', (width, height) => {
    const random = seededRandom(1);
    expect(readBarcode(paint(width, height, () => random() * 256))).toBeNull();
  });
});

describe('luminance', () => {
  test('keeps black and white, and weighs green most', () => {
    const rgba = Uint8Array.of(0, 0, 0, 255, 255, 255, 255, 255, 0, 255, 0, 255, 0, 0, 255, 255);
    expect([...luminanceFromRgba(rgba, 2, 2).data]).toEqual([0, 255, 149, 28]);
  });

  test('a crop skips row padding and can thin pixels out', () => {
    const plane = { ...paint(8, 4, (x, y) => 10 * y + x), width: 5, bytesPerRow: 8 };
    expect([...cropLuminance(plane, { x: 3, y: 1, width: 2, height: 2 }).data]).toEqual([
      13, 14, 23, 24,
    ]);
    expect([...cropLuminance(plane, { x: 1, y: 0, width: 4, height: 4 }, 2).data]).toEqual([
      1, 3, 21, 23,
    ]);
  });
});
