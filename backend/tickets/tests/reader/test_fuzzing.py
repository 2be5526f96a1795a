import re
from datetime import date, datetime

from hypothesis import given
from hypothesis import strategies as st

from tickets.reader.airports import find_airport
from tickets.reader.barcode import parse_boarding_passes
from tickets.reader.layout import Word
from tickets.reader.parser import parse_ticket
from tickets.tests.reader.support import position_words

FRAGMENTS = [
    *("KL1372", "W6 3021", "Flight", "Lufthansa", "400", "AMS", "(OTP)", "London", "AMSOTP"),
    *("06:00", "23:59", "1905", "7.55", "12:00 AM", "Departure", "Arrival", "Boarding", "From"),
    *("29 Feb", "31DEC", "02/03", "2027-01-18", "Mon", "Issued", "31.12.1999", "0.0.", "Jan"),
    *("Passenger", "First name", "Last name", "Mr", "SMITH/JANE", "van", "PNR", "X7K2PQ"),
    *("\n", "\n", "\n", "     ", "/", ",", ":", "-"),
]
TEXTS = st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=5), min_size=10, max_size=60)
COORDINATES = st.floats(-1000, 1000)
WORDS = st.builds(
    Word,
    text=st.sampled_from([fragment for fragment in FRAGMENTS if fragment.strip()]),
    left=COORDINATES,
    right=COORDINATES,
    y=COORDINATES,
    height=st.floats(0.01, 1000),
    confidence=st.floats(0, 1),
)
REFERENCE_DATES = st.dates(date(2000, 1, 1), date(2100, 1, 1))


def assert_well_formed(reading):
    fields = [reading.booking_ref, *reading.passenger_names]
    for leg in reading.legs:
        fields += vars(leg).values()
        assert not leg.flight_no or re.fullmatch(r"[A-Z0-9]{2}[1-9]\d{0,3}", leg.flight_no.value)
        for airport in filter(None, [leg.from_airport, leg.to_airport]):
            assert find_airport(airport.value)
        for local_time in filter(None, [leg.depart_local, leg.arrive_local]):
            assert datetime.fromisoformat(local_time.value).tzinfo is None
    assert all(field.value and 0 < field.confidence < 1 for field in filter(None, fields))


@given(TEXTS, REFERENCE_DATES)
def test_any_text_gives_well_formed_reading(fragments, reference_date):
    assert_well_formed(parse_ticket([position_words(" ".join(fragments))], reference_date))


@given(st.lists(st.lists(WORDS, max_size=30), max_size=3), REFERENCE_DATES)
def test_any_geometry_gives_well_formed_reading(pages, reference_date):
    assert_well_formed(parse_ticket(pages, reference_date))


@given(st.text(alphabet="AM019 /", min_size=8, max_size=8))
def test_damaged_barcode_gives_no_invalid_flight(damage):
    payload = f"M2POPESCU/ION         EX7K2PQ OTPAMSKL {damage}Y014C0025 100"

    assert all(0 <= item.number <= 9999 for item in parse_boarding_passes(payload))
