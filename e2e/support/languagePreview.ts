/**
 * Shows an open screen in another language without changing the shared demo account: the profile
 * is rewritten on its way to this page only, and a live event makes the app fetch it again.
 */
import type { Page, WebSocketRoute } from "@playwright/test";

const PREVIEW_LANGUAGES = [
  { code: "de", switchLabel: "Deutsch", name: "german" },
  { code: "nl", switchLabel: "Nederlands", name: "dutch" },
];
const PROFILE_URL = "**/api/me";
const sockets = new WeakMap<Page, WebSocketRoute>();

/** Call before the page's first navigation. */
export async function trackLiveSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/./, (socket) => {
    socket.connectToServer();
    sockets.set(page, socket);
  });
}

/** Overrides the state that the app sees, not the network. `undefined` ends the override. */
async function overrideOnlineState(page: Page, isOnline: true | undefined): Promise<void> {
  await page.evaluate((value) => {
    if (value) Object.defineProperty(navigator, "onLine", { value, configurable: true });
    else Reflect.deleteProperty(navigator, "onLine");
    window.dispatchEvent(new Event(navigator.onLine ? "online" : "offline"));
  }, isOnline);
}

async function switchProfileLanguage(page: Page, language: string): Promise<void> {
  await page.unroute(PROFILE_URL);
  await page.route(PROFILE_URL, async (route) => {
    const profile = await (await route.fetch()).json();
    await route.fulfill({ json: { ...profile, language } });
  });
  // An offline app pauses its queries. Every other request still fails.
  await overrideOnlineState(page, true);
  sockets.get(page).send(JSON.stringify({ kind: "change", resource: "company", id: null }));
  await page.locator(`html[lang="${language}"]`).waitFor({ state: "attached" });
  await overrideOnlineState(page, undefined);
}

/**
 * Runs `capture` once in each preview language. A signed-out page uses the sign-in screen's
 * language switch.
 */
export async function previewLanguages(
  page: Page,
  capture: (languageName: string) => Promise<void>,
): Promise<void> {
  if (!(await page.evaluate(() => "sessionToken" in localStorage))) {
    for (const { switchLabel, name } of PREVIEW_LANGUAGES) {
      await page.getByRole("radio", { name: switchLabel }).click();
      await capture(name);
    }
    await page.getByRole("radio", { name: "English" }).click();
    return;
  }
  if (!sockets.has(page)) return;

  const originalLanguage = await page.locator("html").getAttribute("lang");
  for (const { code, name } of PREVIEW_LANGUAGES) {
    await switchProfileLanguage(page, code);
    await capture(name);
  }
  await switchProfileLanguage(page, originalLanguage);
  await page.unroute(PROFILE_URL);
}
