import { createUser } from "../support/companies";
import { DEMO_LOGINS } from "../support/demoLogins";
import { expect, test } from "../support/fixtures";
import { getDate } from "../support/planning";
import { captureScreen, captureWithText } from "../support/screens";
import { signIn } from "../support/session";

test("People and their forms", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.goto("/people");
  await expect(page.getByText("Andrei Popescu")).toBeVisible();
  await captureScreen(page, "people");

  await page.getByRole("button", { name: /^Felix Meyer.*days/ }).click();
  await expect(page.getByText(/overlaps|No assignment falls/)).toBeVisible();
  await captureScreen(page, "leave-decision");

  await page.goto("/person-form");
  await expect(page.getByLabel("Name", { exact: true })).toBeVisible();
  await captureScreen(page, "person-form");
});

test("a person's detail", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.office);
  await page.goto("/people");
  await page.getByRole("searchbox").fill("pieter de wit");
  await page.getByRole("button", { name: /^Pieter de Wit/ }).click();
  await expect(page.getByText(/planned/).first()).toBeVisible();
  await captureScreen(page, "person-detail");
  const personUrl = page.url();

  await page.getByRole("button", { name: "Deactivate" }).click();
  await expect(page.getByText(/will no longer count/)).toBeVisible();
  await captureScreen(page, "person-deactivation");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: "Report sick" }).click();
  await expect(page.getByText(/This overlaps/)).toBeVisible();
  await captureScreen(page, "absence-form");

  await page.goto(personUrl);
  await page.getByRole("button", { name: /^Medical certificate\s*(Expires|Valid)/ }).click();
  await expect(page.getByText("Edit certificate")).toBeVisible();
  await captureScreen(page, "certificate-form");
});

test("People of a new company", async ({ page, office }) => {
  await signIn(page, office.email);
  await page.goto("/people");
  await captureWithText(page, "Add your crew", "people-empty");
});

test("requesting leave", async ({ page, office }) => {
  const crew = await createUser(office, { name: "Carla Crew" });
  await signIn(page, crew.email);
  await page.goto("/my-certificates");
  await captureWithText(page, "No certificates yet", "my-certificates-empty");

  await page.goto("/my-leave");
  await captureWithText(page, "No leave planned", "my-leave-empty");

  await page.getByRole("button", { name: "Request leave" }).click();
  await captureWithText(page, "Send request", "leave-request-form");

  await crew.api.POST("/api/absences", {
    body: { userId: crew.id, kind: "leave", startDate: getDate(30), endDate: getDate(36) },
  });
  await page.goto("/my-leave");
  await captureWithText(page, "Requested", "my-leave-requested");
});
