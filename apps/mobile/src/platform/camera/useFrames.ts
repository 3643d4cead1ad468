import { cropLuminance } from '@bookbox/imaging';
import { useCallback, useEffect, useState } from 'react';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { frameCrop } from './frameCrop';
import type { FrameRequest, ViewRegion, ViewSize } from './types';
import { useLatest } from './useLatest';

interface Crop {
  view: ViewSize;
  region: ViewRegion;
  maxSide: number;
}

const ignore = (): void => {};

/** Crops frames on the camera's thread and hands them to the JS thread one at a time. */
export function useFrames(
  request: FrameRequest | undefined,
  view: ViewSize | null,
): CameraFrameOutput {
  const latest = useLatest(request);
  const [wanted] = useState(() => createSynchronizable<Crop | null>(null));
  const [dueAt] = useState(() => createSynchronizable(0));
  const region = request?.region;
  const maxSide = request?.maxSide;

  useEffect(() => {
    wanted.setBlocking(view && region && maxSide ? { view, region, maxSide } : null);
  }, [wanted, view, region, maxSide]);

  const deliver = useCallback(
    async (pixels: ArrayBuffer, width: number, height: number) => {
      try {
        await latest.current?.onFrame({ data: new Uint8Array(pixels), width, height });
      } finally {
        dueAt.setBlocking(Date.now() + (latest.current?.restMs ?? 0));
      }
    },
    [latest, dueAt],
  );

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (Date.now() < dueAt.getBlocking()) return;
        const crop = wanted.getBlocking();
        const plane = crop && frame.getPlanes()[0];
        if (!crop || !plane) return;
        // On Android a plane's own width includes the row padding.
        const size = { width: frame.width, height: frame.height };
        const rect = frameCrop(size, crop.view, crop.region);
        const image = cropLuminance(
          { ...size, data: new Uint8Array(plane.getPixelBuffer()), bytesPerRow: plane.bytesPerRow },
          rect,
          Math.ceil(Math.max(rect.width, rect.height) / crop.maxSide),
        );
        dueAt.setBlocking(Infinity);
        scheduleOnRN(deliver, image.data.buffer as ArrayBuffer, image.width, image.height);
      } finally {
        frame.dispose();
      }
    },
    [wanted, dueAt, deliver],
  );

  return useFrameOutput({
    // At the closest a phone can focus, a lower resolution leaves under two pixels to a bar.
    targetResolution: CommonResolutions.FHD_4_3,
    pixelFormat: 'yuv',
    // The camera pipeline turns a frame far faster than JavaScript could.
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: ignore,
  });
}
