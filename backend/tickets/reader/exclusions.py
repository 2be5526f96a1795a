"""Removes the mentions of superseded schedules, legal terms and rail tickets."""

from collections.abc import Iterator, Sequence

from tickets.reader.labels import Label, LabelledText, Role, is_caption
from tickets.reader.layout import Span
from tickets.reader.mentions import FlightMention, Mention

# In line heights.
MAX_COMPARISON_HEIGHT = 25.0


def find_superseded_rows(text: LabelledText, headings: Sequence[Label]) -> Iterator[Span]:
    """Yield the cells under an old-schedule heading, if there is also a new one."""
    roles_by_line = {
        label.span.line: label.role for label in headings if len(label.span.line.cells) == 1
    }
    if len(set(roles_by_line.values())) < 2:
        return
    role = Role.NEW_SCHEDULE
    for line in text.lines:
        role = roles_by_line.get(line, role)
        if role is Role.OLD_SCHEDULE:
            yield from line.cells


def find_superseded_columns(text: LabelledText, headings: Sequence[Label]) -> Iterator[Span]:
    """Yield the cells under an old-schedule heading that shares its line with a new one."""
    new_cells = {
        label.span.line: label.span.cell for label in headings if label.role is Role.NEW_SCHEDULE
    }
    for label in headings:
        old_cell, new_cell = label.span.cell, new_cells.get(label.span.line)
        if label.role is Role.OLD_SCHEDULE and new_cell and new_cell is not old_cell:
            for cell in text.get_cells_below(old_cell, MAX_COMPARISON_HEIGHT):
                if cell.get_horizontal_gap(new_cell) > 0:
                    yield cell


def is_rail_ticket(text: LabelledText, mentions: Sequence[Mention]) -> bool:
    has_flight = any(isinstance(item, FlightMention) and item.is_certain for item in mentions)
    return bool(text.get_labels(Role.RAIL)) and not (has_flight or text.get_labels(Role.FLIGHT))


def remove_excluded(text: LabelledText, mentions: Sequence[Mention]) -> list[Mention]:
    labels = text.get_labels(Role.OLD_SCHEDULE, Role.NEW_SCHEDULE)
    headings = [label for label in labels if is_caption(label.span.cell)]
    excluded = [
        *find_superseded_rows(text, headings),
        *find_superseded_columns(text, headings),
        *(label.span for label in text.get_labels(Role.LEGAL_TERM)),
    ]
    kept = [mention for mention in mentions if not any(map(mention.span.overlaps, excluded))]
    return [] if is_rail_ticket(text, kept) else kept
