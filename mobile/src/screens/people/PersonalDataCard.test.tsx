import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import { buildErrorResponse, getRequests, mockApi, renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import type { User } from "../../core/api/users";
import { PersonalDataCard } from "./PersonalDataCard";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function renderCard(overrides: Partial<User> = {}) {
  const user = {
    id: "user-2",
    name: "Jan Smit",
    email: "jan@example.nl",
    active: true,
    anonymizedAt: null,
    ...overrides,
  };
  return renderScreen(<PersonalDataCard user={user as User} />);
}

function confirmDialog(title: string, name: string) {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole("button", { name }));
}

it("signs the person out everywhere after confirmation", async () => {
  mockApi({ "POST /users/:id/sign-out": null });
  await renderCard();

  await pressButton(/Sign out everywhere/);
  confirmDialog("Sign Jan Smit out everywhere?", "Sign out everywhere");

  expect(await screen.findByText("Signed out on every device")).toBeOnTheScreen();
  expect(getRequests("POST /users/user-2/sign-out")).toHaveLength(1);
});

it("shares the export under a valid file name", async () => {
  mockApi({ "GET /users/:id/export": new Response("archive") });
  await renderCard({ name: "Jan/Smit" });

  await pressButton(/Export personal data/);

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
      dialogTitle: "Walboord JanSmit.zip",
    }),
  );
});

it("offers no anonymisation for an active person", async () => {
  await renderCard();

  expect(screen.getByRole("button", { name: /Possible after deactivation/ })).toBeDisabled();
});

it("anonymises a deactivated person after confirmation", async () => {
  mockApi({ "POST /users/:id/anonymize": {} });
  await renderCard({ active: false });

  await pressButton(/Anonymise/);
  confirmDialog("Anonymise Jan Smit?", "Anonymise");

  expect(await screen.findByText("Person anonymised")).toBeOnTheScreen();
});

it("shows a refusal in the confirmation", async () => {
  mockApi({ "POST /users/:id/anonymize": buildErrorResponse(409, { code: "user_active" }) });
  await renderCard({ active: false });

  await pressButton(/Anonymise/);
  confirmDialog("Anonymise Jan Smit?", "Anonymise");

  expect(await screen.findByText("Deactivate this person first.")).toBeOnTheScreen();
});

it("offers only the export once the person is anonymised", async () => {
  await renderCard({ active: false, email: null, anonymizedAt: "2020-05-01T10:00:00Z" });

  expect(screen.getByText("Anonymised on 1 May 2020.")).toBeOnTheScreen();
  expect(screen.getAllByRole("button")).toHaveLength(1);
});
