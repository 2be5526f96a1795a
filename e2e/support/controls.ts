import type { Locator, Page } from "@playwright/test";

export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await pressButton(page, name);
}

/** Presses the screen's file or photo button and answers its dialog. A string is a file path. */
export async function chooseFiles(
  page: Page,
  files: string | FilePayload | FilePayload[],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose (file|another file|photo)$/);
  await (await fileChooser).setFiles(files);
}
