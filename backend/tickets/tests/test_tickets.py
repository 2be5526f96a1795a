from datetime import timedelta

import pytest

from files.models import StoredFile
from planning.tests.support import list_messages, on_first_of_may, to_time
from tests.support import count_queries, create_client, get_errors, run_concurrently
from tickets.models import Ticket
from tickets.services import purge_drafts
from tickets.tests.factories import DraftFactory, TicketFactory, build_leg

pytestmark = on_first_of_may

RETURN_LEG = build_leg(
    flightNo="KL1379",
    fromAirport="AMS",
    toAirport="OTP",
    departAt="2027-05-24T22:20",
    arriveAt="2027-05-25T02:05",
)


def confirm_draft(client, draft, *legs):
    return client.post(f"/api/tickets/{draft.id}/confirm", {"legs": legs})


def list_tickets(client, **query):
    return client.get("/api/tickets", query).json()["results"]


def test_crew_cannot_see_a_draft_or_its_file(crew_client, draft):
    assert list_tickets(crew_client) == []
    assert crew_client.get(f"/api/tickets/{draft.id}").status_code == 404
    assert crew_client.get(f"/api/tickets/{draft.id}/file").status_code == 404


@pytest.mark.usefixtures("draft", "ticket")
@pytest.mark.parametrize(
    ("status", "expected"), [("", "confirmed"), ("confirmed", "confirmed"), ("draft", "draft")]
)
def test_list_is_filtered_by_status(office_client, status, expected):
    assert [item["status"] for item in list_tickets(office_client, status=status)] == [expected]


def test_status_filter_shows_crew_no_draft(crew_client, draft):
    assert list_tickets(crew_client, status="draft") == []


def test_drafts_are_paginated(office_client, assignment):
    drafts = DraftFactory.create_batch(2, assignment=assignment)
    first_page = office_client.get("/api/tickets", {"status": "draft", "pageSize": 1}).json()

    second_page = office_client.get(first_page["next"]).json()

    listed_ids = {item["id"] for item in first_page["results"] + second_page["results"]}
    assert listed_ids == {str(draft.id) for draft in drafts}


def test_legs_share_the_file_and_one_notification(office_client, crew_client, draft, crew):
    confirm_draft(office_client, draft, RETURN_LEG, build_leg())

    tickets = list_tickets(crew_client)
    assert [(item["flightNo"], item["isInbound"]) for item in tickets] == [
        ("KL1372", True),
        ("KL1379", False),
    ]
    assert {ticket.file_id for ticket in Ticket.objects.all()} == {draft.file_id}
    [notification] = crew_client.get("/api/notifications").json()["results"]
    assert notification["refId"] == str(draft.id)
    assert notification["body"].startswith("KL1372 from Bucharest to Amsterdam")
    assert "06:00" in notification["body"]


def test_times_without_an_offset_are_local_to_their_airports(office_client, draft):
    confirm_draft(office_client, draft, build_leg())

    draft.refresh_from_db()
    assert draft.depart_at.isoformat() == "2027-05-10T03:00:00+00:00"
    assert draft.arrive_at - draft.depart_at == timedelta(hours=2, minutes=55)


def test_values_are_normalised(office_client, draft):
    leg = build_leg(flightNo=" kl 1372", fromAirport="otp ", bookingRef="x7k2pq")

    [body] = confirm_draft(office_client, draft, leg).json()["results"]

    assert (body["flightNo"], body["fromAirport"], body["bookingRef"]) == (
        "KL1372",
        "OTP",
        "X7K2PQ",
    )


