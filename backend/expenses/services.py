from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import NotFound

from accounts.models import User
from core.errors import ConflictError
from core.history import record_changes, take_snapshot
from core.live import publish_changes
from core.models import ChangeAction
from expenses.models import EURO, Expense, ExpenseStatus
from notifications.messages import Message
from notifications.services import Notice, send_notices

RESOURCE = "expenses"


@dataclass(frozen=True)
class Transition:
    source: ExpenseStatus
    target: ExpenseStatus
    message: Message
    batch_message: Message


APPROVE = Transition(
    ExpenseStatus.SUBMITTED,
    ExpenseStatus.APPROVED,
    Message.EXPENSE_APPROVED,
    Message.EXPENSES_APPROVED,
)
REJECT = Transition(
    ExpenseStatus.SUBMITTED,
    ExpenseStatus.REJECTED,
    Message.EXPENSE_REJECTED,
    Message.EXPENSES_REJECTED,
)
MARK_PAID = Transition(
    ExpenseStatus.APPROVED, ExpenseStatus.PAID, Message.EXPENSE_PAID, Message.EXPENSES_PAID
)


def apply_transition(
    actor: User, expense_ids: Collection[UUID], transition: Transition, reason: str | None = None
) -> None:
    """Move all of the claims or none. A claim that already has the target status is skipped."""
    expenses = list(
        Expense.objects.filter(id__in=expense_ids).select_for_update(no_key=True).order_by("id")
    )
    if len(expenses) != len(set(expense_ids)):
        raise NotFound("The claim does not exist.")
    expenses = [expense for expense in expenses if expense.status != transition.target]
    for expense in expenses:
        require_status(expense, transition.source)
    if not expenses:
        return

    now = timezone.now()
    values: dict[str, object] = {
        "status": transition.target,
        "status_changed_at": now,
        "updated_at": now,
    }
    if transition is MARK_PAID:
        values |= {"paid_by": actor, "paid_at": now}
    else:
        values |= {"decided_by": actor, "decided_at": now, "reject_reason": reason}
    Expense.objects.filter(id__in=[expense.id for expense in expenses]).update(**values)

    snapshots = {expense.id: take_snapshot(expense) for expense in expenses}
    for expense in expenses:
        expense.status, expense.reject_reason = transition.target, reason
    record_changes(actor, RESOURCE, expenses, ChangeAction.UPDATED, snapshots)
    _announce_transition(actor, expenses, transition)


def require_status(expense: Expense, *allowed_statuses: ExpenseStatus) -> None:
    if expense.status not in allowed_statuses:
        raise ConflictError(
            f"expense_is_{expense.status}",
            f"Claim {expense.id} has status {expense.status}.",
            meta={"id": expense.id},
        )


def _announce_transition(actor: User, expenses: list[Expense], transition: Transition) -> None:
    expenses_by_user: dict[UUID, list[Expense]] = defaultdict(list)
    for expense in expenses:
        expenses_by_user[expense.user_id].append(expense)
    publish_changes(RESOURCE, expenses, expenses_by_user.keys())
    send_notices(
        [
            _build_notice(user_expenses, transition)
            for user_id, user_expenses in expenses_by_user.items()
            if user_id != actor.id
        ]
    )


def _build_notice(expenses: list[Expense], transition: Transition) -> Notice:
    amounts: dict[str, Decimal] = defaultdict(Decimal)
    for expense in expenses:
        currency = EURO if expense.reimbursed_eur else expense.currency
        amounts[currency] += expense.reimbursed_eur or expense.amount
    first = expenses[0]
    return Notice(
        [first.user_id],
        transition.message if len(expenses) == 1 else transition.batch_message,
        first.id,
        {
            "count": len(expenses),
            "amounts": amounts,
            "day": first.spent_on,
            "reason": first.reject_reason,
        },
    )
