/** Letters with a stroke have no canonical decomposition, so NFD leaves them unchanged. */
const UNDECOMPOSED_LETTERS: Record<string, string> = { ł: "l", đ: "d", ø: "o", ß: "ss" };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[łđøß]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter);
}

/** Returns true when every word of `query` occurs in `texts`, ignoring case and diacritics. */
export function matchesSearch(query: string, ...texts: (string | null | undefined)[]): boolean {
  const searchableText = normalizeText(texts.join(" "));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}
