from collections import defaultdict
from dataclasses import replace
from datetime import UTC, date, datetime, time
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db.models import Q
from django.utils import dateformat, timezone
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from core.roles import Role
from fleet.models import Vessel
from planning.models import Assignment, RoleOnBoard
from planning.reads.rows import to_datetime
from planning.rules.intervals import get_date_interval
from planning.rules.rotation import DEFAULT_CHANGE_TIME
from planning.serializers.assignments import AssignmentSerializer
from planning.services.assignments import (
    copy_assignment,
    find_conflicts,
    save_assignments,
    validate_assignment,
)
from spreadsheets.cells import Cell, format_cell, get_name_key, remove_invisible_characters
from spreadsheets.imports import fields as shared_fields
from spreadsheets.imports.dates import parse_moment, parse_time_of_day
from spreadsheets.imports.fields import Field
from spreadsheets.imports.importer import (
    Importer,
    ImportRow,
    RowAction,
    join_name_parts,
    validate_values,
)
from spreadsheets.imports.matching import RecordIndex, load_people_index, load_vessel_index
from spreadsheets.vocabulary import RANKS, ROLES_ON_BOARD

Row = ImportRow[Assignment]

BOUNDS = ("start", "end")


def parse_role_on_board(cell: Cell) -> Any:
    return RoleOnBoard.CREW if RANKS.find_value(cell) else ROLES_ON_BOARD.parse_cell(cell)


def parse_note(cell: Cell) -> str:
    """Keep the line breaks."""
    return remove_invisible_characters(cell) if isinstance(cell, str) else format_cell(cell)


def parse_id(cell: Cell) -> UUID | None:
    try:
        return UUID(format_cell(cell))
    except ValueError:
        return None


class AssignmentImporter(Importer[Assignment]):
    title = _("Crew plan")
    fields = (
        Field(
            "vessel",
            _("Vessel"),
            shared_fields.VESSEL_NAME_SYNONYMS,
            is_required=True,
            example="Rijnstroom",
            width=22,
        ),
        replace(shared_fields.REGISTRATION_NO, example=None),
        Field(
            "user",
            _("Person"),
            shared_fields.PERSON_NAME_SYNONYMS,
            is_required=True,
            example="Jan Smit",
            width=28,
        ),
        shared_fields.FIRST_NAME,
        shared_fields.NAME_PREFIX,
        replace(shared_fields.EMAIL, example=None),
        Field(
            "role_on_board",
            _("Role on board"),
            f"{shared_fields.ROLE_SYNONYMS}, functie aan boord, Funktion an Bord, rank, rang",
            parse_role_on_board,
            ROLES_ON_BOARD,
            example=_("Captain"),
        ),
        Field(
            "start",
            _("Start"),
            "start date, startdatum, begindatum, from, van, vanaf, von, ab, Anfang, on board, "
            "aan boord, an Bord, sign on, opstappen, opstapdatum, datum van, Datum von, date from",
            parse_moment,
            is_required=True,
            example="01-05-2027 12:00",
            width=18,
        ),
        Field("start_time", _("Start time"), "starttijd, tijd, Uhrzeit, time", parse_time_of_day),
        Field(
            "end",
            _("End"),
            "end date, eind, einddatum, Enddatum, to, until, tot, t/m, tot en met, bis, off board, "
            "van boord, von Bord, sign off, afstappen, afstapdatum, datum tot, Datum bis, date to",
            parse_moment,
            is_required=True,
            example="15-05-2027 12:00",
            width=18,
        ),
        Field("end_time", _("End time"), "tijd, Uhrzeit, time", parse_time_of_day),
        Field(
            "note",
            _("Note"),
            "notes, remark, remarks, comment, comments, opmerking, opmerkingen, Bemerkung, "
            "Bemerkungen, Anmerkung, Kommentar",
            parse_note,
            example="",
            width=40,
        ),
        Field("walboord_id", "Walboord ID", parser=parse_id, width=38),
    )

    def plan_rows(self) -> None:
        for row in self.rows:
            _merge_columns(row)
        stored_by_id = self._load_stored_assignments()
        people, vessels = load_people_index(), load_vessel_index()
        for row in self.rows:
            row.stored = stored_by_id.get(row.values.get("walboord_id"))
            _resolve_reference(row, "user", "email", people)
            _resolve_reference(row, "vessel", "registration_no", vessels)
        self._match_rows(list(stored_by_id.values()))

        serializer = AssignmentSerializer(partial=True)
        for row in self.rows:
            if not row.errors:
                attributes = validate_values(serializer, row, _build_form_values(row))
                # A local time in the repeated autumn hour never equals one in another zone.
                attributes |= {n: attributes[n].astimezone(UTC) for n in BOUNDS if n in attributes}
                row.set_changes(
                    attributes | {name: row.values[name] for name in ("user", "vessel")}
                )
        self._check_plan()

    def save_rows(self, *, sends_invitations: bool) -> None:
        save_assignments(
            self.actor,
            created=list(map(_build_assignment, self.list_rows(RowAction.CREATE))),
            updated=list(map(_build_assignment, self.list_rows(RowAction.UPDATE))),
        )

    def describe_row(self, row: Row) -> list[str]:
        return [
            self.describe_values(row, "user"),
            self.describe_values(row, "vessel", "role_on_board"),
            " – ".join(filter(None, (self.describe_values(row, name) for name in BOUNDS))),
        ]

    def count_recipients(self) -> int:
        users = {row.values["user"] for row in self._list_changed_rows()}
        users |= {row.stored.user for row in self._list_changed_rows() if row.stored}
        return sum(user.active for user in users)

    def format_value(self, name: str, value: Any) -> str:
        if isinstance(value, User | Vessel):
            return value.name
        if isinstance(value, date):
            if value not in self._formatted_moments:
                self._formatted_moments[value] = _spell_out_moment(value)
            return self._formatted_moments[value]
        return super().format_value(name, value)

    @cached_property
    def _formatted_moments(self) -> dict[date, str]:
        return {}

    def _list_changed_rows(self) -> list[Row]:
        return [row for row in self.rows if row.changes and not row.errors]

    def _load_stored_assignments(self) -> dict[Any, Assignment]:
        """Return the assignments that the rows identify or that lie within their dates."""
        condition = Q(id__in=[key for row in self.rows if (key := row.values.get("walboord_id"))])
        dates = [_get_date(row.values[n]) for row in self.rows for n in BOUNDS if n in row.values]
        if dates:
            span = get_date_interval(min(dates), max(dates), self.actor.company.zone_info)
            condition |= Q(end__gte=to_datetime(span.start), start__lte=to_datetime(span.end))
        return Assignment.objects.filter(condition).prefetch_related("user", "vessel").in_bulk()

    def _match_rows(self, assignments: list[Assignment]) -> None:
        """Match by person and vessel, and by the start or else the end, exact or else by date."""
        rows = [row for row in self.rows if not row.errors]
        matched_ids = {row.stored.id for row in rows if row.stored}
        for name, get_key in (("start", _get_moment), ("start", _get_date), ("end", _get_date)):
            candidates = defaultdict(list)
            for item in assignments:
                if item.id not in matched_ids:
                    moment = _to_local_minute(getattr(item, name))
                    candidates[item.user_id, item.vessel_id, get_key(moment)].append(item)
            for row in rows:
                key = (row.values["user"].id, row.values["vessel"].id, get_key(row.values[name]))
                if row.stored is None and len(candidates[key]) == 1:
                    row.stored = candidates[key].pop()
                    matched_ids.add(row.stored.id)

        row_numbers: dict[UUID, int] = {}
        for row in rows:
            if row.stored and row_numbers.setdefault(row.stored.id, row.number) != row.number:
                other_row_number = row_numbers[row.stored.id]
                row.add_error("walboord_id", "id_duplicate", other_row_number=other_row_number)

    def _check_plan(self) -> None:
        """Apply the checks of `save_assignments` to each row."""
        rows = self._list_changed_rows()
        assignments = list(map(_build_assignment, rows))
        previous = {row.stored.id: row.stored for row in rows if row.stored}
        conflicts = find_conflicts(assignments, self.actor.company, previous)
        for row, assignment, conflict in zip(rows, assignments, conflicts, strict=True):
            with row.collect_errors("user"):
                validate_assignment(assignment, previous, assignment.vessel.archived)
            if conflict:
                row.add_error("start", conflict["code"], conflict=conflict)


