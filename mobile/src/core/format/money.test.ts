import { i18n } from "../i18n/i18n";
import { formatMoney, parseAmount, sumByCurrency } from "./money";

it.each([
  ["42,50", "42.50"],
  ["42.50", "42.50"],
  ["42,5", "42.50"],
  ["42", "42.00"],
  ["42,-", "42.00"],
  [",50", "0.50"],
  [" € 42,50 ", "42.50"],
  ["1.234,50", "1234.50"],
  ["1,234.50", "1234.50"],
  ["1 234,50", "1234.50"],
  ["12 500", "12500.00"],
])("parses %j as %s", (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

it.each(["", "abc", "-5", "1.234.50", "12,34,56", "0,505", "."])("rejects %j", (text) => {
  expect(parseAmount(text)).toEqual({ error: "invalid" });
});

it.each(["1.234", "42,505"])("reports %j as ambiguous", (text) => {
  expect(parseAmount(text)).toEqual({ error: "ambiguous" });
});

it("sums exactly and separately per currency", () => {
  const totals = sumByCurrency([
    { amount: "0.10", currency: "EUR" },
    { amount: "640.00", currency: "CZK" },
    { amount: "0.20", currency: "EUR" },
  ]);

  expect(totals).toEqual([
    { amount: "0.30", currency: "EUR" },
    { amount: "640.00", currency: "CZK" },
  ]);
});

it.each([
  ["en", "€1,234.50"],
  ["de", "1.234,50\u00a0€"],
])("formats an amount in %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatMoney("1234.50", "EUR")).toBe(expected);
});
