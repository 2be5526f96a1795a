from datetime import timedelta

import pytest
from django.utils import timezone

from bunker.models import BunkerReading
from bunker.tests.factories import BunkerReadingFactory
from fleet.tests.factories import VesselFactory
from planning.tests.factories import AssignmentFactory
from tests.support import count_queries, create_client, get_errors, run_concurrently

READINGS_PATH = "/api/bunker-readings"


def post_reading(client, vessel, **fields):
    return client.post(READINGS_PATH, {"vesselId": vessel.id, "levelLitres": 15_000, **fields})


def get_days_ago(day_count):
    return timezone.now() - timedelta(days=day_count)


def test_reading_sets_last_bunker_at_to_when_it_was_typed(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=vessel)
    taken_at = timezone.now() - timedelta(hours=3)

    response = post_reading(captain_client, vessel, takenAt=taken_at, counterReading=48_210)

    vessel.refresh_from_db()
    assert response.status_code == 201
    assert response.json()["counterReading"] == 48_210
    assert response.json()["isBackDated"] is False
    assert vessel.last_bunker_at == taken_at


def test_reading_reports_its_client_id(office_client, vessel):
    post_reading(office_client, vessel, clientId="queued-1")

    [reading] = office_client.get(READINGS_PATH).json()["results"]

    assert reading["clientId"] == "queued-1"


def test_new_reading_keeps_the_vessel_version(office_client, vessel):
    version = vessel.updated_at

    post_reading(office_client, vessel)

    vessel.refresh_from_db()
    assert vessel.updated_at == version


@pytest.mark.parametrize(
    ("typed_level", "expected_level"),
    [(0, 0), (2_000_000, 2_000_000), ("15.000", 15_000), ("15,000", 15_000), (" 15 000", 15_000)],
)
def test_level_is_stored_as_whole_litres(office_client, vessel, typed_level, expected_level):
    response = post_reading(office_client, vessel, levelLitres=typed_level)

    assert response.json()["levelLitres"] == expected_level


@pytest.mark.parametrize(
    ("level", "expected_code"),
    [
        (-1, "min_value"),
        (2_000_001, "max_value"),
        ("15,5", "invalid"),
        ("1.000,500", "invalid"),
        ("1500.000", "invalid"),
        (None, "null"),
    ],
)
def test_invalid_level_is_refused(office_client, vessel, level, expected_code):
    response = post_reading(office_client, vessel, levelLitres=level)

    assert response.status_code == 400
    assert get_errors(response) == [(expected_code, "levelLitres")]


def test_clock_skew_within_five_minutes_is_accepted(office_client, vessel):
    response = post_reading(office_client, vessel, takenAt=timezone.now() + timedelta(minutes=4))

    assert response.status_code == 201


def test_time_in_the_future_is_refused(office_client, vessel):
    response = post_reading(office_client, vessel, takenAt=timezone.now() + timedelta(minutes=6))

    assert get_errors(response) == [("time_in_future", "takenAt")]


def test_older_reading_is_flagged_and_keeps_last_bunker_at(office_client, vessel):
    latest = BunkerReadingFactory(vessel=vessel)

    response = post_reading(office_client, vessel, takenAt=get_days_ago(2))

    vessel.refresh_from_db()
    assert response.json()["isBackDated"] is True
    assert vessel.last_bunker_at == latest.taken_at


def test_correcting_the_level_does_not_flag_an_older_reading(office_client, vessel):
    older = BunkerReadingFactory(vessel=vessel, taken_at=get_days_ago(2))
    BunkerReadingFactory(vessel=vessel)

    response = office_client.patch(f"{READINGS_PATH}/{older.id}", {"levelLitres": 21_000})

    assert (response.json()["levelLitres"], response.json()["isBackDated"]) == (21_000, False)


def test_correcting_the_time_updates_last_bunker_at(office_client, vessel):
    previous = BunkerReadingFactory(vessel=vessel, taken_at=get_days_ago(2))
    latest = BunkerReadingFactory(vessel=vessel)

    office_client.patch(f"{READINGS_PATH}/{latest.id}", {"takenAt": get_days_ago(5)})

    vessel.refresh_from_db()
    assert vessel.last_bunker_at == previous.taken_at


