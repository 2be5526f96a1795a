import { useLeaveRequestCount } from "../../core/api/absences";
import { AbsenceFormScreen } from "../../screens/people/AbsenceFormScreen";
import { CertificateFormScreen } from "../../screens/people/CertificateFormScreen";
import { LeaveRequestScreen } from "../../screens/people/LeaveRequestScreen";
import { MyAbsencesScreen } from "../../screens/people/MyAbsencesScreen";
import { MyCertificatesScreen } from "../../screens/people/MyCertificatesScreen";
import { PeopleScreen } from "../../screens/people/PeopleScreen";
import { PersonDetailScreen } from "../../screens/people/PersonDetailScreen";
import { PersonFormScreen } from "../../screens/people/PersonFormScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    PersonDetail: { userId: string };
    PersonForm: { userId?: string } | undefined;
    /** Without parameters, the absence is the signed-in user's own. */
    AbsenceForm: { userId?: string; absenceId?: string; kind?: "sick" } | undefined;
    LeaveRequest: { absenceId: string };
    CertificateForm: { userId: string; certificateId?: string };
    MyAbsences: undefined;
    MyCertificates: undefined;
  }
}

export const peopleRoutes: RouteDefinition[] = [
  { kind: "tab", name: "People", component: PeopleScreen, useBadgeCount: useLeaveRequestCount },
  {
    kind: "screen",
    name: "PersonDetail",
    path: "people/:userId",
    component: PersonDetailScreen,
    audience: "office",
    notificationTargets: { person: (userId) => ({ userId }) },
  },
  {
    kind: "form",
    name: "PersonForm",
    path: "person-form/:userId?",
    component: PersonFormScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "AbsenceForm",
    path: "absence-form/:absenceId?",
    component: AbsenceFormScreen,
    audience: "everyone",
  },
  {
    kind: "form",
    name: "LeaveRequest",
    path: "leave-requests/:absenceId",
    component: LeaveRequestScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "CertificateForm",
    path: "people/:userId/certificate/:certificateId?",
    component: CertificateFormScreen,
    audience: "office",
  },
  {
    kind: "screen",
    name: "MyAbsences",
    path: "my-leave",
    component: MyAbsencesScreen,
    audience: "everyone",
    notificationTargets: { absences: () => undefined },
  },
  {
    kind: "screen",
    name: "MyCertificates",
    path: "my-certificates",
    component: MyCertificatesScreen,
    audience: "everyone",
    notificationTargets: { certificates: () => undefined },
  },
];
