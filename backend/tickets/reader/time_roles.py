"""Decides whether a time is a departure, an arrival or something else."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from tickets.reader.labels import LabelledText, Role, is_caption
from tickets.reader.layout import Line, Span
from tickets.reader.mentions import DateMention, Mention, TimeMention
from tickets.reader.vocabulary import WEEKDAYS
from tickets.reader.wrapping import MAX_WRAP_GAP

TIME_ROLES = (Role.DEPARTURE, Role.ARRIVAL, Role.OTHER_TIME, Role.ISSUE_DATE)
WEEKDAY = rf"\b(?:{'|'.join(WEEKDAYS)})\b\.?"
# The text before either time of `Mon-Fri 09:00 - 18:00`.
OPENING_HOURS_PATTERN = re.compile(
    rf"{WEEKDAY} ?(?:-|to|t/m|bis) ?{WEEKDAY}[^\d\t]{{0,10}}(?:[\d:.]+[^\d\t]{{1,8}})?$",
    re.IGNORECASE,
)
# In characters.
MAX_OPENING_HOURS_LENGTH = 50
MAX_DATE_GAP_LENGTH = len(" at ")
MIN_LISTED_CAPTION_COUNT = 3


def find_time_role(text: LabelledText, span: Span, others: Sequence[Mention]) -> Role | None:
    """Use the time's own label, or that of a date directly before or above it."""
    if OPENING_HOURS_PATTERN.search(span.prefix[-MAX_OPENING_HOURS_LENGTH:]):
        return Role.OTHER_TIME
    if role := text.find_role(span, TIME_ROLES):
        return role
    for date_span in (item.span for item in others if isinstance(item, DateMention)):
        if date_span.cell is span.cell and 0 <= span.start - date_span.end <= MAX_DATE_GAP_LENGTH:
            return text.find_inline_role(date_span, TIME_ROLES)
        is_above = 0 < span.line.y - date_span.line.y < MAX_WRAP_GAP
        if is_above and span.cell.text == span.text and not date_span.get_horizontal_gap(span):
            return text.find_stacked_role(date_span, TIME_ROLES)
    return None


def is_lone_caption(line: Line) -> bool:
    return len(line.cells) == 1 and is_caption(line.cells[0])


def get_caption_role(text: LabelledText, line: Line) -> Role | None:
    roles = (label.role for label in text.get_line_labels(line))
    return next((role for role in roles if role in TIME_ROLES), None)


def apply_listed_captions(text: LabelledText, times: Sequence[TimeMention]) -> list[TimeMention]:
    """Label times in order where a table has collapsed into its captions, then its values."""
    labelled = list(times)
    for is_caption_run, group in groupby(text.lines, key=is_lone_caption):
        lines = list(group)
        roles = [role for line in lines if (role := get_caption_role(text, line))]
        has_one_departure = roles.count(Role.DEPARTURE) == 1
        if is_caption_run and has_one_departure and len(roles) >= MIN_LISTED_CAPTION_COUNT:
            indexes = [n for n, item in enumerate(times) if item.span.line.index > lines[-1].index]
            for index, role in zip(indexes, roles, strict=False):
                labelled[index] = replace(times[index], role=role)
    return labelled
