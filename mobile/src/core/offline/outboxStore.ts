/** The open account's unsent items: one AsyncStorage key an item, and its files in file storage. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";

import { reportError } from "../../platform/crashReports";
import { copyIntoStorage, deleteStoredDirectory, findStoredFile } from "../../platform/fileStorage";
import type { LocalFile } from "../../platform/localFile";
import { type ErrorItem, errorItemSchema } from "../api/errors";

const FORMAT_VERSION = 1;

const storedItemSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Sent as `clientId`, so that the server stores a repeated request once. */
  id: z.string(),
  userId: z.string(),
  kind: z.string(),
  createdAt: z.number(),
  payload: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]).nullish()),
  files: z.array(z.object({ name: z.string(), mimeType: z.string() })),
  status: z.enum(["queued", "failed"]),
  errors: z.array(errorItemSchema),
});

type StoredItem = z.infer<typeof storedItemSchema>;

export type OutboxItem = Omit<StoredItem, "version" | "files"> & { files: LocalFile[] };

export const useOutboxStore = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

export function getOutboxItems(): OutboxItem[] {
  return useOutboxStore.getState().items;
}

function getStoragePath({ userId, id }: Pick<StoredItem, "userId" | "id">): string {
  return `outbox/${userId}/${id}`;
}

async function writeItem(item: OutboxItem): Promise<void> {
  // Parsing drops each file's URI, which changes between app updates and page loads.
  const storedItem = storedItemSchema.parse({ ...item, version: FORMAT_VERSION });
  await AsyncStorage.setItem(getStoragePath(item), JSON.stringify(storedItem));
}

async function readItem(json: string): Promise<OutboxItem> {
  const item = storedItemSchema.parse(JSON.parse(json));
  const files = await Promise.all(
    item.files.map(async (file, index) => {
      const uri = await findStoredFile(`${getStoragePath(item)}/${index}`, file.name);
      return { ...file, uri: uri ?? "" };
    }),
  );
  return { ...item, files };
}

export async function openOutbox(userId: string): Promise<void> {
  const prefix = getStoragePath({ userId, id: "" });
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  // An unreadable item stays in storage, and does not hold up the others.
  const items = await Promise.all(
    entries.map(([, json]) => readItem(json ?? "").catch(reportError)),
  );
  useOutboxStore.setState({
    items: items
      .flatMap((item) => item ?? [])
      .sort((first, second) => first.createdAt - second.createdAt),
  });
}

export function closeOutbox(): void {
  useOutboxStore.setState({ items: [] });
}

/** Resolves once the item and copies of its files are stored. */
export async function addOutboxItem(item: OutboxItem): Promise<void> {
  const files = await Promise.all(
    item.files.map(async (file, index) => ({
      ...file,
      uri: await copyIntoStorage(`${getStoragePath(item)}/${index}`, file),
    })),
  );
  await writeItem(item);
  useOutboxStore.setState(({ items }) => ({ items: [...items, { ...item, files }] }));
}

function findOutboxItem(id: string): OutboxItem | undefined {
  return getOutboxItems().find((item) => item.id === id);
}

export async function setOutboxItemStatus(
  id: string,
  status: OutboxItem["status"],
  errors: ErrorItem[] = [],
): Promise<void> {
  const item = findOutboxItem(id);
  if (!item) return;

  const updatedItem = { ...item, status, errors };
  await writeItem(updatedItem);
  useOutboxStore.setState(({ items }) => ({
    items: items.map((other) => (other.id === id ? updatedItem : other)),
  }));
}

export async function removeOutboxItem(id: string): Promise<void> {
  const item = findOutboxItem(id);
  if (!item) return;

  await AsyncStorage.removeItem(getStoragePath(item));
  useOutboxStore.setState(({ items }) => ({ items: items.filter((other) => other.id !== id) }));
  await deleteStoredDirectory(getStoragePath(item));
}

export async function discardAllOutboxItems(): Promise<void> {
  await Promise.all(getOutboxItems().map((item) => removeOutboxItem(item.id)));
}
