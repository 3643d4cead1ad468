export interface TokenVault {
  /** The server keeps the refresh token in an HttpOnly cookie, where no script can read it. */
  usesCookie: boolean;
  read(server: string): Promise<string | undefined>;
  write(server: string, refreshToken: string): Promise<void>;
  clear(): Promise<void>;
}
