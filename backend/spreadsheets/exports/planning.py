"""The crew plan, and the days that each person spends on board."""

from collections import Counter
from collections.abc import Iterable, Iterator
from datetime import datetime
from functools import cache
from typing import IO, Any

from django.db.models import QuerySet
from django.utils import dateformat
from django.utils.translation import gettext as _

from accounts.models import User
from core.compiled_queries import CompiledQuery, open_rows
from core.roles import Role
from core.sql_functions import Epoch, Text
from planning.models import Assignment, RoleOnBoard
from planning.reads import queries
from planning.reads.rows import to_datetime
from planning.reads.work_summary import read_dates_on_board
from planning.rules.intervals import DayGrid
from spreadsheets.imports.assignments import AssignmentImporter
from spreadsheets.vocabulary import RANKS, ROLES, ROLES_ON_BOARD
from spreadsheets.writing import Column, Table, Value, write_xlsx

# The import field of each column, and its value in the query.
PLAN_COLUMNS: dict[str, str | Epoch] = {
    "vessel": "vessel__name",
    "registration_no": "vessel__registration_no",
    "user": "user__name",
    "email": "user__email",
    "role_on_board": "role_on_board",
    "start": Epoch("start"),
    "end": Epoch("end"),
    "note": "note",
    "walboord_id": "id",
}


@CompiledQuery
def _select_assignments(start: datetime, end: datetime) -> QuerySet[Assignment, Any]:
    return (
        Assignment.objects.filter(end__gt=start, start__lt=end)
        .order_by("vessel__name", "vessel_id", "start", "role_on_board", "user__name")
        .values_list(*PLAN_COLUMNS.values())
    )


def write_plan(output: IO[bytes], grid: DayGrid) -> None:
    """List the assignments that overlap `grid`, in the columns that the import reads."""
    fields = {field.name: field for field in AssignmentImporter.fields}
    columns = [fields[name].build_column() for name in PLAN_COLUMNS]
    start, end = map(to_datetime, grid.interval)
    with open_rows(_select_assignments(start=start, end=end)) as rows:
        write_xlsx(output, Table(str(AssignmentImporter.title), columns, _build_plan_rows(rows)))


def _build_plan_rows(rows: Iterable[Any]) -> Iterator[list[Value]]:
    role_labels = {role: ROLES_ON_BOARD.get_label(role) for role in RoleOnBoard}
    for *references, role, start, end, note, assignment_id in rows:
        times = to_datetime(start), to_datetime(end)
        yield [*references, role_labels[role], *times, note, assignment_id]


def write_days_on_board(output: IO[bytes], grid: DayGrid) -> None:
    """Count each person's days by month, as their page does."""
    users = User.objects.order_by("name").values_list(
        Text("id"), "name", "email", "role", "rank", "active"
    )
    dates_by_user = read_dates_on_board(queries.query_people().get_result(), grid)
    months_by_date = {day: day.replace(day=1) for day in grid.dates[: grid.day_count]}
    months = sorted(set(months_by_date.values()))

    @cache
    def get_position(role: str, rank: str | None) -> str:
        return RANKS.get_label(rank) or ROLES.get_label(role)

    table_rows: list[list[Value]] = []
    for user_id, name, email, role, rank, is_active in users:
        dates = dates_by_user.get(user_id, [])
        if dates or (is_active and role != Role.OFFICE):
            day_counts = Counter(months_by_date[day] for day in dates)
            month_cells = (day_counts[month] for month in months)
            table_rows.append([name, email, get_position(role, rank), len(dates), *month_cells])
    columns = [
        Column(_("Person"), 28),
        Column(_("E-mail"), 30),
        Column(_("Role"), 16),
        Column(_("Days on board")),
        *(Column(dateformat.format(month, "M Y")) for month in months),
    ]
    write_xlsx(output, Table(_("Days on board"), columns, table_rows))
