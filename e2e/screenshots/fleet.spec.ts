import { DEMO_LOGINS } from "../support/demoLogins";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";
import { signIn } from "../support/session";

test("Office Home and the vessel forms", async ({ page, hasTouch }) => {
  await signIn(page, DEMO_LOGINS.office);
  await expect(page.getByText("Loreley")).toBeVisible();
  await captureScreen(page, "fleet");

  if (hasTouch) await page.getByRole("button", { name: "Search", exact: true }).click();
  await page.getByRole("searchbox").fill("ver");
  await expect(page.getByText("Anouk Vermeulen")).toBeVisible();
  await captureScreen(page, "fleet-search");

  await page.getByRole("button", { name: /^Vertrouwen/ }).click();
  await page.getByRole("button", { name: "Edit vessel" }).click();
  await expect(page.getByLabel("Name")).toHaveValue("Vertrouwen");
  await captureScreen(page, "vessel-form");

  await page.getByRole("button", { name: "Add out-of-service period" }).click();
  await page.getByRole("button", { name: /^First and last day/ }).click();
  await page.getByTestId(/^day-.*-09$/).click();
  await page.getByTestId(/^day-.*-20$/).click();
  await captureScreen(page, "date-range-picker");
});

test("Office Home of a new company, and after a failure", async ({ page, office }) => {
  await page.route("**/api/dashboard", (route) => route.fulfill({ status: 500 }));
  await signIn(page, office.email);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "fleet-error");

  await page.unroute("**/api/dashboard");
  await page.reload();
  await expect(page.getByText("Set up your fleet")).toBeVisible();
  await captureScreen(page, "fleet-guide");
});
