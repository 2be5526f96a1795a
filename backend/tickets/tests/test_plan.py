"""Tickets in relation to their assignments."""

from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from planning.rules.flights import is_same_person
from planning.tests.support import (
    create_assignment,
    list_messages,
    on_first_of_may,
    to_date,
    to_iso,
    to_time,
)
from tests.support import create_client
from tickets.models import Ticket
from tickets.tests.factories import DraftFactory, TicketFactory

pytestmark = on_first_of_may


def edit_assignment(client, assignment, **values):
    assert client.patch(f"/api/assignments/{assignment.id}", values).status_code == 200


def get_warnings(client, ticket):
    return client.get(f"/api/tickets/{ticket.id}").json()["warnings"]


def get_plan(client, vessel):
    return client.get(f"/api/vessels/{vessel.id}/plan").json()


def list_marks(crew_changes):
    return [
        (participant["ticketMark"], participant["flightNo"])
        for change in crew_changes
        for participant in change["joiners"] + change["leavers"]
    ]


@pytest.mark.parametrize(
    ("printed_name", "user_name", "expected"),
    [
        ("POPESCU/ION MR", "Ion Popescu", True),
        ("DEWIT/PIETERMR", "Pieter de Wit", True),
        ("P. de Wit", "Pieter de Wit", True),
        ("MUELLER/JUERGEN", "Jürgen Müller", True),
        ("Lukasz Jan Kowalski", "Łukasz Kowalski", True),
        ("Andrei Popescu", "Ion Popescu", False),
        ("Ion Marin", "Ion Popescu", False),
    ],
)
def test_names_are_compared_as_airlines_print_them(printed_name, user_name, expected):
    assert is_same_person(printed_name, user_name) is expected


def test_check_warns_before_anything_is_saved(office_client, assignment):
    flight = {"passengerName": "Ana Marin", "departAt": to_iso(10, 10), "arriveAt": to_iso(10, 13)}

    response = office_client.post("/api/tickets/check", {"assignmentId": assignment.id, **flight})

    assert response.json() == {"warnings": ["passenger_differs", "lands_after_boarding"]}


def test_earlier_boarding_flags_the_ticket_on_the_plan(office_client, vessel, assignment, ticket):
    assert get_plan(office_client, vessel)["assignments"][0]["ticketMark"] == "attached"

    edit_assignment(office_client, assignment, start=to_iso(9))

    plan = get_plan(office_client, vessel)
    assert get_warnings(office_client, ticket) == ["lands_after_boarding"]
    assert plan["assignments"][0]["ticketMark"] == "warning"
    assert [warning["code"] for warning in plan["ticketWarnings"]] == ["lands_after_boarding"]


def test_homebound_flight_is_flagged_after_a_long_extension(office_client, assignment):
    ticket = TicketFactory(assignment=assignment, depart_at=to_time(24, 18), is_inbound=False)
    assert get_warnings(office_client, ticket) == []

    edit_assignment(office_client, assignment, end=to_iso(60))

    assert get_warnings(office_client, ticket) == ["departs_before_end"]


def test_ticket_never_passes_to_a_replacement(
    office_client, crew_client, captain, assignment, ticket
):
    edit_assignment(office_client, assignment, userId=captain.id)

    assert create_client(captain).get(f"/api/tickets/{ticket.id}").status_code == 404
    assert crew_client.get(f"/api/tickets/{ticket.id}").status_code == 200
    assert get_warnings(office_client, ticket) == ["reassigned"]


@pytest.mark.parametrize(("travels_by_air", "expected_mark"), [(True, "missing"), (False, None)])
def test_ticket_is_missing_only_for_a_person_who_flies(
    office_client, vessel, crew, assignment, ticket, travels_by_air, expected_mark
):
    crew.travels_by_air = travels_by_air
    crew.save()
    DraftFactory(assignment=assignment, is_inbound=False)

    marks = list_marks(get_plan(office_client, vessel)["crewChanges"])

    assert marks == [("attached", "KL1372"), (expected_mark, None)]


def test_captain_sees_no_flights_of_others(captain_client, captain, vessel, ticket):
    create_assignment(vessel, captain, 0, 200)

    crew_changes = captain_client.get("/api/crew-changes").json()["results"]

    assert set(list_marks(crew_changes)) == {(None, None)}


def test_deleting_an_assignment_withdraws_its_tickets(office_client, assignment, ticket, crew):
    office_client.delete(f"/api/assignments/{assignment.id}")

    assert not Ticket.objects.exists()
    assert sorted(list_messages(crew)) == ["assignment_cancelled", "ticket_cancelled"]


def test_tickets_of_the_rest_of_a_rotation_can_be_listed(office_client, vessel, crew):
    rotation_id = uuid4()
    turns = [
        create_assignment(vessel, crew, day, day + 7, rotation_id=rotation_id)
        for day in (2, 16, 30)
    ]
    ticket_ids = [str(TicketFactory(assignment=turn).id) for turn in turns]

    response = office_client.get("/api/tickets", {"fromAssignmentId": turns[1].id})

    assert [item["id"] for item in response.json()["results"]] == ticket_ids[1:]


def test_calendar_feed_has_the_flight_without_its_booking_reference(
    crew_client, anonymous_client, ticket, draft
):
    url = crew_client.post("/api/calendar-feed").json()["url"]

    content = anonymous_client.get(urlsplit(url).path).content.decode()

    assert "SUMMARY:KL1372 OTP → AMS" in content
    assert content.count("BEGIN:VEVENT") == 2
    assert ticket.booking_ref not in content


def test_flight_home_follows_the_second_part_of_a_split_assignment(
    office_client, crew, assignment, ticket
):
    flight_home = TicketFactory(assignment=assignment, depart_at=to_time(24, 16), is_inbound=False)
    absence = {"userId": crew.id, "kind": "sick", "startDate": to_date(14), "endDate": to_date(16)}

    office_client.post("/api/absences", {**absence, "assignmentAction": "split"})

    first_part, second_part = crew.assignments.order_by("start")
    assert (first_part.tickets.get(), second_part.tickets.get()) == (ticket, flight_home)


@pytest.mark.parametrize("assignment_action", ["shorten", "split"])
def test_absence_never_deletes_an_assignment_that_has_a_ticket(
    office_client, crew, ticket, assignment_action
):
    absence = {"userId": crew.id, "kind": "sick", "startDate": to_date(9), "endDate": to_date(25)}

    response = office_client.post(
        "/api/absences", {**absence, "assignmentAction": assignment_action}
    )

    assert len(response.json()["vacatedPositions"]) == 1
    assert list(crew.tickets.all()) == [ticket]
