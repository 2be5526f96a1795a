"""Draws a till receipt lying on a table."""

import io
from datetime import date
from decimal import Decimal
from pathlib import Path

import reportlab
from PIL import Image, ImageDraw, ImageFont

FONT_DIRECTORY = Path(reportlab.__file__).parent / "fonts"
PAPER_WIDTH = 560
MARGIN = 44
INK = "#2B2B2B"
TABLE_COLORS = ["#B9A58C", "#8E9BA6", "#C9C2B6", "#7E6B58"]
VAT_RATE = Decimal("0.21")


def draw_receipt(
    shop: str, town: str, item: str, amount: Decimal, currency: str, spent_on: date
) -> bytes:
    regular = ImageFont.truetype(FONT_DIRECTORY / "Vera.ttf", 24)
    bold = ImageFont.truetype(FONT_DIRECTORY / "VeraBd.ttf", 32)
    paper = Image.new("RGBA", (PAPER_WIDTH, 840), "#FCFBF7")
    draw = ImageDraw.Draw(paper)

    def draw_row(y: int, left: str, right: str, font: ImageFont.FreeTypeFont = regular) -> None:
        draw.text((MARGIN, y), left, INK, font)
        draw.text((PAPER_WIDTH - MARGIN, y), right, INK, font, anchor="ra")

    vat = amount - amount / (1 + VAT_RATE)
    draw.text((PAPER_WIDTH / 2, 60), shop.upper(), INK, bold, anchor="ma")
    draw.text((PAPER_WIDTH / 2, 110), town, INK, regular, anchor="ma")
    draw_row(190, f"{spent_on:%d-%m-%Y}", f"No. {spent_on.toordinal() % 9973:04}")
    draw_row(280, f"1 x {item}", f"{amount:.2f}")
    draw_row(370, "Net", f"{amount - vat:.2f}")
    draw_row(410, f"VAT {VAT_RATE:.0%}", f"{vat:.2f}")
    draw_row(500, "TOTAL", f"{currency} {amount:.2f}", bold)
    draw_row(560, "Card", "**** 4821")
    for y in (250, 340, 470, 620):
        for x in range(MARGIN, PAPER_WIDTH - MARGIN, 16):
            draw.line((x, y, x + 8, y), INK, 2)
    for x in range(120, PAPER_WIDTH - 120, 10):
        draw.rectangle((x, 670, x + 1 + (x * x + spent_on.day) % 7, 770), INK)

    photo = Image.new("RGB", (760, 1000), TABLE_COLORS[len(shop) % len(TABLE_COLORS)])
    tilted = paper.rotate(len(item) % 7 - 3, Image.Resampling.BICUBIC, expand=True)
    offset = ((photo.width - tilted.width) // 2, (photo.height - tilted.height) // 2)
    photo.paste(tilted, offset, tilted)
    output = io.BytesIO()
    photo.save(output, "JPEG")
    return output.getvalue()
