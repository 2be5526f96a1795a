import { screen } from "@testing-library/react-native";

import { mockApi, renderScreen } from "../../test";
import { MoreScreen } from "./MoreScreen";

function renderMore(isBunkerOverdue: boolean, overdueTaskCount: number) {
  mockApi({ "GET /dashboard": { vessels: [{ isBunkerOverdue }], overdueTaskCount } });
  return renderScreen(<MoreScreen />);
}

it("counts the overdue bunker readings", async () => {
  await renderMore(true, 0);

  expect(await screen.findByText(/overdue/)).toHaveTextContent("1 reading is overdue");
});

it("counts the overdue tasks", async () => {
  await renderMore(false, 2);

  expect(await screen.findByText(/overdue/)).toHaveTextContent("2 overdue");
});
