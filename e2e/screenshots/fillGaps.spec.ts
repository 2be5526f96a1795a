import type { Page } from "@playwright/test";

import { createVessel } from "../support/companies";
import { DEMO_LOGINS } from "../support/demoLogins";
import { expect, test } from "../support/fixtures";
import { createPerson, SOLVER_TIMEOUT } from "../support/planning";
import { captureScreen } from "../support/screens";
import { signIn } from "../support/session";

const RUN_URL = /\/api\/gap-fills\/[^/]+$/;

async function showRunState(page: Page, state: object): Promise<void> {
  await page.route(RUN_URL, async (route) => {
    const gapFill = await (await route.fetch()).json();
    await route.fulfill({ json: { ...gapFill, ...state } });
  });
  await page.reload();
}

test("Fill gaps for the demo fleet", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.getByRole("button", { name: "Fill gaps" }).click();
  await expect(page.getByRole("checkbox").first()).toBeVisible(SOLVER_TIMEOUT);
  await captureScreen(page, "fill-gaps-review");

  const error = {
    code: "proposals_outdated",
    meta: { proposals: [{ index: 0, code: "gap_closed" }] },
  };
  await page.route("**/apply", (route) =>
    route.fulfill({ status: 409, json: { errors: [error] } }),
  );
  await page.getByRole("button", { name: /^Apply/ }).click();
  await expect(page.getByText(/stays? short/)).toBeVisible();
  await captureScreen(page, "fill-gaps-outdated");

  await showRunState(page, { status: "unavailable" });
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "fill-gaps-no-worker");

  await showRunState(page, { status: "running", progress: 0.4, coveredShare: 0.82 });
  await expect(page.getByText(/82%/)).toBeVisible();
  await captureScreen(page, "fill-gaps-progress");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("Fill gaps without gaps, and with too few people", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/fill-gaps");
  await expect(page.getByText("There are no gaps")).toBeVisible();
  await captureScreen(page, "fill-gaps-no-gaps");

  await createVessel(office, { minCrew: 1 });
  await page.goto("/fill-gaps");
  await expect(page.getByText("Nobody is free")).toBeVisible(SOLVER_TIMEOUT);
  await captureScreen(page, "fill-gaps-nobody");

  await createPerson(office, "Joost Smeets", "captain");
  await page.getByRole("button", { name: "Search again" }).click();
  await expect(page.getByRole("checkbox").first()).toBeVisible(SOLVER_TIMEOUT);
  await captureScreen(page, "fill-gaps-partial");
});
