import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildPage, mockApi, renderScreen, throwNetworkError } from "../../../test";
import { buildNotification } from "../../../test/buildNotification";
import { OpenNotificationContext } from "../../core/notifications/openNotification";
import { NotificationsScreen } from "./NotificationsScreen";

function mockNotifications(read: boolean) {
  mockApi({
    "GET /notifications": buildPage([buildNotification({ read })]),
    "GET /notifications/unread-count": { count: read ? 0 : 1 },
  });
}

it("opens a tapped notification", async () => {
  const openNotification = jest.fn();
  mockNotifications(false);
  await renderScreen(
    <OpenNotificationContext value={openNotification}>
      <NotificationsScreen />
    </OpenNotificationContext>,
  );

  fireEvent.press(await screen.findByText("New assignment"));

  expect(openNotification).toHaveBeenCalledWith(buildNotification());
});

it("marks all as read", async () => {
  mockNotifications(false);
  mockApi({ "POST /notifications/mark-all-read": () => mockNotifications(true) });
  await renderScreen(<NotificationsScreen />);
  await screen.findByLabelText("Unread");

  fireEvent.press(await screen.findByRole("button", { name: "Mark all as read" }));

  await waitFor(() => expect(screen.queryByText("1 unread")).toBeNull());
  await waitFor(() => expect(screen.queryByLabelText("Unread")).toBeNull());
});

it.each([
  ["No notifications yet", buildPage([])],
  ["Could not load this", throwNetworkError],
])("shows %j instead of the list", async (expectedTitle, reply) => {
  mockApi({ "GET /notifications": reply });

  await renderScreen(<NotificationsScreen />);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
