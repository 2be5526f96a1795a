/** The app starts offline from the storage of each release. The stored values must not change. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { setOnline } from "../test";
import { createPhoto } from "../test/createPhoto";
import release100 from "../test/releases/1.0.0.json";
import release110 from "../test/releases/1.1.0.json";
import { App } from "./App";
import { copyIntoStorage } from "./platform/fileStorage";
import { writeToken } from "./platform/tokenStorage";

jest.mock("expo-linking", () => ({ createURL: () => "walboord://" }));

const STORED_RECORDS: [tabName: string, expectedText: RegExp][] = [
  ["Schedule", /Lobith/],
  ["On board", /Leaking hatch/],
  ["Expenses", /Taxi to the lock/],
];
const STORED_CREW_CHANGE: [string, RegExp] = ["Schedule", /Crew change · Mon.25.Jan/];

describe.each([
  ["1.0.0", release100, STORED_RECORDS],
  ["1.1.0", release110, [...STORED_RECORDS, STORED_CREW_CHANGE]],
])("release %s", (_version, storedValues, expectedRecords) => {
  const receiptPath = `outbox/${storedValues["currentUser.v1"].id}/item-2/0`;

  beforeAll(() => copyIntoStorage(receiptPath, createPhoto("receipt.jpg")));

  beforeEach(async () => {
    await writeToken("secret");
    await AsyncStorage.multiSet(
      Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    await setOnline(false);
    render(<App />);
    await screen.findAllByRole("heading");
  });

  it("shows the stored assignment on Home", async () => {
    expect(await screen.findByText("Rijnstroom")).toBeOnTheScreen();
  });

  it.each(expectedRecords)("shows the stored records on %s: %s", async (name, expectedText) => {
    fireEvent.press(screen.getByRole("tab", { name }));

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  it("lists the queued item of each kind in the outbox", async () => {
    expect(screen.getByText("3 items waiting to be sent")).toBeOnTheScreen();

    fireEvent.press(screen.getByText("View"));

    for (const text of [/14,200/, /€12.40/, /Broken mast light/])
      expect(await screen.findAllByText(text)).not.toHaveLength(0);
  });
});
