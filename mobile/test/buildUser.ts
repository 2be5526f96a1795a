import type { CurrentUser } from "../src/core/session/session";

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: "user-1",
    companyId: "company-1",
    company: {
      id: "company-1",
      name: "Waal Shipping",
      phone: "",
      timeZone: "Europe/Amsterdam",
      subscriptionActive: true,
      createdAt: "2026-01-01T00:00:00Z",
    },
    name: "Eva Bakker",
    email: "eva@example.com",
    role: "office",
    active: true,
    language: "en",
    phone: "",
    notificationsEnabled: true,
    hasAssignments: false,
    pushTokens: [],
    ...overrides,
  };
}
