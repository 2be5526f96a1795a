from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import Any

from django.utils import timezone

from accounts.models import Company, User
from core.errors import ConflictError
from core.history import record_changes
from core.job_queue import enqueue_after_commit
from core.live import Audience, publish_changes, publish_event
from core.models import ChangeAction
from notifications.messages import Message
from notifications.services import notify_users
from planning.models import Assignment
from planning.rules.flights import is_inbound_flight
from tickets.airports import get_city, to_airport_time
from tickets.extraction import EXTRACTION_TIMEOUT, get_extraction
from tickets.jobs import extract_ticket
from tickets.models import Extraction, Ticket, TicketStatus

RESOURCE = "tickets"
DRAFT_LIFETIME = timedelta(days=1)

FlightValues = Mapping[str, Any]


def start_extraction(ticket: Ticket) -> None:
    """Queue a read unless one is in progress or done. The caller holds the row lock."""
    if not ticket.is_draft:
        raise _build_confirmed_error()
    if ticket.file_id is None:
        raise ConflictError("ticket_has_no_file", "The ticket has no file to read.")
    if get_extraction(ticket) in (Extraction.PENDING, Extraction.DONE):
        return
    ticket.extraction = Extraction.PENDING
    ticket.extraction_deadline = timezone.now() + EXTRACTION_TIMEOUT
    ticket.save(update_fields=["extraction", "extraction_deadline"])
    enqueue_after_commit(extract_ticket, str(ticket.company_id), str(ticket.id), queue="compute")


def confirm_draft(actor: User, draft: Ticket, legs: Sequence[FlightValues]) -> list[Ticket]:
    """Save one ticket a leg, the earliest in the draft's own row, and notify once.

    The caller holds the row lock. A repeat with the same `legs` returns the same tickets.
    """
    legs = sorted(legs, key=lambda leg: leg["depart_at"])
    if not draft.is_draft:
        return _get_confirmed_legs(draft, legs)

    extraction = get_extraction(draft)
    shared_values = {
        "status": TicketStatus.CONFIRMED,
        "draft_id": draft.id,
        "extraction": Extraction.NONE if extraction == Extraction.PENDING else extraction,
        "suggestion": None,
    }
    further_tickets = [
        Ticket(assignment=draft.assignment, user=draft.user, file=draft.file) for _ in legs[1:]
    ]
    tickets = [draft, *further_tickets]
    for ticket, leg in zip(tickets, legs, strict=True):
        _save_values(ticket, {**leg, **shared_values})
    _report_changes(actor, tickets, ChangeAction.CREATED)
    _notify_passenger(draft, Message.NEW_TICKET)
    return tickets


def update_ticket(ticket: Ticket, values: FlightValues) -> None:
    _save_values(ticket, values)
    _notify_passenger(ticket, Message.TICKET_CHANGED)


def withdraw_tickets(actor: User, tickets: Sequence[Ticket]) -> None:
    """Delete `tickets`. A passenger gets one notification for the legs of one confirmation."""
    confirmed = [ticket for ticket in tickets if not ticket.is_draft]
    _report_changes(actor, confirmed, ChangeAction.DELETED)
    for ticket in {item.draft_id: item for item in reversed(confirmed)}.values():
        _notify_passenger(ticket, Message.TICKET_CANCELLED)
    Ticket.objects.filter(id__in=[ticket.id for ticket in tickets]).delete()


def withdraw_assignment_tickets(
    actor: User, assignments: Sequence[Assignment], **kwargs: Any
) -> None:
    tickets = Ticket.objects.filter(assignment__in=assignments).order_by("depart_at")
    withdraw_tickets(actor, list(tickets))


def move_homebound_tickets(assignment: Assignment, remainder: Assignment, **kwargs: Any) -> None:
    """Attach the flights home to `remainder`, whose end they were booked for."""
    tickets = assignment.tickets.filter(is_inbound=False, depart_at__gte=remainder.start)
    if tickets.update(assignment=remainder):
        audience = Audience.for_office_and_users(remainder.company_id, [remainder.user_id])
        publish_event(RESOURCE, None, audience)


def purge_drafts(company: Company) -> None:
    cutoff = timezone.now() - DRAFT_LIFETIME
    drafts = Ticket.objects.filter(status=TicketStatus.DRAFT, created_at__lt=cutoff)
    # The lock keeps a draft that is being confirmed out of the result.
    drafts.filter(id__in=list(drafts.select_for_update().values_list("id", flat=True))).delete()


def _get_confirmed_legs(first: Ticket, legs: Sequence[FlightValues]) -> list[Ticket]:
    tickets = list(
        Ticket.objects.filter(assignment_id=first.assignment_id, draft_id=first.id).order_by(
            "depart_at", "created_at"
        )
    )
    is_repeat = len(tickets) == len(legs) and all(
        getattr(ticket, name) == value
        for ticket, leg in zip(tickets, legs, strict=True)
        for name, value in leg.items()
    )
    if not is_repeat:
        raise _build_confirmed_error()
    return tickets


def _build_confirmed_error() -> ConflictError:
    return ConflictError("ticket_is_confirmed", "The ticket is already confirmed.")


def _save_values(ticket: Ticket, values: FlightValues) -> None:
    depart_at = values.get("depart_at", ticket.depart_at)
    if depart_at != ticket.depart_at:
        ticket.is_inbound = is_inbound_flight(depart_at.timestamp(), ticket.assignment.interval)
    ticket.set_values(values)
    ticket.save()


def _report_changes(actor: User, tickets: Sequence[Ticket], action: ChangeAction) -> None:
    if not tickets:
        return
    record_changes(actor, RESOURCE, tickets, action)
    publish_changes(RESOURCE, tickets, {ticket.user_id for ticket in tickets})


def _notify_passenger(ticket: Ticket, message: Message) -> None:
    assert ticket.depart_at is not None
    params = {
        "flight": ticket.flight_no,
        "origin": get_city(ticket.from_airport) or ticket.from_airport,
        "destination": get_city(ticket.to_airport) or ticket.to_airport,
        "departure": to_airport_time(ticket.depart_at, ticket.from_airport),
    }
    notify_users([ticket.user_id], message, ticket.id, params)
