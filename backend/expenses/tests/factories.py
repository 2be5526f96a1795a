from datetime import date
from decimal import Decimal

import factory

from accounts.tests.factories import SAME_COMPANY, CompanyOwnedFactory, UserFactory
from expenses.models import Expense, ExpenseCategory
from files.tests.factories import StoredFileFactory
from files.tests.samples import build_upload


class ExpenseFactory(CompanyOwnedFactory):
    class Meta:
        model = Expense

    user = factory.SubFactory(UserFactory, company=SAME_COMPANY)
    receipt = factory.SubFactory(StoredFileFactory, company=SAME_COMPANY)
    amount = Decimal("42.50")
    currency = "EUR"
    spent_on = date(2027, 1, 9)
    category = ExpenseCategory.TRAVEL


def build_claim_form(**values):
    return {
        "amount": "42.50",
        "currency": "EUR",
        "spentOn": "2027-01-09",
        "category": "travel",
        "receipt": build_upload(),
        **values,
    }


def submit_claim(client, **values):
    return client.post("/api/expenses", build_claim_form(**values), format="multipart")
