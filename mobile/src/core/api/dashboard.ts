import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { PLAN_RESOURCES } from "./assignments";
import { type Schemas, api, unwrap } from "./client";

export type Dashboard = Schemas["Dashboard"];
export type DashboardVessel = Schemas["DashboardVessel"];

const SOURCE_RESOURCES = [...PLAN_RESOURCES, "company", "bunker-readings", "tasks", "expenses"];

export function useDashboard(): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: ["dashboard"],
    queryFn: () => unwrap(api.GET("/api/dashboard")),
    meta: { dependsOn: SOURCE_RESOURCES, persist: true },
  });
}
