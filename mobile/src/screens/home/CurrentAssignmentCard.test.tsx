import { act, fireEvent, screen } from "@testing-library/react-native";

import { mockApi, renderScreen } from "../../../test";
import { NOW } from "../../../test/clock";
import { buildBunkerStatus, captain, crewMember, mockAssignment } from "../../../test/onBoard";
import type { AssignmentDetail } from "../../core/api/assignments";
import { bunkerOutbox } from "../../core/api/bunker";
import { CurrentAssignmentCard } from "./CurrentAssignmentCard";

function renderCard(user: typeof captain) {
  mockApi({ "GET /bunker-status": { vessels: [buildBunkerStatus()] } });
  return renderScreen(<CurrentAssignmentCard assignment={mockAssignment() as AssignmentDetail} />, {
    user,
  });
}

it("opens Quick Bunker in one tap for the captain", async () => {
  const { navigations } = await renderCard(captain);

  fireEvent.press(await screen.findByRole("button", { name: "Enter bunker level" }));

  expect(navigations).toEqual([{ name: "QuickBunker" }]);
});

it("replaces the age of the last level while a new one is queued", async () => {
  await renderCard(captain);
  await screen.findByText("4 days ago");

  await act(() =>
    bunkerOutbox.enqueue({
      vesselId: "vessel-1",
      levelLitres: 15_000,
      counterReading: null,
      takenAt: NOW,
    }),
  );

  expect(screen.getByText("Queued")).toBeVisible();
});

it("offers a crew member the work item only", async () => {
  await renderCard(crewMember);

  expect(await screen.findByRole("button", { name: "Report work item" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Enter bunker level" })).toBeNull();
});
