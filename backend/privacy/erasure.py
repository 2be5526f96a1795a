"""Anonymises a person, or deletes a whole company."""

import shutil
from contextlib import suppress
from typing import Any

from django.core.files.storage import default_storage
from django.db import connection
from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from accounts.models import Company, User
from core.errors import ConflictError
from core.live import Audience, close_sockets
from core.tenancy import company_scope
from files.models import StoredFile
from notifications.models import Notification
from privacy.registry import get_subject_field_name, list_company_models, list_relations

# A test requires every model that can hold personal data to be in one of these two collections.
DELETED_RECORDS = {
    "accounts.DeviceToken",
    "accounts.PendingInvitation",
    "accounts.SignInCode",
    "core.IdempotencyKey",
    "notifications.Notification",
    "planning.Absence",
    "planning.CalendarFeed",
    "planning.Certificate",
    "tickets.Ticket",
}
# The company's own records outlive the person: each stays, with these fields cleared.
RETAINED_RECORDS: dict[str, dict[str, object]] = {
    "bunker.BunkerReading": {},
    "core.ChangeRecord": {"changes": []},
    # Bookkeeping law requires the amounts and receipts.
    "expenses.Expense": {"note": "", "reject_reason": None},
    "planning.Assignment": {"note": ""},
    # It holds ids only, and is purged after a day.
    "planning.GapFill": {},
    "tasks.Task": {},
    "tasks.TaskEvent": {},
}
RETAINED_USER_FIELDS = {"id", "company", "created_at", "role", "active", "deactivated_at"}


def anonymize_user(user: User) -> None:
    """Remove what identifies `user`. The replacement name is in the active language."""
    if user.active:
        raise ConflictError("user_active", "Only a deactivated person can be anonymised.")
    if user.anonymized_at:
        return

    _delete_notifications_about(user)
    for model in list_company_models():
        if subject_name := get_subject_field_name(model):
            records = model.objects.filter(**{subject_name: user})
            if model._meta.label in DELETED_RECORDS:
                records.delete()
            else:
                _clear_records(records)

    for field in User._meta.fields:
        if field.name not in RETAINED_USER_FIELDS:
            setattr(user, field.attname, field.get_default())
    user.name = f"{_('Anonymised person')} {user.id.hex[:4].upper()}"
    user.anonymized_at = timezone.now()
    user.save()


def _delete_notifications_about(user: User) -> None:
    """Those about the user's tasks may hold a name that the user no longer has."""
    task_ids = {
        *user.created_tasks.values_list("id", flat=True),
        *user.task_events.values_list("task_id", flat=True),
    }
    Notification.objects.filter(
        Q(ref_id=user.id)
        | Q(params__person=user.name)
        | Q(params__has_key="person", ref_id__in=task_ids)
    ).delete()


def _clear_records(records: QuerySet[Any]) -> None:
    records.update(**RETAINED_RECORDS[records.model._meta.label])
    # The name that a file was uploaded under often holds the person's.
    for field in list_relations(records.model, StoredFile):
        StoredFile.objects.filter(pk__in=records.values(field.attname)).update(name=field.name)


def delete_company(company: Company) -> None:
    """Delete every record and file of `company`."""
    with company_scope(company.id), connection.cursor() as cursor:
        # Foreign keys are checked at commit, so the order of the tables is free.
        for model in list_company_models():
            table = connection.ops.quote_name(model._meta.db_table)
            cursor.execute(f"DELETE FROM {table} WHERE company_id = %s", [company.id])
        Company.objects.filter(pk=company.id).delete()
        close_sockets(Audience.for_company(company.id))
    with suppress(FileNotFoundError):
        shutil.rmtree(default_storage.path(str(company.id)))
