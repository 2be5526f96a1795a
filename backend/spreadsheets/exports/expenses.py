"""The claims of a period for the bookkeeper, optionally in an archive with their receipts."""

from collections.abc import Callable, Iterator
from datetime import date, datetime
from typing import IO
from uuid import UUID
from zipfile import ZipFile

from django.db import models
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import slugify
from django.utils.translation import gettext_lazy as _

from core.errors import TooLargeError, UnavailableError
from expenses.models import EURO, Expense, ExpenseCategory, ExpenseStatus
from spreadsheets.writing import Column, Table, Value

MAX_ARCHIVE_BYTES = 250 * 1024 * 1024
CHUNK_ROW_COUNT = 500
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


def select_expenses(
    start_date: date, end_date: date, date_basis: str, status: str | None
) -> QuerySet[Expense]:
    date_lookup = "paid_at__date" if date_basis == DateBasis.PAID else "spent_on"
    expenses = Expense.objects.filter(**{f"{date_lookup}__range": (start_date, end_date)})
    return expenses.filter(status=status) if status else expenses


def build_expense_table(expenses: QuerySet[Expense]) -> Table:
    columns = [Column(str(title), width) for title, width in COLUMNS]
    return Table(str(_("Expenses")), columns, map(_build_row, _iterate_expenses(expenses)))


def write_expense_archive(
    output: IO[bytes],
    expenses: QuerySet[Expense],
    table_name: str,
    write_table: Callable[[IO[bytes], Table], None],
) -> None:
    """Write the table and, beside it, each receipt under the name in its row."""
    try:
        # Fixing the ids keeps the rows and the receipts in step while claims change.
        expenses = Expense.objects.filter(id__in=_list_archivable_ids(expenses))
        with ZipFile(output, "w") as archive:
            with archive.open(table_name, "w") as entry:
                write_table(entry, build_expense_table(expenses))
            for expense in _iterate_expenses(expenses):
                with expense.receipt.original.open("rb") as receipt:
                    archive.writestr(_get_receipt_name(expense), receipt.read())
    except OSError as error:
        raise UnavailableError("storage_unavailable", "A receipt is not readable.") from error


def _list_archivable_ids(expenses: QuerySet[Expense]) -> list[UUID]:
    """Return the ids of `expenses`, or raise as soon as their receipts exceed the limit."""
    expense_ids, byte_count = [], 0
    for expense in expenses.select_related("receipt").iterator(CHUNK_ROW_COUNT):
        expense_ids.append(expense.id)
        byte_count += expense.receipt.original.size
        if byte_count > MAX_ARCHIVE_BYTES:
            raise TooLargeError("export_too_large", f"Receipts exceed {MAX_ARCHIVE_BYTES} bytes.")
    return expense_ids


def _iterate_expenses(expenses: QuerySet[Expense]) -> Iterator[Expense]:
    expenses = expenses.select_related("user", "vessel", "receipt", "decided_by", "paid_by")
    return expenses.order_by("spent_on", "created_at").iterator(CHUNK_ROW_COUNT)


def _build_row(expense: Expense) -> list[Value]:
    is_accepted = expense.status in (ExpenseStatus.APPROVED, ExpenseStatus.PAID)
    euro_amount = expense.amount if expense.currency == EURO else expense.reimbursed_eur
    return [
        _get_reference(expense),
        expense.spent_on,
        expense.user.name,
        expense.vessel.name if expense.vessel else None,
        str(CATEGORY_LABELS[expense.category]),
        expense.note,
        expense.amount,
        expense.currency,
        euro_amount if is_accepted else None,
        str(STATUS_LABELS[expense.status]),
        _get_local_date(expense.created_at),
        expense.decided_by.name if expense.decided_by else None,
        _get_local_date(expense.decided_at),
        expense.paid_by.name if expense.paid_by else None,
        _get_local_date(expense.paid_at),
        expense.reject_reason,
        _get_receipt_name(expense),
    ]


def _get_reference(expense: Expense) -> str:
    """The same in every export. The prefix keeps Excel from reading it as a number."""
    return f"W{expense.id.hex[:REFERENCE_LENGTH].upper()}"


def _get_receipt_name(expense: Expense) -> str:
    person = slugify(expense.user.name, allow_unicode=True)
    return f"{expense.spent_on}_{person}_{_get_reference(expense)}{expense.receipt.extension}"


def _get_local_date(moment: datetime | None) -> date | None:
    return timezone.localdate(moment) if moment else None
