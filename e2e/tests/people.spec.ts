import { createEmailAddress, createUser, createVessel } from "../support/companies";
import { chooseFiles } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { createAssignment } from "../support/planning";
import { signIn } from "../support/session";

test("an invited person can sign in", async ({ page, office, openDevice }) => {
  const email = createEmailAddress();
  await signIn(page, office.email);

  await page.getByRole("tab", { name: "People" }).click();
  await page.getByRole("button", { name: "Add person" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Jan Smit");
  await page.getByLabel("E-mail address").fill(email.toUpperCase());
  await page.getByRole("radio", { name: "Nederlands" }).click();
  await page.getByRole("button", { name: "Save and invite" }).click();

  await expect(page.getByRole("button", { name: /^Jan Smit/ })).toBeVisible();
  await expect((await openDevice(email)).getByText("Hoi Jan")).toBeVisible();
});

test("deactivation lists the affected assignments and can be undone", async ({ page, office }) => {
  const crew = await createUser(office, { name: "Carla Crew" });
  await createAssignment(office, await createVessel(office), crew, [-1, 70]);
  await signIn(page, office.email);
  await page.goto(`/people/${crew.id}`);

  await page.getByRole("button", { name: "Deactivate" }).click();
  await expect(page.getByRole("dialog")).toContainText("Test Barge");
  await page.getByRole("dialog").getByRole("button", { name: "Deactivate" }).click();
  await expect(page.getByText("Cannot sign in or be planned")).toBeVisible();
  await page.getByRole("button", { name: "Reactivate" }).click();

  await expect(page.getByText("Signs in with a code by e-mail")).toBeVisible();
});

test("approved leave splits the assignment and reaches the crew member", async ({
  page,
  office,
  openDevice,
}) => {
  const crew = await createUser(office, { name: "Carla Crew" });
  await createAssignment(office, await createVessel(office), crew, [-1, 70]);
  const crewPage = await openDevice(crew.email);
  await signIn(page, office.email);

  await crewPage.getByRole("button", { name: "My leave" }).click();
  await crewPage.getByRole("button", { name: "Request leave" }).click();
  await crewPage.getByRole("button", { name: /^First and last day/ }).click();
  await crewPage.getByRole("button", { name: "Next month" }).click();
  await crewPage.getByTestId(/^day-.*-10$/).click();
  await crewPage.getByTestId(/^day-.*-12$/).click();
  await crewPage.getByRole("button", { name: "Done" }).click();
  await crewPage.getByRole("button", { name: "Send request" }).click();
  await page.getByRole("button", { name: /^1 leave request/ }).click();
  await page.getByRole("button", { name: /^Carla Crew.*3 days/ }).click();
  await expect(page.getByText("This overlaps an assignment")).toBeVisible();
  await page.getByRole("button", { name: "Approve" }).click();

  await expect(crewPage.getByText("Approved", { exact: true })).toBeVisible();
  expect((await crew.api.GET("/api/schedule")).data.results).toHaveLength(2);
});

test("crew see the certificate and scan that the office adds", async ({
  page,
  office,
  openDevice,
}) => {
  const crew = await createUser(office, { name: "Carla Crew" });
  await signIn(page, office.email);
  await page.goto(`/people/${crew.id}`);

  await page.getByRole("button", { name: "Add certificate" }).click();
  await page.getByRole("button", { name: /^Valid until/ }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await page.getByTestId(/^day-.*-15$/).click();
  await chooseFiles(page, {
    name: "scan.png",
    mimeType: "image/png",
    buffer: await page.screenshot(),
  });
  await expect(page.getByRole("button", { name: "Remove scan" })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText(/^Expires soon/)).toBeVisible();

  const crewPage = await openDevice(crew.email);
  await crewPage.getByRole("button", { name: /^My certificates/ }).click();
  const scanResponse = crewPage.waitForResponse(/\/scan\?/);
  await crewPage.getByRole("button", { name: "Open scan of Qualification certificate" }).click();
  expect((await scanResponse).headers()["content-type"]).toBe("image/jpeg");
});

test("the calendar feed stops at its old address after a reset", async ({
  page,
  office,
  request,
}) => {
  const crew = await createUser(office, { name: "Carla Crew" });
  await createAssignment(office, await createVessel(office), crew, [-1, 70]);
  await signIn(page, crew.email);

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: "Calendar feed" }).click();
  const feedUrl = await page.getByText(/^https?:/).innerText();
  expect(await (await request.get(feedUrl)).text()).toContain("Test Barge");
  await page.getByRole("button", { name: "Reset link" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Reset link" }).click();

  await expect(page.getByText("You have a new link")).toBeVisible();
  expect((await request.get(feedUrl)).status()).toBe(404);
});
