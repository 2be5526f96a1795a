"""Whether a person can take an assignment, and how well they suit it.

Assignment warnings, the candidate list and the gap solver all use these rules.
"""

from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import NamedTuple

from msgspec import Struct

from planning.rules.intervals import Interval, Timestamp
from planning.rules.rest import (
    MAX_CONSECUTIVE_DAYS,
    count_required_rest_days,
    count_rest_days,
    count_work_days,
    merge_work_periods,
)


class ReasonCode(StrEnum):
    ON_BOARD = "on_board"
    ABSENT = "absent"
    NOT_CAPTAIN = "not_captain"
    SHORT_NOTICE = "short_notice"
    CERTIFICATE_EXPIRES = "certificate_expires"
    LONG_PERIOD = "long_period"
    SHORT_REST_BEFORE = "short_rest_before"
    SHORT_REST_AFTER = "short_rest_after"
    SAME_RANK = "same_rank"
    RESTED = "rested"
    EXTENDS_PERIOD = "extends_period"
    STAYS_ON_BOARD = "stays_on_board"
    SAILED_HERE = "sailed_here"
    NEW_TO_VESSEL = "new_to_vessel"


class Reason(Struct, frozen=True):
    """A fact about a person and an assignment. The app words it from `code` and the values."""

    code: ReasonCode
    is_warning: bool = True
    count: int | None = None
    required_count: int | None = None
    certificate_kind: str | None = None
    expires_on: date | None = None


class CertificateExpiry(NamedTuple):
    kind: str
    expires_on: date
    # The end of `expires_on` in the company's time zone.
    valid_until: Timestamp


@dataclass(slots=True)
class Person:
    id: str
    is_captain: bool = False
    rank: str | None = None
    notice_days: int = 0
    # The earliest start that respects `notice_days`.
    available_from: Timestamp = 0
    assignments: Sequence[Interval] = ()
    absences: Sequence[Interval] = ()
    certificates: Sequence[CertificateExpiry] = ()
    # The number of recent assignments by vessel id.
    vessel_counts: Mapping[str, int] = field(default_factory=dict)
    # The vessel id and time of the starts and ends of `assignments` that a position can adjoin.
    crew_changes: Collection[tuple[str, Timestamp]] = ()


class Position(NamedTuple):
    vessel_id: str
    interval: Interval
    is_captain: bool
    # The rank of the person whose departure opens the position.
    leaver_rank: str | None = None


class Candidate(NamedTuple):
    person: Person
    reasons: list[Reason]

    @property
    def is_eligible(self) -> bool:
        return not any(reason.is_warning for reason in self.reasons)


def find_conflict(person: Person, interval: Interval) -> Reason | None:
    """Return why `person` is not free during `interval`, or None."""
    if any(map(interval.overlaps, person.absences)):
        return Reason(ReasonCode.ABSENT)
    if any(map(interval.overlaps, person.assignments)):
        return Reason(ReasonCode.ON_BOARD)
    return None


def iterate_warnings(person: Person, interval: Interval) -> Iterator[Reason]:
    """Yield the certificate and rest warnings of an assignment, saved or not, in `interval`."""
    for certificate in person.certificates:
        if certificate.valid_until < interval.end:
            yield Reason(
                ReasonCode.CERTIFICATE_EXPIRES,
                certificate_kind=certificate.kind,
                expires_on=certificate.expires_on,
            )

    periods = merge_work_periods([*person.assignments, interval])
    index = next(index for index, period in enumerate(periods) if period.overlaps(interval))
    period = periods[index]
    if (day_count := count_work_days(period)) > MAX_CONSECUTIVE_DAYS:
        yield Reason(ReasonCode.LONG_PERIOD, count=day_count, required_count=MAX_CONSECUTIVE_DAYS)
    if index > 0:
        yield from _check_rest(ReasonCode.SHORT_REST_BEFORE, periods[index - 1], period)
    if index + 1 < len(periods):
        yield from _check_rest(ReasonCode.SHORT_REST_AFTER, period, periods[index + 1])


