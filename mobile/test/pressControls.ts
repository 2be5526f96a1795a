import { fireEvent, screen } from "@testing-library/react-native";

export function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

/** Fills an empty `DateRangeField`. The days are named as in "Monday 18 January 2027". */
export function chooseDateRange(fieldLabel: string, firstDay: string, lastDay: string) {
  pressButton(`${fieldLabel}: Choose`);
  fireEvent.press(screen.getByLabelText(firstDay));
  fireEvent.press(screen.getByLabelText(lastDay));
  fireEvent.press(screen.getByText("Done"));
}
