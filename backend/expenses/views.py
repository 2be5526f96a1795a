from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, UUIDField, Value
from django.http import HttpResponse
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from core.errors import ForbiddenError
from core.parsing import parse_body
from core.roles import ALL_ROLES
from core.views import ColumnListMixin, CompanyModelViewSet
from expenses import queries, services
from expenses.models import Expense, ExpenseStatus
from expenses.serializers import (
    BatchRejectionSerializer,
    ExpenseBatchSerializer,
    ExpenseSerializer,
    ExpenseSummarySerializer,
    ReimbursementSerializer,
    RejectionSerializer,
    build_receipt_url,
)
from files.services import store_file
from files.views import StoredFileMixin, file_response_schema, serve_file


class ExpenseFilter(filters.FilterSet):  # type: ignore[misc]
    user_id = filters.UUIDFilter()
    vessel_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=ExpenseStatus.choices)


@extend_schema_view(partial_update=extend_schema(responses=ExpenseSerializer))
class ExpenseViewSet(StoredFileMixin, ColumnListMixin[Expense], CompanyModelViewSet[Expense]):
    queryset = Expense.objects.none()
    serializer_class = ExpenseSerializer
    filterset_class = ExpenseFilter
    ordering = ("-status_changed_at", "id")
    resource = services.RESOURCE
    records_history = True
    non_column_fields = ("receipt", "receipt_url")
    roles_by_action = dict.fromkeys(
        ["list", "retrieve", "create", "destroy", "get_receipt", "get_summary"], ALL_ROLES
    )

    def get_queryset(self) -> QuerySet[Expense]:
        expenses = queries.annotate_names(self._get_visible_expenses())
        if self.user.is_office:
            return queries.annotate_duplicates(expenses)
        return expenses.annotate(duplicate_id=Value(None, UUIDField()))

    def get_serializer_class(self) -> type[BaseSerializer[Expense]]:
        return ReimbursementSerializer if self.action == "partial_update" else ExpenseSerializer

    def compute_fields(self, row: dict[str, Any]) -> dict[str, Any]:
        return {"receipt_url": build_receipt_url(row["id"])}

    def perform_create(self, serializer: BaseSerializer[Expense]) -> None:
        serializer.save(user=self.user, receipt=store_file(serializer.validated_data["receipt"]))

    def perform_update(self, serializer: BaseSerializer[Expense]) -> None:
        assert serializer.instance is not None
        services.require_status(serializer.instance, *queries.OPEN_STATUSES, ExpenseStatus.PAID)
        serializer.save()

    def perform_destroy(self, instance: Expense) -> None:
        if instance.user_id != self.user.id:
            raise ForbiddenError("expense_not_own", "Only the submitter may delete a claim.")
        services.require_status(instance, ExpenseStatus.SUBMITTED)
        instance.delete()

    @file_response_schema
    @action(detail=True, url_path="receipt")
    def get_receipt(self, request: Request, pk: str) -> HttpResponse:
        return serve_file(request, self.get_object().receipt)

    @extend_schema(responses=ExpenseSummarySerializer, filters=True)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        """Counts and totals by status. Paid and rejected claims count for 30 days."""
        summary = queries.summarize_expenses(self.filter_queryset(self._get_visible_expenses()))
        return Response(ExpenseSummarySerializer(summary).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, pk: str) -> Response:
        return self._move_claim(services.APPROVE)

    @extend_schema(request=RejectionSerializer)
    @action(detail=True, methods=["post"])
    def reject(self, request: Request, pk: str) -> Response:
        reason = parse_body(RejectionSerializer, request)["reason"]
        return self._move_claim(services.REJECT, reason)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="mark-paid")
    def mark_paid(self, request: Request, pk: str) -> Response:
        return self._move_claim(services.MARK_PAID)

    @extend_schema(request=ExpenseBatchSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="batch-approve")
    def approve_batch(self, request: Request) -> Response:
        return self._move_batch(services.APPROVE, **parse_body(ExpenseBatchSerializer, request))

    @extend_schema(request=BatchRejectionSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="batch-reject")
    def reject_batch(self, request: Request) -> Response:
        return self._move_batch(services.REJECT, **parse_body(BatchRejectionSerializer, request))

    @extend_schema(request=ExpenseBatchSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="batch-mark-paid")
    def mark_batch_paid(self, request: Request) -> Response:
        return self._move_batch(services.MARK_PAID, **parse_body(ExpenseBatchSerializer, request))

    def _get_visible_expenses(self) -> QuerySet[Expense]:
        expenses = super().get_queryset()
        return expenses if self.user.is_office else expenses.filter(user=self.user)

    def _move_claim(self, transition: services.Transition, reason: str | None = None) -> Response:
        expense_id = self.get_object().id
        services.apply_transition(self.user, [expense_id], transition, reason)
        return Response(self.serialize_record(expense_id))

    def _move_batch(
        self, transition: services.Transition, ids: Sequence[UUID], reason: str | None = None
    ) -> Response:
        services.apply_transition(self.user, ids, transition, reason)
        return Response(status=status.HTTP_204_NO_CONTENT)
