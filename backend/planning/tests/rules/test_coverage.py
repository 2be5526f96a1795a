from datetime import date
from itertools import groupby, pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from planning.rules.coverage import (
    CoverageRange,
    compute_coverage,
    list_coverage_days,
    list_coverage_ranges,
)
from planning.rules.crewing import Crewing, Presence
from planning.rules.gaps import Gap, find_gaps
from planning.rules.intervals import DayGrid
from planning.tests.rules.builders import (
    MAY,
    TIME_ZONE,
    build_crewing,
    build_interval,
    build_presence,
    to_timestamp,
)


def get_warnings(crewing):
    days = list_coverage_days(crewing, MAY)
    return {day["date"].day: day["warnings"] for day in days if day["warnings"]}


def get_gaps(crewing):
    coverage = compute_coverage(crewing, MAY.extend(1, 1))
    return find_gaps(coverage, crewing.out_of_service, MAY.interval)


def test_vessel_without_crew_has_both_warnings_every_day():
    assert get_warnings(Crewing(3)) == {day: ["understaffed", "no_captain"] for day in range(1, 32)}


def test_assignment_ending_at_midnight_does_not_cover_next_day():
    warnings = get_warnings(build_crewing(1, build_presence("captain", -5, 10, end_hour=0)))

    assert min(warnings) == 10


def test_person_with_two_assignments_on_one_day_counts_once():
    crewing = build_crewing(2, build_presence("captain", 1, 5), build_presence("captain", 5, 9))

    assert list_coverage_days(crewing, MAY)[4]["crew_count"] == 1


def test_captain_relieved_hours_after_leaving_gives_handover_gap():
    crewing = build_crewing(
        1,
        build_presence("captain-1", -5, 10, end_hour=8),
        build_presence("captain-2", 10, 40, start_hour=18),
    )

    assert get_warnings(crewing) == {10: ["handover_gap"]}
    assert get_gaps(crewing) == [Gap(*build_interval(10, 10, 8, 18), True, is_handover=True)]


@pytest.mark.parametrize(
    ("today", "hour", "expected"),
    [(10, 17, {10: ["handover_gap"]}), (10, 18, {}), (11, 9, {10: ["handover_gap"]})],
    ids=["still open", "ended earlier today", "ended on an earlier day"],
)
def test_shortage_that_ended_earlier_today_gives_no_handover_gap(today, hour, expected):
    crewing = build_crewing(
        1,
        build_presence("captain-1", -5, 10, end_hour=8),
        build_presence("captain-2", 10, 40, start_hour=18),
        elapsed_today=build_interval(today, today, 0, hour),
    )

    assert get_warnings(crewing) == expected


def test_two_relieved_by_two_on_vessel_needing_three_gives_handover_gap():
    crewing = build_crewing(
        3,
        build_presence("captain-1", -5, 10),
        build_presence("crew-1", -5, 10),
        build_presence("captain-2", 10, 40),
        build_presence("crew-2", 10, 40),
    )

    warnings = get_warnings(crewing)

    assert [warnings[9], warnings[10]] == [["understaffed"], ["handover_gap"]]


def test_morning_after_uncrewed_day_gives_no_handover_gap():
    crewing = build_crewing(1, build_presence("captain", 10, 40, start_hour=8))

    assert max(get_warnings(crewing)) == 9


def test_vessel_needing_two_captains_warns_with_one():
    crewing = build_crewing(
        2, build_presence("captain", -5, 40), build_presence("crew", -5, 40), min_captains=2
    )

    assert get_warnings(crewing)[10] == ["no_captain"]


def test_out_of_service_days_have_no_warnings_or_gaps():
    crewing = build_crewing(
        1,
        build_presence("captain-1", -5, 9),
        build_presence("captain-2", 21, 40),
        out_of_service=[build_interval(10, 21, 0, 0)],
    )

    assert get_warnings(crewing) == {}
    assert get_gaps(crewing) == []


def test_adn_warning_starts_the_day_after_the_last_certificate_expires():
    crewing = build_crewing(
        1,
        build_presence("captain", -5, 40),
        requires_adn=True,
        adn_expiries={"captain": to_timestamp(30, 0)},
    )

    assert get_warnings(crewing) == {30: ["no_adn"], 31: ["no_adn"]}


def test_ranges_join_consecutive_days_and_report_the_largest_shortage():
    crewing = build_crewing(3, build_presence("captain", -5, 40), build_presence("crew", -5, 20))

    ranges = list_coverage_ranges(compute_coverage(crewing, MAY.extend(1, 1)), MAY)

    assert ranges == [
        CoverageRange(
            kind="understaffed",
            start_date=date(2027, 5, 1),
            end_date=date(2027, 5, 31),
            missing_count=2,
        )
    ]


