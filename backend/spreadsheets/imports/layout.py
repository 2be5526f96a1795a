"""Finds the sheet, the header row and the field of each column."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from core.errors import InvalidInputError, TooLargeError
from spreadsheets.cells import Cell, format_cell, get_term_key
from spreadsheets.imports.fields import Field
from spreadsheets.reading import Sheet, SheetRow

MAX_ROW_COUNT = 10_000
HEADER_SEARCH_ROW_COUNT = 20
# A remark in a header, as in "Start (dd-mm-yyyy)".
HEADER_REMARK_PATTERN = re.compile(r"[(\[][^()\[\]]*[)\]]")
TOTAL_KEYS = {
    "total",
    "subtotal",
    "grandtotal",
    "totaal",
    "subtotaal",
    "eindtotaal",
    "gesamt",
    "summe",
    "zwischensumme",
}

# The field name of each column, or None for a column that is ignored.
ColumnMapping = list[str | None]


@dataclass(frozen=True)
class Layout:
    sheet_name: str
    header: SheetRow
    mapping: ColumnMapping
    rows: list[SheetRow]


def find_layout(
    sheets: Sequence[Sheet],
    fields: Sequence[Field],
    sheet_name: str | None = None,
    mapping: ColumnMapping | None = None,
) -> Layout:
    """Without `sheet_name` and `mapping`, choose those that match most of `fields`."""
    headers = {
        sheet: header
        for sheet in sheets
        if sheet_name in (None, sheet.name) and (header := _find_header(sheet, fields))
    }
    if not headers:
        raise InvalidInputError("spreadsheet_empty", "The file or the chosen sheet has no rows.")
    sheet = max(headers, key=lambda item: _score_header(headers[item], fields))
    header = headers[sheet]

    body = (row for row in sheet.read_rows() if row.number > header.number)
    rows = list(islice(body, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise TooLargeError("too_many_rows", f"The sheet has more than {MAX_ROW_COUNT} rows.")
    rows = [row for row in rows if _is_record(row, header)]

    column_count = max(len(row.cells) for row in (header, *rows))
    mapping = match_headers(header.cells, fields) if mapping is None else mapping
    return Layout(sheet.name, header, (mapping + [None] * column_count)[:column_count], rows)


def match_headers(headers: Sequence[Cell], fields: Sequence[Field]) -> ColumnMapping:
    """Give each of `fields` the free column whose header is its best synonym."""
    keys = [get_term_key(HEADER_REMARK_PATTERN.sub("", format_cell(cell))) for cell in headers]
    mapping: ColumnMapping = [None] * len(headers)
    for field in fields:
        free_indexes = (
            index
            for header_key in field.header_keys
            for index, key in enumerate(keys)
            if key == header_key and mapping[index] is None
        )
        if (index := next(free_indexes, None)) is not None:
            mapping[index] = field.name
    return mapping


def list_missing_fields(mapping: ColumnMapping, fields: Sequence[Field]) -> list[Field]:
    return [field for field in fields if field.is_required and field.name not in mapping]


def _is_record(row: SheetRow, header: SheetRow) -> bool:
    """A printed list also has repeated headers, totals and rows of dashes."""
    first_key = next(filter(None, map(get_term_key, row.cells)), None)
    return row.cells != header.cells and first_key is not None and first_key not in TOTAL_KEYS


def _score_header(row: SheetRow, fields: Sequence[Field]) -> tuple[bool, int]:
    """Return whether `row` names every required field, and how many fields it names."""
    mapping = match_headers(row.cells, fields)
    return not list_missing_fields(mapping, fields), len(mapping) - mapping.count(None)


def _find_header(sheet: Sheet, fields: Sequence[Field]) -> SheetRow | None:
    rows = list(islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT))
    if not rows:
        return None
    best_row = max(rows, key=lambda row: _score_header(row, fields)[::-1])
    is_complete, match_count = _score_header(best_row, fields)
    # A single known word may be a title or a value.
    if is_complete or match_count > 1:
        return best_row
    widest_count = max(map(_count_values, rows))
    return next(row for row in rows if _count_values(row) > widest_count / 2)


def _count_values(row: SheetRow) -> int:
    return len(row.cells) - row.cells.count(None)
