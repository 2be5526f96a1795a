import { type Schemas, api, unwrap } from "./client";
import { type CursorList, useCursorList } from "./cursorList";

export type ChangeRecord = Schemas["ChangeRecord"];
export type FieldChange = Schemas["FieldChange"];

/** Who changed an assignment, ticket or claim, newest first. For the office only. */
export function useChanges(recordId: string): CursorList<ChangeRecord> {
  return useCursorList({
    queryKey: ["changes", recordId],
    fetchPage: (cursor) =>
      unwrap(api.GET("/api/changes", { params: { query: { recordId, cursor } } })),
    meta: { dependsOn: ["assignments", "tickets", "expenses", "users"] },
  });
}
