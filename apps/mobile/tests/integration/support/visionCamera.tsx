import type { LuminanceImage } from '@bookbox/imaging';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type * as Library from 'react-native-vision-camera';

type FramePlane = ReturnType<Library.Frame['getPlanes']>[number];

/** A phone's camera, which a test drives by hand through the library's own props and types. */
export const phone = {} as {
  permission: Library.PermissionStatus;
  answer: Library.PermissionStatus;
  device?: Partial<Library.CameraDevice>;
  props: Library.CameraViewProps;
  frames: Library.UseFrameOutputProps;
  onObjects?: (objects: Library.ScannedObject[]) => void;
};

export function resetPhone() {
  const device = { hasTorch: true, supportsFocusMetering: true };
  Object.assign(phone, { permission: 'authorized', device, onObjects: undefined });
}
resetPhone();

export const photoOutput = {
  capturePhoto: jest.fn() as jest.MockedFunction<Library.CameraPhotoOutput['capturePhoto']>,
};

const objectOutput: Partial<Library.CameraObjectOutput> = {
  setOnObjectsScannedCallback: (callback) => void (phone.onObjects = callback),
};
const frameOutput = {};
const requestPermission = async () => (phone.permission = phone.answer) === 'authorized';

export const library = {
  Camera(props: Library.CameraViewProps) {
    phone.props = props;
    useImperativeHandle(props.ref as Ref<Partial<Library.CameraRef>>, () => ({
      convertScannedObjectCoordinatesToViewCoordinates: (object) => object,
    }));
    return <View testID="camera" onLayout={props.onLayout} />;
  },
  CommonResolutions: jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions')
    .CommonResolutions,
  isScannedCode: jest.requireActual('react-native-vision-camera/src/isScannedObject').isScannedCode,
  VisionCamera: { createObjectOutput: () => objectOutput, createPhotoOutput: () => photoOutput },
  useCameraDevice: () => phone.device,
  useCameraPermission: (): ReturnType<typeof Library.useCameraPermission> => ({
    status: phone.permission,
    hasPermission: phone.permission === 'authorized',
    canRequestPermission: phone.permission === 'not-determined',
    requestPermission,
  }),
  useFrameOutput: (props: Library.UseFrameOutputProps) => ((phone.frames = props), frameOutput),
};

export async function startCamera(width: number, height: number) {
  await fireEvent(screen.getByTestId('camera'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
  await act(() => phone.props.onStarted?.());
}

/** Sends a frame as Android does: rows padded, and the padding counted in the plane's width. */
export async function sendFrame({ data, width, height }: LuminanceImage) {
  const bytesPerRow = width + 24;
  const padded = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y++)
    padded.set(data.subarray(y * width, (y + 1) * width), y * bytesPerRow);
  const plane: Partial<FramePlane> = {
    width: bytesPerRow,
    height,
    bytesPerRow,
    getPixelBuffer: () => padded.buffer,
  };
  const dispose = jest.fn(() => padded.fill(0));
  const frame: Partial<Library.Frame> = {
    width,
    height,
    getPlanes: () => [plane as FramePlane],
    dispose,
  };
  await act(async () => {
    phone.frames.onFrame?.(frame as Library.Frame);
    await new Promise((resume) => setTimeout(resume, 0));
  });
  return dispose;
}

export async function sendSystemCode(value: string, x: number, y: number) {
  const code: Partial<Library.ScannedCode> = {
    type: 'ean-13',
    value,
    boundingBox: { x, y, width: 20, height: 10 },
  };
  await act(async () => phone.onObjects?.([code as Library.ScannedCode]));
}
