import { DEMO_LOGINS } from "../support/demoLogins";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";
import { signIn } from "../support/session";

test("notifications", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.captain);
  await page.getByRole("button", { name: /^Notifications/ }).click();
  await expect(page.getByRole("button", { name: "Mark all as read" })).toBeVisible();
  await captureScreen(page, "notifications");
});

test("no notifications", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/notifications");
  await expect(page.getByText("No notifications yet")).toBeVisible();
  await captureScreen(page, "notifications-empty");
});

test("More", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.goto("/more");
  await expect(page.getByText("1 reading is overdue")).toBeVisible();
  await captureScreen(page, "more");
});
