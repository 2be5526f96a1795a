"""Groups positioned words into lines and cells.

Coordinates grow rightwards and downwards. In a `Line` they are in units of the page's median
word height and pages are stacked, so distances mean the same for PDFs and photos.
"""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import median

from tickets.reader.text import fold_text

CELL_SEPARATOR = "\t"
# Both are fractions of the word height.
MIN_CELL_GAP = 0.9
MAX_LINE_OFFSET = 0.45
# In line heights.
PAGE_GAP = 2.0
MIN_COLUMN_GAP = 4.0
MAX_COLUMN_STAGGER = 8.5


@dataclass(frozen=True)
class Word:
    text: str
    left: float
    right: float
    y: float
    height: float
    # The lowest OCR score among the characters; 1 for a text layer.
    confidence: float = 1.0


@dataclass(frozen=True, eq=False)
class Line:
    index: int
    y: float
    # Words are joined by a space, or by CELL_SEPARATOR across a wide gap.
    text: str
    # The next two have one entry for each character of `text`.
    character_edges: tuple[tuple[float, float], ...]
    character_confidences: tuple[float, ...]

    @cached_property
    def folded(self) -> str:
        return fold_text(self.text)

    @cached_property
    def cells(self) -> list["Span"]:
        return [Span(self, *match.span()) for match in re.finditer(r"[^\t]+", self.text)]


@dataclass(frozen=True, eq=False)
class Span:
    """A non-empty range of characters in a line."""

    line: Line
    start: int
    end: int

    @property
    def text(self) -> str:
        return self.line.text[self.start : self.end]

    @property
    def folded(self) -> str:
        return self.line.folded[self.start : self.end]

    @property
    def prefix(self) -> str:
        return self.line.folded[: self.start]

    @property
    def suffix(self) -> str:
        return self.line.folded[self.end :]

    @cached_property
    def left(self) -> float:
        return self.line.character_edges[self.start][0]

    @cached_property
    def right(self) -> float:
        return self.line.character_edges[self.end - 1][1]

    @cached_property
    def cell(self) -> "Span":
        return next(cell for cell in self.line.cells if cell.end > self.start)

    @property
    def ocr_confidence(self) -> float:
        return min(self.line.character_confidences[self.start : self.end])

    def get_horizontal_gap(self, other: "Span") -> float:
        return max(0.0, self.left - other.right, other.left - self.right)

    def get_vertical_gap(self, other: "Span") -> float:
        return abs(self.line.y - other.line.y)

    def get_distance(self, other: "Span") -> float:
        """Count horizontal distance less: related values are often columns apart."""
        return self.get_vertical_gap(other) + self.get_horizontal_gap(other) / 4

    def is_left_of(self, other: "Span") -> bool:
        """Detect the left one of two columns, which need not start on the same line."""
        if self.line is other.line:
            return self.start < other.start
        is_near = self.get_vertical_gap(other) < MAX_COLUMN_STAGGER
        return is_near and other.cell.left - self.cell.right > MIN_COLUMN_GAP

    def overlaps(self, other: "Span") -> bool:
        return self.line is other.line and self.start < other.end and other.start < self.end


def group_rows(words: Iterable[Word]) -> list[list[Word]]:
    rows: list[list[Word]] = []
    row_y = row_height = 0.0
    for word in sorted(words, key=lambda word: word.y):
        if not rows or word.y - row_y > MAX_LINE_OFFSET * min(word.height, row_height):
            rows.append([])
            row_y, row_height = word.y, word.height
        rows[-1].append(word)
        row_y += (word.y - row_y) / len(rows[-1])
    return [sorted(row, key=lambda word: word.left) for row in rows]


def join_words(row: Sequence[Word], index: int, y: float, unit: float) -> Line:
    text = ""
    edges: list[tuple[float, float]] = []
    confidences: list[float] = []
    for previous, word in zip([None, *row], row, strict=False):
        if previous:
            is_wide = word.left - previous.right > MIN_CELL_GAP * min(word.height, previous.height)
            text += CELL_SEPARATOR if is_wide else " "
            edges.append((previous.right / unit, word.left / unit))
            confidences.append(1.0)
        left, width = word.left / unit, (word.right - word.left) / len(word.text) / unit
        text += word.text
        edges += [(left + n * width, left + (n + 1) * width) for n in range(len(word.text))]
        confidences += [word.confidence] * len(word.text)
    return Line(index, y, text, tuple(edges), tuple(confidences))


def get_row_y(row: Sequence[Word]) -> float:
    return median(word.y for word in row)


def build_lines(pages: Iterable[Sequence[Word]]) -> list[Line]:
    lines: list[Line] = []
    for words in filter(None, pages):
        unit = median(word.height for word in words)
        y = lines[-1].y + PAGE_GAP if lines else 0.0
        rows = group_rows(words)
        for above, row in zip([rows[0], *rows], rows, strict=False):
            # Large print has large line spacing, which must not count as distance.
            local_unit = max(unit, median(word.height for word in [*above, *row]))
            y += (get_row_y(row) - get_row_y(above)) / local_unit
            lines.append(join_words(row, len(lines), y, unit))
    return lines
