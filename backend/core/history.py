"""Records who changed a record, what and when."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.db import models

from core.models import ChangeAction, ChangeRecord, CompanyOwnedModel
from core.naming import convert_to_camel_case

if TYPE_CHECKING:
    from accounts.models import User

Snapshot = dict[str, Any]


def take_snapshot(record: CompanyOwnedModel) -> Snapshot:
    """Return the values of the editable, non-JSON fields of `record`, by attribute name."""
    return {
        field.attname: getattr(record, field.attname)
        for field in record._meta.fields
        if field.editable and not isinstance(field, models.JSONField)
    }


def record_change(
    actor: "User",
    resource: str,
    record: CompanyOwnedModel,
    action: ChangeAction,
    before: Snapshot | None = None,
) -> None:
    """Add a history entry. For an update, `before` is the snapshot taken before it."""
    _build_change_record(actor, resource, record, action, before).save()


def record_changes(
    actor: "User",
    resource: str,
    records: Iterable[CompanyOwnedModel],
    action: ChangeAction,
    snapshots: Mapping[UUID, Snapshot] | None = None,
) -> None:
    """Like `record_change`, in one query. For updates, `snapshots` holds each `before` by id."""
    ChangeRecord.objects.bulk_create(
        (
            _build_change_record(actor, resource, record, action, (snapshots or {}).get(record.id))
            for record in records
        ),
        batch_size=1000,
    )


def _build_change_record(
    actor: "User",
    resource: str,
    record: CompanyOwnedModel,
    action: ChangeAction,
    before: Snapshot | None,
) -> ChangeRecord:
    changes = [
        {
            "field": convert_to_camel_case(name),
            "before": _format_value(value),
            "after": _format_value(getattr(record, name)),
        }
        for name, value in (before or {}).items()
        if value != getattr(record, name)
    ]
    return ChangeRecord(
        company_id=record.company_id,
        resource=resource,
        record_id=record.id,
        actor=actor,
        subject_id=getattr(record, "user_id", None),
        action=action,
        changes=changes,
    )


def _format_value(value: object) -> str | None:
    if isinstance(value, datetime):
        return value.astimezone(UTC).isoformat()
    return None if value is None else str(value)
