"""Prints a booking as a ticket PDF in one of many layouts and languages."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from typing import Any

from reportlab.lib.pagesizes import A4
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from dev.tickets.bookings import Booking, Flight
from dev.tickets.values import (
    LANGUAGES,
    build_booking_values,
    build_flight_values,
    build_passenger_values,
)
from tickets.reader.text import fold_text

FONT = TTFont("Vera", "Vera.ttf")
registerFont(FONT)
# In points.
FONT_SIZE = 8
LARGE_FONT_SIZE = 12
COLUMN_WIDTH = 4.7
LINE_HEIGHT = 13
MARGIN = 36
MIN_CELL_GAP = 10
SECOND_COLUMN_OFFSET = 56
CELL_PATTERN = re.compile(r"\S+(?: \S+)*")

# Each cell is a column index and its text. None is a page break.
Row = list[tuple[int, str]] | None


@dataclass(frozen=True)
class Section:
    kind: str
    lines: list[str]

    def format_rows(self, values: dict[str, Any], offset: int = 0) -> list[Row]:
        return [
            [
                (offset + cell.start(), cell[0].format(**values))
                for cell in CELL_PATTERN.finditer(line)
            ]
            for line in self.lines
        ]


def load_layouts() -> dict[str, list[Section]]:
    layouts: dict[str, list[Section]] = {}
    sections: list[Section] = []
    for line in (Path(__file__).parent / "layouts.txt").read_text(encoding="utf-8").splitlines():
        if line.startswith("== "):
            sections = layouts[line[3:]] = []
        elif line.startswith("-- "):
            sections.append(Section(line[3:], []))
        elif sections:
            sections[-1].lines.append(line)
    return layouts


LAYOUTS = load_layouts()


def group_journeys(flights: Sequence[Flight]) -> list[list[Flight]]:
    journeys: list[list[Flight]] = []
    for flight in flights:
        if journeys and flight.depart_local - journeys[-1][-1].arrive_local < timedelta(days=1):
            journeys[-1].append(flight)
        else:
            journeys.append([flight])
    return journeys


def format_flights(
    section: Section, flights: Sequence[Flight], values: dict[str, Any]
) -> list[Row]:
    rows: list[Row] = []
    for index, flight in enumerate(flights):
        flight_values = values | build_flight_values(flight, values["t"]) | {"index": index + 1}
        if section.kind == "flight columns" and index % 2:
            right_rows = section.format_rows(flight_values, SECOND_COLUMN_OFFSET)
            for left, right in zip(rows[-len(right_rows) :], right_rows, strict=True):
                if left and right:
                    left.extend(right)
            continue
        if section.kind == "flight pages" and index:
            rows.append(None)
        rows += section.format_rows(flight_values)
    return rows


def format_layout(layout: str, booking: Booking, language: str) -> Iterator[Row]:
    values = build_booking_values(booking, LANGUAGES[language])
    sections = iter(LAYOUTS[layout])
    for section in sections:
        if section.kind == "once":
            yield from section.format_rows(values)
        elif section.kind == "passenger":
            for index, name in enumerate(booking.passenger_names, start=1):
                yield from section.format_rows(
                    values | build_passenger_values(name) | {"index": index}
                )
        elif section.kind == "journey":
            flight_section = next(sections)
            for flights in group_journeys(booking.flights):
                last = flights[-1]
                journey = replace(
                    flights[0], to_airport=last.to_airport, arrive_local=last.arrive_local
                )
                yield from format_flights(section, [journey], values)
                yield from format_flights(flight_section, flights, values)
        else:
            yield from format_flights(section, booking.flights, values)


def draw_row(canvas: Canvas, cells: list[tuple[int, str]], y: float) -> None:
    min_x = 0.0
    for column, cell in cells:
        size = LARGE_FONT_SIZE if cell.startswith("^") else FONT_SIZE
        # The font bundled with ReportLab lacks some Polish, Czech and Romanian letters.
        text = "".join(
            character if ord(character) in FONT.face.charToGlyph else fold_text(character)
            for character in cell.removeprefix("^")
        )
        x = max(min_x, MARGIN + column * COLUMN_WIDTH)
        canvas.setFont(FONT.fontName, size)
        canvas.drawString(x, y, text)
        min_x = x + stringWidth(text, FONT.fontName, size) + MIN_CELL_GAP


def generate_pdf(
    booking: Booking, layout: str = "table", language: str = "en", password: str | None = None
) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, encrypt=password, invariant=True)
    y = top = A4[1] - MARGIN
    for row in format_layout(layout, booking, language):
        if row is None or y < MARGIN:
            canvas.showPage()
            y = top
        draw_row(canvas, row or [], y)
        y -= LINE_HEIGHT
    canvas.save()
    return output.getvalue()
