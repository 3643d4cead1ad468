import { type ModerationQueue, moderationQueueSchema } from '@bookbox/schemas';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { http } from './http';
import { queryClient } from './queryClient';
import { syncNow } from './sync';

const queryKey = ['moderation'];

export interface Ruling {
  id: string;
  verdict: 'approve' | 'reject';
  reason?: string;
}

export function useModerationQueue(): UseQueryResult<ModerationQueue> {
  return useQuery({
    queryKey,
    queryFn: async () => moderationQueueSchema.parse((await http.get('/moderation/queue')).data),
    // What other people have not yet made public is not kept on the device.
    meta: { unsaved: true },
  });
}

/** Never queued: a ruling holds only for the catalog as the maintainer has just seen it. */
export function useRuling(): UseMutationResult<unknown, Error, Ruling> {
  return useMutation({
    mutationFn: ({ id, verdict, reason }) =>
      http.post(`/moderation/${encodeURIComponent(id)}/${verdict}`, { reason }),
    onSuccess: () => void syncNow(),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
