/**
 * Shows an open screen in German without changing the shared demo account: the profile is
 * rewritten on its way to this page only, and a live event makes the app fetch it again.
 */
import type { Page, WebSocketRoute } from "@playwright/test";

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

/** Runs `capture` in German. A signed-out page uses the sign-in screen's language switch. */
export async function previewInGerman(page: Page, capture: () => Promise<void>): Promise<void> {
  if (!(await page.evaluate(() => "sessionToken" in localStorage))) {
    await page.getByRole("radio", { name: "Deutsch" }).click();
    await capture();
    await page.getByRole("radio", { name: "English" }).click();
    return;
  }
  if (!sockets.has(page)) return;

  const originalLanguage = await page.locator("html").getAttribute("lang");
  await switchProfileLanguage(page, "de");
  await capture();
  await switchProfileLanguage(page, originalLanguage);
  await page.unroute(PROFILE_URL);
}
