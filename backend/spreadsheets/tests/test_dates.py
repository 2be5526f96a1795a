from datetime import date, datetime, time, timedelta

import pytest
from django.utils import timezone

from core.errors import InvalidInputError
from spreadsheets.imports.dates import parse_moment, parse_time_of_day


@pytest.mark.parametrize(
    "cell",
    [
        "01-05-2027",
        "1.5.2027",
        "2027-05-01",
        "1/5/27",
        " 1. 5. 2027 ",
        "1 mei 2027",
        "1. MAI 2027",
        "za 1 mei 2027",
        "Saturday, May 1, 2027",
        "01-May-27",
        "20270501",
        46508,
        date(2027, 5, 1),
    ],
)
def test_date_is_read_day_first(cell):
    assert parse_moment(cell) == date(2027, 5, 1)


@pytest.mark.parametrize(
    "cell",
    [
        "01-05-2027 18:30",
        "1.5.2027, 18.30 Uhr",
        "1 mei 2027 om 18u30",
        "1/5/2027 6:30 PM",
        "2027-05-01T18:30:00",
        "2027-05-01T16:30:00Z",
        datetime.fromisoformat("2027-05-01T18:29:59.999"),
    ],
)
def test_time_is_read_in_the_active_zone(cell):
    with timezone.override("Europe/Amsterdam"):
        assert parse_moment(cell) == datetime.fromisoformat("2027-05-01T18:30")


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("5/13/2027", "date_month_first"),
        ("31-02-2027", "date_unreadable"),
        ("1 mei", "date_unreadable"),
        ("after 1-5-2027", "date_unreadable"),
        ("1-5-2027 25:00", "date_unreadable"),
        ("1-5-0027", "date_out_of_range"),
    ],
)
def test_unusable_date_names_its_cause(cell, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        parse_moment(cell)

    assert raised.value.get_codes() == expected_code


@pytest.mark.parametrize("cell", ["8:30", "08.30 uur", "0830", 830, 8.3, 8.5 / 24, time(8, 30)])
def test_time_of_day_is_read(cell):
    assert parse_time_of_day(cell) == timedelta(hours=8, minutes=30)
