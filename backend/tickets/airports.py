"""Airports as the API presents them."""

from datetime import datetime
from typing import TypedDict
from zoneinfo import ZoneInfo

from tickets.reader.airports import Airport, find_airport


class AirportPayload(TypedDict):
    code: str
    name: str
    city: str
    time_zone: str


class AirportListPayload(TypedDict):
    results: list[AirportPayload]


def describe_airport(airport: Airport) -> AirportPayload:
    return {
        "code": airport.code,
        "name": airport.name,
        "city": airport.city,
        "time_zone": airport.time_zone,
    }


def get_city(code: str) -> str:
    airport = find_airport(code)
    return airport.city if airport else ""


def get_time_zone(code: str) -> str:
    """Return UTC for an empty code, or one that a later airport list no longer has."""
    airport = find_airport(code)
    return airport.time_zone if airport else "UTC"


def to_airport_time(time: datetime, code: str) -> datetime:
    """Return `time` in the zone of airport `code`. A naive `time` is local to that airport."""
    zone = ZoneInfo(get_time_zone(code))
    return time.astimezone(zone) if time.tzinfo else time.replace(tzinfo=zone)
