import { ImageManipulator } from "expo-image-manipulator";

import { prepareFile } from "./prepareFile";

const MEGABYTE = 1024 * 1024;
const PHOTO = {
  uri: "file:///photo.png",
  name: "photo.png",
  mimeType: "image/png",
  size: MEGABYTE,
};
const PDF = {
  uri: "file:///ticket.pdf",
  name: "ticket.pdf",
  mimeType: "application/pdf",
  size: MEGABYTE,
};

function mockDecoder(renderAsync: () => Promise<object>) {
  const context = { renderAsync, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(context as never);
  return context;
}

it("downsizes a large photo to a JPEG instead of refusing it", async () => {
  const image = {
    width: 6000,
    height: 8000,
    saveAsync: async () => ({ uri: "file:///small.jpg" }),
    release() {},
  };
  const context = mockDecoder(async () => image);

  const file = await prepareFile({ ...PHOTO, size: 30 * MEGABYTE }, { allowPdf: false });

  expect(context.resize).toHaveBeenCalledWith({ height: 2400 });
  expect(file).toEqual({ uri: "file:///small.jpg", name: "photo.jpg", mimeType: "image/jpeg" });
});

it.each([PDF, PHOTO])("leaves the document $name unchanged", async (document) => {
  expect(document).toMatchObject(await prepareFile(document, { allowPdf: true }));
});

it.each([
  ["file_empty", { ...PHOTO, size: 0 }, false],
  ["file_not_a_photo", PDF, false],
  ["file_type_unsupported", { ...PDF, mimeType: "text/plain" }, true],
  ["file_too_large", { ...PDF, size: 10 * MEGABYTE + 1 }, true],
])("refuses with %s", async (code, file, allowPdf) => {
  await expect(prepareFile(file, { allowPdf })).rejects.toMatchObject({ items: [{ code }] });
});

it("refuses a photo that cannot be decoded", async () => {
  mockDecoder(() => Promise.reject(new Error("Cannot decode")));

  await expect(prepareFile(PHOTO, { allowPdf: false })).rejects.toMatchObject({
    items: [{ code: "file_corrupt" }],
  });
});

it("leaves a HEIC photo that cannot be decoded to the server", async () => {
  mockDecoder(() => Promise.reject(new Error("Cannot decode")));

  const file = await prepareFile(
    { ...PHOTO, name: "IMG_1.HEIC", mimeType: "" },
    { allowPdf: false },
  );

  expect(file.name).toBe("IMG_1.HEIC");
});
