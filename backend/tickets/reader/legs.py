"""Turns an itinerary into legs: removes repeats and summaries, and follows connections."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from tickets.reader.candidates import Candidate
from tickets.reader.durations import DAY
from tickets.reader.itinerary import Itinerary
from tickets.reader.leg_dates import LegDate, find_leg_dates, get_day_offset
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE

MAX_FLIGHTLESS_DURATION_ERROR = 1.5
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


def is_repeat(leg: DatedLeg, kept: DatedLeg) -> bool:
    """Detect a second print of `kept`, or a summary of the journey that contains it."""
    first, second = leg.parts, kept.parts
    shares_time = any(
        one and other and one.value == other.value
        for one, other in ((first.departure, second.departure), (first.arrival, second.arrival))
    )
    is_same_day = leg.date.value == kept.date.value
    if first.flight and second.flight and first.flight.value == second.flight.value:
        is_same_route = not (first.route and second.route) or first.route == second.route
        is_complete = len(first.mentions) >= len(second.mentions) and first.departure is not None
        return not is_complete or (is_same_route and (is_same_day or not has_own_date(leg)))
    if first.flight and first.flight.is_certain:
        return shares_time and is_same_day and first.route == second.route
    return shares_time or (first.route == second.route and is_same_day)


def has_own_date(leg: DatedLeg) -> bool:
    return not leg.date.is_shared


def is_credible(leg: DatedLeg, has_certain_flight: bool) -> bool:
    """Without a certain flight number, only a duration that fits marks a leg as a flight."""
    flight = leg.parts.flight
    if flight and flight.is_certain:
        return True
    fit = leg.parts.fit_duration(leg.date.value)
    if fit and fit.error < MAX_FLIGHTLESS_DURATION_ERROR:
        return True
    return bool(flight and leg.parts.route and leg.parts.departure and not has_certain_flight)


def rank_leg(leg: DatedLeg) -> tuple[float, int, bool]:
    flight = leg.parts.flight
    return bool(flight and flight.is_certain), len(leg.parts.mentions), has_own_date(leg)


def remove_repeats(legs: Sequence[DatedLeg]) -> list[DatedLeg]:
    kept: list[DatedLeg] = []
    for leg in sorted(legs, key=rank_leg, reverse=True):
        if not any(is_repeat(leg, other) for other in kept):
            kept.append(leg)
    return sorted(kept, key=legs.index)


def follow_previous_leg(leg: DatedLeg, previous: DatedLeg) -> DatedLeg:
    """Fill a connection's missing origin, and keep its date after the previous arrival."""
    if not leg.parts.origin and (stopover := previous.parts.destination):
        destination = leg.parts.destination
        if not destination or destination.code != stopover.code:
            origin = replace(stopover, confidence=DOUBTFUL_CONFIDENCE)
            leg = replace(leg, parts=replace(leg.parts, origin=origin))
    arrival_at, departure_at = previous.arrival_at, leg.departure_at
    if not (departure_at and arrival_at):
        return leg
    leg_date = leg.date
    if leg_date.is_year_inferred and arrival_at - departure_at > MIN_YEAR_WRAP:
        next_year = date(leg_date.value.year + 1, leg_date.value.month, 1)
        leg_date = replace(leg_date, value=next_year + (leg_date.value.day - 1) * DAY)
    elif leg_date.is_shared:
        routes = previous.parts.route, leg.parts.route
        if (
            routes[0]
            and routes[1]
            and routes[0][1] == routes[1][0]
            and routes[0][0] != routes[1][1]
        ):
            is_next_day = departure_at.time() < arrival_at.time()
            leg_date = replace(leg_date, value=arrival_at.date() + is_next_day * DAY)
        else:
            leg_date = replace(leg_date, confidence=min(leg_date.confidence, DOUBTFUL_CONFIDENCE))
    return replace(leg, date=leg_date)


def assemble_legs(itinerary: Itinerary, reference_date: date) -> list[DatedLeg]:
    legs = list(map(DatedLeg, itinerary.candidates, find_leg_dates(itinerary, reference_date)))
    has_certain_flight = any(rank_leg(leg)[0] for leg in legs)
    legs = [leg for leg in legs if is_credible(leg, has_certain_flight)]
    assembled: list[DatedLeg] = []
    for leg in remove_repeats(legs):
        assembled.append(follow_previous_leg(leg, assembled[-1]) if assembled else leg)
    return assembled
