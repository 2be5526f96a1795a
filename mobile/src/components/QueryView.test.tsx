import { useQuery } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  mockApi,
  renderScreen,
  setOnline,
  throwNetworkError,
  waitForAbort,
} from "../../test";
import { api, unwrap } from "../core/api/client";
import { refetchActiveQueries } from "../core/api/queryClient";
import { Text } from "../ui/Text";
import { LastUpdated } from "./LastUpdated";
import { QueryView } from "./QueryView";

function CompanyName() {
  const query = useQuery({ queryKey: ["company"], queryFn: () => unwrap(api.GET("/api/company")) });
  return (
    <>
      <QueryView query={query}>{(company) => <Text>{company.name}</Text>}</QueryView>
      <LastUpdated query={query} />
    </>
  );
}

beforeEach(() => {
  mockApi({ "GET /company": { name: "Waal Shipping" } });
});

it("shows a skeleton while loading", async () => {
  mockApi({ "GET /company": waitForAbort });

  await renderScreen(<CompanyName />);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows a failure and loads on retry", async () => {
  mockApi({
    "GET /company": jest
      .fn(() => ({ name: "Waal Shipping" }))
      .mockImplementationOnce(throwNetworkError),
  });
  await renderScreen(<CompanyName />);
  await screen.findByText("No connection");

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Waal Shipping")).toBeOnTheScreen();
});

it("waits for a connection, and then loads", async () => {
  await setOnline(false);
  await renderScreen(<CompanyName />);
  expect(screen.getByText("Not available offline")).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByText("Waal Shipping")).toBeOnTheScreen();
});

it("keeps the data, with its age, when a refetch fails", async () => {
  await renderScreen(<CompanyName />);
  await screen.findByText("Waal Shipping");
  mockApi({ "GET /company": throwNetworkError });

  await act(refetchActiveQueries);

  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByText("Waal Shipping")).toBeOnTheScreen();
});

it("hides the data when the record is no longer accessible", async () => {
  await renderScreen(<CompanyName />);
  await screen.findByText("Waal Shipping");
  mockApi({ "GET /company": buildErrorResponse(404, { code: "not_found" }) });

  await act(refetchActiveQueries);

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
  expect(screen.queryByText("Waal Shipping")).toBeNull();
});
