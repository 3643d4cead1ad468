import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface TokenVault {
  /** The server keeps the refresh token in an HttpOnly cookie, where no script can read it. */
  usesCookie: boolean;
  read(server: string): Promise<string | undefined>;
  write(server: string, refreshToken: string): Promise<void>;
  clear(): Promise<void>;
}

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
