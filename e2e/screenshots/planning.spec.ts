import type { Page } from "@playwright/test";

import { DEMO_LOGINS } from "../support/demoLogins";
import { test } from "../support/fixtures";
import { chooseOption, openBoard } from "../support/planning";
import { captureScreen, captureWithText } from "../support/screens";
import { signIn } from "../support/session";

async function openCrewPlan(page: Page) {
  await openBoard(page, DEMO_LOGINS.office);
  await page.getByRole("button", { name: "Loreley Minimum" }).waitFor();
  await page.getByRole("group", { name: "Rijnstroom" }).getByText("Rijnstroom").click();
}

test("planning board", async ({ page }) => {
  await openBoard(page, DEMO_LOGINS.office);
  await captureWithText(page, "Loreley", "board-vessels");
  await page.getByRole("button", { name: /^Captain needed on Loreley/ }).click();
  await captureWithText(page, /^Stays on board/, "board-gap");
  await page.goto("/planning");
  await page.getByRole("radio", { name: /^8 w/ }).click();
  await captureScreen(page, "board-eight-weeks");
  await page.getByRole("radio", { name: /^4 w/ }).click();
  await page.getByRole("tab", { name: "People" }).first().click();
  await captureWithText(page, "Andrei Popescu", "board-people");
  await page.getByRole("tab", { name: "Crew changes" }).click();
  await captureWithText(page, /^Boards/, "board-crew-changes");
  await page.getByRole("button", { name: "Move crew change" }).first().click();
  await captureWithText(page, "Who moves along", "crew-change-move");
});

test("crew plan and gap", async ({ page }) => {
  await openCrewPlan(page);
  await captureWithText(page, /free$/, "crew-plan");
  await page
    .getByRole("button", { name: /^No captain.*Fill$/ })
    .first()
    .click();
  await captureWithText(page, /^Rested/, "gap-candidates");
  await page.getByRole("button", { name: "Other person or dates" }).click();
  await captureWithText(page, "Role on board", "assignment-form");
  await page.getByRole("button", { name: "Person:" }).click();
  await captureWithText(page, /· free$/, "assignment-person-picker");
});

test("crew change detail", async ({ page }) => {
  await openCrewPlan(page);
  await page
    .getByRole("button", { name: /Boards \d/ })
    .first()
    .click();
  await captureWithText(page, "Duration", "crew-change-detail");
  await page.getByRole("button", { name: "Edit assignment" }).click();
  await captureWithText(page, "Role on board", "assignment-edit");
  await page.getByRole("button", { name: "Delete assignment" }).click();
  await captureWithText(page, "Delete this assignment?", "assignment-delete");
});

test("crew change location", async ({ page }) => {
  await openCrewPlan(page);
  await page.getByText("Nijmegen, Waalhaven").filter({ visible: true }).click();
  await page.getByLabel("Location", { exact: true }).waitFor();
  await captureScreen(page, "crew-change-location");
});

test("rotation", async ({ page }) => {
  await openCrewPlan(page);
  await page.getByRole("button", { name: "Rotation" }).click();
  await chooseOption(page, "Person", "Dirk Albers");
  await captureScreen(page, "rotation-form");
  await page.getByRole("button", { name: "Preview" }).click();
  await captureWithText(page, "Change rotation", "rotation-preview");
});

test("empty board", async ({ page, office }) => {
  await openBoard(page, office.email);
  await captureWithText(page, "Nothing to plan yet", "board-empty");
});

test("schedule", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.captain);
  await page.goto("/schedule");
  await captureWithText(page, /^Crew change ·/, "schedule");
  await page.getByRole("tab", { name: "Past" }).click();
  const pastAssignment = page.getByRole("button", { name: /Rijnstroom.*Captain/ }).first();
  await pastAssignment.waitFor();
  await captureScreen(page, "schedule-past");
  await pastAssignment.click();
  await captureWithText(page, "Shipmates", "schedule-assignment");
});
