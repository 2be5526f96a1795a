from datetime import UTC, date, datetime
from itertools import pairwise

from planning.rules.rotation import expand_rotation, shift_local_time
from planning.tests.rules.builders import TIME_ZONE


def build_noon(month, day):
    return datetime(2027, month, day, 12, tzinfo=TIME_ZONE)


def test_rotation_keeps_local_time_across_daylight_saving():
    start = build_noon(3, 17).astimezone(UTC)

    periods = expand_rotation(start, 2, 2, date(2027, 6, 1), TIME_ZONE)

    assert periods[0].end.isoformat() == "2027-03-31T12:00:00+02:00"


def test_periods_alternate_without_a_break_and_end_on_the_until_date():
    periods = expand_rotation(build_noon(1, 4), 4, 2, date(2027, 3, 1), TIME_ZONE)

    assert [(period.end, period.is_partner) for period in periods] == [
        (build_noon(2, 1), False),
        (build_noon(2, 15), True),
        (build_noon(3, 1), False),
    ]
    assert all(earlier.end == later.start for earlier, later in pairwise(periods))


def test_shift_across_daylight_saving_moves_other_times_by_whole_days():
    old, new = build_noon(3, 27).astimezone(UTC), build_noon(3, 29).astimezone(UTC)

    assert shift_local_time(build_noon(5, 1), old, new, TIME_ZONE) == build_noon(5, 3)
