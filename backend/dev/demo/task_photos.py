"""Draws the photos of the demo tasks."""

import io
import random
from collections.abc import Callable

from PIL import Image, ImageDraw, ImageFilter

SIZE = (1200, 900)


def draw_leaking_flange(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, 700, 1200, 900), fill="#4B5560")
    draw.ellipse((380, 760, 860, 850), fill="#23292F")
    for left, right in ((0, 540), (660, 1200)):
        draw.rectangle((left, 280, right, 460), fill="#2F7A55")
        draw.rectangle((left, 305, right, 335), fill="#58A37C")
    for left in (530, 610):
        draw.rounded_rectangle((left, 200, left + 60, 540), radius=12, fill="#27654A")
    for top in (225, 485):
        draw.rounded_rectangle((490, top, 710, top + 32), radius=8, fill="#C5CAD0")
    for top in (560, 635, 710):
        draw.ellipse((588, top, 612, top + 38), fill="#23292F")


def draw_pressure_gauge(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((560, 650, 640, 900), fill="#B08D3F")
    draw.ellipse((310, 110, 890, 690), fill="#2B3036")
    draw.ellipse((345, 145, 855, 655), fill="#F6F4EC")
    for start, end, color in ((135, 190, "#D23B32"), (190, 340, "#3C9A5F"), (340, 45, "#E3A72F")):
        draw.arc((385, 185, 815, 615), start, end, fill=color, width=34)
    draw.line((600, 400, 440, 470), fill="#1A1D21", width=14)
    draw.ellipse((572, 372, 628, 428), fill="#1A1D21")


def draw_rusty_plate(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, 0, *SIZE), fill="#35597F")
    for left in range(100, 1200, 250):
        draw.rectangle((left, 0, left + 26, 900), fill="#294666")
    generator = random.Random(1)
    for _ in range(420):
        x, y = generator.gauss(620, 150), generator.gauss(520, 95)
        color = generator.choice(["#8A4A22", "#A85F2A", "#663418"])
        draw.circle((x, y), generator.uniform(4, 26), fill=color)


def render_photo(draw_subject: Callable[[ImageDraw.ImageDraw], None]) -> bytes:
    image = Image.new("RGB", SIZE, "#8D98A3")
    draw_subject(ImageDraw.Draw(image))
    output = io.BytesIO()
    image.filter(ImageFilter.GaussianBlur(1.5)).save(output, "JPEG")
    return output.getvalue()
