from dataclasses import replace

import pytest

from dev.tickets.bookings import MULTI_LEG_RETURN, ONE_WAY, REFERENCE_DATE
from dev.tickets.photos import format_boarding_pass, generate_barcode, simulate_photo
from tickets.reader.barcode import find_boarding_passes, parse_boarding_passes
from tickets.reader.boarding_passes import merge_boarding_passes
from tickets.reader.interface import CONFIDENCE_THRESHOLD, Field
from tickets.tests.reader.support import describe_flights, describe_legs, parse_text


def merge_barcode(text, booking=ONE_WAY):
    passes = parse_boarding_passes(format_boarding_pass(booking))
    return merge_boarding_passes(parse_text(text), passes, REFERENCE_DATE)


@pytest.mark.parametrize("barcode_format", ["PDF417", "Aztec", "QRCode"])
def test_skewed_barcode_is_decoded(barcode_format):
    photo = simulate_photo(generate_barcode(ONE_WAY, barcode_format), rotation_degrees=14)

    [boarding_pass] = find_boarding_passes(photo, rotation_degrees=-14)

    assert (boarding_pass.carrier, boarding_pass.number) == ("KL", 1372)


@pytest.mark.parametrize("payload", ["", "https://example.com", "M1POPESCU/ION         EX7K2"])
def test_other_barcode_is_ignored(payload):
    assert parse_boarding_passes(payload) == []


def test_barcode_alone_gives_every_leg_without_times():
    reading = merge_barcode("", MULTI_LEG_RETURN)

    assert describe_legs(reading) == [
        "LH1667 CLJ MUC - -",
        "LH2004 MUC DUS - -",
        "OS152 DUS VIE - -",
        "OS699 VIE CLJ - -",
    ]


def test_barcode_corrects_printed_values_and_supplies_the_date():
    reading = merge_barcode("PNR X7K2PO\nKL1872  OTP 06:00  AMS 07:55")

    assert describe_legs(reading) == describe_flights(ONE_WAY)
    assert reading.booking_ref.value == "X7K2PQ"


def test_day_that_contradicts_barcode_is_highlighted():
    [leg] = merge_barcode("KL1372  19 Jan 2027  OTP 06:00  AMS 07:55").legs

    assert leg.depart_local.value == "2027-01-18T06:00"
    assert leg.depart_local.confidence < CONFIDENCE_THRESHOLD


def test_barcode_confirms_printed_name_without_truncating_it():
    booking = replace(ONE_WAY, passenger_names=("Przemyslaw Wojciechowski",))

    reading = merge_barcode("Passenger: Przemysław Wojciechowski", booking)

    assert reading.passenger_names == (Field("Przemysław Wojciechowski", 0.99),)
