"""Reads for the inbox. None of them scans the history of closed claims."""

from collections import Counter
from datetime import timedelta
from typing import Any

from django.db.models import Case, Count, F, OuterRef, Q, QuerySet, Subquery, Sum, Value, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from accounts.models import User
from core.compiled_queries import CompiledQuery, Query
from core.sql_functions import select_name
from expenses.models import EURO, Expense, ExpenseStatus
from files.inspection import ContentType
from files.models import StoredFile

OPEN_STATUSES = [ExpenseStatus.SUBMITTED, ExpenseStatus.APPROVED]
CLOSED_STATUSES = [ExpenseStatus.PAID, ExpenseStatus.REJECTED]
CLOSED_TOTALS_PERIOD = timedelta(days=30)


def annotate_names(expenses: QuerySet[Expense]) -> QuerySet[Expense]:
    # With an inner join, PostgreSQL underestimates the row count and sorts every claim for a page.
    pdf_receipts = StoredFile.objects.filter(id=OuterRef("receipt_id")).values(
        is_pdf=Q(content_type=ContentType.PDF)
    )
    return expenses.annotate(
        user_name=select_name(User, "user_id"),
        vessel_name=F("vessel__name"),
        decided_by_name=F("decided_by__name"),
        paid_by_name=F("paid_by__name"),
        receipt_is_pdf=pdf_receipts,
    )


def annotate_duplicates(expenses: QuerySet[Expense]) -> QuerySet[Expense]:
    """Add `duplicate_id`: a claim with the same person, date and money that is not rejected."""
    duplicates = (
        Expense.objects.filter(
            user=OuterRef("user"),
            spent_on=OuterRef("spent_on"),
            amount=OuterRef("amount"),
            currency=OuterRef("currency"),
        )
        .exclude(id=OuterRef("id"))
        .exclude(status=ExpenseStatus.REJECTED)
        .order_by("created_at")
    )
    return expenses.annotate(duplicate_id=Subquery(duplicates.values("id")[:1]))


@CompiledQuery
def _select_submitted_counts() -> QuerySet[Expense, Any]:
    submitted = Expense.objects.filter(status=ExpenseStatus.SUBMITTED)
    return submitted.values_list("vessel_id").annotate(Count("id"))


def query_submitted_counts() -> Query[Counter[str | None]]:
    """Count the submitted claims by vessel id, which is None for those without a vessel."""
    return _select_submitted_counts().convert_with(lambda rows: Counter(dict(rows)))


def summarize_expenses(expenses: QuerySet[Expense]) -> dict[str, dict[str, Any]]:
    """Count and total each status by currency; closed claims for CLOSED_TOTALS_PERIOD only.

    A claim with a recorded euro amount counts in euros.
    """
    closed_since = timezone.now() - CLOSED_TOTALS_PERIOD
    rows = (
        expenses.filter(
            Q(status__in=OPEN_STATUSES)
            | Q(status__in=CLOSED_STATUSES, status_changed_at__gte=closed_since)
        )
        .annotate(
            payout_currency=Case(
                When(reimbursed_eur__isnull=False, then=Value(EURO)), default=F("currency")
            )
        )
        .values_list("status", "payout_currency")
        .annotate(count=Count("*"), total=Sum(Coalesce("reimbursed_eur", "amount")))
    )
    summary: dict[str, dict[str, Any]] = {
        status: {"count": 0, "totals": []} for status in ExpenseStatus.values
    }
    for status, currency, count, total in sorted(rows, key=lambda row: (row[1] != EURO, row[1])):
        summary[status]["count"] += count
        summary[status]["totals"].append({"currency": currency, "amount": total})
    return summary
