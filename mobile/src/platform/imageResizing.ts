import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { LocalFile } from "./localFile";

// Small print on a receipt stays readable, and the file stays near 1 MB.
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

/** Returns a JPEG whose longer side is at most MAX_SIDE_PIXELS. Rejects when decoding fails. */
export async function downsizeImage({ uri, name }: LocalFile): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
    context.resize(
      image.width >= image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS },
    );
    image.release();
    image = await context.renderAsync();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri: result.uri, name: `${name.replace(/\.\w+$/, "")}.jpg`, mimeType: "image/jpeg" };
}
