from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple

from django.utils import timezone

from accounts.models import Company, User
from dev.demo.receipts import draw_receipt
from expenses.models import Expense, ExpenseStatus
from files.services import prepare_upload, store_file
from fleet.models import Vessel
from notifications.messages import Message
from notifications.services import notify_users


class Purchase(NamedTuple):
    category: str
    note: str
    shop: str
    town: str


TRAIN = Purchase("travel", "Train to Nijmegen", "Spoor Tickets", "Schiphol")
TAXI = Purchase("travel", "Taxi to the lock", "Taxi Rheinblick", "Iffezheim")
BUS = Purchase("travel", "Airport bus", "Basel Shuttle", "Basel")
DINNER = Purchase("food", "Dinner on the way", "U Kotvy", "Praha")
GROCERIES = Purchase("food", "Groceries for the week", "Markt am Hafen", "Duisburg")
ROPE = Purchase("supplies", "Mooring line", "Waal Bunkerwinkel", "Nijmegen")
GLOVES = Purchase("supplies", "Work gloves", "De Scheepswinkel", "Dordrecht")
DUES = Purchase("other", "Harbour dues", "Havendienst", "Tiel")
HEADPHONES = Purchase("other", "Headphones", "Elektro Kranich", "Mannheim")

# Person, vessel, days ago, purchase, money and status.
CLAIMS = [
    ("Andrei Popescu", "Rijnstroom", 1, TRAIN, "42.50 EUR", "submitted"),
    ("Stefan Becker", "Loreley", 2, ROPE, "139.90 EUR", "submitted"),
    ("Tomáš Dvořák", "Rijnstroom", 3, DINNER, "640.00 CZK", "submitted"),
    ("Pieter de Wit", "Rijnstroom", 4, DUES, "36.00 EUR", "submitted"),
    ("Ante Horvat", "Donau Star", 9, TAXI, "58.00 EUR", "submitted"),
    ("Ante Horvat", "Donau Star", 9, TAXI, "58.00 EUR", "approved"),
    ("Pieter de Wit", "Rijnstroom", 6, GROCERIES, "186.35 EUR", "approved"),
    ("Pieter de Wit", "Rijnstroom", 8, GLOVES, "24.95 EUR", "approved"),
    ("Andrei Popescu", "Rijnstroom", 7, BUS, "18.40 CHF", "approved"),
    ("Andrei Popescu", "Rijnstroom", 10, GLOVES, "12.50 EUR", "approved"),
    ("Andrei Popescu", "Rijnstroom", 12, HEADPHONES, "79.00 EUR", "rejected"),
    ("Andrei Popescu", "Rijnstroom", 21, TAXI, "64.20 EUR", "paid"),
    ("Pieter de Wit", "Rijnstroom", 24, GROCERIES, "204.10 EUR", "paid"),
    ("Karel Novák", "Maasvlakte II", 26, TRAIN, "38.70 EUR", "paid"),
    ("Marijke Visser", "Stella Maris", 45, DUES, "52.00 EUR", "paid"),
]
REJECT_REASON = "This is a private purchase."
MESSAGES_BY_STATUS = {"rejected": Message.EXPENSE_REJECTED, "paid": Message.EXPENSE_PAID}


def seed_expenses(company: Company) -> None:
    users = {user.name: user for user in User.objects.all()}
    vessels = {vessel.name: vessel for vessel in Vessel.objects.all()}
    for user_name, vessel_name, days_ago, purchase, money, status in CLAIMS:
        amount, currency = Decimal(money.split()[0]), money.split()[1]
        spent_on = company.get_today() - timedelta(days=days_ago)
        submitted_at = timezone.now() - timedelta(days=days_ago)
        photo = draw_receipt(
            purchase.shop, purchase.town, purchase.note, amount, currency, spent_on
        )
        expense = Expense(
            user=users[user_name],
            vessel=vessels[vessel_name],
            amount=amount,
            currency=currency,
            spent_on=spent_on,
            category=purchase.category,
            note=purchase.note,
            receipt=store_file(prepare_upload("receipt.jpg", photo)),
            status=status,
            reject_reason=REJECT_REASON if status == ExpenseStatus.REJECTED else None,
            created_at=submitted_at,
        )
        if status != ExpenseStatus.SUBMITTED:
            expense.decided_by = users["Eva Bakker"]
            expense.decided_at = submitted_at + timedelta(days=1)
        if status == ExpenseStatus.PAID:
            expense.paid_by = users["Sanne Hendriks"]
            expense.paid_at = submitted_at + timedelta(days=10)
        expense.status_changed_at = expense.paid_at or expense.decided_at or submitted_at
        expense.save()
        if status in MESSAGES_BY_STATUS:
            _add_past_notification(expense)


def _add_past_notification(expense: Expense) -> None:
    params = {
        "amounts": {expense.currency: expense.amount},
        "day": expense.spent_on,
        "reason": expense.reject_reason,
    }
    notify_users([expense.user_id], MESSAGES_BY_STATUS[expense.status], expense.id, params)
    expense.user.notifications.filter(ref_id=expense.id).update(
        created_at=expense.status_changed_at, push_pending=False
    )
