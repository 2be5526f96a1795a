import { formatList, formatShortName } from "./text";

it.each([
  ["Pieter de Wit", "P. de Wit"],
  [" Łukasz  Kowalski ", "Ł. Kowalski"],
  ["Wayan", "Wayan"],
])("shortens %j to %s", (name, expected) => {
  expect(formatShortName(name)).toBe(expected);
});

it.each([
  [["A"], "A"],
  [["A", "B", "C"], "A, B and C"],
])("joins %j as %s", (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
