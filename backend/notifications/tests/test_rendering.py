from zoneinfo import ZoneInfo

import pytest

from notifications.messages import Message
from notifications.rendering import render_message

AMSTERDAM = ZoneInfo("Europe/Amsterdam")
PARAMS = {
    "vessel": "Rijnstroom",
    "vessels": ["Loreley", "Rijnstroom"],
    "start": "2027-05-10T10:00:00Z",
    "end": "2027-05-24T10:00:00Z",
    "count": 2,
    "flight": "KL1372",
    "origin": "OTP",
    "destination": "AMS",
    "departure": "2027-05-10T06:00:00+03:00",
    "title": "100% leak in %(pump)s",
    "person": "Łukasz Kowalski",
    "day": "2027-05-10",
    "first_day": "2027-05-10",
    "last_day": "2027-05-12",
    "amounts": {"EUR": "1234.50", "CZK": "640"},
    "reason": "No receipt",
    "certificate": "medical",
}


def render_text(message, language="en", **params):
    return render_message(message, {**PARAMS, **params}, language, AMSTERDAM)


@pytest.mark.parametrize("message", Message)
def test_message_has_a_title_of_its_own_in_each_language(message):
    assert len({render_text(message, language).title for language in ("en", "nl", "de")}) == 3


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "Rijnstroom, Mon 10 May, 12:00 to Mon 24 May, 12:00"),
        ("nl", "Rijnstroom, van ma 10 mei 12:00 tot ma 24 mei 12:00"),
        ("de", "Rijnstroom, Mo, 10. Mai, 12:00 bis Mo, 24. Mai, 12:00"),
    ],
)
def test_assignment_times_are_in_the_company_time_zone(language, expected_body):
    assert render_text(Message.NEW_ASSIGNMENT, language).body == expected_body


def test_departure_is_in_the_airport_time_zone():
    assert render_text(Message.NEW_TICKET).body == "KL1372 from OTP to AMS, Mon 10 May, 06:00"


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "CZK 640.00 + €1,234.50 in total"),
        ("nl", "In totaal CZK 640,00 + € 1.234,50"),
        ("de", "Insgesamt 640,00 CZK + 1.234,50 €"),
    ],
)
def test_amounts_are_localised_and_kept_apart_by_currency(language, expected):
    assert render_text(Message.EXPENSES_PAID, language).body == expected


@pytest.mark.parametrize(("count", "expected"), [(1, "1 neuer Einsatz"), (26, "26 neue Einsätze")])
def test_count_selects_the_plural(count, expected):
    assert render_text(Message.NEW_ASSIGNMENTS, "de", count=count).title == expected


def test_placeholder_in_user_text_stays_text():
    assert render_text(Message.TASK_ASSIGNED).body == "100% leak in %(pump)s on Rijnstroom"
