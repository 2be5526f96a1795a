/** Generated ticket files and the steps of Ticket Import. */
import { expect, type Page, test } from "@playwright/test";

import { createUser, createVessel, runManagementCommand, type TestUser } from "./companies";
import { pressButton } from "./controls";
import { createAssignment, getDate, pressCalendarDay } from "./planning";

export const READ_TIMEOUT = { timeout: 65_000 };
export const PASSENGER_NAME = "Andrei Popescu";
const [BOARDING_DAY, LEAVING_DAY] = [8, 22];

export const INBOUND_FLIGHT = `KL1372 OTP AMS ${getDate(BOARDING_DAY)}T06:00 ${getDate(BOARDING_DAY)}T07:55`;
export const HOMEBOUND_FLIGHT = `KL1379 AMS OTP ${getDate(LEAVING_DAY)}T20:50 ${getDate(LEAVING_DAY + 1)}T00:35`;

export const CORRUPT_PDF = {
  name: "damaged.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7 truncated"),
};

export async function planPassenger(office: TestUser) {
  const crew = await createUser(office, { name: PASSENGER_NAME, travelsByAir: true });
  const vessel = await createVessel(office);
  const assignment = await createAssignment(office, vessel, crew, [BOARDING_DAY, LEAVING_DAY]);
  return { crew, vessel, assignment };
}

/** Returns the file's path. A `fileName` that ends in .jpg gives a simulated photo. */
export async function generateTicket({
  fileName = "e-ticket.pdf",
  flights = [INBOUND_FLIGHT],
  passengers = [PASSENGER_NAME],
} = {}): Promise<string> {
  const filePath = test.info().outputPath(fileName);
  await runManagementCommand(
    "generate_ticket",
    filePath,
    ...flights.map((flight) => `--flight=${flight}`),
    ...passengers.map((name) => `--passenger=${name}`),
  );
  return filePath;
}

export async function openTicketImport(page: Page, assignmentId: string): Promise<void> {
  await page.goto(`/assignments/${assignmentId}`);
  await pressButton(page, "Add ticket");
  await expect(page.getByRole("button", { name: "Choose file" })).toBeVisible();
}

async function chooseAirport(page: Page, label: string, search: string, code: string) {
  await pressButton(page, `${label}: Airport`);
  await page.getByLabel("Search airports").fill(search);
  await pressButton(page, new RegExp(`${code}$`));
}

/** Types the values of `INBOUND_FLIGHT` into the empty form. */
export async function enterFlight(page: Page): Promise<void> {
  await page.getByLabel("Flight number").fill("kl 1372");
  await chooseAirport(page, "From", "bucharest", "OTP");
  await chooseAirport(page, "To", "schiphol", "AMS");
  await pressButton(page, /^Departure date:/);
  await pressCalendarDay(page, BOARDING_DAY);
  await page.getByLabel("Departs (local time)").fill("600");
  await page.getByLabel("Arrives (local time)").fill("7.55");
}
