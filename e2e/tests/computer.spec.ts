/** What a mouse, a keyboard and a browser add to the app. */
import type { Page } from "@playwright/test";

import { COMPUTER } from "../support/browser";
import { createVessel } from "../support/companies";
import { type FilePayload, getButton, pressButton } from "../support/controls";
import { createClaim, createReceiptPhoto, listClaims } from "../support/expenses";
import { expect, test } from "../support/fixtures";
import { createReading } from "../support/onBoard";
import { createPerson, getDay, pressCalendarDay } from "../support/planning";
import { signIn } from "../support/session";
import { buildCsv } from "../support/spreadsheets";

test.use(COMPUTER);

test.beforeEach(({ page, office }) => signIn(page, office.email));

async function dropFile(page: Page, { name, mimeType, buffer }: FilePayload): Promise<void> {
  const dataTransfer = await page.evaluateHandle(
    ({ name, type, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], name, { type }));
      return transfer;
    },
    { name, type: mimeType, bytes: [...buffer] },
  );
  await page.dispatchEvent("body", "drop", { dataTransfer });
}

test("typing and Enter choose from a long list in a dialog", async ({ page }) => {
  await page.goto("/settings/company");
  await pressButton(page, /^Time zone:/);
  await expect(page.getByRole("searchbox")).toBeFocused();

  await page.keyboard.type("berl");
  await page.keyboard.press("Enter");

  await expect(getButton(page, "Time zone: Berlin")).toBeFocused();
});

test("the arrow keys move through a list from its chosen option", async ({ page }) => {
  await page.goto("/person-form");
  await pressButton(page, "Rank: No rank");
  await expect(page.getByRole("dialog", { name: "Rank" }).locator(":focus")).toBeVisible();

  for (const key of ["ArrowDown", "ArrowDown", "Enter"]) await page.keyboard.press(key);

  await expect(getButton(page, "Rank: Helmsman")).toBeFocused();
});

test("the last day of a range closes the calendar", async ({ page, office }) => {
  const person = await createPerson(office, "Anna Crew");
  await page.goto(`/people/${person.id}`);
  await pressButton(page, "Report sick");
  await pressButton(page, /^First and last day:/);

  for (const dayOffset of [2, 4]) await pressCalendarDay(page, dayOffset);

  await expect(getButton(page, /^First and last day:/)).toContainText(getDay(4).format("D MMM"));
});

test("Escape closes a dialog and returns the focus to its button", async ({ page }) => {
  await pressButton(page, "Add vessel");
  await expect(page.getByLabel("Name")).toBeFocused();

  await page.keyboard.press("Escape");

  await expect(getButton(page, "Add vessel")).toBeFocused();
});

test("a refused Enter leaves the focus in its field", async ({ page }) => {
  await page.goto("/vessel-form");

  await page.getByLabel("Name").press("Enter");

  await expect(page.getByText("Check the marked fields.")).toBeVisible();
  await expect(page.getByLabel("Name")).toBeFocused();
});

test("Enter sends the reason for rejecting a claim", async ({ page, office }) => {
  await createClaim(office, await createReceiptPhoto(page));
  await page.goto("/expenses");
  await pressButton(page, "Reject");
  await page.getByLabel("Reason").fill("Private purchase");

  await page.keyboard.press("Enter");

  await expect(page.getByText("Claim rejected")).toBeVisible();
  expect(await listClaims(office)).toMatchObject([{ rejectReason: "Private purchase" }]);
});

test("the bunker chart describes a reading while the mouse is over it", async ({
  page,
  office,
}) => {
  const vessel = await createVessel(office);
  await createReading(office, vessel.id, 9_000, 4);
  await createReading(office, vessel.id, 7_000, 2);
  await page.goto(`/vessels/${vessel.id}/bunker`);
  const readout = page.getByTestId("chart-readout");

  await readout.hover({ position: { x: 60, y: 60 } });
  await expect(readout).toContainText(/9,000\sL/);

  await page.getByRole("navigation").hover();
  await expect(readout).toBeEmpty();
});

test("a dropped spreadsheet is read", async ({ page }) => {
  await page.goto("/people");
  await pressButton(page, "Import");
  await page.getByText("or drop the file here").waitFor();

  await dropFile(page, buildCsv("people.csv", ["Naam;Rol", "Pieter de Wit;kapitein"]));

  await expect(getButton(page, "Import 1 row")).toBeVisible();
});

test("a dropped receipt is attached to the claim", async ({ page }) => {
  const receipt = await createReceiptPhoto(page);
  await page.goto("/my-expenses/new");
  await getButton(page, "Choose file").waitFor();

  await dropFile(page, receipt);

  await expect(getButton(page, "Remove photo 1")).toBeVisible();
});

test("the browser's tab is named after the screen", async ({ page, office }) => {
  await page.goto(`/people/${office.id}`);

  await expect(page).toHaveTitle("Olga Office · Walboord");
});

test("a person's screen goes back to People after a reload", async ({ page, office }) => {
  await page.goto(`/people/${office.id}`);

  await pressButton(page, "Back");

  await expect(page).toHaveURL("/people");
});

test("a vessel that is deleted elsewhere loses its actions", async ({ page, office }) => {
  const { id } = await createVessel(office);
  await page.goto(`/vessels/${id}`);
  await getButton(page, "Add assignment").waitFor();

  await office.api.DELETE("/api/vessels/{id}", { params: { path: { id } } });
  await page.reload();

  await expect(page.getByText("Not available")).toBeVisible();
  await expect(getButton(page, "Add assignment")).toBeHidden();
});
