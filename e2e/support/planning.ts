/** Dates, records and form steps for tests that need a crew plan. */
import { expect, type Page } from "@playwright/test";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";

import type { TestUser } from "./companies";
import { signIn } from "./session";

dayjs.extend(utc);
dayjs.extend(timezone);

const COMPANY_TIME_ZONE = "Europe/Amsterdam";

// The solver shares its worker with other tests' jobs.
export const SOLVER_TIMEOUT = { timeout: 40_000 };

/** The company's calendar day `dayOffset` days from today. */
export function getDay(dayOffset: number) {
  const today = dayjs().tz(COMPANY_TIME_ZONE).format("YYYY-MM-DD");
  return dayjs.utc(today).add(dayOffset, "day");
}

export function getDate(dayOffset: number): string {
  return getDay(dayOffset).format("YYYY-MM-DD");
}

export function getNoon(dayOffset: number): string {
  return dayjs.tz(`${getDate(dayOffset)}T12:00`, COMPANY_TIME_ZONE).format();
}

/** Adds a person without an e-mail address, which is quicker than `createUser`. */
export async function createPerson(office: TestUser, name: string, role = "crew") {
  const body = { name, role: role as "crew" | "captain", language: "en" as const };
  return (await office.api.POST("/api/users", { body })).data;
}

/** Plans `person` from noon to noon. `days` are offsets from today. */
export async function createAssignment(
  office: TestUser,
  vessel: { id: string },
  person: { id: string },
  days: [number, number],
  roleOnBoard: "crew" | "captain" = "crew",
) {
  const [start, end] = days.map(getNoon);
  const body = { vesselId: vessel.id, userId: person.id, roleOnBoard, start, end };
  return (await office.api.POST("/api/assignments", { body })).data;
}

export async function chooseOption(page: Page, fieldLabel: string, option: string): Promise<void> {
  await page.getByRole("button", { name: `${fieldLabel}:` }).click();
  await page.getByRole("radio", { name: option }).click();
}

/** Presses a day in the open calendar, paging forward until it is in view. */
export async function pressCalendarDay(page: Page, dayOffset: number): Promise<void> {
  const day = page.getByRole("checkbox", { name: getDay(dayOffset).format("dddd D MMMM YYYY") });
  const nextMonthButton = page.getByRole("button", { name: "Next month" });
  await expect(nextMonthButton).toBeVisible();
  while (!(await day.isVisible())) await nextMonthButton.click();
  await day.click();
}

export async function chooseDates(page: Page, days: [number, number]): Promise<void> {
  await page.getByRole("button", { name: "Dates:" }).click();
  for (const dayOffset of days) await pressCalendarDay(page, dayOffset);
  await page.getByRole("button", { name: "Done" }).click();
}

export async function openBoard(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await page.goto("/planning");
}

/** The start and end of each assignment of the company, in the form of `toPeriod`. */
export async function listPeriods(office: TestUser) {
  const { data } = await office.api.GET("/api/assignments");
  return data.results.map(({ start, end }) => [Date.parse(start), Date.parse(end)]);
}

export function toPeriod(...days: [number, number]) {
  return days.map((dayOffset) => Date.parse(getNoon(dayOffset)));
}
