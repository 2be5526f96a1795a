import type { ApiPath } from "../../core/api/transport";

export function getReceiptPath(
  expenseId: string,
  variant: "thumbnail" | "preview" | "original",
): ApiPath {
  return `/api/expenses/${expenseId}/receipt?variant=${variant}`;
}
