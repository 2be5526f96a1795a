from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine
from django.core.management import CommandError, call_command
from django.utils import timezone

from accounts.tests.factories import CompanyFactory
from config.celery import celery_app
from daily_jobs.jobs import dispatch_daily_jobs
from fleet.models import Vessel

pytestmark = pytest.mark.django_db

FAILING_COMPANY_NAME = "Failing Shipping"


def add_dated_vessel(company):
    Vessel.objects.create(name=str(timezone.localdate()), min_crew=1)


def write_then_fail(company):
    if company.name == FAILING_COMPANY_NAME:
        Vessel.objects.create(name="Partial write", min_crew=1)
        raise RuntimeError("Simulated job failure.")


def list_vessel_names(company):
    return sorted(Vessel.objects.filter(company=company).values_list("name", flat=True))


def dispatch_at(utc_hour, day=10):
    with time_machine.travel(datetime(2027, 5, day, utc_hour, tzinfo=UTC)):
        dispatch_daily_jobs()


@pytest.fixture(autouse=True)
def _register_jobs(settings):
    settings.DAILY_JOBS = [f"{__name__}.write_then_fail", f"{__name__}.add_dated_vessel"]
    settings.DAILY_PURGE_JOBS = []


def test_beat_dispatches_every_hour():
    entry = celery_app.conf.beat_schedule["dispatch-daily-jobs"]

    assert entry["task"] == dispatch_daily_jobs.name
    assert entry["schedule"].hour == set(range(24))


def test_jobs_start_at_seven_in_the_company_time_zone():
    bucharest = CompanyFactory(name="Bucharest", time_zone="Europe/Bucharest")
    amsterdam = CompanyFactory(name="Amsterdam", time_zone="Europe/Amsterdam")

    dispatch_at(utc_hour=4)

    assert list_vessel_names(bucharest) == ["2027-05-10"]
    assert list_vessel_names(amsterdam) == []


def test_job_runs_with_the_company_time_zone_active():
    company = CompanyFactory(time_zone="Asia/Manila")

    dispatch_at(utc_hour=23)

    assert list_vessel_names(company) == ["2027-05-11"]


def test_jobs_are_dispatched_once_per_local_date(company):
    dispatch_at(utc_hour=5)
    dispatch_at(utc_hour=6)
    dispatch_at(utc_hour=5, day=11)

    assert list_vessel_names(company) == ["2027-05-10", "2027-05-11"]


def test_run_missed_in_the_morning_is_dispatched_later(company):
    dispatch_at(utc_hour=13)

    assert list_vessel_names(company) == ["2027-05-10"]


def test_failed_job_rolls_back_and_stops_no_other_job_or_company():
    failing_company = CompanyFactory(name=FAILING_COMPANY_NAME)
    healthy_company = CompanyFactory(name="Healthy Shipping")

    dispatch_at(utc_hour=5)

    assert list_vessel_names(failing_company) == ["2027-05-10"]
    assert list_vessel_names(healthy_company) == ["2027-05-10"]


def test_failed_run_is_retried_at_the_next_dispatch():
    company = CompanyFactory(name=FAILING_COMPANY_NAME)

    dispatch_at(utc_hour=5)
    dispatch_at(utc_hour=6)

    assert list_vessel_names(company) == ["2027-05-10", "2027-05-10"]


@pytest.mark.parametrize(
    ("setting_name", "expected_run_count"), [("DAILY_JOBS", 0), ("DAILY_PURGE_JOBS", 1)]
)
def test_company_without_subscription_gets_only_purges(settings, setting_name, expected_run_count):
    company = CompanyFactory(subscription_active=False)
    setattr(settings, setting_name, [f"{__name__}.add_dated_vessel"])

    dispatch_at(utc_hour=5)

    assert len(list_vessel_names(company)) == expected_run_count


@time_machine.travel(datetime(2027, 5, 10, 1, tzinfo=UTC))
def test_command_runs_every_company_at_any_hour_and_names_failures():
    failing_company = CompanyFactory(name=FAILING_COMPANY_NAME)
    healthy_company = CompanyFactory(name="Healthy Shipping")

    with pytest.raises(CommandError, match=f"write_then_fail .company {failing_company.id}"):
        call_command("run_daily_jobs")

    assert list_vessel_names(healthy_company) == ["2027-05-10"]


def test_command_can_be_limited_to_one_company(company, other_company):
    call_command("run_daily_jobs", f"--company-id={company.id}")

    assert len(list_vessel_names(company)) == 1
    assert list_vessel_names(other_company) == []


def test_command_refuses_an_unknown_company():
    with pytest.raises(CommandError, match="No company has the id"):
        call_command("run_daily_jobs", f"--company-id={uuid4()}")
