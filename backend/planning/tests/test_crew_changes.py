import pytest

from accounts.tests.factories import UserFactory
from fleet.tests.factories import VesselFactory
from planning.tests.support import (
    create_assignment,
    list_messages,
    list_periods,
    on_first_of_may,
    to_iso,
    to_time,
)
from tests.support import get_errors

pytestmark = on_first_of_may


def list_changes(client):
    return client.get("/api/crew-changes?days=20").json()["results"]


def set_location(client, vessel, location="Lobith"):
    body = {"vesselId": vessel.id, "date": "2027-05-10", "location": location}
    return client.post("/api/crew-changes/location", body)


def move_crew_change(client, leaver, joiner, time):
    body = {"leaverIds": [leaver.id], "joinerIds": [joiner.id], "time": time}
    return client.post("/api/crew-changes/move", body)


def test_leavers_are_paired_with_joiners_of_their_rank(office_client, vessel):
    ranks = ["helmsman", "deckhand"]
    for rank in ranks:
        create_assignment(vessel, UserFactory(name=f"Leaving {rank}", rank=rank), -5, 10)
        create_assignment(vessel, UserFactory(name=f"Joining {rank}", rank=rank), 10, 30)

    [change] = list_changes(office_client)

    assert {item["userName"]: item["counterpartName"] for item in change["leavers"]} == {
        f"Leaving {rank}": f"Joining {rank}" for rank in ranks
    }


@pytest.mark.parametrize(("min_crew", "expected"), [(2, True), (1, False)])
def test_no_relief_is_flagged_only_if_the_vessel_is_left_short(office_client, min_crew, expected):
    vessel = VesselFactory(min_crew=min_crew)
    create_assignment(vessel, "captain", -5, 30)
    create_assignment(vessel, "crew", -5, 10)

    [change] = list_changes(office_client)

    assert change["leavers"][0]["hasNoRelief"] is expected


def test_person_who_stays_on_board_is_no_crew_change(office_client, vessel, crew):
    create_assignment(vessel, crew, -5, 10)
    create_assignment(vessel, crew, 10, 30)

    assert list_changes(office_client) == []


def test_captain_sees_the_changes_of_the_current_vessel_only(captain_client, vessel, captain):
    create_assignment(vessel, captain, -5, 10)
    create_assignment(VesselFactory(), "crew", 5, 15)

    assert [change["vesselName"] for change in list_changes(captain_client)] == [vessel.name]


def test_joiner_sees_the_location_and_whom_they_relieve(
    captain_client, crew_client, vessel, captain, crew
):
    create_assignment(vessel, captain, -5, 30)
    leaver = create_assignment(vessel, "crew", -5, 10)
    create_assignment(vessel, crew, 10, 30)

    set_location(captain_client, vessel)

    [assignment] = crew_client.get("/api/schedule").json()["results"]
    assert assignment["startLocation"] == "Lobith"
    assert assignment["relieves"]["name"] == leaver.user.name


def test_captain_cannot_set_the_location_for_another_vessel(captain_client, vessel, captain):
    create_assignment(VesselFactory(), captain, -5, 30)

    assert set_location(captain_client, vessel).status_code == 403


def test_move_shifts_everyone_and_the_location_once(office_client, vessel):
    leaver = create_assignment(vessel, "crew", -5, 10)
    joiner = create_assignment(vessel, "crew", 10, 30, start=to_time(10, 14))
    set_location(office_client, vessel)

    statuses = [
        move_crew_change(office_client, leaver, joiner, to_iso(12, 8)).status_code for _ in range(2)
    ]

    [change] = list_changes(office_client)
    assert statuses == [204, 204]
    assert (change["date"], change["location"]) == ("2027-05-12", "Lobith")
    assert [change["leavers"][0]["time"], change["joiners"][0]["time"]] == [
        to_iso(12, 8),
        to_iso(12, 10),
    ]
    assert list_messages(joiner.user) == ["assignment_changed"]


def test_move_into_a_conflict_saves_nothing(office_client, vessel):
    leaver, joiner = (
        create_assignment(vessel, "crew", -5, 10),
        create_assignment(vessel, "crew", 10, 30),
    )
    create_assignment(VesselFactory(), leaver.user, 11, 20)

    response = move_crew_change(office_client, leaver, joiner, to_iso(12))

    assert get_errors(response) == [("assignment_overlap", None)]
    assert list_periods(joiner.user) == [(to_time(10), to_time(30))]


def test_move_past_the_end_of_an_assignment_is_refused(office_client, vessel):
    leaver, joiner = (
        create_assignment(vessel, "crew", -5, 10),
        create_assignment(vessel, "crew", 10, 12),
    )

    assert get_errors(move_crew_change(office_client, leaver, joiner, to_iso(13))) == [
        ("end_before_start", "end")
    ]


def test_move_across_two_vessels_is_refused(office_client, vessel):
    leaver, joiner = (
        create_assignment(vessel, "crew", -5, 10),
        create_assignment(VesselFactory(), "crew", 10, 30),
    )

    response = move_crew_change(office_client, leaver, joiner, to_iso(11))

    assert get_errors(response) == [("invalid_crew_change", None)]


@pytest.mark.parametrize(("email", "expected"), [("jan@example.com", True), (None, False)])
def test_only_a_joiner_with_an_address_awaits_acknowledgement(
    office_client, vessel, email, expected
):
    create_assignment(vessel, UserFactory(email=email), 10, 30)

    [change] = list_changes(office_client)

    assert change["joiners"][0]["awaitsAcknowledgement"] is expected
