import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenVault } from './keychain.types';

const service = 'bookbox.refresh';

export const tokenVault: TokenVault = {
  usesCookie: false,
  async read(server) {
    const entry = await getGenericPassword({ service });
    return entry && entry.username === server ? entry.password : undefined;
  },
  async write(server, refreshToken) {
    // Left out of backups: two phones that share a rotating token would sign each other out.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(server, refreshToken, { service, accessible });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
