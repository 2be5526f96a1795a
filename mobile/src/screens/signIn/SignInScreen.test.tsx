import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildUser,
  getRequests,
  mockApi,
  setOnline,
  throwNetworkError,
  waitForAbort,
} from "../../../test";
import { queryClient } from "../../core/api/queryClient";
import { getSession, readStoredSession } from "../../core/session/session";
import { SignInScreen } from "./SignInScreen";

const SESSION = { token: "secret", user: buildUser() };

function submitEmail(email = "eva@example.com") {
  fireEvent.changeText(screen.getByLabelText("E-mail address"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), code);
}

beforeEach(() => {
  mockApi({ "POST /auth/request-code": null, "POST /auth/verify": SESSION });
  render(
    <QueryClientProvider client={queryClient}>
      <SignInScreen />
    </QueryClientProvider>,
  );
});

it("requests a code for the trimmed, lower-cased address", async () => {
  submitEmail(" Jan@Example.nl ");

  expect(await screen.findByText("jan@example.nl")).toBeOnTheScreen();
  expect(getRequests("POST /auth/request-code")[0]?.body).toEqual({ email: "jan@example.nl" });
});

it("explains a malformed address without calling the server", async () => {
  submitEmail("eva.example.com");

  expect(await screen.findByText(/Enter an e-mail address such as/)).toBeOnTheScreen();
  expect(getRequests("POST /auth/request-code")).toEqual([]);
});

it("says that an unknown address has no access, and keeps it", async () => {
  mockApi({ "POST /auth/request-code": buildErrorResponse(403, { code: "no_access" }) });

  submitEmail("nobody@example.com");

  expect(
    await screen.findByText("Your company has not given this address access."),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue("nobody@example.com")).toBeOnTheScreen();
});

it.each([
  ["the server is unreachable", () => mockApi({ "POST /auth/request-code": throwNetworkError })],
  ["the device is offline", () => setOnline(false)],
])("says No connection when %s", async (_condition, arrange) => {
  await arrange();

  submitEmail();

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
});

it.each([
  ["012345", "012345"],
  ["123 456", "123456"],
])("signs in on the sixth digit of %j", async (typedCode, expectedCode) => {
  submitEmail();

  await enterCode(typedCode);

  await waitFor(() => expect(getSession()).toEqual(SESSION));
  expect(await readStoredSession()).toEqual(SESSION);
  expect(getRequests("POST /auth/verify").map(({ body }) => body.code)).toEqual([expectedCode]);
});

it("asks for all digits of an incomplete code", async () => {
  submitEmail();
  await enterCode("123");

  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(screen.getByText("Enter all six digits.")).toBeOnTheScreen();
});

it("clears an incorrect code for another attempt", async () => {
  mockApi({
    "POST /auth/verify": buildErrorResponse(400, { code: "code_incorrect", attr: "code" }),
  });
  submitEmail();

  await enterCode("111111");

  expect(await screen.findByText(/That code is not correct/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

it("offers a new code for an expired one", async () => {
  mockApi({ "POST /auth/verify": buildErrorResponse(400, { code: "code_expired", attr: "code" }) });
  submitEmail();
  await enterCode("111111");

  fireEvent.press(await screen.findByRole("button", { name: "Send a new code" }));

  expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
});

it("offers a new code when the retry of a timed-out attempt is refused", async () => {
  const verify = jest
    .fn(() => buildErrorResponse(400, { code: "code_incorrect" }))
    .mockImplementationOnce(waitForAbort as never);
  mockApi({ "POST /auth/verify": verify });
  submitEmail();
  await enterCode("123456");

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
  expect(screen.queryByText(/not correct/)).toBeNull();
});

it("offers to send the code again after 30 seconds", async () => {
  submitEmail();
  await screen.findByText("Send again in 0:30");

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole("button", { name: "Send again" })).toBeOnTheScreen();
});

it("returns to the typed address", async () => {
  submitEmail("eva@example.com");

  fireEvent.press(await screen.findByRole("button", { name: "Use another address" }));

  expect(screen.getByDisplayValue("eva@example.com")).toBeOnTheScreen();
});

it("switches language before sign-in", async () => {
  fireEvent.press(screen.getByRole("radio", { name: "Deutsch" }));

  expect(await screen.findByRole("button", { name: "Code senden" })).toBeOnTheScreen();
});
