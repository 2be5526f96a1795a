import { createVessel } from "../support/companies";
import { expect, test } from "../support/fixtures";
import { createAssignment, createPerson, getNoon } from "../support/planning";
import { captureScreen } from "../support/screens";
import { signIn } from "../support/session";

test("devices, change history and personal data", async ({ page, office }) => {
  const person = await createPerson(office, "Łukasz Kowalski");
  const { id } = await createAssignment(office, await createVessel(office), person, [2, 9]);
  await office.api.PATCH("/api/assignments/{id}", {
    params: { path: { id } },
    body: { end: getNoon(11), note: "The vessel is delayed at Lobith." },
  });
  await signIn(page, office.email);

  await page.goto("/settings");
  await page.getByText("This device", { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-devices");

  await page.goto(`/assignments/${id}`);
  await page.getByRole("button", { name: "Change history" }).click();
  await expect(page.getByText("Added by Olga Office")).toBeVisible();
  await captureScreen(page, "change-history");

  await office.api.PATCH("/api/users/{id}", {
    params: { path: { id: person.id } },
    body: { active: false },
  });
  await page.goto(`/people/${person.id}`);
  await page.getByRole("button", { name: "Anonymise" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "person-privacy");

  await page.getByRole("button", { name: "Anonymise" }).click();
  await captureScreen(page, "person-anonymize");
});
