"""Extracts the text layer of a PDF page, with coordinates."""

import math
import re
from collections import Counter

import pypdfium2
from pypdfium2 import raw

from files.inspection import InvalidFileError
from tickets.reader.layout import Word

MAX_PAGE_CHARACTER_COUNT = 30_000
MIN_SCAN_AREA_FRACTION = 0.15
# Anything but white space, control characters, surrogates and private-use icons.
WORD_PATTERN = re.compile(r"[^\s\x00-\x1f\u200b-\u200f\ud800-\uf8ff\ufeff\ufffe]+")


def extract_words(page: pypdfium2.PdfPage) -> list[Word]:
    """Return the words in the page's main text direction, rotated upright."""
    text_page = page.get_textpage()
    character_count = text_page.count_chars()
    if character_count > MAX_PAGE_CHARACTER_COUNT:
        raise InvalidFileError(
            "file_too_large",
            f"A page has {character_count} characters; the limit is {MAX_PAGE_CHARACTER_COUNT}.",
        )
    # get_text_range() omits some characters, so its indexes do not match those of the boxes.
    code_points = (raw.FPDFText_GetUnicode(text_page.raw, n) for n in range(character_count))
    text = "".join(chr(min(code_point, 0xFFFE)) for code_point in code_points)
    matches = [
        (match, round(raw.FPDFText_GetCharAngle(text_page.raw, match.start()) / (math.pi / 2)) % 4)
        for match in WORD_PATTERN.finditer(text)
    ]
    if not matches:
        return []
    [(page_turns, _)] = Counter(turns for _, turns in matches).most_common(1)
    words = (
        locate_word(text_page, match, turns) for match, turns in matches if turns == page_turns
    )
    return [word for word in words if word.height > 0]


def locate_word(text_page: pypdfium2.PdfTextPage, match: re.Match[str], quarter_turns: int) -> Word:
    first = text_page.get_charbox(match.start(), loose=True)
    last = text_page.get_charbox(match.end() - 1, loose=True)
    left, bottom = min(first[0], last[0]), min(first[1], last[1])
    right, top = max(first[2], last[2]), max(first[3], last[3])
    for _ in range(quarter_turns):
        left, bottom, right, top = -top, left, -bottom, right
    return Word(match[0], left, right, y=-(top + bottom) / 2, height=top - bottom)


def has_large_image(page: pypdfium2.PdfPage) -> bool:
    min_area = MIN_SCAN_AREA_FRACTION * page.get_width() * page.get_height()
    bounds = (image.get_bounds() for image in page.get_objects([raw.FPDF_PAGEOBJ_IMAGE]))
    return any((right - left) * (top - bottom) > min_area for left, bottom, right, top in bounds)
