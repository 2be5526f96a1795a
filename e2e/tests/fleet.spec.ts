import { createCompany, createUser, createVessel } from "../support/companies";
import { COMPUTER } from "../support/browser";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";

test("a new vessel is shown as understaffed and without a captain", async ({ page, office }) => {
  await signIn(page, office.email);

  await page.getByRole("button", { name: "Add vessel" }).click();
  await page.getByLabel("Name").fill("Test Barge");
  await expect(page.getByRole("group", { name: "Minimum crew" })).toContainText("3");
  await page.getByRole("button", { name: "Save" }).click();

  const card = page.getByRole("button", { name: /^Test Barge/ });
  await expect(card).toContainText("0 / 3");
  await expect(card).toContainText("Understaffed");
  await expect(card).toContainText("No captain");
});

test("another company's vessel is denied and nothing of it is shown", async ({ page, office }) => {
  const foreignVessel = await createVessel(await createCompany(), { name: "Foreign Barge" });
  await signIn(page, office.email);

  for (const path of [`/vessels/${foreignVessel.id}`, `/vessel-form/${foreignVessel.id}`]) {
    const response = page.waitForResponse(`**/api/vessels/${foreignVessel.id}`);
    await page.goto(path);

    expect((await response).status()).toBe(404);
    await expect(page.getByText("you have no access to it")).toBeVisible();
    expect(await page.content()).not.toContain("Foreign Barge");
  }
});

test("the guide leads a new company to its first vessel, person and assignment", async ({
  page,
  office,
}) => {
  await signIn(page, office.email);

  await page.getByRole("button", { name: "Add your first vessel" }).click();
  await page.getByLabel("Name").fill("Test Barge");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Add your first person" }).click();
  await page.getByLabel("Name").fill("Carla Crew");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Plan the first assignment" }).click();
  await page.getByRole("button", { name: /^Person:/ }).click();
  await page.getByRole("radio", { name: /^Carla Crew/ }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("1 vessel needs crew")).toBeVisible();
  await expect(page.getByText("Set up your fleet")).toBeHidden();
});

test("switching to German translates the screens and outlasts a reload", async ({
  page,
  office,
}) => {
  await createVessel(office);
  await createUser(office, { name: "Carla Crew" });
  await signIn(page, office.email);

  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();

  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
  await page.getByRole("tab", { name: "Personen" }).click();
  await expect(page.getByText("Besatzung · An Land")).toBeVisible();
  await page.getByRole("tab", { name: "Flotte" }).click();
  await page.reload();
  await expect(page.getByText("Unterbesetzt · jetzt")).toBeVisible();
  await page.getByRole("button", { name: /^Test Barge/ }).click();
  await page.getByRole("button", { name: "Schiff bearbeiten" }).click();
  await expect(page.getByRole("group", { name: "Mindestbesatzung" })).toBeVisible();
});

test.describe("on a computer", () => {
  test.use(COMPUTER);

  test("an out-of-service period keeps the vessel form's unsaved input", async ({
    page,
    office,
  }) => {
    const vessel = await createVessel(office);
    await signIn(page, office.email);
    await page.goto(`/vessel-form/${vessel.id}`);

    await page.getByLabel("Name").fill("Renamed Barge");
    await page.getByRole("button", { name: "Add out-of-service period" }).click();
    await page.getByRole("button", { name: /^First and last day/ }).click();
    await page.getByRole("button", { name: "Next month" }).click();
    await page.getByTestId(/^day-.*-05$/).click();
    await page.getByRole("button", { name: "Done" }).click();
    await page.getByLabel("Note").fill("Shipyard");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("button", { name: /Shipyard/ })).toBeVisible();
    await page.getByLabel("Name").press("Enter");

    await expect(page.getByRole("button", { name: /^Renamed Barge/ })).toContainText(
      "Out of service",
    );
  });

  test("a deleted vessel leaves the fleet", async ({ page, office }) => {
    await createVessel(office);
    await signIn(page, office.email);

    await page.getByRole("button", { name: /^Test Barge/ }).click();
    await page.getByRole("button", { name: "Edit vessel" }).click();
    await page.getByLabel("Name").fill("An unsaved name");
    await page.getByRole("button", { name: "Delete vessel" }).click();
    await page.getByRole("button", { name: "Delete", exact: true }).click();

    await expect(page.getByRole("button", { name: "Add your first vessel" })).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
});
