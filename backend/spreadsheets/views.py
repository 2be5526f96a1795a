from collections.abc import Callable
from typing import IO, Any

from django.http import FileResponse
from django.utils import timezone, translation
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSetMixin

from core.downloads import CONTENT_TYPES, build_download
from core.parsing import parse_body, parse_query
from core.payload_schema import describe_payload
from core.views import CompanyView
from planning.rules.intervals import DayGrid
from spreadsheets.exports.bunker import write_bunker_readings
from spreadsheets.exports.expenses import (
    build_expense_table,
    open_claims,
    write_expense_archive,
)
from spreadsheets.exports.planning import write_days_on_board, write_plan
from spreadsheets.imports.preview import ImportCountsPayload, ImportPreviewPayload
from spreadsheets.imports.services import (
    ImportSource,
    commit_import,
    preview_import,
    write_template,
)
from spreadsheets.serializers import (
    ExpenseExportSerializer,
    ExportPeriodSerializer,
    FileFormat,
    ImportCommitSerializer,
    ImportSourceSerializer,
    TemplateSerializer,
)
from spreadsheets.writing import write_csv, write_xlsx

XLSX_RESPONSE = {(200, CONTENT_TYPES["xlsx"]): OpenApiTypes.BINARY}
period_export_schema = extend_schema(parameters=[ExportPeriodSerializer], responses=XLSX_RESPONSE)


class SpreadsheetViewSet(ViewSetMixin, CompanyView):
    """Runs in the user's language and the company's time zone."""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self._scope_stack.enter_context(translation.override(self.user.language))
        self._scope_stack.enter_context(timezone.override(self.user.company.zone_info))


class ImportViewSet(SpreadsheetViewSet):
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(parameters=[TemplateSerializer], responses=XLSX_RESPONSE)
    @action(detail=False, url_path="template")
    def download_template(self, request: Request) -> FileResponse:
        query = parse_query(TemplateSerializer, self.request).validated_data
        kind = query["kind"]
        with translation.override(query.get("language") or self.user.language):
            return build_download(f"{kind}.xlsx", lambda output: write_template(output, kind))

    @extend_schema(request=ImportSourceSerializer, responses=describe_payload(ImportPreviewPayload))
    @action(detail=False, methods=["post"], url_path="preview")
    def preview_file(self, request: Request) -> Response:
        """Tell what each row would do. Nothing is saved."""
        source = _build_source(parse_body(ImportSourceSerializer, request))
        return Response(preview_import(self.user, source))

    @extend_schema(request=ImportCommitSerializer, responses=describe_payload(ImportCountsPayload))
    @action(detail=False, methods=["post"], url_path="commit")
    def commit_file(self, request: Request) -> Response:
        """Save every row or, if one has an error, none. A repeat changes nothing."""
        values = parse_body(ImportCommitSerializer, request)
        source, sends_invitations = _build_source(values), values["sends_invitations"]
        return Response(commit_import(self.user, source, sends_invitations=sends_invitations))


class ExportViewSet(SpreadsheetViewSet):
    @extend_schema(
        parameters=[ExpenseExportSerializer],
        responses={(200, media_type): OpenApiTypes.BINARY for media_type in CONTENT_TYPES.values()},
    )
    @action(detail=False, url_path="expenses")
    def export_expenses(self, request: Request) -> FileResponse:
        query = parse_query(ExpenseExportSerializer, self.request).validated_data
        write_table = write_csv if query["file_format"] == FileFormat.CSV else write_xlsx
        stem = _build_file_stem("expenses", query)
        table_name = f"{stem}.{query['file_format']}"
        with open_claims(
            query["start_date"], query["end_date"], query["date_basis"], query.get("status")
        ) as claims:
            if query["includes_receipts"]:
                return build_download(
                    f"{stem}.zip",
                    lambda output: write_expense_archive(output, claims, table_name, write_table),
                )
            table = build_expense_table(claims)
            return build_download(table_name, lambda output: write_table(output, table))

    @period_export_schema
    @action(detail=False, url_path="plan")
    def export_plan(self, request: Request) -> FileResponse:
        return self._export_period("plan", write_plan)

    @period_export_schema
    @action(detail=False, url_path="days-on-board")
    def export_days_on_board(self, request: Request) -> FileResponse:
        return self._export_period("days-on-board", write_days_on_board)

    @period_export_schema
    @action(detail=False, url_path="bunker")
    def export_bunker_readings(self, request: Request) -> FileResponse:
        return self._export_period("bunker", write_bunker_readings)

    def _export_period(
        self, name: str, write_file: Callable[[IO[bytes], DayGrid], None]
    ) -> FileResponse:
        query = parse_query(ExportPeriodSerializer, self.request).validated_data
        day_count = (query["end_date"] - query["start_date"]).days + 1
        grid = DayGrid(query["start_date"], day_count, self.user.company.zone_info)
        filename = f"{_build_file_stem(name, query)}.xlsx"
        return build_download(filename, lambda output: write_file(output, grid))


def _build_source(values: dict[str, Any]) -> ImportSource:
    return ImportSource(
        values["kind"],
        values["file"],
        values.get("sheet_name"),
        values.get("mapping"),
        values.get("code_page"),
    )


def _build_file_stem(name: str, query: dict[str, Any]) -> str:
    return f"{name}_{query['start_date']}_{query['end_date']}"
