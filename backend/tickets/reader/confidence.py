"""Rates the fields of a leg by how well its parts support each other."""

from datetime import datetime

from tickets.reader.carriers import CARRIER_NAMES
from tickets.reader.interface import Field, Leg
from tickets.reader.labels import Role
from tickets.reader.legs import DatedLeg
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE, AirportMention, TimeMention, limit_by_ocr

FITTING_DURATION_BONUS = 0.04
UNCHECKED_CONFIDENCE = 0.85
MISFIT_CONFIDENCE = 0.6


def create_field(value: str, confidence: float) -> Field:
    return Field(value, round(min(confidence, 0.99), 2))


def create_flight_fields(carrier: str, number: int, confidence: float) -> Leg:
    name = CARRIER_NAMES.get(carrier)
    return Leg(
        airline=create_field(name, confidence) if name else None,
        flight_no=create_field(f"{carrier}{number}", confidence),
    )


def rate_leg(leg: DatedLeg) -> Leg:
    parts = leg.parts
    fit = parts.fit_duration(leg.date.value)
    is_fitting = fit is not None and fit.is_plausible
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
        if not is_fitting and mention.role is not role:
            confidence = min(confidence, DOUBTFUL_CONFIDENCE)
        return create_field(value.isoformat(timespec="minutes"), confidence)

    flight_fields = Leg()
    if flight := parts.flight:
        confidence = min(flight.confidence, 1.0 if is_fitting else UNCHECKED_CONFIDENCE)
        flight_fields = create_flight_fields(flight.carrier, flight.number, confidence)
    return Leg(
        airline=flight_fields.airline,
        flight_no=flight_fields.flight_no,
        from_airport=rate_airport(parts.origin),
        to_airport=rate_airport(parts.destination),
        depart_local=rate_time(parts.departure, leg.departure_at, Role.DEPARTURE),
        arrive_local=rate_time(parts.arrival, leg.arrival_at, Role.ARRIVAL),
    )
