import { type IssuedTokens, tokensSchema } from '@bookbox/schemas';
import { type AxiosInstance, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import type { TokenVault } from '../../platform/keychain.types';
import { apiStatus, isFinalRefusal } from './failures';

export interface ServerAccount {
  server: string;
  accountId: string;
}

interface Login extends ServerAccount {
  accessToken?: string;
  renewal?: Promise<string>;
}

type Request = InternalAxiosRequestConfig & { login?: Login; isRetry?: boolean };

export interface TokenKeeper {
  /** From now on requests go to this server as this account. With null they fail. */
  use(identity: ServerAccount | null, accessToken?: string): void;
  /** Exchanges a one-time code for tokens, and keeps the refresh token. */
  verify(server: string, email: string, code: string): Promise<IssuedTokens>;
  /** Forgets the refresh token, and tells the server if it can be reached. */
  revoke(server: string): Promise<void>;
}

/** Puts the bearer token on every request. `onRefused` runs when the server ends the session. */
export function attachCredentials(
  http: AxiosInstance,
  vault: TokenVault,
  onRefused: () => void,
): TokenKeeper {
  let current: Login | null = null;

  async function renew(login: Login): Promise<string> {
    const { server } = login;
    const body = { refreshToken: await vault.read(server) };
    const reply = await http.post('/auth/refresh', body, { baseURL: server }).catch((error) => {
      // Only the server's own 401 ends a session, and no other failure may pass for its verdict
      // on the request that is waiting.
      const status = apiStatus(error);
      if (status === 401 && login === current) onRefused();
      throw isFinalRefusal(error) ? new Error(error.message) : error;
    });
    const { accessToken, refreshToken, account } = tokensSchema.parse(reply.data);
    // Tabs share the cookie, and another one may have signed in as someone else.
    if (login === current && account.id !== login.accountId) onRefused();
    if (login !== current) throw new CanceledError();
    if (refreshToken) await vault.write(server, refreshToken);
    return (login.accessToken = accessToken);
  }

  async function accessTokenOf(login: Login): Promise<string> {
    if (login.accessToken) return login.accessToken;
    return (login.renewal ??= renew(login).finally(() => (login.renewal = undefined)));
  }

  http.interceptors.request.use(async (request: Request) => {
    if (request.url?.startsWith('/auth/')) return request;
    const login = current;
    if (!login) throw new CanceledError();
    request.login = login;
    request.baseURL = login.server;
    request.headers.Authorization = `Bearer ${await accessTokenOf(login)}`;
    return request;
  });

  http.interceptors.response.use(undefined, (error) => {
    const request: Request | undefined = error.config;
    const login = request?.login;
    if (apiStatus(error) !== 401 || login !== current || !request || request.isRetry) throw error;
    const isLatestToken = request.headers.Authorization === `Bearer ${login.accessToken}`;
    if (isLatestToken) login.accessToken = undefined;
    return http.request({ ...request, login: undefined, isRetry: true } as Request);
  });

  return {
    use(identity, accessToken) {
      current = identity && { ...identity, accessToken };
    },
    async verify(server, email, code) {
      const body = { email, code, cookie: vault.usesCookie };
      const { data } = await http.post('/auth/verify', body, { baseURL: server });
      const tokens = tokensSchema.parse(data);
      if (tokens.refreshToken) await vault.write(server, tokens.refreshToken);
      return tokens;
    },
    async revoke(server) {
      const refreshToken = await vault.read(server);
      await vault.clear();
      await http.post('/auth/logout', { refreshToken }, { baseURL: server }).catch(() => {});
    },
  };
}
