"""The steps that every import shares: parse the cells, plan each row, then save all of them."""

from abc import ABC, abstractmethod
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any, ClassVar, Generic, NamedTuple, TypeVar

from rest_framework.exceptions import ValidationError
from rest_framework.serializers import Serializer, as_serializer_error

from accounts.models import User
from core.errors import CodedError
from core.models import CompanyOwnedModel
from spreadsheets.cells import Cell, Label, format_cell
from spreadsheets.imports.fields import Field
from spreadsheets.imports.layout import Layout
from spreadsheets.reading import SheetRow

RecordT = TypeVar("RecordT", bound=CompanyOwnedModel)

BATCH_SIZE = 1000
# What offices type in a cell that has no value.
PLACEHOLDERS = {"-", "–", "—", "n/a", "n.v.t.", "nvt", "k.a.", "null"}
FORMULA_ERRORS = {
    "#n/a",
    "#n/b",
    "#nv",
    "#ref!",
    "#value!",
    "#name?",
    "#div/0!",
    "#bezug!",
    "#verw!",
}


class RowAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"
    ERROR = "error"


class RowError(NamedTuple):
    field_name: str
    code: str
    meta: Mapping[str, Any]


@dataclass(slots=True)
class ImportRow(Generic[RecordT]):
    number: int
    # By field name. An empty cell is absent from both, so it never clears a stored value.
    cells: dict[str, Cell] = field(default_factory=dict)
    values: dict[str, Any] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)
    # The record that the row matches.
    stored: RecordT | None = None
    # The validated attributes of a new record, or those that differ from `stored`.
    changes: dict[str, Any] = field(default_factory=dict)

    @property
    def action(self) -> RowAction:
        if self.errors:
            return RowAction.ERROR
        if self.stored is None:
            return RowAction.CREATE
        return RowAction.UPDATE if self.changes else RowAction.UNCHANGED

    def add_error(self, field_name: str, code: str, **meta: Any) -> None:
        """Keep only the first error of a field, since later ones follow from it."""
        if all(error.field_name != field_name for error in self.errors):
            self.errors.append(RowError(field_name, code, meta))

    @contextmanager
    def collect_errors(self, default_field_name: str) -> Iterator[None]:
        """Record a validation error of the block instead of raising it."""
        try:
            yield
        except CodedError as error:
            name = error.attr.removesuffix("_id") if error.attr else default_field_name
            self.add_error(name, str(error.get_codes()), **(error.meta or {}))
        except ValidationError as error:
            for name, details in as_serializer_error(error).items():
                self.add_error(name, str(details[0].code))

    def get_value(self, name: str) -> Any:
        """Return the attribute as it will be after the import or, in an invalid row, as typed."""
        source = self.values if self.errors else self.changes
        return source.get(name, getattr(self.stored, name, None))

    def set_changes(self, attributes: Mapping[str, Any]) -> None:
        self.changes = {
            name: value
            for name, value in attributes.items()
            if self.stored is None or getattr(self.stored, name) != value
        }


class Importer(ABC, Generic[RecordT]):
    """Runs in the company's scope and time zone, and in the language of `actor`."""

    title: ClassVar[Label]
    fields: ClassVar[Sequence[Field]]

    def __init__(self, actor: User, layout: Layout) -> None:
        self.actor = actor
        self.fields_by_name = {item.name: item for item in self.fields}
        self.rows = [self._parse_row(row, layout) for row in layout.rows]
        # A row with text in ignored columns only, such as a remark below the table.
        self.rows = [row for row in self.rows if row.cells]

    @abstractmethod
    def plan_rows(self) -> None:
        """Set `stored`, `changes` and `errors` on each row, and save nothing."""

    @abstractmethod
    def save_rows(self, *, sends_invitations: bool) -> None:
        """Save the planned rows, none of which has an error."""

    @abstractmethod
    def describe_row(self, row: ImportRow[RecordT]) -> list[str]:
        """Return the row's title, then lines with its details."""

    def count_recipients(self) -> int:
        """Return the number of people whom saving can invite, or will notify."""
        return 0

    def format_value(self, name: str, value: Any) -> str:
        vocabulary = self.fields_by_name[name].vocabulary
        return vocabulary.get_label(value) if vocabulary else format_cell(value)

    def describe_values(self, row: ImportRow[RecordT], *names: str) -> str:
        return " · ".join(filter(None, (self.format_value(n, row.get_value(n)) for n in names)))

    def list_rows(self, action: RowAction) -> list[ImportRow[RecordT]]:
        return [row for row in self.rows if row.action == action]

    def _parse_row(self, sheet_row: SheetRow, layout: Layout) -> ImportRow[RecordT]:
        row = ImportRow[RecordT](sheet_row.number)
        for name, cell in zip(layout.mapping, sheet_row.cells, strict=False):
            text = cell.strip().lower() if isinstance(cell, str) else None
            if name is None or cell is None or text in PLACEHOLDERS:
                continue
            row.cells[name] = cell
            if text in FORMULA_ERRORS and name != "note":
                row.add_error(name, "formula_error")
                continue
            with row.collect_errors(name):
                row.values[name] = self.fields_by_name[name].parse_cell(cell)
        return row


def validate_values(
    serializer: Serializer[Any], row: ImportRow[Any], values: Mapping[str, Any]
) -> dict[str, Any]:
    """Apply a form's serializer to `values`, and record its errors on `row`.

    One instance serves all rows, because building its fields takes longer than validating.
    """
    serializer.instance = row.stored
    with row.collect_errors("name"):
        return dict(serializer.run_validation(values))
    return {}


def join_name_parts(row: ImportRow[Any], field_name: str) -> None:
    """Merge the first name and the prefix into the value of `field_name`."""
    parts = [row.values.pop(name, "") for name in ("first_name", "name_prefix", field_name)]
    if any(parts):
        row.values[field_name] = " ".join(filter(None, parts))
