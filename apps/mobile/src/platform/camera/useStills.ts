import { useImperativeHandle, useMemo, type Ref } from 'react';
import {
  CommonResolutions,
  VisionCamera,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import { pixelsOf, redrawn } from '../photos/imagePixels';
import { STILL_SIDE } from '../photos/types';
import { frameCrop, WHOLE_VIEW } from './frameCrop';
import type { Shutter, ViewSize } from './types';

/** The output for stills, which a feed without a shutter does without. */
export function useStills(
  shutter: Ref<Shutter> | undefined,
  view: ViewSize | null,
): CameraPhotoOutput | null {
  const isWanted = shutter !== undefined;
  const output = useMemo(
    () =>
      isWanted
        ? VisionCamera.createPhotoOutput({
            targetResolution: CommonResolutions.UHD_4_3,
            containerFormat: 'jpeg',
            quality: 0.9,
            qualityPrioritization: 'balanced',
          })
        : null,
    [isWanted],
  );

  useImperativeHandle(shutter, () => ({
    async take() {
      // A flash would glare on foil and on a glossy jacket.
      const photo = await output!.capturePhoto({ flashMode: 'off' }, {});
      try {
        const image = await redrawn(await photo.toImageAsync(), STILL_SIDE);
        const { x, y, width, height } = frameCrop(image, view ?? image, WHOLE_VIEW);
        return await pixelsOf(await image.cropAsync(x, y, x + width, y + height));
      } finally {
        photo.dispose();
      }
    },
  }));
  return output;
}
