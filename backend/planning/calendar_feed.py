"""A person's assignments and flights as an iCalendar feed behind a secret URL."""

from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.core import signing
from django.db.models import F
from django.utils import timezone, translation
from django.utils.translation import gettext
from icalendar import Calendar, Event

from accounts.models import User
from planning.models import Assignment, CalendarFeed, RoleOnBoard
from planning.reads import queries
from planning.reads.assignment_details import get_crew_change_key
from planning.rules.intervals import DayGrid, get_span

HISTORY_PERIOD = timedelta(days=90)
SIGNING_SALT = "planning.calendar_feed"


def build_feed_url(feed: CalendarFeed) -> str:
    token = signing.Signer(salt=SIGNING_SALT, sep=".").sign(f"{feed.company_id.hex}{feed.id.hex}")
    return f"{settings.PUBLIC_URL}/api/calendars/{token}.ics"


def parse_feed_token(token: str) -> tuple[UUID, UUID]:
    """Return the company id and the feed id. Raises BadSignature."""
    value = signing.Signer(salt=SIGNING_SALT, sep=".").unsign(token)
    return UUID(value[:32]), UUID(value[32:])


def render_calendar(user: User) -> bytes:
    calendar = Calendar(version="2.0", prodid="-//Walboord//Schedule//EN")
    calendar.add("x-wr-calname", f"Walboord · {user.company.name}")
    since = timezone.now() - HISTORY_PERIOD
    with translation.override(user.language):
        for event in _build_assignment_events(user, since) + _build_flight_events(user, since):
            calendar.add_component(event)
    return bytes(calendar.to_ical())


def _build_assignment_events(user: User, since: datetime) -> list[Event]:
    assignments = (
        Assignment.objects.filter(user=user, end__gt=since)
        .annotate(vessel_name=F("vessel__name"))
        .order_by("start")
    )
    if not assignments:
        return []
    time_zone = user.company.zone_info
    span = get_span(assignment.interval for assignment in assignments)
    locations = queries.query_locations(DayGrid.from_interval(span, time_zone)).get_result()
    return [
        Event.new(
            uid=assignment.id,
            stamp=assignment.updated_at,
            start=assignment.start,
            end=assignment.end,
            summary=_format_summary(assignment.role_on_board, assignment.vessel_name),
            location=locations.get(get_crew_change_key(assignment, assignment.start, time_zone))
            or None,
            description=assignment.note or None,
        )
        for assignment in assignments
    ]


def _build_flight_events(user: User, since: datetime) -> list[Event]:
    """The booking reference stays out, because a calendar provider stores the feed."""
    return [
        Event.new(
            uid=ticket.id,
            stamp=ticket.updated_at,
            start=ticket.depart_at,
            end=ticket.arrive_at,
            summary=f"{ticket.flight_no} {ticket.from_airport} → {ticket.to_airport}",
            location=ticket.from_airport,
        )
        for ticket in user.tickets.filter(status="confirmed", arrive_at__gt=since)
    ]


def _format_summary(role_on_board: str, vessel_name: str) -> str:
    values = {"vessel": vessel_name}
    if role_on_board == RoleOnBoard.CAPTAIN:
        return gettext("Captain: %(vessel)s") % values
    return gettext("On board: %(vessel)s") % values
