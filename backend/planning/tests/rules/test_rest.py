from datetime import datetime

import pytest

from planning.rules.intervals import Interval
from planning.rules.rest import (
    compute_earned_rest_tenths,
    count_required_rest_days,
    count_work_days,
    list_dates_on_board,
    merge_work_periods,
)
from planning.tests.rules.builders import MAY, TIME_ZONE, build_interval


@pytest.mark.parametrize(("day_count", "tenths"), [(1, 2), (10, 20), (14, 32), (28, 82), (31, 94)])
def test_earned_rest_follows_the_three_rates(day_count, tenths):
    assert compute_earned_rest_tenths(day_count) == tenths


@pytest.mark.parametrize(("day_count", "rest_days"), [(4, 0), (14, 3), (28, 8)])
def test_only_whole_rest_days_are_due(day_count, rest_days):
    assert count_required_rest_days(build_interval(1, 1 + day_count)) == rest_days


def test_end_of_daylight_saving_does_not_add_a_work_day():
    start = datetime(2027, 10, 20, 12, tzinfo=TIME_ZONE)
    end = datetime(2027, 11, 3, 12, tzinfo=TIME_ZONE)

    assert count_work_days(Interval(start.timestamp(), end.timestamp())) == 14


def test_assignments_without_a_rest_day_between_them_are_one_period():
    assignments = [build_interval(1, 8), build_interval(8, 15, 20), build_interval(16, 20)]

    assert merge_work_periods(assignments) == [build_interval(1, 15), build_interval(16, 20)]


def test_day_of_a_transfer_counts_as_one_day_on_board():
    dates = list_dates_on_board([build_interval(-3, 5), build_interval(5, 10)], MAY)

    assert [day.day for day in dates] == list(range(1, 11))
