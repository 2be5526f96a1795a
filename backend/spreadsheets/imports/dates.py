"""Parses dates and times as offices write them. A numeric date is ISO 8601 or day first."""

import re
from datetime import date, datetime, time, timedelta
from functools import cache
from typing import cast

from django.utils import timezone
from django.utils.dates import MONTHS, MONTHS_3, WEEKDAYS, WEEKDAYS_ABBR
from openpyxl.utils.datetime import from_excel

from core.errors import InvalidInputError
from core.fields import SUPPORTED_YEARS
from spreadsheets.cells import Cell, format_cell, get_term_key
from spreadsheets.vocabulary import Vocabulary, list_term_keys

WORD = r"[^\W\d_]+"
SEPARATOR = r"(?: ?[-./] ?| )"
WEEKDAY = rf"(?:(?P<weekday>{WORD})\.?,? )?"
TIME_SUFFIX = r"(?:(?:T|,? (?:- |om |um |at )?)(?P<time>.+))?"
DATE_PATTERNS = [
    re.compile(WEEKDAY + pattern + TIME_SUFFIX, re.IGNORECASE)
    for pattern in (
        rf"(?P<year>\d{{4}}){SEPARATOR}(?P<month>\d\d?){SEPARATOR}(?P<day>\d\d?)",
        r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)",
        rf"(?P<day>\d\d?)(?:st|nd|rd|th)?{SEPARATOR}(?P<month>\d\d?|{WORD})\.?,?"
        rf"{SEPARATOR}(?P<year>\d{{4}}|\d\d)",
        rf"(?P<month>{WORD})\.? (?P<day>\d\d?)(?:st|nd|rd|th)?,? (?P<year>\d{{4}})",
    )
]
TIME_PATTERN = re.compile(
    r"(?P<hour>\d\d?)(?:[:.uh]?(?P<minute>\d\d)(?::\d\d(?:[.,]\d+)?)?)? ?"
    r"(?:(?P<half_day>[ap])\.?m\.?|uur|uhr|u|h)? ?(?P<offset>Z|UTC|[+-]\d\d(?::?\d\d)?)?",
    re.IGNORECASE,
)
# A date cell that lost its number format: days since 1900, here 1982 to 2064.
SERIAL_PATTERN = re.compile(r"[345]\d{4}(?:[.,]\d+)?")
MONTH_NAMES = Vocabulary(MONTHS, {3: "mar, mrt, mrz, Maerz", 9: "sept"})
MONTH_ABBREVIATIONS = Vocabulary(MONTHS_3)


def parse_moment(cell: Cell) -> date | datetime:
    """Return a date, or a naive datetime in the active time zone if `cell` has a time."""
    moment = cell if isinstance(cell, date) else _parse_date_text(format_cell(cell))
    if moment.year not in SUPPORTED_YEARS:
        raise InvalidInputError("date_out_of_range", f"The year of {cell!r} is not supported.")
    if isinstance(moment, datetime):
        # Excel stores 12:00 as a fraction that may lie just below it.
        return (moment + timedelta(seconds=0.5)).replace(second=0, microsecond=0)
    return moment


def parse_time_of_day(cell: Cell) -> timedelta:
    """Return the time since midnight, which is a whole day for "24:00"."""
    if isinstance(cell, datetime | time):
        cell = cell.strftime("%H:%M")
    elif isinstance(cell, float):
        cell = f"{cell:.2f}" if cell >= 1 else str(timedelta(minutes=round(cell * 24 * 60)))
    match = TIME_PATTERN.fullmatch(format_cell(cell))
    if not match or match["offset"] or (elapsed := _get_elapsed_time(match)) is None:
        raise InvalidInputError("time_unreadable", f"{cell!r} is not a time.")
    return elapsed


def _parse_date_text(text: str) -> date | datetime:
    if SERIAL_PATTERN.fullmatch(text):
        serial = float(text.replace(",", "."))
        moment = cast(datetime, from_excel(serial))
        return moment.date() if serial.is_integer() else moment
    for pattern in DATE_PATTERNS:
        match = pattern.fullmatch(text)
        if match and get_term_key(match["weekday"]) in _list_weekday_keys():
            try:
                day = _build_date(match)
                return _add_time(day, match["time"]) if match["time"] else day
            except (ValueError, OverflowError):
                break
    raise InvalidInputError("date_unreadable", f"{text!r} is not a date.")


def _build_date(match: re.Match[str]) -> date:
    year = int(match["year"]) + (2000 if len(match["year"]) == 2 else 0)
    day, month_text = int(match["day"]), match["month"]
    if not month_text.isdecimal():
        month = MONTH_NAMES.find_value(month_text) or MONTH_ABBREVIATIONS.find_value(month_text)
        return date(year, month or 0, day)
    if day <= 12 < int(month_text) <= 31:
        raise InvalidInputError("date_month_first", f"{match.string!r} has the month first.")
    return date(year, int(month_text), day)


def _add_time(day: date, text: str) -> datetime:
    match = TIME_PATTERN.fullmatch(text)
    if not match or (elapsed := _get_elapsed_time(match)) is None:
        raise ValueError(f"{text!r} is not a time.")
    moment = datetime.combine(day, time.min) + elapsed
    if not match["offset"]:
        return moment
    offset = match["offset"].upper().replace("UTC", "Z")
    return timezone.make_naive(datetime.fromisoformat(moment.isoformat() + offset))


def _get_elapsed_time(match: re.Match[str]) -> timedelta | None:
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["half_day"]:
        hour = hour % 12 + (12 if match["half_day"].lower() == "p" else 0)
    elapsed = timedelta(hours=hour, minutes=minute)
    return elapsed if minute < 60 and elapsed <= timedelta(days=1) else None


@cache
def _list_weekday_keys() -> set[str]:
    """Includes the empty key, for a date without a weekday."""
    names = (*WEEKDAYS.values(), *WEEKDAYS_ABBR.values())
    keys = {key for name in names for key in list_term_keys(name)}
    return {"", *keys, *(key[:2] for key in keys)}
