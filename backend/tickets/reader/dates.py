"""Finds dates, and infers a missing year or the order of day and month."""

import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import date

from tickets.reader.labels import LabelledText, Role
from tickets.reader.layout import Line, Span
from tickets.reader.mentions import DateMention, limit_by_ocr
from tickets.reader.vocabulary import MONTHS, WEEKDAYS

DATE_ROLES = (Role.DEPARTURE, Role.ARRIVAL, Role.ISSUE_DATE, Role.OTHER_DATE)
# Beyond these distances from the reference date, a year is a guess or the date is no flight's.
MAX_CERTAIN_INFERENCE_DAYS = 120
MAX_WEEKDAY_INFERENCE_DAYS = 240
MAX_FLIGHT_DISTANCE_YEARS = 15
# A reading's cost is its distance from the reference date plus these, all in days.
WRONG_WEEKDAY_COST = 500
OTHER_READING_COST = 300
PRECEDES_ISSUE_COST = 200
KNOWN_DATE_BONUS = 400
# Month abbreviations that are also words or airport codes.
AIRPORT_CODE_MONTHS = {"LIS", "DUB", "LED", "GRU"}
AMBIGUOUS_MONTHS = {"lis", "dub", "led", "gru", "set", "out", "pro", "sie", "des", "gen", "ago"}

START = r"(?<!\d)(?<!\d[:.,/])"
END = r"(?!\d|[:.,/]\d)"
DAY = r"(?P<day>[0-3]?\d)"
ORDINAL = r"(?:st|nd|rd|th|er|o|~)?"
MONTH_NAME = rf"(?<![a-z])(?P<month>{'|'.join(sorted(MONTHS, key=len, reverse=True))})(?![a-z])"
FULL_YEAR = r"(?P<year>(?:19|20)\d\d)(?:(?!\d|:\d)|(?=\d\d:\d\d))"
SHORT_YEAR = rf"(?P<year>\d\d){END}(?! ?(?:h|kg|[ap]m)\b)"
DAY_AND_MONTH = rf"{START}{DAY}{ORDINAL}[ ./-]{{0,2}}(?:de |of )?{MONTH_NAME}"
# In order of precedence. `first` and `second` are a day and a month in either order.
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{START}(?P<year>20\d\d)([./-]) ?(?P<month>[01]?\d)\2 ?{DAY}(?!\d)",
        rf"(?<!\d)(?P<first>[0-3]?\d) ?([./-]) ?(?P<second>[0-3]?\d) ?\2 ?{FULL_YEAR}",
        rf"{START}(?P<first>[0-3]?\d)([./-])(?P<second>[0-3]?\d)\2(?P<year>\d\d){END}",
        rf"{DAY_AND_MONTH}[ .,/-]{{0,3}}(?:del? )?{FULL_YEAR}",
        rf"{MONTH_NAME}[ ./-]{{0,2}}{DAY}{ORDINAL}[ ,/-]{{1,2}}{FULL_YEAR}",
        rf"{START}(?P<year>20\d\d)[ ./-]{{1,2}}{MONTH_NAME}[ ./-]{{1,2}}{DAY}{END}",
        rf"{DAY_AND_MONTH}[ .,'/-]{{0,2}}{SHORT_YEAR}",
        DAY_AND_MONTH,
        rf"{MONTH_NAME}\.? ?{DAY}{ORDINAL}{END}(?![a-z])",
        rf"{START}(?P<first>[0-3]\d)/(?P<second>[0-3]\d){END}",
    )
]
# `08.05.` could be a time that ends a sentence, so it counts only in a line without a full date.
DOTTED_DATE_PATTERN = re.compile(rf"{START}(?P<first>[0-3]?\d)\. ?(?P<second>[01]?\d)\.(?!\d)")
# `18.01` and `18-1` could be times or numbers, so they need a weekday before them.
BARE_DATE_PATTERN = re.compile(rf"{START}(?P<first>[0-3]?\d)[./-](?P<second>[0-3]?\d){END}")
WEEKDAY_BEFORE_PATTERN = re.compile(r"([a-z]+)(?:-feira)?[ .,\t]{0,3}(?:den |der |the )?$")
# In `10NOV 2025 2235`, 2025 is the departure time.
GDS_DATE_AND_TIME_PATTERN = re.compile(r"\d\d[a-z]{3} \d{4}")


@dataclass(frozen=True)
class PrintedDate:
    span: Span
    year: int | None
    # The valid readings as (month, day), the day-first one first.
    readings: tuple[tuple[int, int], ...]
    weekdays: frozenset[int]


def is_plausible(match: re.Match[str], span: Span, year: int | None, reference: date) -> bool:
    """Reject a match whose year is another number, or whose month is another word."""
    groups = match.groupdict()
    if year is None:
        is_word = groups.get("month") in AMBIGUOUS_MONTHS and " " in span.text
        is_day_first = "day" in groups and match.start("day") < match.start("month")
        return not is_word or (
            is_day_first
            and match["month"].upper() not in AIRPORT_CODE_MONTHS & set(span.text.split())
        )
    if GDS_DATE_AND_TIME_PATTERN.fullmatch(match[0]):
        return abs(year - reference.year) <= 1 and not re.match(r"\s\d{4}\b", span.suffix)
    if len(groups["year"]) == 2 and match.string[match.start("year") - 1] == " ":
        return abs(year - reference.year) <= 1
    return True


