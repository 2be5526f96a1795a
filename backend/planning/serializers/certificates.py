from datetime import date, timedelta
from typing import Any

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import RECORD_FIELDS, RecordSerializer
from files.cleanup import delete_file_if_unused
from files.serializers import UploadField
from files.services import store_file
from planning.models import Certificate, CertificateKind
from planning.serializers.fields import build_user_field
from planning.services.certificate_reminders import REMINDER_DAYS


class CertificateStatus(models.TextChoices):
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"


def get_expiry_ranges(today: date) -> dict[CertificateStatus, tuple[date, date]]:
    """Return the first and the last expiry date that have each status."""
    warning_end = today + timedelta(days=max(REMINDER_DAYS))
    return {
        CertificateStatus.EXPIRED: (date.min, today - timedelta(days=1)),
        CertificateStatus.EXPIRING: (today, warning_end),
        CertificateStatus.VALID: (warning_end + timedelta(days=1), date.max),
    }


class CertificateSerializer(RecordSerializer[Certificate]):
    user_id = build_user_field()
    user_name = serializers.CharField(source="user.name", read_only=True)
    scan = UploadField(
        allow_pdf=True, required=False, allow_null=True, help_text="null removes it."
    )
    scan_content_type = serializers.CharField(
        source="scan.content_type", read_only=True, allow_null=True
    )
    status = serializers.SerializerMethodField()

    class Meta:
        model = Certificate
        fields = [
            *RECORD_FIELDS,
            "user_id",
            "user_name",
            "kind",
            "name",
            "expires_on",
            "status",
            "scan",
            "scan_content_type",
        ]

    @extend_schema_field(serializers.ChoiceField(CertificateStatus.choices))
    def get_status(self, certificate: Certificate) -> CertificateStatus:
        today = self.context["request"].user.company.get_today()
        return next(
            status
            for status, (first_date, last_date) in get_expiry_ranges(today).items()
            if first_date <= certificate.expires_on <= last_date
        )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("kind", getattr(self.instance, "kind", None)) != CertificateKind.OTHER:
            attrs["name"] = ""
        return attrs

    def save(self, **kwargs: Any) -> Certificate:
        if upload := self.validated_data.get("scan"):
            kwargs["scan"] = store_file(upload)
        previous_scan_id = getattr(self.instance, "scan_id", None)
        certificate: Certificate = super().save(**kwargs)
        delete_file_if_unused(previous_scan_id)
        return certificate
