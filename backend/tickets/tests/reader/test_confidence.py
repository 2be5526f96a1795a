import pytest

from tickets.reader.interface import CONFIDENCE_THRESHOLD
from tickets.tests.reader.support import parse_text

CLEAR_LEG = "KL1372  18 Jan 2027  Bucharest (OTP) 06:00  Amsterdam (AMS) 07:55"


def test_consistent_leg_is_confident():
    [leg] = parse_text(CLEAR_LEG).legs

    assert all(field.confidence >= CONFIDENCE_THRESHOLD for field in vars(leg).values())


@pytest.mark.parametrize(
    ("text", "field_name"),
    [
        pytest.param(CLEAR_LEG.replace("07:55", "15:55"), "arrive_local", id="duration misfit"),
        pytest.param(CLEAR_LEG.replace("Jan 2027", "Jun"), "depart_local", id="distant year"),
        pytest.param(CLEAR_LEG.replace("18 Jan 2027", ""), "depart_local", id="no date"),
        pytest.param(CLEAR_LEG.replace("18 Jan", "Tue 18 Jan"), "depart_local", id="weekday"),
        pytest.param(CLEAR_LEG.replace(" (OTP)", ""), "from_airport", id="two airports in city"),
        pytest.param(CLEAR_LEG.replace("KL1372", "KLM flight 1372"), "flight_no", id="no carrier"),
        pytest.param(
            f"{CLEAR_LEG}\n\n{CLEAR_LEG.replace('06:', '08:').replace('07:', '09:')}",
            "depart_local",
            id="schedule change",
        ),
    ],
)
def test_doubtful_field_is_highlighted(text, field_name):
    [leg] = parse_text(text).legs

    assert getattr(leg, field_name).confidence < CONFIDENCE_THRESHOLD


def test_inferred_year_lowers_confidence():
    [printed] = parse_text(CLEAR_LEG).legs
    [inferred] = parse_text(CLEAR_LEG.replace(" 2027", "")).legs

    assert inferred.depart_local.confidence < printed.depart_local.confidence


def test_low_ocr_score_highlights_field():
    [leg] = parse_text(CLEAR_LEG, confidence=0.6).legs

    assert leg.flight_no.confidence < CONFIDENCE_THRESHOLD


@pytest.mark.parametrize(("ocr_confidence", "is_confident"), [(1.0, True), (0.99, False)])
def test_zero_in_booking_ref_is_doubtful_only_after_ocr(ocr_confidence, is_confident):
    booking_ref = parse_text("Booking code: X7K0PQ", ocr_confidence).booking_ref

    assert (booking_ref.confidence >= CONFIDENCE_THRESHOLD) is is_confident


def test_unused_time_that_fits_the_route_better_lowers_confidence():
    reading = parse_text("W4 3091  9 Feb 2027  OTP - CGN\n13:45 14:15 16:05")

    assert reading.legs[0].depart_local.confidence < CONFIDENCE_THRESHOLD


def test_flight_number_without_route_or_time_is_doubtful():
    reading = parse_text("Flight KL1373 from Amsterdam (AMS)")

    assert reading.legs[0].flight_no.confidence < CONFIDENCE_THRESHOLD
