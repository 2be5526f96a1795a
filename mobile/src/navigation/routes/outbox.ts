import { OutboxScreen } from "../../screens/outbox/OutboxScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    Outbox: undefined;
  }
}

export const outboxRoutes: RouteDefinition[] = [
  { kind: "screen", name: "Outbox", path: "outbox", component: OutboxScreen, audience: "everyone" },
];
