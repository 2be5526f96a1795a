import { QueryObserver, focusManager } from "@tanstack/react-query";

import { signInAs } from "../../../test";
import { FakeWebSocket, getLatestSocket } from "../../../test/fakeWebSocket";
import { queryClient } from "../api/queryClient";
import { getSession } from "../session/session";
import { startLiveUpdates } from "./liveUpdates";

const fetchDashboard = jest.fn(async () => "dashboard");
let stopLiveUpdates: () => void;
let stopObserving: () => void;

beforeEach(async () => {
  signInAs();
  stopObserving = new QueryObserver(queryClient, {
    queryKey: ["dashboard"],
    queryFn: fetchDashboard,
    initialData: "dashboard",
    meta: { dependsOn: ["assignments"] },
  }).subscribe(() => undefined);
  stopLiveUpdates = startLiveUpdates("secret", jest.fn());
  getLatestSocket().simulateOpen();
});

afterEach(() => {
  stopLiveUpdates();
  stopObserving();
});

it("sends the token as the first message, not in the URL", () => {
  expect(getLatestSocket().url).toBe("wss://walboord.test/api/live");
  expect(getLatestSocket().sentMessages).toEqual([{ token: "secret" }]);
});

it.each([
  ["assignments", 1],
  ["expenses", 0],
])(
  "after a burst of changes to %s, refetches a dependent query %i time(s)",
  async (resource, expectedCount) => {
    await getLatestSocket().simulateMessage({ kind: "change", resource, id: "1" });
    await getLatestSocket().simulateMessage({ kind: "change", resource, id: "2" });

    await jest.advanceTimersByTimeAsync(1_000);

    expect(fetchDashboard).toHaveBeenCalledTimes(expectedCount);
  },
);

it("reconnects and catches up after the connection closes", async () => {
  await getLatestSocket().simulateClose(1006);
  await jest.advanceTimersByTimeAsync(1_000);

  await getLatestSocket().simulateMessage({ kind: "ready" });

  expect(FakeWebSocket.instances).toHaveLength(2);
  expect(fetchDashboard).toHaveBeenCalledTimes(1);
});

it("replaces a socket that does not answer a ping", async () => {
  const silentSocket = getLatestSocket();
  await silentSocket.simulateMessage({ kind: "ready" });

  await jest.advanceTimersByTimeAsync(50_000);

  expect(silentSocket.sentMessages).toContainEqual({ kind: "ping" });
  expect(silentSocket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it("reconnects when the app returns to the foreground", () => {
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it("ends the session, without reconnecting, when access has ended", async () => {
  await getLatestSocket().simulateClose(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSession()).toBeNull();
  expect(FakeWebSocket.instances).toHaveLength(1);
});
