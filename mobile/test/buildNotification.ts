import type { AppNotification } from "../src/core/api/notifications";

export function buildNotification(overrides: Partial<AppNotification> = {}): AppNotification {
  return {
    id: "notification-1",
    companyId: "company-1",
    userId: "user-1",
    type: "new_assignment",
    target: "assignment",
    refId: "assignment-1",
    title: "New assignment",
    body: "Rijnstroom, 18 Jan to 1 Feb",
    read: false,
    createdAt: "2027-01-03T07:05:00Z",
    ...overrides,
  };
}
