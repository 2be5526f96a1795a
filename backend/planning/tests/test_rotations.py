import pytest

from accounts.tests.factories import UserFactory
from fleet.tests.factories import VesselFactory
from planning.models import Assignment
from planning.tests.support import (
    create_absence,
    create_assignment,
    list_messages,
    list_periods,
    on_first_of_may,
    to_iso,
    to_time,
)
from tests.support import get_errors

pytestmark = on_first_of_may


@pytest.fixture
def body(vessel, captain):
    """Three periods: days 1-15, 29-43 and 57-71."""
    return {
        "vesselId": vessel.id,
        "userId": captain.id,
        "roleOnBoard": "captain",
        "start": to_iso(1),
        "weeksOn": 2,
        "weeksOff": 2,
        "untilDate": "2027-07-20",
    }


def build_periods(*days):
    return [(to_time(start), to_time(end)) for start, end in days]


def test_pair_on_two_and_two_leaves_no_gap_for_a_year(office_client, captain, body):
    vessel, partner = VesselFactory(min_crew=1), UserFactory(role="captain")
    pair = {"vesselId": vessel.id, "partnerId": partner.id, "untilDate": "2028-05-01"}

    response = office_client.post("/api/rotations", body | pair)

    plan = office_client.get(f"/api/vessels/{vessel.id}/plan?days=366").json()
    assert response.json()["assignmentCount"] == 27
    assert plan["vessel"]["coverage"] == []
    assert list_messages(captain) == list_messages(partner) == ["new_assignments"]


def test_preview_marks_conflicts_and_saves_nothing(office_client, captain, body):
    create_absence(captain, 30, 31)

    preview = office_client.post("/api/rotations/preview", body).json()

    assert [bool(period["conflict"]) for period in preview["periods"]] == [False, True, False]
    assert not Assignment.objects.exists()


def test_conflict_refuses_the_whole_rotation(office_client, vessel, captain, body):
    create_assignment(vessel, captain, 60, 62)

    response = office_client.post("/api/rotations", body)

    assert get_errors(response) == [("assignment_overlap", None)]
    assert list_periods(captain) == build_periods((60, 62))


def test_conflicting_periods_can_be_skipped(office_client, captain, body):
    create_absence(captain, 30, 31)

    office_client.post("/api/rotations", body | {"skipConflicts": True})

    assert list_periods(captain) == build_periods((1, 15), (57, 71))


def test_repeated_request_saves_the_rotation_once(office_client, body):
    responses = [office_client.post("/api/rotations", body | {"clientId": "a"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert Assignment.objects.count() == 3


@pytest.mark.parametrize(
    ("until_date", "code"),
    [("2027-05-01", "end_before_start"), ("2028-11-05", "rotation_too_long")],
)
def test_until_date_is_bounded(office_client, body, until_date, code):
    response = office_client.post("/api/rotations", body | {"untilDate": until_date})

    assert get_errors(response) == [(code, "untilDate")]


def test_editing_this_and_following_shifts_later_periods(office_client, captain, body):
    office_client.post("/api/rotations", body)
    second = captain.assignments.get(start=to_time(29))

    office_client.patch(
        f"/api/assignments/{second.id}?scope=following", {"start": to_iso(50), "end": to_iso(65)}
    )

    assert list_periods(captain) == build_periods((1, 15), (50, 65), (78, 93))
    assert list_messages(captain) == ["new_assignments", "assignments_changed"]


@pytest.mark.parametrize(("scope", "remaining_count"), [("this", 2), ("following", 1)])
def test_deletion_follows_its_scope(office_client, captain, crew, body, scope, remaining_count):
    office_client.post("/api/rotations", body | {"partnerId": crew.id})
    second = captain.assignments.get(start=to_time(29))

    office_client.delete(f"/api/assignments/{second.id}?scope={scope}")

    assert (captain.assignments.count(), crew.assignments.count()) == (remaining_count, 3)
