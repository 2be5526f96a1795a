from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from django.core.management import call_command

from accounts.tests.factories import UserFactory
from daily_jobs.runner import run_company_jobs
from notifications.models import Notification
from planning.tests.factories import AssignmentFactory
from tasks.models import Task
from tasks.tests.factories import TaskFactory
from tests.support import run_concurrently

TOMORROW = date(2027, 5, 11)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 5, 10, 5, tzinfo=UTC)) as traveller:
        yield traveller


def list_reminders(user):
    reminders = Notification.objects.filter(user=user, type="task_due").order_by("created_at")
    return [(reminder.created_at.day, reminder.message) for reminder in reminders]


def run_jobs_daily(clock, day_count):
    for _ in range(day_count):
        call_command("run_daily_jobs")
        clock.shift(timedelta(days=1))


def test_assignee_hears_the_day_before_and_the_office_the_day_after(
    office, captain, crew, vessel, clock
):
    AssignmentFactory(user=captain, vessel=vessel)
    TaskFactory(vessel=vessel, assignee=crew, deadline=date(2027, 5, 12))

    run_jobs_daily(clock, day_count=6)

    assert list_reminders(crew) == [(11, "task_due")]
    assert list_reminders(office) == [(13, "task_overdue")]
    assert list_reminders(captain) == []


@pytest.mark.parametrize("has_deactivated_assignee", [False, True])
def test_captain_hears_when_no_active_user_is_assigned(captain, vessel, has_deactivated_assignee):
    AssignmentFactory(user=captain, vessel=vessel)
    assignee = UserFactory(active=False) if has_deactivated_assignee else None
    TaskFactory(vessel=vessel, assignee=assignee, deadline=TOMORROW)

    call_command("run_daily_jobs")

    assert list_reminders(captain) == [(10, "task_due")]


def test_task_created_after_the_previous_run_is_reminded_on_its_deadline(crew):
    TaskFactory(assignee=crew, deadline=date(2027, 5, 10))

    call_command("run_daily_jobs")

    assert list_reminders(crew) == [(10, "task_due")]


def test_moved_deadline_gets_a_new_reminder(crew, clock):
    TaskFactory(assignee=crew, deadline=TOMORROW)
    run_jobs_daily(clock, day_count=1)

    Task.objects.update(deadline=date(2027, 5, 13))
    run_jobs_daily(clock, day_count=3)

    assert list_reminders(crew) == [(10, "task_due"), (12, "task_due")]


def test_finished_task_causes_no_reminder(office, crew, clock):
    TaskFactory(assignee=crew, deadline=TOMORROW, status="done")

    run_jobs_daily(clock, day_count=4)

    assert list_reminders(crew) == list_reminders(office) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_each_reminder_once(company, office, crew):
    TaskFactory(assignee=crew, deadline=TOMORROW)
    TaskFactory(deadline=date(2027, 5, 9))

    failures = run_concurrently(*[lambda: run_company_jobs(company)] * 4)

    assert failures == [[]] * 4
    assert list_reminders(crew) == [(10, "task_due")]
    assert list_reminders(office) == [(10, "task_overdue")]
