import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import {
  buildErrorResponse,
  buildPage,
  createPhoto,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
  signInAs,
} from "../../../test";
import { enterText, pressButton } from "../../../test/controls";
import { crewMember, mockAssignment } from "../../../test/onBoard";
import { workItemOutbox } from "../../core/api/tasks";
import { flushOutbox } from "../../core/offline/outboxSender";
import { getOutboxItems } from "../../core/offline/outboxStore";
import { ReportWorkItemScreen } from "./ReportWorkItemScreen";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const report = {
  vesselId: "vessel-1",
  title: "Bilge pump leaks",
  description: "Port side",
  reportedAt: "2027-01-03T09:00:00Z",
};

async function sendReport() {
  fireEvent.press(screen.getByRole("button", { name: "Send report" }));
  await screen.findByText("Previous screen");
}

async function renderRefusedReport(photoCount: number) {
  mockApi({ "POST /tasks": buildErrorResponse(403, { code: "not_on_board" }) });
  signInAs(crewMember);
  const files = Array.from({ length: photoCount }, (_, index) => createPhoto(`${index}.jpg`));
  const outboxItemId = await workItemOutbox.enqueue(report, { files });
  await flushOutbox();
  await renderScreen(<ReportWorkItemScreen />, { user: crewMember, params: { outboxItemId } });
}

it("queues a report for the current vessel while offline", async () => {
  mockAssignment();
  await renderScreen(<ReportWorkItemScreen />, { user: crewMember });
  fireEvent.changeText(await screen.findByLabelText("Title"), "Bilge pump leaks");
  await setOnline(false);

  await sendReport();

  expect(getOutboxItems()).toMatchObject([
    { status: "queued", payload: { vesselId: "vessel-1", title: "Bilge pump leaks" } },
  ]);
  expect(screen.getByText(/We send it when you have a signal/)).toBeVisible();
});

it("tells someone who is ashore before anything is typed", async () => {
  mockAssignment({ start: "2027-01-12T11:00:00Z" });

  await renderScreen(<ReportWorkItemScreen />, { user: crewMember });

  expect(await screen.findByText("You are not on board")).toBeVisible();
  expect(screen.queryByLabelText("Title")).toBeNull();
});

it("sends a refused report again with its text, photos and time", async () => {
  mockApi({ "GET /schedule": buildPage([]) });
  await renderRefusedReport(2);
  mockApi({ "POST /tasks": {} });

  await sendReport();
  await act(flushOutbox);

  expect(getRequests("POST /tasks")[1]?.body).toMatchObject({
    ...report,
    photos: [expect.anything(), expect.anything()],
  });
  expect(getOutboxItems()).toEqual([]);
});

it("names the limit instead of offering a sixth photo", async () => {
  mockAssignment();

  await renderRefusedReport(5);

  expect(screen.getByText(/5 photos/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

describe("while a photo is being downsized", () => {
  beforeEach(async () => {
    mockAssignment();
    await renderScreen(<ReportWorkItemScreen />, { user: crewMember });
    await enterText("Title", "Bilge pump leaks");
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [createPhoto()] } as never);
    await pressButton("Choose photo");
    jest
      .mocked(ImageManipulator.manipulate)
      .mockReturnValueOnce({ renderAsync: () => new Promise(() => undefined) } as never);
    await pressButton("Choose photo");
  });

  it("does not send the report without that photo", async () => {
    // `fireEvent` would call the `onPress` prop of Button, which a loading button ignores.
    await userEvent.press(screen.getByRole("button", { name: "Send report" }));

    expect(getOutboxItems()).toEqual([]);
  });

  it("keeps the earlier photo from being removed and then restored", () => {
    expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeDisabled();
  });
});
