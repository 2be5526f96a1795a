import type { Page } from "@playwright/test";

import { createUser, createVessel, type TestUser } from "../support/companies";
import { getButton, pressButton, pressButtons } from "../support/controls";
import { expect, test } from "../support/fixtures";
import {
  chooseOption,
  createAssignment,
  createPerson,
  getDate,
  listPeriods,
  openBoard,
  toPeriod,
} from "../support/planning";
import { signIn } from "../support/session";

async function previewRotation(page: Page, office: TestUser) {
  await openBoard(page, office.email);
  await pressButton(page, "Rotation");
  await chooseOption(page, "Vessel", "Test Barge");
  await chooseOption(page, "Person", "Anna Crew");
  await pressButton(page, "Preview");
}

test("a rotation's preview names the person, vessel and dates of a conflict", async ({
  page,
  office,
}) => {
  await createVessel(office);
  const otherVessel = await createVessel(office, { name: "Loreley", registrationNo: "04801234" });
  await createAssignment(office, otherVessel, await createPerson(office, "Anna Crew"), [30, 35]);

  await previewRotation(page, office);

  await expect(page.getByText(/^Anna Crew · On Loreley, \d+/)).toBeVisible();
  expect(await listPeriods(office)).toEqual([toPeriod(30, 35)]);
});

test("deleting this and following keeps the earlier periods of a rotation", async ({
  page,
  office,
}) => {
  await createVessel(office);
  await createPerson(office, "Anna Crew");
  await previewRotation(page, office);
  await pressButton(page, "Plan 13 assignments");
  await page.getByText("Rotation planned").waitFor();
  await page.goto("/planning?weekOffset=4");

  await pressButton(page, /^Anna Crew, Crew/);
  await page.getByRole("radio", { name: "This and following" }).click();
  await pressButton(page, "Delete assignment");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Delete/ })
    .click();

  await expect.poll(() => listPeriods(office)).toEqual([toPeriod(0, 14)]);
});

test("the board shows a missing second captain and ADN holder, except at the shipyard", async ({
  page,
  office,
}) => {
  const vessel = await createVessel(office, { minCrew: 2, minCaptains: 2, requiresAdn: true });
  const captain = await createPerson(office, "Kees Captain", "captain");
  await createAssignment(office, vessel, captain, [-7, 20], "captain");
  await office.api.POST("/api/out-of-service-periods", {
    body: { vesselId: vessel.id, startDate: getDate(5), endDate: getDate(8) },
  });

  await openBoard(page, office.email);

  await expect(getButton(page, /^Out of service, Test Barge/)).toBeVisible();
  await expect(getButton(page, /^Captain needed/)).toHaveCount(2);
  await expect(getButton(page, /^No ADN/)).toHaveCount(2);
});

test("a person's screen warns about rest and about an expiring certificate", async ({
  page,
  office,
}) => {
  const person = await createPerson(office, "Anna Crew");
  await createAssignment(office, await createVessel(office), person, [-7, 28]);
  await office.api.POST("/api/certificates", {
    body: { userId: person.id, kind: "medical", expiresOn: getDate(10) },
  });
  await signIn(page, office.email);

  await page.goto(`/people/${person.id}`);

  await expect(page.getByText(/Check rest: 35 days in a row/)).toBeVisible();
  await expect(page.getByText(/Medical certificate is valid until/)).toBeVisible();
});

test("the location that the captain sets reaches the relief", async ({
  page,
  office,
  openDevice,
}) => {
  const vessel = await createVessel(office);
  const captain = await createUser(office, { name: "Kees Captain", role: "captain" });
  const relief = await createUser(office, { name: "Rita Relief" });
  await createAssignment(office, vessel, captain, [-7, 14], "captain");
  await createAssignment(office, vessel, await createPerson(office, "Leo Leaver"), [-7, 5]);
  await createAssignment(office, vessel, relief, [5, 20]);
  await signIn(page, captain.email);
  await page.goto("/schedule");

  await getButton(page, "Add location").first().click();
  await page.getByRole("textbox", { name: "Location" }).fill("Lobith");
  await pressButtons(page, "Save");
  await getButton(page, "Change location: Lobith").waitFor();

  const reliefPage = await openDevice(relief.email);
  await reliefPage.goto("/schedule");
  await expect(reliefPage.getByText("Lobith")).toBeVisible();
  await expect(reliefPage.getByText("Relieves Leo Leaver")).toBeVisible();
});
