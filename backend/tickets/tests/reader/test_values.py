import pytest

from dev.tickets.bookings import REFERENCE_DATE
from tickets.reader.airport_mentions import find_airports
from tickets.reader.booking_refs import find_booking_ref
from tickets.reader.dates import find_dates
from tickets.reader.flight_numbers import find_flights
from tickets.reader.layout import Word
from tickets.reader.ocr_repair import repair_word
from tickets.reader.passengers import find_passengers
from tickets.reader.times import find_times
from tickets.tests.reader.support import get_value, label_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12NOV", ["2026-11-12"]),
        ("03FEB27", ["2027-02-03"]),
        ("2027 jul 29", ["2027-07-29"]),
        ("4. Mrz 2027", ["2027-03-04"]),
        ("March 4th, 2027", ["2027-03-04"]),
        ("5 października 2026", ["2026-10-05"]),
        ("7. července 2027", ["2027-07-07"]),
        ("16 de mar. de 2027", ["2027-03-16"]),
        ("vr 19-2", ["2027-02-19"]),
        ("02/03/2027", ["2027-03-02"]),
        ("02/03/2027 01/14/2027", ["2027-02-03", "2027-01-14"]),
        ("Wed 02/03/2027", ["2027-02-03"]),
        ("18 Jan 20:27", ["2027-01-18"]),
        ("10FEB 1905", ["2027-02-10"]),
        ("Issued 10 Jan 2027\n20 Sep", ["2027-01-10", "2027-09-20"]),
        ("31 Feb 2027", []),
        ("Terminal 1 LIS", []),
    ],
)
def test_date_is_read(text, expected):
    dates = find_dates(label_text(text), REFERENCE_DATE)

    assert [mention.value.isoformat() for mention in dates] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("06:00 PM", ["18:00"]),
        ("12:05 a.m.", ["00:05"]),
        ("18:10-11:30+1", ["18:10", "11:30"]),
        ("14h20", ["14:20"]),
        ("7.05 uur", ["07:05"]),
        ("Arrival time: 1905", ["19:05"]),
        ("Order 1905", []),
        ("EUR 12.40", []),
        ("19.45 €", []),
        ("UTC+02:00", []),
        ("25:10", []),
    ],
)
def test_time_is_read(text, expected):
    assert [f"{mention.value:%H:%M}" for mention in find_times(label_text(text), [])] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("KLM KL 0898", ["KL898"]),
        ("D82603", ["D82603"]),
        ("EJU7905", ["U27905"]),
        ("Azul\nVoo 4849", ["AD4849"]),
        ("Flight: ZZ 123", ["ZZ123"]),
        ("Airbus A320, Gate B67", []),
        ("1 PC 23 kg", []),
    ],
)
def test_flight_number_is_read(text, expected):
    assert [mention.value for mention in find_flights(label_text(text), [])] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Boekarest - Kolín nad Rýnem", ["OTP", "CGN"]),
        ("LONDON STANS", ["STN"]),
        ("London Gatwick (LGW)", ["LGW"]),
        ("Milan\n\n\n\nBGY", ["BGY", "BGY"]),
        ("Cologne (DUS)", ["DUS"]),
        ("AMSOTP", ["AMS", "OTP"]),
        ("THANK YOU FOR THE MAX BAG", []),
        ("Brussels Airlines", []),
        ("have a nice trip", []),
    ],
)
def test_airport_is_read(text, expected):
    assert [mention.code for mention in find_airports(label_text(text), [])] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("NAME: SMITH/JANEMRS", ["Jane Smith"]),
        ("Passenger: VAN DER BERG/ANNE MARIE MS", ["Anne Marie van der Berg"]),
        ("Passenger: Dragon, Dr. Konqui", ["Konqui Dragon"]),
        ("Pasager: Ștefan Țăranu", ["Ștefan Țăranu"]),
        ("Passenger: Sean O'Neill-Byrne", ["Sean O'Neill-Byrne"]),
        ("Booked by: Mr Jan Visser\nPassenger: Ion Popescu", ["Ion Popescu"]),
        ("Hello, John Doe", ["John Doe"]),
        ("Passenger: Ms Ida Gold", ["Ida Gold"]),
        ("Passenger: ion popescu", ["Ion Popescu"]),
        ("Passenger\nZbigniew\nKowalczyk", ["Zbigniew Kowalczyk"]),
        ("Passenger\nBaggage Allowance", []),
    ],
)
def test_passenger_is_read(text, expected):
    assert [field.value for field in find_passengers(label_text(text))] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Order reference: 88412907\nBooking code: X7K2PQ", "X7K2PQ"),
        ("BOOKING REF: AMADEUS: HQWNRT", "HQWNRT"),
        ("BOOKING CONFIRMED", "-"),
    ],
)
def test_booking_ref_is_read(text, expected):
    assert get_value(find_booking_ref(label_text(text), [])) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0ct", "Oct"),
        ("10N0V", "10NOV"),
        ("(0TP)", "(OTP)"),
        ("O7:O5", "07:05"),
        ("AB0CDE", "AB0CDE"),
    ],
)
def test_ocr_confusion_is_repaired_only_in_context(text, expected):
    assert repair_word(Word(text, left=0, right=1, y=0, height=1)).text == expected
