from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from core.models import CompanyOwnedModel
from fleet.models import Vessel

MAX_LEVEL_LITRES = 2_000_000
MAX_COUNTER_READING = 999_999_999


class BunkerReading(CompanyOwnedModel):
    vessel = models.ForeignKey(
        Vessel, on_delete=models.CASCADE, related_name="bunker_readings", db_index=False
    )
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="bunker_readings")
    level_litres = models.PositiveIntegerField()
    counter_reading = models.PositiveIntegerField(null=True)
    taken_at = models.DateTimeField(default=timezone.now)
    # Only reported back: `core.idempotency` is what keeps a retry from storing a second reading.
    client_id = models.CharField(max_length=100, blank=True, db_default="")
    # Whether the vessel already had a later reading when this one was entered.
    is_back_dated = models.BooleanField(default=False, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(level_litres__lte=MAX_LEVEL_LITRES), name="bunker_level_in_range"
            )
        ]
        indexes = [
            models.Index(fields=["vessel", "company", "taken_at"], name="bunker_vessel_taken_at"),
            models.Index(fields=["company", "taken_at"], name="bunker_company_taken_at"),
        ]
