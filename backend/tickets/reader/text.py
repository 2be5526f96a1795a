"""Text normalisation and lookup of multi-word phrases."""

import re
import unicodedata
from collections.abc import Iterator, Mapping
from functools import cache
from pathlib import Path
from typing import Generic, TypeVar

DATA_DIRECTORY = Path(__file__).parent / "data"
# Characters that Unicode does not decompose into an ASCII character.
ASCII_EQUIVALENTS = str.maketrans("łŁøØđĐıßæÆ–—−‐‑’`", "lLoOdDisaA-----''")
WORD_PATTERN = re.compile(r"[a-z]+|\d+|\t")

Value = TypeVar("Value")


@cache
def fold_character(character: str) -> str:
    folded = unicodedata.normalize("NFKD", character.translate(ASCII_EQUIVALENTS))[0]
    return folded if folded.isascii() else "~"


def fold_text(text: str) -> str:
    """Return `text` in ASCII, with the same length and case. Other symbols become `~`."""
    return text if text.isascii() else "".join(map(fold_character, text))


def split_words(text: str) -> tuple[str, ...]:
    return tuple(WORD_PATTERN.findall(fold_text(text).lower()))


def read_data_rows(file_name: str) -> list[list[str]]:
    """Return the `|`-separated rows of a data file, without comments and blank lines."""
    lines = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("|") for line in lines if line and not line.startswith("#")]


def split_list(column: str) -> list[str]:
    return [item.strip() for item in column.split(",") if item.strip()]


def read_data_groups(file_name: str) -> dict[str, list[str]]:
    """Return the lists of a `key|item, item` file. Rows with the same key are concatenated."""
    groups: dict[str, list[str]] = {}
    for key, column in read_data_rows(file_name):
        groups.setdefault(key, []).extend(split_list(column))
    return groups


class PhraseIndex(Generic[Value]):
    """Finds known phrases in text, ignoring case, diacritics and punctuation."""

    def __init__(self, values_by_phrase: Mapping[str, Value]) -> None:
        self._values = {split_words(phrase): value for phrase, value in values_by_phrase.items()}
        self._max_lengths: dict[str, int] = {}
        for words in self._values:
            self._max_lengths[words[0]] = max(len(words), self._max_lengths.get(words[0], 0))

    def find_all(self, folded_text: str) -> Iterator[tuple[int, int, Value]]:
        """Yield the start, end and value of each leftmost longest match."""
        matches = list(WORD_PATTERN.finditer(folded_text.lower()))
        words = tuple(match[0] for match in matches)
        next_index = 0
        for index, word in enumerate(words):
            if index < next_index:
                continue
            for end in range(min(index + self._max_lengths.get(word, 0), len(words)), index, -1):
                if words[index:end] in self._values:
                    value = self._values[words[index:end]]
                    yield matches[index].start(), matches[end - 1].end(), value
                    next_index = end
                    break
