"""Confines the ORM and PostgreSQL to one company."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction
from django_scopes import get_scope, scope

TENANT_ROLE = "walboord_tenant"


@contextmanager
def company_scope(company_id: UUID | str) -> Iterator[None]:
    """Open a transaction in which only the rows of `company_id` can be read or written."""
    company_uuid = UUID(str(company_id))
    # The settings are local to the outermost transaction, so a nested scope must restore them.
    outer_settings = _get_session_settings() if connection.in_atomic_block else None
    with transaction.atomic(), scope(company=company_uuid):
        _set_session_settings(TENANT_ROLE, str(company_uuid))
        yield
        if outer_settings and not transaction.get_rollback():
            _set_session_settings(*outer_settings)


def get_active_company_id() -> UUID | None:
    company_id: UUID | None = get_scope().get("company")
    return company_id


def _get_session_settings() -> tuple[str, str]:
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_setting('role'), current_setting('app.company_id', true)")
        role, company_id = cursor.fetchone()
    return role, company_id or ""


def _set_session_settings(role: str, company_id: str) -> None:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT set_config('role', %s, true), set_config('app.company_id', %s, true)",
            [role, company_id],
        )
