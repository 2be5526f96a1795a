import { expect, type Page } from "@playwright/test";

import { SAVES_SCREENSHOTS } from "./environment";
import { trackLiveSocket } from "./languagePreview";
import { receiveSignInCode } from "./mail";

async function submitSignInForms(page: Page, email: string): Promise<void> {
  await page.goto("/");
  await page.getByLabel("E-mail address").fill(email);
  const code = await receiveSignInCode(email, () =>
    page.getByRole("button", { name: "Send code" }).click(),
  );
  const verification = page.waitForResponse("**/api/auth/verify");
  await page.getByLabel("Sign-in code").fill(code);
  expect((await verification).ok()).toBe(true);
}

/** Signs in through the app's own screens. */
export async function signIn(page: Page, email: string): Promise<void> {
  if (SAVES_SCREENSHOTS) await trackLiveSocket(page);
  // Parallel tests share the demo logins, and using one code invalidates the others.
  await expect(() => submitSignInForms(page, email)).toPass({ timeout: 60_000 });
  await expect(page.getByLabel("Sign-in code")).toBeHidden();
}
