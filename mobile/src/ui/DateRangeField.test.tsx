import { fireEvent, render, screen } from "@testing-library/react-native";

import { i18n } from "../core/i18n/i18n";
import { DateRangeField } from "./DateRangeField";
import { TodayContext } from "./TodayContext";

function openField(props = {}) {
  const onChange = jest.fn();
  const value = { startDate: "2027-05-01", endDate: "2027-05-10" };
  render(<DateRangeField label="Dates" value={value} onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole("button", { name: /^Dates:/ }));
  return onChange;
}

function pressControl(name: string) {
  fireEvent.press(screen.getByLabelText(name));
}

it("selects a range across two months", () => {
  const onChange = openField();

  pressControl("Monday 24 May 2027");
  pressControl("Next month");
  pressControl("Monday 7 June 2027");
  fireEvent.press(screen.getByText("Done"));

  expect(onChange).toHaveBeenCalledWith({ startDate: "2027-05-24", endDate: "2027-06-07" });
});

it("restarts the range at a day before its start", () => {
  const onChange = openField();

  pressControl("Monday 24 May 2027");
  pressControl("Monday 17 May 2027");
  fireEvent.press(screen.getByText("Done"));

  expect(onChange).toHaveBeenCalledWith({ startDate: "2027-05-17", endDate: "2027-05-17" });
});

it("keeps the value when the sheet is closed", () => {
  const onChange = openField();

  pressControl("Monday 24 May 2027");
  pressControl("Close");

  expect(onChange).not.toHaveBeenCalled();
});

it("opens without a value on the month of the provided current date", () => {
  render(
    <TodayContext value={() => "2027-02-01"}>
      <DateRangeField
        label="Dates"
        value={{ startDate: null, endDate: null }}
        onChange={jest.fn()}
      />
    </TodayContext>,
  );

  fireEvent.press(screen.getByRole("button", { name: /^Dates:/ }));

  expect(screen.getByText("February 2027")).toBeOnTheScreen();
});

it("disables days before minDate", () => {
  openField({ minDate: "2027-05-04" });

  expect(screen.getByLabelText("Monday 3 May 2027")).toBeDisabled();
  expect(screen.getByLabelText("Tuesday 4 May 2027")).toBeEnabled();
});

it("names days in the active language", async () => {
  await i18n.changeLanguage("de");

  openField();

  expect(screen.getByLabelText("Montag 3. Mai 2027")).toBeChecked();
});
