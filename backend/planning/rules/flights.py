"""How a flight fits the assignment that it was booked for."""

import re
from difflib import get_close_matches
from enum import StrEnum
from functools import lru_cache

from django.utils.text import slugify
from msgspec import Struct

from planning.rules.intervals import Interval, Timestamp

# Accepts one differing letter in five, as between "Müller" and "MUELLER".
NAME_SIMILARITY_CUTOFF = 0.8


class FlightWarning(StrEnum):
    REASSIGNED = "reassigned"
    PASSENGER_DIFFERS = "passenger_differs"
    LANDS_AFTER_BOARDING = "lands_after_boarding"
    DEPARTS_BEFORE_END = "departs_before_end"


class Flight(Struct, frozen=True):
    user_id: str
    passenger_name: str
    is_inbound: bool
    depart_at: Timestamp
    arrive_at: Timestamp
    flight_no: str = ""


def is_inbound_flight(depart_at: Timestamp, assignment: Interval) -> bool:
    """A flight in the first half of `assignment`, or before it, goes to the vessel."""
    return depart_at < (assignment.start + assignment.end) / 2


def list_flight_warnings(
    flight: Flight, assignment: Interval, user_id: str, user_name: str
) -> list[FlightWarning]:
    """`user_id` and `user_name` are those of the person who holds `assignment` now."""
    if flight.user_id != user_id:
        return [FlightWarning.REASSIGNED]
    warnings = []
    if flight.passenger_name and not is_same_person(flight.passenger_name, user_name):
        warnings.append(FlightWarning.PASSENGER_DIFFERS)
    if flight.is_inbound and flight.arrive_at > assignment.start:
        warnings.append(FlightWarning.LANDS_AFTER_BOARDING)
    if not flight.is_inbound and flight.depart_at < assignment.end:
        warnings.append(FlightWarning.DEPARTS_BEFORE_END)
    return warnings


@lru_cache(maxsize=4096)
def is_same_person(printed_name: str, user_name: str) -> bool:
    """Compare the given name, or its initial, and the surname, in any order and spelling."""
    printed_words, user_words = _split_name(printed_name), _split_name(user_name)
    if not user_words:
        # A name in another script cannot be compared with its transliteration.
        return True

    def is_printed(word: str) -> bool:
        # Airlines join words, as in "DEWIT/PIETERMR".
        return any(item.startswith(word) or item.endswith(word) for item in printed_words) or bool(
            get_close_matches(word, printed_words, cutoff=NAME_SIMILARITY_CUTOFF)
        )

    given_name, surname = user_words[0], user_words[-1]
    return is_printed(surname) and (is_printed(given_name) or given_name[0] in printed_words)


def _split_name(name: str) -> list[str]:
    return re.findall(r"[a-z]+", slugify(re.sub(r"[/.,]", " ", name)))
