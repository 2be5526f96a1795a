/** Checks a screen's accessibility and, for `npm run screenshots`, saves its pictures. */
import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

import { DATA_DIRECTORY } from "../../scripts/environment";
import { PHONE } from "./browser";
import { SAVES_SCREENSHOTS } from "./environment";
import { previewLanguages } from "./languagePreview";

const ANIMATION_MILLISECONDS = 400;
const SMALL_PHONE_VIEWPORT = { width: 360, height: 780 };
const BLOCKING_IMPACTS = ["serious", "critical"];

async function listBlockingViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function saveScreenshot(page: Page, name: string, variant: string): Promise<void> {
  const device = test.info().project.name.replace("screens-", "");
  await page.screenshot({
    path: path.join(DATA_DIRECTORY, "screenshots", `${device}-${variant}`, `${name}.png`),
  });
}

async function saveTranslatedScreenshots(page: Page, name: string): Promise<void> {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await previewLanguages(page, async (languageName) => {
    await page.waitForTimeout(ANIMATION_MILLISECONDS);
    await saveScreenshot(page, name, languageName);
  });
  await page.setViewportSize(PHONE.viewport);
}

/** Captures the page as it is now: light, dark and, on a phone, 360 wide in German and Dutch. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A phone has no hover state, which the last click would leave on a control.
  if (test.info().project.use.hasTouch) await page.mouse.move(0, 0);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MILLISECONDS);
    if (SAVES_SCREENSHOTS) await saveScreenshot(page, name, colorScheme);
    expect.soft(await listBlockingViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  if (SAVES_SCREENSHOTS && page.viewportSize().width === PHONE.viewport.width) {
    await saveTranslatedScreenshots(page, name);
  }
}

/** Captures the page once `text` is visible. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
  waitOptions?: { timeout: number },
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor(waitOptions);
  await captureScreen(page, name);
}
