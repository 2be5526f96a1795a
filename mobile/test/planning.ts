/** Planning records around Monday 11 January 2027. */

import type { AssignmentDetail, Reason } from "../src/core/api/assignments";
import type { CrewChange, CrewChangeParticipant } from "../src/core/api/crewChanges";
import type { Availability, BoardVessel, Conflict } from "../src/core/api/plans";

/** Noon on a day of January 2027, in the company's time zone. */
export function getNoon(day: number) {
  return `2027-01-${String(day).padStart(2, "0")}T12:00:00+01:00`;
}

export const VESSEL = {
  id: "vessel-1",
  name: "Rijnstroom",
  registrationNo: "02334517",
  minCrew: 2,
};

export function buildAssignment(overrides: Partial<AssignmentDetail> = {}): AssignmentDetail {
  return {
    id: "assignment-1",
    companyId: "company-1",
    createdAt: getNoon(1),
    updatedAt: getNoon(1),
    vesselId: VESSEL.id,
    vesselName: VESSEL.name,
    userId: "pieter",
    userName: "Pieter de Wit",
    roleOnBoard: "captain",
    start: getNoon(4),
    end: getNoon(18),
    note: "",
    rotationId: null,
    acknowledgedAt: getNoon(2),
    userPhone: "",
    userHasEmail: true,
    travelsByAir: false,
    startLocation: "",
    endLocation: "",
    relieves: null,
    relievedBy: null,
    warnings: [],
    ...overrides,
  };
}

export function buildBoardVessel(overrides: Partial<BoardVessel> = {}): BoardVessel {
  return { ...VESSEL, minCaptains: 1, coverage: [], gaps: [], ...overrides };
}

export function buildParticipant(
  overrides: Partial<CrewChangeParticipant> = {},
): CrewChangeParticipant {
  return {
    assignmentId: "assignment-1",
    userId: "pieter",
    userName: "Pieter de Wit",
    phone: "",
    roleOnBoard: "captain",
    time: getNoon(18),
    travelsByAir: false,
    isAcknowledged: true,
    awaitsAcknowledgement: false,
    counterpartName: null,
    hasNoRelief: false,
    ticketMark: null,
    flightNo: null,
    ...overrides,
  };
}

export function buildCrewChange(overrides: Partial<CrewChange> = {}): CrewChange {
  return {
    vesselId: VESSEL.id,
    vesselName: VESSEL.name,
    date: "2027-01-18",
    location: "",
    joiners: [],
    leavers: [buildParticipant()],
    ...overrides,
  };
}

export function buildReason(overrides: Partial<Reason> & Pick<Reason, "code">): Reason {
  return {
    isWarning: false,
    count: null,
    requiredCount: null,
    certificateKind: null,
    expiresOn: null,
    ...overrides,
  };
}

export const LORELEY_CONFLICT: Conflict = {
  code: "assignment_overlap",
  userName: "Andrei Popescu",
  vesselName: "Loreley",
  absenceKind: null,
  start: getNoon(10),
  end: getNoon(20),
};

export const AVAILABILITY: Availability[] = [
  {
    userId: "andrei",
    name: "Andrei Popescu",
    role: "crew",
    rank: null,
    conflict: LORELEY_CONFLICT,
  },
  { userId: "joost", name: "Joost Smeets", role: "captain", rank: null, conflict: null },
  { userId: "pieter", name: "Pieter de Wit", role: "captain", rank: null, conflict: null },
];
