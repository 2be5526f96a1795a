import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { DATA_DIRECTORY, MOBILE_DIRECTORY } from "../../scripts/environment";
import { COMPUTER } from "../support/browser";
import { DEMO_LOGINS } from "../support/demoLogins";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";

const EXPORT_DIRECTORIES = {
  web: path.join(MOBILE_DIRECTORY, "dist"),
  phone: path.join(DATA_DIRECTORY, "native-export"),
};
const DEMO_TEXTS = [...Object.values(DEMO_LOGINS), "Waal Shipping"];
const OFFICE_PATHS = ["fleet", "planning", "people", "bunker", "tasks", "settings", "expenses"];

for (const [target, directory] of Object.entries(EXPORT_DIRECTORIES)) {
  test(`the ${target} bundles contain no test login`, () => {
    test.skip(target === "phone" && !existsSync(directory), "Needs `npm run export:native`.");
    const bundles = readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((name) => /\.(js|html)$/.test(name))
      .map((name) => readFileSync(path.join(directory, name), "utf8"));

    expect(bundles).not.toEqual([]);
    expect(DEMO_TEXTS.filter((text) => bundles.some((code) => code.includes(text)))).toEqual([]);
  });
}

test.describe(() => {
  test.use(COMPUTER);

  test("the app works within its content security policy", async ({ page }) => {
    const violations: string[] = [];
    await page.exposeFunction("recordViolation", (text: string) => violations.push(text));
    await page.addInitScript(`document.addEventListener("securitypolicyviolation", (event) =>
      recordViolation(event.violatedDirective + " " + event.blockedURI))`);
    await signIn(page, DEMO_LOGINS.office);

    for (const screenPath of OFFICE_PATHS) {
      const response = await page.goto(`/${screenPath}`, { waitUntil: "networkidle" });
      expect(response.headers()["content-security-policy"]).toContain("script-src 'self';");
    }

    await expect(page.locator("img[src^='blob:']").first()).toBeAttached();
    expect(violations).toEqual([]);
  });
});
