require('react-native-gesture-handler/jestSetup');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => require('./keychain'));
jest.mock('../../../src/platform/notifier', () => require('./notifier'));
// Nothing is painted here, so a screen is whole as soon as it has rendered.
jest.mock('../../../src/state/afterPaint', () => ({
  afterPaint: (work) => void work(),
  useAfterPaint: require('react').useDeferredValue,
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));
jest.mock('book-page', () => ({ html: '<!doctype html>' }), { virtual: true });
jest.mock('react-native-blob-util', () => ({ fs: require('./blobUtil').fs }));
jest.mock('react-native-nitro-image', () => require('./nitroImage'));
jest.mock('react-native-vision-camera', () => require('./visionCamera').library);
require('../../../node_modules/@react-native-documents/picker/jest/build/jest/setup');
require('../../../src/locales/i18n');
