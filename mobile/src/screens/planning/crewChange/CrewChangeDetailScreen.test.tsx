import { screen, waitFor } from "@testing-library/react-native";

import { getRequests, mockApi, renderScreen } from "../../../../test";
import { pressButton } from "../../../../test/controls";
import { buildAssignment, buildReason } from "../../../../test/planning";
import { CrewChangeDetailScreen } from "./CrewChangeDetailScreen";

function renderDetail(assignment = buildAssignment()) {
  mockApi({
    "GET /assignments/:id": assignment,
    "GET /assignments/:id/shipmates": { results: [] },
  });
  return renderScreen(<CrewChangeDetailScreen />, { params: { assignmentId: assignment.id } });
}

it("shows the person, the dates, the location and whom they relieve", async () => {
  const relieves = { assignmentId: "assignment-0", name: "Karel Novák", phone: "+420123456" };

  await renderDetail(
    buildAssignment({ userPhone: "+31612345678", startLocation: "Lobith", relieves }),
  );

  expect(await screen.findByText("4 – 18 Jan")).toBeOnTheScreen();
  expect(screen.getByText("Lobith")).toBeOnTheScreen();
  expect(screen.getByText("Relieves Karel Novák")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call Pieter de Wit" })).toBeOnTheScreen();
});

it.each([
  [true, "Not confirmed"],
  [false, "No app access"],
])(
  "marks an unacknowledged assignment, with an address: %s, as %s",
  async (userHasEmail, label) => {
    await renderDetail(buildAssignment({ acknowledgedAt: null, userHasEmail }));

    expect(await screen.findByText(label)).toBeOnTheScreen();
  },
);

it("starts a sick report for the person", async () => {
  const { navigations } = await renderDetail();

  await pressButton("Report sick");

  expect(navigations).toEqual([
    { name: "AbsenceForm", params: { userId: "pieter", kind: "sick" } },
  ]);
});

it("dismisses a certificate warning", async () => {
  const warning = buildReason({
    code: "certificate_expires",
    certificateKind: "medical",
    expiresOn: "2027-01-15",
  });
  await renderDetail(buildAssignment({ warnings: [warning] }));
  await screen.findByText("Medical certificate is valid until 15 Jan");
  mockApi({
    "POST /assignments/:id/dismiss-warning": null,
    "GET /assignments/:id": buildAssignment(),
  });

  await pressButton(/Dismiss/);

  await waitFor(() => expect(screen.queryByText(/Medical certificate/)).toBeNull());
  expect(getRequests("POST /assignments/:id/dismiss-warning")).toMatchObject([
    { body: { code: "certificate_expires" } },
  ]);
});
