"""Finds times of day."""

import re
from collections.abc import Sequence
from datetime import time

from tickets.reader.labels import LabelledText, Role
from tickets.reader.layout import Line, Span
from tickets.reader.mentions import Mention, TimeMention
from tickets.reader.time_roles import apply_listed_captions, find_time_role
from tickets.reader.wrapping import MAX_WRAP_GAP

TIME_PATTERN = re.compile(
    r"(?<![\d+])(?<!\d[.:])(?P<hour>[0-2]?\d)(?P<separator> ?: ?|[.hu]|)(?P<minute>[0-5]\d)"
    r"(?:(?<=:\d\d):00)?(?: ?(?P<meridiem>[ap])\.? ?m(?![a-z])\.?|(?P<letter>[ap])\b)?"
    r"(?!\d|[.:]\d)",
    re.IGNORECASE,
)
CURRENCY = r"eur|usd|gbp|pln|czk|ron|chf|sek|nok|dkk|brl|lei|zl|kc|kr"
UNIT_AFTER_PATTERN = re.compile(rf" ?(?:(?:{CURRENCY}|kg|km|cm|m|mins?)\b|%)", re.IGNORECASE)
CURRENCY_BEFORE_PATTERN = re.compile(rf"(?:\b(?:{CURRENCY})|[$€£])\s?$", re.IGNORECASE)
# `14.20` may be a price, `2h30` a duration and `1905` any number.
WEAK_STRENGTH = 0.6


def parse_time(match: re.Match[str]) -> time | None:
    hour = int(match["hour"])
    meridiem = (match["meridiem"] or match["letter"] or "").lower()
    if meridiem and 1 <= hour <= 12:
        hour = hour % 12 + (12 if meridiem == "p" else 0)
    return time(hour, int(match["minute"])) if hour < 24 else None


def is_quantity(span: Span) -> bool:
    text = span.line.text
    return bool(
        UNIT_AFTER_PATTERN.match(span.suffix)
        or text[span.end :].lstrip(" ").startswith("€")
        or CURRENCY_BEFORE_PATTERN.search(text[: span.start])
    )


def is_separate_number(match: re.Match[str], span: Span) -> bool:
    """Accept `1905` and `705P` only as a whole word."""
    has_all_digits = len(match["hour"]) == 2 or match["meridiem"] or match["letter"]
    is_in_phone_number = re.search(r"\b\d{3} $", match.string[: span.start]) or re.match(
        r" \d{3}\b", match.string[span.end :]
    )
    return bool(has_all_digits and not is_in_phone_number) and not (
        re.search(r"[A-Za-z/#]$|\d{5}-$", span.prefix) or re.match(r"[A-Za-z/]", span.suffix)
    )


def is_wrapped_number(span: Span, others: Sequence[Mention]) -> bool:
    """Detect the `2019` or `1413` that completes a date or flight number in the line above."""
    return any(
        item.span.text.endswith(span.text) and 0 < span.line.y - item.span.line.y < MAX_WRAP_GAP
        for item in others
    )


def find_line_times(text: LabelledText, line: Line, others: Sequence[Mention]) -> list[TimeMention]:
    taken = [mention.span for mention in others if mention.span.line is line]
    masked = line.folded
    for span in taken:
        masked = masked[: span.start] + " " * (span.end - span.start) + masked[span.end :]
    mentions = []
    for match in TIME_PATTERN.finditer(masked):
        span = Span(line, *match.span())
        value = parse_time(match)
        is_certain = ":" in match["separator"] or bool(match["meridiem"])
        if value is None or (
            not is_certain and (is_quantity(span) or is_wrapped_number(span, others))
        ):
            continue
        role = find_time_role(text, span, others)
        if not match["separator"] and not (is_separate_number(match, span) and (role or taken)):
            continue
        is_labelled = role in (Role.DEPARTURE, Role.ARRIVAL)
        mentions.append(
            TimeMention(
                span=span,
                role=Role.OTHER_TIME if role is Role.ISSUE_DATE else role,
                strength=1.0 if is_certain or is_labelled else WEAK_STRENGTH,
                value=value,
            )
        )
    return mentions


def find_times(text: LabelledText, other_mentions: Sequence[Mention]) -> list[TimeMention]:
    """Return the times outside `other_mentions`.

    Four bare digits count only under a time label or in a line with another mention.
    """
    times = [item for line in text.lines for item in find_line_times(text, line, other_mentions)]
    return apply_listed_captions(text, times)
