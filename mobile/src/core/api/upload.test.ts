import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";

import { createPhoto, mockApi, signInAs, waitForAbort } from "../../../test";
import { TimeoutError } from "./errors";
import { uploadFiles } from "./upload";

beforeEach(() => signInAs());

it("builds a body that Expo's native fetch can encode", async () => {
  mockApi({ "POST /tasks": { id: "task-1" } });
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  const photos = [createPhoto("pump.jpg", "first photo"), createPhoto("valve.jpg", "second photo")];

  const result = await uploadFiles("/api/tasks", { title: "Leak", deadline: null }, { photos });

  const { body } = await convertFormDataAsync(fetchSpy.mock.calls[0]?.[1]?.body as FormData);
  const multipartText = Buffer.from(body).toString();
  expect(result).toEqual({ id: "task-1" });
  expect(multipartText).toContain('name="title"\r\n\r\nLeak');
  expect(multipartText).toMatch(
    /name="photos"; filename="pump.jpg".*first photo.*"valve.jpg".*second photo/s,
  );
  expect(multipartText).not.toContain("deadline");
});

it("sends a picked file under its own name instead of the picker's random one", async () => {
  mockApi({ "POST /tickets": {} });
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  const ticket = { ...createPhoto("5F0C2A.pdf", "itinerary"), name: "Flug Düsseldorf.pdf" };

  await uploadFiles("/api/tickets", {}, { file: [ticket] });

  const { body } = await convertFormDataAsync(fetchSpy.mock.calls[0]?.[1]?.body as FormData);
  expect(Buffer.from(body).toString()).toMatch(/filename="Flug_Dusseldorf.pdf".*itinerary/s);
});

it("waits 120 seconds and does not retry", async () => {
  const requests = mockApi({ "POST /tasks": waitForAbort });
  const failure = uploadFiles("/api/tasks", {}, { photos: [createPhoto()] }).catch(
    (error) => error,
  );

  await jest.advanceTimersByTimeAsync(119_999);
  expect(requests[0]?.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(await failure).toBeInstanceOf(TimeoutError);
  expect(requests).toHaveLength(1);
});

it("names a file that the system has removed", async () => {
  const removedPhoto = { ...createPhoto(), uri: "file:///mock/cache/removed.jpg" };

  await expect(uploadFiles("/api/tasks", {}, { photos: [removedPhoto] })).rejects.toMatchObject({
    items: [{ code: "file_missing", attr: "photos" }],
  });
});
