import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { COMPUTER } from "../support/browser";
import { chooseFiles, pressButton } from "../support/controls";
import { FAILING_READER_BASE_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";
import {
  CORRUPT_PDF,
  enterFlight,
  generateTicket,
  HOMEBOUND_FLIGHT,
  INBOUND_FLIGHT,
  openTicketImport,
  planPassenger,
  READ_TIMEOUT,
} from "../support/tickets";

async function expectSavedFlight(page: Page) {
  const card = page.getByRole("group", { name: "Tickets" });
  await expect(card).toContainText("KL1372");
  await expect(card).toContainText("Bucharest · 06:00");
  await expect(card).toContainText("2 h 55 min");
}

test("an uploaded ticket fills the form, and the crew member gets a push and the ticket", async ({
  page,
  office,
  openDevice,
}) => {
  const { crew, assignment } = await planPassenger(office);
  const filePath = await generateTicket();
  const crewPage = await openDevice(crew.email);
  await signIn(page, office.email);
  await openTicketImport(page, assignment.id);

  await chooseFiles(page, filePath);
  await expect(page.getByLabel("Flight number")).toHaveValue("KL1372", READ_TIMEOUT);
  await expect(page.getByLabel("Departs (local time)")).toHaveValue("06:00");
  await expect(page.getByLabel("Arrives (local time)")).toHaveValue("07:55");
  expect((await crew.api.GET("/api/tickets")).data.results).toEqual([]);
  await pressButton(page, "Confirm ticket");

  const push = crewPage.getByRole("status").filter({ hasText: "New flight ticket" });
  await expect(push).toBeVisible();
  await expectSavedFlight(page);
  const card = crewPage.getByRole("group", { name: "Next flight" });
  await expect(card).toContainText("Amsterdam · 07:55");
  await expect(card).toContainText("Saved offline");

  await crewPage.context().setOffline(true);
  await crewPage.evaluate(() => {
    window.open = (address) => Object.assign(window, { openedAddress: address });
  });
  await pressButton(crewPage, "Open ticket: KL1372");
  const address = await (await crewPage.waitForFunction("window.openedAddress")).jsonValue();
  const size = await crewPage.evaluate(
    async (url) => (await (await fetch(String(url))).blob()).size,
    address,
  );
  expect(size).toBe(readFileSync(filePath).length);

  await pressButton(crewPage, /New flight ticket.*KL1372/);
  await expect(crewPage.getByRole("heading", { name: "Flight ticket", exact: true })).toBeVisible();
});

test.describe("with a failing reader", () => {
  test.use({ baseURL: FAILING_READER_BASE_URL });

  test("an unreadable ticket opens the empty form, which saves", async ({ page, office }) => {
    const { crew, assignment } = await planPassenger(office);
    await signIn(page, office.email);
    await openTicketImport(page, assignment.id);

    await chooseFiles(page, await generateTicket());
    await expect(page.getByText("Could not read ticket")).toBeVisible(READ_TIMEOUT);
    await expect(page.getByLabel("Flight number")).toHaveValue("");
    await enterFlight(page);
    await pressButton(page, "Confirm ticket");

    await expectSavedFlight(page);
    expect((await crew.api.GET("/api/tickets")).data.results).toMatchObject([
      { extraction: "failed", fileType: "pdf" },
    ]);
  });
});

test("a corrupt file is refused with its cause, and manual entry works", async ({
  page,
  office,
}) => {
  const { assignment } = await planPassenger(office);
  await signIn(page, office.email);
  await openTicketImport(page, assignment.id);

  await chooseFiles(page, CORRUPT_PDF);
  await expect(page.getByText("This file is damaged")).toBeVisible();
  await pressButton(page, "Enter manually");
  await enterFlight(page);
  await pressButton(page, "Confirm ticket");

  await expectSavedFlight(page);
});

test("a dropped return ticket gives two flights, and deleting the assignment asks first", async ({
  office,
  openDevice,
}) => {
  const { assignment } = await planPassenger(office);
  const filePath = await generateTicket({ flights: [INBOUND_FLIGHT, HOMEBOUND_FLIGHT] });
  const page = await openDevice(office.email, COMPUTER);
  await openTicketImport(page, assignment.id);

  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], "a.pdf", { type: "application/pdf" }));
      return transfer;
    },
    [...readFileSync(filePath)],
  );
  await page.getByText("Drop the ticket here").dispatchEvent("drop", { dataTransfer });
  await expect(page.getByText("Flight 1 of 2")).toBeVisible(READ_TIMEOUT);
  await page.reload();
  await pressButton(page, "Confirm and go to flight 2");
  await pressButton(page, "Confirm 2 flights");
  await expect(page.getByText("Ticket saved")).toBeVisible();

  await page.goto(`/assignments/${assignment.id}/edit`);
  await pressButton(page, "Delete assignment");
  await expect(page.getByText("2 flight tickets are deleted too")).toBeVisible();
});