@pytest.mark.parametrize(
    ("values", "code", "field"),
    [
        ({"toAirport": "QQQ"}, "airport_unknown", "toAirport"),
        ({"toAirport": "OTP"}, "same_airport", "toAirport"),
        ({"flightNo": "KL/1"}, "flight_no_invalid", "flightNo"),
        ({"arriveAt": "2027-05-10T04:59"}, "arrival_before_departure", "arriveAt"),
        ({"arriveAt": "2027-06-10T07:55"}, "flight_too_long", "arriveAt"),
    ],
)
def test_one_invalid_leg_saves_none(office_client, draft, values, code, field):
    response = confirm_draft(office_client, draft, RETURN_LEG, build_leg(**values))

    assert get_errors(response) == [(code, f"legs.1.{field}")]
    assert Ticket.objects.get().is_draft


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_of_a_confirmation_save_once(office, draft, crew):
    def build_request():
        client = create_client(office)
        return lambda: confirm_draft(client, draft, build_leg(), RETURN_LEG).status_code

    assert run_concurrently(build_request(), build_request()) == [200, 200]
    assert Ticket.objects.count() == 2
    assert list_messages(crew) == ["new_ticket"]


def test_second_confirmation_with_other_legs_is_refused(office_client, draft):
    confirm_draft(office_client, draft, build_leg())

    response = confirm_draft(office_client, draft, RETURN_LEG)

    assert get_errors(response) == [("ticket_is_confirmed", None)]


def test_create_with_flight_values_needs_no_confirmation(office_client, assignment, crew):
    body = office_client.post("/api/tickets", build_leg(assignmentId=assignment.id)).json()

    assert (body["status"], body["fileUrl"]) == ("confirmed", None)
    assert list_messages(crew) == ["new_ticket"]


def test_edit_notifies_once_and_enters_the_history(office_client, ticket, crew):
    for _ in range(2):
        office_client.patch(f"/api/tickets/{ticket.id}", {"flightNo": "KL1374"})

    [entry] = office_client.get("/api/changes", {"recordId": ticket.id}).json()["results"]
    assert entry["changes"] == [{"field": "flightNo", "before": "KL1372", "after": "KL1374"}]
    assert list_messages(crew) == ["ticket_changed"]


def test_draft_cannot_be_edited(office_client, draft):
    response = office_client.patch(f"/api/tickets/{draft.id}", {"flightNo": "KL1374"})

    assert get_errors(response) == [("ticket_is_draft", None)]


def test_file_is_deleted_with_its_last_leg(office_client, draft, crew):
    first, second = confirm_draft(office_client, draft, build_leg(), RETURN_LEG).json()["results"]

    office_client.delete(f"/api/tickets/{first['id']}")
    assert office_client.get(second["fileUrl"]).status_code == 200
    office_client.delete(f"/api/tickets/{second['id']}")

    assert not StoredFile.objects.exists()
    assert crew.notifications.filter(message="ticket_cancelled").count() == 2


def test_deleting_a_draft_notifies_nobody(office_client, draft, crew):
    assert office_client.delete(f"/api/tickets/{draft.id}").status_code == 204
    assert list_messages(crew) == []


def test_drafts_are_purged_after_a_day(company, assignment, ticket, draft, time_machine):
    time_machine.shift(timedelta(hours=25))
    recent_draft = DraftFactory(assignment=assignment)

    purge_drafts(company)

    assert set(Ticket.objects.all()) == {ticket, recent_draft}
    assert StoredFile.objects.count() == 2


def test_flight_stays_upcoming_for_a_day_after_its_arrival(crew_client, assignment):
    TicketFactory(assignment=assignment, depart_at=to_time(-1))
    delayed = TicketFactory(assignment=assignment, depart_at=to_time(0))

    assert [item["id"] for item in list_tickets(crew_client, isUpcoming=True)] == [str(delayed.id)]


def test_list_has_a_constant_query_count(office_client, assignment, ticket):
    office_client.get("/api/tickets")
    expected_count = count_queries(office_client, "/api/tickets")

    TicketFactory.create_batch(3, assignment=assignment)

    assert count_queries(office_client, "/api/tickets") == expected_count


def test_airport_search_gives_the_time_zone(office_client):
    first = office_client.get("/api/airports", {"search": "boekarest"}).json()["results"][0]

    assert (first["code"], first["timeZone"]) == ("OTP", "Europe/Bucharest")
