"""The claims of a period for the bookkeeper, optionally in an archive with their receipts."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import date
from decimal import Decimal
from typing import IO, Any, NamedTuple
from zipfile import ZipFile

from django.core.files.storage import default_storage
from django.db import models
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import slugify
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from core.compiled_queries import CompiledQuery, open_rows
from core.errors import TooLargeError
from core.sql_functions import Epoch, select_name
from expenses.models import EURO, Expense, ExpenseCategory, ExpenseStatus
from files.models import get_extension
from files.storage_errors import convert_storage_errors
from fleet.models import Vessel
from planning.reads.rows import to_datetime
from planning.rules.intervals import Timestamp, get_date_interval, get_local_date
from spreadsheets.writing import Column, Table, Value

MAX_ARCHIVE_BYTES = 250 * 1024 * 1024
REFERENCE_LENGTH = 12

CATEGORY_LABELS = {
    ExpenseCategory.TRAVEL.value: _("Travel"),
    ExpenseCategory.FOOD.value: _("Food"),
    ExpenseCategory.SUPPLIES.value: _("Supplies"),
    ExpenseCategory.OTHER.value: _("Other"),
}
STATUS_LABELS = {
    ExpenseStatus.SUBMITTED.value: _("Submitted"),
    ExpenseStatus.APPROVED.value: _("Approved"),
    ExpenseStatus.REJECTED.value: _("Rejected"),
    ExpenseStatus.PAID.value: _("Paid"),
}
COLUMNS = [
    (_("Reference"), 15),
    (_("Date"), 12),
    (_("Person"), 26),
    (_("Vessel"), 20),
    (_("Category"), 12),
    (_("Note"), 40),
    (_("Amount"), 12),
    (_("Currency"), 8),
    (_("Reimbursed in EUR"), 12),
    (_("Status"), 12),
    (_("Submitted on"), 12),
    (_("Decided by"), 22),
    (_("Decided on"), 12),
    (_("Paid by"), 22),
    (_("Paid on"), 12),
    (_("Reason for rejection"), 30),
    (_("Receipt"), 46),
]


class DateBasis(models.TextChoices):
    """Which date of a claim must lie in the period."""

    SPENT = "spent"
    PAID = "paid"


class ClaimRow(NamedTuple):
    id: str
    spent_on: date
    category: str
    note: str
    amount: Decimal
    currency: str
    reimbursed_eur: Decimal | None
    status: str
    reject_reason: str | None
    receipt__content_type: str
    receipt__original: str
    user_name: str
    vessel_name: str | None
    decided_by_name: str | None
    paid_by_name: str | None
    created_timestamp: Timestamp
    decided_timestamp: Timestamp | None
    paid_timestamp: Timestamp | None

    @property
    def reference(self) -> str:
        """The same in every export. The prefix keeps Excel from reading it as a number."""
        return f"W{self.id.replace('-', '')[:REFERENCE_LENGTH].upper()}"

    @property
    def receipt_name(self) -> str:
        person = slugify(self.user_name, allow_unicode=True)
        extension = get_extension(self.receipt__content_type)
        return f"{self.spent_on}_{person}_{self.reference}{extension}"


@CompiledQuery
def _select_claims(**filters: Any) -> QuerySet[Expense, Any]:
    return (
        Expense.objects.filter(**filters)
        .annotate(
            user_name=select_name(User, "user_id"),
            vessel_name=select_name(Vessel, "vessel_id"),
            decided_by_name=select_name(User, "decided_by_id"),
            paid_by_name=select_name(User, "paid_by_id"),
            created_timestamp=Epoch("created_at"),
            decided_timestamp=Epoch("decided_at"),
            paid_timestamp=Epoch("paid_at"),
        )
        .order_by("spent_on", "created_at")
        .values_list(*ClaimRow._fields)
    )


@contextmanager
def open_claims(
    start_date: date, end_date: date, date_basis: str, status: str | None
) -> Iterator[Iterator[ClaimRow]]:
    filters = {"status": status} if status else {}
    if date_basis == DateBasis.PAID:
        # Unlike `paid_at__date`, a range of times can use the index.
        interval = get_date_interval(start_date, end_date, timezone.get_current_timezone())
        start, end = map(to_datetime, interval)
        query = _select_claims(paid_at__gte=start, paid_at__lt=end, **filters)
    else:
        query = _select_claims(spent_on__gte=start_date, spent_on__lte=end_date, **filters)
    with open_rows(query) as rows:
        yield map(ClaimRow._make, rows)


def build_expense_table(claims: Iterable[ClaimRow]) -> Table:
    columns = [Column(str(title), width) for title, width in COLUMNS]
    return Table(str(_("Expenses")), columns, _build_rows(claims))


def write_expense_archive(
    output: IO[bytes],
    claims: Iterable[ClaimRow],
    table_name: str,
    write_table: Callable[[IO[bytes], Table], None],
) -> None:
    """Write the table and, beside it, each receipt under the name in its row."""
    with convert_storage_errors():
        claims = _list_archivable_claims(claims)
        with ZipFile(output, "w") as archive:
            with archive.open(table_name, "w") as entry:
                write_table(entry, build_expense_table(claims))
            for claim in claims:
                with default_storage.open(claim.receipt__original) as receipt:
                    archive.writestr(claim.receipt_name, receipt.read())


def _list_archivable_claims(claims: Iterable[ClaimRow]) -> list[ClaimRow]:
    """Return `claims` as a list, or raise as soon as their receipts exceed the limit."""
    listed_claims, byte_count = [], 0
    for claim in claims:
        listed_claims.append(claim)
        byte_count += default_storage.size(claim.receipt__original)
        if byte_count > MAX_ARCHIVE_BYTES:
            raise TooLargeError("export_too_large", f"Receipts exceed {MAX_ARCHIVE_BYTES} bytes.")
    return listed_claims


def _build_rows(claims: Iterable[ClaimRow]) -> Iterator[list[Value]]:
    # Looking up the active language and time zone for each cell would be slow.
    category_labels = {value: str(label) for value, label in CATEGORY_LABELS.items()}
    status_labels = {value: str(label) for value, label in STATUS_LABELS.items()}
    time_zone = timezone.get_current_timezone()

    def get_date(timestamp: Timestamp | None) -> date | None:
        return None if timestamp is None else get_local_date(timestamp, time_zone)

    for claim in claims:
        is_accepted = claim.status in (ExpenseStatus.APPROVED, ExpenseStatus.PAID)
        euro_amount = claim.amount if claim.currency == EURO else claim.reimbursed_eur
        yield [
            claim.reference,
            claim.spent_on,
            claim.user_name,
            claim.vessel_name,
            category_labels[claim.category],
            claim.note,
            claim.amount,
            claim.currency,
            euro_amount if is_accepted else None,
            status_labels[claim.status],
            get_date(claim.created_timestamp),
            claim.decided_by_name,
            get_date(claim.decided_timestamp),
            claim.paid_by_name,
            get_date(claim.paid_timestamp),
            claim.reject_reason,
            claim.receipt_name,
        ]
