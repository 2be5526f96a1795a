/**
 * Server data is cached by resource name, the same name that live events carry. A query depends on
 * the first element of its key and on `meta.dependsOn`.
 */
import { MutationCache, QueryClient } from "@tanstack/react-query";

import { HttpError } from "./errors";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [resource: string, ...parameters: unknown[]];
    queryMeta: {
      dependsOn?: readonly string[];
      /** Stores the result on the device, so that it is readable offline. */
      persist?: boolean;
    };
    mutationMeta: { invalidates?: readonly string[] };
  }
}

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client has its own retry.
    queries: { staleTime: STALE_TIME_MS, gcTime: GARBAGE_COLLECTION_TIME_MS, retry: false },
    // Offline, a mutation fails at once instead of waiting unseen for a connection.
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onSettled: (_data, error, _variables, _result, mutation) => {
      const isConflict = error instanceof HttpError && error.status === 409;
      if (error && !isConflict) return;

      const invalidation = invalidateResources(mutation.meta?.invalidates ?? []);
      // Awaited after a conflict, so that the caller can show the newer record.
      return isConflict ? invalidation : undefined;
    },
  }),
});

export function invalidateResources(resources: readonly string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey, meta }) =>
      resources.some((resource) => resource === queryKey[0] || meta?.dependsOn?.includes(resource)),
  });
}

/** For pull to refresh. Unlike a query's `refetch`, it resolves at once while offline. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: "active" });
}
