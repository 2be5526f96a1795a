import subprocess
import sys
from datetime import timedelta

import pytest
from django.http import Http404
from django.utils import timezone

from accounts.tests.factories import UserFactory
from core.tenancy import company_scope
from fleet.tests.factories import VesselFactory
from planning.gap_filling.lifecycle import GapFillRun, get_time_limit, purge_gap_fills
from planning.models import GapFill
from planning.tests.factories import GapFillFactory, OutOfServicePeriodFactory
from planning.tests.support import (
    create_absence,
    create_assignment,
    list_messages,
    list_periods,
    on_first_of_may,
    to_date,
    to_iso,
    to_time,
)
from tests.support import get_errors

pytestmark = on_first_of_may


@pytest.fixture
def vessel(company):
    """It lacks its captain on days 10-15 and 30-35, and its regular captain is on leave then."""
    vessel, regular = VesselFactory(min_crew=1), UserFactory(role="captain")
    for start_day, end_day in [(-5, 10), (15, 30), (35, 70)]:
        create_assignment(vessel, regular, start_day, end_day)
    create_absence(regular, 11, 14)
    create_absence(regular, 31, 34)
    return vessel


def run_solver(client, **body):
    gap_fill_id = client.post("/api/gap-fills", body).json()["id"]
    return client.get(f"/api/gap-fills/{gap_fill_id}").json()


def apply_proposals(client, gap_fill, indexes=(0, 1)):
    return client.post(f"/api/gap-fills/{gap_fill['id']}/apply", {"proposalIndexes": indexes})


def test_proposals_are_explained_and_nothing_is_saved(office_client, vessel, captain):
    gap_fill = run_solver(office_client)

    assert (gap_fill["status"], gap_fill["isOptimal"], gap_fill["openGaps"]) == ("done", True, [])
    assert [
        (item["userName"], item["start"], [reason["code"] for reason in item["reasons"]])
        for item in gap_fill["proposals"]
    ] == [
        (captain.name, to_iso(10), ["new_to_vessel"]),
        (captain.name, to_iso(30), ["rested", "new_to_vessel"]),
    ]
    assert list_periods(captain) == list_messages(captain) == []


def test_run_for_one_vessel_ignores_the_others(office_client, vessel, captain):
    VesselFactory()

    gap_fill = run_solver(office_client, vesselId=vessel.id)

    assert {item["vesselId"] for item in gap_fill["proposals"] + gap_fill["openGaps"]} == {
        str(vessel.id)
    }


def test_gap_without_a_free_captain_says_why(office_client, vessel, crew):
    UserFactory(role="captain", notice_days=60)
    UserFactory(role="captain", active=False)

    gap_fill = run_solver(office_client)

    assert gap_fill["proposals"] == []
    assert gap_fill["openGaps"][0]["obstacles"] == [
        {"code": "absent", "peopleCount": 1},
        {"code": "short_notice", "peopleCount": 1},
    ]


def test_plan_without_gaps_needs_no_worker(office_client, vessel):
    OutOfServicePeriodFactory(vessel=vessel, start_date=to_date(10), end_date=to_date(35))

    gap_fill = office_client.post("/api/gap-fills").json()

    assert (gap_fill["status"], gap_fill["proposals"], gap_fill["openGaps"]) == ("done", [], [])


@pytest.mark.parametrize(
    ("query", "expected"), [("", 0), ("?excluded=0", 4), ("?excluded=0&excluded=1", 8)]
)
def test_coverage_comparison_leaves_out_excluded_proposals(
    office_client, vessel, captain, query, expected
):
    path = f"/api/gap-fills/{run_solver(office_client)['id']}/coverage{query}"

    comparison = office_client.get(path).json()

    assert (comparison["warningDaysBefore"], comparison["warningDaysAfter"]) == (8, expected)


