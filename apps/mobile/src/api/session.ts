import { codeReplySchema } from '@bookbox/schemas';
import { create } from 'zustand';
import { resetAddressBar } from '../platform/addressBar';
import { tokenVault } from '../platform/keychain';
import { FIXED_SERVER } from '../platform/serverAddress';
import { deviceStorage } from '../platform/storage';
import { openDeviceStores } from '../state/deviceStore';
import { attachCredentials } from './engine/credentials';
import { http } from './http';
import { persistQueries } from './queryClient';
import { closeReplica, currentReplica, openReplica } from './replica';
import { scheduleSync, syncNow } from './sync';

/** What the device remembers. The address and the e-mail outlast a sign-out, to fill the form. */
interface SavedSession {
  server: string;
  email: string;
  accountId: string | null;
  /** The server ended the session; the account's records and queue are still on the device. */
  wasEnded?: boolean;
}

export interface SessionState extends SavedSession {
  status: 'opening' | 'signedOut' | 'signedIn' | 'failed';
  /** Why the device's data could not be opened. */
  failure?: unknown;
}

/** `erased` says that the account is gone, so its files on the device should go too. */
type SignOutListener = (event: { accountId: string; erased: boolean }) => unknown;

const SESSION_KEY = 'session';
const LAST_SYNC_WAIT_MS = 2000;
const NEVER_SIGNED_IN: SavedSession = { server: FIXED_SERVER ?? '', email: '', accountId: null };

export const useSession = create<SessionState>(() => ({ ...NEVER_SIGNED_IN, status: 'opening' }));

const signOutListeners = new Set<SignOutListener>();
const credentials = attachCredentials(http, tokenVault, () => void leave({ wasEnded: true }));
let stops: (() => void)[] = [];
let last: { accountId: string; scope: string } | undefined;

export function onSignOut(listener: SignOutListener): () => void {
  signOutListeners.add(listener);
  return () => void signOutListeners.delete(listener);
}

function tellListeners(accountId: string, erased: boolean): Promise<unknown> {
  return Promise.allSettled([...signOutListeners].map(async (tell) => tell({ accountId, erased })));
}

/** Closes whichever account is open, and opens this one, if any. */
async function enter(session: SavedSession, accessToken?: string): Promise<void> {
  const { server, accountId } = session;
  const left = useSession.getState().accountId;
  const opening: SessionState = { ...session, status: accountId ? 'opening' : 'signedOut' };
  if (left && left !== accountId) void tellListeners(left, false);
  useSession.setState(opening, true);
  for (const stop of stops.splice(0)) stop();
  closeReplica();
  credentials.use(accountId ? { server, accountId } : null, accessToken);
  if (!accountId) return openDeviceStores(null);

  const scope = `${encodeURIComponent(server)}/${accountId}/`;
  last = { accountId, scope };
  try {
    await Promise.all([openReplica(scope), openDeviceStores(scope)]);
    if (useSession.getState() !== opening) return;
    stops = [persistQueries(), scheduleSync(server)];
    useSession.setState({ status: 'signedIn' });
  } catch (failure) {
    if (useSession.getState() === opening) useSession.setState({ status: 'failed', failure });
  }
}

async function remember(session: SavedSession): Promise<void> {
  await deviceStorage.write({ [SESSION_KEY]: JSON.stringify(session) });
}

/** Opens the account that was last signed in, with no need of a network. */
export async function resumeSession(): Promise<void> {
  try {
    const [text] = await deviceStorage.read([SESSION_KEY]);
    const saved: SavedSession = text ? JSON.parse(text) : NEVER_SIGNED_IN;
    const { status, accountId } = useSession.getState();
    if (status !== 'signedIn' || accountId !== saved.accountId) await enter(saved);
  } catch (failure) {
    useSession.setState({ status: 'failed', failure });
  }
}

/** Resumes the session, and follows another tab's sign-ins and sign-outs until stopped. */
export function followSession(): () => void {
  void resumeSession();
  return deviceStorage.watch(SESSION_KEY, () => void resumeSession());
}

/** Resolves to how the code was delivered. */
export async function requestCode(server: string, email: string): Promise<'smtp' | 'outbox'> {
  const { data } = await http.post('/auth/code', { email }, { baseURL: server });
  return codeReplySchema.parse(data).delivery;
}

export async function signInWithCode(server: string, email: string, code: string): Promise<void> {
  const { account, accessToken } = await credentials.verify(server, email, code);
  const session = { server, email, accountId: account.id };
  await remember(session);
  await enter(session, accessToken);
}

async function leave(keep: Partial<SavedSession>): Promise<void> {
  const { server, email } = useSession.getState();
  const session = { server, email, accountId: null, ...keep };
  // Whoever signs in next starts at the Dashboard, unless they are only coming back.
  if (!session.wasEnded) resetAddressBar();
  await Promise.all([enter(session), remember(session)]);
}

/** Removes the cached records. Edits that could not be sent wait for this account's return. */
export async function leaveAccount(): Promise<void> {
  const replica = currentReplica();
  if (replica?.mirror.state.getState().queue.length) {
    await new Promise<void>((done) => {
      const timer = setTimeout(done, LAST_SYNC_WAIT_MS);
      void syncNow().then(() => {
        clearTimeout(timer);
        done();
      });
    });
  }
  const revoked = credentials.revoke(useSession.getState().server);
  await leave({ email: '' });
  await Promise.all([replica?.mirror.forgetRecords(), revoked]);
}

/** After the account has been deleted: signs out and removes all of it from the device. */
export async function eraseDeviceData(): Promise<void> {
  const erased = last;
  await Promise.all([leave({ email: '' }), tokenVault.clear()]);
  if (!erased) return;
  await tellListeners(erased.accountId, true);
  await deviceStorage.remove(await deviceStorage.keys(erased.scope));
}
