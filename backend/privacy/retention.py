"""Daily purge jobs. Each runs inside one company's scope."""

from datetime import timedelta
from pathlib import Path

from django.core.files.storage import default_storage
from django.utils import timezone

from accounts.models import Company, DeviceToken, SignInCode
from core.models import IdempotencyKey
from files.cleanup import delete_file_if_unused, filter_unused_files
from files.models import StoredFile
from notifications.models import Notification

TOKEN_IDLE_LIMIT = timedelta(days=90)
NOTIFICATION_LIFETIME = timedelta(days=180)
# Longer than a device can stay signed in unused, so its outbox cannot store an item twice.
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=365)
# A younger file may belong to a request that has not committed yet.
ORPHAN_MINIMUM_AGE = timedelta(days=1)


def purge_expired_records(company: Company) -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    DeviceToken.objects.filter(last_used_at__lt=now - TOKEN_IDLE_LIMIT).delete()
    Notification.objects.filter(created_at__lt=now - NOTIFICATION_LIFETIME).delete()
    IdempotencyKey.objects.filter(created_at__lt=now - IDEMPOTENCY_KEY_LIFETIME).delete()


def purge_orphaned_files(company: Company) -> None:
    """Delete files that no record uses, and content that a crash left without a row."""
    cutoff = timezone.now() - ORPHAN_MINIMUM_AGE
    unused_files = filter_unused_files(StoredFile.objects.filter(created_at__lt=cutoff))
    for file_id in unused_files.values_list("id", flat=True):
        delete_file_if_unused(file_id)

    known_paths = {
        Path(default_storage.path(name))
        for stored_file in StoredFile.objects.iterator()
        for name in stored_file.get_storage_names()
    }
    for path in set(Path(default_storage.path(str(company.id))).glob("*/*")) - known_paths:
        if path.stat().st_mtime < cutoff.timestamp():
            path.unlink()
