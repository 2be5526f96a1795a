import { downsizeImage } from "../../platform/imageResizing";
import type { LocalFile } from "../../platform/localFile";
import type { PickedFile } from "../../platform/pickers";
import { CodedError } from "../api/errors";

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const PDF_MIME_TYPE = "application/pdf";
const HEIC_MIME_TYPES = ["image/heic", "image/heif"];
export const IMAGE_MIME_TYPES = ["image/jpeg", "image/png", ...HEIC_MIME_TYPES];

function createFileError(code: string): CodedError {
  return new CodedError([{ code }]);
}

/**
 * Checks a picked file while the user can still choose another, and downsizes a photo.
 * With `keepOriginal`, the default for a document, it stays unchanged when it fits the size limit.
 */
export async function prepareFile(
  { size, ...file }: PickedFile,
  { allowPdf, keepOriginal = allowPdf }: { allowPdf: boolean; keepOriginal?: boolean },
): Promise<LocalFile> {
  if (size === 0) throw createFileError("file_empty");

  // Browsers on Windows report no type for HEIC.
  const isHeic = HEIC_MIME_TYPES.includes(file.mimeType) || /\.hei[cf]$/i.test(file.name);
  const isPdf = allowPdf && file.mimeType === PDF_MIME_TYPE;
  if (!isHeic && !isPdf && !file.mimeType.startsWith("image/")) {
    throw createFileError(allowPdf ? "file_type_unsupported" : "file_not_a_photo");
  }

  const isWithinLimit = size !== undefined && size <= MAX_FILE_BYTES;
  if (isPdf) {
    if (size !== undefined && !isWithinLimit) throw createFileError("file_too_large");
    return file;
  }
  if (keepOriginal && isWithinLimit && IMAGE_MIME_TYPES.includes(file.mimeType)) return file;

  return downsizeImage(file).catch(() => {
    // Most browsers cannot decode HEIC, but the server can.
    if (isHeic && isWithinLimit) return file;
    throw createFileError(size !== undefined && !isWithinLimit ? "file_too_large" : "file_corrupt");
  });
}
