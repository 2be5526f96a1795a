from pathlib import Path

import pytest

from tickets.tests.reader.support import describe_legs, get_value, parse_text


def load_documents():
    content = (Path(__file__).parent / "documents.txt").read_text(encoding="utf-8")
    for document in content.split("\n== ")[1:]:
        name, *lines = document.splitlines()
        expected = [line.removeprefix("> ") for line in lines if line.startswith("> ")]
        yield pytest.param("\n".join(lines[len(expected) :]), expected, id=name)


def sort_words(names):
    """Without a comma or slash, a ticket does not say which word is the surname."""
    return [sorted(name.split()) for name in names]


@pytest.mark.parametrize(("text", "expected"), list(load_documents()))
def test_document_is_read_completely(text, expected):
    booking_ref, names, *legs = expected

    reading = parse_text(text)

    assert describe_legs(reading) == legs
    assert get_value(reading.booking_ref) == booking_ref
    assert sort_words(map(get_value, reading.passenger_names)) == sort_words(names.split(", "))


def test_rail_ticket_between_airport_cities_has_no_legs():
    reading = parse_text(
        "Halt           Datum         Zeit      Gleis\n"
        "Frankfurt      14.02.2027    12:17     5\n"
        "Basel          14.02.2027    13:15     9"
    )

    assert reading.legs == ()
