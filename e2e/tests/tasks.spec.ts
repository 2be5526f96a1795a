import type { TestUser } from "../support/companies";
import { pressButtons } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { attachPhotos, createCrewedVessel, createPhotos } from "../support/onBoard";
import { createAssignment } from "../support/planning";
import { signIn } from "../support/session";

const TITLE = "Bilge pump leaks";

async function listTasks(user: TestUser) {
  const { data } = await user.api.GET("/api/tasks");
  return data.results.map(({ title, photos }) => ({ title, photoCount: photos.length }));
}

test("a work item with two photos appears in the office's list as an open task", async ({
  page,
  office,
  openDevice,
}) => {
  const { captain } = await createCrewedVessel(office);
  const officePage = await openDevice(office.email);
  await officePage.goto("/tasks");
  await officePage.getByText("Nothing to do").waitFor();
  await signIn(page, captain.email);

  await pressButtons(page, "Report work item");
  await page.getByLabel("Title").fill(TITLE);
  await attachPhotos(page, await createPhotos(page, 2));
  await page.getByRole("button", { name: "Remove photo 2" }).waitFor();
  await pressButtons(page, "Send report");

  await officePage.getByRole("button", { name: /Bilge pump leaks.*Open.*2 photos/ }).click();
  const images = officePage.getByRole("button", { name: /View photo/ }).locator("img");
  await expect
    .poll(() =>
      images.evaluateAll((elements: HTMLImageElement[]) =>
        elements.map((image) => image.naturalWidth),
      ),
    )
    .toEqual([320, 320]);
});

test("a sixth photo is refused with a message, and the report keeps the rest", async ({
  page,
  office,
}) => {
  const { captain } = await createCrewedVessel(office);
  await signIn(page, captain.email);
  await pressButtons(page, "Report work item");
  await page.getByLabel("Title").fill(TITLE);

  await attachPhotos(page, await createPhotos(page, 6));

  await expect(page.getByText("You chose more files than fit.")).toBeVisible();
  await expect(page.getByText("You can add up to 5 photos.")).toBeVisible();
  await pressButtons(page, "Send report");
  await expect.poll(() => listTasks(office)).toEqual([{ title: TITLE, photoCount: 5 }]);
});

test("a report from someone not on board gets the reason and can be sent again", async ({
  page,
  office,
}) => {
  const { vessel, captain, assignment } = await createCrewedVessel(office);
  await signIn(page, captain.email);
  await pressButtons(page, "Report work item");
  await page.getByLabel("Title").fill(TITLE);
  await attachPhotos(page, await createPhotos(page, 1));
  await office.api.DELETE("/api/assignments/{id}", { params: { path: { id: assignment.id } } });

  await pressButtons(page, "Send report");
  await page.getByRole("button", { name: /1 item could not be sent/ }).click();
  await expect(page.getByText(/you were not on board this vessel/)).toBeVisible();

  await createAssignment(office, vessel, captain, [-7, 7], "captain");
  await pressButtons(page, "Edit");
  await expect(page.getByLabel("Title")).toHaveValue(TITLE);
  await pressButtons(page, "Send report");
  await expect.poll(() => listTasks(office)).toEqual([{ title: TITLE, photoCount: 1 }]);
});

test("the office follows a task that the captain comments on and finishes", async ({
  page,
  office,
  openDevice,
}) => {
  const { vessel, captain } = await createCrewedVessel(office);
  await signIn(page, office.email);
  await page.goto(`/vessels/${vessel.id}/tasks`);
  await pressButtons(page, "Add task");
  await page.getByLabel("Title").fill(TITLE);
  await pressButtons(page, "Save");
  await page.getByRole("button", { name: TITLE }).click();

  const captainPage = await openDevice(captain.email);
  await captainPage.goto("/on-board");
  await pressButtons(captainPage, TITLE);
  await captainPage.getByLabel("Comment").fill("New seal fitted");
  await pressButtons(captainPage, "Send comment");
  await captainPage.getByRole("radio", { name: "Done" }).click();

  await expect(page.getByText("New seal fitted")).toBeVisible();
  await expect(page.getByText("Status changed to")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Done" })).toBeChecked();
});

test("the On board tab and its tasks open offline without an earlier visit", async ({
  page,
  context,
  office,
}) => {
  const { vessel, captain } = await createCrewedVessel(office);
  const body = { vesselId: vessel.id, title: TITLE, description: "Port side" };
  await office.api.POST("/api/tasks", { body });
  const tasksResponse = page.waitForResponse(/\/api\/tasks\?/);
  await signIn(page, captain.email);
  await (await tasksResponse).finished();
  await context.setOffline(true);

  await page.getByRole("tab", { name: "On board" }).click();
  await pressButtons(page, TITLE);

  await expect(page.getByText("Port side")).toBeVisible();
});
