import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '../platform/network';
import { isUnreachable } from './engine/failures';
import { currentReplica, useMirrorState, useSyncerState } from './replica';

const POLL_MS = 60_000;

export interface SyncStatus {
  /** There is no network, or the server did not answer. */
  offline: boolean;
  /** Why the last sync failed, or undefined. It is retried by itself. */
  failure: unknown;
  /** Changes that the server has not confirmed yet. */
  pending: number;
}

/** Resolves to whether every edit was sent and every change received. It never rejects. */
export async function syncNow(): Promise<boolean> {
  return (await currentReplica()?.syncer.run()) ?? false;
}

export function useConnection(): Omit<SyncStatus, 'pending'> {
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const failure = useSyncerState((state) => state.failure);
  return { offline: !online || isUnreachable(failure), failure };
}

export function useSyncStatus(): SyncStatus {
  const pending = useMirrorState(({ queue }) =>
    queue.reduce((sum, { changes }) => sum + changes.length, 0),
  );
  return { ...useConnection(), pending };
}

/** Syncs now, on foreground, on reconnecting and once a minute, until stopped. */
export function scheduleSync(server: string): () => void {
  // Not a query: that would ignore a return to the app while an older answer is on its way.
  const syncIf = (isDue: boolean): void => void (isDue && syncNow());
  const poll = setInterval(() => syncIf(focusManager.isFocused()), POLL_MS);
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stops = [
    focusManager.subscribe(syncIf),
    onlineManager.subscribe(syncIf),
    watchNetwork(server, (online) => onlineManager.setOnline(online)),
    () => foreground.remove(),
    () => clearInterval(poll),
  ];
  void syncNow();
  return () => stops.forEach((stop) => stop());
}
