import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";

import {
  buildErrorResponse,
  buildUser,
  getRequests,
  mockApi,
  setOnline,
  setWideWindow,
  signInAs,
} from "../test";
import { buildNotification } from "../test/buildNotification";
import { pressButton } from "../test/controls";
import { getLatestSocket } from "../test/fakeWebSocket";
import { testOutbox } from "../test/testOutbox";
import { App } from "./App";
import { refetchActiveQueries } from "./core/api/queryClient";
import { type CurrentUser, storeSession } from "./core/session/session";
import { lightColors } from "./theme/colors";

jest.mock("expo-linking", () => ({ createURL: () => "walboord://" }));

async function startApp(user: Partial<CurrentUser> = {}) {
  await storeSession({ token: "secret", user: buildUser(user) });
  render(<App />);
  await screen.findAllByRole("heading");
}

function listTabs(name: RegExp) {
  return screen.queryAllByRole("tab", { name });
}

it.each([
  ["office", /^(Fleet|Planning|Expenses|People|More)$/],
  ["crew", /^(Home|Schedule|On board|Expenses|Settings)$/],
] as const)("starts offline with the five tabs of the role %s", async (role, labels) => {
  await setOnline(false);

  await startApp({ role });

  expect(listTabs(labels)).toHaveLength(5);
  expect(screen.getByText("You are offline")).toBeOnTheScreen();
});

it.each([true, false])(
  "lists the crew screens under More when hasAssignments is %s",
  async (hasAssignments) => {
    await startApp({ hasAssignments });

    fireEvent.press(screen.getByRole("tab", { name: "More" }));

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: "Schedule" })).toHaveLength(
      hasAssignments ? 1 : 0,
    );
  },
);

it("shows the sidebar instead of tabs on a computer", async () => {
  setWideWindow();

  await startApp();

  expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
  expect(listTabs(/Fleet/)).toEqual([]);
});

it("follows a language that was changed on another device", async () => {
  mockApi({ "GET /me": buildUser({ language: "de" }) });

  await startApp({ language: "en" });

  expect(await screen.findByRole("tab", { name: "Flotte" })).toBeOnTheScreen();
});

// These zones are 24 hours apart, so the device's date differs from at least one of them.
it.each([
  ["Pacific/Kiritimati", "11"],
  ["Pacific/Honolulu", "10"],
])("marks the current date of a company in %s in a calendar", async (timeZone, expectedDay) => {
  await startApp({ role: "crew", company: { ...buildUser().company, timeZone } });
  fireEvent.press(screen.getByRole("tab", { name: "Expenses" }));
  await pressButton("New claim");
  await pressButton(/Jan 2027$/);
  // The style of the selected day, which starts as today, would cover the mark.
  fireEvent.press(screen.getByTestId("day-2027-01-05"));

  await pressButton(/Jan 2027$/);

  const dayCell = screen.getByTestId(`day-2027-01-${expectedDay}`);
  expect(within(dayCell).getByText(expectedDay)).toHaveStyle({ color: lightColors.link });
});

it("returns to sign-in when the token is revoked", async () => {
  await startApp();
  mockApi({ "GET /me": buildErrorResponse(401, { code: "authentication_failed" }) });

  await act(refetchActiveQueries);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

it("warns before a sign-out that would lose an unsent item", async () => {
  setWideWindow();
  await setOnline(false);
  await startApp();
  await act(() => testOutbox.enqueue({ title: "Leak" }));

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(screen.getByText(/1 item has not been sent yet/)).toBeOnTheScreen();
});

it("opens the record of the notification that launched the app", async () => {
  const data = { id: "notification-1", target: "certificates", refId: "certificate-1" };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content: { data } } } } as never);

  await startApp({ role: "crew" });

  expect(await screen.findByRole("heading", { name: /certificates/i })).toBeOnTheScreen();
  expect(getRequests("PATCH /notifications/notification-1")).toHaveLength(1);
});

it("shows a push as a toast when the system blocks notifications", async () => {
  await startApp({ role: "crew" });
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);

  await getLatestSocket().simulateMessage({ kind: "push", notification: buildNotification() });

  expect(await screen.findByText("New assignment: Rijnstroom, 18 Jan to 1 Feb")).toBeOnTheScreen();
});

it("offers a restart after a crash", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  mockApi({ "GET /dashboard": { vessels: "not a list" } });
  signInAs();

  render(<App />);

  expect(await screen.findByText("Everything that you saved or queued is safe.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  consoleError.mockRestore();
});
