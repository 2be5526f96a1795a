/** Amounts are decimal strings ("42.50"), as in the API. Arithmetic uses integer cents. */
import { formatNumber, parseWholeNumber } from "./numbers";
import { formatList } from "./text";

export interface Money {
  amount: string;
  currency: string;
}

export type ParsedAmount = { amount: string } | { error: "invalid" | "ambiguous" };

const CENTS_PER_UNIT = 100;

export function toCents(amount: string): number {
  const [units = "", fraction = ""] = amount.split(".");
  return Number(units + fraction.padEnd(2, "0"));
}

function fromCents(cents: number): string {
  const fraction = String(cents % CENTS_PER_UNIT).padStart(2, "0");
  return `${Math.floor(cents / CENTS_PER_UNIT)}.${fraction}`;
}

/** "€42.50" */
export function formatMoney(amount: string, currency: string): string {
  return formatNumber(Number(amount), { style: "currency", currency, minimumFractionDigits: 2 });
}

/** "€218.40 and CZK 640.00" */
export function formatTotals(totals: readonly Money[]): string {
  return formatList(totals.map(({ amount, currency }) => formatMoney(amount, currency)));
}

/** One total per currency, in order of first occurrence. */
export function sumByCurrency(values: readonly Money[]): Money[] {
  const centsByCurrency = new Map<string, number>();
  for (const { amount, currency } of values) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + toCents(amount));
  }
  return [...centsByCurrency].map(([currency, cents]) => ({ amount: fromCents(cents), currency }));
}

/**
 * Parses an amount typed with either decimal separator: "1.234,50" and "1,234.50" give "1234.50".
 * A single separator before three digits ("1.234") is ambiguous: thousands, or a mistyped fraction.
 */
export function parseAmount(text: string): ParsedAmount {
  const numberText = text.replace(/^\s*[€£$]|[€£$]\s*$/g, "").trim();
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText)) return { error: "ambiguous" };

  const [, unitsText = numberText, separator, fraction = ""] =
    /^(.*)([.,])(\d{0,2}|-)$/.exec(numberText) ?? [];
  const units = parseWholeNumber(unitsText === "" && fraction ? "0" : unitsText);
  if (units === null || (separator && unitsText.includes(separator))) return { error: "invalid" };

  // "42,-" is the Dutch and German notation for a whole amount.
  return { amount: `${units}.${fraction.replace("-", "").padEnd(2, "0")}` };
}
