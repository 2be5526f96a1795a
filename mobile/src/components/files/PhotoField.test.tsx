import { screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { useState } from "react";
import { Linking } from "react-native";

import { renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import type { LocalFile } from "../../platform/localFile";
import { PhotoField } from "./PhotoField";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } =
  jest.mocked(ImagePicker);

function buildPickerResult(photoCount: number) {
  return {
    assets: Array.from({ length: photoCount }, (_, index) => ({ uri: `file:///${index}.jpg` })),
  } as never;
}

function Photos() {
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  return <PhotoField label="Photos" maxCount={2} value={photos} onChange={setPhotos} />;
}

beforeEach(() => renderScreen(<Photos />));

it("adds a photo from the camera and removes it again", async () => {
  launchCameraAsync.mockResolvedValue(buildPickerResult(1));
  await pressButton("Take photo");

  await pressButton("Remove photo 1");

  expect(screen.queryByRole("button", { name: "View photo 1" })).toBeNull();
});

it("keeps the photos that fit and explains the limit", async () => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(3));

  await pressButton("Choose photo");

  expect(await screen.findAllByRole("button", { name: /View photo/ })).toHaveLength(2);
  expect(screen.getByText(/You can add up to 2 photos/)).toBeOnTheScreen();
  expect(screen.getByText(/You chose more files than fit/)).toBeOnTheScreen();
});

it("explains a denied camera and links to the system settings", async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false } as never);
  await pressButton("Take photo");

  await pressButton(/No access to the camera/);

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Choose photo" })).toBeEnabled();
});

it("pages through the photos full screen", async () => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(2));
  await pressButton("Choose photo");
  await pressButton("View photo 1");

  await pressButton("Next photo");

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});
