"""Turns the bytes of a CSV file into text, without guessing between Windows code pages."""

import re

import charset_normalizer

from core.errors import InvalidInputError

UNICODE_ENCODINGS = ["utf_8", "utf_16"]
# Western and Central European.
CODE_PAGES = ["cp1252", "cp1250"]
VALUE_PATTERN = re.compile(rb'[^;,\t"]+')
MAX_SAMPLE_LENGTH = 80


def decode_text(content: bytes, code_page: str | None) -> str:
    """`code_page` applies only if `content` is not Unicode."""
    encodings = [*UNICODE_ENCODINGS, *([code_page] if code_page else CODE_PAGES)]
    decoded = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=1).best()
    if decoded is None or "\x00" in (text := str(decoded)):
        raise InvalidInputError("spreadsheet_unreadable", "The file is neither XLSX nor text.")
    if not code_page and decoded.encoding in CODE_PAGES:
        _require_one_spelling(content)
    return text


def _require_one_spelling(content: bytes) -> None:
    """Raise at the first value that the code pages read differently, such as è or č."""
    for row_number, line in enumerate(content.splitlines(), 1):
        for value in VALUE_PATTERN.findall(line):
            if value.isascii():
                continue
            texts = {name: value.decode(name, "replace").strip() for name in CODE_PAGES}
            if len(set(texts.values())) > 1:
                spellings = [
                    {"code_page": name, "text": text[:MAX_SAMPLE_LENGTH]}
                    for name, text in texts.items()
                ]
                raise InvalidInputError(
                    "encoding_ambiguous",
                    f"The file is not Unicode, and row {row_number} depends on the code page. "
                    "Pass codePage, or save the file as XLSX or CSV UTF-8.",
                    attr="code_page",
                    meta={"row_number": row_number, "spellings": spellings},
                )
