"""Turns an itinerary into legs: removes repeats and summaries, and follows connections."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from tickets.reader.candidates import Candidate
from tickets.reader.durations import DAY
from tickets.reader.itinerary import Itinerary
from tickets.reader.labels import Role
from tickets.reader.leg_dates import LegDate, find_leg_dates, get_day_offset
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE

MIN_YEAR_WRAP = timedelta(days=60)


@dataclass(frozen=True)
class DatedLeg:
    parts: Candidate
    date: LegDate

    @property
    def departure_at(self) -> datetime | None:
        if not self.parts.departure:
            return None
        return datetime.combine(self.date.value, self.parts.departure.value)

    @property
    def arrival_at(self) -> datetime | None:
        if not self.parts.arrival:
            return None
        arrival_date = self.date.value + get_day_offset(self.parts, self.date.value) * DAY
        return datetime.combine(arrival_date, self.parts.arrival.value)


def share_time(first: Candidate, second: Candidate) -> bool:
    pairs = (first.departure, second.departure), (first.arrival, second.arrival)
    return any(one and other and one.value == other.value for one, other in pairs)


def is_plausible(candidate: Candidate, departure_date: date) -> bool:
    fit = candidate.fit_duration(departure_date)
    return fit is not None and fit.is_plausible


def remove_non_flights(itinerary: Itinerary, reference_date: date) -> Itinerary:
    """Remove journey summaries, and candidates that only a doubtful flight number supports."""
    certain = [item for item in itinerary.candidates if item.has_certain_flight]

    def is_flight(candidate: Candidate) -> bool:
        if candidate.has_certain_flight:
            return True
        if any(share_time(candidate, other) for other in certain):
            return False
        if is_plausible(candidate, reference_date):
            return True
        return not certain and all([candidate.flight, candidate.route, candidate.departure])

    return replace(itinerary, candidates=tuple(filter(is_flight, itinerary.candidates)))


def is_repeat(leg: DatedLeg, kept: DatedLeg) -> bool:
    """Detect another print of `kept`, which is at least as complete as `leg`."""
    first, second = leg.parts, kept.parts
    is_same_day = leg.date.value == kept.date.value or leg.date.is_shared or kept.date.is_shared
    if not (first.flight and second.flight):
        has_no_times = not (first.departure and second.departure)
        return first.route == second.route and (has_no_times or share_time(first, second))
    if first.flight.value != second.flight.value:
        return first.route == second.route and is_same_day and share_time(first, second)
    if share_time(first, second) and is_same_day:
        return True
    return not is_plausible(first, leg.date.value) or (first.route == second.route and is_same_day)


def merge_repeat(kept: DatedLeg, repeat: DatedLeg) -> DatedLeg:
    """Fill the gaps of `kept`. Two complete prints with different times mean a schedule change."""
    first, second = kept.parts, repeat.parts
    parts = replace(first, flight=first.flight or second.flight)
    if not first.route and second.route:
        parts = replace(parts, origin=second.origin, destination=second.destination)
    leg_date = repeat.date if kept.date.is_shared and not repeat.date.is_shared else kept.date
    if is_plausible(second, repeat.date.value) and not share_time(first, second):
        leg_date = leg_date.mark_doubtful()
    return DatedLeg(parts, leg_date)


def rank_leg(leg: DatedLeg) -> tuple[bool, int, int]:
    """Sort the most complete and plausible print of a flight first."""
    fit = leg.parts.fit_duration(leg.date.value)
    return not leg.parts.departure, -len(leg.parts.mentions), round(fit.error) if fit else 0


def merge_repeats(legs: Sequence[DatedLeg]) -> list[DatedLeg]:
    kept_by_index: dict[int, DatedLeg] = {}
    for index, leg in sorted(enumerate(legs), key=lambda item: rank_leg(item[1])):
        for kept_index, kept in kept_by_index.items():
            if is_repeat(leg, kept):
                kept_by_index[kept_index] = merge_repeat(kept, leg)
                break
        else:
            kept_by_index[index] = leg
    return [kept_by_index[index] for index in sorted(kept_by_index)]


def share_stopover(first: Candidate, second: Candidate) -> tuple[Candidate, Candidate]:
    """Give both legs a stopover that is printed once, with or without its times."""
    airports = [
        airport
        for airport in (first.origin, first.destination, second.origin, second.destination)
        if airport
    ]
    if len(airports) != 3 or not first.origin or len({airport.code for airport in airports}) != 3:
        return first, second
    _, stopover, destination = airports
    doubtful_stopover = replace(stopover, confidence=DOUBTFUL_CONFIDENCE)
    only_time = second.departure if not (first.arrival or second.arrival) else None
    if only_time and only_time.role is not Role.DEPARTURE:
        second = replace(second, departure=None, arrival=only_time)
    return (
        replace(first, destination=first.destination or doubtful_stopover),
        replace(second, origin=doubtful_stopover, destination=destination),
    )


def is_connection(previous: Candidate, following: Candidate) -> bool:
    first, second = previous.route, following.route
    return bool(first and second and first[1] == second[0] and first[0] != second[1])


def follow_previous_date(leg: DatedLeg, previous: DatedLeg) -> LegDate:
    """Keep an inferred year or a shared date after the previous leg's arrival."""
    arrival_at, departure_at = previous.arrival_at, leg.departure_at
    if not (departure_at and arrival_at):
        return leg.date
    if leg.date.is_year_inferred and arrival_at - departure_at > MIN_YEAR_WRAP:
        month_start = date(departure_at.year + 1, departure_at.month, 1)
        return replace(leg.date, value=month_start + (departure_at.day - 1) * DAY)
    if not leg.date.is_shared:
        return leg.date
    if not is_connection(previous.parts, leg.parts):
        return leg.date.mark_doubtful()
    is_next_day = departure_at.time() < arrival_at.time()
    return replace(previous.date, value=arrival_at.date() + is_next_day * DAY)


def assemble_legs(itinerary: Itinerary, reference_date: date) -> list[DatedLeg]:
    itinerary = remove_non_flights(itinerary, reference_date)
    leg_dates = find_leg_dates(itinerary, reference_date)
    legs = merge_repeats(list(map(DatedLeg, itinerary.candidates, leg_dates)))
    for index in range(1, len(legs)):
        previous_parts, parts = share_stopover(legs[index - 1].parts, legs[index].parts)
        previous = legs[index - 1] = replace(legs[index - 1], parts=previous_parts)
        leg = replace(legs[index], parts=parts)
        legs[index] = replace(leg, date=follow_previous_date(leg, previous))
    has_all_dates = not any(leg.date.is_shared for leg in legs)
    return sorted(legs, key=lambda leg: leg.date.value) if has_all_dates else legs
