import { createUploadPart } from "../../platform/fileStorage";
import type { LocalFile } from "../../platform/localFile";
import { CodedError } from "./errors";
import {
  type ApiPath,
  FILE_TRANSFER_TIMEOUT_MS,
  getApiUrl,
  getAuthorizationHeaders,
  sendRequest,
} from "./transport";

export type FormFields = Record<string, string | number | boolean | null | undefined>;

/** Sends a multipart request. `files` maps a part name to its files; null fields are left out. */
export async function uploadFiles<Result>(
  path: ApiPath,
  fields: FormFields,
  files: Record<string, readonly LocalFile[]>,
  method: "POST" | "PUT" | "PATCH" = "POST",
): Promise<Result> {
  // Read before the first await, so that the upload belongs to the account that started it.
  const headers = getAuthorizationHeaders();
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) body.append(name, String(value));
  }
  for (const [name, partFiles] of Object.entries(files)) {
    for (const file of partFiles) {
      const part = await createUploadPart(file);
      if (!part) throw new CodedError([{ code: "file_missing", attr: name }]);
      body.append(name, part);
    }
  }
  return sendRequest(
    getApiUrl(path),
    { method, headers, body, timeoutMs: FILE_TRANSFER_TIMEOUT_MS },
    (response) => response.json(),
  );
}
