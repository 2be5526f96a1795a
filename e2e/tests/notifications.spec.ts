import type { Page } from "@playwright/test";

import { createUser, createVessel } from "../support/companies";
import { expect, test } from "../support/fixtures";
import { createAssignment } from "../support/planning";
import { signIn } from "../support/session";

/** Signs in and waits until the server has accepted the websocket, since pushes are not replayed. */
async function signInAndConnect(page: Page, email: string) {
  const connection = page
    .waitForEvent("websocket")
    .then((socket) => socket.waitForEvent("framereceived"));
  await signIn(page, email);
  await connection;
}

test("after switching to German, a new push appears in German", async ({ page, office }) => {
  const vessel = await createVessel(office);
  const crew = await createUser(office, { name: "Andrei Popescu" });
  await signInAndConnect(page, crew.email);
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(page.getByRole("tab", { name: "Dienstplan" })).toBeVisible();

  const assignment = await createAssignment(office, vessel, crew, [3, 17]);

  await expect(page.getByRole("status").getByText(/^Neuer Einsatz: .*Test Barge/)).toBeVisible();
  await page.getByRole("button", { name: "Öffnen", exact: true }).click();
  await expect(page).toHaveURL(`/schedule/${assignment.id}`);
});

test("with pushes off, the list is still filled and can be marked as read", async ({
  page,
  office,
}) => {
  const vessel = await createVessel(office);
  const crew = await createUser(office, { name: "Andrei Popescu" });
  await crew.api.PATCH("/api/me", { body: { notificationsEnabled: false } });
  await signInAndConnect(page, crew.email);

  await createAssignment(office, vessel, crew, [3, 17]);

  await page.getByRole("button", { name: "Notifications, 1 unread" }).click();
  await expect(page.getByRole("button", { name: /New assignment/ })).toBeVisible();
  await page.getByRole("button", { name: "Mark all as read" }).click();
  await expect(page.getByRole("img", { name: "Unread" })).toBeHidden();
  await expect(page.getByText(/^New assignment: /)).toBeHidden();
});
