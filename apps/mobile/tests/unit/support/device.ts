import type { Change, RecordKind, Row } from '@bookbox/schemas';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { attachCredentials, type ServerAccount } from '../../../src/api/engine/credentials';
import { Mirror } from '../../../src/api/engine/mirror';
import { Syncer } from '../../../src/api/engine/syncer';
import type { TokenVault } from '../../../src/platform/keychain.types';
import type { KeyValueStorage } from '../../../src/platform/storage.types';

function createMemoryStorage() {
  const rows = new Map<string, string>();
  const disk = { rows, isFull: false, written: 0 };
  const storage: KeyValueStorage = {
    read: async (keys) => keys.map((key) => rows.get(key) ?? null),
    async write(entries, guard) {
      if (disk.isFull) throw new Error('The disk is full');
      if (guard && (rows.get(guard[0]) ?? null) !== guard[1]) return false;
      for (const [key, text] of Object.entries(entries)) {
        // Through UTF-8, as in SQLite.
        rows.set(key, Buffer.from(text).toString());
        disk.written += text.length;
      }
      return true;
    },
    remove: async (keys) => keys.forEach((key) => rows.delete(key)),
    keys: async (prefix) => [...rows.keys()].filter((key) => key.startsWith(prefix)),
    watch: () => () => {},
  };
  return Object.assign(disk, storage);
}

interface Options {
  server: string;
  fetch(request: Request): Promise<Response>;
  now(): number;
  /** By default nothing is retried until the caller syncs again. */
  backoff?(failures: number): number;
}

/** A phone's disk and keychain, on which the app's real engine can be started again and again. */
export function createDevice({ server, fetch, now, backoff = () => 2 ** 30 }: Options) {
  const disk = createMemoryStorage();
  const rejections: unknown[] = [];
  const session = {
    identity: null as ServerAccount | null,
    token: undefined as string | undefined,
  };
  const vault: TokenVault = {
    usesCookie: false,
    read: async () => session.token,
    write: async (_server, token) => void (session.token = token),
    clear: async () => (session.token = undefined),
  };

  function connect() {
    const http = axios.create({
      adapter: 'fetch',
      env: { fetch: (input, init) => fetch(new Request(input, init)) },
    });
    const credentials = attachCredentials(http, vault, () => {
      session.identity = null;
      credentials.use(null);
    });
    credentials.use(session.identity);
    return { http, credentials };
  }

  return {
    disk,
    rejections,
    session,
    async signIn(email: string, code: string) {
      const { account } = await connect().credentials.verify(server, email, code);
      session.identity = { server, accountId: account.id };
    },
    /** Two that run at once are two browser tabs. */
    async start() {
      const { http } = connect();
      const mirror = new Mirror({ storage: disk, scope: 'account/', now, newId: randomUUID });
      const onRejected = (reasons: unknown[]) => rejections.push(...reasons);
      const syncer = new Syncer(mirror, { http, now, backoff, onRejected });
      await mirror.journal.catchUp();
      const state = mirror.state.getState;
      return {
        http,
        mirror,
        state,
        save: (...changes: Change[]) => mirror.save(changes),
        sync: () => syncer.run(),
        stop: () => syncer.stop(),
        rows: <K extends RecordKind>(kind: K) =>
          [...(state().tables[kind]?.values() ?? [])] as Row<K>[],
      };
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
export type RunningApp = Awaited<ReturnType<Device['start']>>;
