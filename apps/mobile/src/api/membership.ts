import type { Entitlement, MembershipPlan } from '@bookbox/schemas';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createLocalPurchases } from '../platform/purchases';
import { http } from './http';
import { syncNow } from './sync';

const purchases = createLocalPurchases(http);

/** Whether this server lets a user take a plan. */
export function useCanPurchase(): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ['canPurchase'],
    queryFn: async () => (await purchases.status()).canPurchase,
  });
}

export type MembershipRequest = MembershipPlan | 'restore' | 'revoke';

export function useMembershipRequest(): UseMutationResult<Entitlement, Error, MembershipRequest> {
  return useMutation({
    mutationFn: (request) =>
      request === 'restore' || request === 'revoke'
        ? purchases[request]()
        : purchases.purchase(request),
    // Screens read the flag from the synced account, which also works offline.
    onSuccess: syncNow,
  });
}
