import { fireEvent, render, screen } from "@testing-library/react-native";

import { SelectField } from "./SelectField";

function openField(optionCount: number) {
  const onChange = jest.fn();
  const options = Array.from({ length: optionCount }, (_, index) => ({
    value: index,
    label: `Vessel ${index}`,
  }));
  render(<SelectField label="Vessel" options={options} value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Vessel: Choose" }));
  return onChange;
}

it("finds an option in a long list by search", () => {
  const onChange = openField(300);

  fireEvent.changeText(screen.getByLabelText("Search"), "250");
  fireEvent.press(screen.getByRole("radio", { name: "Vessel 250" }));

  expect(onChange).toHaveBeenCalledWith(250);
  expect(screen.queryByRole("radio")).toBeNull();
});

it("offers no search for a short list", () => {
  openField(3);

  expect(screen.getAllByRole("radio")).toHaveLength(3);
  expect(screen.queryByLabelText("Search")).toBeNull();
});
