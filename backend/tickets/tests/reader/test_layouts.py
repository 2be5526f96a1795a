from io import BytesIO
from itertools import cycle, product

import pytest

from dev.tickets.bookings import BOOKINGS, REFERENCE_DATE
from dev.tickets.generator import LAYOUTS, generate_pdf
from dev.tickets.values import LANGUAGES
from tickets.reader.local import LocalTicketReader
from tickets.tests.reader.support import describe_flights, describe_legs

FLIGHT_LAYOUTS = [layout for layout in LAYOUTS if layout != "no_flight"]
CASES = [
    pytest.param(layout, booking, language, id=f"{layout}-{booking.booking_ref}-{language}")
    for (layout, booking), language in zip(product(FLIGHT_LAYOUTS, BOOKINGS), cycle(LANGUAGES))
]


@pytest.mark.parametrize(("layout", "booking", "language"), CASES)
def test_generated_ticket_is_read_completely(layout, booking, language):
    lists_everyone = any(section.kind == "passenger" for section in LAYOUTS[layout])
    expected_names = booking.passenger_names if lists_everyone else booking.passenger_names[:1]
    pdf = generate_pdf(booking, layout, language)

    reading = LocalTicketReader().read(BytesIO(pdf), REFERENCE_DATE)

    assert describe_legs(reading) == describe_flights(booking)
    assert reading.booking_ref.value == booking.booking_ref
    assert tuple(name.value for name in reading.passenger_names) == expected_names


@pytest.mark.parametrize("language", LANGUAGES)
def test_document_without_flight_has_no_legs(language):
    pdf = generate_pdf(BOOKINGS[0], "no_flight", language)

    assert LocalTicketReader().read(BytesIO(pdf), REFERENCE_DATE).legs == ()