def parse_match(match: re.Match[str], line: Line, reference: date) -> PrintedDate | None:
    groups = match.groupdict()
    span = Span(line, *match.span())
    year = int(groups["year"]) if "year" in groups else None
    if year is not None and year < 100:
        year += 2000
    if "first" in groups:
        first, second = int(groups["first"]), int(groups["second"])
        readings = [(second, first), (first, second)]
    else:
        readings = [(MONTHS.get(groups["month"]) or int(groups["month"]), int(groups["day"]))]
    readings = [(month, day) for month, day in readings if 1 <= month <= 12 and 1 <= day <= 31]
    word_before = WEEKDAY_BEFORE_PATTERN.search(span.prefix[-24:].lower())
    weekdays = frozenset(WEEKDAYS.get(word_before[1], ()) if word_before else ())
    if not readings or (match.re is BARE_DATE_PATTERN and not weekdays):
        return None
    if not is_plausible(match, span, year, reference):
        return None
    return PrintedDate(span, year, tuple(dict.fromkeys(readings)), weekdays)


def find_printed_dates(line: Line, reference: date) -> Iterator[PrintedDate]:
    if not re.search(r"\d", line.folded):
        return
    text = line.folded.lower()
    has_full_date = False
    for pattern in [*DATE_PATTERNS, DOTTED_DATE_PATTERN, BARE_DATE_PATTERN]:
        if has_full_date and pattern is DOTTED_DATE_PATTERN:
            continue
        for match in pattern.finditer(text):
            if printed := parse_match(match, line, reference):
                yield printed
                has_full_date |= printed.year is not None
                text = text[: match.start()] + "#" * len(match[0]) + text[match.end() :]


def is_month_first(printed_dates: Sequence[PrintedDate]) -> bool:
    """Decide from dates such as `01/18/2027`, which have a single reading."""
    votes = [
        int(match[1]) == printed.readings[0][0] and int(match[2]) > 12
        for printed in printed_dates
        if (match := re.match(r"(\d\d?)[./-](\d\d?)", printed.span.folded))
        and max(int(match[1]), int(match[2])) > 12
    ]
    return bool(votes) and all(votes)


def list_candidates(printed: PrintedDate, reference: date) -> Iterator[date]:
    years = [printed.year] if printed.year else range(reference.year - 1, reference.year + 2)
    for month, day in printed.readings:
        for year in years:
            with suppress(ValueError):
                yield date(year, month, day)


def resolve_date(
    printed: PrintedDate, reference: date, known_dates: set[date], prefer_month_first: bool
) -> tuple[date, float] | None:
    """Return the most likely date and its confidence."""
    preferred_reading = printed.readings[-1 if prefer_month_first else 0]
    earliest_date = min(known_dates, default=date.min)

    def get_distance(candidate: date) -> int:
        return abs((candidate - reference).days)

    def get_cost(candidate: date) -> float:
        has_wrong_weekday = bool(printed.weekdays) and candidate.weekday() not in printed.weekdays
        is_other_reading = (candidate.month, candidate.day) != preferred_reading
        return (
            get_distance(candidate)
            + WRONG_WEEKDAY_COST * has_wrong_weekday
            + OTHER_READING_COST * is_other_reading
            + PRECEDES_ISSUE_COST * (not printed.year and candidate < earliest_date)
            - KNOWN_DATE_BONUS * (candidate in known_dates)
        )

    candidates = sorted(list_candidates(printed, reference), key=get_cost)
    if not candidates:
        return None
    value = candidates[0]
    if printed.weekdays and value.weekday() not in printed.weekdays:
        return value, 0.6
    if value in known_dates or (printed.weekdays and printed.year):
        return value, 0.97
    if printed.weekdays:
        return value, 0.9 if get_distance(value) < MAX_WEEKDAY_INFERENCE_DAYS else 0.7
    other_readings = [other for other in candidates if other.month != value.month]
    if (value.month, value.day) != preferred_reading or any(
        get_distance(other) < get_distance(value) and other >= reference for other in other_readings
    ):
        return value, 0.7
    if printed.year:
        return value, 0.95
    return value, 0.85 if get_distance(value) <= MAX_CERTAIN_INFERENCE_DAYS else 0.7


def find_dates(text: LabelledText, reference: date) -> list[DateMention]:
    """Return every date. Those that cannot be a flight's have an issue or other role."""
    printed_dates = [item for line in text.lines for item in find_printed_dates(line, reference)]
    prefer_month_first = is_month_first(printed_dates)
    known_dates = {
        candidate
        for printed in printed_dates
        if printed.year and len(printed.readings) == 1
        for candidate in list_candidates(printed, reference)
        if abs(candidate.year - reference.year) <= 1
    }
    mentions = []
    for printed in printed_dates:
        resolved = resolve_date(printed, reference, known_dates, prefer_month_first)
        if not resolved:
            continue
        value, confidence = resolved
        is_remote = abs(value.year - reference.year) > MAX_FLIGHT_DISTANCE_YEARS
        mentions.append(
            DateMention(
                span=printed.span,
                role=Role.OTHER_DATE if is_remote else text.find_role(printed.span, DATE_ROLES),
                value=value,
                is_year_inferred=not (printed.year or printed.weekdays or value in known_dates),
                confidence=limit_by_ocr(confidence, printed.span),
            )
        )
    return mentions
