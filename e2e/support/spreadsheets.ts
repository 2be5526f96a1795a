import type { Page } from "@playwright/test";

import { chooseFiles, type FilePayload } from "./controls";
import { getDay } from "./planning";

export function buildCsv(name: string, lines: string[], encoding: BufferEncoding = "utf8") {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n"), encoding) };
}

/** "1.5.2027", `dayCount` days from now. */
export function formatDayFirst(dayCount: number): string {
  return getDay(dayCount).format("D.M.YYYY");
}

export async function importFile(page: Page, file: FilePayload): Promise<void> {
  await chooseFiles(page, file);
  await page.getByRole("button", { name: /^Import [\d,]+ rows?$/ }).click();
  await page.getByText(/rows? imported/).waitFor();
}
