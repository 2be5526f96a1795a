"""Fictitious bookings to print as tickets."""

from dataclasses import dataclass
from datetime import date, datetime


@dataclass(frozen=True)
class Flight:
    """Times are local to each airport."""

    flight_no: str
    from_airport: str
    to_airport: str
    depart_local: datetime
    arrive_local: datetime


@dataclass(frozen=True)
class Booking:
    booking_ref: str
    # The last word of a name is the surname.
    passenger_names: tuple[str, ...]
    flights: tuple[Flight, ...]
    issued_on: date


def parse_flight(text: str) -> Flight:
    """Parse `KL1372 OTP AMS 2027-01-18T06:00 2027-01-18T07:55`."""
    flight_no, from_airport, to_airport, *times = text.split()
    return Flight(flight_no, from_airport, to_airport, *map(datetime.fromisoformat, times))


REFERENCE_DATE = date(2027, 1, 18)

ONE_WAY = Booking(
    "X7K2PQ",
    ("Ion Popescu",),
    (parse_flight("KL1372 OTP AMS 2027-01-18T06:00 2027-01-18T07:55"),),
    issued_on=date(2027, 1, 4),
)
RETURN_OVER_NEW_YEAR = Booking(
    "HQWNRT",
    ("Zbigniew Kowalczyk", "Radka Dvorak"),
    (
        parse_flight("W61071 KTW EIN 2026-12-28T06:10 2026-12-28T08:05"),
        parse_flight("W61072 EIN KTW 2027-01-11T20:40 2027-01-11T22:25"),
    ),
    issued_on=date(2026, 12, 2),
)
MULTI_LEG_RETURN = Booking(
    "3NB8ZC",
    ("Dorin Munteanu",),
    (
        parse_flight("LH1667 CLJ MUC 2027-02-03T06:05 2027-02-03T06:55"),
        parse_flight("LH2004 MUC DUS 2027-02-03T09:00 2027-02-03T10:10"),
        parse_flight("OS152 DUS VIE 2027-03-03T10:15 2027-03-03T11:50"),
        parse_flight("OS699 VIE CLJ 2027-03-03T12:45 2027-03-03T14:55"),
    ),
    issued_on=date(2027, 1, 8),
)
OVERNIGHT = Booking(
    "TZ4M9D",
    ("Renato Villanueva",),
    (
        parse_flight("QR933 MNL DOH 2027-01-31T18:25 2027-01-31T23:05"),
        parse_flight("QR273 DOH AMS 2027-02-01T01:50 2027-02-01T06:55"),
        parse_flight("RO366 AMS OTP 2027-02-26T22:20 2027-02-27T02:05"),
    ),
    issued_on=date(2027, 1, 9),
)
BOOKINGS = (ONE_WAY, RETURN_OVER_NEW_YEAR, MULTI_LEG_RETURN, OVERNIGHT)
