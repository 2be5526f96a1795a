import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Bell from "lucide-react-native/icons/bell";

import { showToast, ToastHost } from "./Toast";

it("hides a toast after a few seconds", () => {
  render(<ToastHost />);
  act(() => showToast({ message: "Saved" }));
  expect(screen.getByText("Saved")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText("Saved")).toBeNull();
});

it("runs the action and hides the toast", () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: "Moved", action: { label: "Undo", onPress } }));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Moved")).toBeNull();
});

it("shows a bell for the info tone", () => {
  render(<ToastHost />);

  act(() => showToast({ message: "Leave declined", tone: "info" }));

  expect(screen.UNSAFE_queryAllByProps({ icon: Bell })).toHaveLength(1);
});
