from datetime import date

import pytest

from planning.rules.eligibility import (
    CertificateExpiry,
    Person,
    Position,
    Reason,
    ReasonCode,
    describe_candidate,
    iterate_violations,
    rank_candidates,
)
from planning.tests.rules.builders import build_interval, to_timestamp

POSITION = Position("vessel", build_interval(10, 24), is_captain=False, leaver_rank="helmsman")
EXPIRED = CertificateExpiry("medical", date(2027, 5, 23), to_timestamp(24, 0))
VALID = CertificateExpiry("medical", date(2027, 5, 24), to_timestamp(25, 0))


@pytest.mark.parametrize(
    ("attributes", "expected"),
    [
        ({"assignments": [build_interval(1, 11)]}, ["on_board"]),
        ({"absences": [build_interval(24, 26, 0, 0)]}, ["absent"]),
        ({"available_from": to_timestamp(11, 0)}, ["short_notice"]),
        ({"certificates": [EXPIRED]}, ["certificate_expires"]),
        ({"certificates": [VALID]}, []),
        ({"assignments": [build_interval(-6, 8)]}, ["short_rest_before"]),
        ({"assignments": [build_interval(-7, 7)]}, []),
        ({"assignments": [build_interval(26, 30)]}, ["short_rest_after"]),
        ({"assignments": [build_interval(27, 30)]}, []),
        ({"assignments": [build_interval(-8, 10)]}, ["long_period"]),
        ({"assignments": [build_interval(-7, 10)]}, []),
    ],
)
def test_violations_of_a_two_week_position(attributes, expected):
    violations = iterate_violations(Person("person", **attributes), POSITION)

    assert [violation.code for violation in violations] == expected


def test_crew_member_violates_a_captain_position():
    violations = iterate_violations(Person("person"), POSITION._replace(is_captain=True))

    assert list(violations) == [Reason(ReasonCode.NOT_CAPTAIN)]


def test_candidate_is_described_by_rest_and_time_on_the_vessel():
    person = Person("person", assignments=[build_interval(-20, -8)], vessel_counts={"vessel": 6})

    assert describe_candidate(person, POSITION).reasons == [
        Reason(ReasonCode.RESTED, is_warning=False, count=18),
        Reason(ReasonCode.SAILED_HERE, is_warning=False, count=6),
    ]


def test_candidates_are_ranked_best_first_without_busy_people():
    expected = [
        Person("same-rank", rank="helmsman"),
        Person("familiar", vessel_counts={"vessel": 3}),
        Person("unfamiliar"),
        Person("captain", is_captain=True),
        Person("expired-certificate", certificates=[EXPIRED]),
        Person("short-notice", available_from=to_timestamp(20)),
        Person("short-rest", assignments=[build_interval(-6, 8)]),
    ]
    busy = Person("busy", assignments=[build_interval(1, 20)])

    candidates = rank_candidates([busy, *reversed(expected)], POSITION)

    assert [candidate.person for candidate in candidates] == expected


@pytest.mark.parametrize(("end_day", "expected"), [(11, "leaver"), (17, "relief")])
def test_leaver_is_preferred_only_for_a_gap_of_a_day(end_day, expected):
    leaver = Person(
        "leaver", assignments=[build_interval(1, 10)], crew_changes=[("vessel", to_timestamp(10))]
    )
    position = POSITION._replace(interval=build_interval(10, end_day))

    assert rank_candidates([leaver, Person("relief")], position)[0].person.id == expected
