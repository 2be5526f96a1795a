import { screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import {
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
  throwNetworkError,
} from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildFlight } from "../../../test/tickets";
import { useOfflineTickets } from "../../core/offline/useOfflineTickets";
import { NextFlightCard } from "./OwnFlightCards";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function CardWithDownloads() {
  useOfflineTickets();
  return <NextFlightCard />;
}

function buildLeg(flightNo: string, departAt: string, arriveAt: string) {
  return buildFlight({ id: flightNo, flightNo, departAt, arriveAt });
}

it("shows the next flight with its connection, in airport-local time", async () => {
  const flights = [
    buildLeg("KL1", "2027-01-02T04:00:00Z", "2027-01-02T07:00:00Z"),
    buildLeg("KL2", "2027-01-18T04:00:00Z", "2027-01-18T07:00:00Z"),
    buildLeg("KL3", "2027-01-18T20:20:00Z", "2027-01-18T23:20:00Z"),
    buildLeg("KL4", "2027-02-01T04:00:00Z", "2027-02-01T07:00:00Z"),
  ];
  mockApi({ "GET /tickets": buildPage(flights) });

  await renderScreen(<NextFlightCard />);

  expect(await screen.findByText("Bucharest · 06:00")).toBeOnTheScreen();
  expect(screen.getByText("Amsterdam · 00:20 +1")).toBeOnTheScreen();
  expect(screen.queryByText(/KL1|KL4/)).toBeNull();
});

it("downloads the file unasked and opens it offline in one tap", async () => {
  mockApi({
    "GET /tickets": buildPage([buildFlight()]),
    "GET /tickets/:id/file": new Response("%PDF"),
  });
  await renderScreen(<CardWithDownloads />);
  await screen.findByText("Saved offline");
  await setOnline(false);

  await pressButton("Open ticket: KL1372");

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(getRequests("GET /tickets/:id/file")).toHaveLength(1);
});

it("says so when the flights cannot be loaded", async () => {
  mockApi({ "GET /tickets": throwNetworkError });

  await renderScreen(<NextFlightCard />);

  expect(await screen.findByText("Your flights could not be loaded.")).toBeOnTheScreen();
});
