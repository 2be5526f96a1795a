import type { LocalFile } from "./localFile";

type NamedFile = Pick<LocalFile, "uri" | "name">;

export async function saveFile({ uri, name }: NamedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = name;
  link.click();
}

/** Opens a new tab, or downloads the file when the browser blocks the tab. */
export async function openFile(file: NamedFile): Promise<void> {
  if (!window.open(file.uri, "_blank")) await saveFile(file);
}
