import { COMPUTER } from "../support/browser";
import { createVessel } from "../support/companies";
import { chooseFiles } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";
import { buildCsv, formatDayFirst, importFile } from "../support/spreadsheets";

const PERIOD = `${formatDayFirst(-3)};${formatDayFirst(70)}`;
const PEOPLE = buildCsv(
  "bemanning.csv",
  ["Bemanning 2027", "", "NAAM;Functie", "Jürgen Groß;Schiffsführer", "Jan Smit ;matroos"],
  "latin1",
);

test("an empty company imports three files and gets a correct dashboard", async ({
  page,
  office,
}) => {
  await signIn(page, office.email);

  await page.getByRole("button", { name: /^Already have it in Excel/ }).click();
  await page.getByRole("button", { name: /^Vessels/ }).click();
  await importFile(
    page,
    buildCsv("schiffe.csv", ["Schiff,ENI,Mindestbesatzung", "Anna,2334517,2", "Berta,4801230,3"]),
  );
  await page.getByRole("button", { name: "Import people" }).click();
  await importFile(page, PEOPLE);
  await page.getByRole("button", { name: "Import assignments" }).click();
  await importFile(
    page,
    buildCsv("plan.csv", [
      "\ufeffVessel;Name;From;Until",
      `Anna;Jürgen Groß;${PERIOD}`,
      `02334517;jan smit;${PERIOD}`,
    ]),
  );
  await page.getByRole("button", { name: "Show the fleet" }).click();

  const crewedVessel = page.getByRole("button", { name: /^Anna/ });
  await expect(crewedVessel).toContainText("2 / 2");
  await expect(crewedVessel).toContainText("J. Groß");
  await expect(crewedVessel).not.toContainText(/Understaffed|No captain/);
  const emptyVessel = page.getByRole("button", { name: /^Berta/ });
  await expect(emptyVessel).toContainText("0 / 3");
  await expect(emptyVessel).toContainText("No captain");
});

test.describe("on a computer", () => {
  test.use(COMPUTER);

  test("an exported plan imports again with no changes", async ({ page, office }) => {
    const vessel = await createVessel(office);
    await office.api.POST("/api/assignments", {
      body: {
        vesselId: vessel.id,
        userId: office.id,
        roleOnBoard: "captain",
        start: new Date().toISOString(),
        end: new Date(Date.now() + 14 * 86_400_000).toISOString(),
        note: "=1+1",
      },
    });
    await signIn(page, office.email);
    await page.goto("/planning");

    await page.getByRole("button", { name: "Export" }).click();
    const download = page.waitForEvent("download");
    await page.getByRole("dialog").getByRole("button", { name: "Export", exact: true }).click();
    const exportPath = await (await download).path();
    await page.waitForURL(/\/planning/);
    await page.goto("/import/assignments");
    await chooseFiles(page, exportPath);

    await expect(page.getByText("Nothing to change")).toBeVisible();
    await expect(page.getByText("Test Barge · Captain")).toBeVisible();
  });

  test("a preview of 10,000 rows renders only those in view", async ({ page, office }) => {
    const lines = Array.from({ length: 10_000 }, (_, index) => `Person ${index};crew`);
    await signIn(page, office.email);
    await page.goto("/import/people");

    await chooseFiles(page, buildCsv("people.csv", ["Name;Role", ...lines]));

    await page.getByRole("button", { name: "Import 10,000 rows" }).waitFor();
    await expect(page.getByText("Person 0", { exact: true })).toBeVisible();
    expect(await page.getByText(/^Person \d+$/).count()).toBeLessThan(100);
  });
});
