import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { getRequests, mockApi, setOnline, signInAs } from "../../../test";
import { OfflineError } from "../api/errors";
import { deleteDownloads, keepFilesOffline, openRemoteFile, saveRemoteFile } from "./downloads";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const TICKET = { path: "/api/tickets/1/file", name: "KL1372 OTP/AMS.pdf" } as const;

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0]?.[0] ?? "");
}

beforeEach(async () => {
  signInAs();
  await deleteDownloads();
  mockApi({ "GET /tickets/:id/file": new Response("ticket content") });
});

it("downloads a file and hands it to the share sheet under a safe name", async () => {
  await saveRemoteFile(TICKET);

  expect(getSharedFile().name).toBe("KL1372_OTP_AMS.pdf");
  expect(await getSharedFile().text()).toBe("ticket content");
});

it("opens a kept file offline", async () => {
  await keepFilesOffline([TICKET]);
  await setOnline(false);

  await openRemoteFile(TICKET);

  expect(await getSharedFile().text()).toBe("ticket content");
});

it("downloads a kept file once", async () => {
  await Promise.all([keepFilesOffline([TICKET, TICKET]), keepFilesOffline([TICKET])]);

  expect(getRequests("GET /tickets/1/file")).toHaveLength(1);
});

it.each([
  ["it is no longer listed", () => keepFilesOffline([])],
  ["the downloads are deleted", deleteDownloads],
])("removes a kept file when %s", async (_condition, removeFile) => {
  await keepFilesOffline([TICKET]);

  await removeFile();

  await setOnline(false);
  await expect(openRemoteFile(TICKET)).rejects.toBeInstanceOf(OfflineError);
});
