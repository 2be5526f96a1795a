from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from bunker.tests.factories import BunkerReadingFactory
from fleet.tests.factories import VesselFactory
from planning.tests.factories import AssignmentFactory
from tests.support import count_queries, get_errors

NOW = datetime(2027, 5, 10, 12, tzinfo=UTC)
STATUS_PATH = "/api/bunker-status"


@pytest.fixture(autouse=True)
def _freeze_time():
    with time_machine.travel(NOW):
        yield


def create_readings(vessel, *day_level_pairs):
    for day, level in day_level_pairs:
        BunkerReadingFactory(vessel=vessel, taken_at=NOW.replace(day=day), level_litres=level)


def get_summary(client, vessel, **params):
    return client.get(f"/api/vessels/{vessel.id}/bunker-summary", params)


def list_levels(response):
    return [reading["levelLitres"] for reading in response.json()["readings"]]


def test_summary_lists_readings_and_intervals_oldest_first(office_client, vessel):
    create_readings(vessel, (1, 20_000), (5, 16_000), (3, 19_000), (7, 30_000))

    summary = get_summary(office_client, vessel).json()

    assert summary["averageLitresPerDay"] == 1_000
    assert [(row["levelLitres"], row["isBackDated"]) for row in summary["readings"]] == [
        (20_000, False),
        (19_000, True),
        (16_000, False),
        (30_000, False),
    ]
    assert [(row["litresPerDay"], row["isRefuel"]) for row in summary["intervals"]] == [
        (500, False),
        (1_500, False),
        (None, True),
    ]


def test_summary_covers_the_last_90_days_by_default(office_client, vessel):
    BunkerReadingFactory(vessel=vessel, taken_at=NOW - timedelta(days=91), level_litres=2)
    BunkerReadingFactory(vessel=vessel, taken_at=NOW - timedelta(days=89), level_litres=1)

    assert list_levels(get_summary(office_client, vessel)) == [1]


@pytest.mark.parametrize(
    "period",
    [
        {"from": "2027-05-02", "to": "2027-05-03"},
        {"from": "2027-05-02T12:00:00Z", "to": "2027-05-03T14:00:00+02:00"},
    ],
)
def test_summary_period_includes_both_ends(office_client, vessel, period):
    create_readings(vessel, (1, 4), (2, 3), (3, 2), (4, 1))

    assert list_levels(get_summary(office_client, vessel, **period)) == [3, 2]


@pytest.mark.parametrize(
    ("period", "expected_error"),
    [
        ({"from": "2027-05-03", "to": "2027-05-01"}, ("end_before_start", "to")),
        ({"from": "yesterday"}, ("invalid", "from")),
    ],
)
def test_invalid_period_is_refused(office_client, vessel, period, expected_error):
    assert get_errors(get_summary(office_client, vessel, **period)) == [expected_error]


def test_summary_without_readings_is_empty(office_client, vessel):
    assert get_summary(office_client, vessel).json() == {
        "averageLitresPerDay": None,
        "readings": [],
        "intervals": [],
    }


def test_captain_cannot_read_the_summary_of_another_vessel(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=VesselFactory())

    assert get_summary(captain_client, vessel).status_code == 404


def test_status_has_the_level_consumption_and_forecast(office_client, vessel):
    create_readings(vessel, (4, 12_000), (6, 10_000))

    [status] = office_client.get(STATUS_PATH).json()["vessels"]

    assert status["levelLitres"] == 10_000
    assert status["averageLitresPerDay"] == 1_000
    assert status["emptyAt"] == "2027-05-16T12:00:00Z"
    assert status["isOverdue"] is True


def test_status_keeps_a_level_older_than_30_days_without_a_forecast(office_client, vessel):
    BunkerReadingFactory(vessel=vessel, taken_at=NOW - timedelta(days=45), level_litres=9_000)
    BunkerReadingFactory(vessel=vessel, taken_at=NOW - timedelta(days=40), level_litres=8_000)

    [status] = office_client.get(STATUS_PATH).json()["vessels"]

    assert (status["levelLitres"], status["emptyAt"]) == (8_000, None)


def test_status_shows_a_captain_the_current_vessel_only(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=vessel)
    VesselFactory()

    statuses = captain_client.get(STATUS_PATH).json()["vessels"]

    assert [status["vesselId"] for status in statuses] == [str(vessel.id)]


def test_status_takes_a_constant_query_count(office_client):
    BunkerReadingFactory()
    expected_count = count_queries(office_client, STATUS_PATH)
    BunkerReadingFactory.create_batch(5)

    assert count_queries(office_client, STATUS_PATH) == expected_count
