import { act, fireEvent, screen } from "@testing-library/react-native";

export function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

/** React Navigation registers the discard prompt in a microtask, which must run inside `act`. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Fills an empty `DateRangeField`. The days are named as in "Monday 18 January 2027". */
export function chooseDateRange(fieldLabel: string, firstDay: string, lastDay: string) {
  pressButton(`${fieldLabel}: Choose`);
  fireEvent.press(screen.getByLabelText(firstDay));
  fireEvent.press(screen.getByLabelText(lastDay));
  fireEvent.press(screen.getByText("Done"));
}
