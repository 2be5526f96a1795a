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
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.cell_range import MultiCellRange
from openpyxl.worksheet.datavalidation import DataValidation

from spreadsheets.cells import remove_invisible_characters

Value = str | int | Decimal | date | datetime | None

TEXT_FORMAT = "@"
NUMBER_FORMATS = {datetime: "dd-mm-yyyy hh:mm", date: "dd-mm-yyyy", Decimal: "#,##0.00"}
HEADER_FONT = Font(bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="0B5FD0")
FILTER_BUTTON_WIDTH = 5
LAST_VALIDATED_ROW = 10_001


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
    workbook = Workbook(write_only=True)
    for table in tables:
        sheet = workbook.create_sheet(table.title)
        _write_header(sheet, table.columns)
        last_row_number = 1
        for row in table.rows:
            sheet.append([_build_cell(sheet, value) for value in row])
            last_row_number += 1
        sheet.auto_filter.ref = f"A1:{get_column_letter(len(table.columns))}{last_row_number}"
    workbook.save(output)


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


def _write_header(sheet: Any, columns: Sequence[Column]) -> None:
    sheet.freeze_panes = "A2"
    cells = []
    for column_number, column in enumerate(columns, 1):
        letter = get_column_letter(column_number)
        dimension = sheet.column_dimensions[letter]
        dimension.width = max(column.width, len(column.title) + FILTER_BUTTON_WIDTH)
        if column.is_text:
            dimension.number_format = TEXT_FORMAT
        if column.choices:
            cell_range = MultiCellRange(f"{letter}2:{letter}{LAST_VALIDATED_ROW}")
            choices = f'"{",".join(column.choices)}"'
            sheet.data_validations.append(
                DataValidation("list", choices, allow_blank=True, sqref=cell_range)
            )
        cell = WriteOnlyCell(sheet, column.title)
        cell.font, cell.fill = HEADER_FONT, HEADER_FILL
        cells.append(cell)
    sheet.append(cells)


def _build_cell(sheet: Any, value: Value) -> Any:
    if value is None or value == "":
        return None
    if isinstance(value, str):
        cell = WriteOnlyCell(sheet, remove_invisible_characters(value))
        # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
        cell.data_type = "s"
        return cell
    if isinstance(value, int):
        return value
    if isinstance(value, datetime):
        value = timezone.make_naive(value).replace(second=0, microsecond=0)
    cell = WriteOnlyCell(sheet)
    cell.value = value
    cell.number_format = NUMBER_FORMATS[type(value)]
    return cell
