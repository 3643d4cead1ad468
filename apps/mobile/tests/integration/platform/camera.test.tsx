import { act, render } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { CameraFeed } from '../../../src/platform/camera';
import { phone, resetPhone, sendFrame, sendSystemCode, startCamera } from '../support/visionCamera';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
beforeEach(resetPhone);

const NUMBERED = {
  width: 8,
  height: 16,
  data: Uint8Array.from({ length: 128 }, (_, i) => 10 * (i >> 3) + (i % 8)),
};
const region = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };

async function show(props = {}, frames = {}) {
  const [onState, onFrame] = [jest.fn(), jest.fn()];
  const request = { region, maxSide: 100, restMs: 0, onFrame, ...frames };
  await render(<CameraFeed active frames={request} onState={onState} {...props} />);
  return { onFrame, status: () => onState.mock.lastCall[0].status };
}

test('a frame is cropped to what lies behind the region, and then released', async () => {
  const { onFrame } = await show();
  await startCamera(300, 300);
  expect(await sendFrame(NUMBERED)).toHaveBeenCalledTimes(1);
  const [image] = onFrame.mock.lastCall;
  expect(image).toMatchObject({ width: 4, height: 2 });
  expect([...image.data]).toEqual([82, 83, 84, 85, 92, 93, 94, 95]);
  expect(phone.frames).toMatchObject({ pixelFormat: 'yuv', enablePhysicalBufferRotation: true });
});

test('frames are dropped, and still released, while one is being read and during the rest', async () => {
  let finish = () => {};
  const onFrame = jest.fn(() => new Promise<void>((resolve) => (finish = resolve)));
  await show({}, { onFrame, restMs: 60_000 });
  await startCamera(300, 300);
  await sendFrame(NUMBERED);
  expect(await sendFrame(NUMBERED)).toHaveBeenCalledTimes(1);
  await act(async () => finish());
  await sendFrame(NUMBERED);
  expect(onFrame).toHaveBeenCalledTimes(1);

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  await sendFrame(NUMBERED);
  later.mockRestore();
  expect(onFrame).toHaveBeenCalledTimes(2);
});

test.each([
  ['authorized', 'starting'],
  ['denied', 'denied'],
  // Android, after a first refusal.
  ['not-determined', 'denied'],
] as const)('a permission prompt that ends %s leaves the camera %s', async (answer, expected) => {
  Object.assign(phone, { permission: 'not-determined', answer });
  expect((await show()).status()).toBe(expected);
});

test('a phone with no back camera says so', async () => {
  phone.device = undefined;
  expect((await show()).status()).toBe('absent');
});

test('an error stops a camera that is starting, but not one that runs', async () => {
  const { status } = await show();
  await act(() => phone.props.onError?.(new Error('In use')));
  expect(status()).toBe('failed');
  await startCamera(300, 300);
  await act(() => phone.props.onError?.(new Error('Torch too hot')));
  expect(status()).toBe('ready');
});

test('the torch waits for the session, and the background stops both', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await show({ torch: true });
  expect(phone.props.torchMode).toBeUndefined();
  await startCamera(300, 300);
  expect(phone.props).toMatchObject({ torchMode: 'on', enableNativeTapToFocusGesture: true });
  await act(() => jest.mocked(AppState.addEventListener).mock.calls[0]![1]('background'));
  expect(phone.props).toMatchObject({ isActive: false, torchMode: undefined });
});

test.each([
  ['ios', [['inside']]],
  ['android', []],
] as const)('on %s, the system reader reports %j', async (os, expected) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  const onSystemBarcode = jest.fn();
  await show({ onSystemBarcode });
  await startCamera(300, 300);
  await sendSystemCode('inside', 140, 180);
  await sendSystemCode('on the next book', 140, 20);
  platform.restore();
  expect(onSystemBarcode.mock.calls).toEqual(expected);
});
