from hypothesis import given
from hypothesis import strategies as st

from planning.rules.intervals import Interval, iterate_runs, merge_intervals, subtract_intervals

intervals = st.builds(
    lambda start, length: Interval(start, start + length), st.integers(0, 30), st.integers(1, 15)
)


def to_points(items):
    return [point for start, end in items for point in range(start, end)]


@given(intervals, st.lists(intervals))
def test_subtraction_equals_set_difference(interval, removed):
    expected = sorted(set(to_points([interval])) - set(to_points(removed)))

    assert to_points(subtract_intervals(interval, removed)) == expected


@given(st.lists(intervals))
def test_merged_intervals_are_the_runs_of_the_union(items):
    runs = iterate_runs(sorted(set(to_points(items))))

    assert merge_intervals(items) == [(run.start, run.stop) for run in runs]
