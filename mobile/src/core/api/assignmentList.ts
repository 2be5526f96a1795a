import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import type { Assignment } from "./assignments";
import { api, unwrap } from "./client";
import { fetchAllPages, MAX_PAGE_SIZE } from "./cursorList";
import type { paths } from "./schema";

type AssignmentFilter = NonNullable<paths["/api/assignments"]["get"]["parameters"]["query"]>;

/** Every assignment that matches `filter`, which must bound the result by date or by person. */
export function fetchAssignments(filter: AssignmentFilter): Promise<Assignment[]> {
  return fetchAllPages((cursor) =>
    unwrap(
      api.GET("/api/assignments", {
        params: { query: { ...filter, cursor, pageSize: MAX_PAGE_SIZE } },
      }),
    ),
  );
}

export function useAssignmentList(filter: AssignmentFilter): UseQueryResult<Assignment[]> {
  return useQuery({
    queryKey: ["assignments", "list", filter],
    queryFn: () => fetchAssignments(filter),
    meta: { dependsOn: ["vessels"] },
  });
}
