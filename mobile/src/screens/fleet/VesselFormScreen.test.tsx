import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorResponse, buildPage, getRequests, mockApi, renderScreen } from "../../../test";
import { chooseDateRange, pressButton } from "../../../test/controls";
import { OutOfServiceFormScreen } from "./OutOfServiceFormScreen";
import { VesselFormScreen } from "./VesselFormScreen";

const VESSEL = {
  id: "vessel-1",
  name: "Rijnstroom",
  registrationNo: "02334517",
  phone: "",
  minCrew: 4,
  minCaptains: 1,
  requiresAdn: false,
  updatedAt: "2027-01-02T00:00:00Z",
};

async function renderEditor() {
  const result = await renderScreen(<VesselFormScreen />, { params: { vesselId: "vessel-1" } });
  await screen.findByDisplayValue("Rijnstroom");
  return result;
}

beforeEach(() => {
  mockApi({ "GET /vessels/:id": VESSEL, "GET /out-of-service-periods": buildPage([]) });
});

it("adds a vessel and keeps the leading zero of its registration number", async () => {
  mockApi({ "POST /vessels": VESSEL });
  await renderScreen(<VesselFormScreen />);

  fireEvent.changeText(screen.getByLabelText("Name"), " Test Barge ");
  fireEvent.changeText(screen.getByLabelText("Registration number (ENI)"), "02334517");
  await pressButton("Increase Minimum crew");
  await pressButton("Save");

  await screen.findByText("Previous screen");
  expect(getRequests("POST /vessels")[0]?.body).toMatchObject({
    name: "Test Barge",
    registrationNo: "02334517",
    minCrew: 4,
  });
});

it("requires a name", async () => {
  await renderScreen(<VesselFormScreen />);

  await pressButton("Save");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
  expect(getRequests("POST /vessels")).toEqual([]);
});

it("keeps a refused phone number in the form", async () => {
  mockApi({
    "PATCH /vessels/:id": buildErrorResponse(400, { code: "invalid_phone", attr: "phone" }),
  });
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText("Phone number"), "ask Jan");
  await pressButton("Save");

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("ask Jan");
});

it("sends the crewing rules with the version they were based on", async () => {
  mockApi({ "PATCH /vessels/:id": VESSEL });
  await renderEditor();

  await pressButton("Increase Minimum captains");
  fireEvent(screen.getByLabelText("Carries dangerous goods"), "valueChange", true);
  await pressButton("Save");

  await screen.findByText("Previous screen");
  expect(getRequests("PATCH /vessels/:id")[0]?.body).toMatchObject({
    minCaptains: 2,
    requiresAdn: true,
    updatedAt: VESSEL.updatedAt,
  });
});

it("explains why a vessel with assignments cannot be deleted", async () => {
  mockApi({ "DELETE /vessels/:id": buildErrorResponse(409, { code: "vessel_has_assignments" }) });
  await renderEditor();

  await pressButton("Delete vessel");
  await pressButton("Delete");

  expect(await screen.findByText(/has current or future assignments/)).toBeOnTheScreen();
});

it("returns to the fleet after a deletion", async () => {
  mockApi({ "DELETE /vessels/:id": null });
  const { navigations } = await renderEditor();

  await pressButton("Delete vessel");
  await pressButton("Delete");

  await screen.findByText("Rijnstroom deleted");
  expect(navigations).toEqual([{ name: "Tabs", params: { screen: "Fleet" } }]);
});

describe("an out-of-service period", () => {
  it("is saved with its first and last day", async () => {
    mockApi({ "POST /out-of-service-periods": {} });
    await renderScreen(<OutOfServiceFormScreen />, { params: { vesselId: "vessel-1" } });

    await chooseDateRange("First and last day", "Monday 18 January 2027", "Friday 22 January 2027");
    await pressButton("Save");

    await screen.findByText("Previous screen");
    expect(getRequests("POST /out-of-service-periods")[0]?.body).toMatchObject({
      vesselId: "vessel-1",
      startDate: "2027-01-18",
      endDate: "2027-01-22",
    });
  });

  it("requires dates", async () => {
    await renderScreen(<OutOfServiceFormScreen />, { params: { vesselId: "vessel-1" } });

    await pressButton("Save");

    expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
  });
});
