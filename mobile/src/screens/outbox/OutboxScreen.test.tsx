import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorResponse, mockApi, renderScreen, setOnline, signInAs } from "../../../test";
import { testOutbox } from "../../../test/testOutbox";
import { flushOutbox } from "../../core/offline/outboxSender";
import { OutboxScreen } from "./OutboxScreen";

let itemId: string;

beforeEach(async () => {
  signInAs();
  itemId = await testOutbox.enqueue({ title: "Leaking pump" });
});

it("lists a queued item while offline", async () => {
  await setOnline(false);

  await renderScreen(<OutboxScreen />);

  expect(screen.getByText("You are offline")).toBeOnTheScreen();
  expect(screen.getByText("Leaking pump")).toBeOnTheScreen();
  expect(screen.getByText("Queued")).toBeOnTheScreen();
});

describe("with a refused item", () => {
  beforeEach(async () => {
    mockApi({ "POST /tasks": buildErrorResponse(400, { code: "file_corrupt" }) });
    await flushOutbox();
  });

  it("shows the reason and opens the item's form", async () => {
    const { navigations } = await renderScreen(<OutboxScreen />);

    fireEvent.press(screen.getByRole("button", { name: "Edit" }));

    expect(screen.getByText(/This file is damaged/)).toBeOnTheScreen();
    expect(navigations).toEqual([{ name: "Notifications", params: { outboxItemId: itemId } }]);
  });

  it("queues it again on request", async () => {
    await renderScreen(<OutboxScreen />);

    fireEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(await screen.findByText("Queued")).toBeOnTheScreen();
  });

  it("discards it after a confirmation", async () => {
    await renderScreen(<OutboxScreen />);
    fireEvent.press(screen.getByRole("button", { name: "Discard" }));
    expect(screen.getByText("Discard this item?")).toBeOnTheScreen();

    fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1) as never);

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });
});
