"""Finds airports by IATA code, airport name or city name."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import Flag, auto
from functools import cache

from tickets.reader.airports import (
    load_airport_names,
    load_airports,
    load_city_names,
    load_scheduled_codes,
)
from tickets.reader.carriers import CARRIER_NAME_INDEX
from tickets.reader.labels import LabelledText, Role
from tickets.reader.layout import Line, Span
from tickets.reader.mentions import AirportMention, Mention, limit_by_ocr
from tickets.reader.text import PhraseIndex, fold_text, split_words
from tickets.reader.vocabulary import AMBIGUOUS_CODES

AIRPORT_ROLES = {
    Role.DEPARTURE: Role.DEPARTURE,
    Role.ORIGIN: Role.DEPARTURE,
    Role.ARRIVAL: Role.ARRIVAL,
    Role.DESTINATION: Role.ARRIVAL,
}
CODE_PATTERN = re.compile(r"(?<![A-Z])[A-Z]{3}(?![A-Za-z])")
DATE_OR_TIME_PATTERN = re.compile(r"\d\d[A-Z]{3}|\d:\d\d|\d{4}\s+\d{4}")
CODE_PAIR_PATTERN = re.compile(r"\b([A-Z]{3})([A-Z]{3})\b")
ROUTE_BEFORE_PATTERN = re.compile(r"(?:\b[A-Z]{3}\s?[~>/-]+|\d:\d\d)\s?$")
ROUTE_AFTER_PATTERN = re.compile(r"\s?(?:[~>/-]+\s?[A-Z]{3}\b|\d?\d:\d\d)")
GENERIC_NAME_PATTERN = re.compile(r"( (International|Intl|Regional|Airport))+$")
GENERIC_NAME_WORDS = {"airport", "international", "the"}
MIN_MINOR_CITY_LENGTH = 6
# In line heights.
MAX_STACKED_GAP = 3.6


class Evidence(Flag):
    CODE = auto()
    AIRPORT_NAME = auto()
    CITY = auto()


@dataclass(frozen=True)
class Reference:
    span: Span
    # The airports that the text can mean, the most likely first.
    codes: tuple[str, ...]
    evidence: Evidence
    # True for a code that is more likely a word, unless a name confirms it.
    needs_support: bool = False


@cache
def build_name_index() -> PhraseIndex[tuple[tuple[str, ...], Evidence]]:
    """Index scheduled airports by city and name, and other European ones by city."""
    airports = load_airports()
    minor_codes = [
        code
        for code, airport in airports.items()
        if airport.time_zone.startswith("Europe/") and len(airport.city) >= MIN_MINOR_CITY_LENGTH
    ]
    entries: dict[str, tuple[tuple[str, ...], Evidence]] = {
        fold_text(airports[code].city): ((code,), Evidence.CITY)
        for code in [*minor_codes, *reversed(load_scheduled_codes())]
    }
    for code in load_scheduled_codes():
        name = GENERIC_NAME_PATTERN.sub("", fold_text(airports[code].name))
        if " " in name and split_words(airports[code].city)[0] not in split_words(name):
            entries[name] = (code,), Evidence.AIRPORT_NAME
    for codes, names in load_city_names().items():
        entries |= dict.fromkeys(map(fold_text, names), (codes, Evidence.CITY))
    for code, names in load_airport_names().items():
        entries |= dict.fromkeys(map(fold_text, names), ((code,), Evidence.AIRPORT_NAME))
    return PhraseIndex(entries)


def narrow_by_name(span: Span, codes: tuple[str, ...]) -> tuple[str, ...]:
    """Choose among a city's airports by the next word, which may be truncated."""
    words = split_words(span.suffix)
    if not words or len(words[0]) < 3 or words[0] in GENERIC_NAME_WORDS:
        return codes
    matching_codes = tuple(
        code
        for code in codes
        if any(
            word.startswith(words[0])
            for word in split_words(" ".join(load_airport_names().get(code, [])))
            if word not in split_words(load_airports()[code].city)
        )
    )
    return matching_codes or codes


def find_names(line: Line) -> Iterator[Reference]:
    carriers = [
        Span(line, start, end) for start, end, _ in CARRIER_NAME_INDEX.find_all(line.folded)
    ]
    for start, end, (codes, evidence) in build_name_index().find_all(line.folded):
        span = Span(line, start, end)
        if span.folded[0].isupper() and not any(map(span.overlaps, carriers)):
            yield Reference(span, narrow_by_name(span, codes), evidence)


def is_code_certain(span: Span) -> bool:
    code = span.folded
    is_bracketed = span.prefix.endswith(("(", "[")) and span.suffix.startswith((")", "]"))
    has_route = ROUTE_BEFORE_PATTERN.search(span.prefix) or ROUTE_AFTER_PATTERN.match(span.suffix)
    is_word = code.lower() in AMBIGUOUS_CODES
    if code in load_scheduled_codes():
        return bool(not is_word or is_bracketed or has_route or span.cell.folded == code)
    city_words = split_words(load_airports()[code].city)
    is_named = bool(city_words) and city_words[0] in split_words(span.cell.folded.replace(code, ""))
    return not is_word and (is_bracketed or is_named)


