import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { CallButton } from "./CallButton";

it.each([
  ["+31 6 1234 5678", "tel:+31612345678"],
  ["+31 (0)6-12345678", "tel:+31612345678"],
  ["(010) 123 45 67", "tel:0101234567"],
])("dials %s as %s", (phone, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  render(<CallButton name="Jan" phone={phone} />);

  fireEvent.press(screen.getByRole("button", { name: "Call Jan" }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it("is absent without a number", () => {
  render(<CallButton name="Jan" phone="" />);

  expect(screen.queryByRole("button")).toBeNull();
});
