import { render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { normalizeTime, TimeField } from "./TimeField";

it.each([
  ["8", "08:00"],
  ["12", "12:00"],
  ["830", "08:30"],
  ["0830", "08:30"],
  ["8.30", "08:30"],
  ["8u30", "08:30"],
  [" 23:59 ", "23:59"],
])("reads %j as %s", (text, expected) => {
  expect(normalizeTime(text)).toBe(expected);
});

it.each(["24:00", "12:60", "8:3", "noon", ""])("leaves %j for the form to reject", (text) => {
  expect(normalizeTime(text)).toBe(text);
});

it("shows the full time after the field loses focus", async () => {
  function Form() {
    const [time, setTime] = useState("");
    return <TimeField label="Boards at" value={time} onChange={setTime} />;
  }
  render(<Form />);

  await userEvent.type(screen.getByLabelText("Boards at"), "830");

  expect(screen.getByLabelText("Boards at")).toHaveDisplayValue("08:30");
});
