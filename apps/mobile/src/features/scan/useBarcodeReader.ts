import { type LuminanceImage, readBarcodeInSteps } from '@bookbox/imaging';
import type { Sightings } from '@bookbox/rules';
import { useMemo } from 'react';
import type { CameraFeedProps, ViewRegion } from '../../platform/camera';
import { useLatest } from '../../platform/camera/useLatest';

/** Wider than the guide that is drawn, so that a code on the guide's edge keeps its quiet zone. */
const READ_REGION: ViewRegion = { x: 0.02, y: 0.12, width: 0.96, height: 0.76 };

const SLICE_MS = 12;
const STALE_MS = 700;

/** Decodes in slices, so that taps get through, and drops a hard frame for a fresh one. */
async function decode(image: LuminanceImage): Promise<string | null> {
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

/** The camera props that call `onCode` once for each barcode brought into view. */
export function useBarcodeReader(
  onCode: ((code: string) => void) | null,
  sightings: Sightings,
): Required<Pick<CameraFeedProps, 'frames' | 'onSystemBarcode'>> {
  const latest = useLatest(onCode);
  return useMemo(() => {
    const see = (reader: string, code: string | null): void => {
      if (code && latest.current && sightings.confirms(reader, code, Date.now()))
        latest.current(code);
    };
    return {
      frames: {
        region: READ_REGION,
        maxSide: 1440,
        restMs: 80,
        onFrame: async (image) => see('own', latest.current && (await decode(image))),
      },
      onSystemBarcode: (code) => see('system', code),
    };
  }, [latest, sightings]);
}
