import type { Page } from "@playwright/test";

import { createUser } from "../support/companies";
import { chooseFiles, getButton } from "../support/controls";
import { DEMO_LOGINS } from "../support/demoLogins";
import { createClaim, createReceiptPhoto, submitClaim } from "../support/expenses";
import { test } from "../support/fixtures";
import { captureScreen, captureWithText } from "../support/screens";
import { signIn } from "../support/session";

function pressFirstButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

test("expense inbox", async ({ page, hasTouch }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.goto("/expenses");
  await captureWithText(page, "Mooring line", "expense-inbox");

  await pressFirstButton(page, "Reject");
  await pressFirstButton(page, "Reject claim");
  await captureWithText(page, "Give a reason", "expense-reject");
  await pressFirstButton(page, "Close");

  if (hasTouch) await pressFirstButton(page, "Select claims");
  await page.getByRole("checkbox", { name: /Andrei/ }).click();
  await page.getByRole("checkbox", { name: /Tomáš/ }).click();
  await captureWithText(page, "2 selected", "expense-selection");

  await page.getByRole("tab", { name: "Paid" }).click();
  await captureWithText(page, "Marked paid by", "expense-paid");

  await page.getByRole("tab", { name: "Submitted" }).click();
  await pressFirstButton(page, /Possible duplicate/);
  await captureWithText(page, "Compare", "expense-duplicate");
});

test("month end", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.goto("/expenses?status=approved");
  await captureWithText(page, "Airport bus", "expense-month-end");

  await pressFirstButton(page, "Mark paid: Andrei Popescu");
  await captureWithText(page, "cannot be undone", "expense-mark-paid");
  await pressFirstButton(page, "Cancel");

  await pressFirstButton(page, /Airport bus/);
  await pressFirstButton(page, /No euro amount/);
  await captureWithText(page, "Amount in euros", "expense-euro-amount");
});

test("own claims", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.crew);
  await page.goto("/my-expenses");
  await captureWithText(page, "Headphones", "my-expenses");

  await pressFirstButton(page, /Headphones/);
  await captureWithText(page, "Rejected by", "claim-rejected");

  await page.goto("/my-expenses/new");
  await pressFirstButton(page, "Submit claim");
  await captureWithText(page, "Enter the amount.", "claim-form-errors");

  await chooseFiles(page, await createReceiptPhoto(page));
  await page.getByRole("button", { name: "Remove photo 1" }).waitFor();
  await page.getByLabel("Amount").fill("42.50");
  await captureScreen(page, "claim-form");
});

test("unsent claims", async ({ page, context, office }) => {
  const crew = await createUser(office, { name: "Andrei Popescu" });
  await signIn(page, crew.email);
  await page.goto("/my-expenses");
  await captureWithText(page, "No claims yet", "my-expenses-empty");

  const corruptPdf = { name: "a.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1") };
  await submitClaim(page, corruptPdf, "18.40");
  await page.getByText("Not sent", { exact: true }).waitFor();
  await context.setOffline(true);
  await submitClaim(page, await createReceiptPhoto(page), "42.50");
  await captureWithText(page, "Queued", "my-expenses-unsent");
});

test("inbox states", async ({ page, office }) => {
  await createClaim(office, await createReceiptPhoto(page));
  await signIn(page, office.email);
  await page.goto("/expenses");
  await pressFirstButton(page, "Approve");
  await captureWithText(page, "Nothing to approve", "expense-inbox-empty");

  await page.route("**/api/expenses?*", (route) => route.fulfill({ status: 500 }));
  await page.getByRole("tab", { name: "Rejected" }).click();
  await captureWithText(page, "Could not load this", "expense-inbox-error");
});