def _merge_columns(row: Row) -> None:
    join_name_parts(row, "user")
    for name in BOUNDS:
        elapsed = row.values.pop(f"{name}_time", None)
        if name not in row.values:
            row.add_error(name, "required")
        elif elapsed is not None:
            row.values[name] = datetime.combine(row.values[name], time.min) + elapsed


def _resolve_reference(row: Row, name: str, identifier_name: str, index: RecordIndex[Any]) -> None:
    """Replace the typed name in `row.values` with its record."""
    text, identifier = row.values.get(name, ""), row.values.get(identifier_name)
    # The stored record may be a namesake, an anonymised person or a deleted vessel.
    if row.stored and index.is_same_record(getattr(row.stored, name), text, identifier):
        row.values[name] = getattr(row.stored, name)
    elif text or identifier:
        with row.collect_errors(name):
            row.values[name] = index.resolve_reference(text, identifier)
    else:
        row.add_error(name, "required")


def _build_form_values(row: Row) -> dict[str, Any]:
    values = {name: row.values[name] for name in ("role_on_board", "note") if name in row.values}
    if row.stored is None:
        is_captain = row.values["user"].role == Role.CAPTAIN
        values.setdefault("role_on_board", RoleOnBoard.CAPTAIN if is_captain else RoleOnBoard.CREW)
    elif get_name_key(values.get("note")) == get_name_key(row.stored.note):
        values.pop("note", None)
    for name in BOUNDS:
        values[name] = _resolve_moment(row.values[name], getattr(row.stored, name, None))
    return values


def _resolve_moment(moment: date, stored: datetime | None) -> datetime:
    """Keep `stored` if it equals `moment` to the precision of the cell: a day or a minute."""
    if stored and moment in (_to_local_minute(stored), timezone.localdate(stored)):
        return stored
    return timezone.make_aware(_get_moment(moment))


def _build_assignment(row: Row) -> Assignment:
    return copy_assignment(row.stored, **row.changes) if row.stored else Assignment(**row.changes)


def _to_local_minute(moment: datetime) -> datetime:
    return timezone.make_naive(moment).replace(second=0, microsecond=0)


def _get_date(moment: date) -> date:
    return moment.date() if isinstance(moment, datetime) else moment


def _get_moment(moment: date) -> datetime:
    return moment if isinstance(moment, datetime) else datetime.combine(moment, DEFAULT_CHANGE_TIME)


def _spell_out_moment(moment: date) -> str:
    local_time = _get_moment(moment)
    if timezone.is_aware(local_time):
        local_time = timezone.localtime(local_time)
    # Translators: a Django date format, as in "1 May 2027, 12:00".
    return dateformat.format(local_time, gettext("j F Y, H:i"))
