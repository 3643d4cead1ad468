import { type DehydratedState, dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { createDeviceStore } from '../state/deviceStore';
import { isFinalRefusal } from './engine/failures';

const KEPT_MS = 7 * 24 * 60 * 60_000;
/** Keeps the saved cache within what Android can read as one row. */
const MAX_SAVED_LENGTH = 500_000;

// With `always`, a read that cannot be made fails and can say so, rather than waiting unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: KEPT_MS,
      retry: (failures, error) => failures < 1 && !isFinalRefusal(error),
    },
    mutations: { networkMode: 'always' },
  },
});

const saved = createDeviceStore<Pick<DehydratedState, 'queries'>>('queries', { queries: [] });

function save(): void {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && state.dataUpdatedAt > Date.now() - KEPT_MS && !meta?.unsaved,
  });
  let length = 0;
  const newest = queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (length += JSON.stringify(query).length) <= MAX_SAVED_LENGTH);
  // Only a cache: if the disk refuses it, the reads are made again.
  saved.setState({ queries: newest }).catch(() => {});
}

/** Restores the account's saved reads, and saves new ones until the returned function is called. */
export function persistQueries(): () => void {
  hydrate(queryClient, saved.getState());
  const stop = queryClient.getQueryCache().subscribe((event) => {
    const isNewData = event.type === 'updated' && event.action.type === 'success';
    if (isNewData && !event.query.meta?.unsaved) save();
  });
  return () => {
    stop();
    queryClient.clear();
  };
}
