import { createVessel } from "../support/companies";
import { chooseFiles } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";
import { signIn } from "../support/session";
import { buildCsv, importFile } from "../support/spreadsheets";

const PEOPLE = buildCsv("Bemanning 2027.csv", [
  "Naam;Functie;E-mail;Mobiel;Schoenmaat",
  `Pieter de Wit;kapitein;pieter.${Date.now()}.${process.pid}@example.com;06 12345678;44`,
  "Jürgen Groß;Schiffsführer;;;43",
  "Łukasz Kowalski;stuurman;;+48 601 234 567;42",
  "Olga Office;;;010 1234567;38",
]);

test("importing people", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.getByRole("button", { name: /^Already have it in Excel/ }).click();
  await captureScreen(page, "spreadsheets");

  await page.getByRole("button", { name: /^People Name/ }).click();
  await captureScreen(page, "import-start");

  await chooseFiles(page, buildCsv("broken.csv", ["Naam;Rol", '"Jan;crew', "Piet;crew"]));
  await page.getByText("Could not read the file").waitFor();
  await captureScreen(page, "import-unreadable");

  await chooseFiles(page, PEOPLE);
  await page.getByText("Ready to import").waitFor();
  await captureScreen(page, "import-ready");

  await page.getByRole("button", { name: "Import 4 rows" }).click();
  await expect(page.getByText("4 rows imported")).toBeVisible();
  await captureScreen(page, "import-done");
});

test("correcting a plan", async ({ page, office }) => {
  await createVessel(office, { name: "Rijnstroom" });
  await signIn(page, office.email);
  await page.goto("/import/people");
  await importFile(page, buildCsv("people.csv", ["Naam;Rol", "Pieter de Wit;kapitein"]));
  await page.getByRole("button", { name: "Import assignments" }).click();

  await chooseFiles(
    page,
    buildCsv("Planning mei.csv", [
      "Schip;Wie;Van;Tot",
      "Rijnstroom;Pieter de Wit;1-5-2027;15-5-2027",
      "Rijnstroom;Pieter de Wit;8-5-2027;22-5-2027",
      "Rijnstrom;Olga Office;5/1/2027;5/15/2027",
    ]),
  );
  await page.getByText("Match the columns").waitFor();
  await captureScreen(page, "import-unmapped");

  await page.getByRole("button", { name: "Match columns" }).last().click();
  await page.getByRole("button", { name: /^B · Wie/ }).click();
  await page.getByRole("radio", { name: "Person", exact: true }).click();
  await captureScreen(page, "import-mapping");

  await page.getByRole("button", { name: "Apply" }).click();
  await expect(page.getByText("2 rows have errors")).toBeVisible();
  await captureScreen(page, "import-errors");
});

test("exporting", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/expenses?status=paid");

  await page.getByRole("button", { name: "Export" }).click();
  await expect(page.getByText("Include receipts")).toBeVisible();
  await captureScreen(page, "export-expenses");
});
