import type { Vacancy } from "../../core/api/plans";
import { EditAssignmentScreen } from "../../screens/planning/assignment/EditAssignmentScreen";
import { NewAssignmentScreen } from "../../screens/planning/assignment/NewAssignmentScreen";
import { CrewChangeDetailScreen } from "../../screens/planning/crewChange/CrewChangeDetailScreen";
import { CrewChangeLocationScreen } from "../../screens/planning/crewChange/CrewChangeLocationScreen";
import { MoveCrewChangeScreen } from "../../screens/planning/crewChange/MoveCrewChangeScreen";
import { CrewPlanTab } from "../../screens/planning/crewPlan/CrewPlanTab";
import { GapCandidatesScreen } from "../../screens/planning/gaps/GapCandidatesScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    AssignmentForm: (Partial<Vacancy> & { userId?: string }) | undefined;
    EditAssignment: { assignmentId: string };
    CrewChangeDetail: { assignmentId: string };
    GapCandidates: Vacancy;
    MoveCrewChange: { vesselId: string; date: string };
    CrewChangeLocation: { vesselId: string; date: string; location?: string };
  }
}

export const planningRoutes: RouteDefinition[] = [
  { kind: "vesselTab", name: "crew", component: CrewPlanTab },
  {
    kind: "form",
    name: "AssignmentForm",
    path: "assignments/new",
    component: NewAssignmentScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "EditAssignment",
    path: "assignments/:assignmentId/edit",
    component: EditAssignmentScreen,
    audience: "office",
  },
  {
    kind: "screen",
    name: "CrewChangeDetail",
    path: "assignments/:assignmentId",
    component: CrewChangeDetailScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "GapCandidates",
    path: "vessels/:vesselId/candidates",
    component: GapCandidatesScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "MoveCrewChange",
    path: "vessels/:vesselId/crew-changes/:date/move",
    component: MoveCrewChangeScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "CrewChangeLocation",
    path: "vessels/:vesselId/crew-changes/:date/location",
    component: CrewChangeLocationScreen,
    audience: "everyone",
  },
];
