import { File, Paths } from "expo-file-system";

import type { LocalFile } from "../src/platform/localFile";

/** Writes a file to the cache directory of expo-file-system's in-memory mock, as a picker does. */
export function createPhoto(name = "photo.jpg", content = "photo bytes"): LocalFile {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri, name, mimeType: "image/jpeg" };
}
