import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import Bell from "lucide-react-native/icons/bell";

import { Overlay } from "./Overlay";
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

describe("with overlays", () => {
  function Layers({ labels }) {
    return (
      <>
        {labels.map((label) => (
          <Overlay key={label} label={label} animationType="none" onClose={() => {}} />
        ))}
        <ToastHost />
      </>
    );
  }

  const queryToastIn = (label) => within(screen.getByLabelText(label)).queryByText("Saved");

  it("shows a toast in the topmost overlay", () => {
    render(<Layers labels={["Vessel", "Period"]} />);

    act(() => showToast({ message: "Saved" }));

    expect(queryToastIn("Period")).toBe(screen.getByText("Saved"));
  });

  it("moves a toast to the layer beneath when its overlay closes", () => {
    render(<Layers labels={["Vessel", "Period"]} />);
    act(() => showToast({ message: "Saved" }));

    screen.rerender(<Layers labels={["Vessel"]} />);

    expect(queryToastIn("Vessel")).toBeOnTheScreen();
  });

  it("moves a toast to an overlay that replaces its own", () => {
    render(<Layers labels={["Period"]} />);
    act(() => showToast({ message: "Saved" }));

    screen.rerender(<Layers labels={["Vessel"]} />);

    expect(queryToastIn("Vessel")).toBeOnTheScreen();
  });

  it("keeps an earlier toast with an action off a new overlay", () => {
    render(<Layers labels={[]} />);
    act(() => showToast({ message: "Saved", action: { label: "Undo", onPress: () => {} } }));

    screen.rerender(<Layers labels={["Vessel"]} />);

    expect(queryToastIn("Vessel")).toBeNull();
  });
});
