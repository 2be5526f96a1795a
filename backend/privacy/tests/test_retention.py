from datetime import timedelta
from pathlib import Path

import pytest
from django.core.management import call_command
from django.utils import timezone

from accounts.jobs import purge_rate_limit_windows
from accounts.models import DeviceToken, RateLimitWindow, SignInCode
from core.models import IdempotencyKey
from expenses.tests.factories import ExpenseFactory
from files.models import StoredFile
from files.tests.factories import StoredFileFactory
from notifications.models import Notification
from notifications.tests.factories import NotificationFactory


@pytest.fixture
def run_purge_after(time_machine, settings, django_capture_on_commit_callbacks):
    settings.DAILY_JOBS = []
    start_time = timezone.now()

    def run_purge(age):
        time_machine.move_to(start_time + age)
        with django_capture_on_commit_callbacks(execute=True):
            call_command("run_daily_jobs")
        purge_rate_limit_windows()

    return run_purge


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (SignInCode, timedelta(minutes=10)),
        (RateLimitWindow, timedelta(hours=1)),
        (DeviceToken, timedelta(days=90)),
        (Notification, timedelta(days=180)),
        (IdempotencyKey, timedelta(days=365)),
    ],
)
def test_record_is_purged_only_after_its_lifetime(
    office, office_client, run_purge_after, model, lifetime
):
    office_client.post("/api/auth/request-code", {"email": office.email})
    office_client.post("/api/vessels", {"name": "Loreley", "minCrew": 2, "clientId": "request-1"})
    NotificationFactory(user=office)

    run_purge_after(lifetime - timedelta(minutes=1))
    assert model.objects.exists()

    run_purge_after(lifetime + timedelta(minutes=1))
    assert not model.objects.exists()


@pytest.mark.parametrize(("age_hours", "is_kept"), [(1, True), (25, False)])
def test_orphaned_files_are_purged_after_a_day(db, run_purge_after, age_hours, is_kept):
    receipt = ExpenseFactory().receipt
    unused_file = StoredFileFactory()
    path_without_row = Path(receipt.original.path).with_name("interrupted-upload")
    path_without_row.write_bytes(b"partial")

    run_purge_after(timedelta(hours=age_hours))

    assert StoredFile.objects.filter(pk=unused_file.pk).exists() == is_kept
    assert Path(unused_file.original.path).exists() == path_without_row.exists() == is_kept
    assert Path(receipt.original.path).exists()
