import type { Page, Route } from "@playwright/test";

import { chooseFiles, pressButton } from "../support/controls";
import { DEMO_LOGINS } from "../support/demoLogins";
import { FAILING_READER_BASE_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { getNoon } from "../support/planning";
import { captureScreen, captureWithText } from "../support/screens";
import { signIn } from "../support/session";
import {
  CORRUPT_PDF,
  generateTicket,
  HOMEBOUND_FLIGHT,
  INBOUND_FLIGHT,
  openTicketImport,
  PASSENGER_NAME,
  planPassenger,
  READ_TIMEOUT,
} from "../support/tickets";

/** Lowers the confidence of the booking reference, which the reader is sure of in a clean PDF. */
async function flagBookingRef(page: Page) {
  await page.route(/\/api\/tickets\/[\w-]{36}$/, async (route) => {
    const json = await (await route.fetch()).json();
    if (json.suggestion) json.suggestion.bookingRef.needsCheck = true;
    await route.fulfill({ json });
  });
}

test("ticket import and edit", async ({ page, office }) => {
  test.slow();
  const { assignment } = await planPassenger(office);
  const filePath = await generateTicket({
    flights: [INBOUND_FLIGHT, HOMEBOUND_FLIGHT],
    passengers: [PASSENGER_NAME, "Ion Marin"],
  });
  await signIn(page, office.email);
  await flagBookingRef(page);
  await openTicketImport(page, assignment.id);
  await captureScreen(page, "ticket-import");

  const pendingRequest = new Promise<Route>((resolve) => void page.route("**/extract", resolve));
  await chooseFiles(page, filePath);
  await captureWithText(page, "Reading ticket…", "ticket-reading");
  await (await pendingRequest).continue();
  await captureWithText(page, "Flight 1 of 2", "ticket-check", READ_TIMEOUT);

  await pressButton(page, "Confirm and go to flight 2");
  await pressButton(page, "Confirm 2 flights");
  await office.api.PATCH("/api/assignments/{id}", {
    params: { path: { id: assignment.id } },
    body: { end: getNoon(24) },
  });
  await captureWithText(page, "before the assignment ends", "ticket-crew-change");

  await pressButton(page, "Edit ticket: KL1372");
  await captureWithText(page, "View original", "ticket-edit");
});

test.describe("with a failing reader", () => {
  test.use({ baseURL: FAILING_READER_BASE_URL });

  test("manual entry", async ({ page, office }) => {
    const { assignment } = await planPassenger(office);
    await signIn(page, office.email);
    await openTicketImport(page, assignment.id);
    await chooseFiles(page, CORRUPT_PDF);
    await captureWithText(page, "This file is damaged", "ticket-refused");

    await chooseFiles(page, await generateTicket());
    await captureWithText(page, "Could not read ticket", "ticket-failed", READ_TIMEOUT);

    await pressButton(page, "From: Airport");
    await page.getByLabel("Search airports").fill("buc");
    await captureWithText(page, "OTP", "ticket-airport-search");
  });
});

test("own flights", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.captain);
  await captureWithText(page, "Saved offline", "ticket-home");

  await pressButton(page, /^BSL/);
  await captureWithText(page, "Times are local", "ticket-detail");
});
