import type { BunkerStatus } from "../src/core/api/bunker";
import type { Task } from "../src/core/api/tasks";
import { buildUser } from "./buildUser";
import { buildPage, mockApi } from "./mockApi";

export const captain = buildUser({ id: "captain-1", name: "Pieter de Wit", role: "captain" });
export const crewMember = buildUser({ id: "crew-1", name: "Andrei Popescu", role: "crew" });

/** Gives the signed-in user one assignment on Rijnstroom, by default a current one. */
export function mockAssignment(overrides: object = {}) {
  const assignment = {
    id: "assignment-1",
    vesselId: "vessel-1",
    vesselName: "Rijnstroom",
    roleOnBoard: "crew",
    start: "2027-01-04T11:00:00Z",
    end: "2027-01-25T11:00:00Z",
    ...overrides,
  };
  mockApi({
    "GET /schedule": buildPage([assignment]),
    "GET /assignments/:id/shipmates": buildPage([]),
  });
  return assignment;
}

export function buildBunkerStatus(overrides: Partial<BunkerStatus> = {}): BunkerStatus {
  return {
    vesselId: "vessel-1",
    vesselName: "Rijnstroom",
    levelLitres: 18_400,
    lastBunkerAt: "2027-01-07T07:00:00Z",
    bunkerReminderDays: 3,
    isOverdue: true,
    averageLitresPerDay: 892.4,
    emptyAt: "2027-01-27T21:00:00Z",
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: "task-1",
    companyId: "company-1",
    vesselId: "vessel-1",
    vesselName: "Rijnstroom",
    title: "Bilge pump leaks",
    description: "",
    photos: [],
    deadline: null,
    assigneeId: null,
    assigneeName: null,
    status: "open",
    isOverdue: false,
    createdBy: captain.id,
    createdByName: captain.name,
    reportedAt: "2027-01-05T09:00:00Z",
    createdAt: "2027-01-05T09:00:00Z",
    updatedAt: "2027-01-05T09:00:00Z",
    ...overrides,
  };
}
