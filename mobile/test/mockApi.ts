/** A fake `fetch` that answers from a table of routes and records what the app sent. */

export interface RecordedRequest {
  method: string;
  /** Without the "/api" prefix. */
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** Parsed JSON, or the parts of a multipart body; repeated parts become an array. */
  body: Record<string, unknown>;
  signal: AbortSignal;
}

/** A JSON body, a `Response`, null for status 204, or a function that returns one of these. */
type Reply = ((request: RecordedRequest) => unknown) | object | null;

let routes: Record<string, Reply> = {};
let requests: RecordedRequest[] = [];

export function resetApi() {
  routes = {};
  requests = [];
  globalThis.fetch = fakeFetch as typeof fetch;
}

/** Adds or replaces routes such as "GET /vessels/:id". Returns the live list of requests. */
export function mockApi(newRoutes: Record<string, Reply>) {
  for (const [route, reply] of Object.entries(newRoutes)) routes[removeApiPrefix(route)] = reply;
  return requests;
}

/** The recorded requests that match a route such as "PATCH /vessels/:id". */
export function getRequests(route: string) {
  return requests.filter(({ method, path }) => matchRoute(removeApiPrefix(route), method, path));
}

export function buildErrorResponse(
  status: number,
  ...errors: { code: string; attr?: string; meta?: object }[]
) {
  const items = errors.map((error) => ({ detail: "", attr: null, ...error }));
  return new Response(JSON.stringify({ type: "client_error", errors: items }), { status });
}

export function throwNetworkError(): never {
  throw new TypeError("Network request failed");
}

export function waitForAbort({ signal }: RecordedRequest) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("Aborted")));
  });
}

export function buildPage<Item>(results: Item[], next: string | null = null) {
  return { results, next };
}

function removeApiPrefix(routeOrPath: string) {
  return routeOrPath.replace("/api/", "/");
}

function matchRoute(route: string, method: string, path: string) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
  return pattern.exec(`${method} ${path}`);
}

function parseBody(body: RequestInit["body"]): Record<string, unknown> {
  if (!(body instanceof FormData)) return body ? JSON.parse(String(body)) : {};
  return Object.fromEntries(
    [...(body as unknown as Iterable<[string, unknown]>)].map(([name]) => {
      const parts = body.getAll(name);
      return [name, parts.length > 1 ? parts : parts[0]];
    }),
  );
}

async function fakeFetch(address: string, init: RequestInit) {
  const url = new URL(address);
  const method = init.method ?? "GET";
  const path = removeApiPrefix(url.pathname);
  const exactRoute = `${method} ${path}`;
  const route =
    exactRoute in routes
      ? exactRoute
      : Object.keys(routes).find((key) => matchRoute(key, method, path));
  const request = {
    method,
    path,
    params: { ...(route && matchRoute(route, method, path)?.groups) },
    query: Object.fromEntries(url.searchParams),
    headers: init.headers as Record<string, string>,
    body: parseBody(init.body),
    signal: init.signal as AbortSignal,
  };
  requests.push(request);
  if (!route) return buildErrorResponse(404, { code: "not_found" });

  const reply = routes[route];
  const result = typeof reply === "function" ? await reply(request) : reply;
  if (result instanceof Response) return result.clone();
  return result === null || result === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(result));
}
