import { z } from "zod";

import { formatDate, formatDateTime } from "../format/dates";
import { getLastDate } from "../format/periods";
import { i18n } from "../i18n/i18n";
import * as namespaces from "../i18n/namespaces";

export const errorItemSchema = z.object({
  code: z.string(),
  attr: z.string().nullish(),
  meta: z.record(z.string(), z.unknown()).nullish(),
});
export type ErrorItem = z.infer<typeof errorItemSchema>;

/** A failure whose causes are error codes, which `getErrorMessage` translates. */
export class CodedError extends Error {
  constructor(readonly items: ErrorItem[]) {
    super(`Error codes: ${items.map((item) => item.code).join(", ")}`);
  }

  hasCode(code: string): boolean {
    return this.items.some((item) => item.code === code);
  }
}

/** The server answered with a status outside 200-299. */
export class HttpError extends CodedError {
  /** An earlier attempt timed out, and the server may have processed that one. */
  followsTimeout = false;

  constructor(
    readonly status: number,
    items: ErrorItem[],
  ) {
    super(items);
  }
}

/** No complete response arrived. The server may still have processed the request. */
export class ConnectionError extends Error {}

export class TimeoutError extends ConnectionError {}

/** The request was not sent, because the device has no connection. */
export class OfflineError extends ConnectionError {}

const CODE_ALIASES: Record<string, string> = {
  blank: "required",
  null: "required",
  database_unavailable: "server_error",
  storage_unavailable: "server_error",
  request_too_large: "file_too_large",
};

// For `meta` values in messages: "{{start, dateTime}}", "{{day, date}}" and, for the exclusive end
// of whole days, "{{end, lastDate}}".
i18n.services.formatter?.add("date", (value: string) => formatDate(value));
i18n.services.formatter?.add("dateTime", (value: string) => formatDateTime(value));
i18n.services.formatter?.add("lastDate", (end: string) => formatDate(getLastDate({ end })));

/** Translates `errors.<code>` from whichever namespace defines it, with `meta` as variables. */
export function getErrorItemMessage({ code, attr, meta }: ErrorItem): string {
  const keys = Object.keys(namespaces).map(
    (name) => `${name}:errors.${CODE_ALIASES[code] ?? code}`,
  );
  return i18n.t(keys, {
    replace: meta ?? {},
    defaultValue: i18n.t(attr ? "errors:errors.invalid" : "errors:unexpected"),
  });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof OfflineError) return i18n.t("errors:offline");
  if (error instanceof ConnectionError) return i18n.t("errors:noConnection");
  if (error instanceof CodedError && error.items[0]) return getErrorItemMessage(error.items[0]);
  return i18n.t("errors:unexpected");
}

/** The message of a query's or mutation's `error`, which is null until it fails. */
export function getOptionalErrorMessage(error: unknown): string | undefined {
  return error ? getErrorMessage(error) : undefined;
}
