import { test as base, type BrowserContext, type Page } from "@playwright/test";

import { createCompany, type TestUser } from "./companies";
import { signIn } from "./session";

interface Fixtures {
  /** The office user of a new, empty company. */
  office: TestUser;
  /** Opens the app on a second device, signed in as `email`. */
  openDevice: (email: string, options?: object) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  office: async ({}, provide) => {
    await provide(await createCompany());
  },

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (email, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, email);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from "@playwright/test";
