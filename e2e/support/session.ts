import { expect, type Page } from "@playwright/test";

import { SAVES_SCREENSHOTS } from "./environment";
import { trackLiveSocket } from "./germanPreview";
import { receiveSignInCode } from "./mail";

/** Signs in through the app's own screens. */
export async function signIn(page: Page, email: string): Promise<void> {
  if (SAVES_SCREENSHOTS) await trackLiveSocket(page);
  await page.goto("/");
  await page.getByLabel("E-mail address").fill(email);
  const code = await receiveSignInCode(email, () =>
    page.getByRole("button", { name: "Send code" }).click(),
  );
  await page.getByLabel("Sign-in code").fill(code);
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeHidden();
}
