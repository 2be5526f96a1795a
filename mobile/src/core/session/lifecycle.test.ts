import { Directory, File, Paths } from "expo-file-system";

import { buildUser, createPhoto, getRequests, mockApi, throwNetworkError } from "../../../test";
import { testOutbox } from "../../../test/testOutbox";
import { uploadFiles } from "../api/upload";
import { flushOutbox } from "../offline/outboxSender";
import { getOutboxItems } from "../offline/outboxStore";
import { signOut, startSession } from "./lifecycle";
import { endSession } from "./session";

const SESSION = { token: "token-1", user: buildUser() };

function createPickedPhoto(directoryName: string, content?: string) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  return { ...createPhoto(`${directoryName}/5F0C2A.jpg`, content), name: "Düsseldorf.jpg" };
}

beforeEach(async () => {
  mockApi({ "POST /tasks": {}, "POST /auth/sign-out": null });
  await startSession(SESSION);
});

it("deletes the renamed copy of an upload on sign-out", async () => {
  await uploadFiles("/api/tasks", {}, { photos: [createPickedPhoto("ImagePicker")] });
  const renamedCopy = getRequests("POST /tasks")[0]?.body.photos as File;
  expect([renamedCopy.name, renamedCopy.exists]).toEqual(["Dusseldorf.jpg", true]);

  await signOut();

  expect(renamedCopy.exists).toBe(false);
});

it.each(["ImagePicker", "ImageManipulator", "DocumentPicker"])(
  "deletes the files in the %s cache directory on sign-out",
  async (directoryName) => {
    const photo = createPickedPhoto(directoryName);

    await signOut();

    expect(new File(photo.uri).exists).toBe(false);
  },
);

it("keeps the photo of an unsent outbox item when the token is revoked", async () => {
  mockApi({ "POST /tasks": throwNetworkError });
  const photo = createPickedPhoto("ImagePicker", "photo of the leak");
  await testOutbox.enqueue({ title: "Leak" }, { files: [photo] });
  await flushOutbox();

  await endSession("revoked");
  await startSession(SESSION);

  expect(new File(photo.uri).exists).toBe(false);
  expect(await new File(getOutboxItems()[0]?.files[0]?.uri ?? "").text()).toBe("photo of the leak");
});
