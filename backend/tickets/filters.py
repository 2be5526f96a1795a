from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from planning.models import Assignment
from planning.services.rotations import list_following
from tickets.models import Ticket, TicketStatus

# A delayed flight's ticket is still needed after its planned arrival.
DELAY_MARGIN = timedelta(days=1)


class TicketFilter(filters.FilterSet):  # type: ignore[misc]
    user_id = filters.UUIDFilter()
    assignment_id = filters.UUIDFilter()
    vessel_id = filters.UUIDFilter("assignment__vessel_id")
    status = filters.ChoiceFilter(choices=TicketStatus.choices, help_text="Confirmed by default.")
    from_assignment_id = filters.UUIDFilter(
        method="filter_following",
        help_text="This assignment and the person's later ones of its rotation.",
    )
    is_upcoming = filters.BooleanFilter(
        method="filter_upcoming", help_text="Until a day after the arrival."
    )

    def filter_following(
        self, tickets: QuerySet[Ticket], name: str, assignment_id: UUID
    ) -> QuerySet[Ticket]:
        first = Assignment.objects.filter(id=assignment_id).first()
        return tickets.filter(assignment__in=list_following(first) if first else [])

    def filter_upcoming(
        self, tickets: QuerySet[Ticket], name: str, is_upcoming: bool
    ) -> QuerySet[Ticket]:
        lookup = "arrive_at__gt" if is_upcoming else "arrive_at__lte"
        return tickets.filter(**{lookup: timezone.now() - DELAY_MARGIN})
