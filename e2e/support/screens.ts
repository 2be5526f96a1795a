/** Checks a screen's accessibility and, for `npm run screenshots`, saves its pictures. */
import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

import { DATA_DIRECTORY } from "../../scripts/environment";

const ANIMATION_MILLISECONDS = 400;
const BLOCKING_IMPACTS = ["serious", "critical"];

async function listBlockingViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function saveScreenshot(page: Page, name: string, variant: string): Promise<void> {
  if (process.env.SAVE_SCREENSHOTS) {
    const device = test.info().project.name.replace("screens-", "");
    await page.screenshot({
      path: path.join(DATA_DIRECTORY, "screenshots", `${device}-${variant}`, `${name}.png`),
    });
  }
}

/** Captures the page as it is now, in the light and the dark theme. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MILLISECONDS);
    await saveScreenshot(page, name, colorScheme);
    expect.soft(await listBlockingViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
