import { COMPUTER } from "../support/browser";
import { runManagementCommand, type TestUser } from "../support/companies";
import { pressButtons } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { createCrewedVessel, createReading } from "../support/onBoard";
import { signIn } from "../support/session";

async function listLevels(user: TestUser): Promise<number[]> {
  const { data } = await user.api.GET("/api/bunker-readings");
  return data.results.map((reading) => reading.levelLitres);
}

test("a level entered offline shows as queued and is stored once although the sync retries twice", async ({
  page,
  context,
  office,
}) => {
  const { captain } = await createCrewedVessel(office);
  await signIn(page, captain.email);
  await page.getByText("No reading yet").waitFor();
  await context.setOffline(true);

  await pressButtons(page, "Enter bunker level", "1", "5", "000", "Save and send later");
  await expect(page.getByText("Queued", { exact: true })).toBeVisible();
  expect(await listLevels(office)).toEqual([]);

  // The server handles every attempt, but the first two responses are lost.
  const responseStatuses: number[] = [];
  await page.route("**/api/bunker-readings", async (route) => {
    if (!(await page.evaluate(() => navigator.onLine))) return route.abort();
    const response = await route.fetch();
    return responseStatuses.push(response.status()) <= 2
      ? route.abort()
      : route.fulfill({ response });
  });
  await context.setOffline(false);

  await expect(page.getByText("Queued", { exact: true })).toBeHidden({ timeout: 40_000 });
  expect(responseStatuses).toEqual([201, 200, 200]);
  expect(await listLevels(office)).toEqual([15_000]);
});

test("the captain gets one reminder when the last reading is older than the interval", async ({
  page,
  office,
}) => {
  const { vessel, captain } = await createCrewedVessel(office, { bunkerReminderDays: 3 });
  await createReading(captain, vessel.id, 18_400, 4);

  await runManagementCommand("run_daily_jobs", `--company-id=${vessel.companyId}`);
  await runManagementCommand("run_daily_jobs", `--company-id=${vessel.companyId}`);

  await signIn(page, captain.email);
  await page.goto("/notifications");
  const reminder = page.getByRole("button", { name: /No recent bunker level for Test Barge/ });
  await expect(reminder).toHaveCount(1);
  await reminder.click();
  await expect(page.getByText(/^Last: 18,400 L/)).toBeVisible();
});

test("a level above 2,000,000 L gets a message and can be corrected", async ({ page, office }) => {
  const { captain } = await createCrewedVessel(office);
  await signIn(page, captain.email);

  await pressButtons(page, "Enter bunker level", "3", "000", "000", "Save");
  await expect(page.getByText("Enter a level from 0 to 2,000,000 L.")).toBeVisible();
  await pressButtons(page, "Delete last digit", "Delete last digit", "Save");

  await expect.poll(() => listLevels(office)).toEqual([30_000]);
});

test("the office corrects a missing zero and the consumption follows", async ({ page, office }) => {
  const { vessel, captain } = await createCrewedVessel(office);
  await createReading(captain, vessel.id, 20_000, 5);
  await createReading(captain, vessel.id, 1_600, 1);
  await signIn(page, office.email);
  await page.goto("/bunker");
  await page.getByRole("button", { name: /Test Barge.*4,600 L/ }).click();

  await page.getByRole("button", { name: /^1,600 L/ }).click();
  await page.getByLabel("Level in litres").fill("16.000");
  await pressButtons(page, "Save");

  await expect(page.getByText("Average 1,000 L a day")).toBeVisible();
});

test("on a computer the level is typed and saved with the keyboard", async ({
  office,
  openDevice,
}) => {
  const { captain } = await createCrewedVessel(office);
  const page = await openDevice(captain.email, COMPUTER);
  await pressButtons(page, "Enter bunker level");
  await expect(page.getByLabel("Level in litres")).toBeFocused();

  await page.keyboard.type("15.000");
  await page.keyboard.press("Enter");

  await expect.poll(() => listLevels(office)).toEqual([15_000]);
});