@pytest.mark.parametrize(("min_crew", "roles"), [(1, [True]), (3, [True, False, False])])
def test_each_vacant_position_is_one_gap(min_crew, roles):
    assert [gap.is_captain for gap in get_gaps(Crewing(min_crew))] == roles


# The six days include the end of daylight saving time.
AUTUMN = DayGrid(date(2027, 10, 28), 6, TIME_ZONE)
HOURS = list(range(int(AUTUMN.interval.start), int(AUTUMN.interval.end), 3600))


@st.composite
def generate_crewings(draw):
    presences = []
    for index in range(draw(st.integers(0, 5))):
        times = sorted(draw(st.lists(st.sampled_from(HOURS), max_size=6)))
        presences += [
            Presence(start, end, f"user-{index}", draw(st.booleans()), "vessel")
            for start, end in zip(times[::2], times[1::2], strict=False)
            if start < end
        ]
    return build_crewing(draw(st.integers(1, 3)), *presences, min_captains=draw(st.integers(1, 2)))


def find_warnings_by_brute_force(crewing, hours):
    present = [item for item in crewing.presences if any(item.start <= h < item.end for h in hours)]
    counts = {
        "understaffed": len({item.user_id for item in present}) - crewing.min_crew,
        "no_captain": len({item.user_id for item in present if item.is_captain})
        - crewing.min_captains,
    }
    return [warning for warning, surplus in counts.items() if surplus < 0]


@settings(max_examples=300)
@given(generate_crewings())
def test_coverage_equals_hour_by_hour_evaluation(crewing):
    days = [
        {hour for hour in HOURS if start <= hour < end}
        for start, end in pairwise(AUTUMN.boundaries)
    ]
    expected = [find_warnings_by_brute_force(crewing, day) for day in days]
    failing_hours = {h for day, found in zip(days, expected, strict=True) if found for h in day}
    # Nobody is on board outside the grid, so a shortage at its edge continues into a failing day.
    failing_hours |= {HOURS[0], HOURS[-1]}
    for is_short, run in groupby(HOURS, lambda h: bool(find_warnings_by_brute_force(crewing, [h]))):
        period = set(run)
        for index, day in enumerate(days):
            is_own_shortage = day <= period or (day & period and not period & failing_hours)
            if is_short and is_own_shortage and not expected[index]:
                expected[index] = ["handover_gap"]

    assert [day["warnings"] for day in list_coverage_days(crewing, AUTUMN)] == expected


@given(generate_crewings())
def test_filling_every_gap_clears_the_day_rule_warnings(crewing):
    gaps = find_gaps(compute_coverage(crewing, AUTUMN.extend(1, 1)), [], AUTUMN.interval)
    reliefs = [
        Presence(gap.start, gap.end, f"relief-{index}", gap.is_captain, "vessel")
        for index, gap in enumerate(gaps)
    ]

    crewing.presences = sorted([*crewing.presences, *reliefs])

    warnings = {item for day in list_coverage_days(crewing, AUTUMN) for item in day["warnings"]}
    assert warnings <= {"handover_gap"}


@settings(max_examples=300)
@given(generate_crewings(), st.integers(0, 3), st.integers(1, 3))
def test_report_interval_changes_no_range_or_gap_that_overlaps_it(crewing, first_index, day_count):
    window = DayGrid(AUTUMN.dates[first_index], day_count, TIME_ZONE)

    def describe_window(report_interval):
        coverage = compute_coverage(crewing, AUTUMN.extend(1, 1), report_interval)
        gaps = find_gaps(coverage, [], AUTUMN.interval)
        visible_gaps = [gap for gap in gaps if gap.interval.overlaps(window.interval)]
        return list_coverage_ranges(coverage, window), visible_gaps

    assert describe_window(window.interval) == describe_window(None)


def test_report_interval_keeps_a_later_shortage_on_the_last_day_of_a_gap():
    crewing = build_crewing(
        1,
        build_presence("captain-1", -5, 10),
        build_presence("captain-2", 11, 11, start_hour=8, end_hour=10),
        build_presence("captain-3", 11, 40, start_hour=14),
    )
    grid = MAY.extend(1, 1)

    coverage = compute_coverage(crewing, grid, report_interval=build_interval(10, 11, 0, 0))

    assert coverage.shortages == compute_coverage(crewing, grid).shortages
