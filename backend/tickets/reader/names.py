"""Recognises a person's name in a piece of text and puts the given names first."""

import re

from tickets.reader.airport_mentions import build_name_index
from tickets.reader.airports import load_scheduled_codes
from tickets.reader.carriers import CARRIER_NAME_INDEX
from tickets.reader.labels import LABEL_INDEX
from tickets.reader.text import fold_text, split_words
from tickets.reader.vocabulary import (
    AMBIGUOUS_SURNAMES,
    GIVEN_NAMES,
    MONTHS,
    NAME_PARTICLES,
    NON_NAME_WORDS,
    PASSENGER_TYPES,
    TITLES,
    WEEKDAYS,
)

MAX_WORD_COUNT = 6
# Shorter labels, such as `van`, `do` and `Gast`, are also parts of names.
MIN_LABEL_LENGTH = 7
ROUTE_PATTERN = re.compile(r"[A-Z]{3}-[A-Z]{3}")
LETTER = r"[^\W\d_]"
NAME_RUN_PATTERN = re.compile(rf"{LETTER}(?:{LETTER}|['’.,/ ]|-(?={LETTER}))*")
ATTACHED_TITLE_PATTERN = re.compile(r"(?<=[A-Z]{2})(?:MRS|MR|MSTR|MISS|(?<=[AEIY])MS)$")
NAME_CAPTION_PATTERN = re.compile(r" \((?:\w+ |sur)names?\)", re.IGNORECASE)
MARKERS = TITLES | PASSENGER_TYPES


def normalize_word(word: str) -> str:
    return fold_text(word).lower().strip(".,")


def format_word(word: str, is_first: bool) -> str:
    if not word.isupper():
        return word
    return word.lower() if not is_first and word.lower() in NAME_PARTICLES else word.title()


def is_name_end(words: list[str], word: str) -> bool:
    """Tell whether `word` starts another value after the complete name `words`."""
    name = " ".join(words)
    has_other_case = name.isupper() and not word.isupper() and has_given_name(name)
    is_route = ROUTE_PATTERN.fullmatch(word) and word[:3] in load_scheduled_codes()
    is_label = len(word) >= MIN_LABEL_LENGTH and any(LABEL_INDEX.find_all(fold_text(word)))
    return bool(normalize_word(word) in NON_NAME_WORDS or has_other_case or is_route or is_label)


def take_name_words(text: str) -> list[str]:
    """Return the leading capitalised words and particles, without titles."""
    words: list[str] = []
    for word in re.findall(r"[^\s.]+", text):
        normalized = normalize_word(word)
        if normalized in MARKERS and (len(word) > 1 or not words):
            if words:
                break
        elif len(words) >= 2 and is_name_end(words, word):
            break
        elif word[0].isupper() or normalized in NAME_PARTICLES:
            words.append(word)
        else:
            break
    while words and words[-1].islower():
        words.pop()
    # An avatar prints the initials before the name.
    if len(words) > 2 and words[0] == (words[1][0] + words[-1][0]).upper():
        return words[1:]
    return words


def split_name(text: str) -> list[str]:
    """Return the words of `SMITH/JANEMRS`, `Smith, Jane` or `Mrs Jane Smith`, given names first."""
    first_part, *other_parts = re.split(r"[/,]", text)
    words = take_name_words(first_part)
    is_surname = sum(normalize_word(word) not in NAME_PARTICLES for word in words) == 1
    is_whole_part = bool(words) and first_part.rstrip().endswith(words[-1])
    if other_parts and is_whole_part and (is_surname or text[len(first_part)] == "/"):
        given_names = take_name_words(ATTACHED_TITLE_PATTERN.sub("", other_parts[0].strip()))
        return [*given_names, *words]
    return words


def is_name(words: list[str], has_title: bool) -> bool:
    significant = [word for word in words if normalize_word(word) not in NAME_PARTICLES]
    if len(significant) < 2 or len(words) > MAX_WORD_COUNT or max(map(len, significant)) < 3:
        return False
    folded = fold_text(" ".join(words))
    ticket_words = NON_NAME_WORDS.intersection(split_words(" ".join(significant)))
    if ticket_words - AMBIGUOUS_SURNAMES or (
        ticket_words and not (has_title or has_given_name(folded))
    ):
        return False
    other_text = folded
    for start, end, _ in build_name_index().find_all(folded):
        other_text = other_text.replace(folded[start:end], "")
    is_route_or_date = all(
        word in load_scheduled_codes() or word.lower() in MONTHS or word.lower() in WEEKDAYS
        for word in re.findall(r"\w+", other_text)
    )
    is_carrier = any(CARRIER_NAME_INDEX.find_all(folded)) and not has_given_name(folded)
    return not (is_route_or_date or is_carrier)


def has_given_name(name: str) -> bool:
    return not GIVEN_NAMES.isdisjoint(split_words(name))


def parse_name(text: str) -> str | None:
    """Return the name that `text` starts with, after any numbering or punctuation."""
    text = NAME_CAPTION_PATTERN.sub("", text)
    match = NAME_RUN_PATTERN.search(text)
    if not match or match.start() > 5 or text[match.end() :].startswith("@"):
        return None
    if text.startswith("(") and text.endswith(")"):
        return None
    # In `Jane Smith KL1372` the letters before the digits belong to the next value.
    is_cut = text[match.end() : match.end() + 1].isdigit() and not match[0].endswith(" ")
    words = split_name(match[0].rpartition(" ")[0] if is_cut else match[0])
    has_title = not TITLES.isdisjoint(split_words(match[0]))
    if not is_name(words, has_title):
        return None
    # Text before a colon is a label, except for the name in `Mr John Smith Seat:`.
    is_before_colon = text[match.end() :].startswith(":")
    if is_before_colon and (not has_title or match[0].rstrip().endswith(words[-1])):
        return None
    return " ".join(format_word(word, index == 0) for index, word in enumerate(words))