def test_applying_twice_saves_and_notifies_once(office_client, vessel, captain):
    gap_fill = run_solver(office_client)

    statuses = [apply_proposals(office_client, gap_fill).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert list_messages(captain) == ["new_assignments"]
    assert office_client.get("/api/dashboard").json()["vessels"][0]["coverage"] == []


@pytest.mark.parametrize(
    ("own_days", "other_days", "expected_days"),
    [((-5, 10), [(11, 70)], (-5, 11)), ((11, 25), [(-5, 10), (25, 70)], (10, 25))],
    ids=["stays longer", "boards earlier"],
)
def test_adjoining_proposal_extends_the_assignment_and_notifies_once(
    office_client, captain, own_days, other_days, expected_days
):
    vessel, other = VesselFactory(min_crew=1), UserFactory(role="captain", notice_days=60)
    create_assignment(vessel, captain, *own_days)
    for days in other_days:
        create_assignment(vessel, other, *days)

    apply_proposals(office_client, run_solver(office_client), [0])

    assert list_periods(captain) == [tuple(map(to_time, expected_days))]
    assert list_messages(captain) == ["assignment_changed"]


def test_adjoining_proposal_in_another_role_is_a_new_assignment(office_client, captain):
    vessel, other = VesselFactory(min_crew=1), UserFactory(role="captain", notice_days=60)
    create_assignment(vessel, captain, 5, 10, role_on_board="crew")
    create_assignment(vessel, other, -5, 10)
    create_assignment(vessel, other, 11, 70)

    apply_proposals(office_client, run_solver(office_client), [0])

    assert list_periods(captain) == [(to_time(5), to_time(10)), (to_time(10), to_time(11))]


def test_open_gap_is_proposed_from_now_and_still_applies_later(
    office_client, captain, time_machine
):
    create_assignment(VesselFactory(min_crew=1), UserFactory(role="captain", notice_days=60), 5, 70)
    time_machine.shift(timedelta(minutes=10))
    gap_fill = run_solver(office_client)
    time_machine.shift(timedelta(hours=1))

    apply_proposals(office_client, gap_fill, [0])

    assert list_periods(captain) == [(to_time(1, 9), to_time(5))]


def test_only_the_chosen_proposals_are_saved(office_client, vessel, captain):
    apply_proposals(office_client, run_solver(office_client), [1])

    assert list_periods(captain) == [(to_time(30), to_time(35))]


@pytest.mark.parametrize(
    ("change_plan", "code"),
    [
        (lambda vessel, captain: create_absence(captain, 31, 31), "person_unavailable"),
        (lambda vessel, captain: create_assignment(vessel, "captain", 30, 32), "gap_closed"),
    ],
)
def test_changed_plan_names_the_outdated_proposals(
    office_client, vessel, captain, change_plan, code
):
    gap_fill = run_solver(office_client)
    change_plan(vessel, captain)

    [error] = apply_proposals(office_client, gap_fill).json()["errors"]

    assert error["code"] == "proposals_outdated"
    assert error["meta"] == {"proposals": [{"index": 1, "code": code}]}
    assert list_periods(captain) == []


def test_unknown_proposal_index_is_refused(office_client, vessel, captain):
    response = apply_proposals(office_client, run_solver(office_client), [2])

    assert get_errors(response) == [("invalid", "proposalIndexes")]


def test_cancelled_run_is_not_executed(office_client, company, vessel, captain):
    gap_fill = GapFillFactory()

    office_client.post(f"/api/gap-fills/{gap_fill.id}/cancel")
    GapFillRun(company.id, gap_fill.id).execute()

    assert GapFill.objects.values_list("status", "result").get() == ("cancelled", None)
    assert get_errors(apply_proposals(office_client, {"id": gap_fill.id})) == [
        ("gap_fill_not_done", None)
    ]


@pytest.mark.parametrize(("stored", "expected"), [("queued", "unavailable"), ("running", "failed")])
def test_run_without_a_living_worker_times_out(office_client, stored, expected):
    minute_ago = timezone.now() - timedelta(minutes=1)
    gap_fill = GapFillFactory(status=stored, created_at=minute_ago, started_at=minute_ago)

    assert office_client.get(f"/api/gap-fills/{gap_fill.id}").json()["status"] == expected


def test_run_that_raises_is_marked_failed(company):
    gap_fill = GapFillFactory(vessel=VesselFactory(archived=True))

    with pytest.raises(Http404):
        GapFillRun(company.id, gap_fill.id).execute()

    assert GapFill.objects.get().status == "failed"


@pytest.mark.parametrize(("vessel_count", "seconds"), [(1, 10), (30, 10), (300, 60), (900, 60)])
def test_time_limit_grows_with_the_fleet(vessel_count, seconds):
    assert get_time_limit(vessel_count) == seconds


def test_runs_are_purged_after_a_day(company):
    recent = GapFillFactory()
    GapFillFactory(created_at=timezone.now() - timedelta(hours=25))

    with company_scope(company.id):
        purge_gap_fills(company)

    assert list(GapFill.objects.all()) == [recent]


def test_web_process_does_not_import_the_solver_library():
    code = "import sys, django; django.setup(); import config.urls; print('ortools' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", code], text=True).strip() == "False"
