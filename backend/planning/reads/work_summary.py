"""One person's days on board by year, and their open warnings."""

from datetime import date
from typing import TypedDict
from uuid import UUID

from django.http import Http404

from accounts.models import Company
from planning.reads import rows
from planning.reads.warnings import AssignmentWarningPayload, list_assignment_warnings
from planning.rules.intervals import DayGrid, subtract_intervals
from planning.rules.rest import list_dates_on_board


class YearOnBoardPayload(TypedDict):
    year: int
    # Up to and including today.
    sailed_day_count: int
    planned_day_count: int


class WorkSummaryPayload(TypedDict):
    years: list[YearOnBoardPayload]
    warnings: list[AssignmentWarningPayload]


def read_work_summary(company: Company, user_id: UUID) -> WorkSummaryPayload:
    """Summarise the previous, current and next year. Approved absences are not days on board."""
    people = rows.load_people(id=user_id)
    if not people:
        raise Http404
    today = company.get_today()
    years = range(today.year - 1, today.year + 2)
    start_date = date(years.start, 1, 1)
    grid = DayGrid(start_date, (date(years.stop, 1, 1) - start_date).days, company.zone_info)

    absences = rows.load_absences(grid, user_id=user_id)
    absent = rows.group_approved_absences(absences, grid.time_zone)[str(user_id)]
    dates = list_dates_on_board(
        (
            part
            for row in rows.load_assignments(grid.interval, user_id=user_id)
            for part in subtract_intervals(row.interval, absent)
        ),
        grid,
    )
    return {
        "years": [
            {
                "year": year,
                "sailed_day_count": sum(day.year == year and day <= today for day in dates),
                "planned_day_count": sum(day.year == year and day > today for day in dates),
            }
            for year in years
        ],
        "warnings": list_assignment_warnings(people, grid),
    }
