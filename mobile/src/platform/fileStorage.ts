/** Durable files in the app's document directory. `directory` is a relative path such as "a/b". */
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { LocalFile } from "./localFile";

const UPLOAD_DIRECTORY = "uploads";
/** The cache directories of expo-image-picker, expo-image-manipulator and expo-document-picker. */
const PICKER_DIRECTORIES = ["ImagePicker", "ImageManipulator", "DocumentPicker"];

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

function deleteIfExists(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export async function deleteStoredDirectory(path: string): Promise<void> {
  deleteIfExists(new Directory(Paths.document, path));
}

/** Deletes the copies that picking, downsizing and uploading leave in the cache directory. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [UPLOAD_DIRECTORY, ...PICKER_DIRECTORIES]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}

/** Expo's `fetch` percent-encodes other characters, and the server would keep the escapes. */
function toUploadName(name: string): string {
  return name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^\w.-]+/g, "_");
}

/**
 * Returns null when the file no longer exists. Expo's `fetch` accepts an expo-file-system `File`
 * as a form part, and throws on React Native's `{ uri, name, type }`. It sends the name on disk,
 * which a picker makes random, so such a file is first copied to its own name in the cache.
 */
export async function createUploadPart({ uri, name }: LocalFile): Promise<Blob | null> {
  const file = uri ? new File(uri) : null;
  if (!file?.exists) return null;
  const uploadName = toUploadName(name);
  if (file.name === uploadName) return file;

  const directory = new Directory(Paths.cache, UPLOAD_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  const namedCopy = new File(directory, uploadName);
  await file.copy(namedCopy);
  return namedCopy;
}
