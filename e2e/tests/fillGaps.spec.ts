import { createUser, createVessel, type TestUser } from "../support/companies";
import { expect, test } from "../support/fixtures";
import { createAssignment, createPerson, getDate, SOLVER_TIMEOUT } from "../support/planning";
import { signIn } from "../support/session";

/** A vessel for two that lacks its captain on days 10-17 and its crew member on days 20-25. */
async function createVesselWithGaps(office: TestUser) {
  const vessel = await createVessel(office, { minCrew: 2 });
  const turns = [
    ["captain", [-21, 10]],
    ["captain", [17, 70]],
    ["crew", [-21, 20]],
    ["crew", [25, 70]],
  ] as const;
  for (const [index, [role, [start, end]]] of turns.entries()) {
    const regular = await createPerson(office, `Regular ${index}`, role);
    await createAssignment(office, vessel, regular, [start, end], role);
    await office.api.PATCH("/api/users/{id}", {
      params: { path: { id: regular.id } },
      body: { noticeDays: 90 },
    });
  }
  return vessel;
}

test("Fill gaps takes a dashboard from red warnings to fully crewed", async ({ page, office }) => {
  await createVesselWithGaps(office);
  const captain = await createUser(office, { name: "Joost Smeets", role: "captain" });
  await createPerson(office, "Bram Jansen");
  await signIn(page, office.email);
  const vesselCard = page.getByRole("button", { name: /^Test Barge/ });
  await expect(vesselCard).toContainText("No captain");

  await page.getByRole("button", { name: "Fill gaps" }).click();
  await expect(page.getByText("Every gap can be filled")).toBeVisible(SOLVER_TIMEOUT);
  expect((await captain.api.GET("/api/notifications")).data.results).toEqual([]);
  await page.reload();
  await expect(page.getByRole("checkbox", { name: /Joost Smeets/ })).toBeChecked();
  await page.getByRole("button", { name: "Apply 2 assignments" }).click();
  await page.getByText("2 assignments are planned").waitFor();
  await page.goto("/fleet");

  await expect(vesselCard).toContainText("Fully crewed");
  expect((await captain.api.GET("/api/notifications")).data.results).toHaveLength(1);
});

test("a proposal that no longer fits is named, and the rest can be applied", async ({
  page,
  office,
}) => {
  const vessel = await createVesselWithGaps(office);
  const captain = await createPerson(office, "Joost Smeets", "captain");
  await createPerson(office, "Bram Jansen");
  await signIn(page, office.email);
  await page.goto(`/fill-gaps?vesselId=${vessel.id}`);
  await expect(page.getByText("Every gap can be filled")).toBeVisible(SOLVER_TIMEOUT);
  await office.api.POST("/api/absences", {
    body: { userId: captain.id, kind: "sick", startDate: getDate(9), endDate: getDate(12) },
  });

  await page.getByRole("button", { name: "Apply 2 assignments" }).click();
  await expect(page.getByText("The proposal for Joost Smeets no longer fits")).toBeVisible();
  await page.getByRole("button", { name: "Apply 1 assignment" }).click();

  await expect(page.getByText("1 assignment is planned")).toBeVisible();
});
