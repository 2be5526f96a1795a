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

async function refetchProfile(page: Page, expectedLanguage: string): Promise<void> {
  sockets.get(page).send(JSON.stringify({ kind: "change", resource: "company", id: null }));
  await page.locator(`html[lang="${expectedLanguage}"]`).waitFor({ state: "attached" });
}

/** Runs `capture` in German. Does nothing while the page is signed out or offline. */
export async function previewInGerman(page: Page, capture: () => Promise<void>): Promise<void> {
  const canRefetchProfile = await page.evaluate(
    () => navigator.onLine && "sessionToken" in localStorage,
  );
  if (!sockets.has(page) || !canRefetchProfile) return;

  const originalLanguage = await page.locator("html").getAttribute("lang");
  await page.route(PROFILE_URL, async (route) => {
    const profile = await (await route.fetch()).json();
    await route.fulfill({ json: { ...profile, language: "de" } });
  });
  await refetchProfile(page, "de");
  await capture();
  await page.unroute(PROFILE_URL);
  await refetchProfile(page, originalLanguage);
}
