import { createUser, createVessel } from "../support/companies";
import { pressButtons } from "../support/controls";
import { DEMO_LOGINS } from "../support/demoLogins";
import { test } from "../support/fixtures";
import { attachPhotos, createCrewedVessel, createPhotos, createReading } from "../support/onBoard";
import { createAssignment } from "../support/planning";
import { captureScreen, captureWithText } from "../support/screens";
import { signIn } from "../support/session";

test("bunker screens of the office", async ({ page, hasTouch }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.goto("/bunker");
  await page.getByText(/First to refuel/).waitFor();
  await captureScreen(page, "bunker-fleet");

  await page.getByRole("button", { name: /Rijnstroom/ }).click();
  await page.getByText(/^Average/).waitFor();
  await captureScreen(page, "bunker-overview");

  const readout = page.getByTestId("chart-readout");
  await (hasTouch ? readout.tap() : readout.hover());
  await readout.getByText(/^[\d,]+\sL$/).waitFor();
  await captureScreen(page, "bunker-readout");

  await page.getByRole("radio", { name: "Year" }).click();
  await page.getByRole("img", { name: /from \d+ \w+ \d{4}/ }).waitFor();
  await captureScreen(page, "bunker-overview-year");

  await page.getByRole("button", { name: /without a reading/ }).click();
  await captureScreen(page, "bunker-reminder");
  await pressButtons(page, "Close");

  await page
    .getByRole("button", { name: /^18,400 L/ })
    .first()
    .click();
  await page.getByLabel("Level in litres").waitFor();
  await captureScreen(page, "bunker-correction");
});

test("task screens of the office", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.goto("/tasks");
  const task = page.getByRole("button", { name: /Cooling water pipe leaks/ });
  await task.waitFor();
  await captureScreen(page, "tasks-fleet");

  await task.click();
  await page.getByText(/The gasket is ordered/).waitFor();
  await captureScreen(page, "task-detail");

  await pressButtons(page, "Edit task");
  await captureScreen(page, "task-form");

  await page.goto("/bunker");
  await page.getByRole("button", { name: /Rijnstroom/ }).click();
  await page.getByRole("tab", { name: "Tasks" }).last().click();
  await task.waitFor();
  await captureScreen(page, "tasks-vessel");
});

test("screens of the captain", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.captain);
  await pressButtons(page, "Enter bunker level", "1", "5", "0", "0");
  await captureScreen(page, "quick-bunker-unusual");
  await pressButtons(page, "0");
  await captureScreen(page, "quick-bunker");
  await pressButtons(page, "Counter reading: Optional");
  await captureScreen(page, "quick-bunker-counter");
  await pressButtons(page, "Done", "Time: Now");
  await captureScreen(page, "quick-bunker-time");
  await page.getByRole("button", { name: "Close" }).last().click();
  await pressButtons(page, "000", "Save");
  await captureScreen(page, "quick-bunker-too-high");

  page.on("dialog", (dialog) => dialog.accept());
  await page.goto("/on-board");
  await page.getByText("Galley tap drips").waitFor();
  await captureScreen(page, "on-board");

  await pressButtons(page, "Report work item");
  await captureScreen(page, "report-work-item");

  await page.getByLabel("Title").fill("Bilge pump leaks");
  await page.getByRole("button", { name: /^(Back|Close)$/ }).click();
  await page.getByText("Discard your changes?").waitFor();
  await captureScreen(page, "discard-prompt");
});

test("the captain's lists and counter", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.captain);
  await page.goto("/on-board");
  await page.getByText("All tasks", { exact: true }).click();
  await page.getByRole("heading", { name: "Tasks", level: 1 }).waitFor();
  await captureWithText(page, "Galley tap drips", "on-board-tasks");

  await page.goBack();
  await page.getByText("Overview", { exact: true }).click();
  await captureWithText(page, /^Average/, "on-board-bunker");

  await pressButtons(page, "Enter bunker level");
  await page.getByRole("button", { name: /^Counter reading/ }).click();
  await captureScreen(page, "quick-bunker-counter");
});

test("offline on board", async ({ page, context, office }) => {
  const { vessel, captain } = await createCrewedVessel(office);
  await createReading(captain, vessel.id, 18_400, 4);
  await signIn(page, captain.email);
  await page.goto("/on-board");
  await page.getByText("18,400 L").waitFor();
  await page.getByText("No open tasks").waitFor();
  const photos = await createPhotos(page, 2);
  await context.setOffline(true);

  await page.getByRole("button", { name: "Overdue: enter the level" }).click();
  await pressButtons(page, "1", "5", "000");
  await captureScreen(page, "quick-bunker-offline");

  await pressButtons(page, "Save and send later", "Report work item");
  await page.getByLabel("Title").fill("Bilge pump leaks");
  await attachPhotos(page, photos);
  await captureScreen(page, "report-work-item-photos");

  await pressButtons(page, "Send report");
  await page.getByRole("button", { name: /Bilge pump leaks.*Queued/ }).waitFor();
  await captureScreen(page, "on-board-queued");
});

test("empty and failed states", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/bunker");
  await page.getByText("No vessels yet").waitFor();
  await captureScreen(page, "bunker-fleet-empty");

  const vessel = await createVessel(office);
  await page.goto(`/vessels/${vessel.id}/bunker`);
  await page.getByText("No bunker level yet").waitFor();
  await captureScreen(page, "bunker-overview-empty");

  await page.goto("/tasks");
  await page.getByText("Nothing to do").waitFor();
  await captureScreen(page, "tasks-empty");

  await page.route(/\/api\/tasks/, (route) => route.fulfill({ status: 500 }));
  await page.getByRole("tab", { name: "Done" }).click();
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, "tasks-error");
});

test("ashore", async ({ page, office }) => {
  const crew = await createUser(office, { name: "Chris Crew" });
  await createAssignment(office, await createVessel(office), crew, [5, 19]);
  await office.api.PATCH("/api/company", { body: { phone: "+31 10 1234567" } });
  await signIn(page, crew.email);
  await page.goto("/on-board");
  await page.getByText("You are ashore").waitFor();
  await captureScreen(page, "on-board-ashore");

  await page.goto("/on-board/report");
  await page.getByText("You are not on board").waitFor();
  await captureScreen(page, "report-work-item-ashore");
});
