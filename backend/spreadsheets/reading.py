"""Reads an uploaded XLSX or CSV file as numbered rows, within fixed limits."""

import csv
import re
import zlib
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, time, timedelta
from functools import partial
from io import BytesIO, StringIO
from typing import Any, NamedTuple
from zipfile import BadZipFile, ZipFile

from clevercsv import Detector
from openpyxl import load_workbook
from openpyxl.styles.numbers import is_datetime
from openpyxl.utils.escape import unescape

from core.errors import InvalidInputError, TooLargeError
from spreadsheets.cells import Cell, format_cell
from spreadsheets.decoding import decode_text

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_EXPANDED_BYTES = 30 * 1024 * 1024
MAX_COLUMN_COUNT = 64
MAX_SHEET_COUNT = 30
XLSX_ROW_COUNT = 1_048_576
# How XLSX stores a control character or an underscore. openpyxl decodes only the underscore, in
# shared strings, after which an escape looks like the literal text "_x000D_". That text is rarer.
XLSX_ESCAPE = re.compile("_x(?:00[01][0-9A-F]|005F)_", re.IGNORECASE)

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of XLS files and of password-protected XLSX files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = [";", ",", "\t"]
DIALECT_SAMPLE_LENGTH = 16_384
# openpyxl has no exception class of its own for a malformed part.
WORKBOOK_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


class SheetRow(NamedTuple):
    number: int
    # Without trailing empty cells.
    cells: Sequence[Cell]


class Sheet(NamedTuple):
    # Empty for a CSV file.
    name: str
    # Yields the rows that are not empty, from the top on each call.
    read_rows: Callable[[], Iterator[SheetRow]]


def read_sheets(content: bytes, code_page: str | None = None) -> list[Sheet]:
    """Return the visible sheets. The format is taken from `content`, not from a file name."""
    if content.startswith(OLE_SIGNATURE):
        raise InvalidInputError("spreadsheet_legacy", "The file is XLS or has a password.")
    if content.startswith(ZIP_SIGNATURE):
        return _open_workbook(content)
    return [_open_csv(decode_text(content, code_page))]


def _open_csv(text: str) -> Sheet:
    dialect = Detector().detect(text[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
    if dialect is None:
        raise InvalidInputError("delimiter_ambiguous", "Several delimiters fit the file equally.")
    # A file with one column has no delimiter.
    return Sheet("", partial(_read_csv_rows, text, dialect.delimiter or "\t"))


def _read_csv_rows(text: str, delimiter: str) -> Iterator[SheetRow]:
    lines = StringIO(text, newline=None)
    records = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, record in enumerate(records, 1):
            if cells := _trim_cells(record[:MAX_COLUMN_COUNT]):
                yield SheetRow(row_number, cells)
    except csv.Error as error:
        meta = {"row_number": row_number + 1}
        raise InvalidInputError("quote_unbalanced", f"Invalid CSV: {error}.", meta=meta) from error


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except WORKBOOK_ERRORS as error:
        raise InvalidInputError("spreadsheet_unreadable", "The XLSX file is damaged.") from error


def _open_workbook(content: bytes) -> list[Sheet]:
    with _convert_workbook_errors():
        # zipfile never yields more than an entry's declared size.
        if (
            sum(item.file_size for item in ZipFile(BytesIO(content)).infolist())
            > MAX_EXPANDED_BYTES
        ):
            raise TooLargeError(
                "workbook_too_large", f"The workbook expands to over {MAX_EXPANDED_BYTES} bytes."
            )
        # Read-only mode streams, so a stray cell in the last row allocates no dense grid.
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    worksheets = [item for item in workbook.worksheets if item.sheet_state == "visible"]
    return [
        Sheet(item.title, partial(_read_worksheet_rows, item))
        for item in worksheets[:MAX_SHEET_COUNT]
    ]


def _read_worksheet_rows(worksheet: Any) -> Iterator[SheetRow]:
    with _convert_workbook_errors():
        rows = worksheet.iter_rows(max_row=XLSX_ROW_COUNT, max_col=MAX_COLUMN_COUNT)
        empty_row = None
        for row_number, row in enumerate(rows, 1):
            # openpyxl yields one shared tuple for all rows that the file omits.
            if row is empty_row:
                continue
            if cells := _trim_cells(map(_get_value, row)):
                yield SheetRow(row_number, cells)
            else:
                empty_row = row


def _get_value(cell: Any) -> Cell:
    value: Cell | timedelta = cell.value
    if isinstance(value, str):
        return XLSX_ESCAPE.sub(lambda match: unescape(match[0]), value)
    if isinstance(value, timedelta):
        return str(value)
    # Only the number format tells a date from midnight on that date.
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date() if is_datetime(cell.number_format.lower()) == "date" else value
    return value


def _trim_cells(cells: Iterable[Cell]) -> list[Cell]:
    trimmed = [None if isinstance(cell, str) and not format_cell(cell) else cell for cell in cells]
    while trimmed and trimmed[-1] is None:
        trimmed.pop()
    return trimmed
