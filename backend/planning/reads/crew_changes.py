"""The agenda of who leaves and who boards."""

from collections.abc import Iterable
from datetime import date, datetime
from operator import attrgetter
from typing import TypedDict

from core.compiled_queries import prefetch_results
from core.rendering import RowPayload
from planning.models import RoleOnBoard
from planning.reads import queries
from planning.reads.flights import PlanFlights, TicketMark
from planning.reads.plan import Plan
from planning.reads.rows import to_datetime, to_role_on_board
from planning.rules.crew_changes import AssignmentRow, CrewChange, group_crew_changes, pair_reliefs


class CrewChangeParticipantPayload(RowPayload):
    ticket_mark: TicketMark | None
    flight_no: str | None
    assignment_id: str
    user_id: str
    user_name: str
    phone: str
    role_on_board: RoleOnBoard
    time: datetime
    travels_by_air: bool
    is_acknowledged: bool
    # False for a person without an e-mail address, who cannot sign in to acknowledge.
    awaits_acknowledgement: bool
    # The person whom a joiner relieves, or who relieves a leaver.
    counterpart_name: str | None
    has_no_relief: bool


class CrewChangePayload(RowPayload):
    vessel_id: str
    vessel_name: str
    date: date
    location: str
    joiners: list[CrewChangeParticipantPayload]
    leavers: list[CrewChangeParticipantPayload]


class CrewChangeListPayload(TypedDict):
    results: list[CrewChangePayload]


def list_crew_changes(plan: Plan, flights: PlanFlights | None) -> list[CrewChangePayload]:
    """Return the crew changes within the window of `plan`, by date and vessel name.

    Pass `flights` only for the office.
    """
    vessel_names = {vessel.id: vessel.name for vessel in plan.vessels}
    location_query = queries.query_locations(plan.window, **plan.vessel_filters)
    flight_queries = [flights.query] if flights else []
    with prefetch_results(location_query, *flight_queries):
        changes = group_crew_changes(
            (row for row in plan.assignments if row.vessel_id in vessel_names),
            plan.window.interval,
            plan.window.time_zone,
        )
        predecessors, successors = _get_counterpart_names(plan, changes.values())
        unpaired_leavers = [
            row for change in changes.values() for row in change.leavers if row.id not in successors
        ]
        unrelieved_ids = _find_ids_leaving_gap(plan, unpaired_leavers)
    locations = location_query.get_result()

    def describe_participant(row: AssignmentRow, is_joiner: bool) -> CrewChangeParticipantPayload:
        person = plan.people[row.user_id]
        mark, flight_no = flights.summarize_journey(row, is_joiner) if flights else (None, None)
        return CrewChangeParticipantPayload(
            ticket_mark=mark,
            flight_no=flight_no,
            assignment_id=row.id,
            user_id=person.id,
            user_name=person.name,
            phone=person.phone,
            role_on_board=to_role_on_board(row.is_captain),
            time=to_datetime(row.start if is_joiner else row.end),
            travels_by_air=person.travels_by_air,
            is_acknowledged=row.is_acknowledged,
            awaits_acknowledgement=person.has_email and not row.is_acknowledged,
            counterpart_name=(predecessors if is_joiner else successors).get(row.id),
            has_no_relief=not is_joiner and row.id in unrelieved_ids,
        )

    payloads = [
        CrewChangePayload(
            vessel_id=key.vessel_id,
            vessel_name=vessel_names[key.vessel_id],
            date=key.date,
            location=locations.get(key, ""),
            joiners=[describe_participant(row, is_joiner=True) for row in change.joiners],
            leavers=[describe_participant(row, is_joiner=False) for row in change.leavers],
        )
        for key, change in changes.items()
    ]
    return sorted(payloads, key=attrgetter("date", "vessel_name", "vessel_id"))


def _get_counterpart_names(
    plan: Plan, changes: Iterable[CrewChange[AssignmentRow]]
) -> tuple[dict[str, str], dict[str, str]]:
    """Return the names of the predecessors and of the successors, by assignment id."""
    ranks = {person.id: person.rank for person in plan.people.values()}
    predecessors, successors = {}, {}
    for change in changes:
        for leaver, joiner in pair_reliefs(change, ranks):
            predecessors[joiner.id] = plan.people[leaver.user_id].name
            successors[leaver.id] = plan.people[joiner.user_id].name
    return predecessors, successors


def _find_ids_leaving_gap(plan: Plan, leavers: list[AssignmentRow]) -> set[str]:
    gap_starts = {
        vessel_id: {gap.start for gap in plan.list_gaps(vessel_id)}
        for vessel_id in {row.vessel_id for row in leavers}
    }
    return {row.id for row in leavers if row.end in gap_starts[row.vessel_id]}
