/** Records and steps for tests of bunker levels and tasks. */
import type { Page } from "@playwright/test";

import { createUser, createVessel, type TestUser } from "./companies";
import { chooseFiles, type FilePayload } from "./controls";
import { createAssignment } from "./planning";

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Creates a vessel with a captain who has been on board for a week. */
export async function createCrewedVessel(office: TestUser, vesselFields = {}) {
  const vessel = await createVessel(office, vesselFields);
  const captain = await createUser(office, { name: "Carla Captain", role: "captain" });
  const assignment = await createAssignment(office, vessel, captain, [-7, 7], "captain");
  return { vessel, captain, assignment };
}

export async function createReading(
  user: TestUser,
  vesselId: string,
  levelLitres: number,
  ageDays: number,
): Promise<void> {
  const takenAt = new Date(Date.now() - ageDays * MILLISECONDS_PER_DAY).toISOString();
  await user.api.POST("/api/bunker-readings", { body: { vesselId, levelLitres, takenAt } });
}

export async function attachPhotos(page: Page, photos: FilePayload[]): Promise<void> {
  await chooseFiles(page, photos);
  await page.getByRole("button", { name: "Remove photo 1" }).waitFor();
}

/** Returns `photoCount` JPEG files, each a different strip of the page as it is now. */
export async function createPhotos(page: Page, photoCount: number): Promise<FilePayload[]> {
  const photos = [];
  for (let index = 0; index < photoCount; index++) {
    const clip = { x: 0, y: 60 * index, width: 320, height: 240 };
    const buffer = await page.screenshot({ type: "jpeg", clip });
    photos.push({ name: `photo-${index}.jpg`, mimeType: "image/jpeg", buffer });
  }
  return photos;
}
