import { chooseFiles } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { captureWithText } from "../support/screens";
import { signIn } from "../support/session";
import { buildCsv } from "../support/spreadsheets";

test("choosing a code page", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/import/people");

  // The byte A3 is "£" in Windows-1252 and "Ł" in Windows-1250.
  await chooseFiles(page, buildCsv("zaloga.csv", ["Name;Role", "£ukasz Nowak;crew"], "latin1"));
  await captureWithText(page, "Which spelling is right?", "import-code-page");

  await page.getByRole("button", { name: /^Łukasz Nowak/ }).click();
  await expect(page.getByRole("button", { name: "Import 1 row" })).toBeVisible();
});
