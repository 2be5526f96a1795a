import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildUser,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
} from "../../../test";
import { enterText } from "../../../test/controls";
import { getSession } from "../../core/session/session";
import { CompanyFormScreen } from "./CompanyFormScreen";
import { PhoneFormScreen } from "./PhoneFormScreen";
import { SettingsScreen } from "./SettingsScreen";

const FEED_URL = "https://walboord.test/calendar/first.ics";

beforeEach(() => {
  mockApi({ "GET /calendar-feed": { url: null } });
});

it("switches the language", async () => {
  mockApi({ "PATCH /me": buildUser({ language: "de" }) });
  await renderScreen(<SettingsScreen />);

  fireEvent.press(screen.getByRole("radio", { name: "Deutsch" }));

  expect(await screen.findByText("Einstellungen")).toBeOnTheScreen();
  expect(getRequests("PATCH /me")[0]?.body).toEqual({ language: "de" });
});

it("keeps the language when the change cannot be saved", async () => {
  await renderScreen(<SettingsScreen />);
  await setOnline(false);

  fireEvent.press(screen.getByRole("radio", { name: "Deutsch" }));

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole("radio", { name: "English" })).toBeChecked());
});

it("lets crew call the company but not edit it", async () => {
  const company = { ...buildUser().company, phone: "+31 24 123 4567" };

  await renderScreen(<SettingsScreen />, { user: buildUser({ role: "crew", company }) });

  expect(await screen.findByRole("button", { name: "Call Waal Shipping" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit company" })).toBeNull();
});

it("shows the calendar link only after the feed is enabled", async () => {
  mockApi({ "POST /calendar-feed": { url: FEED_URL } });
  await renderScreen(<SettingsScreen />);
  await waitFor(() => expect(screen.getByLabelText("Calendar feed")).toBeEnabled());
  expect(screen.queryByText("Add to my calendar")).toBeNull();

  fireEvent(screen.getByLabelText("Calendar feed"), "valueChange", true);

  expect(await screen.findByText(FEED_URL)).toBeOnTheScreen();
});

it("resets the calendar link after a confirmation", async () => {
  const newUrl = "https://walboord.test/calendar/second.ics";
  mockApi({ "GET /calendar-feed": { url: FEED_URL }, "POST /calendar-feed": { url: newUrl } });
  await renderScreen(<SettingsScreen />);

  fireEvent.press(await screen.findByRole("button", { name: "Reset link" }));
  fireEvent.press(
    within(screen.getByLabelText("Reset the link?")).getByRole("button", { name: "Reset link" }),
  );

  expect(await screen.findByText(newUrl)).toBeOnTheScreen();
});

it("applies a new company time zone to the session", async () => {
  mockApi({ "PATCH /company": ({ body }) => ({ ...buildUser().company, ...body }) });
  await renderScreen(<CompanyFormScreen />);

  fireEvent.press(screen.getByRole("button", { name: "Time zone: Amsterdam" }));
  fireEvent.press(screen.getByRole("radio", { name: "Bucharest" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await screen.findByText("Previous screen");
  expect(getSession()?.user.company.timeZone).toBe("Europe/Bucharest");
});

it("shows why the user's phone number is refused", async () => {
  mockApi({ "PATCH /me": buildErrorResponse(400, { code: "invalid_phone", attr: "phone" }) });
  await renderScreen(<PhoneFormScreen />);

  await enterText("Phone number", "12");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});
