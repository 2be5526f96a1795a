"""Previews and commits an import. Both read the whole file, so no upload is stored."""

from dataclasses import dataclass, replace
from typing import IO, Any

from django.db import models
from django.utils.translation import gettext as _

from accounts.models import User
from core.errors import ConflictError, InvalidInputError
from planning.services.assignments import lock_plan
from spreadsheets.imports.assignments import AssignmentImporter
from spreadsheets.imports.importer import Importer
from spreadsheets.imports.layout import ColumnMapping, Layout, find_layout, list_missing_fields
from spreadsheets.imports.people import PeopleImporter
from spreadsheets.imports.preview import (
    ImportCountsPayload,
    ImportPreviewPayload,
    build_preview,
    count_actions,
)
from spreadsheets.imports.vessels import VesselImporter
from spreadsheets.reading import read_sheets
from spreadsheets.writing import Column, Table, write_xlsx


class ImportKind(models.TextChoices):
    VESSELS = "vessels"
    PEOPLE = "people"
    ASSIGNMENTS = "assignments"


IMPORTERS: dict[str, type[Importer[Any]]] = {
    ImportKind.VESSELS: VesselImporter,
    ImportKind.PEOPLE: PeopleImporter,
    ImportKind.ASSIGNMENTS: AssignmentImporter,
}


@dataclass(frozen=True)
class ImportSource:
    kind: str
    content: bytes
    sheet_name: str | None = None
    mapping: ColumnMapping | None = None
    code_page: str | None = None


def preview_import(actor: User, source: ImportSource) -> ImportPreviewPayload:
    layout, sheet_names = _read_layout(source)
    importer_class = IMPORTERS[source.kind]
    is_mapped = not list_missing_fields(layout.mapping, importer_class.fields)
    importer = importer_class(actor, layout if is_mapped else replace(layout, rows=[]))
    importer.plan_rows()
    return build_preview(importer, layout, sheet_names)


def commit_import(
    actor: User, source: ImportSource, *, sends_invitations: bool = False
) -> ImportCountsPayload:
    """Save every row, or raise and save none."""
    layout, _sheet_names = _read_layout(source)
    importer_class = IMPORTERS[source.kind]
    if missing_fields := list_missing_fields(layout.mapping, importer_class.fields):
        detail = f"No column is mapped to {missing_fields[0].name}."
        raise InvalidInputError("column_missing", detail, attr="mapping")

    importer = importer_class(actor, layout)
    # A concurrent import of the same file waits here, then finds its rows unchanged.
    lock_plan()
    importer.plan_rows()
    counts = count_actions(importer)
    if error_count := counts["error"]:
        detail = f"{error_count} rows have errors; the preview lists them."
        raise ConflictError("import_has_errors", detail, meta={"count": error_count})
    if counts["create"] or counts["update"]:
        importer.save_rows(sends_invitations=sends_invitations)
    return counts


def write_template(output: IO[bytes], kind: str) -> None:
    """Write an empty sheet to fill in, and one that explains its columns."""
    importer_class = IMPORTERS[kind]
    fields = [field for field in importer_class.fields if field.example is not None]
    columns = [field.build_column() for field in fields]
    explanation = Table(
        _("Explanation"),
        [
            Column(_("Column"), 30),
            Column(_("Required")),
            Column(_("Example"), 26),
            Column(_("Choices"), 60),
        ],
        [
            (
                column.title,
                _("Yes") if field.is_required else _("No"),
                str(field.example),
                ", ".join(column.choices),
            )
            for field, column in zip(fields, columns, strict=True)
        ],
    )
    write_xlsx(output, Table(str(importer_class.title), columns, []), explanation)


def _read_layout(source: ImportSource) -> tuple[Layout, list[str]]:
    sheets = read_sheets(source.content, source.code_page)
    layout = find_layout(sheets, IMPORTERS[source.kind].fields, source.sheet_name, source.mapping)
    return layout, [sheet.name for sheet in sheets]
