from datetime import tzinfo

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, RangeOperators
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import F, Func, Q

from accounts.models import User
from core.models import CompanyOwnedModel
from fleet.models import Vessel
from planning.rules.intervals import Interval, get_date_interval


class RoleOnBoard(models.TextChoices):
    CAPTAIN = "captain"
    CREW = "crew"


class Assignment(CompanyOwnedModel):
    """Write these through `planning.services.assignments.save_assignments` only."""

    vessel = models.ForeignKey(
        Vessel, on_delete=models.CASCADE, related_name="assignments", db_index=False
    )
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="assignments", db_index=False
    )
    role_on_board = models.CharField(max_length=10, choices=RoleOnBoard)
    start = models.DateTimeField()
    end = models.DateTimeField()
    note = models.TextField(max_length=2000, blank=True)
    # Shared by the assignments that one rotation created.
    rotation_id = models.UUIDField(null=True, editable=False)
    acknowledged_at = models.DateTimeField(null=True, editable=False)
    dismissed_warnings = ArrayField(models.CharField(max_length=30), default=list, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(end__gt=F("start")), name="assignment_end_after_start"
            ),
            ExclusionConstraint(
                name="assignment_no_overlap",
                expressions=[
                    ("user", RangeOperators.EQUAL),
                    (
                        Func(
                            "start", "end", function="TSTZRANGE", output_field=DateTimeRangeField()
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                # Checked at the end of a statement, so that one UPDATE can move a whole rotation.
                deferrable=models.Deferrable.IMMEDIATE,
                violation_error_code="assignment_overlap",
                violation_error_message="The user has another assignment in this period.",
            ),
        ]
        # Reads filter on `end > x AND start < y`, so these keep history out of the scan.
        indexes = [
            models.Index(fields=["company", "end", "start"], name="assignment_company_end"),
            models.Index(fields=["vessel", "company", "end"], name="assignment_vessel_end"),
            models.Index(fields=["user", "company", "end"], name="assignment_user_end"),
            models.Index(fields=["company", "start"], name="assignment_company_start"),
            models.Index(fields=["rotation_id"], name="assignment_rotation"),
        ]

    @property
    def interval(self) -> Interval:
        return Interval(self.start.timestamp(), self.end.timestamp())


class CrewChangeLocation(CompanyOwnedModel):
    """Where everyone who boards or leaves `vessel` on `date` does so."""

    vessel = models.ForeignKey(Vessel, on_delete=models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()
    location = models.CharField(max_length=200)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["vessel", "date"], name="crew_change_location_unique")
        ]
        indexes = [models.Index(fields=["company", "date"], name="crew_change_location_date")]


class DatePeriod(CompanyOwnedModel):
    """Whole days in the company's time zone, including `end_date`."""

    start_date = models.DateField()
    end_date = models.DateField()

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                condition=Q(end_date__gte=F("start_date")), name="%(class)s_dates_ordered"
            )
        ]
        indexes = [models.Index(fields=["company", "end_date"], name="%(class)s_end")]

    def get_interval(self, time_zone: tzinfo) -> Interval:
        return get_date_interval(self.start_date, self.end_date, time_zone)


class OutOfServicePeriod(DatePeriod):
    vessel = models.ForeignKey(
        Vessel, on_delete=models.CASCADE, related_name="out_of_service_periods"
    )
    note = models.CharField(max_length=200, blank=True)


class AbsenceKind(models.TextChoices):
    LEAVE = "leave"
    SICK = "sick"
    TRAINING = "training"


class AbsenceStatus(models.TextChoices):
    REQUESTED = "requested"
    APPROVED = "approved"
    DECLINED = "declined"


class Absence(DatePeriod):
    """It has no free-text field, so that no medical detail can be stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="absences")
    kind = models.CharField(max_length=10, choices=AbsenceKind)
    status = models.CharField(max_length=10, choices=AbsenceStatus)


class CertificateKind(models.TextChoices):
    QUALIFICATION = "qualification"
    MEDICAL = "medical"
    ADN = "adn"
    RADAR = "radar"
    OTHER = "other"


class Certificate(CompanyOwnedModel):
    """Of a person's certificates with the same `kind` and `name`, the last to expire counts."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="certificates")
    kind = models.CharField(max_length=15, choices=CertificateKind)
    # Set only for the kind "other".
    name = models.CharField(max_length=100, blank=True)
    expires_on = models.DateField()
    scan = models.ForeignKey(
        "files.StoredFile", on_delete=models.PROTECT, null=True, related_name="certificates"
    )

    class Meta:
        indexes = [models.Index(fields=["company", "expires_on"], name="certificate_expiry")]


class CalendarFeed(CompanyOwnedModel):
    """Exists while the user's feed is enabled. Its URL holds the signed id."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="calendar_feed")


class GapFillStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    APPLIED = "applied"
    CANCELLED = "cancelled"
    FAILED = "failed"
    # No worker took the job in time.
    UNAVAILABLE = "unavailable"


class GapFill(CompanyOwnedModel):
    """One run of the gap solver, for `vessel` or the fleet. It is purged after a day."""

    vessel = models.ForeignKey(Vessel, on_delete=models.CASCADE, related_name="+", null=True)
    status = models.CharField(max_length=12, choices=GapFillStatus, default=GapFillStatus.QUEUED)
    time_limit_seconds = models.PositiveSmallIntegerField()
    started_at = models.DateTimeField(null=True)
    # The share of the vacant time that the best plan so far covers.
    covered_share = models.FloatField(default=0)
    # A `planning.gap_filling.results.StoredResult`. It names people by id only.
    result = models.JSONField(null=True, encoder=DjangoJSONEncoder)
