"""Finds flight numbers."""

import re
from collections.abc import Iterator, Sequence

from tickets.reader.airports import load_scheduled_codes
from tickets.reader.carriers import CARRIER_NAME_INDEX, CARRIER_NAMES, IATA_CODES_BY_ICAO
from tickets.reader.labels import LabelledText, Role
from tickets.reader.layout import CELL_SEPARATOR, Span
from tickets.reader.mentions import DOUBTFUL_CONFIDENCE, FlightMention, Mention, limit_by_ocr
from tickets.reader.vocabulary import AMBIGUOUS_CARRIERS

FLIGHT_ROLES = (Role.FLIGHT, Role.CODESHARE, Role.OTHER_NUMBER, Role.BOOKING_REF)
NUMBER_END = r"(?![A-Za-z0-9]|[:.,]\d|/(?:19|20)\d\d\b| ?(?i:kg|km|cm|min)\b)"
GDS_CLASS_AND_DATE = r"[A-Z]\s\d\d[A-Z]{3}"
# The lookahead lets matches overlap: in `KLM KL 1372` and `OK LH 400` the first word is no carrier.
FLIGHT_PATTERN = re.compile(
    r"(?<![A-Z0-9])(?=(?P<flight>(?P<carrier>[A-Z]{3}|[A-Z][A-Z0-9]|\d[A-Z])"
    rf"(?P<separator>\)? ?- ?|\)? |\t|)(?P<number>0?\d{{1,4}}))"
    rf"(?:{NUMBER_END}|{GDS_CLASS_AND_DATE}))"
)
BARE_NUMBER_PATTERN = re.compile(rf"[ \t.:#~-]{{1,4}}(?P<number>\d{{2,4}}){NUMBER_END}")
# The second number in `AF8239 / KL1417` is a codeshare, and in `LH1393, LH992` part of a summary.
FLIGHT_LIST_PATTERN = re.compile(r"\b[A-Z][A-Z0-9] ?\d{2,4} ?[,/+&(] ?$")
AIRCRAFT_PATTERN = re.compile(
    r"A[23][0-8]\d|B7[0-8]\d|E[12][479]\d|Q400|CR[79J]\d*|AT[R47] ?\d+|RJ(?:85|100)"
)
NUMBER_CELL_PATTERN = re.compile(r"(?:# ?)?(?P<number>\d{2,4})")
# The second half of a British postcode such as `LS19 7TU`.
POSTCODE_END_PATTERN = re.compile(r" \d(?!PC)[A-Z]{2}\b")
EMISSIONS_TERM = "CO2"
LETTERS_BY_DIGIT = str.maketrans("0158", "OISB")


def resolve_carrier(printed: str, span: Span) -> tuple[str, float]:
    """Return the IATA code and the confidence in it."""
    if printed in CARRIER_NAMES:
        return printed, 0.95
    if printed in IATA_CODES_BY_ICAO:
        return IATA_CODES_BY_ICAO[printed], 0.85
    repaired = printed.translate(LETTERS_BY_DIGIT)
    if span.ocr_confidence < 1 and repaired in CARRIER_NAMES:
        return repaired, DOUBTFUL_CONFIDENCE
    return printed, DOUBTFUL_CONFIDENCE


def estimate_strength(
    match: re.Match[str], carrier: str, role: Role | None, named_carriers: set[str]
) -> float:
    is_aircraft = AIRCRAFT_PATTERN.fullmatch(match["flight"])
    is_short = len(match["flight"]) < 4
    is_booking_ref = (
        role is Role.BOOKING_REF and len(match["flight"]) == 6 and not match["separator"]
    )
    # `EIN` is both the ICAO code of Aer Lingus and Eindhoven.
    is_airport = match["carrier"] in load_scheduled_codes() and match["separator"]
    if is_airport and role is not Role.FLIGHT and carrier not in named_carriers:
        return 0.0
    if len(carrier) > 2 or is_booking_ref or match["flight"] == EMISSIONS_TERM:
        return 0.0
    if role is Role.OTHER_NUMBER:
        is_long = len(match["number"]) >= 3 or carrier in named_carriers
        return (
            0.75 if carrier in CARRIER_NAMES and is_long and not (is_aircraft or is_short) else 0.0
        )
    if is_aircraft or (is_short and not match["carrier"].isalpha()):
        return 0.5 if role is Role.FLIGHT and carrier in named_carriers else 0.0
    if role is Role.CODESHARE:
        return 0.6 if carrier in CARRIER_NAMES else 0.0
    if role is Role.FLIGHT or carrier in named_carriers:
        return 1.0 if carrier in CARRIER_NAMES else 0.8
    if carrier not in CARRIER_NAMES:
        return 0.5 if carrier.isalpha() and not match["separator"] and not is_short else 0.0
    is_doubtful = is_short or match["separator"] == CELL_SEPARATOR
    is_word = carrier.lower() in AMBIGUOUS_CARRIERS and match["separator"]
    return 0.6 if is_doubtful or is_word else 0.9