def find_codes(line: Line) -> Iterator[Reference]:
    for match in CODE_PATTERN.finditer(line.folded):
        if match[0] in load_airports():
            span = Span(line, *match.span())
            yield Reference(span, (match[0],), Evidence.CODE, not is_code_certain(span))
    for match in CODE_PAIR_PATTERN.finditer(line.folded):
        # `FRANCE` in a sentence is a word; `FRANCE` in a cell or beside a date is FRA to NCE.
        is_whole_cell = Span(line, *match.span()).cell.folded == match[0]
        is_data = is_whole_cell or DATE_OR_TIME_PATTERN.search(line.folded)
        if is_data and all(code in load_scheduled_codes() for code in match.groups()):
            for group in (1, 2):
                yield Reference(Span(line, *match.span(group)), (match[group],), Evidence.CODE)


def is_in_route(reference: Reference) -> bool:
    """Detect `Cluj - Munich`, which is a heading rather than the caption of one airport."""
    cell = reference.span.cell
    cities = {name.codes for name in find_names(cell.line) if name.span.overlaps(cell)}
    return any(set(reference.codes).isdisjoint(codes) for codes in cities)


def are_adjacent(first: Reference, second: Reference) -> bool:
    if first.span.line is second.span.line:
        between = first.span.line.folded[first.span.end : second.span.start]
        return len(split_words(between)) <= 4 and between.count("\t") <= 1
    return (
        not is_in_route(first)
        and not is_in_route(second)
        and first.span.get_vertical_gap(second.span) < MAX_STACKED_GAP
        and first.span.cell.get_horizontal_gap(second.span.cell) < 1
    )


def merge_references(first: Reference, second: Reference) -> Reference | None:
    """Join `London`, `Heathrow` and `LHR`, but not two codes: those are a stopover's two ends."""
    codes = tuple(code for code in first.codes if code in second.codes)
    is_same_cell = first.span.cell is second.span.cell
    is_repeated = bool(first.evidence & second.evidence) and not is_same_cell
    if not codes or is_repeated or not are_adjacent(first, second):
        return None
    return Reference(first.span, codes, first.evidence | second.evidence)


def is_overruled(name: Reference, code: Reference) -> bool:
    """In `Cologne (DUS)` or `Santiago (SCQ)`, the code says which airport is meant."""
    between = name.span.line.folded[name.span.end : code.span.start]
    return (
        name.span.end < code.span.start
        and not code.needs_support
        and code.codes[0] not in name.codes
        and re.fullmatch(r"[ ,]*\(", between) is not None
    )


def find_references(text: LabelledText, taken: Sequence[Mention]) -> list[Reference]:
    references: list[Reference] = []
    for line in text.lines:
        codes = list(find_codes(line))
        names = [
            name for name in find_names(line) if not any(is_overruled(name, code) for code in codes)
        ]
        taken_spans = [mention.span for mention in taken if mention.span.line is line]
        taken_spans += [name.span for name in names]
        codes = [code for code in codes if not any(map(code.span.overlaps, taken_spans))]
        for reference in sorted([*names, *codes], key=lambda reference: reference.span.start):
            for index in reversed(range(max(0, len(references) - 4), len(references))):
                if merged := merge_references(references[index], reference):
                    references[index] = merged
                    break
            else:
                references.append(reference)
    return [reference for reference in references if not reference.needs_support]


def resolve_city(reference: Reference, specific: Sequence[Reference]) -> Reference:
    """Narrow a city to its nearest mention that names the airport."""
    matches = [other for other in specific if other.codes[0] in reference.codes]
    if len(reference.codes) == 1 or not matches:
        return reference
    nearest = min(matches, key=lambda other: other.span.get_vertical_gap(reference.span))
    return replace(reference, codes=nearest.codes)


def estimate_confidence(reference: Reference) -> float:
    is_minor_city = (
        reference.evidence is Evidence.CITY and reference.codes[0] not in load_scheduled_codes()
    )
    if len(reference.codes) > 1 or is_minor_city:
        return 0.6
    if len(reference.evidence) > 1:
        return 0.95
    return limit_by_ocr(0.9 if reference.evidence is Evidence.CODE else 0.85, reference.span)


def estimate_strength(reference: Reference) -> float:
    if reference.evidence is Evidence.CITY:
        return 0.8 if reference.codes[0] in load_scheduled_codes() else 0.5
    is_word = reference.evidence is Evidence.CODE and reference.codes[0].lower() in AMBIGUOUS_CODES
    return 0.8 if is_word else 1.0


def find_airports(text: LabelledText, taken: Sequence[Mention]) -> list[AirportMention]:
    """Return the airports outside the `taken` mentions."""
    references = find_references(text, taken)
    specific = [reference for reference in references if len(reference.codes) == 1]
    mentions = []
    for reference in references:
        resolved = resolve_city(reference, specific)
        role = text.find_role(resolved.span, AIRPORT_ROLES)
        mentions.append(
            AirportMention(
                span=resolved.span,
                role=AIRPORT_ROLES[role] if role else None,
                strength=estimate_strength(resolved),
                code=resolved.codes[0],
                confidence=estimate_confidence(resolved),
            )
        )
    return mentions
