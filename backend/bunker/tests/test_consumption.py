from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from bunker.consumption import (
    LevelSample,
    build_intervals,
    calculate_average_litres_per_day,
    estimate_empty_at,
)

FIRST_OF_MAY = datetime(2027, 5, 1, tzinfo=UTC)


def build_samples(*day_level_pairs):
    return [LevelSample(FIRST_OF_MAY.replace(day=day), level) for day, level in day_level_pairs]


def test_back_dated_reading_splits_its_interval():
    intervals = build_intervals(build_samples((1, 20_000), (5, 16_000), (3, 19_000)))

    assert [interval.litres_per_day for interval in intervals] == [500, 1_500]


def test_average_is_total_litres_over_total_days():
    intervals = build_intervals(build_samples((1, 20_000), (2, 18_000), (6, 16_000)))

    assert calculate_average_litres_per_day(intervals) == 800


def test_rising_level_is_a_refuel_without_a_rate():
    intervals = build_intervals(build_samples((1, 10_000), (3, 30_000), (5, 28_000)))

    assert [(interval.is_refuel, interval.litres_per_day) for interval in intervals] == [
        (True, None),
        (False, 1_000),
    ]


def test_refuel_interval_is_excluded_from_the_average():
    intervals = build_intervals(build_samples((1, 10_000), (3, 30_000), (5, 28_000)))

    assert calculate_average_litres_per_day(intervals) == 1_000


def test_unchanged_level_counts_as_zero_consumption():
    intervals = build_intervals(build_samples((1, 10_000), (2, 10_000), (3, 9_000)))

    assert calculate_average_litres_per_day(intervals) == 500


def test_equal_timestamps_give_no_rate():
    intervals = build_intervals(build_samples((1, 10_000), (1, 9_000)))

    assert intervals[0].litres_per_day is None
    assert calculate_average_litres_per_day(intervals) is None


@pytest.mark.parametrize("samples", [[], build_samples((1, 10_000))])
def test_fewer_than_two_readings_give_no_average(samples):
    assert calculate_average_litres_per_day(build_intervals(samples)) is None


def test_fuel_lasts_for_level_divided_by_rate():
    empty_at = estimate_empty_at(LevelSample(FIRST_OF_MAY, 9_000), litres_per_day=900)

    assert empty_at == FIRST_OF_MAY + timedelta(days=10)


@pytest.mark.parametrize("litres_per_day", [None, 0, 0.001])
def test_no_forecast_without_measurable_consumption(litres_per_day):
    assert estimate_empty_at(LevelSample(FIRST_OF_MAY, 2_000_000), litres_per_day) is None


@given(
    levels_by_hour=st.dictionaries(st.integers(0, 240), st.integers(0, 2_000_000), max_size=12),
    data=st.data(),
)
def test_consumption_matches_hourly_brute_force_in_any_entry_order(levels_by_hour, data):
    samples = [
        LevelSample(FIRST_OF_MAY + timedelta(hours=hour), level)
        for hour, level in data.draw(st.permutations(list(levels_by_hour.items())))
    ]
    hourly_litres = []
    for hour in range(min(levels_by_hour, default=0), max(levels_by_hour, default=0)):
        start = max(candidate for candidate in levels_by_hour if candidate <= hour)
        end = min(candidate for candidate in levels_by_hour if candidate > hour)
        if levels_by_hour[start] >= levels_by_hour[end]:
            hourly_litres.append((levels_by_hour[start] - levels_by_hour[end]) / (end - start))
    expected = 24 * sum(hourly_litres) / len(hourly_litres) if hourly_litres else None

    intervals = build_intervals(samples)

    assert intervals == build_intervals(sorted(samples))
    assert calculate_average_litres_per_day(intervals) == pytest.approx(expected)
