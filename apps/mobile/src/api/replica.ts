import { t } from 'i18next';
import { create } from 'zustand';
import { randomId } from '../platform/randomId';
import { deviceStorage } from '../platform/storage';
import { showToast } from '../state/toasts';
import { EMPTY_MIRROR, Mirror, type MirrorState } from './engine/mirror';
import { Syncer, type SyncerState } from './engine/syncer';
import { errorMessage, http } from './http';

/** The signed-in account's data on this device, and what keeps it in step with the server. */
export interface Replica {
  mirror: Mirror;
  syncer: Syncer;
}

export const useMirrorState = create<MirrorState>(() => EMPTY_MIRROR);
export const useSyncerState = create<SyncerState>(() => ({ failure: undefined }));

let current: (Replica & { stops: (() => void)[] }) | undefined;

export function currentReplica(): Replica | undefined {
  return current;
}

/** From 1 to 30 seconds, spread out so that devices do not all return to a server at once. */
export function backoff(failures: number): number {
  return Math.min(30_000, 1000 * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
}

function showRejection(reasons: unknown[]): void {
  const reason = errorMessage(reasons[0]);
  showToast({ tone: 'error', text: t('session:rejected', { count: reasons.length, reason }) });
}

/** Resolves once what is on disk shows. */
export function openReplica(scope: string): Promise<void> {
  closeReplica();
  const now = () => Date.now();
  const mirror = new Mirror({ storage: deviceStorage, scope, now, newId: randomId });
  const syncer = new Syncer(mirror, { http, now, backoff, onRejected: showRejection });
  const stops = [
    mirror.state.subscribe((state) => useMirrorState.setState(state)),
    syncer.state.subscribe((state) => useSyncerState.setState(state)),
    // A failure here comes up again, and is shown, at the next save or sync.
    mirror.journal.watch(() => void mirror.journal.catchUp().catch(() => {})),
    () => syncer.stop(),
  ];
  current = { mirror, syncer, stops };
  return mirror.journal.catchUp();
}

export function closeReplica(): void {
  for (const stop of current?.stops ?? []) stop();
  current = undefined;
  useMirrorState.setState(EMPTY_MIRROR);
  useSyncerState.setState({ failure: undefined });
}
