"""The values that a cell can hold, and how their text is compared."""

import re
import unicodedata
from datetime import date, datetime, time

from django.utils.functional import Promise

# Text that may be translated when it is used.
Label = str | Promise
Cell = str | int | float | bool | date | datetime | time | None

# Control characters that XML forbids, and invisible ones that arrive with pasted text.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0b\x0c\x0e-\x1f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ufffe\uffff]"
)


def remove_invisible_characters(text: str) -> str:
    return INVISIBLE_CHARACTERS.sub("", text)


def format_cell(cell: Cell) -> str:
    """Return `cell` as one line of composed Unicode with single spaces."""
    if cell is None:
        return ""
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    if isinstance(cell, datetime):
        return cell.isoformat(" ", "minutes")
    return " ".join(unicodedata.normalize("NFC", remove_invisible_characters(str(cell))).split())


def get_name_key(cell: Cell) -> str:
    """Return a key that ignores letter case, spacing and the style of apostrophes."""
    return format_cell(cell).casefold().replace("’", "'")


def get_term_key(cell: Cell) -> str:
    """Return a key for a header or a choice, which also ignores accents and punctuation."""
    decomposed = unicodedata.normalize("NFKD", get_name_key(cell))
    return "".join(filter(str.isalnum, decomposed))
