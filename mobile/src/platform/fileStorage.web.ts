/** Durable files in IndexedDB, keyed by "<directory>/<name>". */
import { delMany, get, keys, set } from "idb-keyval";

import type { LocalFile } from "./localFile";

async function readBlob(objectUrl: string): Promise<Blob> {
  return (await fetch(objectUrl)).blob();
}

async function storeBlob(directory: string, name: string, blob: Blob): Promise<string> {
  await set(`${directory}/${name}`, blob);
  return URL.createObjectURL(blob);
}

async function listKeysIn(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((key) => key.startsWith(`${directory}/`));
}

export async function copyIntoStorage(directory: string, source: LocalFile): Promise<string> {
  return storeBlob(directory, source.name, await readBlob(source.uri));
}

export function writeIntoStorage(
  directory: string,
  { name, mimeType }: Omit<LocalFile, "uri">,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  return storeBlob(directory, name, new Blob([bytes], { type: mimeType }));
}

export async function findStoredFile(directory: string, name: string): Promise<string | null> {
  const blob = await get<Blob>(`${directory}/${name}`);
  return blob ? URL.createObjectURL(blob) : null;
}

export async function listStoredDirectories(parent: string): Promise<string[]> {
  const segmentCount = parent.split("/").length + 1;
  const directories = (await listKeysIn(parent)).map((key) =>
    key.split("/", segmentCount).join("/"),
  );
  return [...new Set(directories)];
}

export async function deleteStoredDirectory(path: string): Promise<void> {
  await delMany(await listKeysIn(path));
}

/** A browser picks and uploads files in memory, so it has none to delete. */
export async function deleteTemporaryFiles(): Promise<void> {}

export async function createUploadPart({ uri, name, mimeType }: LocalFile): Promise<Blob | null> {
  return uri ? new File([await readBlob(uri)], name, { type: mimeType }) : null;
}
