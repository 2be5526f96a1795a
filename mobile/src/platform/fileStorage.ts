/** Durable files in the app's document directory. `directory` is a relative path such as "a/b". */
import { Directory, File, Paths } from "expo-file-system";

import type { LocalFile } from "./localFile";

function getFile(directory: string, name: string): File {
  return new File(Paths.document, directory, name.replace(/[^\p{L}\p{N}._-]/gu, "_"));
}

function prepareDestination(directory: string, name: string): File {
  new Directory(Paths.document, directory).create({ intermediates: true, idempotent: true });
  return getFile(directory, name);
}

/** Returns the URI of the copy. */
export async function copyIntoStorage(directory: string, source: LocalFile): Promise<string> {
  const destination = prepareDestination(directory, source.name);
  await new File(source.uri).copy(destination);
  return destination.uri;
}

/** Returns the URI of the new file. */
export async function writeIntoStorage(
  directory: string,
  { name }: Omit<LocalFile, "uri">,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const destination = prepareDestination(directory, name);
  destination.write(bytes);
  return destination.uri;
}

/** Returns the file's URI, or null when it does not exist. */
export async function findStoredFile(directory: string, name: string): Promise<string | null> {
  const file = getFile(directory, name);
  return file.exists ? file.uri : null;
}

export async function listStoredDirectories(parent: string): Promise<string[]> {
  const directory = new Directory(Paths.document, parent);
  return directory.exists ? directory.list().map((child) => `${parent}/${child.name}`) : [];
}

export async function deleteStoredDirectory(path: string): Promise<void> {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) directory.delete();
}

/**
 * Returns null when the file no longer exists. Expo's `fetch` accepts an expo-file-system `File`
 * as a form part, and throws on React Native's `{ uri, name, type }`.
 */
export async function createUploadPart({ uri }: LocalFile): Promise<Blob | null> {
  const file = uri ? new File(uri) : null;
  return file?.exists ? file : null;
}
