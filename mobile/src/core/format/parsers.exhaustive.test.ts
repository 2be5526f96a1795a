import { parseAmount } from "./money";
import { parseWholeNumber } from "./numbers";

const ALPHABET = ["0", "7", ".", ",", " "];
const MAX_LENGTH = 7;

function listTexts(maxLength: number): string[] {
  if (maxLength === 0) return [""];
  const shorterTexts = listTexts(maxLength - 1);
  return ["", ...ALPHABET.flatMap((character) => shorterTexts.map((text) => character + text))];
}

const texts = listTexts(MAX_LENGTH);

it("never reads a whole number as anything but its digits", () => {
  const misreadTexts = texts.filter((text) => {
    const value = parseWholeNumber(text);
    return value !== null && value !== Number(text.replace(/\D/g, ""));
  });

  expect(misreadTexts).toEqual([]);
});

it("reads an amount's last one or two digits after a separator as cents, and no others", () => {
  const misreadTexts = texts.filter((text) => {
    const result = parseAmount(text);
    const fractionLength = /[.,](\d{1,2})\s*$/.exec(text)?.[1]?.length ?? 0;
    const expectedAmount = Number(text.replace(/\D/g, "")) / 10 ** fractionLength;
    return "amount" in result && result.amount !== expectedAmount.toFixed(2);
  });

  expect(misreadTexts).toEqual([]);
});
