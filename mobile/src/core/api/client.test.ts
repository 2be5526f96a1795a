import {
  buildErrorResponse,
  buildPage,
  buildUser,
  getRequests,
  mockApi,
  signInAs,
  throwNetworkError,
  waitForAbort,
} from "../../../test";
import { getSession, useSessionStore } from "../session/session";
import { api, unwrap } from "./client";
import { fetchAllPages } from "./cursorList";
import { ConnectionError, HttpError, TimeoutError, getErrorMessage } from "./errors";

beforeEach(() => signInAs());

it("sends the token and returns the body", async () => {
  const requests = mockApi({ "GET /me": { name: "Eva" } });

  expect(await unwrap(api.GET("/api/me"))).toEqual({ name: "Eva" });
  expect(requests[0]?.headers).toEqual({ Authorization: "Token token-of-user-1" });
});

it("retries once, with the same body, after 15 seconds", async () => {
  const requests = mockApi({
    "PATCH /me": jest.fn(() => ({ language: "de" })).mockImplementationOnce(waitForAbort as never),
  });
  const call = unwrap(api.PATCH("/api/me", { body: { language: "de" } }));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(requests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await call).toEqual({ language: "de" });
  expect(requests.map(({ body }) => body)).toEqual([{ language: "de" }, { language: "de" }]);
});

it("gives up after the second timeout", async () => {
  mockApi({ "GET /me": waitForAbort });
  const failure = api.GET("/api/me").catch((error) => error);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await failure).toBeInstanceOf(TimeoutError);
  expect(getRequests("GET /me")).toHaveLength(2);
});

it("reports an unreachable server as a connection error", async () => {
  mockApi({ "GET /me": throwNetworkError });

  await expect(api.GET("/api/me")).rejects.toBeInstanceOf(ConnectionError);
});

it("reports a refusal with its status and error items", async () => {
  mockApi({ "GET /me": buildErrorResponse(409, { code: "stale_edit", attr: "name" }) });

  const error = await api.GET("/api/me").catch((failure) => failure);

  expect(error).toBeInstanceOf(HttpError);
  expect(error).toMatchObject({ status: 409, items: [{ code: "stale_edit", attr: "name" }] });
});

it.each([
  [502, "The server has a problem. Try again in a moment."],
  [413, "This file is larger than 10 MB."],
])("explains a proxy's page with status %i", async (status, expected) => {
  mockApi({ "GET /me": new Response("<html>", { status }) });

  expect(await api.GET("/api/me").catch(getErrorMessage)).toBe(expected);
});

it("never shows an untranslated error code", async () => {
  mockApi({ "GET /me": buildErrorResponse(400, { code: "added_in_a_later_release" }) });

  expect(await api.GET("/api/me").catch(getErrorMessage)).toBe("Something went wrong. Try again.");
});

it("ends the session on status 401", async () => {
  mockApi({ "GET /me": buildErrorResponse(401, { code: "authentication_failed" }) });

  await api.GET("/api/me").catch(() => undefined);

  expect(useSessionStore.getState()).toEqual({ session: null, endReason: "revoked" });
});

it("keeps a newer session when an earlier one's request gets 401", async () => {
  mockApi({
    "GET /me": () => {
      signInAs(buildUser({ id: "user-2" }));
      return buildErrorResponse(401, { code: "authentication_failed" });
    },
  });

  await api.GET("/api/me").catch(() => undefined);

  expect(getSession()?.user.id).toBe("user-2");
});

it("follows the cursor through every page", async () => {
  mockApi({
    "GET /vessels": ({ query }) =>
      query.cursor === "a=b"
        ? buildPage(["second"])
        : buildPage(["first"], "https://walboord.test/api/vessels?cursor=a%3Db"),
  });

  const items = await fetchAllPages((cursor) =>
    unwrap(api.GET("/api/vessels", { params: { query: { cursor } } })),
  );

  expect(items).toEqual(["first", "second"]);
});
