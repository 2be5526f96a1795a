import uuid
from datetime import date
from typing import ClassVar, Self
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator
from django.db import models
from django.db.models import Q
from django.utils import timezone
from django_scopes import ScopedManager

from core.models import CompanyOwnedModel
from core.roles import Role
from core.validators import validate_phone_number, validate_time_zone

DEFAULT_TIME_ZONE = "Europe/Amsterdam"
EMAIL_UNAVAILABLE_MESSAGE = "This e-mail address cannot be used."


class Language(models.TextChoices):
    DUTCH = "nl"
    ENGLISH = "en"
    GERMAN = "de"


class Rank(models.TextChoices):
    HELMSMAN = "helmsman"
    BOATMAN = "boatman"
    DECKHAND = "deckhand"
    APPRENTICE = "apprentice"
    ENGINEER = "engineer"


class Company(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=100)
    phone = models.CharField(max_length=30, blank=True, validators=[validate_phone_number])
    time_zone = models.CharField(
        max_length=64, default=DEFAULT_TIME_ZONE, validators=[validate_time_zone]
    )
    subscription_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[models.Manager[Self]] = ScopedManager(company="id")

    def __str__(self) -> str:
        return self.name

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def get_today(self) -> date:
        return timezone.localdate(timezone=self.zone_info)


class User(CompanyOwnedModel):
    """A person of a company. Without an e-mail address they can be planned but cannot sign in."""

    # NULL rather than "" keeps people without an address out of the unique constraints.
    email = models.EmailField(null=True, blank=True)  # noqa: DJ001
    name = models.CharField(max_length=100)
    role = models.CharField(max_length=10, choices=Role)
    language = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    phone = models.CharField(max_length=30, blank=True, validators=[validate_phone_number])
    active = models.BooleanField(default=True)
    deactivated_at = models.DateTimeField(null=True, editable=False)
    anonymized_at = models.DateTimeField(null=True, editable=False)
    push_tokens = ArrayField(models.CharField(max_length=500), default=list, blank=True)
    notifications_enabled = models.BooleanField(default=True)
    rank = models.CharField(max_length=12, choices=Rank, null=True)  # noqa: DJ001
    notice_days = models.PositiveSmallIntegerField(default=0, validators=[MaxValueValidator(90)])
    travels_by_air = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["company", "email"],
                name="user_email_unique_in_company",
                violation_error_code="email_unavailable",
                violation_error_message=EMAIL_UNAVAILABLE_MESSAGE,
            ),
            models.UniqueConstraint(
                fields=["email"],
                condition=Q(active=True),
                name="user_email_unique_among_active",
                violation_error_code="email_unavailable",
                violation_error_message=EMAIL_UNAVAILABLE_MESSAGE,
            ),
            models.CheckConstraint(
                condition=Q(active=True, deactivated_at__isnull=True)
                | Q(active=False, deactivated_at__isnull=False),
                name="user_active_matches_deactivated_at",
            ),
        ]
        indexes = [models.Index(fields=["company", "name"], name="user_company_name")]

    @property
    def is_office(self) -> bool:
        return self.role == Role.OFFICE

    @property
    def can_sign_in(self) -> bool:
        return self.active and self.email is not None


class DeviceToken(CompanyOwnedModel):
    """The session of one device. Only the token's hash is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    key_hash = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=100, blank=True)
    last_used_at = models.DateTimeField(default=timezone.now)


class SignInCode(CompanyOwnedModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sign_in_codes")
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)


class PendingInvitation(CompanyOwnedModel):
    """An invitation that the mail server has not accepted yet. It outlasts a lost job."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")


class RateLimitWindow(models.Model):
    """Counts sign-in requests in PostgreSQL, so that the limits hold while Redis is down."""

    key = models.CharField(max_length=64, primary_key=True)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key
