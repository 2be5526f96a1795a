from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from core.models import CompanyOwnedModel
from core.validators import validate_phone_number


class Vessel(CompanyOwnedModel):
    name = models.CharField(max_length=100)
    registration_no = models.CharField(max_length=30, blank=True)
    phone = models.CharField(max_length=30, blank=True, validators=[validate_phone_number])
    min_crew = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(20)]
    )
    min_captains = models.PositiveSmallIntegerField(
        default=1, validators=[MinValueValidator(1), MaxValueValidator(20)]
    )
    requires_adn = models.BooleanField(default=False)
    bunker_reminder_days = models.PositiveSmallIntegerField(
        default=3, validators=[MinValueValidator(1), MaxValueValidator(30)]
    )
    last_bunker_at = models.DateTimeField(null=True, editable=False)
    # Deleting a vessel archives it, so that past claims and readings stay whole.
    archived = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["company", "name"], name="vessel_company_name")]
