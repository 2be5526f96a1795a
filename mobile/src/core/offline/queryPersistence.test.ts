import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildUser, getRequests, mockApi, waitForAbort } from "../../../test";
import { queryClient } from "../api/queryClient";
import { restoreSession, signOut, startSession } from "../session/lifecycle";
import { getSession, readStoredSession, useSessionStore } from "../session/session";

const SESSION = { token: "secret", user: buildUser() };
const CACHE_KEY = "queryCache.user-1";

async function loadQuery(resource: string, data: string, persist = true) {
  await queryClient.fetchQuery({ queryKey: [resource], queryFn: () => data, meta: { persist } });
  await jest.advanceTimersByTimeAsync(2_000);
}

/** Drops everything in memory and keeps everything stored, as the end of the process does. */
async function restartApp() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSessionStore.setState({ session: null });
  await jest.advanceTimersByTimeAsync(2_000);
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
  await restoreSession();
}

beforeEach(async () => {
  await startSession(SESSION);
});

it("starts signed in, with the persisted queries only", async () => {
  await loadQuery("assignments", "schedule");
  await loadQuery("users", "people", false);

  await restartApp();

  expect(getSession()).toEqual(SESSION);
  expect(queryClient.getQueryData(["assignments"])).toBe("schedule");
  expect(queryClient.getQueryData(["users"])).toBeUndefined();
});

it("keeps a query whose last refetch failed", async () => {
  await loadQuery("assignments", "schedule");
  await queryClient.prefetchQuery({
    queryKey: ["assignments"],
    queryFn: () => Promise.reject(new Error("No signal")),
    meta: { persist: true },
    staleTime: 0,
  });
  await jest.advanceTimersByTimeAsync(2_000);

  await restartApp();

  expect(queryClient.getQueryState(["assignments"])).toMatchObject({
    status: "success",
    data: "schedule",
  });
});

it("drops the oldest queries when the cache is too large", async () => {
  await loadQuery("older", "x".repeat(500_000));
  await loadQuery("newer", "y".repeat(500_000));

  await restartApp();

  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([["newer"]]);
});

it("signs out without waiting for the server to revoke the token", async () => {
  mockApi({ "POST /auth/sign-out": waitForAbort });

  await signOut();

  expect(getSession()).toBeNull();
  expect(getRequests("POST /auth/sign-out")[0]?.headers.Authorization).toBe("Token secret");
});

it("leaves nothing behind after sign-out", async () => {
  mockApi({ "POST /auth/sign-out": null });
  await loadQuery("assignments", "schedule");
  expect(await AsyncStorage.getItem(CACHE_KEY)).toContain("schedule");

  await signOut();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await readStoredSession()).toBeNull();
  expect(queryClient.getQueryData(["assignments"])).toBeUndefined();
});
