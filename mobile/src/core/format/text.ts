import { i18n } from "../i18n/i18n";

function splitName(name: string): string[] {
  return name.trim().split(/\s+/);
}

/** "Pieter de Wit" gives "Pieter". */
export function getFirstName(name: string): string {
  return splitName(name)[0] ?? name;
}

/** "Pieter de Wit" gives "P. de Wit". */
export function formatShortName(name: string): string {
  const [firstName = "", ...remainingNames] = splitName(name);
  if (remainingNames.length === 0) return firstName;
  return `${[...firstName][0]}. ${remainingNames.join(" ")}`;
}

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? "";
  if (items.length < 2) return last;
  return i18n.t("listPair", { first: items.slice(0, -1).join(", "), last });
}

/** "Captain · Rotation". Empty and false entries are left out. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

/** Keeps a short phrase on one line by giving it no-break spaces. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(" ", "\u00a0");
}
