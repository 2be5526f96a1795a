from django.db import models
from django.db.models import F, Q

from accounts.models import User
from core.models import CompanyOwnedModel
from files.models import StoredFile
from planning.models import Assignment


class TicketStatus(models.TextChoices):
    DRAFT = "draft"
    CONFIRMED = "confirmed"


class Extraction(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Ticket(CompanyOwnedModel):
    """One flight. A draft has no flight values yet, and only the office can see it."""

    assignment = models.ForeignKey(Assignment, on_delete=models.CASCADE, related_name="tickets")
    # The passenger, who stays the same when the assignment passes to someone else.
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tickets", db_index=False)
    file = models.ForeignKey(StoredFile, on_delete=models.PROTECT, related_name="+", null=True)
    status = models.CharField(
        max_length=10, choices=TicketStatus, default=TicketStatus.DRAFT, editable=False
    )
    # Shared by the legs that were confirmed together.
    draft_id = models.UUIDField(null=True, editable=False)

    airline = models.CharField(max_length=100, blank=True)
    flight_no = models.CharField(max_length=10, blank=True)
    from_airport = models.CharField(max_length=3, blank=True)
    to_airport = models.CharField(max_length=3, blank=True)
    depart_at = models.DateTimeField(null=True)
    arrive_at = models.DateTimeField(null=True)
    booking_ref = models.CharField(max_length=30, blank=True)
    passenger_name = models.CharField(max_length=200, blank=True)
    # Stored, so that a homebound flight stays one when its assignment is extended.
    is_inbound = models.BooleanField(default=True, editable=False)

    # Read it through `tickets.extraction.get_extraction`, which applies the deadline.
    extraction = models.CharField(
        max_length=10, choices=Extraction, default=Extraction.NONE, editable=False
    )
    extraction_deadline = models.DateTimeField(null=True, editable=False)
    # A `SuggestionPayload`, which lasts until the draft is confirmed or purged.
    suggestion = models.JSONField(null=True, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(status=TicketStatus.DRAFT)
                | Q(depart_at__isnull=False, arrive_at__isnull=False, arrive_at__gt=F("depart_at")),
                name="ticket_confirmed_has_times",
            )
        ]
        indexes = [
            models.Index(fields=["user", "arrive_at"], name="ticket_user_arrival"),
            models.Index(fields=["company", "arrive_at"], name="ticket_company_arrival"),
            models.Index(fields=["company", "assignment"], name="ticket_company_assignment"),
        ]

    @property
    def is_draft(self) -> bool:
        return self.status == TicketStatus.DRAFT
