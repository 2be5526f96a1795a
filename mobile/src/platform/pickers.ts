/** Each picker resolves to an empty list when the user cancels. */
import { getDocumentAsync } from "expo-document-picker";
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { LocalFile } from "./localFile";

export interface PickedFile extends LocalFile {
  size?: number;
}

export class PermissionDeniedError extends Error {}

/** A browser's file dialog covers the camera and the gallery itself. */
export const HAS_PHOTO_PICKERS = Platform.OS !== "web";

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? "photo.jpg",
    mimeType: asset.mimeType ?? "image/jpeg",
    size: asset.fileSize,
  }));
}

export async function pickFromCamera(): Promise<PickedFile[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError("The camera permission was denied");
  return toPickedFiles(await launchCameraAsync({ mediaTypes: ["images"] }));
}

/** The system photo picker needs no permission. */
export async function pickFromGallery(maxCount: number): Promise<PickedFile[]> {
  return toPickedFiles(
    await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }),
  );
}

export async function pickDocuments(mimeTypes: string[], maxCount = 1): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: maxCount > 1,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType = "", size }) => ({
    uri,
    name,
    mimeType,
    size,
  }));
}
