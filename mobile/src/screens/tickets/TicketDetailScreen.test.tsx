import { screen } from "@testing-library/react-native";

import { buildPage, mockApi, renderScreen, throwNetworkError } from "../../../test";
import { buildFlight } from "../../../test/tickets";
import { TicketDetailScreen } from "./TicketDetailScreen";

it("shows the flight from the user's own list when its request fails", async () => {
  mockApi({ "GET /tickets": buildPage([buildFlight()]), "GET /tickets/:id": throwNetworkError });

  await renderScreen(<TicketDetailScreen />, { params: { ticketId: "ticket-1" } });

  expect(await screen.findByText("Mon 18 Jan, 06:00")).toBeOnTheScreen();
  expect(screen.getByText("Mon 18 Jan, 07:55")).toBeOnTheScreen();
});

it("hides a withdrawn ticket that the list still holds", async () => {
  mockApi({ "GET /tickets": buildPage([buildFlight()]) });

  await renderScreen(<TicketDetailScreen />, { params: { ticketId: "ticket-1" } });

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
  expect(screen.queryByText("KL1372")).toBeNull();
});
