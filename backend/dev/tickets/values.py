"""The values that a layout can print."""

import tomllib
from datetime import date, datetime, timedelta
from pathlib import Path
from types import SimpleNamespace
from typing import Any
from zoneinfo import ZoneInfo

from dev.tickets.bookings import Booking, Flight
from tickets.reader.airports import load_airports
from tickets.reader.carriers import CARRIER_NAMES

LANGUAGES = {
    code: SimpleNamespace(**words)
    for code, words in tomllib.loads(
        (Path(__file__).parent / "languages.toml").read_text(encoding="utf-8")
    ).items()
}
BOARDING_LEAD_TIME = timedelta(minutes=35)


def format_date(value: date, words: SimpleNamespace) -> dict[str, str]:
    weekday = words.weekdays.split()[value.weekday()]
    short = f"{value.day} {words.short_months.split()[value.month - 1]}"
    english_month = LANGUAGES["en"].short_months.split()[value.month - 1]
    return {
        "long": words.long_date.format(
            weekday=weekday,
            day=value.day,
            month=words.months.split()[value.month - 1],
            year=value.year,
        ),
        "short": short,
        "weekday_short": f"{weekday} {short}",
        "numeric": value.strftime(words.numeric_date),
        "iso": f"{value:%Y-%m-%d}",
        "gds": f"{value:%d}{english_month.upper()}",
        "compact": f"{value:%d}{english_month}{value.year}",
    }


def format_endpoint(code: str, local_time: datetime, words: SimpleNamespace) -> SimpleNamespace:
    airport = load_airports()[code]
    city = words.cities.get(code, airport.city)
    return SimpleNamespace(
        **format_date(local_time, words),
        code=code,
        city=city,
        place=f"{city} ({code})",
        airport=airport.name,
        upper=airport.city.upper(),
        time=f"{local_time:%H:%M}",
        time12=f"{local_time:%I:%M} {'AM' if local_time.hour < 12 else 'PM'}",
        dotted=f"{local_time:%H.%M}",
        digits=f"{local_time:%H%M}",
    )


def get_timestamp(code: str, local_time: datetime) -> float:
    return local_time.replace(tzinfo=ZoneInfo(load_airports()[code].time_zone)).timestamp()


def build_flight_values(flight: Flight, words: SimpleNamespace) -> dict[str, Any]:
    carrier, number = flight.flight_no[:2], int(flight.flight_no[2:])
    departure = get_timestamp(flight.from_airport, flight.depart_local)
    arrival = get_timestamp(flight.to_airport, flight.arrive_local)
    hours, minutes = divmod(int(arrival - departure) // 60, 60)
    boarding = flight.depart_local - BOARDING_LEAD_TIME
    return {
        "airline": CARRIER_NAMES[carrier],
        "flight": flight.flight_no,
        "spaced": f"{carrier} {number}",
        "padded": f"{carrier}{number:04}",
        "number": number,
        "dep": format_endpoint(flight.from_airport, flight.depart_local, words),
        "arr": format_endpoint(flight.to_airport, flight.arrive_local, words),
        "duration": f"{hours}h {minutes:02}m",
        "duration_clock": f"{hours:02}:{minutes:02}",
        "boarding": f"{boarding:%H:%M}",
        "boarding_digits": f"{boarding:%H%M}",
        "next_day": "+1" if flight.arrive_local.date() > flight.depart_local.date() else "",
    }


def build_passenger_values(name: str) -> dict[str, str]:
    given_name, _, surname = name.rpartition(" ")
    return {
        "name": name,
        "given_name": given_name,
        "surname": surname,
        "upper_name": name.upper(),
        "surname_first": f"{surname}, {given_name}",
        "gds_name": f"{surname}/{given_name}MR".upper(),
    }


def build_booking_values(booking: Booking, words: SimpleNamespace) -> dict[str, Any]:
    """Outside a repeated section, the first flight's and first passenger's values apply."""
    return {
        **build_flight_values(booking.flights[0], words),
        **build_passenger_values(booking.passenger_names[0]),
        "t": words,
        "ref": booking.booking_ref,
        "issued": SimpleNamespace(**format_date(booking.issued_on, words)),
    }
