import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import {
  isScannedCode,
  VisionCamera,
  type CameraObjectOutput,
  type ScannedCode,
} from 'react-native-vision-camera';
import { useLatest } from './useLatest';

/** iOS's own barcode reader. Android has none without ML Kit. */
export function useSystemReader(
  enabled: boolean,
  onCode: (code: ScannedCode) => void,
): CameraObjectOutput | null {
  const latest = useLatest(onCode);
  const output = useMemo(
    () =>
      enabled && Platform.OS === 'ios'
        ? VisionCamera.createObjectOutput({ enabledObjectTypes: ['ean-13'] })
        : null,
    [enabled],
  );

  useEffect(() => {
    output?.setOnObjectsScannedCallback((objects) => {
      for (const code of objects.filter(isScannedCode)) latest.current(code);
    });
    return () => output?.setOnObjectsScannedCallback(undefined);
  }, [output, latest]);

  return output;
}
