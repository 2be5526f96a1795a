import { COMPUTER } from "../support/browser";
import { createUser, createVessel } from "../support/companies";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";

test("a screen survives a reload, and its back button leads to the first tab", async ({
  page,
  office,
}) => {
  const vessel = await createVessel(office);
  await signIn(page, office.email);
  await page
    .getByRole("button", { name: /Test Barge/ })
    .first()
    .click();
  await page.getByRole("tab", { name: "Bunker" }).click();
  await expect(page).toHaveURL(`/vessels/${vessel.id}/bunker`);

  await page.reload();

  await expect(page.getByRole("tab", { name: "Bunker", selected: true })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/fleet");
});

for (const title of ["Bunker", "Tasks", "Settings"]) {
  test(`the back button of ${title} returns to More`, async ({ page, office }) => {
    await signIn(page, office.email);
    await page.getByRole("tab", { name: "More" }).tap();
    await page.getByRole("button", { name: title }).tap();
    await page.getByRole("heading", { name: title, exact: true }).waitFor();

    await page.getByRole("button", { name: "Back" }).tap();

    await expect(page).toHaveURL("/more");
  });
}

test("an office URL takes a crew member to Home", async ({ page, office }) => {
  const crew = await createUser(office, { name: "Andrei Popescu" });
  await signIn(page, crew.email);

  await page.goto("/people");

  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test.describe("on a computer", () => {
  test.use(COMPUTER);

  test("the sidebar stays on a detail screen, and the browser's back button works", async ({
    page,
    office,
  }) => {
    const sidebar = page.getByRole("navigation");
    await signIn(page, office.email);
    await sidebar.getByRole("button", { name: "People" }).click();
    await page.getByRole("main").getByText(office.name).click();
    await expect(page).toHaveURL(`/people/${office.id}`);
    await expect(sidebar.getByRole("button", { name: "People" })).toHaveAttribute(
      "aria-current",
      "page",
    );

    await page.goBack();
    await expect(page).toHaveURL("/people");
    await page.goBack();

    await expect(page.getByRole("heading", { name: "Fleet", exact: true })).toBeVisible();
  });

  test("the browser's back button asks before it discards a form", async ({ page, office }) => {
    await signIn(page, office.email);
    await page.getByRole("button", { name: "Add vessel" }).first().click();
    await page.getByLabel("Name").fill("Loreley");

    await page.evaluate(() => history.back());
    await page.getByRole("button", { name: "Keep editing" }).click();

    await expect(page.getByLabel("Name")).toHaveValue("Loreley");
    await expect(page).toHaveURL("/vessel-form");
  });
});
