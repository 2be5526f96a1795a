"""Merges boarding-pass barcodes into the reading of the printed text. A barcode is exact."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, timedelta

from tickets.reader.airports import find_airport
from tickets.reader.barcode import BoardingPass
from tickets.reader.carriers import IATA_CODES_BY_ICAO
from tickets.reader.confidence import create_flight_fields
from tickets.reader.interface import CONFIDENCE_THRESHOLD, Field, Leg, TicketReading
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE
from tickets.reader.names import parse_name
from tickets.reader.text import split_words

BARCODE_CONFIDENCE = 0.99


def is_from_barcode(field: Field | None) -> bool:
    return field is not None and field.confidence == BARCODE_CONFIDENCE


def create_barcode_leg(boarding_pass: BoardingPass) -> Leg:
    def create_airport_field(code: str) -> Field | None:
        return Field(code, BARCODE_CONFIDENCE) if find_airport(code) else None

    carrier = IATA_CODES_BY_ICAO.get(boarding_pass.carrier, boarding_pass.carrier)
    return replace(
        create_flight_fields(carrier, boarding_pass.number, BARCODE_CONFIDENCE),
        from_airport=create_airport_field(boarding_pass.from_airport),
        to_airport=create_airport_field(boarding_pass.to_airport),
    )


def count_shared_fields(first: Leg, second: Leg) -> int:
    pairs = (
        (first.flight_no, second.flight_no),
        (first.from_airport, second.from_airport),
        (first.to_airport, second.to_airport),
    )
    return sum(1 for one, other in pairs if one and other and one.value == other.value)


def get_day_shift(printed: Leg, boarding_pass: BoardingPass, reference_date: date) -> timedelta:
    """Return the time from the printed departure date to the barcode's."""
    if not (printed.depart_local and boarding_pass.day_of_year):
        return timedelta()
    printed_date = datetime.fromisoformat(printed.depart_local.value).date()
    is_certain = printed.depart_local.confidence >= CONFIDENCE_THRESHOLD
    anchor = printed_date if is_certain else reference_date
    dates = [
        date(year, 1, 1) + timedelta(days=boarding_pass.day_of_year - 1)
        for year in range(anchor.year - 1, anchor.year + 2)
    ]
    if printed_date in dates:
        return timedelta()
    return min(dates, key=lambda candidate: abs(candidate - anchor)) - printed_date


def shift_time(field: Field | None, shift: timedelta) -> Field | None:
    if not (field and shift):
        return field
    value = datetime.fromisoformat(field.value) + shift
    return Field(value.isoformat(timespec="minutes"), DOUBTFUL_CONFIDENCE)


def merge_leg(legs: Sequence[Leg], boarding_pass: BoardingPass, reference_date: date) -> list[Leg]:
    barcode_leg = create_barcode_leg(boarding_pass)
    unconfirmed = [
        leg
        for leg in legs
        if count_shared_fields(leg, barcode_leg)
        and (leg.flight_no == barcode_leg.flight_no or not is_from_barcode(leg.flight_no))
    ]
    if not unconfirmed:
        return [*legs, barcode_leg]
    printed = max(unconfirmed, key=lambda leg: count_shared_fields(leg, barcode_leg))
    shift = get_day_shift(printed, boarding_pass, reference_date)
    merged = replace(
        barcode_leg,
        depart_local=shift_time(printed.depart_local, shift),
        arrive_local=shift_time(printed.arrive_local, shift),
    )
    return [merged if leg is printed else leg for leg in legs]


def merge_name(names: Sequence[Field], boarding_pass: BoardingPass) -> list[Field]:
    """Keep a printed name that the barcode confirms: the barcode truncates and has no accents."""
    barcode_name = parse_name(boarding_pass.passenger_name)
    if not barcode_name:
        return list(names)
    barcode_words = split_words(barcode_name)
    for name in names:
        letters = "".join(split_words(name.value))
        if all(word in letters for word in barcode_words):
            confirmed = replace(name, confidence=BARCODE_CONFIDENCE)
            return [confirmed if other is name else other for other in names]
    others = [
        name
        for name in names
        if is_from_barcode(name) or barcode_words[-1] not in split_words(name.value)
    ]
    return [Field(barcode_name, BARCODE_CONFIDENCE), *others]


def merge_boarding_passes(
    reading: TicketReading, passes: Sequence[BoardingPass], reference_date: date
) -> TicketReading:
    for boarding_pass in passes:
        booking_ref = boarding_pass.booking_ref
        reading = TicketReading(
            passenger_names=tuple(merge_name(reading.passenger_names, boarding_pass)),
            booking_ref=Field(booking_ref, BARCODE_CONFIDENCE)
            if booking_ref
            else reading.booking_ref,
            legs=tuple(merge_leg(reading.legs, boarding_pass, reference_date)),
        )
    return reading
