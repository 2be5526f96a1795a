/** Files that the API serves: opening, saving, and keeping copies for offline use. */
import { create } from "zustand";

import { openFile, saveFile } from "../../platform/fileSharing";
import {
  deleteStoredDirectory,
  findStoredFile,
  listStoredDirectories,
  writeIntoStorage,
} from "../../platform/fileStorage";
import type { LocalFile } from "../../platform/localFile";
import { type ApiPath, FILE_TRANSFER_TIMEOUT_MS, getApiUrl, sendRequest } from "../api/transport";
import { createSerialQueue } from "../createSerialQueue";
import { getSession } from "../session/session";

export interface RemoteFile {
  /** The API path with its query, such as "/api/tickets/<id>/file". */
  path: ApiPath;
  /** The file name, whose extension tells the phone which apps can open it. */
  name: string;
}

const DOWNLOAD_DIRECTORY = "downloads";
const OFFLINE_DIRECTORY = `${DOWNLOAD_DIRECTORY}/offline`;
const TEMPORARY_DIRECTORY = `${DOWNLOAD_DIRECTORY}/temporary`;

const runSerially = createSerialQueue();
const useOfflinePaths = create<{ paths: string[] }>(() => ({ paths: [] }));

function getOfflineDirectory({ path }: RemoteFile): string {
  return `${OFFLINE_DIRECTORY}/${path.replace(/[^\w-]/g, "_")}`;
}

async function downloadFile({ path, name }: RemoteFile, directory: string): Promise<LocalFile> {
  const token = getSession()?.token;
  const { bytes, mimeType } = await sendRequest(
    getApiUrl(path),
    { timeoutMs: FILE_TRANSFER_TIMEOUT_MS },
    async (response) => ({
      bytes: new Uint8Array(await response.arrayBuffer()),
      mimeType: response.headers.get("Content-Type") ?? "",
    }),
  );
  if (getSession()?.token !== token) throw new Error("The session ended during the download");

  await deleteStoredDirectory(directory);
  return { name, mimeType, uri: await writeIntoStorage(directory, { name, mimeType }, bytes) };
}

/** Opens the offline copy if there is one, and otherwise downloads the file first. */
export async function openRemoteFile(file: RemoteFile): Promise<void> {
  const offlineUri = await findStoredFile(getOfflineDirectory(file), file.name);
  const uri = offlineUri ?? (await downloadFile(file, TEMPORARY_DIRECTORY)).uri;
  await openFile({ uri, name: file.name });
}

/** Opens the share sheet on a phone, and downloads on a computer. */
export async function saveRemoteFile(file: RemoteFile): Promise<void> {
  await saveFile(await downloadFile(file, TEMPORARY_DIRECTORY));
}

async function ensureOfflineCopy(file: RemoteFile): Promise<void> {
  const directory = getOfflineDirectory(file);
  if (!(await findStoredFile(directory, file.name))) await downloadFile(file, directory);
}

/**
 * Makes `files` the set of offline copies: downloads the missing ones and deletes all others.
 * A file that fails to download is left out until the next call.
 */
export function keepFilesOffline(files: readonly RemoteFile[]): Promise<void> {
  return runSerially(async () => {
    const keptDirectories = files.map(getOfflineDirectory);
    for (const directory of await listStoredDirectories(OFFLINE_DIRECTORY)) {
      if (!keptDirectories.includes(directory)) await deleteStoredDirectory(directory);
    }

    const paths: string[] = [];
    for (const file of files) {
      await ensureOfflineCopy(file).then(
        () => paths.push(file.path),
        () => undefined,
      );
    }
    useOfflinePaths.setState({ paths });
  });
}

export function useAreFilesOffline(paths: readonly string[]): boolean {
  return useOfflinePaths((state) => paths.every((path) => state.paths.includes(path)));
}

export async function deleteDownloads(): Promise<void> {
  useOfflinePaths.setState({ paths: [] });
  await deleteStoredDirectory(DOWNLOAD_DIRECTORY);
}
