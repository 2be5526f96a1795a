import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../test";
import { Screen } from "./Screen";
import { Text } from "./Text";

const VIEWPORT_HEIGHT = 600;

async function renderBody(contentHeight: number) {
  await renderScreen(
    <Screen title="Add person" footer={<Text>Save</Text>}>
      <Text>Fields</Text>
    </Screen>,
  );
  const body = screen.getByText("Fields");
  fireEvent(body, "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(body, "contentSizeChange", 390, contentHeight);
  return body;
}

it("marks no edge when the content fits", async () => {
  await renderBody(VIEWPORT_HEIGHT);

  expect(screen.queryByTestId(/^content-/)).toBeNull();
});

it("marks the footer's edge while content is hidden behind it", async () => {
  await renderBody(VIEWPORT_HEIGHT + 100);

  expect(screen.getByTestId("content-below")).toBeOnTheScreen();
});

it("marks only the header's edge after scrolling to the end", async () => {
  const body = await renderBody(VIEWPORT_HEIGHT + 100);

  fireEvent.scroll(body, { nativeEvent: { contentOffset: { y: 100 } } });

  expect(screen.getByTestId("content-above")).toBeOnTheScreen();
  expect(screen.queryByTestId("content-below")).toBeNull();
});
