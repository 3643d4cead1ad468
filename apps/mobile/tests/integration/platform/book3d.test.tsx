import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import { Turntable } from '../../../src/features/viewer/Turntable';
import { BookCanvas } from '../../../src/platform/book3d/BookCanvas';

const NO_PHOTOS = { front: null, foreEdge: null, back: null, spine: null, top: null, bottom: null };
const SCENE = {
  ...NO_PHOTOS,
  foreEdge: 'data:image/jpeg;base64,AA==',
  width: 0.7,
  depth: 0.2,
  yaw: 0,
  pitch: 0,
};

const inject = jest.spyOn(Commands, 'injectJavaScript').mockImplementation(() => {});
/** What the page has been given, by running each script as it would. */
const shown = () =>
  inject.mock.calls.map(([, script]) =>
    new Function('showBook', `return ${script}`)((changes) => changes),
  );
const send = (handler: string) =>
  fireEvent(screen.getByTestId('book-page'), handler, {
    nativeEvent: { url: 'about:blank' },
    persist: () => {},
    isDefaultPrevented: () => false,
  });
const canvas = (changes = {}, onFailure = () => {}) => (
  <BookCanvas scene={{ ...SCENE, ...changes }} onFailure={onFailure} />
);

beforeEach(() => {
  inject.mockClear();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('the page gets the whole book once it has loaded, and then only what changes', async () => {
  await render(canvas());
  await screen.rerender(canvas({ yaw: 10 }));
  expect(shown()).toEqual([]);

  await send('loadingFinish');
  await screen.rerender(canvas({ yaw: 10 }));
  await screen.rerender(canvas({ yaw: 20 }));
  await screen.rerender(canvas({ yaw: 20, foreEdge: null }));
  expect(shown()).toEqual([{ ...SCENE, yaw: 10 }, { yaw: 20 }, { foreEdge: null }]);
});

test('a page that loads again gets the whole book again', async () => {
  await render(canvas());
  await send('loadingFinish');
  await send('loadingFinish');
  expect(shown()).toEqual([SCENE, SCENE]);
});

test.each(['message', 'loadingError', 'contentProcessDidTerminate'])(
  '%s is a failure',
  async (event) => {
    const onFailure = jest.fn();
    await render(canvas({}, onFailure));
    await send(event);
    expect(onFailure).toHaveBeenCalledTimes(1);
  },
);

test('a drag over the web view turns the book', async () => {
  const onTurn = jest.fn();
  await render(
    <GestureHandlerRootView>
      <Turntable scene={SCENE} onTurn={onTurn} onFailure={() => {}} />
    </GestureHandlerRootView>,
  );
  await act(() =>
    fireGestureHandler(getByGestureTestId('turn'), [
      {},
      {},
      { translationX: -100, translationY: 50 },
    ]),
  );
  const total = (axis: string) => onTurn.mock.calls.reduce((sum, [by]) => sum + by[axis], 0);
  expect([total('yaw'), total('pitch')]).toEqual([-60, 30]);
});
