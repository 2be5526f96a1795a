"""Airport lookup and search, from airportsdata and the data files."""

import math
import re
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import airportsdata

from tickets.reader.text import read_data_groups, split_list, split_words

EARTH_RADIUS_KM = 6371
CRUISE_SPEED_KM_PER_HOUR = 820
TAXI_AND_CLIMB_TIME = timedelta(minutes=40)
# Codes that older tickets print, with the current code at the same location.
REPLACED_CODES = {"SXF": "BER", "KIV": "RMO", "MLH": "BSL", "EAP": "BSL"}
CITY_SUFFIX_PATTERN = re.compile(r" ?/.*| (Island|Airport)$")


@dataclass(frozen=True)
class Airport:
    code: str
    name: str
    city: str
    country: str
    time_zone: str
    latitude: float
    longitude: float


@cache
def load_city_names() -> dict[tuple[str, ...], list[str]]:
    """Map the codes of a city's airports, the main one first, to the city's names."""
    groups = read_data_groups("cities.txt")
    return {tuple(split_list(codes)): names for codes, names in groups.items()}


@cache
def load_airport_names() -> dict[str, list[str]]:
    return read_data_groups("airport_names.txt")


@cache
def load_scheduled_codes() -> tuple[str, ...]:
    groups = [*load_city_names(), *read_data_groups("scheduled_airports.txt").values()]
    return tuple(code for codes in groups for code in codes)


@cache
def load_airports() -> dict[str, Airport]:
    rows = airportsdata.load("IATA")
    rows = {old: rows[current] for old, current in REPLACED_CODES.items()} | rows
    cities = {code: names[0] for codes, names in load_city_names().items() for code in codes}
    return {
        code: Airport(
            code=code,
            name=row["name"],
            city=cities.get(code) or CITY_SUFFIX_PATTERN.sub("", row["city"] or row["name"]),
            country=row["country"],
            time_zone=row["tz"],
            latitude=row["lat"],
            longitude=row["lon"],
        )
        for code, row in rows.items()
    }


def find_airport(code: str) -> Airport | None:
    return load_airports().get(code.strip().upper())


@cache
def build_search_index() -> dict[str, str]:
    """Map codes to searchable text, in the order of results: scheduled airports first."""
    airports = load_airports()
    cities = {code: names for codes, names in load_city_names().items() for code in codes}
    index = {}
    for code in dict.fromkeys([*load_scheduled_codes(), *airports]):
        aliases = [*cities.get(code, []), *load_airport_names().get(code, [])]
        text = " ".join([code, airports[code].city, airports[code].name, *aliases])
        index[code] = " " + " ".join(split_words(text))
    return index


def search_airports(query: str, limit: int = 10) -> list[Airport]:
    """Return airports with a word starting with each word of `query`.

    Scheduled airports rank first, and within each group an exact code. An exact code is never cut
    off by `limit`.
    """
    prefixes = [f" {word}" for word in split_words(query)]
    if not prefixes:
        return []
    codes = [
        code
        for code, text in build_search_index().items()
        if all(prefix in text for prefix in prefixes)
    ]
    exact_code = query.strip().upper()
    scheduled_codes = set(load_scheduled_codes())
    codes.sort(key=lambda code: (code not in scheduled_codes, code != exact_code))
    if exact_code in codes[limit:]:
        codes[limit - 1] = exact_code
    return [load_airports()[code] for code in codes[:limit]]


def get_distance_km(origin: Airport, destination: Airport) -> float:
    latitudes = math.radians(origin.latitude), math.radians(destination.latitude)
    longitude_difference = math.radians(destination.longitude - origin.longitude)
    haversine = (
        math.sin((latitudes[1] - latitudes[0]) / 2) ** 2
        + math.prod(map(math.cos, latitudes)) * math.sin(longitude_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def estimate_flight_duration(origin: Airport, destination: Airport) -> timedelta:
    hours = get_distance_km(origin, destination) / CRUISE_SPEED_KM_PER_HOUR
    return TAXI_AND_CLIMB_TIME + timedelta(hours=hours)
