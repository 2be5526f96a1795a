from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from core.models import CompanyOwnedModel
from files.models import StoredFile
from fleet.models import Vessel

EURO = "EUR"
MIN_AMOUNT = Decimal("0.01")
MAX_AMOUNT = Decimal(100_000)
AMOUNT_VALIDATORS = [MinValueValidator(MIN_AMOUNT), MaxValueValidator(MAX_AMOUNT)]


class ExpenseCategory(models.TextChoices):
    TRAVEL = "travel"
    FOOD = "food"
    SUPPLIES = "supplies"
    OTHER = "other"


class ExpenseStatus(models.TextChoices):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    PAID = "paid"


class Expense(CompanyOwnedModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="expenses", db_index=False
    )
    vessel = models.ForeignKey(
        Vessel, on_delete=models.SET_NULL, related_name="expenses", null=True, db_index=False
    )
    amount = models.DecimalField(max_digits=8, decimal_places=2, validators=AMOUNT_VALIDATORS)
    currency = models.CharField(max_length=3)
    spent_on = models.DateField()
    category = models.CharField(max_length=10, choices=ExpenseCategory)
    note = models.CharField(max_length=500, blank=True)
    receipt = models.ForeignKey(StoredFile, on_delete=models.PROTECT, related_name="+")
    # What the office pays for a claim in another currency.
    reimbursed_eur = models.DecimalField(
        max_digits=8, decimal_places=2, validators=AMOUNT_VALIDATORS, null=True
    )

    status = models.CharField(max_length=10, choices=ExpenseStatus, default=ExpenseStatus.SUBMITTED)
    status_changed_at = models.DateTimeField(default=timezone.now, editable=False)
    reject_reason = models.CharField(max_length=500, null=True)  # noqa: DJ001
    decided_by = models.ForeignKey(
        User, on_delete=models.SET_NULL, related_name="+", null=True, editable=False
    )
    decided_at = models.DateTimeField(null=True, editable=False)
    paid_by = models.ForeignKey(
        User, on_delete=models.SET_NULL, related_name="+", null=True, editable=False
    )
    paid_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(amount__range=(MIN_AMOUNT, MAX_AMOUNT)), name="expense_amount_in_range"
            )
        ]
        indexes = [
            models.Index(fields=["company", "-status_changed_at"], name="expense_company_recent"),
            models.Index(
                fields=["company", "status", "-status_changed_at"], name="expense_status_recent"
            ),
            models.Index(
                fields=["user", "company", "-status_changed_at"], name="expense_user_recent"
            ),
            models.Index(
                fields=["vessel", "company", "-status_changed_at"], name="expense_vessel_recent"
            ),
            models.Index(fields=["user", "spent_on"], name="expense_user_spent_on"),
            # For the exports.
            models.Index(fields=["company", "spent_on"], name="expense_company_spent_on"),
            models.Index(fields=["company", "paid_at"], name="expense_company_paid_at"),
        ]
