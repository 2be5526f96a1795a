"""The tickets of the assignments in a window, as the plan shows them."""

from enum import StrEnum
from functools import cached_property
from typing import TypedDict

from planning.reads import queries
from planning.reads.plan import Plan
from planning.rules.crew_changes import AssignmentRow
from planning.rules.flights import Flight, FlightWarning, list_flight_warnings


class TicketMark(StrEnum):
    ATTACHED = "attached"
    WARNING = "warning"
    MISSING = "missing"


class TicketWarningPayload(TypedDict):
    assignment_id: str
    user_name: str
    flight_no: str
    code: FlightWarning


class PlanFlights:
    def __init__(self, plan: Plan) -> None:
        self._plan = plan
        self.query = queries.query_flights(plan.window.interval, **plan.vessel_filters)

    def get_marks(self) -> dict[str, TicketMark | None]:
        """Return the mark of each assignment that has flights, by id."""
        return {
            row.id: self._get_mark(row, self._flights[row.id])
            for row in self._plan.assignments
            if row.id in self._flights
        }

    def summarize_journey(
        self, row: AssignmentRow, is_inbound: bool
    ) -> tuple[TicketMark | None, str | None]:
        """Return the mark of one direction, and the number of the flight nearest to the vessel."""
        mark = flight_no = None
        if row.id in self._flights:
            flights = [item for item in self._flights[row.id] if item.is_inbound == is_inbound]
            mark = self._get_mark(row, flights)
            if own_numbers := [item.flight_no for item in flights if item.user_id == row.user_id]:
                flight_no = own_numbers[-1 if is_inbound else 0]
        if mark is None and self._plan.people[row.user_id].travels_by_air:
            mark = TicketMark.MISSING
        return mark, flight_no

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

    @cached_property
    def _flights(self) -> dict[str, list[Flight]]:
        return self.query.get_result()

    def _get_mark(self, row: AssignmentRow, flights: list[Flight]) -> TicketMark | None:
        mark = None
        for flight in flights:
            if self._list_open_warnings(row, flight):
                return TicketMark.WARNING
            if flight.user_id == row.user_id:
                mark = TicketMark.ATTACHED
        return mark

    def _list_open_warnings(self, row: AssignmentRow, flight: Flight) -> list[FlightWarning]:
        """A flight that has landed needs no action."""
        if flight.arrive_at < self._plan.now:
            return []
        user_name = self._plan.people[row.user_id].name
        return list_flight_warnings(flight, row.interval, row.user_id, user_name)
