import AsyncStorage from "@react-native-async-storage/async-storage";
import { File } from "expo-file-system";

import {
  buildErrorResponse,
  buildUser,
  createPhoto,
  getRequests,
  mockApi,
  setOnline,
  throwNetworkError,
} from "../../../test";
import { testOutbox } from "../../../test/testOutbox";
import { signOut, startSession } from "../session/lifecycle";
import { getSession } from "../session/session";
import { flushOutbox, startOutboxSender } from "./outboxSender";
import { closeOutbox, getOutboxItems, openOutbox } from "./outboxStore";

const PIETER = { token: "pieter-token", user: buildUser({ id: "pieter" }) };
const ANDREI = { token: "andrei-token", user: buildUser({ id: "andrei" }) };

let stopSender: (() => void) | undefined;

async function restartApp() {
  closeOutbox();
  await openOutbox("pieter");
}

function listSentTitles() {
  return getRequests("POST /tasks").map(({ body }) => body.title);
}

beforeEach(async () => {
  mockApi({ "POST /tasks": {}, "POST /auth/sign-out": null });
  await startSession(PIETER);
});

afterEach(() => stopSender?.());

it("sends an item with its photo after a restart, although the picker's copy is gone", async () => {
  const photo = createPhoto("leak.jpg", "photo of the leak");
  await testOutbox.enqueue({ title: "Leak" }, { files: [photo] });
  new File(photo.uri).delete();
  let receivedPhoto;
  mockApi({
    "POST /tasks": async ({ body }) => {
      receivedPhoto = await (body.photos as File).text();
      return {};
    },
  });

  await restartApp();
  await flushOutbox();

  expect(receivedPhoto).toBe("photo of the leak");
});

it("removes a sent item and its files", async () => {
  await testOutbox.enqueue({ title: "Leak" }, { files: [createPhoto()] });
  const storedPhoto = new File(getOutboxItems()[0]?.files[0]?.uri ?? "");

  await flushOutbox();
  await restartApp();

  expect(getOutboxItems()).toEqual([]);
  expect(storedPhoto.exists).toBe(false);
});

it("repeats the clientId after a lost response", async () => {
  mockApi({ "POST /tasks": jest.fn(() => ({})).mockImplementationOnce(throwNetworkError) });
  const id = await testOutbox.enqueue({ title: "Leak" });

  await flushOutbox();
  await restartApp();
  await flushOutbox();

  expect(getRequests("POST /tasks").map(({ body }) => body.clientId)).toEqual([id, id]);
});

it("sends an item once when flushed concurrently", async () => {
  await testOutbox.enqueue({ title: "Leak" });

  await Promise.all([flushOutbox(), flushOutbox()]);

  expect(listSentTitles()).toEqual(["Leak"]);
});

it("sends in order of entry when the connection returns", async () => {
  await setOnline(false);
  stopSender = startOutboxSender();
  await testOutbox.enqueue({ title: "First" });
  await testOutbox.enqueue({ title: "Second" });
  await jest.advanceTimersByTimeAsync(0);
  expect(listSentTitles()).toEqual([]);

  await setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTitles()).toEqual(["First", "Second"]);
});

it.each([
  ["a network error", throwNetworkError],
  ["status 429", buildErrorResponse(429, { code: "throttled" })],
  ["status 503", buildErrorResponse(503, { code: "storage_unavailable" })],
])("retries with doubling delays after %s", async (_cause, reply) => {
  mockApi({ "POST /tasks": reply });
  await testOutbox.enqueue({ title: "Leak" });
  stopSender = startOutboxSender();

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

  expect(listSentTitles()).toHaveLength(4);
  expect(getOutboxItems()).toMatchObject([{ status: "queued" }]);
});

it.each([
  [400, "file_corrupt"],
  [404, "does_not_exist"],
])("marks an item refused with %i failed, with the reason, and moves on", async (status, code) => {
  mockApi({
    "POST /tasks": ({ body }) => (body.title === "Bad" ? buildErrorResponse(status, { code }) : {}),
  });
  await testOutbox.enqueue({ title: "Bad" });
  await testOutbox.enqueue({ title: "Good" });

  await flushOutbox();
  await restartApp();
  await flushOutbox();

  expect(listSentTitles()).toEqual(["Bad", "Good"]);
  expect(getOutboxItems()).toMatchObject([{ status: "failed", errors: [{ code }] }]);
});

it("keeps the photos of an edited item", async () => {
  const replacesId = await testOutbox.enqueue(
    { title: "Old" },
    { files: [createPhoto("a.jpg", "content")] },
  );

  await testOutbox.enqueue({ title: "New" }, { files: getOutboxItems()[0]?.files, replacesId });

  expect(getOutboxItems()).toMatchObject([{ payload: { title: "New" } }]);
  expect(await new File(getOutboxItems()[0]?.files[0]?.uri ?? "").text()).toBe("content");
});

it("opens an item stored in format version 1, beside an unreadable one", async () => {
  await AsyncStorage.setItem("outbox/pieter/broken", "{");
  await AsyncStorage.setItem(
    "outbox/pieter/item-1",
    '{"version":1,"id":"item-1","userId":"pieter","kind":"test","createdAt":1,"payload":{"title":"Leak"},"files":[],"status":"queued","errors":[]}',
  );

  await restartApp();
  await flushOutbox();

  expect(listSentTitles()).toEqual(["Leak"]);
});

it("discards unsent items on a confirmed sign-out", async () => {
  await testOutbox.enqueue({ title: "Leak" });

  await signOut();
  await startSession(PIETER);

  expect(getOutboxItems()).toEqual([]);
});

describe("after a forced sign-out", () => {
  beforeEach(async () => {
    mockApi({
      "POST /tasks": jest
        .fn(() => ({}))
        .mockReturnValueOnce(buildErrorResponse(401, { code: "authentication_failed" })),
    });
    await testOutbox.enqueue({ title: "First" });
    await testOutbox.enqueue({ title: "Second" });
    await flushOutbox();
  });

  it("pauses the queue", () => {
    expect(getSession()).toBeNull();
    expect(listSentTitles()).toEqual(["First"]);
  });

  it("sends nothing under another account", async () => {
    await startSession(ANDREI);

    await flushOutbox();

    expect(getOutboxItems()).toEqual([]);
    expect(listSentTitles()).toEqual(["First"]);
  });

  it("resumes for the same account", async () => {
    await startSession(PIETER);

    await flushOutbox();

    expect(listSentTitles()).toEqual(["First", "First", "Second"]);
  });
});
