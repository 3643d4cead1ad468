import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Vibration } from 'react-native';
import { photographBarcode } from '../../../../packages/imaging/tests/support/barcodeFrames';
import { queryClient } from '../../src/api/queryClient';
import { useScanBatch } from '../../src/features/scan/batchStore';
import { deviceStorage } from '../../src/platform/storage';
import { ScanScreen } from '../../src/screens/scan/ScanScreen';
import { SMALL_LIBRARY } from '../e2e/support/books';
import { signInWith } from './support/account';
import { phone, resetPhone, sendFrame, sendSystemCode, startCamera } from './support/visionCamera';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
beforeEach(resetPhone);

const OWNED = '9780316000017';
const Stack = createNativeStackNavigator();
const buzz = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

async function openScan() {
  buzz.mockClear();
  await signInWith(SMALL_LIBRARY);
  await render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Scan" component={ScanScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  if (phone.permission === 'authorized') await startCamera(400, 300);
}

async function hold(code: string, frames: number) {
  for (let frame = 0; frame < frames; frame++) await sendSystemCode(code, 190, 145);
}

test('the phone’s frames are decoded, and an owned book is recognised with no server', async () => {
  await openScan();
  const image = photographBarcode(OWNED, { defocus: 1.5 });
  await waitFor(
    async () => {
      await sendFrame(image);
      expect(buzz).toHaveBeenCalled();
    },
    { timeout: 30_000 },
  );
  expect(await screen.findByText('You already own 2 copies of this book')).toBeTruthy();
});

test('a code counts from its second frame, and buzzes once however long it is held', async () => {
  await openScan();
  await fireEvent.press(screen.getByRole('radio', { name: 'Many books' }));
  await hold(OWNED, 1);
  expect(useScanBatch.getState().books).toEqual([]);
  await hold(OWNED, 10);
  await waitFor(() => expect(buzz).toHaveBeenCalledTimes(1));
  expect(useScanBatch.getState().books).toMatchObject([{ isbn: OWNED }]);
});

test('a scan that cannot be written down does not buzz, and says why', async () => {
  await openScan();
  await fireEvent.press(screen.getByRole('radio', { name: 'Many books' }));
  const write = jest.spyOn(deviceStorage, 'write').mockRejectedValue(new Error('Disk full'));
  await hold(OWNED, 2);
  expect(await screen.findByText(/not saved/i)).toBeTruthy();
  write.mockRestore();
  expect(buzz).not.toHaveBeenCalled();
  expect(useScanBatch.getState().books).toEqual([]);
});

test('a paperback’s UPC asks for the ISBN inside the cover', async () => {
  await openScan();
  await hold('0078073003501', 2);
  expect(screen.getByText(/scan the ISBN inside the cover/)).toBeTruthy();
  expect(buzz).not.toHaveBeenCalled();
});

test('the torch is a switch', async () => {
  await openScan();
  await fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  expect(phone.props.torchMode).toBe('on');
});

test('denied, it links to Settings, and an ISBN ending in X can be typed on a number pad', async () => {
  phone.permission = 'denied';
  await openScan();
  await fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  await fireEvent.press(screen.getByRole('button', { name: 'Type the ISBN' }));
  await fireEvent.changeText(screen.getByLabelText('ISBN'), '014023666');
  await fireEvent.press(screen.getByRole('button', { name: 'Ends in X' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Look it up' }));
  expect(await screen.findByText('Title to follow')).toBeTruthy();
  expect(screen.getByText('ISBN 9780140236668')).toBeTruthy();
});
