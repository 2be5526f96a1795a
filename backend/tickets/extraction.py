"""The states of a read. A killed or absent worker cannot report, so a deadline decides failure."""

import logging
from datetime import timedelta

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.module_loading import import_string

from core.tenancy import company_scope
from files.inspection import InvalidFileError
from tickets.models import Extraction, Ticket, TicketStatus
from tickets.reader.interface import TicketReader
from tickets.suggestions import SuggestionPayload, build_suggestion

logger = logging.getLogger(__name__)

EXTRACTION_TIMEOUT = timedelta(seconds=60)


def get_extraction(ticket: Ticket) -> Extraction:
    deadline = ticket.extraction_deadline
    if ticket.extraction == Extraction.PENDING and deadline and deadline <= timezone.now():
        return Extraction.FAILED
    return Extraction(ticket.extraction)


def run_extraction(company_id: str, ticket_id: str) -> None:
    """Read in one company scope, run the reader outside any, and write in another."""
    with company_scope(company_id):
        pending = _filter_pending(ticket_id).select_related("file", "assignment__user")
        ticket = pending.first()
    if ticket is None:
        return

    suggestion = None
    try:
        suggestion = _read_suggestion(ticket)
    except InvalidFileError as error:
        logger.warning("The reader refused the file of ticket %s: %s", ticket_id, error.code)
    finally:
        with company_scope(company_id):
            # The deadline identifies the attempt, so a late result cannot end a newer one.
            _filter_pending(ticket_id).filter(
                extraction_deadline=ticket.extraction_deadline
            ).update(
                extraction=Extraction.DONE if suggestion else Extraction.FAILED,
                suggestion=suggestion,
            )


def _filter_pending(ticket_id: str) -> QuerySet[Ticket]:
    return Ticket.objects.filter(
        id=ticket_id,
        status=TicketStatus.DRAFT,
        extraction=Extraction.PENDING,
        extraction_deadline__gt=timezone.now(),
    )


def _read_suggestion(ticket: Ticket) -> SuggestionPayload | None:
    """Return None for a file without a flight."""
    assert ticket.file is not None
    assignment = ticket.assignment
    midpoint = assignment.start + (assignment.end - assignment.start) / 2
    reader: TicketReader = import_string(settings.TICKET_READER)()
    with ticket.file.original.open("rb") as file:
        reading = reader.read(file, midpoint.date())
    return build_suggestion(reading, assignment) if reading.legs else None
