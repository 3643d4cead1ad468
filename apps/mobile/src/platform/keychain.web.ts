import type { TokenVault } from './keychain.types';

export const tokenVault: TokenVault = {
  usesCookie: true,
  read: async () => undefined,
  write: async () => {},
  clear: async () => {},
};
