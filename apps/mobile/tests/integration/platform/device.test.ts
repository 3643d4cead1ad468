import type { Spec as StorageSpec } from '@react-native-async-storage/async-storage/src/native-module/NativeAsyncStorage';
import type { Spec as KeychainSpec } from 'react-native-keychain/src/NativeKeychainManager';
import { serverAddressSchema } from '../../../src/features/session/serverAddress';

jest.unmock('@react-native-async-storage/async-storage');
jest.unmock('@react-native-community/netinfo');
jest.unmock('react-native-get-random-values');
jest.unmock('react-native-keychain');

/** An adapter on its library's own JavaScript, with only the native modules replaced. */
function load(adapter: string, nativeModules: object) {
  jest.resetModules();
  Object.assign(require('react-native').NativeModules, nativeModules);
  return require(`../../../src/platform/${adapter}`);
}

afterEach(() => jest.restoreAllMocks());

test('the refresh token is kept for this device only, and given only to its own server', async () => {
  let entry;
  const native = {
    getConstants: () => ({}),
    setGenericPasswordForOptions: jest.fn(async (_options, username, password) => {
      return (entry = { username, password, service: 'bookbox.refresh', storage: 'keychain' });
    }),
    getGenericPasswordForOptions: async () => entry ?? false,
    resetGenericPasswordForOptions: async () => ((entry = undefined), true),
  } satisfies Partial<KeychainSpec>;
  const { tokenVault } = load('keychain', { RNKeychainManager: native });

  await tokenVault.write('https://books.test', 'token');
  expect(native.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
  expect(await tokenVault.read('https://books.test')).toBe('token');
  expect(await tokenVault.read('https://other.test')).toBeUndefined();
  await tokenVault.clear();
  expect(await tokenVault.read('https://books.test')).toBeUndefined();
});

test('storage writes in one call, and keeps each query under SQLite’s 999 variables', async () => {
  const rows = new Map<string, string | null>();
  const query = (keys: string[]) => {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return keys.filter((key) => rows.has(key));
  };
  const native = {
    setValues: jest.fn(async (_name, values) => {
      for (const { key, value } of values) rows.set(key, value);
      return values;
    }),
    getValues: async (_name, keys) => query(keys).map((key) => ({ key, value: rows.get(key) })),
    removeValues: async (_name, keys) => query(keys).forEach((key) => rows.delete(key)),
    getKeys: async () => [...rows.keys()],
  } satisfies Partial<StorageSpec>;
  const { deviceStorage } = load('storage', { RNAsyncStorage: native });

  const keys = Array.from({ length: 1200 }, (_, index) => `part/${index}`);
  await deviceStorage.write({ ...Object.fromEntries(keys.map((key) => [key, key])), head: '1' });
  expect(native.setValues).toHaveBeenCalledTimes(1);
  expect(await deviceStorage.read(['missing', ...keys])).toEqual([null, ...keys]);
  await deviceStorage.remove(await deviceStorage.keys('part/'));
  expect(await deviceStorage.keys('')).toEqual(['head']);
});

test('ids come from the system’s random bytes on an engine that has no crypto', () => {
  const crypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  globalThis.RN$Bridgeless = true;
  try {
    const getRandomBase64 = (length: number) => Buffer.alloc(length, 0x11).toString('base64');
    const { randomId } = load('randomId', { RNGetRandomValues: { getRandomBase64 } });
    expect(randomId()).toBe('11111111-1111-4111-9111-111111111111');
  } finally {
    Object.defineProperty(globalThis, 'crypto', crypto);
    delete globalThis.RN$Bridgeless;
  }
});

test('ids stay whole and distinct past one batch of random bytes', () => {
  const { randomId } = load('randomId', {});
  const ids = Array.from({ length: 1000 }, randomId);
  expect(new Set(ids.filter((id) => /^[\da-f-]{36}$/.test(id))).size).toBe(1000);
});

test('the network is judged by our own server, and no other host is asked, even once stopped', async () => {
  jest.useFakeTimers();
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No route'));
  const { watchNetwork } = load('network', {
    RNCNetInfo: {
      configure: () => {},
      addListener: () => {},
      removeListeners: () => {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
    },
  });
  const online = jest.fn();
  const stop = watchNetwork('https://books.test', online);
  await jest.advanceTimersByTimeAsync(1000);
  expect(online).toHaveBeenLastCalledWith(false);
  fetch.mockResolvedValue(new Response());
  await jest.advanceTimersByTimeAsync(10_000);
  expect(online).toHaveBeenLastCalledWith(true);

  stop();
  await jest.advanceTimersByTimeAsync(300_000);
  jest.useRealTimers();
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://books.test/health']),
  );
});

test('the zone is read afresh after a journey', () => {
  const { deviceZone } = load('zone', {});
  const options = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  for (const timeZone of ['Europe/London', 'Asia/Calcutta']) {
    options.mockReturnValue({ timeZone });
    expect(deviceZone()).toBe(timeZone);
  }
});

test('a zone given as an abbreviation is worked out from the clock instead', () => {
  const { deviceZone } = load('zone', {});
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone: 'EST' });
  const { zoneRules } = require('@bookbox/schemas');
  for (const date of [new Date('2027-01-15'), new Date('2027-07-15')]) {
    expect(zoneRules(deviceZone()).utcOffset(date.getTime())).toBeCloseTo(date.getTimezoneOffset());
  }
});

test('a release build explains that it needs https', () => {
  expect(serverAddressSchema.parse('http://10.0.2.2:3000')).toBe('http://10.0.2.2:3000');
  jest.replaceProperty(globalThis, '__DEV__', false);
  expect(serverAddressSchema.parse('books.test')).toBe('https://books.test');
  expect(serverAddressSchema.safeParse('http://books.test').error?.message).toMatch(
    /only over https/,
  );
});
