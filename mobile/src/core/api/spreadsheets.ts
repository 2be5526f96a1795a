import { type UseMutationResult, useMutation } from "@tanstack/react-query";

import type { LocalFile } from "../../platform/localFile";
import { saveRemoteFile } from "../files/downloads";
import type { Schemas } from "./client";
import type { ExpenseStatus } from "./expenses";
import { type FormFields, uploadFiles } from "./upload";

export type ImportKind = Schemas["ImportKindEnum"];
export type ImportPreview = Schemas["ImportPreview"];
export type ImportRow = Schemas["ImportRow"];
export type ImportCounts = Schemas["ImportCounts"];

/** In the order of importing: the plan refers to vessels and people. */
export const IMPORT_KINDS = ["vessels", "people", "assignments"] as const satisfies ImportKind[];
export const EXPORT_KINDS = ["expenses", "plan", "daysOnBoard", "bunker"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface ImportSource {
  file: LocalFile;
  sheetName?: string;
  /** The field name of each column, or null for an ignored one. By default the headers decide. */
  mapping?: (string | null)[];
}

interface ExportQuery {
  startDate: string;
  endDate: string;
  dateBasis?: "spent" | "paid";
  status?: ExpenseStatus;
  fileFormat?: "xlsx" | "csv";
  includesReceipts?: boolean;
}

const RESOURCES: Record<ImportKind, string> = {
  vessels: "vessels",
  people: "users",
  assignments: "assignments",
};

const EXPORT_PATHS = {
  expenses: "/api/exports/expenses",
  plan: "/api/exports/plan",
  daysOnBoard: "/api/exports/days-on-board",
  bunker: "/api/exports/bunker",
} as const;

function sendImport<Result>(
  step: "preview" | "commit",
  { file, sheetName, mapping }: ImportSource,
  fields: FormFields,
): Promise<Result> {
  return uploadFiles(
    `/api/imports/${step}`,
    { ...fields, sheetName, mapping: mapping?.map((name) => name ?? "-").join(",") },
    { file: [file] },
  );
}

export function usePreviewImport(
  kind: ImportKind,
): UseMutationResult<ImportPreview, Error, ImportSource> {
  return useMutation({
    mutationFn: (source) => sendImport<ImportPreview>("preview", source, { kind }),
  });
}

export function useCommitImport(
  kind: ImportKind,
): UseMutationResult<ImportCounts, Error, { source: ImportSource; sendsInvitations: boolean }> {
  return useMutation({
    mutationFn: ({ source, sendsInvitations }) =>
      sendImport<ImportCounts>("commit", source, { kind, sendsInvitations }),
    meta: { invalidates: [RESOURCES[kind]] },
  });
}

export function saveTemplate(kind: ImportKind, language: string, title: string): Promise<void> {
  return saveRemoteFile({
    path: `/api/imports/template?kind=${kind}&language=${language}`,
    name: `Walboord ${title} (${language}).xlsx`,
  });
}

export function saveExport(kind: ExportKind, query: ExportQuery, title: string): Promise<void> {
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`);
  const extension = query.includesReceipts ? "zip" : (query.fileFormat ?? "xlsx");
  return saveRemoteFile({
    path: `${EXPORT_PATHS[kind]}?${parameters.join("&")}`,
    name: `${title} ${query.startDate} - ${query.endDate}.${extension}`,
  });
}
