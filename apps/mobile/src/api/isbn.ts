import { type IsbnMatch, isbnMatchSchema } from '@bookbox/schemas';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiStatus } from './engine/failures';
import { http } from './http';
import { queryClient } from './queryClient';

/** Null means that neither the catalog nor the user's editions have it. */
const isbnQuery = (isbn: string) =>
  queryOptions({
    queryKey: ['isbn', isbn],
    async queryFn(): Promise<IsbnMatch | null> {
      try {
        return isbnMatchSchema.parse((await http.get(`/isbn/${isbn}`)).data);
      } catch (error) {
        if (apiStatus(error) === 404) return null;
        throw error;
      }
    },
    staleTime: 60_000,
    // Someone is standing in a shop: say at once that there is no answer.
    retry: false,
    meta: { unsaved: true },
  });

export function useIsbnLookUp(isbn: string): UseQueryResult<IsbnMatch | null> {
  return useQuery(isbnQuery(isbn));
}

/** For background work, which may reuse an answer up to an hour old. */
export function lookUpIsbn(isbn: string): Promise<IsbnMatch | null> {
  return queryClient.fetchQuery({ ...isbnQuery(isbn), staleTime: 60 * 60_000 });
}
