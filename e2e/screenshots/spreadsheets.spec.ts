import { createUser, createVessel } from "../support/companies";
import { chooseFiles } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { captureScreen, captureWithText } from "../support/screens";
import { signIn } from "../support/session";
import { buildCsv, formatDayFirst, importFile } from "../support/spreadsheets";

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

test("files that import nothing", async ({ page, office }) => {
  await createVessel(office, { name: "Rijnstroom" });
  await signIn(page, office.email);
  await page.goto("/import/vessels");

  await chooseFiles(page, { ...buildCsv("Archief.csv", []), buffer: Buffer.alloc(6_000_000) });
  await captureWithText(page, "Could not read the file", "import-too-large");

  await chooseFiles(page, buildCsv("Schepen.csv", ["Naam;Minimale bemanning"]));
  await captureWithText(page, "Fill in rows under the headers", "import-empty");

  await chooseFiles(page, buildCsv("Schepen.csv", ["Naam;Minimale bemanning", "Rijnstroom;3"]));
  await captureWithText(page, "already in Walboord", "import-unchanged");

  // A handler that never answers keeps the request pending.
  await page.route("**/api/imports/preview", () => undefined);
  await page.reload();
  await chooseFiles(page, PEOPLE);
  await captureWithText(page, "Reading the file", "import-reading");
});

test("a plan whose import fails once", async ({ page, office }) => {
  await createVessel(office, { name: "Rijnstroom" });
  await createUser(office, { name: "Pieter de Wit", role: "captain" });
  await signIn(page, office.email);
  await page.goto("/import/assignments");

  const row = `Rijnstroom;Pieter de Wit;${formatDayFirst(7)};${formatDayFirst(21)}`;
  await chooseFiles(page, buildCsv("Planning.csv", ["Schip;Persoon;Van;Tot", row]));
  await captureWithText(page, "1 person gets one notification", "import-plan-ready");

  await page.route("**/api/imports/commit", (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await page.getByRole("button", { name: "Import 1 row" }).click();
  await captureWithText(page, "The server has a problem", "import-failed");

  await page.getByRole("button", { name: "Import 1 row" }).click();
  await captureWithText(page, "1 row imported", "import-plan-done");
});

test("exporting", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/expenses?status=paid");

  await page.getByRole("button", { name: "Export" }).click();
  await expect(page.getByText("Include receipts")).toBeVisible();
  await captureScreen(page, "export-expenses");

  await page.goto("/export/daysOnBoard");
  await captureWithText(page, "First and last day", "export-days-on-board");
});
