import { act, fireEvent, screen } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

/** React Navigation registers the discard prompt in a microtask, which must run inside `act`. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function chooseOption(fieldLabel: string, option: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  const radio = await screen.findByRole("radio", { name: new RegExp(option) });
  await act(async () => fireEvent.press(radio));
}

/** Fills an empty `DateRangeField`. The days are named as in "Monday 18 January 2027". */
export async function chooseDateRange(fieldLabel: string, firstDay: string, lastDay: string) {
  await pressButton(`${fieldLabel}: Choose`);
  fireEvent.press(screen.getByLabelText(firstDay));
  fireEvent.press(screen.getByLabelText(lastDay));
  await pressButton("Done");
}
