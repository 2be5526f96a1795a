import { matchesSearch } from "./matchesSearch";

it.each([
  ["dvorak", "Tomáš Dvořák"],
  ["lukasz", "Łukasz Kowalski"],
  ["  WIT pieter ", "Pieter de Wit"],
  ["", "Pieter de Wit"],
])("finds %j in %j", (query, text) => {
  expect(matchesSearch(query, text)).toBe(true);
});

it("requires every word of the query", () => {
  expect(matchesSearch("pieter smit", "Pieter de Wit")).toBe(false);
});

it("does not match the text of a missing value", () => {
  expect(matchesSearch("null", "Pieter de Wit", null)).toBe(false);
});
