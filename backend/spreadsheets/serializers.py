from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.db import models
from rest_framework import serializers

from accounts.models import Language
from core.errors import TooLargeError
from core.fields import CalendarDateField
from expenses.models import ExpenseStatus
from planning.serializers.fields import DatePeriodValidation
from spreadsheets.decoding import CODE_PAGES
from spreadsheets.exports.expenses import DateBasis
from spreadsheets.imports.services import IMPORTERS, ImportKind
from spreadsheets.reading import MAX_FILE_BYTES


class FileFormat(models.TextChoices):
    XLSX = "xlsx"
    CSV = "csv"


class TemplateSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ImportKind.choices)
    language = serializers.ChoiceField(Language.choices, required=False)


class ImportSourceSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ImportKind.choices)
    file = serializers.FileField(allow_empty_file=True)
    sheet_name = serializers.CharField(
        required=False, trim_whitespace=False, help_text="By default the best-matching sheet."
    )
    mapping = serializers.CharField(
        required=False,
        max_length=2000,
        help_text='The field name of each column, comma-separated; "-" ignores a column. '
        "By default the headers decide.",
    )
    code_page = serializers.ChoiceField(
        CODE_PAGES,
        required=False,
        help_text="Of a CSV file that is not Unicode. Required after `encoding_ambiguous`.",
    )

    def validate_file(self, upload: UploadedFile) -> bytes:
        if (upload.size or 0) > MAX_FILE_BYTES:
            detail = f"The file exceeds {MAX_FILE_BYTES} bytes."
            raise TooLargeError("spreadsheet_too_large", detail, attr="file")
        return bytes(upload.read())

    def validate_mapping(self, mapping: str) -> list[str | None]:
        return [None if name == "-" else name for name in mapping.split(",")]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        names = [name for name in attrs.get("mapping", []) if name is not None]
        known_names = {field.name for field in IMPORTERS[attrs["kind"]].fields}
        if len(known_names.intersection(names)) != len(names):
            raise serializers.ValidationError({"mapping": "A field name is unknown or repeated."})
        return attrs


class ImportCommitSerializer(ImportSourceSerializer):
    sends_invitations = serializers.BooleanField(default=False)


class ExportPeriodSerializer(DatePeriodValidation):
    start_date = CalendarDateField()
    end_date = CalendarDateField(help_text="Inclusive.")


class ExpenseExportSerializer(ExportPeriodSerializer):
    date_basis = serializers.ChoiceField(DateBasis.choices, default=DateBasis.SPENT)
    status = serializers.ChoiceField(ExpenseStatus.choices, required=False)
    file_format = serializers.ChoiceField(FileFormat.choices, default=FileFormat.XLSX)
    includes_receipts = serializers.BooleanField(default=False)
