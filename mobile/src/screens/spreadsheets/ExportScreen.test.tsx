import { fireEvent, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { buildErrorResponse, getRequests, mockApi, renderScreen } from "../../../test";
import { getToday } from "../../core/format/dates";
import { getPresetDates } from "./exportPeriods";
import { ExportScreen } from "./ExportScreen";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function pressExport() {
  fireEvent.press(screen.getByRole("button", { name: "Export" }));
}

it("shares the claims paid in the period, zipped with their receipts", async () => {
  mockApi({ "GET /exports/expenses": new Response("archive") });
  await renderScreen(<ExportScreen />, { params: { kind: "expenses", status: "paid" } });
  const dates = getPresetDates("thisMonth", getToday());

  fireEvent.press(screen.getByRole("radio", { name: "Payment date" }));
  fireEvent.press(screen.getByRole("radio", { name: "CSV" }));
  fireEvent(screen.getByLabelText("Include receipts"), "valueChange", true);
  pressExport();

  await screen.findByText("Previous screen");
  expect(getRequests("GET /exports/expenses")[0]?.query).toEqual({
    ...dates,
    status: "paid",
    dateBasis: "paid",
    fileFormat: "csv",
    includesReceipts: "true",
  });
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
    dialogTitle: `Expenses ${dates.startDate} - ${dates.endDate}.zip`,
  });
});

it("exports days on board for the chosen period", async () => {
  mockApi({ "GET /exports/days-on-board": new Response("workbook") });
  await renderScreen(<ExportScreen />, { params: { kind: "daysOnBoard" } });

  fireEvent.press(screen.getByRole("button", { name: /^Period/ }));
  fireEvent.press(await screen.findByText("Last year"));
  pressExport();

  await screen.findByText("Previous screen");
  expect(getRequests("GET /exports/days-on-board")[0]?.query).toEqual(
    getPresetDates("lastYear", getToday()),
  );
});

it("stays open and names the cause of a refusal", async () => {
  mockApi({ "GET /exports/expenses": buildErrorResponse(413, { code: "export_too_large" }) });
  await renderScreen(<ExportScreen />, { params: { kind: "expenses" } });

  pressExport();

  expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
});
