import { createVessel } from "../support/companies";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";

test.beforeEach(async ({ page, office }) => {
  await createVessel(office, { name: "Rijnstroom", registrationNo: "02330001" });
  await signIn(page, office.email);
  await expect(page.getByText("Rijnstroom", { exact: true })).toBeVisible();
});

test("an open screen shows another user's change", async ({ page, office }) => {
  await createVessel(office, { name: "Loreley" });

  await expect(page.getByText("Loreley", { exact: true })).toBeVisible();
});

test("a screen stays readable offline and catches up on reconnect", async ({
  page,
  context,
  office,
}) => {
  await context.setOffline(true);
  await expect(page.getByText("You are offline")).toBeVisible();
  await expect(page.getByText("Rijnstroom", { exact: true })).toBeVisible();
  await createVessel(office, { name: "Loreley" });

  await context.setOffline(false);

  await expect(page.getByText("Loreley", { exact: true })).toBeVisible();
  await expect(page.getByText("You are offline")).toBeHidden();
});
