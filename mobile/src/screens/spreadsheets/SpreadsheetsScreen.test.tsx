import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test";
import { SpreadsheetsScreen } from "./SpreadsheetsScreen";

it.each([
  [/^People/, "Import", "people"],
  [/^Days on board/, "Export", "daysOnBoard"],
])("opens %s", async (label, name, kind) => {
  const { navigations } = await renderScreen(<SpreadsheetsScreen />);

  fireEvent.press(screen.getByRole("button", { name: label }));

  expect(navigations).toEqual([{ name, params: { kind } }]);
});
