from typing import Any

from django.utils import timezone
from rest_framework import serializers

from accounts.models import Company, DeviceToken, User
from accounts.sign_in import CODE_LENGTH
from core.serializers import RECORD_FIELDS, RecordSerializer

MAX_PUSH_TOKENS = 20
MAX_PUSH_TOKEN_LENGTH = 500


class NormalizedEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class CompanySerializer(serializers.ModelSerializer[Company]):
    class Meta:
        model = Company
        fields = ["id", "name", "phone", "time_zone", "subscription_active", "created_at"]
        read_only_fields = ["subscription_active"]


class UserSerializer(RecordSerializer[User]):
    email = NormalizedEmailField(required=False, allow_null=True, allow_blank=True)

    class Meta:
        model = User
        fields = [
            *RECORD_FIELDS,
            "name",
            "email",
            "role",
            "language",
            "phone",
            "rank",
            "notice_days",
            "travels_by_air",
            "active",
            "deactivated_at",
            "anonymized_at",
        ]
        # PostgreSQL checks uniqueness, because a clash may lie in another company.
        validators: list[Any] = []

    def validate_email(self, email: str | None) -> str | None:
        return email or None

    def validate_active(self, active: bool) -> bool:
        if self.instance is None and not active:
            raise serializers.ValidationError("A new person must be active.")
        return active


class ProfileSerializer(serializers.ModelSerializer[User]):
    """The signed-in user."""

    company_id = serializers.UUIDField(read_only=True)
    company = CompanySerializer(read_only=True)
    email = serializers.EmailField(read_only=True)
    has_assignments = serializers.SerializerMethodField()
    push_tokens = serializers.ListField(
        child=serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH),
        max_length=MAX_PUSH_TOKENS,
        required=False,
    )

    class Meta:
        model = User
        fields = [
            "id",
            "company_id",
            "company",
            "name",
            "email",
            "role",
            "active",
            "language",
            "phone",
            "notifications_enabled",
            "push_tokens",
            "has_assignments",
        ]
        read_only_fields = ["name", "role", "active"]
        validators: list[Any] = []

    def get_has_assignments(self, user: User) -> bool:
        """Whether the user has a current or future assignment."""
        return user.assignments.filter(end__gt=timezone.now()).exists()


class RequestCodeSerializer(serializers.Serializer[None]):
    email = NormalizedEmailField()


class SignOutSerializer(serializers.Serializer[None]):
    push_token = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, required=False)


class VerifyCodeSerializer(RequestCodeSerializer):
    code = serializers.CharField(max_length=30)
    device_name = serializers.CharField(max_length=100, allow_blank=True, default="")

    def validate_code(self, code: str) -> str:
        digits = "".join(code.replace("-", " ").split())
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            raise serializers.ValidationError(
                f"The code has {CODE_LENGTH} digits.", code="code_incorrect"
            )
        return digits


class SessionSerializer(serializers.Serializer[dict[str, Any]]):
    token = serializers.CharField()
    user = ProfileSerializer()


class DeviceSerializer(serializers.ModelSerializer[DeviceToken]):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = DeviceToken
        fields = ["id", "device_name", "created_at", "last_used_at", "is_current"]

    def get_is_current(self, token: DeviceToken) -> bool:
        return bool(token == self.context["request"].auth)
