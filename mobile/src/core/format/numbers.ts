import { getLanguage, i18n } from "../i18n/i18n";

const NUMBER_LOCALES = { en: "en-GB", nl: "nl-NL", de: "de-DE" };

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format many numbers.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const locale = NUMBER_LOCALES[getLanguage()];
  const cacheKey = JSON.stringify([locale, options]);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

/** "18,400 L", rounded to whole litres. */
export function formatLitres(litres: number): string {
  return i18n.t("litres", { value: formatNumber(Math.round(litres)) });
}

/**
 * Parses a non-negative integer with optional thousands separators: "15.000", "15,000" and
 * "15 000" all give 15000. Returns null for anything else, including "15.5".
 */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  const isValid = /^(?:\d+|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*)$/.test(trimmedText);
  const value = Number(trimmedText.replace(/\D/g, ""));
  return isValid && Number.isSafeInteger(value) ? value : null;
}
