import { type Account, type Change, type SharedKind, sharedSchemas } from '@bookbox/schemas';
import { act } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '../../../src/api/http';
import { queryClient } from '../../../src/api/queryClient';
import { saveChanges } from '../../../src/api/records';
import { eraseDeviceData, signInWithCode } from '../../../src/api/session';
import { syncNow } from '../../../src/api/sync';
import { useToastMessages } from '../../../src/state/toasts';

// A timer that waits to collect an unused query would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

export const READER: Account = {
  id: 'reader',
  email: 'reader@example.com',
  role: 'collector',
  isMember: false,
  memberUntil: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

type Replies = Record<string, (request: InternalAxiosRequestConfig) => unknown>;

interface Options {
  account?: Partial<Account>;
  catalog?: { [K in SharedKind]?: ({ id: string } & Record<string, unknown>)[] };
  /** JSON replies by "METHOD /path". Any other request fails as if there were no network. */
  replies?: Replies;
}

/** Answers what it takes to sign in and pull once. Pushes fail, so edits stay in the queue. */
export function answerRequests({ account: standing, catalog = {}, replies }: Options = {}) {
  const account = { ...READER, ...standing };
  const tokens = { accessToken: 'access', refreshToken: 'refresh', account };
  const records = Object.fromEntries(
    Object.entries(catalog).map(([kind, rows]) => [
      kind,
      rows.map((row) => ({ id: row.id, ...sharedSchemas[kind as SharedKind].parse(row) })),
    ]),
  );
  const page = { cursor: '1', more: false, reset: false, time: 0, account, records, deleted: {} };
  const routes: Replies = {
    'POST /auth/code': () => ({ delivery: 'smtp' }),
    'POST /auth/verify': () => tokens,
    'POST /auth/refresh': () => tokens,
    'GET /sync/changes': () => page,
    ...replies,
  };
  http.defaults.adapter = async (config) => {
    const reply = routes[`${config.method?.toUpperCase()} ${config.url}`];
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    return { status: 200, statusText: 'OK', headers: {}, config, data: await reply(config) };
  };
}

/** Signs in with these records on the device. Check the outcome with `readRecords`. */
export async function signInWith(changes: Change[] = [], options?: Options) {
  answerRequests(options);
  await signInWithCode('https://books.test', READER.email, '123456');
  await syncNow();
  if (!(await saveChanges(changes))) throw new Error(useToastMessages.getState().messages[0]?.text);
  await syncNow();
}

afterEach(() =>
  act(async () => {
    await eraseDeviceData();
    useToastMessages.setState({ messages: [] });
  }),
);
