"""The agenda of who leaves and who boards."""

from datetime import date, datetime
from typing import TypedDict

from core.compiled_queries import prefetch_results
from core.rendering import RowPayload
from planning.models import RoleOnBoard
from planning.reads import queries
from planning.reads.flights import PlanFlights, TicketMark, TicketSummary
from planning.reads.plan import Plan
from planning.reads.rows import to_datetime, to_role_on_board
from planning.rules.crew_changes import AssignmentRow, group_crew_changes, pair_reliefs
from planning.rules.intervals import Timestamp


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


class CrewChangePayload(TypedDict):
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
    with prefetch_results(location_query, plan.people_query, *flight_queries):
        changes = group_crew_changes(
            (row for row in plan.assignments if row.vessel_id in vessel_names),
            plan.window.interval,
            plan.window.time_zone,
        )
    locations = location_query.get_result()
    ranks = {person.id: person.rank for person in plan.people.values()}

    payloads: list[CrewChangePayload] = []
    for key, change in changes.items():
        reliefs = pair_reliefs(change, ranks)
        predecessors = {joiner: leaver for leaver, joiner in reliefs.items()}
        payloads.append(
            {
                "vessel_id": key.vessel_id,
                "vessel_name": vessel_names[key.vessel_id],
                "date": key.date,
                "location": locations.get(key, ""),
                "joiners": [
                    _describe_participant(plan, flights, row, row.start, predecessors.get(row))
                    for row in change.joiners
                ],
                "leavers": [
                    _describe_participant(plan, flights, row, row.end, reliefs.get(row))
                    for row in change.leavers
                ],
            }
        )
    return sorted(payloads, key=lambda payload: (payload["date"], payload["vessel_name"]))


def _describe_participant(
    plan: Plan,
    flights: PlanFlights | None,
    row: AssignmentRow,
    time: Timestamp,
    counterpart: AssignmentRow | None,
) -> CrewChangeParticipantPayload:
    person = plan.people[row.user_id]
    tickets = flights.summarize_journey(row, time == row.start) if flights else TicketSummary()
    return CrewChangeParticipantPayload(
        ticket_mark=tickets.mark,
        flight_no=tickets.flight_no,
        assignment_id=row.id,
        user_id=person.id,
        user_name=person.name,
        phone=person.phone,
        role_on_board=to_role_on_board(row.is_captain),
        time=to_datetime(time),
        travels_by_air=person.travels_by_air,
        is_acknowledged=row.is_acknowledged,
        awaits_acknowledgement=person.has_email and not row.is_acknowledged,
        counterpart_name=plan.people[counterpart.user_id].name if counterpart else None,
        has_no_relief=time == row.end and counterpart is None and _leaves_gap(plan, row),
    )


def _leaves_gap(plan: Plan, leaver: AssignmentRow) -> bool:
    return any(gap.start == leaver.end for gap in plan.gaps[leaver.vessel_id])
