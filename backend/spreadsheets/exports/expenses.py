"""The claims of a period for the bookkeeper, optionally in an archive with their receipts."""

from collections.abc import Callable, Iterator
from datetime import date, datetime
from decimal import Decimal
from typing import IO, NamedTuple
from uuid import UUID
from zipfile import ZipFile

from django.core.files.storage import default_storage
from django.db import models
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import slugify
from django.utils.translation import gettext_lazy as _

from core.errors import TooLargeError
from expenses.models import EURO, Expense, ExpenseCategory, ExpenseStatus
from files.models import get_extension
from files.storage_errors import convert_storage_errors
from planning.reads.rows import to_datetime
from planning.rules.intervals import get_date_interval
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
    """Each field is named for its lookup."""

    id: UUID
    spent_on: date
    user__name: str
    vessel__name: str | None
    category: str
    note: str
    amount: Decimal
    currency: str
    reimbursed_eur: Decimal | None
    status: str
    created_at: datetime
    decided_by__name: str | None
    decided_at: datetime | None
    paid_by__name: str | None
    paid_at: datetime | None
    reject_reason: str | None
    receipt__content_type: str
    receipt__original: str

    @property
    def reference(self) -> str:
        """The same in every export. The prefix keeps Excel from reading it as a number."""
        return f"W{self.id.hex[:REFERENCE_LENGTH].upper()}"

    @property
    def receipt_name(self) -> str:
        person = slugify(self.user__name, allow_unicode=True)
        extension = get_extension(self.receipt__content_type)
        return f"{self.spent_on}_{person}_{self.reference}{extension}"


def select_expenses(
    start_date: date, end_date: date, date_basis: str, status: str | None
) -> QuerySet[Expense]:
    if date_basis == DateBasis.PAID:
        # Unlike `paid_at__date`, a range of times can use the index.
        interval = get_date_interval(start_date, end_date, timezone.get_current_timezone())
        start, end = map(to_datetime, interval)
        expenses = Expense.objects.filter(paid_at__gte=start, paid_at__lt=end)
    else:
        expenses = Expense.objects.filter(spent_on__range=(start_date, end_date))
    return expenses.filter(status=status) if status else expenses


def build_expense_table(expenses: QuerySet[Expense]) -> Table:
    columns = [Column(str(title), width) for title, width in COLUMNS]
    return Table(str(_("Expenses")), columns, _build_rows(expenses))


def write_expense_archive(
    output: IO[bytes],
    expenses: QuerySet[Expense],
    table_name: str,
    write_table: Callable[[IO[bytes], Table], None],
) -> None:
    """Write the table and, beside it, each receipt under the name in its row."""
    with convert_storage_errors():
        # Fixing the ids keeps the rows and the receipts in step while claims change.
        expenses = Expense.objects.filter(id__in=_list_archivable_ids(expenses))
        with ZipFile(output, "w") as archive:
            with archive.open(table_name, "w") as entry:
                write_table(entry, build_expense_table(expenses))
            for claim in _iterate_claims(expenses):
                with default_storage.open(claim.receipt__original) as receipt:
                    archive.writestr(claim.receipt_name, receipt.read())


def _list_archivable_ids(expenses: QuerySet[Expense]) -> list[UUID]:
    """Return the ids of `expenses`, or raise as soon as their receipts exceed the limit."""
    expense_ids, byte_count = [], 0
    for expense_id, storage_name in expenses.values_list("id", "receipt__original").iterator():
        expense_ids.append(expense_id)
        byte_count += default_storage.size(storage_name)
        if byte_count > MAX_ARCHIVE_BYTES:
            raise TooLargeError("export_too_large", f"Receipts exceed {MAX_ARCHIVE_BYTES} bytes.")
    return expense_ids


def _iterate_claims(expenses: QuerySet[Expense]) -> Iterator[ClaimRow]:
    rows = expenses.order_by("spent_on", "created_at").values_list(*ClaimRow._fields)
    return map(ClaimRow._make, rows.iterator())


def _build_rows(expenses: QuerySet[Expense]) -> Iterator[list[Value]]:
    # Looking up the active language and time zone for each cell would be slow.
    category_labels = {value: str(label) for value, label in CATEGORY_LABELS.items()}
    status_labels = {value: str(label) for value, label in STATUS_LABELS.items()}
    time_zone = timezone.get_current_timezone()

    def get_local_date(moment: datetime | None) -> date | None:
        return moment.astimezone(time_zone).date() if moment else None

    for claim in _iterate_claims(expenses):
        is_accepted = claim.status in (ExpenseStatus.APPROVED, ExpenseStatus.PAID)
        euro_amount = claim.amount if claim.currency == EURO else claim.reimbursed_eur
        yield [
            claim.reference,
            claim.spent_on,
            claim.user__name,
            claim.vessel__name,
            category_labels[claim.category],
            claim.note,
            claim.amount,
            claim.currency,
            euro_amount if is_accepted else None,
            status_labels[claim.status],
            get_local_date(claim.created_at),
            claim.decided_by__name,
            get_local_date(claim.decided_at),
            claim.paid_by__name,
            get_local_date(claim.paid_at),
            claim.reject_reason,
            claim.receipt_name,
        ]
