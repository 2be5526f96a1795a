/** The one place that calls `fetch`: authorisation, timeouts and error classes. */
import { onlineManager } from "@tanstack/react-query";
import { z } from "zod";

import { getApiOrigin } from "../../platform/apiOrigin";
import { endSession, getSession } from "../session/session";
import {
  ConnectionError,
  type ErrorItem,
  HttpError,
  OfflineError,
  TimeoutError,
  errorItemSchema,
} from "./errors";

export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export type ApiPath = `/api/${string}`;

interface RequestOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  timeoutMs: number;
}

const errorBodySchema = z.object({ errors: z.array(errorItemSchema) });

export function getApiUrl(path: ApiPath): string {
  return `${getApiOrigin()}${path}`;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const token = getSession()?.token;
  return token ? { Authorization: `Token ${token}` } : {};
}

async function readErrorItems(response: Response): Promise<ErrorItem[]> {
  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (body.success) return body.data.errors;

  // A reverse proxy answers with its own page.
  if (response.status === 413) return [{ code: "file_too_large" }];
  return response.status >= 500 ? [{ code: "server_error" }] : [];
}

/**
 * Sends a request and returns `readBody(response)`; `timeoutMs` covers both. Throws `HttpError` or
 * `ConnectionError`. Status 401 ends the session that made the request.
 */
export async function sendRequest<Result>(
  url: string,
  { method = "GET", headers, body, timeoutMs }: RequestOptions,
  readBody: (response: Response) => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline())
    throw new OfflineError(`${method} was not sent: device is offline`);

  const requestHeaders = { ...getAuthorizationHeaders(), ...headers };
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: requestHeaders,
      body,
      signal: controller.signal,
    });
    if (response.ok) return await readBody(response);

    const isCurrentSession =
      requestHeaders.Authorization === getAuthorizationHeaders().Authorization;
    if (response.status === 401 && isCurrentSession) await endSession("revoked");
    throw new HttpError(response.status, await readErrorItems(response));
  } catch (error) {
    if (error instanceof HttpError) throw error;
    if (controller.signal.aborted) throw new TimeoutError(`${method} exceeded ${timeoutMs} ms`);
    throw new ConnectionError(`${method} received no complete response`, { cause: error });
  } finally {
    clearTimeout(timeout);
  }
}
