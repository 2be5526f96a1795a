import { createUser, createVessel } from "../support/companies";
import { DEMO_LOGINS } from "../support/demoLogins";
import { expect, test } from "../support/fixtures";
import { createAssignment } from "../support/planning";
import { captureScreen } from "../support/screens";
import { signIn } from "../support/session";

test("Crew Home on board, with leave and certificates", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.captain);
  await expect(page.getByText(/^Day \d+ of/)).toBeVisible();
  await captureScreen(page, "home-on-board");

  await page.getByRole("button", { name: "My leave" }).click();
  await expect(page.getByText("Approved", { exact: true })).toBeVisible();
  await captureScreen(page, "my-leave");

  await page.getByRole("button", { name: "Request leave" }).click();
  await expect(page.getByRole("button", { name: "Send request" })).toBeVisible();
  await captureScreen(page, "leave-request");

  await page.goto("/my-certificates");
  await expect(page.getByText("Radar certificate")).toBeVisible();
  await captureScreen(page, "my-certificates");
});

test("Crew Home of a deckhand with long names", async ({ page, office }) => {
  const crew = await createUser(office, { name: "Maximiliaan van der Westhuizen-Oosterbroek" });
  const vessel = await createVessel(office, { name: "Koningin Wilhelmina der Nederlanden II" });
  await createAssignment(office, vessel, crew, [-3, 11]);
  await createAssignment(office, vessel, crew, [25, 39]);
  await signIn(page, crew.email);
  await expect(page.getByText("Next assignment")).toBeVisible();
  await captureScreen(page, "home-long-names");
});

test("Crew Home ashore", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.crew);
  await expect(page.getByText("Next assignment")).toBeVisible();
  await captureScreen(page, "home-ashore");
});

test("Crew Home and Expenses while loading", async ({ page }) => {
  // A handler that never answers keeps these requests pending.
  await page.route(/\/api\/(schedule|expenses)/, () => undefined);
  await signIn(page, DEMO_LOGINS.crew);
  await expect(page.getByLabel("Loading").first()).toBeVisible();
  await captureScreen(page, "home-loading");

  await page.goto("/my-expenses");
  await expect(page.getByLabel("Loading").first()).toBeVisible();
  await captureScreen(page, "my-expenses-loading");
});

test("Crew Home and Settings of a new crew member", async ({ page, office }) => {
  const crew = await createUser(office, { name: "Carla Crew" });
  await crew.api.POST("/api/calendar-feed");
  await signIn(page, crew.email);
  await expect(page.getByText("Nothing planned yet")).toBeVisible();
  await captureScreen(page, "home-empty");

  await page.goto("/settings");
  await expect(page.getByText("Add to my calendar")).toBeVisible();
  await captureScreen(page, "settings");
});
