import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openOutside } from '../../../src/platform/outside';
import { PortalView } from '../../../src/platform/PortalView';

const mockDecided = jest.fn();
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (allowed: boolean) => mockDecided(allowed),
}));

const PORTAL = 'https://box.example/account';
const openURL = jest.mocked(Linking.openURL);
const send = (handler: string, nativeEvent: object) =>
  fireEvent(screen.getByTestId('portal'), handler, {
    nativeEvent,
    persist: () => {},
    isDefaultPrevented: () => false,
  });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test.each([
  [PORTAL, true],
  ['mailto:help@box.example?subject=Skip', true],
  ['http://box.example', false],
  ['tel:123', false],
])('openOutside(%s) is %s', async (url, opens) => {
  expect(await openOutside(url)).toBe(opens);
  expect(openURL.mock.calls).toEqual(opens ? [[url]] : []);
});

test('openOutside says so when there is no mail app', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  expect(await openOutside('mailto:help@box.example')).toBe(false);
});

test('the portal shows that it is loading, and keeps its cookies', async () => {
  await render(<PortalView url={PORTAL} />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByTestId('portal').props.incognito).toBeFalsy();
  await send('loadingFinish', { url: PORTAL });
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test.each([
  ['https://login.example/', true, 0],
  ['about:blank', true, 0],
  ['http://box.example/', false, 0],
  ['otherapp://open', false, 0],
  ['mailto:help@box.example', false, 1],
])('a link to %s loads: %s', async (url, loads, handedOut) => {
  await render(<PortalView url={PORTAL} />);
  await send('shouldStartLoadWithRequest', { url, lockIdentifier: 1, isTopFrame: true });
  expect(mockDecided.mock.calls).toEqual([[loads]]);
  expect(openURL).toHaveBeenCalledTimes(handedOut);
});

test.each(['loadingError', 'contentProcessDidTerminate'])('%s can be retried', async (failure) => {
  await render(<PortalView url={PORTAL} />);
  await send(failure, { code: -1009, description: 'Offline' });
  expect(screen.getByText(/The page did not load/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a page that is not https is never loaded', async () => {
  await render(<PortalView url="http://box.example" />);
  expect(screen.queryByTestId('portal')).toBeNull();
});
