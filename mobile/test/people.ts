import type { Absence } from "../src/core/api/absences";
import type { AssignmentDetail } from "../src/core/api/assignments";
import type { Certificate } from "../src/core/api/certificates";
import type { User } from "../src/core/api/users";
import { buildAssignment, getNoon } from "./planning";

const RECORD = {
  companyId: "company-1",
  createdAt: "2027-01-01T00:00:00Z",
  updatedAt: "2027-01-02T00:00:00Z",
};
const OWNER = { userId: "person-1", userName: "Tomáš Dvořák" };

export function buildPerson(overrides: Partial<User> = {}): User {
  return {
    ...RECORD,
    id: OWNER.userId,
    name: OWNER.userName,
    email: "tomas@example.com",
    role: "crew",
    language: "en",
    phone: "+420 601 234 567",
    rank: "helmsman",
    noticeDays: 0,
    travelsByAir: false,
    active: true,
    deactivatedAt: null,
    anonymizedAt: null,
    ...overrides,
  };
}

export function buildAbsence(overrides: Partial<Absence> = {}): Absence {
  return {
    ...RECORD,
    ...OWNER,
    id: "absence-1",
    kind: "leave",
    status: "requested",
    startDate: "2027-01-18",
    endDate: "2027-01-20",
    ...overrides,
  };
}

export function buildCertificate(overrides: Partial<Certificate> = {}): Certificate {
  return {
    ...RECORD,
    ...OWNER,
    id: "certificate-1",
    kind: "medical",
    name: "",
    expiresOn: "2027-01-28",
    status: "expiring",
    scanContentType: null,
    ...overrides,
  };
}

export function buildCurrentAssignment(
  overrides: Partial<AssignmentDetail> = {},
): AssignmentDetail {
  return buildAssignment({
    ...OWNER,
    roleOnBoard: "crew",
    end: getNoon(25),
    ...overrides,
  });
}
