import { type LuminanceImage, readBarcodeInSteps } from '@bookbox/imaging';

const SLICE_MS = 12;
const STALE_MS = 700;

/** Decodes in slices, so that taps get through, and drops a hard frame for a fresh one. */
export async function decodeBarcode(image: LuminanceImage): Promise<string | null> {
  const steps = readBarcodeInSteps(image);
  const startedAt = Date.now();
  for (let sliceAt = startedAt; ;) {
    const step = steps.next();
    if (step.done || Date.now() - startedAt > STALE_MS) return step.value;
    if (Date.now() - sliceAt < SLICE_MS) continue;
    await new Promise<void>((resume) => setTimeout(resume, 0));
    sliceAt = Date.now();
  }
}
