/** Keeps the queries marked `meta.persist` in AsyncStorage, under one key per account. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";

import { reportError } from "../../platform/crashReports";
import { queryClient } from "../api/queryClient";

// Android's AsyncStorage holds 6 MB in all, and cannot read a value above 2 MB.
const MAX_CACHE_CHARACTERS = 900_000;
const MAX_CACHE_AGE_MS = 90 * 24 * 60 * 60 * 1000;
/**
 * Another value discards the stored cache, which offline is the only copy. Change it only when a
 * screen cannot render the responses that earlier releases stored.
 */
const CACHE_FORMAT_VERSION = "1.0.0";

let stopPersisting: (() => Promise<void>) | undefined;

/** Keeps the most recently updated queries that fit, each as a stale success. */
function serializeWithinLimit(client: PersistedClient): string {
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, isInvalidated: true },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacters) return false;
      remainingCharacters -= characterCount;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export async function startPersistingQueries(userId: string): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `queryCache.${userId}`,
    serialize: serializeWithinLimit,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
  stopPersisting = async () => {
    unsubscribe();
    await persister.removeClient();
  };
  // An unreadable cache is discarded, and the app starts without it.
  await restoration.catch(reportError);
}

export async function deletePersistedQueries(): Promise<void> {
  await stopPersisting?.();
}
