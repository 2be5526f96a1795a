"""The hard constraints between a person and the proposals made for them."""

from collections.abc import Sequence

from planning.rules.eligibility import Person, Position, is_eligible
from planning.rules.intervals import SECONDS_PER_DAY, Interval
from planning.rules.rest import DST_TOLERANCE_SECONDS, count_required_rest_days, merge_work_periods


def get_reservation(person: Person, interval: Interval) -> Interval:
    """Return the work period that a proposal in `interval` joins, plus the rest that it earns.

    Proposals that are eligible one by one remain so together if their reservations are disjoint.
    The rest is at least one day, so that two proposals never merge into one period.
    """
    period = next(filter(interval.overlaps, merge_work_periods([*person.assignments, interval])))
    rest_seconds = max(count_required_rest_days(period), 1) * SECONDS_PER_DAY
    return Interval(period.start, period.end + rest_seconds - DST_TOLERANCE_SECONDS)


def can_propose(person: Person, position: Position, proposed: Sequence[Interval]) -> bool:
    """Return whether `person` can take `position` besides the proposals in `proposed`."""
    if any(map(position.interval.overlaps, proposed)) or not is_eligible(person, position):
        return False
    reservation = get_reservation(person, position.interval)
    return not any(reservation.overlaps(get_reservation(person, other)) for other in proposed)
