import type { Sightings } from '@bookbox/rules';
import { useMemo } from 'react';
import { type CameraFeedProps, decodeBarcode, type ViewRegion } from '../../platform/camera';
import { useLatest } from '../../platform/camera/useLatest';

/** Wider than the guide that is drawn, so that a code on the guide's edge keeps its quiet zone. */
const READ_REGION: ViewRegion = { x: 0.02, y: 0.12, width: 0.96, height: 0.76 };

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
        onFrame: async (image) => see('own', latest.current && (await decodeBarcode(image))),
      },
      onSystemBarcode: (code) => see('system', code),
    };
  }, [latest, sightings]);
}
