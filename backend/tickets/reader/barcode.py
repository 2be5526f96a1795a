"""Finds and decodes IATA bar-coded boarding passes (BCBP, Resolution 792)."""

import re
from dataclasses import dataclass

import zxingcpp
from PIL import Image

BARCODE_FORMATS = zxingcpp.barcode_formats_from_str("PDF417, Aztec, QRCode, DataMatrix")
MIN_RETRY_SKEW_DEGREES = 0.5
HEADER_PATTERN = re.compile(r"M(?P<leg_count>[1-4])(?P<name>.{20}).")
LEG_PATTERN = re.compile(
    r"(?P<booking_ref>.{7})(?P<from_airport>[A-Z]{3})(?P<to_airport>[A-Z]{3})"
    r"(?P<carrier>[A-Z0-9]{2}[A-Z ])(?P<number>[ 0-9]{3}[0-9]|[0-9][ 0-9]{3}).(?P<day>[ 0-9]{3})"
    r".{11}(?P<optional_length>[0-9A-Fa-f]{2})"
)


@dataclass(frozen=True)
class BoardingPass:
    passenger_name: str
    booking_ref: str
    from_airport: str
    to_airport: str
    carrier: str
    number: int
    day_of_year: int | None


def parse_boarding_passes(payload: str) -> list[BoardingPass]:
    """Return one pass for each leg in `payload`, or none if it is not a BCBP."""
    header = HEADER_PATTERN.match(payload)
    if not header:
        return []
    passes = []
    offset = header.end()
    for _ in range(int(header["leg_count"])):
        leg = LEG_PATTERN.match(payload, offset)
        if not leg:
            break
        passes.append(
            BoardingPass(
                passenger_name=header["name"].strip(),
                booking_ref=leg["booking_ref"].strip(),
                from_airport=leg["from_airport"],
                to_airport=leg["to_airport"],
                carrier=leg["carrier"].strip(),
                number=int(leg["number"].replace(" ", "")),
                day_of_year=int(leg["day"].replace(" ", "") or 0) or None,
            )
        )
        offset = leg.end() + int(leg["optional_length"], 16)
    return passes


def scan_image(image: Image.Image) -> list[BoardingPass]:
    barcodes = zxingcpp.read_barcodes(image, formats=BARCODE_FORMATS)
    return [item for barcode in barcodes for item in parse_boarding_passes(barcode.text)]


def find_boarding_passes(image: Image.Image, rotation_degrees: float = 0) -> list[BoardingPass]:
    """Scan `image`, and again without its skew: PDF417 decodes only near a right angle."""
    grey_image = image.convert("L")
    passes = scan_image(grey_image)
    skew_degrees = (rotation_degrees + 45) % 90 - 45
    if passes or abs(skew_degrees) < MIN_RETRY_SKEW_DEGREES:
        return passes
    return scan_image(
        grey_image.rotate(skew_degrees, Image.Resampling.BILINEAR, expand=True, fillcolor=255)
    )