def _check_rest(code: ReasonCode, earlier: Interval, later: Interval) -> Iterator[Reason]:
    rest_days = count_rest_days(earlier.end, later.start)
    required_days = count_required_rest_days(earlier)
    if rest_days < required_days:
        yield Reason(code, count=rest_days, required_count=required_days)


def iterate_violations(person: Person, position: Position) -> Iterator[Reason]:
    """Yield every rule that `person` would break in `position`. A conflict is yielded alone."""
    if conflict := find_conflict(person, position.interval):
        yield conflict
        return
    if position.is_captain and not person.is_captain:
        yield Reason(ReasonCode.NOT_CAPTAIN)
    if position.interval.start < person.available_from:
        yield Reason(ReasonCode.SHORT_NOTICE, required_count=person.notice_days)
    yield from iterate_warnings(person, position.interval)


def is_eligible(person: Person, position: Position) -> bool:
    return next(iterate_violations(person, position), None) is None


def stays_on_board(person: Person, position: Position) -> bool:
    """Return whether `position` adjoins an assignment of `person` on the same vessel."""
    return any((position.vessel_id, time) in person.crew_changes for time in position.interval)


def bridges_handover(person: Person, position: Position) -> bool:
    """Return whether `person` need only stay, or board early, for a day at most."""
    return count_work_days(position.interval) == 1 and stays_on_board(person, position)


def _count_days_ashore(person: Person, time: Timestamp) -> int | None:
    ends = [assignment.end for assignment in person.assignments if assignment.end <= time]
    return count_rest_days(max(ends), time) if ends else None


def describe_candidate(person: Person, position: Position) -> Candidate:
    """Return the violations of `person` in `position`, followed by the facts in their favour."""
    reasons = list(iterate_violations(person, position))
    lacks_rest = any(reason.code == ReasonCode.SHORT_REST_BEFORE for reason in reasons)
    days_ashore = _count_days_ashore(person, position.interval.start)
    if stays_on_board(person, position):
        reasons.append(Reason(ReasonCode.STAYS_ON_BOARD, is_warning=False))
    elif position.leaver_rank and person.rank == position.leaver_rank:
        reasons.append(Reason(ReasonCode.SAME_RANK, is_warning=False))
    if days_ashore == 0 and not stays_on_board(person, position):
        reasons.append(Reason(ReasonCode.EXTENDS_PERIOD, is_warning=False))
    elif days_ashore and not lacks_rest:
        reasons.append(Reason(ReasonCode.RESTED, is_warning=False, count=days_ashore))
    if assignment_count := person.vessel_counts.get(position.vessel_id):
        reasons.append(Reason(ReasonCode.SAILED_HERE, is_warning=False, count=assignment_count))
    else:
        reasons.append(Reason(ReasonCode.NEW_TO_VESSEL, is_warning=False))
    return Candidate(person, reasons)


def rank_candidates(people: Iterable[Person], position: Position) -> list[Candidate]:
    """Return the people who are free for `position`, best first."""

    def get_sort_key(candidate: Candidate) -> tuple[int, ...]:
        person = candidate.person
        codes = {reason.code for reason in candidate.reasons}
        return (
            ReasonCode.NOT_CAPTAIN in codes,
            not candidate.is_eligible,
            # Captains are scarce, so they come last for a crew position.
            person.is_captain != position.is_captain,
            not bridges_handover(person, position),
            ReasonCode.SAME_RANK not in codes,
            not codes.isdisjoint(_REST_CODES),
            ReasonCode.SHORT_NOTICE in codes,
            ReasonCode.CERTIFICATE_EXPIRES in codes,
            ReasonCode.EXTENDS_PERIOD in codes or ReasonCode.STAYS_ON_BOARD in codes,
            -person.vessel_counts.get(position.vessel_id, 0),
        )

    free_people = (person for person in people if not find_conflict(person, position.interval))
    return sorted(
        (describe_candidate(person, position) for person in free_people), key=get_sort_key
    )


_REST_CODES = {ReasonCode.LONG_PERIOD, ReasonCode.SHORT_REST_BEFORE, ReasonCode.SHORT_REST_AFTER}
