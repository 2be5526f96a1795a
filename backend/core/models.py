import uuid
from collections.abc import Mapping
from typing import Any, ClassVar, Self

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone
from django_scopes import ScopedManager

from core.tenancy import get_active_company_id


class CompanyOwnedModel(models.Model):
    """A record of one company. Its migration must add `EnableRowLevelSecurity`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    company = models.ForeignKey(
        "accounts.Company",
        on_delete=models.CASCADE,
        related_name="+",
        editable=False,
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    objects: ClassVar[models.Manager[Self]] = ScopedManager(company="company_id")

    class Meta:
        abstract = True

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        """Default to the active company. Rows from the database arrive as `args`."""
        if not args and "company" not in kwargs:
            kwargs.setdefault("company_id", get_active_company_id())
        super().__init__(*args, **kwargs)

    def __str__(self) -> str:
        return f"{type(self).__name__} {self.id}"

    def set_values(self, values: Mapping[str, Any]) -> None:
        """Assign `values` by field name, without saving."""
        for name, value in values.items():
            setattr(self, name, value)


class IdempotencyKey(CompanyOwnedModel):
    """Maps the `clientId` of a create request to the record that it created."""

    user = models.ForeignKey("accounts.User", on_delete=models.CASCADE, related_name="+")
    client_id = models.CharField(max_length=100)
    resource = models.CharField(max_length=50)
    record_id = models.UUIDField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "resource", "client_id"], name="idempotency_key_unique"
            )
        ]


class ChangeAction(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"


class ChangeRecord(CompanyOwnedModel):
    """One entry in a record's history. It outlives the record."""

    resource = models.CharField(max_length=50)
    record_id = models.UUIDField(db_index=True)
    actor = models.ForeignKey("accounts.User", on_delete=models.CASCADE, related_name="+")
    # The person whom the changed record is about, for their data export and anonymisation.
    subject = models.ForeignKey(
        "accounts.User", on_delete=models.CASCADE, related_name="+", null=True
    )
    action = models.CharField(max_length=10, choices=ChangeAction)
    # A list of {"field", "before", "after"}.
    changes = models.JSONField(default=list, encoder=DjangoJSONEncoder)
