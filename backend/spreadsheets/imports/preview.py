"""Describes a planned import for the office, in its language."""

from collections import Counter
from typing import Any, TypedDict

from openpyxl.utils import get_column_letter

from planning.reads.conflicts import ConflictPayload
from spreadsheets.cells import Cell, format_cell
from spreadsheets.imports.importer import Importer, ImportRow, RowAction, RowError
from spreadsheets.imports.layout import Layout, list_missing_fields

MAX_TEXT_LENGTH = 160


class ImportFieldPayload(TypedDict):
    name: str
    label: str
    is_missing: bool


class ImportColumnPayload(TypedDict):
    letter: str
    header: str
    sample: str
    field_name: str | None


class ImportChangePayload(TypedDict):
    label: str
    before: str
    after: str


class ImportErrorPayload(TypedDict):
    code: str
    # None if the field has no column.
    column_letter: str | None
    header: str
    value: str
    choices: list[str]
    other_row_number: int | None
    conflict: ConflictPayload | None


class ImportRowPayload(TypedDict):
    number: int
    action: RowAction
    title: str
    details: list[str]
    changes: list[ImportChangePayload]
    errors: list[ImportErrorPayload]


class ImportCountsPayload(TypedDict):
    create: int
    update: int
    unchanged: int
    error: int
    # The people who can be invited, or who are notified of their assignments.
    recipient: int


class ImportPreviewPayload(TypedDict):
    sheet_names: list[str]
    sheet_name: str
    fields: list[ImportFieldPayload]
    columns: list[ImportColumnPayload]
    counts: ImportCountsPayload
    # Empty while a required field has no column.
    rows: list[ImportRowPayload]


def count_actions(importer: Importer[Any]) -> ImportCountsPayload:
    counts = Counter(row.action for row in importer.rows)
    return {
        "create": counts[RowAction.CREATE],
        "update": counts[RowAction.UPDATE],
        "unchanged": counts[RowAction.UNCHANGED],
        "error": counts[RowAction.ERROR],
        "recipient": importer.count_recipients(),
    }


def build_preview(
    importer: Importer[Any], layout: Layout, sheet_names: list[str]
) -> ImportPreviewPayload:
    missing_fields = list_missing_fields(layout.mapping, importer.fields)
    columns = [_describe_column(layout, index) for index in range(len(layout.mapping))]
    columns_by_field = {column["field_name"]: column for column in columns}
    return {
        "sheet_names": sheet_names,
        "sheet_name": layout.sheet_name,
        "fields": [
            {"name": field.name, "label": str(field.label), "is_missing": field in missing_fields}
            for field in importer.fields
        ],
        "columns": columns,
        "counts": count_actions(importer),
        "rows": [_describe_row(importer, row, columns_by_field) for row in importer.rows],
    }


def _describe_column(layout: Layout, index: int) -> ImportColumnPayload:
    cells = (row.cells[index] for row in layout.rows if index < len(row.cells))
    headers = layout.header.cells
    return {
        "letter": get_column_letter(index + 1),
        "header": _shorten_cell(headers[index] if index < len(headers) else None),
        "sample": _shorten_cell(next((cell for cell in cells if cell is not None), None)),
        "field_name": layout.mapping[index],
    }


def _describe_row(
    importer: Importer[Any], row: ImportRow[Any], columns: dict[str | None, ImportColumnPayload]
) -> ImportRowPayload:
    title, *details = (line[:MAX_TEXT_LENGTH] for line in importer.describe_row(row))
    changes = row.changes if row.action == RowAction.UPDATE else {}
    return {
        "number": row.number,
        "action": row.action,
        "title": title,
        "details": list(filter(None, details)),
        "changes": [
            {
                "label": str(importer.fields_by_name[name].label),
                "before": _shorten_cell(importer.format_value(name, getattr(row.stored, name))),
                "after": _shorten_cell(importer.format_value(name, value)),
            }
            for name, value in changes.items()
        ],
        "errors": [
            _describe_error(importer, row, error, columns.get(error.field_name))
            for error in row.errors
        ],
    }


def _describe_error(
    importer: Importer[Any],
    row: ImportRow[Any],
    error: RowError,
    column: ImportColumnPayload | None,
) -> ImportErrorPayload:
    label = importer.fields_by_name[error.field_name].label
    return {
        "code": error.code,
        "column_letter": column["letter"] if column else None,
        "header": (column and column["header"]) or str(label),
        "value": _shorten_cell(row.cells.get(error.field_name)),
        "choices": error.meta.get("choices", []),
        "other_row_number": error.meta.get("other_row_number"),
        "conflict": error.meta.get("conflict"),
    }


def _shorten_cell(cell: Cell) -> str:
    return format_cell(cell)[:MAX_TEXT_LENGTH]
