import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorResponse, getRequests, mockApi, renderScreen } from "../../../test";
import { enterText } from "../../../test/controls";
import { buildPerson } from "../../../test/people";
import { PersonFormScreen } from "./PersonFormScreen";

async function fillNewPerson(email: string) {
  await renderScreen(<PersonFormScreen />);
  await enterText("Name", "Jan Smit");
  await enterText("E-mail address", email);
}

it("invites a person in the chosen role and language", async () => {
  mockApi({ "POST /users": buildPerson() });
  await fillNewPerson(" jan@example.nl ");

  fireEvent.press(screen.getByRole("radio", { name: "Captain" }));
  fireEvent.press(screen.getByRole("radio", { name: "Deutsch" }));
  fireEvent.press(screen.getByRole("button", { name: "Save and invite" }));

  await screen.findByText("Invitation sent");
  expect(getRequests("POST /users")[0]?.body).toMatchObject({
    email: "jan@example.nl",
    role: "captain",
    language: "de",
  });
});

it("adds a person without e-mail", async () => {
  mockApi({ "POST /users": buildPerson() });
  await fillNewPerson("");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await screen.findByText("Saved");
  expect(getRequests("POST /users")[0]?.body).toMatchObject({ name: "Jan Smit", email: "" });
});

it("rejects a malformed address before sending", async () => {
  await fillNewPerson("jan.example.nl");

  fireEvent.press(screen.getByRole("button", { name: "Save and invite" }));

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(getRequests("POST /users")).toEqual([]);
});

it("shows that an address is in use", async () => {
  mockApi({ "POST /users": buildErrorResponse(409, { code: "email_unavailable", attr: "email" }) });
  await fillNewPerson("jan@example.nl");

  fireEvent.press(screen.getByRole("button", { name: "Save and invite" }));

  expect(await screen.findByText("This e-mail address is already in use.")).toBeOnTheScreen();
});

it("clears the rank of an existing person", async () => {
  mockApi({ "GET /users/:id": buildPerson(), "PATCH /users/:id": buildPerson() });
  await renderScreen(<PersonFormScreen />, { params: { userId: "person-1" } });

  fireEvent.press(await screen.findByRole("button", { name: "Rank: Helmsman" }));
  fireEvent.press(screen.getByRole("radio", { name: "No rank" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await screen.findByText("Saved");
  expect(getRequests("PATCH /users/:id")[0]?.body).toMatchObject({ rank: null });
});
