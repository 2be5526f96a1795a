"""Completes a flight number, date, time or name that a line break cuts in two."""

import re
from collections.abc import Iterator, Sequence

from tickets.reader.carriers import CARRIER_NAMES
from tickets.reader.layout import Line, Span
from tickets.reader.vocabulary import MONTHS, WEEKDAYS

# In line heights.
MAX_WRAP_GAP = 2.0
MAX_WRAP_OFFSET = 0.6
MAX_LINE_SPACING = 1.4
MIN_COLUMN_PADDING = 1.5
MIN_PARAGRAPH_LINE_LENGTH = 50

MONTH = rf"(?i:{'|'.join(MONTHS)})\b\.?"
WEEKDAY = rf"(?i:{'|'.join(WEEKDAYS)})\b[., ]*"
YEAR = r"20\d\d\b"
# The end of a cell, and the start of the cell that continues it.
WRAP_PATTERNS = [
    (re.compile(tail), re.compile(head))
    for tail, head in (
        (rf"(?:^| )(?:{'|'.join(CARRIER_NAMES)})$", r"\d{2,4}(?= |$)"),
        (r"(?:^| )\d\d?\.?$", rf"{MONTH},? {YEAR}"),
        (rf"^(?:{WEEKDAY})?\d\d?\.?$", rf"{MONTH}$"),
        (rf"^(?:{WEEKDAY})?{MONTH}$", r"\d\d?(?:, 20\d\d)?$"),
        (rf"\d\.? {MONTH},?$", YEAR),
        (r"\d:\d\d$", r"(?i:[ap]m)\b"),
    )
]


def list_continuations(cell: Span, lines: Sequence[Line]) -> Iterator[Span]:
    """Yield the cell below `cell`, or the start of the next line of a paragraph."""
    is_paragraph = len(cell.text) >= MIN_PARAGRAPH_LINE_LENGTH
    for line in lines[cell.line.index + 1 : cell.line.index + 3]:
        if line.y - cell.line.y < MAX_WRAP_GAP:
            for other in line.cells:
                left_offset, right_offset = other.left - cell.left, other.right - cell.right
                offset = min(abs(left_offset), abs(left_offset + right_offset) / 2)
                if offset < MAX_WRAP_OFFSET or (is_paragraph and other.start == 0):
                    yield other


def find_wrapped_text(cell: Span, lines: Sequence[Line]) -> str | None:
    for other in list_continuations(cell, lines):
        for tail, head in WRAP_PATTERNS:
            if (match := head.match(other.folded)) and tail.search(cell.folded):
                return other.text[: match.end()]
    return None


def find_wrapped_word(cell: Span, lines: Sequence[Line]) -> str | None:
    """Return a lone word below `cell` that did not fit between `cell` and the next column."""
    next_column_lefts = [
        other.left
        for line in lines[cell.line.index : cell.line.index + 2]
        for other in line.cells
        if other.left > cell.right and other.get_vertical_gap(cell) < MAX_LINE_SPACING
    ]
    if not next_column_lefts:
        return None
    column_right = min(next_column_lefts)
    free_width = column_right - cell.right - MIN_COLUMN_PADDING
    for other in list_continuations(cell, lines):
        is_next_line = other.get_vertical_gap(cell) < MAX_LINE_SPACING
        is_wrapped = other.right < column_right and other.right - other.left > free_width
        is_new_row = len(other.line.cells) > len(cell.line.cells)
        if is_next_line and is_wrapped and not is_new_row and other.text.isalpha():
            return other.text
    return None


def append_to_cell(line: Line, cell: Span, text: str) -> Line:
    end, edges, confidences = cell.end, line.character_edges, line.character_confidences
    return Line(
        line.index,
        line.y,
        line.text[:end] + text + line.text[end:],
        edges[:end] + (edges[end - 1],) * len(text) + edges[end:],
        confidences[:end] + (confidences[end - 1],) * len(text) + confidences[end:],
    )


def complete_wrapped_values(lines: Sequence[Line]) -> list[Line]:
    completed = list(lines)
    for line in lines:
        for cell in reversed(line.cells):
            if text := find_wrapped_text(cell, lines):
                completed[line.index] = append_to_cell(completed[line.index], cell, f" {text}")
    return completed
