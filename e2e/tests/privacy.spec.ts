import { readFileSync } from "node:fs";

import { createUser, createVessel } from "../support/companies";
import { expect, test } from "../support/fixtures";
import { createAssignment, createPerson, getNoon } from "../support/planning";
import { signIn } from "../support/session";

test("signing a device out in Settings ends its session", async ({ page, office, openDevice }) => {
  const lostPhone = await openDevice(office.email);
  await signIn(page, office.email);

  await page.goto("/settings");
  await page.getByRole("button", { name: /^Sign out (Chrome|Safari)/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(lostPhone.getByLabel("E-mail address")).toBeVisible();
  await expect(page.getByText("This device", { exact: true })).toBeVisible();
});

test("the office signs a person out everywhere", async ({ page, office, openDevice }) => {
  const person = await createUser(office, { name: "Jan Smit" });
  const lostPhone = await openDevice(person.email);
  await signIn(page, office.email);

  await page.goto(`/people/${person.id}`);
  await page.getByRole("button", { name: "Sign out everywhere" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out everywhere" }).click();

  await expect(lostPhone.getByLabel("E-mail address")).toBeVisible();
});

test("the office exports and then anonymises a former employee", async ({ page, office }) => {
  const { id } = await createPerson(office, "Jan Smit");
  await office.api.PATCH("/api/users/{id}", { params: { path: { id } }, body: { active: false } });
  await signIn(page, office.email);
  await page.goto(`/people/${id}`);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export personal data" }).click();
  expect(readFileSync(await (await download).path(), "latin1")).toContain("accounts.user.json");

  await page.getByRole("button", { name: "Anonymise" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Anonymise" }).click();

  await expect(page.getByRole("heading", { name: /^Anonymised person/ })).toBeVisible();
  await expect(page.getByText("Jan Smit")).toHaveCount(0);
});

test("the office sees who changed an assignment", async ({ page, office }) => {
  const person = await createPerson(office, "Jan Smit");
  const { id } = await createAssignment(office, await createVessel(office), person, [2, 9]);
  const colleague = await createUser(office, { name: "Sanne Hendriks", role: "office" });
  await colleague.api.PATCH("/api/assignments/{id}", {
    params: { path: { id } },
    body: { end: getNoon(11), roleOnBoard: "captain" },
  });
  await signIn(page, office.email);

  await page.goto(`/assignments/${id}`);
  await page.getByRole("button", { name: "Change history" }).click();

  await expect(page.getByText("Changed by Sanne Hendriks")).toBeVisible();
  await expect(page.getByText("Crew → Captain")).toBeVisible();
  await expect(page.getByText("Added by Olga Office")).toBeVisible();
});