def test_reading_cannot_move_to_another_vessel(office_client):
    reading = BunkerReadingFactory()

    response = office_client.patch(
        f"{READINGS_PATH}/{reading.id}", {"vesselId": VesselFactory().id}
    )

    assert get_errors(response) == [("immutable", "vesselId")]


def test_deleting_readings_moves_last_bunker_at_back(office_client, vessel):
    previous = BunkerReadingFactory(vessel=vessel, taken_at=get_days_ago(2))
    latest = BunkerReadingFactory(vessel=vessel)

    office_client.delete(f"{READINGS_PATH}/{latest.id}")
    vessel.refresh_from_db()
    assert vessel.last_bunker_at == previous.taken_at

    office_client.delete(f"{READINGS_PATH}/{previous.id}")
    vessel.refresh_from_db()
    assert vessel.last_bunker_at is None


def test_retried_reading_is_stored_once(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=vessel)

    responses = [post_reading(captain_client, vessel, clientId="queued-1") for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 200, 200]
    assert BunkerReading.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_readings_leave_the_latest_time_on_the_vessel(office, vessel):
    times = [get_days_ago(day_count) for day_count in (1, 2, 3, 4)]
    clients = [create_client(office) for _ in times]

    run_concurrently(
        *(
            lambda client=client, time=time: post_reading(client, vessel, takenAt=time)
            for client, time in zip(clients, times, strict=True)
        )
    )

    vessel.refresh_from_db()
    assert vessel.last_bunker_at == times[0]


def test_reading_typed_on_board_arrives_after_the_captain_left(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=vessel, start=get_days_ago(14), end=get_days_ago(1))

    response = post_reading(captain_client, vessel, takenAt=get_days_ago(2))

    assert response.status_code == 201


def test_captain_cannot_enter_a_level_for_another_vessel(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=VesselFactory())

    response = post_reading(captain_client, vessel)

    assert response.status_code == 403
    assert get_errors(response) == [("not_on_board", None)]


@pytest.mark.parametrize(("role_on_board", "expected_status"), [("captain", 201), ("crew", 403)])
def test_crew_member_enters_a_level_only_as_acting_captain(
    crew, crew_client, vessel, role_on_board, expected_status
):
    AssignmentFactory(user=crew, vessel=vessel, role_on_board=role_on_board)

    assert post_reading(crew_client, vessel).status_code == expected_status


def test_user_with_the_captain_role_enters_a_level_while_sailing_as_crew(
    captain, captain_client, vessel
):
    AssignmentFactory(user=captain, vessel=vessel, role_on_board="crew")

    assert post_reading(captain_client, vessel).status_code == 201


def test_captain_reads_only_the_current_vessel(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=vessel)
    own_reading = BunkerReadingFactory(vessel=vessel)
    other_reading = BunkerReadingFactory()

    results = captain_client.get(READINGS_PATH).json()["results"]

    assert [reading["id"] for reading in results] == [str(own_reading.id)]
    assert captain_client.get(f"{READINGS_PATH}/{other_reading.id}").status_code == 404


def test_captain_ashore_reads_nothing(captain_client):
    BunkerReadingFactory()

    assert captain_client.get(READINGS_PATH).json()["results"] == []


def test_live_event_reaches_the_office_and_the_captain_only(
    office_client, captain, crew, vessel, live_messages
):
    AssignmentFactory(user=captain, vessel=vessel)
    AssignmentFactory(user=crew, vessel=vessel)

    post_reading(office_client, vessel)

    assert {group for group, _ in live_messages} == {
        f"office.{vessel.company_id}",
        f"user.{captain.id}",
    }


def test_list_takes_a_constant_query_count(office_client):
    BunkerReadingFactory()
    expected_count = count_queries(office_client, READINGS_PATH)
    BunkerReadingFactory.create_batch(5)

    assert count_queries(office_client, READINGS_PATH) == expected_count
