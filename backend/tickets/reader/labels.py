"""Finds printed labels and the label that applies to a value."""

import re
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from tickets.reader.layout import CELL_SEPARATOR, Line, Span
from tickets.reader.text import PhraseIndex, read_data_groups

# In line heights.
MAX_STACKED_LABEL_GAP = 3.5
MAX_CAPTION_GAP = 2.2
MAX_TABLE_HEIGHT = 45
MAX_COLUMN_OFFSET = 0.5

MAX_WORDS_AFTER_LABEL = 4
MAX_CAPTION_WORD_COUNT = 4
MIN_HEADER_LABEL_COUNT = 3
DIGIT_PATTERN = re.compile(r"\d")


class Role(StrEnum):
    DEPARTURE = auto()
    ARRIVAL = auto()
    ORIGIN = auto()
    DESTINATION = auto()
    OTHER_TIME = auto()
    ISSUE_DATE = auto()
    OTHER_DATE = auto()
    FLIGHT = auto()
    CODESHARE = auto()
    OTHER_NUMBER = auto()
    BOOKING_REF = auto()
    BOOKING = auto()
    PASSENGER = auto()
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    GREETING = auto()
    OTHER_PERSON = auto()
    OLD_SCHEDULE = auto()
    NEW_SCHEDULE = auto()
    RAIL = auto()
    # A law or treaty whose name contains a city or resembles a flight number.
    LEGAL_TERM = auto()
    # A phrase that contains a label but labels nothing, such as `passenger rights`.
    IGNORED = auto()


LABEL_INDEX = PhraseIndex(
    {
        phrase: Role(role)
        for role, phrases in read_data_groups("labels.txt").items()
        for phrase in phrases
    }
)


@dataclass(frozen=True)
class Label:
    span: Span
    role: Role


def is_caption(cell: Span) -> bool:
    """Accept a few words without digits, in each language of a bilingual caption."""
    word_counts = [len(part.split()) for part in cell.folded.split("/")]
    return max(word_counts) <= MAX_CAPTION_WORD_COUNT and not DIGIT_PATTERN.search(cell.folded)


class LabelledText:
    """The lines of a document with the labels found in them."""

    def __init__(self, lines: Sequence[Line]) -> None:
        self.lines = lines
        self._labels_by_line = [
            [
                Label(Span(line, start, end), role)
                for start, end, role in LABEL_INDEX.find_all(line.folded)
            ]
            for line in lines
        ]

    def get_line_labels(self, line: Line) -> list[Label]:
        return self._labels_by_line[line.index]

    def get_labels(self, *roles: Role) -> list[Label]:
        return [label for labels in self._labels_by_line for label in labels if label.role in roles]

    def find_role(self, span: Span, roles: Collection[Role]) -> Role | None:
        """Return which of `roles` labels `span`: beside it, above it, or in a row of captions."""
        return (
            self.find_inline_role(span, roles)
            or self.find_stacked_role(span, roles)
            or self._find_footer_role(span, roles)
            or self._find_header_role(span, roles)
        )

    def find_inline_role(self, span: Span, roles: Collection[Role]) -> Role | None:
        for label in reversed(self.get_line_labels(span.line)):
            if label.role in roles and label.span.end <= span.start:
                between = span.line.folded[label.span.end : span.start]
                is_adjacent = (
                    not DIGIT_PATTERN.search(between)
                    and len(re.findall(r"[A-Za-z]+", between)) <= MAX_WORDS_AFTER_LABEL
                    and between.replace(f"{CELL_SEPARATOR}:", "").count(CELL_SEPARATOR) <= 1
                )
                return label.role if is_adjacent else None
        return None

    def find_stacked_role(self, span: Span, roles: Collection[Role]) -> Role | None:
        for line in self._get_lines_above(span, MAX_STACKED_LABEL_GAP):
            cells = [c for c in line.cells if c.get_horizontal_gap(span) < MAX_COLUMN_OFFSET]
            if cells:
                cell = max(cells, key=lambda c: min(c.right, span.right) - max(c.left, span.left))
                role = self._find_nearest_role([cell], span, roles) if is_caption(cell) else None
                return None if role and self._has_value_above(cell, span) else role
        return None

    def get_cells_below(self, span: Span, max_gap: float) -> Iterator[Span]:
        for line in self.lines[span.line.index + 1 :]:
            if line.y - span.line.y > max_gap:
                return
            yield from (c for c in line.cells if c.get_horizontal_gap(span) < MAX_COLUMN_OFFSET)

    def is_header(self, line: Line) -> bool:
        labelled_cells = {label.span.cell for label in self.get_line_labels(line)}
        has_digit = DIGIT_PATTERN.search(line.folded)
        return len(labelled_cells) >= MIN_HEADER_LABEL_COUNT and not has_digit

    def _has_value_above(self, caption: Span, span: Span) -> bool:
        """Detect a value between `caption` and `span`, to which the caption belongs instead."""
        return any(
            cell.line.index < span.line.index and DIGIT_PATTERN.search(cell.folded)
            for cell in self.get_cells_below(caption, MAX_STACKED_LABEL_GAP)
        )

    def _find_header_role(self, span: Span, roles: Collection[Role]) -> Role | None:
        for line in self._get_lines_above(span, MAX_TABLE_HEIGHT):
            if self.is_header(line):
                cells = [c for c in line.cells if abs(c.left - span.cell.left) < 1]
                return self._find_nearest_role(cells, span, roles)
        return None

    def _find_footer_role(self, span: Span, roles: Collection[Role]) -> Role | None:
        """Use a row of captions below `span`, unless values follow it and make it a header."""
        below = self.lines[span.line.index + 1 : span.line.index + 3]
        if not below or below[0].y - span.line.y > MAX_CAPTION_GAP or not self.is_header(below[0]):
            return None
        if (
            below[1:]
            and below[1].y - below[0].y < MAX_STACKED_LABEL_GAP
            and DIGIT_PATTERN.search(below[1].folded)
        ):
            return None
        cells = [c for c in below[0].cells if c.get_horizontal_gap(span) < MAX_COLUMN_OFFSET]
        return self._find_nearest_role(cells, span, roles)

    def _get_lines_above(self, span: Span, max_gap: float) -> Iterator[Line]:
        for index in range(span.line.index - 1, -1, -1):
            if span.line.y - self.lines[index].y > max_gap:
                return
            yield self.lines[index]

    def _find_nearest_role(
        self, cells: Sequence[Span], span: Span, roles: Collection[Role]
    ) -> Role | None:
        labels = [
            label
            for cell in cells
            for label in self.get_line_labels(cell.line)
            if label.role in roles and label.span.overlaps(cell)
        ]
        nearest = min(labels, key=lambda label: label.span.get_horizontal_gap(span), default=None)
        return nearest.role if nearest else None
