import { COMPUTER } from "../support/browser";
import { createUser, createVessel, type TestUser } from "../support/companies";
import { expect, test } from "../support/fixtures";
import {
  chooseOption,
  createAssignment,
  createPerson,
  getNoon,
  listPeriods,
  openBoard,
  toPeriod,
} from "../support/planning";
import { signIn } from "../support/session";

async function listWarningKinds(office: TestUser, vessel: { id: string }, days = 60) {
  const { data } = await office.api.GET("/api/vessels/{id}/plan", {
    params: { path: { id: vessel.id }, query: { days } },
  });
  return data.vessel.coverage.map((range) => range.kind);
}

test("two captains on 2/2 for a year leave no gap across both clock changes", async ({
  page,
  office,
}) => {
  const vessel = await createVessel(office, { minCrew: 1 });
  await createPerson(office, "Kees Captain", "captain");
  await createPerson(office, "Rita Relief", "captain");
  await openBoard(page, office.email);

  await page.getByRole("button", { name: "Rotation" }).click();
  await chooseOption(page, "Vessel", "Test Barge");
  await chooseOption(page, "Person", "Kees Captain");
  await chooseOption(page, "Alternates with", "Rita Relief");
  await page.getByRole("button", { name: "Preview" }).click();
  await page.getByRole("button", { name: "Plan 26 assignments" }).click();

  await expect(page.getByRole("button", { name: /^Kees Captain, Captain/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Captain needed/ })).toBeHidden();
  expect(await listPeriods(office)).toEqual(
    Array.from({ length: 26 }, (_, index) => toPeriod(14 * index, 14 * index + 14)),
  );
  expect(await listWarningKinds(office, vessel, 364)).toEqual([]);
});

test("a sick report opens a gap and a suggestion closes it", async ({ page, office }) => {
  const vessel = await createVessel(office, { minCrew: 1 });
  const captain = await createPerson(office, "Kees Captain", "captain");
  await createPerson(office, "Rita Relief", "captain");
  await createAssignment(office, vessel, captain, [-7, 70], "captain");
  await openBoard(page, office.email);

  await page.getByRole("button", { name: /^Kees Captain, Captain/ }).click();
  await page.getByRole("button", { name: "Report sick" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Who can be captain?" })).toBeVisible();
  expect(await listWarningKinds(office, vessel)).toContain("no_captain");
  await page.getByRole("button", { name: "Plan Rita Relief" }).click();

  await expect(page.getByText(/^Rita Relief is planned/)).toBeVisible();
  expect(await listWarningKinds(office, vessel)).toEqual([]);
});

test("a gap is filled in three taps from Home", async ({ page, office }) => {
  const vessel = await createVessel(office, { minCrew: 1 });
  const captain = await createPerson(office, "Kees Captain", "captain");
  await createPerson(office, "Rita Relief", "captain");
  await createAssignment(office, vessel, captain, [-7, 7], "captain");
  await createAssignment(office, vessel, captain, [14, 70], "captain");
  await signIn(page, office.email);

  await page.getByRole("button", { name: /^Test Barge/ }).tap();
  await page.getByRole("button", { name: /^No captain.*Fill$/ }).tap();
  await page.getByRole("button", { name: "Plan Rita Relief" }).tap();

  await expect(page.getByText("Fully crewed for the next 60 days")).toBeVisible();
});

test("a half-day bar has a target of 44 points on a phone", async ({ page, office }) => {
  const vessel = await createVessel(office);
  await createAssignment(office, vessel, await createPerson(office, "Anna Crew"), [-7, 0]);

  await openBoard(page, office.email);

  const bounds = await page.getByRole("button", { name: /^Anna Crew, Crew/ }).boundingBox();
  expect(bounds).toMatchObject({ width: 44, height: 44 });
});

test("a captain who opened only Home sees the incoming relief offline the next day", async ({
  page,
  context,
  office,
}) => {
  const vessel = await createVessel(office);
  const captain = await createUser(office, { name: "Kees Captain", role: "captain" });
  await createAssignment(office, vessel, captain, [-7, 14], "captain");
  await createAssignment(office, vessel, await createPerson(office, "Rita Relief"), [5, 20]);
  const crewChangesResponse = page.waitForResponse("**/api/crew-changes?*", { timeout: 60_000 });
  await signIn(page, captain.email);
  await (await crewChangesResponse).finished();

  await context.setOffline(true);
  await page.clock.setSystemTime(getNoon(1));
  await page.getByRole("tab", { name: "Schedule" }).tap();

  const crewChange = page.getByRole("group", { name: /^Crew change/ }).first();
  await expect(crewChange).toContainText("Rita Relief");
});

test.describe("on a computer", () => {
  test.use(COMPUTER);

  test("the popover of a gap extends the assignment of a captain who stays longer", async ({
    page,
    office,
  }) => {
    const vessel = await createVessel(office, { minCrew: 1 });
    const leaver = await createPerson(office, "Kees Captain", "captain");
    const relief = await createPerson(office, "Rita Relief", "captain");
    await createAssignment(office, vessel, leaver, [-7, 7], "captain");
    await createAssignment(office, vessel, relief, [10, 40], "captain");
    await openBoard(page, office.email);

    await page.getByRole("button", { name: /^Captain needed/ }).click();
    await page.getByRole("button", { name: "Plan Kees Captain" }).click();

    await expect(page.getByRole("button", { name: /^Captain needed/ })).toBeHidden();
    await expect.poll(() => listPeriods(office)).toEqual([toPeriod(-7, 10), toPeriod(10, 40)]);
  });
});
