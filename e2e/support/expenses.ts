import type { Page } from "@playwright/test";

import type { TestUser } from "./companies";
import { chooseFiles, type FilePayload } from "./controls";

const RECEIPT_HTML = `
  <pre style="width: 300px; padding: 40px; background: #fcfbf7; font-size: 20px">
      SPOOR TICKETS

  1 x Nijmegen     42.50

  TOTAL        EUR 42.50
  </pre>`;

export async function createReceiptPhoto(page: Page): Promise<FilePayload> {
  const receiptPage = await page.context().newPage();
  await receiptPage.setContent(RECEIPT_HTML);
  const buffer = await receiptPage.locator("pre").screenshot({ type: "jpeg" });
  await receiptPage.close();
  return { name: "receipt.jpg", mimeType: "image/jpeg", buffer };
}

export async function createClaim(user: TestUser, receipt: FilePayload, fields = {}) {
  const body = new FormData();
  const values = { amount: "42.50", currency: "EUR", spentOn: "2027-01-09", category: "travel" };
  for (const [name, value] of Object.entries({ ...values, ...fields })) body.append(name, value);
  body.append("receipt", new File([new Uint8Array(receipt.buffer)], receipt.name));
  const { data } = await user.api.POST("/api/expenses", { body: body as never });
  return data;
}

export async function listClaims(user: TestUser) {
  return (await user.api.GET("/api/expenses")).data.results;
}

/** Submits the claim form, starting from My Expenses. */
export async function submitClaim(page: Page, receipt: FilePayload, amount: string): Promise<void> {
  await page.getByRole("button", { name: "New claim" }).click();
  await chooseFiles(page, receipt);
  await page.getByRole("button", { name: "Remove photo 1" }).waitFor();
  await page.getByLabel("Amount").fill(amount);
  await page.getByRole("button", { name: "Submit claim" }).click();
}
