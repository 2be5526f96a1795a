import { createVessel } from "../support/companies";
import { DEMO_LOGINS } from "../support/demoLogins";
import { expect, test } from "../support/fixtures";
import { createPerson } from "../support/planning";
import { captureScreen, captureWithText } from "../support/screens";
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
  await captureWithText(page, "no crew warnings", "out-of-service-form");
  await page.getByRole("button", { name: /^First and last day/ }).click();
  await page.getByTestId(/^day-.*-09$/).click();
  // On a computer the last day closes the picker.
  if (hasTouch) await page.getByTestId(/^day-.*-20$/).click();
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

test("a new vessel while loading, unplanned and offline", async ({ page, context, office }) => {
  await createVessel(office);
  await createPerson(office, "Kees Kok", "captain");
  await page.route("**/api/dashboard", () => undefined);
  await signIn(page, office.email);
  await captureScreen(page, "fleet-loading");

  await page.unroute("**/api/dashboard");
  await page.reload();
  await page.getByRole("button", { name: /^Test Barge/ }).click();
  await page.getByRole("button", { name: /^No captain.*Fill$/ }).click();
  await expect(page.getByRole("button", { name: "Plan Kees Kok" })).toBeVisible();
  await captureScreen(page, "gap-long");

  await page.goBack();
  await context.setOffline(true);
  await expect(
    page
      .getByText(/offline/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await captureScreen(page, "crew-plan-offline");
});

test("a vessel that someone else edits, and one that is gone", async ({ page, office }) => {
  const { id } = await createVessel(office);
  await signIn(page, office.email);
  await page.goto(`/vessel-form/${id}`);
  await page.getByLabel("Name").fill("Loreley");
  await page
    .getByRole("button", { name: /^(Close|Back)$/ })
    .last()
    .click();
  await captureWithText(page, "Discard your changes?", "form-discard");

  await page.getByRole("button", { name: "Keep editing" }).click();
  await office.api.PATCH("/api/vessels/{id}", { params: { path: { id } }, body: { minCrew: 4 } });
  await page.getByRole("button", { name: "Save" }).click();
  await captureWithText(page, "Someone else changed this", "form-stale-edit");

  await office.api.DELETE("/api/vessels/{id}", { params: { path: { id } } });
  page.on("dialog", (dialog) => dialog.accept());
  await page.goto(`/vessels/${id}`);
  await captureWithText(page, /not available/i, "vessel-unavailable");
});
