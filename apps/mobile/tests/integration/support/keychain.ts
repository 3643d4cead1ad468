import type * as Keychain from 'react-native-keychain';

const entries = new Map<string | undefined, { username: string; password: string }>();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export async function setGenericPassword(
  username: string,
  password: string,
  options?: Keychain.SetOptions,
) {
  entries.set(options?.service, { username, password });
  return { service: options?.service };
}

export async function getGenericPassword(options?: Keychain.GetOptions) {
  return entries.get(options?.service) ?? false;
}

export async function resetGenericPassword(options?: Keychain.BaseOptions) {
  return entries.delete(options?.service);
}
