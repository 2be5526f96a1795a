"""Rates the fields of a leg by how well its parts support each other."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from itertools import permutations

from tickets.reader.carriers import CARRIER_NAMES
from tickets.reader.interface import Field, Leg
from tickets.reader.labels import Role
from tickets.reader.legs import DatedLeg
from tickets.reader.mentions import (
    DOUBTFUL_CONFIDENCE,
    AirportMention,
    Mention,
    TimeMention,
    limit_by_ocr,
)

FITTING_DURATION_BONUS = 0.04
UNCHECKED_CONFIDENCE = 0.85
MISFIT_CONFIDENCE = 0.6
# In line heights.
MAX_RIVAL_GAP = 3.0


def create_field(value: str, confidence: float) -> Field:
    return Field(value, round(min(confidence, 0.99), 2))


def create_flight_fields(carrier: str, number: int, confidence: float) -> Leg:
    name = CARRIER_NAMES.get(carrier)
    return Leg(
        airline=create_field(name, confidence) if name else None,
        flight_no=create_field(f"{carrier}{number}", confidence),
    )


def list_unused_times(mentions: Sequence[Mention], legs: Sequence[DatedLeg]) -> list[TimeMention]:
    used_values = {
        item.value for leg in legs for item in (leg.parts.departure, leg.parts.arrival) if item
    }
    return [
        item
        for item in mentions
        if isinstance(item, TimeMention)
        and item.role is not Role.OTHER_TIME
        and item.strength == 1
        and item.value not in used_values
    ]


def has_rival_times(leg: DatedLeg, unused_times: Sequence[TimeMention]) -> bool:
    """Detect a nearby unused time that gives a duration at least as plausible as the leg's."""
    parts = leg.parts
    fit = parts.fit_duration(leg.date.value)
    if not (fit and parts.departure and parts.arrival):
        return False
    times = [parts.departure, parts.arrival]
    rivals = [
        item
        for item in unused_times
        if any(item.span.get_vertical_gap(time.span) < MAX_RIVAL_GAP for time in times)
    ]
    fits = (
        replace(parts, departure=departure, arrival=arrival).fit_duration(leg.date.value)
        for departure, arrival in permutations([*times, *rivals], 2)
        if departure in rivals or arrival in rivals
        if departure.role is not Role.ARRIVAL and arrival.role is not Role.DEPARTURE
    )
    return any(other and other.error <= fit.error for other in fits)


def rate_leg(leg: DatedLeg, unused_times: Sequence[TimeMention]) -> Leg:
    parts = leg.parts
    fit = parts.fit_duration(leg.date.value)
    is_fitting = fit is not None and fit.is_plausible
    has_rival = has_rival_times(leg, unused_times)
    if fit and not is_fitting:
        ceiling = MISFIT_CONFIDENCE
    elif not (parts.flight and parts.route):
        ceiling = DOUBTFUL_CONFIDENCE
    else:
        ceiling = 1.0 if is_fitting else UNCHECKED_CONFIDENCE

    def rate_airport(mention: AirportMention | None) -> Field | None:
        if not mention:
            return None
        confidence = mention.confidence + FITTING_DURATION_BONUS * is_fitting
        return create_field(mention.code, min(confidence, ceiling))

    def rate_time(mention: TimeMention | None, value: datetime | None, role: Role) -> Field | None:
        if not (mention and value):
            return None
        confidence = limit_by_ocr(min(leg.date.confidence, ceiling), mention.span)
        if has_rival or (not is_fitting and mention.role is not role):
            confidence = min(confidence, DOUBTFUL_CONFIDENCE)
        return create_field(value.isoformat(timespec="minutes"), confidence)

    flight_fields = Leg()
    if flight := parts.flight:
        confidence = min(flight.confidence, 1.0 if is_fitting else UNCHECKED_CONFIDENCE)
        if not (parts.route or parts.departure):
            confidence = min(confidence, DOUBTFUL_CONFIDENCE)
        flight_fields = create_flight_fields(flight.carrier, flight.number, confidence)
    return Leg(
        airline=flight_fields.airline,
        flight_no=flight_fields.flight_no,
        from_airport=rate_airport(parts.origin),
        to_airport=rate_airport(parts.destination),
        depart_local=rate_time(parts.departure, leg.departure_at, Role.DEPARTURE),
        arrive_local=rate_time(parts.arrival, leg.arrival_at, Role.ARRIVAL),
    )
