from zoneinfo import available_timezones

import pytest

from tickets.reader.airports import (
    find_airport,
    load_airport_names,
    load_airports,
    load_scheduled_codes,
    search_airports,
)


def test_airport_is_found_by_code_as_typed():
    airport = find_airport(" otp ")

    assert (airport.code, airport.city, airport.time_zone) == (
        "OTP",
        "Bucharest",
        "Europe/Bucharest",
    )


def test_unknown_code_finds_nothing():
    assert find_airport("ZZ9") is None


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("ein", "EIN"),
        ("buc", "OTP"),
        ("pra", "PRG"),
        ("war", "WAW"),
        ("bri", "BRI"),
        ("Boekarest", "OTP"),
        ("dusseld", "DUS"),
        ("london gat", "LGW"),
        ("Łódź", "LCJ"),
    ],
)
def test_search_ranks_expected_airport_first(query, expected):
    assert search_airports(query)[0].code == expected


@pytest.mark.parametrize("limit", [2, 10])
def test_exact_code_without_scheduled_service_stays_in_the_results(limit):
    assert "BUC" in [airport.code for airport in search_airports("buc", limit)]


@pytest.mark.parametrize("query", ["", " - ", "qqqqq"])
def test_search_without_match_is_empty(query):
    assert search_airports(query) == []


def test_data_files_name_only_known_airports():
    assert {*load_scheduled_codes(), *load_airport_names()} <= load_airports().keys()


def test_every_airport_has_a_known_time_zone():
    assert {airport.time_zone for airport in load_airports().values()} <= available_timezones()
