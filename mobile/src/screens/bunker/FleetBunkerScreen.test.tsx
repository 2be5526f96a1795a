import { fireEvent, screen } from "@testing-library/react-native";

import { mockApi, renderScreen } from "../../../test";
import { buildBunkerStatus } from "../../../test/onBoard";
import { FleetBunkerScreen } from "./FleetBunkerScreen";

const loreley = buildBunkerStatus({
  vesselId: "vessel-2",
  vesselName: "Loreley",
  levelLitres: 5_900,
  isOverdue: false,
  emptyAt: "2027-01-15T12:00:00Z",
});

it.each([false, true])("lists each vessel's figures and opens it (wide: %s)", async (isWide) => {
  mockApi({ "GET /bunker-status": { vessels: [loreley, buildBunkerStatus()] } });
  const { navigations } = await renderScreen(<FleetBunkerScreen />, { isWide });

  const row = await screen.findByRole("button", { name: /Rijnstroom/ });
  fireEvent.press(row);

  for (const text of [/18,400 L/, /892 L/, /4 days ago/]) expect(row).toHaveTextContent(text);
  expect(navigations).toEqual([
    { name: "VesselDetail", params: { vesselId: "vessel-1", tab: "bunker" } },
  ]);
});

it("says how many readings are overdue and who runs out first", async () => {
  mockApi({ "GET /bunker-status": { vessels: [buildBunkerStatus(), loreley] } });

  await renderScreen(<FleetBunkerScreen />);

  expect(await screen.findByText("1 reading is overdue")).toBeVisible();
  expect(screen.getByText("First to refuel: Loreley, by 15 Jan")).toBeVisible();
});

it("lists an overdue vessel first, and the others by the day they run out", async () => {
  const donau = { ...loreley, vesselId: "vessel-3", vesselName: "Donau", emptyAt: null };
  mockApi({ "GET /bunker-status": { vessels: [donau, loreley, buildBunkerStatus()] } });

  await renderScreen(<FleetBunkerScreen />);

  const names = await screen.findAllByText(/^(Donau|Loreley|Rijnstroom)$/);
  expect(names.map((name) => name.props.children)).toEqual(["Rijnstroom", "Loreley", "Donau"]);
});

it("offers to add a vessel to an empty fleet", async () => {
  mockApi({ "GET /bunker-status": { vessels: [] } });

  await renderScreen(<FleetBunkerScreen />);

  expect(await screen.findByRole("button", { name: "Add vessel" })).toBeVisible();
});

it("does not call a fleet without readings up to date", async () => {
  const status = buildBunkerStatus({ lastBunkerAt: null, levelLitres: null, isOverdue: false });
  mockApi({ "GET /bunker-status": { vessels: [status] } });

  await renderScreen(<FleetBunkerScreen />);

  expect(await screen.findByRole("heading", { name: "No bunker level yet" })).toBeVisible();
});
