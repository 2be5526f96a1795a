import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useApprovalDeduction } from "./approvalStore";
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

/** The data of `query`, with the pending approvals deducted from its counts of claims. */
export function useAdjustedDashboard(query: UseQueryResult<Dashboard>): Dashboard | undefined {
  const deductApprovals = useApprovalDeduction(query.dataUpdatedAt);
  if (!query.data) return undefined;

  return {
    ...query.data,
    pendingExpenseCount: deductApprovals(query.data.pendingExpenseCount),
    vessels: query.data.vessels.map((vessel) => ({
      ...vessel,
      pendingExpenseCount: deductApprovals(vessel.pendingExpenseCount, vessel.id),
    })),
  };
}
