import type { Page } from "@playwright/test";

import type { FilePayload } from "./expenses";

export function buildCsv(name: string, lines: string[], encoding: BufferEncoding = "utf8") {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n"), encoding) };
}

/** "1.5.2027", `dayCount` days from now. */
export function formatDayFirst(dayCount: number): string {
  const date = new Date(Date.now() + dayCount * 86_400_000);
  return date.toLocaleDateString("de", { timeZone: "Europe/Amsterdam" });
}

export async function chooseFile(page: Page, file: FilePayload | string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (another )?file/ }).click();
  await (await fileChooser).setFiles(file);
}

export async function importFile(page: Page, file: FilePayload): Promise<void> {
  await chooseFile(page, file);
  await page.getByRole("button", { name: /^Import [\d,]+ rows?$/ }).click();
  await page.getByText(/rows? imported/).waitFor();
}
