"""Turns a reading into what the form offers for one assignment."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypedDict

from planning.models import Assignment
from planning.rules.flights import is_same_person
from tickets.airports import AirportPayload, describe_airport, to_airport_time
from tickets.reader.airports import find_airport
from tickets.reader.interface import CONFIDENCE_THRESHOLD, Field, Leg, TicketReading

# A flight this near to the start or the end of an assignment belongs to it.
TRAVEL_MARGIN = timedelta(days=3)


class SuggestedFieldPayload(TypedDict):
    value: str
    confidence: float
    needs_check: bool


class SuggestedLegPayload(TypedDict):
    airline: SuggestedFieldPayload | None
    flight_no: SuggestedFieldPayload | None
    from_airport: SuggestedFieldPayload | None
    to_airport: SuggestedFieldPayload | None
    depart_local: SuggestedFieldPayload | None
    arrive_local: SuggestedFieldPayload | None
    is_preselected: bool


class SuggestionPayload(TypedDict):
    # The assigned person if the file names them, and otherwise its first passenger.
    passenger_name: SuggestedFieldPayload | None
    passenger_names: list[SuggestedFieldPayload]
    booking_ref: SuggestedFieldPayload | None
    legs: list[SuggestedLegPayload]
    airports: list[AirportPayload]


def build_suggestion(reading: TicketReading, assignment: Assignment) -> SuggestionPayload:
    names = reading.passenger_names
    own_names = [name for name in names if is_same_person(name.value, assignment.user.name)]
    codes = {
        field.value for leg in reading.legs for field in (leg.from_airport, leg.to_airport) if field
    }
    return {
        "passenger_name": _describe_optional(next(iter(own_names or names), None)),
        "passenger_names": [_describe_field(name) for name in names],
        "booking_ref": _describe_optional(reading.booking_ref),
        "legs": [
            {
                "airline": _describe_optional(leg.airline),
                "flight_no": _describe_optional(leg.flight_no),
                "from_airport": _describe_optional(leg.from_airport),
                "to_airport": _describe_optional(leg.to_airport),
                "depart_local": _describe_optional(leg.depart_local),
                "arrive_local": _describe_optional(leg.arrive_local),
                "is_preselected": is_preselected,
            }
            for leg, is_preselected in zip(
                reading.legs, _preselect_legs(reading.legs, assignment), strict=True
            )
        ],
        "airports": [
            describe_airport(airport) for code in sorted(codes) if (airport := find_airport(code))
        ],
    }


def _preselect_legs(legs: Sequence[Leg], assignment: Assignment) -> list[bool]:
    """Select the legs near a crew change and those without a date; all if none qualifies."""

    def is_near_crew_change(leg: Leg) -> bool:
        if leg.depart_local is None:
            return True
        code = leg.from_airport.value if leg.from_airport else ""
        depart_at = to_airport_time(datetime.fromisoformat(leg.depart_local.value), code)
        return (
            min(abs(depart_at - assignment.start), abs(depart_at - assignment.end)) <= TRAVEL_MARGIN
        )

    selection = [is_near_crew_change(leg) for leg in legs]
    return selection if any(selection) else [True] * len(legs)


def _describe_field(field: Field) -> SuggestedFieldPayload:
    return {
        "value": field.value,
        "confidence": field.confidence,
        "needs_check": field.confidence < CONFIDENCE_THRESHOLD,
    }


def _describe_optional(field: Field | None) -> SuggestedFieldPayload | None:
    return _describe_field(field) if field else None
