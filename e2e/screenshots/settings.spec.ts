import { test } from "../support/fixtures";
import { captureWithText } from "../support/screens";
import { signIn } from "../support/session";

test("the forms of Settings", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/settings/phone");
  await captureWithText(page, "your shipmates can see it", "settings-phone");

  await page.goto("/settings/company");
  await captureWithText(page, "Company name", "settings-company");

  await page.getByRole("button", { name: /^Time zone:/ }).click();
  await captureWithText(page, "Berlin", "settings-time-zone");
});
