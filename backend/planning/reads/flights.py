"""The tickets of the assignments in a window, as the plan shows them."""

from collections import defaultdict
from enum import StrEnum
from operator import attrgetter
from typing import TypedDict

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F

from planning.models import Assignment
from planning.reads.plan import Plan
from planning.reads.rows import Epoch, InArray, Text, to_datetime
from planning.rules.crew_changes import AssignmentRow
from planning.rules.flights import Flight, FlightWarning, list_flight_warnings


class TicketMark(StrEnum):
    ATTACHED = "attached"
    WARNING = "warning"
    MISSING = "missing"


class TicketSummaryPayload(TypedDict):
    ticket_mark: TicketMark | None
    flight_no: str | None


class TicketWarningPayload(TypedDict):
    assignment_id: str
    user_name: str
    flight_no: str
    code: FlightWarning


NO_TICKET_SUMMARY: TicketSummaryPayload = {"ticket_mark": None, "flight_no": None}


class PlanFlights:
    """Loads the confirmed flights of the assignments of `plan` in one query."""

    def __init__(self, plan: Plan) -> None:
        self._plan = plan
        self._flights: dict[str, list[Flight]] = defaultdict(list)
        window = plan.window.interval
        assignment_ids = Assignment.objects.filter(
            end__gte=to_datetime(window.start),
            start__lt=to_datetime(window.end),
            **plan.vessel_filters,
        ).values("id")
        rows = Assignment.objects.filter(
            InArray(F("tickets__assignment_id"), ArraySubquery(assignment_ids)),
            tickets__status="confirmed",
        ).values_list(
            Text("id"),
            Text("tickets__user_id"),
            "tickets__passenger_name",
            "tickets__is_inbound",
            Epoch("tickets__depart_at"),
            Epoch("tickets__arrive_at"),
            "tickets__flight_no",
        )
        for assignment_id, *values in rows:
            self._flights[assignment_id].append(Flight._make(values))
        for flights in self._flights.values():
            flights.sort(key=attrgetter("depart_at"))

    def get_mark(self, row: AssignmentRow) -> TicketMark | None:
        return self._get_mark(row, self._flights.get(row.id, []))

    def summarize_journey(self, row: AssignmentRow, is_inbound: bool) -> TicketSummaryPayload:
        """Describe one direction by the leg nearest to the vessel."""
        flights = [item for item in self._flights.get(row.id, []) if item.is_inbound == is_inbound]
        mark = self._get_mark(row, flights)
        own_numbers = [item.flight_no for item in flights if item.user_id == row.user_id]
        if mark is None and self._plan.people[row.user_id].travels_by_air:
            mark = TicketMark.MISSING
        flight_no = own_numbers[-1 if is_inbound else 0] if own_numbers else None
        return {"ticket_mark": mark, "flight_no": flight_no}

    def list_warnings(self) -> list[TicketWarningPayload]:
        return [
            {
                "assignment_id": row.id,
                "user_name": self._plan.people[row.user_id].name,
                "flight_no": flight.flight_no,
                "code": code,
            }
            for row in self._plan.assignments
            for flight in self._flights.get(row.id, [])
            for code in self._list_open_warnings(row, flight)
        ]

    def _get_mark(self, row: AssignmentRow, flights: list[Flight]) -> TicketMark | None:
        if not flights:
            return None
        if any(self._list_open_warnings(row, flight) for flight in flights):
            return TicketMark.WARNING
        has_own_flight = any(flight.user_id == row.user_id for flight in flights)
        return TicketMark.ATTACHED if has_own_flight else None

    def _list_open_warnings(self, row: AssignmentRow, flight: Flight) -> list[FlightWarning]:
        """A flight that has landed needs no action."""
        if flight.arrive_at < self._plan.now:
            return []
        user_name = self._plan.people[row.user_id].name
        return list_flight_warnings(flight, row.interval, row.user_id, user_name)
