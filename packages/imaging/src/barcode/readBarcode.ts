import type { LuminanceImage } from '../luminance';
import { locateStripes } from './locate';
import { readBlurredLine, readSharpLine } from './readScanline';
import { takeScanline, type Band, type Scanline } from './scanline';
import { BOOK_LEAD, UPC_LEAD } from './search';

const BANDS: Band[] = [
  { offset: 0, thickness: 0.15, slant: 0 },
  { offset: -0.22, thickness: 0.1, slant: 0 },
  { offset: 0.22, thickness: 0.1, slant: 0 },
  { offset: 0.08, thickness: 0.4, slant: 0 },
  { offset: -0.38, thickness: 0.06, slant: 0 },
  { offset: 0.38, thickness: 0.06, slant: 0 },
  { offset: 0, thickness: 0.1, slant: 0.5 },
  { offset: 0, thickness: 0.1, slant: -0.5 },
];

const THOROUGH_LINES = 4;
const FIRST_BANDS = BANDS.slice(0, 3);

/** One scanline this sure is believed. Below it, a second scanline must agree. */
const SURE = 1.6;

/** At most 14 scanlines a frame, the likeliest first. */
function* scanlines(image: LuminanceImage): Generator<Scanline> {
  const reach = Math.max(1, Math.round(Math.sqrt(image.width * image.height) / 400));
  const [first, second] = locateStripes(image, reach);
  if (first) for (const band of BANDS) yield takeScanline(image, first, band);
  if (second) for (const band of FIRST_BANDS) yield takeScanline(image, second, band);
  // Very fine bars, or very blurred ones, show only at another scale.
  const [third] = locateStripes(image, reach > 1 ? Math.floor(reach / 2) : 3);
  if (third) for (const band of FIRST_BANDS) yield takeScanline(image, third, band);
}

/**
 * `readBarcode`, pausing after each scanline so that a phone can answer taps in between. Each pause
 * yields the answer so far.
 */
export function* readBarcodeInSteps(
  image: LuminanceImage,
): Generator<string | null, string | null> {
  const seen = new Set<string>();
  let otherProduct: string | null = null;
  let lines = 0;
  for (const line of scanlines(image)) {
    let verdict = readSharpLine(line, otherProduct);
    if (!otherProduct) {
      verdict ??= readBlurredLine(line, { lead: BOOK_LEAD, thorough: lines < THOROUGH_LINES });
      if (lines++ < 2) verdict ??= readBlurredLine(line, { lead: UPC_LEAD, thorough: false });
    }
    if (verdict && verdict.confidence >= 1) {
      const { code, confidence } = verdict;
      if (confidence >= SURE || seen.has(code)) {
        if (/^97[89]/.test(code)) return code;
        // Some covers carry a shop's code beside the book's own.
        otherProduct = code;
      }
      seen.add(code);
    }
    yield otherProduct;
  }
  return otherProduct;
}

/** The 13 digits of the EAN-13 or UPC-A in a frame, a book's for preference. Null if in doubt. */
export function readBarcode(image: LuminanceImage): string | null {
  const steps = readBarcodeInSteps(image);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
