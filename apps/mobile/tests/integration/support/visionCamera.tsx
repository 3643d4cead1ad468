import { useEffect } from 'react';
import { View } from 'react-native';
import type { CameraPhotoOutput, CameraViewProps } from 'react-native-vision-camera';

/** react-native-vision-camera, with a back camera that is allowed and starts at once. */
export function Camera({ onStarted, onLayout }: CameraViewProps) {
  useEffect(() => onStarted?.(), []);
  return <View testID="camera" onLayout={onLayout} />;
}

export const photoOutput = {
  capturePhoto: jest.fn() as jest.MockedFunction<CameraPhotoOutput['capturePhoto']>,
};

export const VisionCamera = {
  createPhotoOutput: () => photoOutput,
  createObjectOutput: () => ({ setOnObjectsScannedCallback() {} }),
};
export const CommonResolutions = {};
export const useCameraDevice = () => ({ hasTorch: false });
export const useCameraPermission = jest.fn(() => ({
  hasPermission: true,
  canRequestPermission: false,
}));
export const useFrameOutput = jest.fn(() => ({}));
