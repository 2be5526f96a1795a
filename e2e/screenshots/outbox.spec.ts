import { createUser } from "../support/companies";
import { createReceiptPhoto, submitClaim } from "../support/expenses";
import { expect, test } from "../support/fixtures";
import { captureScreen, captureWithText } from "../support/screens";
import { signIn } from "../support/session";

test("outbox and photo viewer", async ({ page, context, office }) => {
  const crew = await createUser(office, { name: "Andrei Popescu" });
  const receipt = await createReceiptPhoto(page);
  await signIn(page, crew.email);
  await page.goto("/my-expenses");
  await page.getByRole("button", { name: "New claim" }).waitFor();

  await page.route("**/api/expenses", (route) =>
    route.fulfill({ status: 400, json: { errors: [{ code: "file_corrupt", attr: "receipt" }] } }),
  );
  await submitClaim(page, receipt, "18,90");
  await expect(page.getByText("1 item could not be sent").filter({ visible: true })).toBeVisible();
  await page.unroute("**/api/expenses");
  await context.setOffline(true);
  await submitClaim(page, receipt, "42,50");
  await page.getByRole("button", { name: /could not be sent/ }).click();
  await expect(page.getByRole("heading", { name: "Outbox" })).toBeVisible();
  await captureScreen(page, "outbox");

  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("button", { name: "View photo 1" }).click();
  await page.getByRole("button", { name: "Zoom out" }).waitFor();
  await captureScreen(page, "photo-viewer");
});

test("empty outbox", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/outbox");
  await captureWithText(page, "Outbox", "outbox-empty");
});
