import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";

test("sign-in", async ({ page, office }) => {
  await page.goto("/");
  await expect(page.getByLabel("E-mail address")).toBeVisible();
  await captureScreen(page, "sign-in");

  await page.getByLabel("E-mail address").fill("nobody@example.com");
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-no-access");

  await page.getByLabel("E-mail address").fill(office.email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Sign-in code").fill("482");
  await captureScreen(page, "sign-in-code");
});
