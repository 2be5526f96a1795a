"""Writes a table as XLSX or CSV, one row at a time."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import TextIOWrapper
from typing import IO, Any, NamedTuple

from defusedcsv import csv
from django.utils import timezone
from django.utils.formats import get_format
from xlsxwriter import Workbook

from spreadsheets.cells import remove_invisible_characters

Value = str | int | Decimal | date | datetime | None

TEXT_FORMAT = "@"
NUMBER_FORMATS = {datetime: "dd-mm-yyyy hh:mm", date: "dd-mm-yyyy", Decimal: "#,##0.00"}
HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#0B5FD0"}
FILTER_BUTTON_WIDTH = 5
VALIDATED_ROW_COUNT = 10_000


class Column(NamedTuple):
    title: str
    # In characters.
    width: int = 12
    # These two apply to cells that are filled in later.
    choices: Sequence[str] = ()
    is_text: bool = False


@dataclass(frozen=True)
class Table:
    title: str
    columns: Sequence[Column]
    rows: Iterable[Sequence[Value]]


def write_xlsx(output: IO[bytes], *tables: Table) -> None:
    """Write one sheet for each of `tables`. Times are written in the active time zone."""
    with Workbook(output, {"constant_memory": True}) as workbook:
        for table in tables:
            sheet = workbook.add_worksheet(table.title)
            _write_header(workbook, sheet, table.columns)
            row_count = _write_rows(workbook, sheet, table.rows)
            sheet.autofilter(0, 0, row_count, len(table.columns) - 1)


def write_csv(output: IO[bytes], table: Table) -> None:
    """Write the dialect that Excel expects in the active language."""
    decimal_separator = get_format("DECIMAL_SEPARATOR")
    stream = TextIOWrapper(output, "utf-8-sig", newline="")
    writer = csv.writer(stream, delimiter=";" if decimal_separator == "," else ",")
    writer.writerow([column.title for column in table.columns])
    for row in table.rows:
        writer.writerow([_format_csv_value(value, decimal_separator) for value in row])
    stream.detach()


def _format_csv_value(value: Value, decimal_separator: str) -> Value:
    if isinstance(value, Decimal):
        return str(value).replace(".", decimal_separator)
    # defusedcsv inspects only the first character.
    return remove_invisible_characters(value).strip() if isinstance(value, str) else value


def _write_header(workbook: Workbook, sheet: Any, columns: Sequence[Column]) -> None:
    header_format = workbook.add_format(HEADER_FORMAT)
    text_format = workbook.add_format({"num_format": TEXT_FORMAT})
    sheet.freeze_panes(1, 0)
    for index, column in enumerate(columns):
        width = max(column.width, len(column.title) + FILTER_BUTTON_WIDTH)
        sheet.set_column(index, index, width, text_format if column.is_text else None)
        if column.choices:
            # The list only suggests: the import also accepts synonyms.
            validation = {"validate": "list", "source": list(column.choices), "show_error": False}
            sheet.data_validation(1, index, VALIDATED_ROW_COUNT, index, validation)
        sheet.write_string(0, index, column.title, header_format)


def _write_rows(workbook: Workbook, sheet: Any, rows: Iterable[Sequence[Value]]) -> int:
    """Return the row count. `sheet.write` is avoided, since it stores "=1+1" as a formula."""
    formats = {
        value_type: workbook.add_format({"num_format": number_format})
        for value_type, number_format in NUMBER_FORMATS.items()
    }
    time_zone = timezone.get_current_timezone()
    row_index = 0
    for row_index, row in enumerate(rows, 1):
        for column_index, value in enumerate(row):
            if isinstance(value, str):
                if value:
                    sheet.write_string(row_index, column_index, _normalize_text(value))
            elif isinstance(value, int | Decimal):
                sheet.write_number(row_index, column_index, value, formats.get(type(value)))
            elif value is not None:
                if isinstance(value, datetime):
                    value = value.astimezone(time_zone).replace(
                        tzinfo=None, second=0, microsecond=0
                    )
                sheet.write_datetime(row_index, column_index, value, formats[type(value)])
    return row_index


def _normalize_text(text: str) -> str:
    """XlsxWriter would store a carriage return as "_x000D_", which some readers show."""
    return remove_invisible_characters(text).replace("\r\n", "\n").replace("\r", "\n")
