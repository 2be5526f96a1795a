import type { Locator, Page } from "@playwright/test";

import { COMPUTER } from "../support/browser";
import { createVessel, type TestUser } from "../support/companies";
import { expect, test } from "../support/fixtures";
import {
  chooseOption,
  createAssignment,
  createPerson,
  getNoon,
  openBoard,
} from "../support/planning";
import { signIn } from "../support/session";

async function listPeriods(office: TestUser) {
  const { data } = await office.api.GET("/api/assignments");
  return data.results.map(({ start, end }) => [Date.parse(start), Date.parse(end)]);
}

async function listWarningKinds(office: TestUser, vessel: { id: string }, days = 60) {
  const { data } = await office.api.GET("/api/vessels/{id}/plan", {
    params: { path: { id: vessel.id }, query: { days } },
  });
  return data.vessel.coverage.map((range) => range.kind);
}

function toPeriod(...days: number[]) {
  return days.map((dayOffset) => Date.parse(getNoon(dayOffset)));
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
  await signIn(page, office.email);
  await page.goto(`/vessels/${vessel.id}`);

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

test.describe("on a computer", () => {
  test.use(COMPUTER);

  const BAR_DAY_COUNT = 7;

  async function openBoardWithBar(page: Page, office: TestUser) {
    const vessel = await createVessel(office, { minCrew: 1 });
    const otherVessel = await createVessel(office, { name: "Loreley", registrationNo: "04801234" });
    const person = await createPerson(office, "Anna Crew");
    await createAssignment(office, vessel, person, [2, 2 + BAR_DAY_COUNT]);
    await createAssignment(office, otherVessel, person, [14, 21]);
    await openBoard(page, office.email);
    return page.getByRole("button", { name: /^Anna Crew, Crew, Test Barge/ });
  }

  async function dragBar(bar: Locator, grabPoint: "middle" | "end", dayCount: number) {
    const { mouse } = bar.page();
    const { x, y, width, height } = await bar.boundingBox();
    const grabX = grabPoint === "middle" ? x + width / 2 : x + width - 3;
    await mouse.move(grabX, y + height / 2);
    await mouse.down();
    await mouse.move(grabX + (dayCount * width) / BAR_DAY_COUNT, y + height / 2, { steps: 20 });
    await mouse.up();
  }

  test("a drag into an overlap is refused and the bar returns", async ({ page, office }) => {
    const bar = await openBoardWithBar(page, office);
    const originalBox = await bar.boundingBox();

    await dragBar(bar, "middle", 8);

    await expect(page.getByText(/Anna Crew is already on Loreley/)).toBeVisible();
    await expect.poll(() => bar.boundingBox()).toEqual(originalBox);
    expect(await listPeriods(office)).toEqual([toPeriod(2, 9), toPeriod(14, 21)]);
  });

  test("a drag moves an assignment, and Undo restores it", async ({ page, office }) => {
    const bar = await openBoardWithBar(page, office);

    await dragBar(bar, "middle", 3);
    await expect.poll(() => listPeriods(office)).toContainEqual(toPeriod(5, 12));
    await page.getByRole("button", { name: "Undo" }).click();

    await expect.poll(() => listPeriods(office)).toContainEqual(toPeriod(2, 9));
  });

  test("a drag of the end resizes an assignment", async ({ page, office }) => {
    const bar = await openBoardWithBar(page, office);

    await dragBar(bar, "end", 2);

    await expect.poll(() => listPeriods(office)).toContainEqual(toPeriod(2, 11));
  });

  test("Enter on a bar opens the form that does what a drag does", async ({ page, office }) => {
    const bar = await openBoardWithBar(page, office);

    await bar.press("Enter");

    await expect(page.getByRole("heading", { name: "Edit assignment" })).toBeVisible();
  });
});