def find_carrier_names(text: LabelledText) -> list[tuple[Span, str]]:
    return [
        (Span(line, start, end), code)
        for line in text.lines
        for start, end, code in CARRIER_NAME_INDEX.find_all(line.folded)
    ]


def is_other_value(match: re.Match[str], span: Span) -> bool:
    """Detect the `AM` of a time, a postcode, and a state such as `, CA` before another cell."""
    is_meridiem = match["carrier"] == "AM" and re.search(r"\d[:.]\d\d ?$", span.prefix)
    is_postcode = len(match["number"]) <= 2 and POSTCODE_END_PATTERN.match(span.suffix)
    is_state = match["separator"] == CELL_SEPARATOR and span.prefix.endswith(", ")
    return bool(is_meridiem or is_postcode or is_state)


def find_coded_flights(text: LabelledText, named_carriers: set[str]) -> Iterator[FlightMention]:
    for line in text.lines:
        for match in FLIGHT_PATTERN.finditer(line.folded):
            span = Span(line, *match.span("flight"))
            carrier, confidence = resolve_carrier(match["carrier"], span)
            role = text.find_role(span, FLIGHT_ROLES)
            strength = estimate_strength(match, carrier, role, named_carriers)
            if FLIGHT_LIST_PATTERN.search(span.prefix):
                strength = min(strength, 0.6)
            if strength and int(match["number"]) and not is_other_value(match, span):
                yield FlightMention(
                    span=span,
                    role=role,
                    strength=strength,
                    carrier=carrier,
                    number=int(match["number"]),
                    confidence=limit_by_ocr(min(confidence, strength + 0.05), span),
                )


def find_bare_numbers(text: LabelledText, carrier_spans: Sequence[Span]) -> Iterator[Span]:
    """Yield numbers after a flight label or an airline's name, or below a flight label."""
    label_spans = [label.span for label in text.get_labels(Role.FLIGHT)]
    for span in [*label_spans, *carrier_spans]:
        if match := BARE_NUMBER_PATTERN.match(span.line.folded, span.end):
            yield Span(span.line, *match.span("number"))
    for line in text.lines:
        for cell in line.cells:
            match = NUMBER_CELL_PATTERN.fullmatch(cell.folded)
            if match and text.find_role(cell, FLIGHT_ROLES) is Role.FLIGHT:
                yield Span(line, cell.start + match.start("number"), cell.end)


def find_flights(text: LabelledText, dates: Sequence[Mention]) -> list[FlightMention]:
    """Return flight numbers. One printed without a carrier gets that of the nearest airline."""
    carrier_names = find_carrier_names(text)
    flights: list[FlightMention] = []

    def is_free(span: Span) -> bool:
        return not any(span.overlaps(mention.span) for mention in [*dates, *flights])

    coded_flights = find_coded_flights(text, {code for _, code in carrier_names})
    for flight in sorted(coded_flights, key=lambda flight: -flight.strength):
        if is_free(flight.span):
            flights.append(flight)
    if not carrier_names:
        return flights
    has_coded_flights = any(flight.is_certain for flight in flights)
    for span in find_bare_numbers(text, [span for span, _ in carrier_names]):
        if is_free(span):
            _, carrier = min(carrier_names, key=lambda name: span.get_vertical_gap(name[0]))
            flights.append(
                FlightMention(
                    span=span,
                    strength=0.5 if has_coded_flights else 0.9,
                    carrier=carrier,
                    number=int(span.folded),
                    confidence=DOUBTFUL_CONFIDENCE,
                )
            )
    return flights
