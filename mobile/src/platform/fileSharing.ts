import { shareAsync } from "expo-sharing";

import type { LocalFile } from "./localFile";

type NamedFile = Pick<LocalFile, "uri" | "name">;

/** The share sheet both saves a file and opens it in another app. */
export function saveFile({ uri, name }: NamedFile): Promise<void> {
  return shareAsync(uri, { dialogTitle: name });
}

export function openFile(file: NamedFile): Promise<void> {
  return saveFile(file);
}
