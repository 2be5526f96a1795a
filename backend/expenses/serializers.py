from decimal import Decimal
from typing import Any
from uuid import UUID

from rest_framework import serializers

from core.fields import RelatedIdField
from core.serializers import RECORD_FIELDS, RecordSerializer
from expenses.models import EURO, Expense
from files.serializers import UploadField
from fleet.models import Vessel

MAX_BATCH_SIZE = 500


class ExpenseSerializer(RecordSerializer[Expense]):
    user_id = serializers.UUIDField(read_only=True)
    user_name = serializers.CharField(read_only=True)
    vessel_id = RelatedIdField[Vessel](
        source="vessel", queryset=Vessel.objects, allow_null=True, required=False
    )
    vessel_name = serializers.CharField(read_only=True, allow_null=True)
    currency = serializers.RegexField(r"^[A-Za-z]{3}$")
    receipt = UploadField(allow_pdf=True)
    receipt_url = serializers.SerializerMethodField()
    receipt_is_pdf = serializers.BooleanField(read_only=True)
    decided_by = serializers.UUIDField(source="decided_by_id", read_only=True, allow_null=True)
    decided_by_name = serializers.CharField(read_only=True, allow_null=True)
    paid_by_name = serializers.CharField(read_only=True, allow_null=True)
    duplicate_id = serializers.UUIDField(
        read_only=True, allow_null=True, help_text="A likely duplicate. Only the office gets it."
    )

    class Meta:
        model = Expense
        fields = [
            *RECORD_FIELDS,
            "user_id",
            "user_name",
            "vessel_id",
            "vessel_name",
            "amount",
            "currency",
            "reimbursed_eur",
            "spent_on",
            "category",
            "note",
            "receipt",
            "receipt_url",
            "receipt_is_pdf",
            "status",
            "status_changed_at",
            "reject_reason",
            "decided_by",
            "decided_by_name",
            "decided_at",
            "paid_by_name",
            "paid_at",
            "duplicate_id",
        ]
        read_only_fields = ["reimbursed_eur", "status", "reject_reason"]

    def validate_currency(self, currency: str) -> str:
        return currency.upper()

    def get_receipt_url(self, expense: Expense) -> str:
        return build_receipt_url(expense.id)


def build_receipt_url(expense_id: UUID) -> str:
    return f"/api/expenses/{expense_id}/receipt"


class ReimbursementSerializer(RecordSerializer[Expense]):
    class Meta:
        model = Expense
        fields = ["reimbursed_eur", "updated_at"]

    def validate_reimbursed_eur(self, amount: Decimal | None) -> Decimal | None:
        if amount and isinstance(self.instance, Expense) and self.instance.currency == EURO:
            raise serializers.ValidationError("The claim is in euros.", code="expense_in_euros")
        return amount


class RejectionSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=500)


class ExpenseBatchSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_BATCH_SIZE
    )


class BatchRejectionSerializer(ExpenseBatchSerializer, RejectionSerializer):
    pass


class CurrencyTotalSerializer(serializers.Serializer[Any]):
    currency = serializers.CharField()
    amount = serializers.DecimalField(max_digits=None, decimal_places=2)


class StatusSummarySerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    totals = CurrencyTotalSerializer(many=True)


class ExpenseSummarySerializer(serializers.Serializer[Any]):
    submitted = StatusSummarySerializer()
    approved = StatusSummarySerializer()
    paid = StatusSummarySerializer()
    rejected = StatusSummarySerializer()
