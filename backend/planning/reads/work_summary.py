"""One person's days on board by year, and their open warnings."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from typing import Any, TypedDict
from uuid import UUID

from django.http import Http404

from accounts.models import Company
from planning.reads import queries, rows
from planning.reads.warnings import AssignmentWarningPayload, list_assignment_warnings
from planning.rules.intervals import DayGrid, Interval, subtract_intervals
from planning.rules.rest import list_dates_on_board


class YearOnBoardPayload(TypedDict):
    year: int
    # Up to and including today.
    sailed_day_count: int
    planned_day_count: int


class WorkSummaryPayload(TypedDict):
    years: list[YearOnBoardPayload]
    warnings: list[AssignmentWarningPayload]


def read_dates_on_board(
    people: Mapping[str, rows.PersonRow], grid: DayGrid, **filters: Any
) -> dict[str, list[date]]:
    """Return the days on board by user id, without absences and the time after a deactivation."""
    absences = queries.query_absences(grid, **filters).get_result()
    unavailable = rows.group_unavailable_intervals(people.values(), absences, grid.time_zone)
    intervals: dict[str, list[Interval]] = defaultdict(list)
    for row in queries.query_presences(grid.interval, **filters).get_result():
        interval = Interval(row.start, row.end)
        intervals[row.user_id] += subtract_intervals(interval, unavailable[row.user_id])
    return {user_id: list_dates_on_board(intervals[user_id], grid) for user_id in people}


def read_work_summary(company: Company, user_id: UUID) -> WorkSummaryPayload:
    """Summarise the previous, current and next year."""
    people = queries.query_people(id=user_id).get_result()
    if not people:
        raise Http404
    today = company.get_today()
    years = range(today.year - 1, today.year + 2)
    start_date = date(years.start, 1, 1)
    grid = DayGrid(start_date, (date(years.stop, 1, 1) - start_date).days, company.zone_info)

    dates = read_dates_on_board(people, grid, user_id=user_id)[str(user_id)]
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
