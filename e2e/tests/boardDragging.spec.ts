import type { Locator, Page } from "@playwright/test";

import { COMPUTER } from "../support/browser";
import { createVessel, type TestUser } from "../support/companies";
import { expect, test } from "../support/fixtures";
import {
  createAssignment,
  createPerson,
  listPeriods,
  openBoard,
  toPeriod,
} from "../support/planning";

test.use(COMPUTER);

const BAR_DAY_COUNT = 7;
const POINTER_STEPS = { steps: 10 };

/** Plans Anna on Test Barge for days 2 to 9, and on Loreley for days 14 to 21. */
async function createPlan(office: TestUser) {
  const vessel = await createVessel(office, { minCrew: 1 });
  const otherVessel = await createVessel(office, { name: "Loreley", registrationNo: "04801234" });
  const person = await createPerson(office, "Anna Crew");
  await createAssignment(office, vessel, person, [2, 2 + BAR_DAY_COUNT]);
  await createAssignment(office, otherVessel, person, [14, 21]);
  return otherVessel;
}

function getBar(page: Page, name = "Anna Crew, Crew, Test Barge") {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

async function openBoardWithBar(page: Page, office: TestUser) {
  await createPlan(office);
  await openBoard(page, office.email);
  return getBar(page);
}

/** Presses the mouse on `bar` and moves it by `dayCount`. Returns the pointer's x. */
async function startDrag(bar: Locator, dragPoint: "middle" | "end", dayCount: number) {
  const { mouse } = bar.page();
  const { x, y, width, height } = await bar.boundingBox();
  const startX = dragPoint === "middle" ? x + width / 2 : x + width - 3;
  const pointerX = startX + (dayCount * width) / BAR_DAY_COUNT;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(pointerX, y + height / 2, POINTER_STEPS);
  return pointerX;
}

async function dragBar(bar: Locator, dragPoint: "middle" | "end", dayCount: number) {
  await startDrag(bar, dragPoint, dayCount);
  await bar.page().mouse.up();
}

async function dragBarToRow(bar: Locator, rowName: string) {
  const page = bar.page();
  const pointerX = await startDrag(bar, "middle", 0);
  const { y, height } = await page.getByRole("group", { name: rowName }).boundingBox();
  await page.mouse.move(pointerX, y + height / 2, POINTER_STEPS);
  await page.mouse.up();
}

test("a drag into an overlap is refused and the bar returns", async ({ page, office }) => {
  const bar = await openBoardWithBar(page, office);
  const originalBox = await bar.boundingBox();
  const preview = page.getByTestId("drag-preview");

  await startDrag(bar, "middle", 8);
  await expect(preview).toContainText("A. Crew");
  await page.mouse.up();

  await expect(page.getByText(/Anna Crew is already on Loreley.*\d+ \w+/)).toBeVisible();
  await expect(preview).toBeHidden();
  expect(await bar.boundingBox()).toEqual(originalBox);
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

test("a drag moves an assignment to another vessel, and Undo returns it", async ({
  page,
  office,
}) => {
  const bar = await openBoardWithBar(page, office);

  await dragBarToRow(bar, "Loreley");
  await expect(getBar(page, "Anna Crew, Crew, Loreley")).toHaveCount(2);
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(bar).toBeVisible();
  expect(await listPeriods(office)).toEqual([toPeriod(2, 9), toPeriod(14, 21)]);
});

test("a drag gives an assignment to a free person, but not to one on board", async ({
  page,
  office,
}) => {
  const otherVessel = await createPlan(office);
  await createAssignment(office, otherVessel, await createPerson(office, "Bob Busy"), [5, 12]);
  await createPerson(office, "Fred Free");
  await openBoard(page, office.email);
  await page.getByRole("tab", { name: "People" }).first().click();

  await dragBarToRow(getBar(page), "Bob Busy");
  await expect(page.getByText(/Bob Busy is already on Loreley/)).toBeVisible();
  await expect(page.getByTestId("drag-preview")).toBeHidden();
  await dragBarToRow(getBar(page), "Fred Free");

  await expect(getBar(page, "Fred Free, Crew, Test Barge")).toBeVisible();
});

test("a drag below the board scrolls to a vessel that was not rendered", async ({
  page,
  office,
}) => {
  await createPlan(office);
  for (let index = 10; index < 30; index += 1) {
    await createVessel(office, { name: `Waal ${index}`, registrationNo: `070000${index}` });
  }
  await openBoard(page, office.email);

  const pointerX = await startDrag(getBar(page), "middle", 0);
  await expect(page.getByRole("group", { name: "Waal 29" })).toHaveCount(0);
  await page.mouse.move(pointerX, COMPUTER.viewport.height - 1, POINTER_STEPS);
  await expect(page.getByTestId("drag-preview")).toContainText("Waal 29", { timeout: 60_000 });
  await page.mouse.up();

  await expect(getBar(page, "Anna Crew, Crew, Waal 29")).toBeVisible();
});

test("Enter on a bar opens the form that does what a drag does", async ({ page, office }) => {
  const bar = await openBoardWithBar(page, office);

  await bar.press("Enter");

  await expect(page.getByRole("heading", { name: "Edit assignment" })).toBeVisible();
});
