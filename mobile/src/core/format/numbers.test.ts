import { i18n } from "../i18n/i18n";
import { formatLitres, parseWholeNumber } from "./numbers";

it.each(["15000", "15.000", "15,000", "15 000", " 15\u00a0000 ", "15'000"])(
  "parses %j as 15000",
  (text) => {
    expect(parseWholeNumber(text)).toBe(15000);
  },
);

it.each(["", "15.5", "1,50", "-3", "1.000,000", "1e3", "0.500"])("rejects %j", (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});

it.each([
  ["en", "18,400 L"],
  ["nl", "18.400 L"],
  ["de", "18.400 L"],
])("formats litres in %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatLitres(18400.4)).toBe(expected);
});
