import { findCorners, type Pixels, straighten } from '@bookbox/imaging';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { Photo } from 'react-native-vision-camera';
import { makeScene } from '../../../../../packages/imaging/tests/support/scenes';
import { CameraFeed, type Shutter } from '../../../src/platform/camera';
import { photoFiles } from '../../../src/platform/photos/files';
import { pixelsOf } from '../../../src/platform/photos/imagePixels';
import { choosePicture, encodeJpeg } from '../../../src/platform/photos/pictures';
import { pixelWork } from '../../../src/platform/photos/pixelWork';
import { nativeImage } from '../support/nitroImage';
import { photoOutput } from '../support/visionCamera';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-worklets', () => require('../support/worklets').workerRuntimes);
afterEach(() => jest.restoreAllMocks());

/** Each pixel's red and green say where it began. */
const numbered = (x: number, y: number) => [x, y, 9];
const firstPixel = ({ data }: Pixels) => [...data.slice(0, 3)];

/** A JPEG's opening bytes, with nothing but an EXIF orientation. */
function taggedJpeg(orientation: number) {
  const tiff = `4d4d002a000000080001011200030000000100 0${orientation}000000000000`.replace(
    ' ',
    '',
  );
  return Buffer.from(`ffd8ffe10022457869660000${tiff}ffd9`, 'hex').toString('base64');
}

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGBX'] as const)(
  '%s pixels become RGBA',
  async (format) => {
    const { data } = await pixelsOf(nativeImage(2, 1, (x) => [x + 1, 20, 30], format));
    expect([...data]).toEqual([1, 20, 30, 255, 2, 20, 30, 255]);
  },
);

test('a still is what the preview showed, and its native photo is released', async () => {
  const photo: Partial<Photo> = {
    toImageAsync: async () => nativeImage(90, 120, numbered),
    dispose: jest.fn(),
  };
  photoOutput.capturePhoto.mockResolvedValue(photo as Photo);
  const shutter = createRef<Shutter>();
  await render(<CameraFeed active shutter={shutter} onState={() => {}} />);
  await fireEvent(screen.getByTestId('camera'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 600 } },
  });

  const still = await shutter.current!.take();
  expect(still).toMatchObject({ width: 60, height: 120 });
  expect(firstPixel(still)).toEqual([15, 0, 9]);
  expect(photo.dispose).toHaveBeenCalled();
});

test.each([
  ['android', 1, [0, 0]],
  ['android', 2, [3, 0]],
  ['android', 3, [3, 1]],
  ['android', 4, [0, 1]],
  ['android', 5, [0, 0]],
  ['android', 6, [0, 1]],
  ['android', 7, [3, 1]],
  ['android', 8, [3, 0]],
  ['ios', 6, [0, 0]],
] as const)(
  'on %s, a chosen picture of orientation %d is righted once',
  async (os, tag, topLeft) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ base64: taggedJpeg(tag) }] });
    jest.mocked(Images).loadFromEncodedImageDataAsync = async () => nativeImage(4, 2, numbered);
    const picture = (await choosePicture())!;
    expect(firstPixel(picture)).toEqual([...topLeft, 9]);
    expect(picture.width).toBe(os === 'android' && tag > 4 ? 2 : 4);
  },
);

test('cancelling the picker is not a failure, but its error is', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });
  expect(await choosePicture()).toBeNull();
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'No' });
  await expect(choosePicture()).rejects.toThrow('No');
});

test('a picture is encoded as JPEG within the side asked for', async () => {
  const bytes = await encodeJpeg(await pixelsOf(nativeImage(40, 60, numbered)), 30);
  expect(Buffer.from(bytes).toString()).toBe('jpg 20x30');
});

test('files keep their bytes, apart for each account', async () => {
  const [ada, bea] = [photoFiles('ada'), photoFiles('bea')];
  await ada.write('a.jpg', Uint8Array.of(1).buffer);
  await ada.write('a.jpg', Uint8Array.of(0, 255, 128, 7).buffer);
  expect([...new Uint8Array((await ada.read('a.jpg'))!)]).toEqual([0, 255, 128, 7]);
  expect(await ada.uriOf('a.jpg')).toBe('file:///My%20Documents/photos-ada/a.jpg');
  expect([await bea.read('a.jpg'), await bea.uriOf('a.jpg'), await bea.list()]).toEqual([
    null,
    null,
    [],
  ]);
  await bea.removeAll();
  expect(await ada.list()).toMatchObject([{ name: 'a.jpg' }]);
});

test('edges are found and straightened alike on a worklet runtime', async () => {
  const { image, corners } = makeScene('perspective', 1);
  const found = await pixelWork.findCorners(image);
  expect([...found!.flat()]).toEqual(findCorners(image)!.flat());
  const flat = await pixelWork.straighten(image, corners, 20);
  expect([...flat.data]).toEqual([...straighten(image, corners, 20).data]);
});
