import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { z } from "zod";

import type { LocalFile } from "../../platform/localFile";
import { saveRemoteFile } from "../files/downloads";
import type { Schemas } from "./client";
import { CodedError } from "./errors";
import type { ExpenseStatus } from "./expenses";
import { type FormFields, uploadFiles } from "./upload";

export type ImportKind = Schemas["ImportKindEnum"];
export type ImportPreview = Schemas["ImportPreview"];
export type ImportRow = Schemas["ImportRow"];
export type ImportCounts = Schemas["ImportCounts"];
export type CodePage = Schemas["CodePageEnum"];

const codePageAmbiguitySchema = z.object({
  rowNumber: z.number(),
  spellings: z.array(
    z.object({ codePage: z.enum(["cp1252", "cp1250"] satisfies CodePage[]), text: z.string() }),
  ),
});
export type CodePageAmbiguity = z.infer<typeof codePageAmbiguitySchema>;

/** In the order of importing: the plan refers to vessels and people. */
export const IMPORT_KINDS = ["vessels", "people", "assignments"] as const satisfies ImportKind[];
export const EXPORT_KINDS = ["expenses", "plan", "daysOnBoard", "bunker"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface ImportSource {
  file: LocalFile;
  codePage?: CodePage;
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
  { file, codePage, sheetName, mapping }: ImportSource,
  fields: FormFields,
): Promise<Result> {
  return uploadFiles(
    `/api/imports/${step}`,
    { ...fields, codePage, sheetName, mapping: mapping?.map((name) => name ?? "-").join(",") },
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

/** Returns the spellings to choose from, if `error` asks for the file's code page. */
export function findCodePageAmbiguity(error: unknown): CodePageAmbiguity | undefined {
  if (!(error instanceof CodedError && error.hasCode("encoding_ambiguous"))) return undefined;
  return codePageAmbiguitySchema.safeParse(error.items[0]?.meta).data;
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
