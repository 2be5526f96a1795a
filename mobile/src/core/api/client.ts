import createClient from "openapi-fetch";

import { getApiOrigin } from "../../platform/apiOrigin";
import { HttpError, TimeoutError } from "./errors";
import type { components, paths } from "./schema";
import { getAuthorizationHeaders, sendRequest } from "./transport";

export type Schemas = components["schemas"];

const JSON_TIMEOUT_MS = 15_000;

/** Sends a JSON request, and once more when the first attempt times out. */
export async function sendJson(url: string, method: string, body?: string): Promise<Response> {
  const headers = {
    ...getAuthorizationHeaders(),
    ...(body && { "Content-Type": "application/json" }),
  };
  const sendAttempt = (): Promise<Response> =>
    sendRequest(url, { method, headers, body, timeoutMs: JSON_TIMEOUT_MS }, async (response) => {
      const text = await response.text();
      return new Response(text || null, { status: response.status });
    });

  return sendAttempt().catch(async (firstError: unknown) => {
    if (!(firstError instanceof TimeoutError)) throw firstError;
    return sendAttempt().catch((retryError: unknown) => {
      if (retryError instanceof HttpError) retryError.followsTimeout = true;
      throw retryError;
    });
  });
}

/** The typed API. Every call rejects with `HttpError` or `ConnectionError` on failure. */
export const api = createClient<paths>({
  baseUrl: getApiOrigin(),
  fetch: async (request) =>
    sendJson(request.url, request.method, (await request.text()) || undefined),
});

/** Resolves to the response body of an `api` call. */
export async function unwrap<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const result = await call;
  if (!isSuccess(result)) throw new Error("The API client resolved with an error response");
  return result.data;
}

function isSuccess<Data>(result: { data?: Data }): result is { data: Data } {
  return "data" in result;
}
