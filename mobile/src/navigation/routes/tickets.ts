import { EditTicketScreen } from "../../screens/tickets/EditTicketScreen";
import { TicketDetailScreen } from "../../screens/tickets/TicketDetailScreen";
import { TicketImportScreen } from "../../screens/tickets/TicketImportScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    TicketImport: { assignmentId: string; draftId?: string };
    EditTicket: { ticketId: string };
    TicketDetail: { ticketId: string };
  }
}

export const ticketsRoutes: RouteDefinition[] = [
  {
    kind: "form",
    name: "TicketImport",
    path: "assignments/:assignmentId/tickets/new",
    component: TicketImportScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "EditTicket",
    path: "tickets/:ticketId/edit",
    component: EditTicketScreen,
    audience: "office",
  },
  {
    kind: "screen",
    name: "TicketDetail",
    path: "tickets/:ticketId",
    component: TicketDetailScreen,
    audience: "everyone",
    notificationTargets: { ticket: (ticketId) => ({ ticketId }) },
  },
];
