/** The frequent tasks start on Home without scrolling. planningBoard.spec.ts covers filling a gap. */
import type { Page } from "@playwright/test";

import { chooseFiles, getButton } from "../support/controls";
import { DEMO_LOGINS } from "../support/demoLogins";
import { createReceiptPhoto, listClaims } from "../support/expenses";
import { expect, test } from "../support/fixtures";
import { createCrewedVessel } from "../support/onBoard";
import { signIn } from "../support/session";

// A 360 x 780 phone without its status bar and home bar.
test.use({ viewport: { width: 360, height: 700 } });

async function tapWithoutScrolling(page: Page, name: string | RegExp): Promise<void> {
  const button = getButton(page, name);
  await expect(button).toBeInViewport({ ratio: 1 });
  await button.tap();
}

test("a bunker level takes two taps and its digits", async ({ page, office }) => {
  const { captain } = await createCrewedVessel(office);
  await signIn(page, captain.email);

  for (const name of ["Enter bunker level", "1", "5", "000", "Save"]) {
    await tapWithoutScrolling(page, name);
  }

  await expect
    .poll(async () => (await office.api.GET("/api/bunker-readings")).data.results)
    .toMatchObject([{ levelLitres: 15_000 }]);
});

// A phone's camera adds two taps, for the shutter and for accepting the photo.
test("a claim takes three taps in the app and its amount", async ({ page, office }) => {
  const { captain } = await createCrewedVessel(office);
  const receipt = await createReceiptPhoto(page);
  await signIn(page, captain.email);

  await tapWithoutScrolling(page, /^New claim/);
  await chooseFiles(page, receipt);
  await expect(page.getByLabel("Amount")).toBeFocused();
  await page.keyboard.type("42,50");
  await tapWithoutScrolling(page, "Submit claim");

  await expect.poll(() => listClaims(office)).toMatchObject([{ amount: "42.50" }]);
});

for (const role of ["captain", "crew"] as const) {
  test(`a new claim stays in view on the full Home of the demo ${role}`, async ({ page }) => {
    await signIn(page, DEMO_LOGINS[role]);
    await page.getByText("Next assignment").waitFor();
    await page.getByText("Next flight").waitFor();

    await expect(getButton(page, /^New claim/)).toBeInViewport({ ratio: 1 });
  });
}

test("the next ticket's file takes one tap", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.captain);
  await page.getByText("Saved offline").waitFor();
  await page.evaluate(() => {
    window.open = (address) => Object.assign(window, { openedAddress: address });
  });

  await tapWithoutScrolling(page, /^Open ticket/);

  await expect.poll(() => page.evaluate("window.openedAddress")).toMatch(/^blob:/);
});
