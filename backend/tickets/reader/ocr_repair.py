"""Repairs OCR confusions of O and 0, and of I and 1, where the context decides."""

import re
from dataclasses import replace

from tickets.reader.layout import Word

DIGITS_BY_LETTER = str.maketrans("OoIl", "0011")
ZERO_FOR_LETTER_PATTERN = re.compile(
    # In a month, at the start of a word, or in a three-letter code.
    r"0(?=ct|kt|CT\b|CT\d\d)|(?<=N)0(?=V\b|V\d\d)|\b0(?=[a-z]{2})"
    r"|\b0(?=[A-Z]{2}\b)|(?<=\b[A-Z])0(?=[A-Z]\b)|(?<=\b[A-Z]{2})0\b"
)
LETTER_FOR_DIGIT_PATTERN = re.compile(
    # A time, the day of `10NOV`, or the number of `KL1372` with one letter between digits.
    r"\b[\dOo]{2}:[\dOoIl]{2}\b|\b(?:\dO|O\d)(?=[A-Z]{3}\b)|\b\d+O\d+\b"
)


def repair_word(word: Word) -> Word:
    text = LETTER_FOR_DIGIT_PATTERN.sub(
        lambda match: match[0].translate(DIGITS_BY_LETTER), word.text
    )
    return replace(word, text=ZERO_FOR_LETTER_PATTERN.sub("O", text))
