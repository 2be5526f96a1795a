import re

from dev.tickets.bookings import REFERENCE_DATE
from tickets.reader.labels import LabelledText
from tickets.reader.layout import Word, build_lines
from tickets.reader.parser import parse_ticket

CHARACTER_WIDTH = 0.55
LINE_HEIGHT = 1.3


def position_words(text, confidence=1.0):
    """Lay out `text` as if printed in a monospaced font."""
    return [
        Word(
            match[0],
            left=match.start() * CHARACTER_WIDTH,
            right=match.end() * CHARACTER_WIDTH,
            y=row * LINE_HEIGHT,
            height=1,
            confidence=confidence,
        )
        for row, line in enumerate(text.splitlines())
        for match in re.finditer(r"\S+", line)
    ]


def label_text(text, confidence=1.0):
    return LabelledText(build_lines([position_words(text, confidence)]))


def parse_text(text, confidence=1.0):
    return parse_ticket([position_words(text, confidence)], REFERENCE_DATE)


def get_value(field):
    return field.value if field else "-"


def describe_legs(reading):
    """Return each leg as `KL1372 OTP AMS 2027-01-18T06:00 2027-01-18T07:55`."""
    return [
        " ".join(
            get_value(field)
            for field in (
                leg.flight_no,
                leg.from_airport,
                leg.to_airport,
                leg.depart_local,
                leg.arrive_local,
            )
        )
        for leg in reading.legs
    ]


def describe_flights(booking):
    return [
        f"{flight.flight_no} {flight.from_airport} {flight.to_airport} "
        f"{flight.depart_local:%Y-%m-%dT%H:%M} {flight.arrive_local:%Y-%m-%dT%H:%M}"
        for flight in booking.flights
    ]
