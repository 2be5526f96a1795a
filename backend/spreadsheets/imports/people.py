from typing import Any

from django.db import transaction
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from accounts.serializers import UserSerializer
from accounts.services import invite_user, update_user
from core.live import Audience, publish_event
from core.roles import Role
from spreadsheets.cells import Cell
from spreadsheets.imports import fields as shared_fields
from spreadsheets.imports.fields import Field
from spreadsheets.imports.importer import (
    BATCH_SIZE,
    Importer,
    ImportRow,
    RowAction,
    join_name_parts,
    validate_values,
)
from spreadsheets.imports.matching import load_people_index
from spreadsheets.vocabulary import BOOLEANS, LANGUAGES, RANKS, ROLES


def parse_role(cell: Cell) -> Any:
    """Offices keep roles and ranks in one column, so a rank there means a crew member."""
    return Role.CREW if RANKS.find_value(cell) else ROLES.parse_cell(cell)


def parse_rank(cell: Cell) -> Any:
    return None if ROLES.find_value(cell) else RANKS.parse_cell(cell)


class PeopleImporter(Importer[User]):
    title = _("People")
    fields = (
        Field(
            "name",
            _("Name"),
            shared_fields.PERSON_NAME_SYNONYMS,
            shared_fields.parse_name,
            is_required=True,
            example="Jan Smit",
            width=28,
        ),
        shared_fields.FIRST_NAME,
        shared_fields.NAME_PREFIX,
        shared_fields.EMAIL,
        Field("role", _("Role"), shared_fields.ROLE_SYNONYMS, parse_role, ROLES, example=_("Crew")),
        Field("rank", _("Rank"), "rang, Dienstgrad", parse_rank, RANKS, example=_("Helmsman")),
        shared_fields.PHONE,
        Field("language", _("Language"), vocabulary=LANGUAGES, example=_("Dutch")),
        Field(
            "notice_days",
            _("Notice in days"),
            "notice",
            shared_fields.parse_whole_number,
            example=2,
        ),
        Field("travels_by_air", _("Travels by air"), "flies", vocabulary=BOOLEANS, example=_("No")),
    )

    def plan_rows(self) -> None:
        for row in self.rows:
            join_name_parts(row, "name")
            _split_role_and_rank(row)
        load_people_index().match_rows(self.rows)

        serializer = UserSerializer(partial=True)
        defaults = {"role": Role.CREW, "language": self.actor.language}
        for row in self.rows:
            values = row.values if row.stored else defaults | row.values
            row.set_changes(validate_values(serializer, row, values))
            # This also keeps one office user who can sign in.
            if row.stored == self.actor and "role" in row.changes:
                row.add_error("role", "own_role_change")
        self._check_email_availability()

    def save_rows(self, *, sends_invitations: bool) -> None:
        users = [User(**row.changes) for row in self.list_rows(RowAction.CREATE)]
        User.objects.bulk_create(users, BATCH_SIZE)
        if sends_invitations:
            for user in users:
                invite_user(user)

        updates = {row.stored.id: row.changes for row in self.rows if row.stored and row.changes}
        # update_user writes every column, so it needs the current row.
        for user in User.objects.select_for_update(no_key=True).filter(id__in=updates):
            update_user(user, updates[user.id], sends_invitation=sends_invitations)
        audience = Audience.for_office(self.actor.company_id) | Audience.for_users(updates)
        publish_event("users", None, audience)

    def describe_row(self, row: ImportRow[User]) -> list[str]:
        return [
            self.describe_values(row, "name"),
            self.describe_values(row, "role", "rank", "language"),
            self.describe_values(row, "email", "phone"),
        ]

    def count_recipients(self) -> int:
        return sum(not row.stored or row.stored.active for row in self._list_rows_with_new_email())

    def _list_rows_with_new_email(self) -> list[ImportRow[User]]:
        return [row for row in self.rows if "email" in row.changes and not row.errors]

    def _check_email_availability(self) -> None:
        """Only the unique index sees other companies, so insert the addresses and roll back."""
        rows = self._list_rows_with_new_email()
        if not rows:
            return
        emails = sorted(row.changes["email"] for row in rows)
        with transaction.atomic():
            User.objects.bulk_create(
                (User(email=email) for email in emails), BATCH_SIZE, ignore_conflicts=True
            )
            available_emails = set(User.objects.values_list("email", flat=True))
            transaction.set_rollback(True)
        for row in rows:
            if row.changes["email"] not in available_emails:
                row.add_error("email", "email_unavailable")


def _split_role_and_rank(row: ImportRow[User]) -> None:
    if rank := RANKS.find_value(row.cells.get("role")):
        row.values["rank"] = row.values.get("rank") or rank
    if role := ROLES.find_value(row.cells.get("rank")):
        row.values.setdefault("role", role)
    if row.values.get("rank") is None:
        row.values.pop("rank", None)
