"""Simulates photos and scans of a generated ticket, and its boarding-pass barcode."""

from io import BytesIO

import zxingcpp
from PIL import Image, ImageChops, ImageFilter

from dev.tickets.bookings import Booking
from dev.tickets.values import build_passenger_values
from files.inspection import open_pdf, render_page

PAGE_EDGE_PIXELS = 2200
TABLE_COLOR = (96, 84, 72)
MAX_SHADOW_DEPTH = 90


def render_first_page(pdf: bytes) -> Image.Image:
    with open_pdf(pdf) as document:
        return render_page(document[0], PAGE_EDGE_PIXELS).convert("RGB")


def simulate_photo(page: Image.Image, rotation_degrees: float = 3) -> Image.Image:
    """Shade, blur and rotate `page` anticlockwise on a dark table."""
    shadow = Image.linear_gradient("L").point(lambda value: 255 - value * MAX_SHADOW_DEPTH // 255)
    shaded = ImageChops.multiply(page, shadow.resize(page.size).convert("RGB"))
    rotated = shaded.rotate(
        rotation_degrees, Image.Resampling.BILINEAR, expand=True, fillcolor=TABLE_COLOR
    )
    return rotated.filter(ImageFilter.GaussianBlur(0.7))


def encode_image(image: Image.Image, image_format: str = "JPEG") -> bytes:
    """`image_format` is JPEG, PNG, HEIF, or PDF for a scan without a text layer."""
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def format_boarding_pass(booking: Booking) -> str:
    """Return the mandatory BCBP fields for the first passenger and every flight."""
    passenger = build_passenger_values(booking.passenger_names[0])
    name = f"{passenger['surname']}/{passenger['given_name']}".upper()
    legs = [
        f"{booking.booking_ref:7}{flight.from_airport}{flight.to_airport}"
        f"{flight.flight_no[:2]} {flight.flight_no[2:]:0>4} {flight.depart_local:%j}Y014C0025 100"
        for flight in booking.flights
    ]
    return f"M{len(legs)}{name:20.20}E{''.join(legs)}"


def generate_barcode(booking: Booking, barcode_format: str = "PDF417") -> Image.Image:
    barcode = zxingcpp.create_barcode(
        format_boarding_pass(booking), zxingcpp.barcode_format_from_str(barcode_format)
    )
    return Image.fromarray(barcode.to_image(scale=4)).convert("RGB")
