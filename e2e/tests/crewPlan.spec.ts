import type { Page } from "@playwright/test";

import { createUser, createVessel } from "../support/companies";
import { expect, test } from "../support/fixtures";
import {
  chooseDates,
  chooseOption,
  createAssignment,
  createPerson,
  getDate,
  getDay,
  getNoon,
  pressCalendarDay,
} from "../support/planning";
import { signIn } from "../support/session";

async function openCrewPlan(page: Page, email: string, vessel: { id: string }) {
  await signIn(page, email);
  await page.goto(`/vessels/${vessel.id}`);
}

async function addAssignment(page: Page, name: string, days: [number, number]) {
  await page.getByRole("button", { name: "Add assignment" }).click();
  await chooseDates(page, days);
  await chooseOption(page, "Person", name);
  await page.getByRole("button", { name: "Save" }).click();
}

test("two crew and a captain for next week clear the warnings of that week only", async ({
  page,
  office,
}) => {
  const vessel = await createVessel(office, { minCrew: 3 });
  const people = [
    await createPerson(office, "Kees Captain", "captain"),
    await createPerson(office, "Anna Crew"),
    await createPerson(office, "Boris Crew"),
  ];
  const nextMonday = 7 - ((getDay(0).day() + 6) % 7);
  await openCrewPlan(page, office.email, vessel);
  await expect(page.getByRole("button", { name: /^No captain/ })).toHaveCount(1);

  for (const { name } of people) await addAssignment(page, name, [nextMonday, nextMonday + 6]);

  await expect(page.getByRole("button", { name: /^Boris Crew, Crew, Test Barge/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^No captain/ })).toHaveCount(2);
  await expect(page.getByRole("button", { name: /^Understaffed/ })).toHaveCount(2);
  const { data } = await office.api.GET("/api/vessels/{id}/coverage", {
    params: { path: { id: vessel.id } },
  });
  expect(data.days.filter((day) => day.warnings.length === 0).map((day) => day.date)).toEqual(
    Array.from({ length: 7 }, (_, index) => getDate(nextMonday + index)),
  );
});

test("an overlapping assignment is blocked with a message", async ({ page, office }) => {
  const otherVessel = await createVessel(office, { name: "Loreley", registrationNo: "04801234" });
  const vessel = await createVessel(office);
  const person = await createPerson(office, "Anna Crew");
  await createAssignment(office, otherVessel, person, [1, 10]);
  await openCrewPlan(page, office.email, vessel);

  await addAssignment(page, "Anna Crew On Loreley", [8, 15]);

  await expect(page.getByRole("alert")).toContainText(
    new RegExp(
      `Anna Crew is already on Loreley from ${getDay(1).format("D MMM")}.* to ${getDay(10).format("D MMM")}`,
    ),
  );
  await expect(page.getByRole("button", { name: "Person: Anna Crew" })).toBeVisible();
  expect((await office.api.GET("/api/assignments")).data.results).toHaveLength(1);
});

test("planning a relief from the gap in the timeline clears the warning", async ({
  page,
  office,
}) => {
  const vessel = await createVessel(office, { minCrew: 1 });
  const captain = await createPerson(office, "Kees Captain", "captain");
  await createPerson(office, "Rita Relief", "captain");
  await createAssignment(office, vessel, captain, [-7, 7], "captain");
  await createAssignment(office, vessel, captain, [14, 70], "captain");
  await openCrewPlan(page, office.email, vessel);
  await expect(page.getByText("No relief")).toBeVisible();

  await page.getByRole("button", { name: /^Captain needed/ }).click();
  await page.getByRole("button", { name: "Other person or dates" }).click();
  await chooseOption(page, "Person", "Rita Relief");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Fully crewed for the next 60 days")).toBeVisible();
  await expect(page.getByText("No relief")).toBeHidden();
});

test("a moved crew change reaches the relief, whose confirmation reaches the office", async ({
  page,
  office,
  openDevice,
}) => {
  const vessel = await createVessel(office, { minCrew: 1 });
  const leaver = await createPerson(office, "Kees Captain", "captain");
  const relief = await createUser(office, { name: "Rita Relief", role: "captain" });
  await createAssignment(office, vessel, leaver, [-7, 7], "captain");
  await createAssignment(office, vessel, relief, [7, 70], "captain");
  await openCrewPlan(page, office.email, vessel);

  await page.getByRole("button", { name: "Move crew change" }).click();
  await page.getByRole("button", { name: "New date:" }).click();
  await pressCalendarDay(page, 9);
  await page.getByRole("button", { name: "Move", exact: true }).click();
  await expect(page.getByText(`Crew change · ${getDay(9).format("ddd D MMM")}`)).toBeVisible();
  await page.getByRole("button", { name: "Add location" }).click();
  await page.getByLabel("Location", { exact: true }).fill("Lobith");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Not confirmed")).toBeVisible();

  const reliefPage = await openDevice(relief.email);
  await reliefPage.goto("/schedule");
  await expect(reliefPage.getByText("Relieves Kees Captain")).toBeVisible();
  await expect(reliefPage.getByText("Lobith")).toBeVisible();
  await reliefPage.getByRole("button", { name: /Confirm/ }).click();

  await expect(page.getByText("Not confirmed")).toBeHidden();
  const [first, second] = (await office.api.GET("/api/assignments")).data.results;
  expect([first.end, second.start].map(Date.parse)).toEqual(Array(2).fill(Date.parse(getNoon(9))));
});
