from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.core.management import call_command

from daily_jobs.runner import run_company_jobs
from fleet.tests.factories import VesselFactory
from notifications.models import Notification
from planning.tests.factories import AssignmentFactory, OutOfServicePeriodFactory
from tests.support import run_concurrently

NOW = datetime(2027, 5, 10, 5, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


def create_overdue_vessel(**fields):
    return VesselFactory(bunker_reminder_days=3, last_bunker_at=NOW - timedelta(days=4), **fields)


def list_reminded_vessels(user):
    reminders = Notification.objects.filter(user=user, type="bunker_reminder")
    return [reminder.params["vessels"] for reminder in reminders]


def test_captain_and_office_are_reminded_but_not_the_crew(office, captain, crew):
    vessel = create_overdue_vessel(name="Rijnstroom")
    AssignmentFactory(user=captain, vessel=vessel)
    AssignmentFactory(user=crew, vessel=vessel)

    call_command("run_daily_jobs")

    assert list_reminded_vessels(captain) == [["Rijnstroom"]]
    assert list_reminded_vessels(office) == [["Rijnstroom"]]
    assert list_reminded_vessels(crew) == []


@pytest.mark.parametrize(
    ("reading_age", "expected_count"), [(timedelta(days=3), 1), (timedelta(days=3, seconds=-1), 0)]
)
def test_reminder_starts_when_the_interval_has_elapsed(office, reading_age, expected_count):
    VesselFactory(bunker_reminder_days=3, last_bunker_at=NOW - reading_age)

    call_command("run_daily_jobs")

    assert len(list_reminded_vessels(office)) == expected_count


def test_vessel_without_a_reading_counts_from_its_creation(office):
    VesselFactory(name="Old", bunker_reminder_days=3, created_at=NOW - timedelta(days=3))
    VesselFactory(name="New", bunker_reminder_days=3, created_at=NOW - timedelta(days=2))

    call_command("run_daily_jobs")

    assert list_reminded_vessels(office) == [["Old"]]


def test_office_user_who_is_captain_gets_one_reminder_naming_every_vessel(office):
    AssignmentFactory(
        user=office, vessel=create_overdue_vessel(name="Loreley"), role_on_board="captain"
    )
    create_overdue_vessel(name="Vertrouwen")

    call_command("run_daily_jobs")

    assert list_reminded_vessels(office) == [["Loreley", "Vertrouwen"]]


def test_reminder_repeats_the_next_day_but_not_the_same_day(office, clock):
    create_overdue_vessel()

    call_command("run_daily_jobs")
    call_command("run_daily_jobs")
    assert len(list_reminded_vessels(office)) == 1

    clock.shift(timedelta(days=1))
    call_command("run_daily_jobs")
    assert len(list_reminded_vessels(office)) == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_one_reminder(company, office, captain):
    AssignmentFactory(user=captain, vessel=create_overdue_vessel())

    failures = run_concurrently(*[lambda: run_company_jobs(company)] * 4)

    assert failures == [[]] * 4
    assert len(list_reminded_vessels(office)) == len(list_reminded_vessels(captain)) == 1


def test_captain_who_has_left_is_not_reminded(captain):
    vessel = create_overdue_vessel()
    AssignmentFactory(user=captain, vessel=vessel, start=NOW - timedelta(days=14), end=NOW)

    call_command("run_daily_jobs")

    assert list_reminded_vessels(captain) == []


def test_archived_vessel_causes_no_reminder(office):
    create_overdue_vessel(archived=True)

    call_command("run_daily_jobs")

    assert list_reminded_vessels(office) == []


def test_vessel_out_of_service_causes_no_reminder(office):
    OutOfServicePeriodFactory(
        vessel=create_overdue_vessel(), start_date=NOW.date(), end_date=NOW.date()
    )

    call_command("run_daily_jobs")

    assert list_reminded_vessels(office) == []
